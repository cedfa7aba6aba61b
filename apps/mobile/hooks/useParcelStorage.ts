import { useEffect } from 'react';

import { showToast } from '@/components/ui';
import { i18n } from '@/i18n';
import { connectParcelsToSession } from '@/stores/parcels.store';
import { useStorageStore } from '@/stores/storage.store';

/** Keeps the signed-in user's parcel storage open and reports its failed writes. Mount it once. */
export function useParcelStorage(): void {
  useEffect(connectParcelsToSession, []);

  useEffect(
    () =>
      useStorageStore.subscribe((state, previousState) => {
        if (state.writeFailureCount > previousState.writeFailureCount) {
          showToast({ message: i18n.t('parcels.writeFailed'), isError: true });
        }
      }),
    [],
  );
}

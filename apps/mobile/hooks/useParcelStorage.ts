// The module opens and closes the storage as the signed-in user changes.
import '@/stores/parcels.store';

import { useEffect } from 'react';

import { showToast } from '@/components/ui';
import { i18n } from '@/i18n';
import { useStorageStore } from '@/stores/storage.store';

/** Reports each failed write to the parcel storage. Mount it once. */
export function useParcelStorage(): void {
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

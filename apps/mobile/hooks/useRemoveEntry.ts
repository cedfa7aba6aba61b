import { useCallback } from 'react';

import { showToast } from '@/components/ui';
import { useParcelsStore } from '@/stores/parcels.store';
import type { ListEntry } from '@/types/snapshot';
import { getListName } from '@/utils/parcel-list';

import { useLocale } from './useLocale';

/** Returns a function that removes an entry from its list and offers to undo that. */
export function useRemoveEntry(): (entry: ListEntry) => Promise<boolean> {
  const { t } = useLocale();

  return useCallback(
    async (entry) => {
      const undo = await useParcelsStore.getState().removeEntry(entry);
      if (undo === null) return false;
      showToast({
        message: t(`parcels.${getListName(entry)}.removed`),
        action: { label: t('parcels.undo'), onPress: () => void undo() },
      });
      return true;
    },
    [t],
  );
}

import { useState } from 'react';

import { showToast } from '@/components/ui';
import { type CollectionFormat, shareParcelCollection } from '@/services/export.service';
import { useParcelsStore } from '@/stores/parcels.store';

import { useLocale } from './useLocale';

interface SavedExport {
  isExporting: boolean;
  exportSaved: (format: CollectionFormat) => Promise<void>;
}

/** Shares every saved parcel as one file. It reports those whose snapshot is missing. */
export function useSavedExport(): SavedExport {
  const { t } = useLocale();
  const [isExporting, setIsExporting] = useState(false);

  async function exportSaved(format: CollectionFormat): Promise<void> {
    setIsExporting(true);
    try {
      const { saved, readSavedSnapshots } = useParcelsStore.getState();
      const snapshots = await readSavedSnapshots();
      if (snapshots.length > 0) await shareParcelCollection(snapshots, format);
      const count = saved.length - snapshots.length;
      if (count > 0) {
        showToast({ message: t('parcels.exportAll.incomplete', { count }), isError: true });
      }
    } catch (error) {
      console.warn(`Saved parcels export failed, format=${format}`, error);
      showToast({
        message: t('parcels.exportAll.failed'),
        isError: true,
        action: { label: t('common.retry'), onPress: () => void exportSaved(format) },
      });
    }
    setIsExporting(false);
  }

  return { isExporting, exportSaved };
}

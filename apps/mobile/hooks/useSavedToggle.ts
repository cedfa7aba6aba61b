import { showToast } from '@/components/ui';
import { useParcelsStore } from '@/stores/parcels.store';

import { useLocale } from './useLocale';
import { useRemoveEntry } from './useRemoveEntry';
import { useSavedEntry } from './useSavedEntry';

interface SavedToggle {
  isSaved: boolean;
  toggleSaved: () => Promise<void>;
}

/** Saves the open parcel, or unsaves it with an undo that restores its label and note. */
export function useSavedToggle(parcelId: string): SavedToggle {
  const { t } = useLocale();
  const entry = useSavedEntry(parcelId);
  const saveParcel = useParcelsStore((state) => state.saveParcel);
  const removeEntry = useRemoveEntry();

  async function toggleSaved(): Promise<void> {
    if (entry) await removeEntry(entry);
    else if (await saveParcel(parcelId)) showToast({ message: t('parcels.saved.added') });
  }

  return { isSaved: entry !== undefined, toggleSaved };
}

import { type ReactElement, useState } from 'react';

import { MenuRow, MenuSection, Sheet } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { useSavedEntry } from '@/hooks/useSavedEntry';
import type { ListEntry } from '@/types/snapshot';
import { getParcelTitle } from '@/utils/parcel';
import { getListName } from '@/utils/parcel-list';

import type { RowActions } from './ParcelRow';
import { SavedParcelEditor } from './SavedParcelEditor';

interface RowMenuProps extends Pick<RowActions, 'onOpen' | 'onRemove'> {
  entry: ListEntry;
  onClose: () => void;
}

/** A row's actions as buttons, including the one that a swipe performs. */
export function RowMenu({ entry, onOpen, onRemove, onClose }: RowMenuProps): ReactElement {
  const { t } = useLocale();
  const savedEntry = useSavedEntry(entry.parcel.id);
  const [isEditing, setIsEditing] = useState(false);

  function closeAndRun(action: (entry: ListEntry) => unknown): void {
    onClose();
    action(entry);
  }

  return (
    <>
      <Sheet
        isOpen={!isEditing}
        title={savedEntry?.label || getParcelTitle(entry.parcel, t)}
        onClose={onClose}
      >
        <MenuSection>
          <MenuRow
            icon="description"
            tone="success"
            label={t('parcels.open')}
            onPress={() => closeAndRun(onOpen)}
          />
          {savedEntry && (
            <MenuRow
              icon="edit"
              tone="info"
              label={t('parcels.editor.open')}
              onPress={() => setIsEditing(true)}
            />
          )}
          <MenuRow
            icon="delete-outline"
            tone="danger"
            label={t(`parcels.${getListName(entry)}.remove`)}
            onPress={() => closeAndRun(onRemove)}
          />
        </MenuSection>
      </Sheet>
      <SavedParcelEditor parcelId={entry.parcel.id} isOpen={isEditing} onClose={onClose} />
    </>
  );
}

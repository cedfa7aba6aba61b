import { type ReactElement, useRef, useState } from 'react';

import { ConfirmDialog, Sheet } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { useSavedEntry } from '@/hooks/useSavedEntry';
import { useParcelsStore } from '@/stores/parcels.store';
import type { Annotation, SavedEntry } from '@/types/snapshot';
import { isSameAnnotation } from '@/utils/snapshot';

import { AnnotationForm } from './AnnotationForm';

interface SavedParcelEditorProps {
  parcelId: string;
  isOpen: boolean;
  onClose: () => void;
}

function EditorSheet({ entry, onClose }: { entry: SavedEntry; onClose: () => void }): ReactElement {
  const { t } = useLocale();
  const annotateParcel = useParcelsStore((state) => state.annotateParcel);
  // The form owns the text while it is typed, because the sheet's portal delivers props late.
  const draftRef = useRef<Annotation>(entry);
  const [initialValue, setInitialValue] = useState<Annotation>(entry);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function requestClose(): void {
    if (isSameAnnotation(draftRef.current, entry)) return onClose();
    setInitialValue(draftRef.current);
    setIsConfirmingDiscard(true);
  }

  async function submitAnnotation(annotation: Annotation): Promise<boolean> {
    const isStored = await annotateParcel(entry.parcel.id, annotation);
    if (isStored) onClose();
    return isStored;
  }

  return (
    <>
      <Sheet isOpen={!isConfirmingDiscard} title={t('parcels.editor.title')} onClose={requestClose}>
        <AnnotationForm
          initialValue={initialValue}
          onChange={(draft) => {
            draftRef.current = draft;
          }}
          onSubmit={submitAnnotation}
        />
      </Sheet>
      <ConfirmDialog
        isOpen={isConfirmingDiscard}
        title={t('parcels.editor.discardTitle')}
        message={t('parcels.editor.discardMessage')}
        confirmLabel={t('parcels.editor.discard')}
        cancelLabel={t('parcels.editor.keepEditing')}
        isDestructive
        onConfirm={onClose}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}

/** Edits the label and note of a saved parcel, and asks before it discards typed text. */
export function SavedParcelEditor({
  parcelId,
  isOpen,
  onClose,
}: SavedParcelEditorProps): ReactElement | null {
  const entry = useSavedEntry(parcelId);
  return isOpen && entry ? <EditorSheet entry={entry} onClose={onClose} /> : null;
}

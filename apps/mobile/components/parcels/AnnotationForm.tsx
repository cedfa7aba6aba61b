import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, type TextInput } from 'react-native';

import { Button, FieldError, TextField } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import type { Annotation } from '@/types/snapshot';
import { MAX_ANNOTATION_LENGTHS, normalizeAnnotation } from '@/utils/snapshot';

interface AnnotationFormProps {
  initialValue: Annotation;
  onChange: (draft: Annotation) => void;
  /** Resolves to whether the annotation was stored. */
  onSubmit: (annotation: Annotation) => Promise<boolean>;
}

export function AnnotationForm({
  initialValue,
  onChange,
  onSubmit,
}: AnnotationFormProps): ReactElement {
  const { t } = useLocale();
  const noteRef = useRef<TextInput>(null);
  const [draft, setDraft] = useState(initialValue);
  const [status, setStatus] = useState<'idle' | 'submitting' | 'failed'>('idle');
  const annotation = normalizeAnnotation(draft);

  // `maxLength` would cut pasted text without a word.
  function getLengthError(field: keyof Annotation): string | null {
    const { length } = annotation[field];
    const maxLength = MAX_ANNOTATION_LENGTHS[field];
    return length > maxLength ? t('parcels.editor.tooLong', { length, maxLength }) : null;
  }

  function updateDraft(update: Partial<Annotation>): void {
    const nextDraft = { ...draft, ...update };
    setDraft(nextDraft);
    onChange(nextDraft);
  }

  async function submitForm(): Promise<void> {
    setStatus('submitting');
    setStatus((await onSubmit(annotation)) ? 'idle' : 'failed');
  }

  const labelError = getLengthError('label');
  const noteError = getLengthError('note');
  return (
    <>
      <TextField
        label={t('parcels.editor.label')}
        placeholder={t('parcels.editor.labelPlaceholder')}
        value={draft.label}
        error={labelError}
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={(label) => updateDraft({ label })}
        onSubmitEditing={() => noteRef.current?.focus()}
      />
      <TextField
        ref={noteRef}
        label={t('parcels.editor.note')}
        placeholder={t('parcels.editor.notePlaceholder')}
        value={draft.note}
        error={noteError}
        multiline
        style={styles.note}
        onChangeText={(note) => updateDraft({ note })}
      />
      {status === 'failed' && <FieldError message={t('parcels.editor.failed')} />}
      <Button
        label={t('parcels.editor.submit')}
        isLoading={status === 'submitting'}
        isDisabled={labelError !== null || noteError !== null}
        onPress={() => void submitForm()}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // A taller field would push the button under the keyboard on a small phone.
  note: { height: 96 },
});

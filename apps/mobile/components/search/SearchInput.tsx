import * as Clipboard from 'expo-clipboard';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type KeyboardTypeOptions, StyleSheet, type TextInput } from 'react-native';

import { IconButton, showToast, TextField } from '@/components/ui';
import type { SearchField } from '@/utils/search/form';

const KEYBOARD_TYPES: Record<SearchField, KeyboardTypeOptions> = {
  // Android has no such keypad and shows its full keyboard, which has the minus sign, N and W.
  coords: 'numbers-and-punctuation',
  link: 'url',
  designation: 'number-pad',
  easting: 'decimal-pad',
  northing: 'decimal-pad',
};

interface SearchInputProps {
  field: SearchField;
  text: string;
  error: string | null;
  onChangeText: (text: string) => void;
  onPaste: (text: string) => void;
  onSubmit: () => void;
  ref?: Ref<TextInput>;
}

export function SearchInput({
  field,
  text,
  error,
  onChangeText,
  onPaste,
  onSubmit,
  ref,
}: SearchInputProps): ReactElement {
  const { t } = useTranslation();

  async function paste(): Promise<void> {
    // A denied clipboard permission reads as empty text on iOS and rejects elsewhere.
    const clipboardText = await Clipboard.getStringAsync().catch(() => '');
    if (clipboardText.trim() === '') {
      showToast({ message: t('search.emptyClipboard'), isError: true });
      return;
    }
    Keyboard.dismiss();
    onPaste(clipboardText.trim());
  }

  return (
    <TextField
      ref={ref}
      label={t(`search.fields.${field}.label`)}
      labelStyle="caps"
      placeholder={t(`search.fields.${field}.placeholder`)}
      value={text}
      error={error}
      hint={field === 'designation' && text === '' ? t('search.designationHint') : undefined}
      isMonospace
      keyboardType={KEYBOARD_TYPES[field]}
      returnKeyType={field === 'easting' ? 'next' : 'search'}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      onChangeText={onChangeText}
      onSubmitEditing={onSubmit}
      style={styles.input}
      trailing={
        <IconButton
          icon="content-paste"
          variant="tinted"
          label={t(`search.fields.${field}.paste`)}
          onPress={paste}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  // A pair in degrees, minutes and seconds fits a 390-point screen at this size.
  input: { fontSize: 14 },
});

import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Text } from '@/components/ui';
import { colors, radii, spacing } from '@/theme';
import { SIGN_IN_CODE_LENGTH } from '@/utils/sign-in-input';

interface CodeFieldProps {
  label: string;
  code: string;
  isInvalid: boolean;
  onChangeText: (text: string) => void;
}

/** Six cells under one invisible input, so that paste and one-time-code autofill work. */
export function CodeField({ label, code, isInvalid, onChangeText }: CodeFieldProps): ReactElement {
  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.cell,
              index === code.length && styles.activeCell,
              isInvalid && styles.invalidCell,
            ]}
          >
            <Text variant="monoLarge">{code[index]}</Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={label}
        value={code}
        onChangeText={onChangeText}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: {
    flex: 1,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.notice,
    borderWidth: 1.5,
    borderColor: colors.chipBorder,
    backgroundColor: colors.field,
  },
  activeCell: { borderColor: colors.focusBorder, backgroundColor: colors.selectedFill },
  invalidCell: { borderColor: colors.danger, backgroundColor: colors.field },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent', fontSize: 16 },
});

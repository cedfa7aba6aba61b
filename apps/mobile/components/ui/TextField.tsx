import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import {
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';

import { colors, fonts, MAX_FONT_SCALE, radii, sizes, spacing } from '@/theme';

import { FieldError } from './FieldError';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface TextFieldProps extends TextInputProps {
  /** The visible label and the accessible name. */
  label: string;
  labelStyle?: 'bold' | 'caps' | 'hidden';
  error?: string | null;
  hint?: string;
  isMonospace?: boolean;
  icon?: IconName;
  /** A control at the end of the field, such as a paste or clear button. */
  trailing?: ReactNode;
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  labelStyle = 'bold',
  error,
  hint,
  isMonospace = false,
  icon,
  trailing,
  containerStyle,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.container, containerStyle]}>
      {labelStyle !== 'hidden' && (
        <Text variant={labelStyle === 'caps' ? 'label' : 'smallBold'}>{label}</Text>
      )}
      <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {icon && <Icon name={icon} color={colors.textSecondary} />}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          {...props}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            isMonospace && styles.monospace,
            props.multiline && styles.multiline,
            style,
          ]}
        />
        {trailing}
      </View>
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <Text variant="caption" color={colors.textSecondary}>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  box: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 14,
    paddingRight: 5,
    borderRadius: radii.field,
    borderWidth: 1.5,
    borderColor: colors.chipBorder,
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.focusBorder, backgroundColor: colors.card },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: 14,
    paddingHorizontal: 0,
    fontFamily: fonts.body,
    fontSize: 16,
    color: colors.text,
  },
  monospace: { fontFamily: fonts.mono, fontSize: 15 },
  multiline: { textAlignVertical: 'top' },
});

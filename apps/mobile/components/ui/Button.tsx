import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { colors, radii, shadows, sizes, spacing } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fill: colors.primary, border: colors.primary, text: colors.textOnPrimary },
  secondary: { fill: colors.card, border: colors.chipBorder, text: colors.text },
  danger: { fill: colors.danger, border: colors.danger, text: colors.textOnPrimary },
  link: { fill: 'transparent', border: 'transparent', text: colors.primaryText },
  dangerLink: { fill: 'transparent', border: 'transparent', text: colors.danger },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  /** 44 pt high instead of 56. The link variants are always compact. */
  isCompact?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  isCompact = false,
  icon,
  trailingIcon,
  isLoading = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactElement {
  const { fill, border, text } = VARIANTS[variant];
  const isLink = variant === 'link' || variant === 'dangerLink';
  const contentColor = isDisabled ? colors.textSecondary : text;
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      style={[
        styles.button,
        { backgroundColor: fill, borderColor: border },
        (isCompact || isLink) && styles.compact,
        isLink && styles.link,
        variant === 'primary' && !isDisabled && shadows.primary,
        isDisabled && !isLink && styles.disabled,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={contentColor} />}
      {icon && !isLoading && <Icon name={icon} size={20} color={contentColor} />}
      <Text
        variant={isCompact || isLink ? 'bodyBold' : 'button'}
        color={contentColor}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && !isLoading && <Icon name={trailingIcon} size={20} color={contentColor} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    borderWidth: 1,
  },
  compact: { minHeight: sizes.touchTarget },
  link: { paddingHorizontal: spacing.sm },
  disabled: { backgroundColor: colors.border, borderColor: colors.border },
  label: { flexShrink: 1 },
});

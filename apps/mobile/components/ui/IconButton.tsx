import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { colors, radii, shadows, sizes, tones } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const ICON_COLORS = {
  outlined: colors.text,
  floating: colors.text,
  tinted: tones.success.text,
  plain: colors.textSecondary,
};

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  /** `floating` sits on a map, and `tinted` inside a field. */
  variant?: keyof typeof ICON_COLORS;
  color?: string;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  color = ICON_COLORS[variant],
  isLoading = false,
  style,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={onPress}
      style={[styles.button, variant !== 'plain' && styles[variant], style]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        <Icon name={icon} color={color} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  outlined: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  floating: { backgroundColor: colors.card, ...shadows.floating },
  tinted: { backgroundColor: tones.success.fill, borderRadius: radii.iconTile },
});

import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radii, shadows, spacing } from '@/theme';

interface CardProps extends ViewProps {
  isFloating?: boolean;
}

export function Card({ isFloating = false, style, ...props }: CardProps): ReactElement {
  return <View {...props} style={[styles.card, isFloating && shadows.floating, style]} />;
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
});

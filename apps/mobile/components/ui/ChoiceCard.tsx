import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '@/theme';

import { Touchable, type TouchableProps } from './Touchable';

interface ChoiceCardProps extends TouchableProps {
  isSelected: boolean;
}

/** One option of a group whose container has `role="radiogroup"`. */
export function ChoiceCard({ isSelected, style, ...props }: ChoiceCardProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      {...props}
      style={[styles.card, isSelected && styles.selected, style]}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.focusBorder, backgroundColor: colors.selectedFill },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChoiceCard, Icon, Text } from '@/components/ui';
import { colors, spacing } from '@/theme';

interface RadioCardProps {
  title: string;
  /** A price or a badge. It wraps below the title when both do not fit. */
  trailing?: ReactNode;
  isSelected: boolean;
  onSelect: () => void;
  children: ReactNode;
}

export function RadioCard({
  title,
  trailing,
  isSelected,
  onSelect,
  children,
}: RadioCardProps): ReactElement {
  return (
    <ChoiceCard isSelected={isSelected} onPress={onSelect} style={styles.card}>
      <Icon
        name={isSelected ? 'radio-button-checked' : 'radio-button-unchecked'}
        size={24}
        color={isSelected ? colors.primary : colors.textMuted}
      />
      <View style={styles.content}>
        <View style={styles.header}>
          <Text variant="heading">{title}</Text>
          {trailing}
        </View>
        {children}
      </View>
    </ChoiceCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 10 },
  content: { flex: 1, gap: spacing.xs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});

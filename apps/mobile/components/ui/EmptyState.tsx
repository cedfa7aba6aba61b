import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing, type Tone } from '@/theme';

import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({
  icon,
  tone = 'success',
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size={72} isRound />
      <Text role="heading" variant="heading" align="center" style={styles.spaced}>
        {title}
      </Text>
      <Text color={colors.textSecondary} align="center">
        {message}
      </Text>
      {action && <Button label={action.label} onPress={action.onPress} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  spaced: { marginTop: spacing.sm },
  action: { minWidth: 180, marginTop: spacing.md },
});

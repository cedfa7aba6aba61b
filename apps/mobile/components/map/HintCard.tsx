import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Card, IconButton, type IconName, IconTile, Text } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { colors, spacing, type Tone } from '@/theme';

interface HintCardProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
  onClose: () => void;
}

export function HintCard({
  icon,
  tone,
  title,
  message,
  action,
  onClose,
}: HintCardProps): ReactElement {
  const { t } = useLocale();
  return (
    <Card isFloating style={styles.card}>
      <View style={styles.row}>
        <IconTile icon={icon} tone={tone} isRound />
        <View style={styles.texts}>
          <Text variant="figureSmall">{title}</Text>
          <Text variant="caption" color={colors.textSecondary}>
            {message}
          </Text>
        </View>
        <IconButton
          icon="close"
          variant="plain"
          label={t('common.close')}
          onPress={onClose}
          style={styles.close}
        />
      </View>
      {action && <Button isCompact {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: 14 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
  close: { marginHorizontal: -10 },
});

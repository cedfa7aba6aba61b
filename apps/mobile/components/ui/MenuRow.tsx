import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing, type Tone } from '@/theme';

import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface MenuRowProps {
  icon: IconName;
  tone: Tone;
  label: string;
  description?: string;
  /** The current value or a badge. It wraps below the label when both do not fit. */
  trailing?: ReactNode;
  onPress: () => void;
}

export function MenuRow({
  icon,
  tone,
  label,
  description,
  trailing,
  onPress,
}: MenuRowProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.content}>
        <View style={styles.texts}>
          <Text variant="bodyBold" color={tone === 'danger' ? colors.danger : colors.text}>
            {label}
          </Text>
          {description && (
            <Text variant="caption" color={colors.textSecondary}>
              {description}
            </Text>
          )}
        </View>
        {trailing}
      </View>
      <Icon name="chevron-right" color={colors.textSecondary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: '55%' },
});

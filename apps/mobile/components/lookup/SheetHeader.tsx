import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconButton, type IconName, IconTile, Text } from '@/components/ui';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLocale } from '@/hooks/useLocale';
import { colors, spacing, type Tone } from '@/theme';

// On a narrower screen, or with larger text, the title needs the tile's space.
const MIN_WIDTH_WITH_TILE = 350;

interface SheetHeaderProps {
  title: string;
  /** The coordinates or the designation that the sheet is about. */
  subject?: string;
  tile?: { icon: IconName; tone: Tone };
  onClose?: () => void;
}

export function SheetHeader({ title, subject, tile, onClose }: SheetHeaderProps): ReactElement {
  const { t } = useLocale();
  useAnnouncement(title);
  const { width, fontScale } = useWindowDimensions();
  const hasTileSpace = width / fontScale >= MIN_WIDTH_WITH_TILE;
  return (
    <View style={styles.header}>
      {tile && hasTileSpace && <IconTile {...tile} isRound />}
      <View style={styles.texts}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {subject && (
          <Text variant="mono" color={colors.textSecondary}>
            {subject}
          </Text>
        )}
      </View>
      {onClose && (
        <IconButton
          icon="close"
          variant="plain"
          label={t('common.close')}
          onPress={onClose}
          style={styles.close}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
  close: { alignSelf: 'flex-start', marginHorizontal: -10 },
});

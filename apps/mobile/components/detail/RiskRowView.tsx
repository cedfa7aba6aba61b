import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { type IconName, IconTile, ProgressBar, Text } from '@/components/ui';
import { colors, spacing, type Tone, zoneColors, zoneTones } from '@/theme';
import type { ZoneType } from '@/types/api';
import type { RiskRow } from '@/utils/parcel';

const ZONE_ICONS: Record<ZoneType, IconName> = {
  protected: 'park',
  buffer: 'blur-circular',
  flood: 'waves',
};

// On a narrower screen, the figures need the tile's width to stay on one line.
const MIN_WIDTH_FOR_TILE = 360;

function getTile({ kind, zoneType }: RiskRow): { icon: IconName; tone: Tone } {
  if (kind === 'clear') return { icon: 'check', tone: 'success' };
  if (kind === 'unchecked') return { icon: 'question-mark', tone: 'neutral' };
  return { icon: kind === 'total' ? 'functions' : ZONE_ICONS[zoneType], tone: zoneTones[zoneType] };
}

export function RiskRowView({ row }: { row: RiskRow }): ReactElement {
  const { zoneType, title, detail, affectedPct } = row;
  const { width, fontScale } = useWindowDimensions();
  const tile = width / fontScale >= MIN_WIDTH_FOR_TILE && <IconTile {...getTile(row)} />;

  if (affectedPct === null) {
    return (
      <View accessible style={styles.row}>
        {tile}
        <View style={styles.inline}>
          <Text variant="smallBold">{title}</Text>
          <Text variant="small" color={colors.textSecondary}>
            {detail}
          </Text>
        </View>
      </View>
    );
  }

  return (
    <View accessible style={styles.row}>
      {tile}
      <View style={styles.stacked}>
        <Text variant="smallBold">{title}</Text>
        <Text variant="caption" color={colors.textSecondary} style={styles.detail}>
          {detail}
        </Text>
        <ProgressBar fraction={Math.max(affectedPct, 0.1) / 100} color={zoneColors[zoneType]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  inline: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  stacked: { flex: 1 },
  detail: { marginBottom: 6 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type IconName, IconTile, ProgressBar, Text } from '@/components/ui';
import { colors, spacing, zoneColors, zoneTones } from '@/theme';
import type { ZoneType } from '@/types/api';
import type { RiskRow } from '@/utils/parcel';

const ZONE_ICONS: Record<ZoneType, IconName> = {
  protected: 'park',
  buffer: 'blur-circular',
  flood: 'waves',
};

export function RiskRowView({ row }: { row: RiskRow }): ReactElement {
  const { kind, zoneType, title, detail, affectedPct } = row;

  if (affectedPct === null) {
    return (
      <View accessible style={styles.row}>
        {kind === 'clear' ? (
          <IconTile icon="check" tone="success" />
        ) : (
          <IconTile icon="question-mark" tone="neutral" />
        )}
        <View style={styles.inline}>
          <Text variant="bodyBold">{title}</Text>
          <Text variant="small" color={colors.textSecondary}>
            {detail}
          </Text>
        </View>
      </View>
    );
  }

  return (
    <View accessible style={styles.row}>
      <IconTile
        icon={kind === 'total' ? 'functions' : ZONE_ICONS[zoneType]}
        tone={zoneTones[zoneType]}
      />
      <View style={styles.stacked}>
        <Text variant="bodyBold">{title}</Text>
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

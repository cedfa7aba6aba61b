import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Text } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { applyOpacity, spacing, tones, zoneColors } from '@/theme';
import type { ZoneType } from '@/types/api';
import { ZONE_TYPES } from '@/utils/parcel';

const SWATCH_FILL_OPACITY = 0.3;

interface ZoneLegendProps {
  checkedZoneTypes: ZoneType[];
  style?: StyleProp<ViewStyle>;
}

/** Names every zone type, so that a type without data does not read as absent from the map. */
export function ZoneLegend({ checkedZoneTypes, style }: ZoneLegendProps): ReactElement {
  const { t } = useLocale();
  return (
    <View role="list" aria-label={t('map.layers.legend')} style={[styles.legend, style]}>
      {ZONE_TYPES.map((zoneType) => {
        const isChecked = checkedZoneTypes.includes(zoneType);
        const color = zoneColors[zoneType];
        const fill = { backgroundColor: applyOpacity(color, SWATCH_FILL_OPACITY) };
        return (
          <View key={zoneType} role="listitem" style={styles.row}>
            <View
              style={[
                styles.swatch,
                { borderColor: color },
                isChecked ? fill : styles.uncheckedSwatch,
              ]}
            />
            <Text variant="caption" style={styles.name}>
              {t(`parcel.zoneType.${zoneType}`)}
              {!isChecked && (
                <Text variant="captionBold" color={tones.warning.text}>
                  {` · ${t('parcel.risk.notChecked')}`}
                </Text>
              )}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  swatch: { width: 14, height: 14, borderRadius: 4, borderWidth: 1.5 },
  uncheckedSwatch: { borderStyle: 'dashed' },
  name: { flexShrink: 1 },
});

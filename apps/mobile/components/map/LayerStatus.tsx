import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import type { OutlineLayer } from '@/hooks/useOutlineLayer';
import type { ZoneLayer } from '@/hooks/useZoneLayer';
import { useSessionStore } from '@/stores/session.store';
import { colors, radii, shadows, sizes, spacing } from '@/theme';

import { ZoneLegend } from './ZoneLegend';

interface StatusChipProps {
  label: string;
  onRetry?: () => void;
}

interface LayerStatusProps {
  outlines: OutlineLayer;
  zones: ZoneLayer;
}

function StatusChip({ label, onRetry }: StatusChipProps): ReactElement {
  const { t } = useLocale();
  const text = (
    <Text variant="captionBold" color={colors.textSecondary} style={styles.label}>
      {label}
    </Text>
  );
  if (onRetry === undefined) return <View style={[styles.chip, styles.inert]}>{text}</View>;
  return (
    <Touchable
      aria-label={`${label}. ${t('common.retry')}`}
      onPress={onRetry}
      style={[styles.chip, styles.retryChip]}
    >
      {text}
      <Icon name="refresh" size={20} color={colors.primaryText} />
    </Touchable>
  );
}

/** Says why a layer is missing from the map, and shows the legend while zones are drawn. */
export function LayerStatus({ outlines, zones }: LayerStatusProps): ReactElement {
  const { t } = useLocale();
  const canRetry = useSessionStore((state) => state.status === 'signedIn');
  // While panning, the outlines on screen already show that the layer works.
  const isExtendingOutlines = outlines.status === 'loading' && outlines.shapes.length > 0;
  const isExtendingZones = zones.status === 'loading' && zones.data !== null;

  return (
    <View style={styles.column}>
      {zones.data && zones.status !== 'failed' && (
        <ZoneLegend checkedZoneTypes={zones.data.checkedZoneTypes} style={styles.legend} />
      )}
      {zones.status !== 'ready' && !isExtendingZones && (
        <StatusChip
          label={t(`map.zoneStatus.${zones.status}`)}
          onRetry={canRetry && zones.status === 'failed' ? zones.reload : undefined}
        />
      )}
      {outlines.status !== 'ready' && !isExtendingOutlines && (
        <StatusChip
          label={t(`map.outlineStatus.${outlines.status}`)}
          onRetry={canRetry && outlines.status === 'failed' ? outlines.reload : undefined}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignItems: 'flex-start', gap: spacing.sm, pointerEvents: 'box-none' },
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
    ...shadows.floating,
  },
  retryChip: { minHeight: sizes.touchTarget },
  inert: { pointerEvents: 'none' },
  label: { flexShrink: 1 },
  legend: {
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.notice,
    backgroundColor: colors.card,
    ...shadows.floating,
  },
});

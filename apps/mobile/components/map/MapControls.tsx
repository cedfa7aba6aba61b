import { useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import type { OutlineLayer } from '@/hooks/useOutlineLayer';
import type { ZoneLayer } from '@/hooks/useZoneLayer';
import { spacing } from '@/theme';
import type { Quota } from '@/types/api';

import { LayersSheet } from './LayersSheet';
import { LayerStatus } from './LayerStatus';
import { MapTopBar } from './MapTopBar';

interface MapControlsProps {
  /** The distance from the top of the map. */
  top: number;
  quota: Quota | undefined;
  outlines: OutlineLayer;
  zones: ZoneLayer;
  /** Undefined hides the locate button. */
  onLocate: (() => void) | undefined;
  /** Called with 0 when the layers sheet closes. */
  onLayersSheetHeightChange: (height: number) => void;
}

/** Everything that floats over the top of the map. */
export function MapControls({
  top,
  quota,
  outlines,
  zones,
  onLocate,
  onLayersSheetHeightChange,
}: MapControlsProps): ReactElement {
  const { t } = useLocale();
  const router = useRouter();
  const [isLayersSheetOpen, setIsLayersSheetOpen] = useState(false);

  return (
    <View style={[styles.controls, { top }]}>
      <MapTopBar
        quota={quota}
        onSearchPress={() => router.navigate('/places')}
        onQuotaPress={() => router.navigate('/plans')}
      />
      <View style={styles.row}>
        <LayerStatus outlines={outlines} zones={zones} />
        <View style={styles.buttons}>
          <IconButton
            icon="layers"
            variant="floating"
            label={t('map.layers.title')}
            onPress={() => setIsLayersSheetOpen(true)}
          />
          {onLocate && (
            <IconButton
              icon="my-location"
              variant="floating"
              label={t('map.locate')}
              onPress={onLocate}
            />
          )}
        </View>
      </View>
      <LayersSheet
        isOpen={isLayersSheetOpen}
        checkedZoneTypes={zones.data?.checkedZoneTypes}
        onHeightChange={onLayersSheetHeightChange}
        onClose={() => {
          setIsLayersSheetOpen(false);
          onLayersSheetHeightChange(0);
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    gap: 14,
    pointerEvents: 'box-none',
  },
  row: { flexDirection: 'row', gap: spacing.md, pointerEvents: 'box-none' },
  buttons: { gap: spacing.md, pointerEvents: 'box-none' },
});

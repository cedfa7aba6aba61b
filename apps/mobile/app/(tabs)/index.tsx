import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LookupContent } from '@/components/lookup/LookupContent';
import { LookupSheet } from '@/components/lookup/LookupSheet';
import { MapControls } from '@/components/map/MapControls';
import { MapHint } from '@/components/map/MapHint';
import { useLocate } from '@/hooks/useLocate';
import { useMapFeatures } from '@/hooks/useMapFeatures';
import { useMapTap } from '@/hooks/useMapTap';
import { useMapViewport } from '@/hooks/useMapViewport';
import { useOutlineLayer } from '@/hooks/useOutlineLayer';
import { useParcelLookup } from '@/hooks/useParcelLookup';
import { useZoneLayer } from '@/hooks/useZoneLayer';
import { getServices } from '@/services/registry';
import { useLookupStore } from '@/stores/lookup.store';
import { useMapStore } from '@/stores/map.store';
import { useSessionStore } from '@/stores/session.store';
import { applyOpacity, colors, sizes, spacing } from '@/theme';
import { MIN_PARCEL_ZOOM } from '@/utils/map/camera';
import { hasSheet } from '@/utils/map/lookup';

const MAX_SHEET_HEIGHT_FRACTION = 0.55;

export default function MapScreen(): ReactElement {
  const { MapView } = getServices();
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const controlsTop = insets.top + spacing.md;
  const quota = useSessionStore((state) => state.account?.quota);
  const baseMap = useMapStore((state) => state.baseMap);
  const { lookup, dismissLookup } = useLookupStore();
  const { openPlans } = useParcelLookup();
  const { isDenied, locate } = useLocate();

  const [sheetHeight, setSheetHeight] = useState(0);
  const [hintHeight, setHintHeight] = useState(0);
  const [layersSheetHeight, setLayersSheetHeight] = useState(0);
  const padding = {
    top: controlsTop + sizes.button,
    right: spacing.sm,
    // Google's logo sits on this edge, so no sheet or card covers it.
    bottom: Math.max(layersSheetHeight, hasSheet(lookup) ? sheetHeight : hintHeight + spacing.md),
    left: spacing.sm,
  };

  const { camera, viewport, getRestingZoom, handleLayout, handleMoveStart, handleMoveEnd } =
    useMapViewport(padding);
  const outlines = useOutlineLayer(viewport);
  const zones = useZoneLayer(viewport);
  const { handleTap, openSavedParcel } = useMapTap(viewport, outlines.shapes);
  const { polygons, markers } = useMapFeatures({
    viewport,
    outlines: outlines.shapes,
    zones: zones.data?.zones,
    onSavedPress: openSavedParcel,
  });

  return (
    <View testID="main-map" style={styles.screen} onLayout={handleLayout}>
      <MapView
        baseMap={baseMap}
        camera={camera}
        padding={padding}
        polygons={polygons}
        markers={markers}
        isInteractive
        onPress={(point) => handleTap(point, getRestingZoom())}
        onLabelPress={(point) => handleTap(point, null)}
        onMoveStart={handleMoveStart}
        onMoveEnd={handleMoveEnd}
      />
      {baseMap === 'satellite' && <View style={[styles.statusBar, { height: insets.top }]} />}
      <MapControls
        top={controlsTop}
        quota={quota}
        outlines={outlines}
        zones={zones}
        onLocate={isDenied ? undefined : locate}
        onLayersSheetHeightChange={setLayersSheetHeight}
      />
      {hasSheet(lookup) ? (
        <LookupSheet
          maxHeight={height * MAX_SHEET_HEIGHT_FRACTION}
          onHeightChange={setSheetHeight}
          onClose={dismissLookup}
        >
          <LookupContent
            lookup={lookup}
            onOpenSaved={openSavedParcel}
            onLocate={locate}
            onClose={dismissLookup}
          />
        </LookupSheet>
      ) : (
        <View
          style={styles.hint}
          onLayout={({ nativeEvent }) => setHintHeight(nativeEvent.layout.height)}
        >
          <MapHint
            quota={quota}
            isAtParcelZoom={viewport !== null && viewport.zoom >= MIN_PARCEL_ZOOM}
            onPlansPress={openPlans}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  // Keeps the status bar's dark text legible over imagery.
  statusBar: {
    position: 'absolute',
    width: '100%',
    backgroundColor: applyOpacity(colors.card, 0.7),
  },
  hint: { position: 'absolute', left: spacing.md, right: spacing.md, bottom: spacing.md },
});

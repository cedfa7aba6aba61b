import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { getServices } from '@/services/registry';
import { useMapStore } from '@/stores/map.store';
import { colors } from '@/theme';
import type { Parcel, Surroundings } from '@/types/api';
import type { BaseMap, MapMarker, MapPadding, MapPolygon, Size } from '@/types/map';
import { computeBounds, scaleBounds } from '@/utils/map/bounds';
import { fitCamera } from '@/utils/map/camera';
import {
  buildOutlinePolygons,
  buildParcelPolygons,
  buildZonePolygons,
  getParcelColor,
} from '@/utils/map/polygons';
import { computeParcelBounds, convertUtmPolygon, selectVisible } from '@/utils/map/shapes';

import { buildVertexMarker } from './markers';

const FIT_SCALE = 1.35;
// Beyond this count the markers hide the boundary that they mark.
const MAX_VERTEX_MARKER_COUNT = 24;
const MAX_NEIGHBOR_COUNT = 200;
const NEIGHBOR_RANGE_SCALE = 20;

interface ParcelMapProps {
  parcel: Parcel;
  surroundings?: Surroundings | null;
  isInteractive: boolean;
  /** The area that other views cover. The parcel and the provider's logo stay out of it. */
  padding: MapPadding;
}

function buildSurroundingPolygons(
  parcel: Parcel,
  surroundings: Surroundings,
  baseMap: BaseMap,
): MapPolygon[] {
  const neighbors = surroundings.neighbors
    .map(convertUtmPolygon)
    .map((rings) => ({ rings, bounds: computeBounds(rings.flat()) }));
  const range = scaleBounds(computeParcelBounds(parcel.polygon), NEIGHBOR_RANGE_SCALE);
  const nearestNeighbors = selectVisible(neighbors, range, MAX_NEIGHBOR_COUNT).items;
  const zones = surroundings.zones.map((zone) => ({
    ...zone,
    polygons: zone.polygons.map(convertUtmPolygon),
  }));
  return [
    ...buildOutlinePolygons(
      nearestNeighbors.map(({ rings }) => rings),
      baseMap,
    ),
    ...buildZonePolygons(zones, baseMap),
  ];
}

function buildVertexMarkers(parcel: Parcel): MapMarker[] {
  const vertices = parcel.rings.flatMap((ring) => ring.vertices);
  const color = getParcelColor(parcel.status);
  return vertices.length > MAX_VERTEX_MARKER_COUNT
    ? []
    : vertices.map((vertex) => buildVertexMarker(vertex, color, vertex.number));
}

/** Fills its parent with a map that is fitted to `parcel`. */
export function ParcelMap({
  parcel,
  surroundings,
  isInteractive,
  padding,
}: ParcelMapProps): ReactElement {
  const { MapView } = getServices();
  const baseMap = useMapStore((state) => state.baseMap);
  const [size, setSize] = useState<Size | null>(null);

  // Depends on numbers only, so that a background refresh does not undo the user's gestures.
  const { west, south, east, north } = computeParcelBounds(parcel.polygon);
  const width = size && size.width - padding.left - padding.right;
  const height = size && size.height - padding.top - padding.bottom;
  const camera = useMemo(
    () =>
      width === null || height === null
        ? null
        : fitCamera(scaleBounds({ west, south, east, north }, FIT_SCALE), { width, height }),
    [west, south, east, north, width, height],
  );
  const polygons = useMemo(
    () => [
      ...(surroundings ? buildSurroundingPolygons(parcel, surroundings, baseMap) : []),
      ...buildParcelPolygons(parcel),
    ],
    [parcel, surroundings, baseMap],
  );
  const markers = useMemo(() => buildVertexMarkers(parcel), [parcel]);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.width > 0) {
      setSize(layout);
    }
  }

  return (
    <View
      testID="parcel-map"
      style={[styles.container, !isInteractive && styles.inert]}
      onLayout={handleLayout}
    >
      {camera && (
        <MapView
          baseMap={baseMap}
          camera={camera}
          padding={padding}
          polygons={polygons}
          markers={markers}
          isInteractive={isInteractive}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, backgroundColor: colors.background },
  inert: { pointerEvents: 'none' },
});

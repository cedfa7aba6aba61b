import { memo, useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Marker, Polygon, type LatLng } from 'react-native-maps';

import type { LatLon } from '@/types/api';
import type { MapMarker, MapPolygon, MapViewProps } from '@/types/map';
import { computeMountOrder, type MountOrder } from '@/utils/map/mount-order';

const MARKER_RASTERIZATION_MS = 500;

type Features = Pick<MapViewProps, 'polygons' | 'markers'>;

interface InertMarkerProps {
  /** Android gives a tap to any marker, also to one without `onPress`; iOS lets it through. */
  onInertMarkerPress?: (point: LatLon) => void;
}

export function toLatLng({ lat, lon }: LatLon): LatLng {
  return { latitude: lat, longitude: lon };
}

const NativePolygon = memo(
  function NativePolygon({ polygon }: { polygon: MapPolygon }) {
    const [exterior = [], ...holes] = polygon.rings.map((ring) =>
      ring.map(([lon, lat]) => toLatLng({ lat, lon })),
    );
    // A tappable polygon consumes the map's press on Android and duplicates it on iOS.
    return <Polygon coordinates={exterior} holes={holes} tappable={false} {...polygon.style} />;
  },
  (previous, next) => previous.polygon.key === next.polygon.key,
);

function NativeMarker({
  marker,
  onInertMarkerPress,
}: InertMarkerProps & { marker: MapMarker }): ReactElement {
  // Google Maps rasterizes a tracked view on every frame, so tracking ends once the icon is drawn.
  const [isTracking, setIsTracking] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsTracking(false), MARKER_RASTERIZATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={toLatLng(marker.point)}
      anchor={marker.anchor}
      zIndex={marker.zIndex}
      tracksViewChanges={isTracking}
      tappable={marker.onPress !== undefined}
      onPress={marker.onPress ?? (() => onInertMarkerPress?.(marker.point))}
      accessibilityLabel={marker.label}
    >
      <View collapsable={false} style={marker.size}>
        {marker.icon}
      </View>
    </Marker>
  );
}

function orderFeatures(previous: MountOrder, { polygons, markers }: Features): MountOrder {
  const stackedPolygons = polygons.map(({ key, style }) => ({ key, zIndex: style.zIndex }));
  return computeMountOrder(previous, [...stackedPolygons, ...markers]);
}

/**
 * The map's children. On Android, react-native-maps 1.27 overwrites its record of a child when
 * another is inserted before it, which leaves stale shapes on the map; so children are only
 * removed or appended. React Native mounts siblings in z-index order.
 */
export function NativeFeatures({
  onInertMarkerPress,
  ...features
}: Features & InertMarkerProps): ReactElement[] {
  const [mounted, setMounted] = useState(() => ({
    ...features,
    order: orderFeatures(new Map(), features),
  }));
  if (mounted.polygons !== features.polygons || mounted.markers !== features.markers) {
    setMounted({ ...features, order: orderFeatures(mounted.order, features) });
  }

  const getMountId = ({ key }: MapPolygon | MapMarker): number => mounted.order.get(key) ?? 0;
  return [...mounted.polygons, ...mounted.markers]
    .sort((a, b) => getMountId(a) - getMountId(b))
    .map((feature) =>
      'rings' in feature ? (
        <NativePolygon key={getMountId(feature)} polygon={feature} />
      ) : (
        <NativeMarker
          key={getMountId(feature)}
          marker={feature}
          onInertMarkerPress={onInertMarkerPress}
        />
      ),
    );
}

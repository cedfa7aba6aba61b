import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import GoogleMapView, {
  PROVIDER_GOOGLE,
  type Camera,
  type LatLng,
  type MapPressEvent,
  type Region,
} from 'react-native-maps';

import type { GeoBounds, LatLon } from '@/types/api';
import type { MapCamera, MapViewProps } from '@/types/map';
import { MAX_ZOOM, MIN_ZOOM } from '@/utils/map/camera';

import { NativeFeatures, toLatLng } from './MapFeatures';

const CAMERA_ANIMATION_MS = 450;

function toLatLon({ latitude, longitude }: LatLng): LatLon {
  return { lat: latitude, lon: longitude };
}

function toGoogleCamera({ center, zoom }: MapCamera): Camera {
  return { center: toLatLng(center), zoom, heading: 0, pitch: 0 };
}

function toBounds({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): GeoBounds {
  return {
    west: longitude - longitudeDelta / 2,
    south: latitude - latitudeDelta / 2,
    east: longitude + longitudeDelta / 2,
    north: latitude + latitudeDelta / 2,
  };
}

export function NativeMapView({
  baseMap,
  camera,
  padding,
  polygons,
  markers,
  isInteractive,
  onPress,
  onLabelPress,
  onMoveStart,
  onMoveEnd,
}: MapViewProps): ReactElement {
  const mapRef = useRef<GoogleMapView>(null);
  const [initialCamera] = useState(() => toGoogleCamera(camera));
  // Android reports ready again each time the view is reattached, as after a tab switch.
  const [readyCount, setReadyCount] = useState(0);
  const appliedCameraRef = useRef<MapCamera | null>(null);
  const overriddenCameraRef = useRef<MapCamera | null>(null);
  const isReady = readyCount > 0;

  // The map drops commands until it is ready, and on Android a padding change cancels a running
  // animation. So the command repeats after both, unless a gesture has overridden it.
  useEffect(() => {
    if (readyCount === 0 || overriddenCameraRef.current === camera) {
      return;
    }
    if (appliedCameraRef.current === null) {
      mapRef.current?.setCamera(toGoogleCamera(camera));
    } else {
      mapRef.current?.animateCamera(toGoogleCamera(camera), { duration: CAMERA_ANIMATION_MS });
    }
    appliedCameraRef.current = camera;
  }, [camera, readyCount, padding.top, padding.right, padding.bottom, padding.left]);

  function handlePress({ nativeEvent }: MapPressEvent): void {
    // A marker's press bubbles up to the map, with the marker's coordinate.
    if (nativeEvent.action !== 'marker-press') {
      onPress?.(toLatLon(nativeEvent.coordinate));
    }
  }

  return (
    <GoogleMapView
      ref={mapRef}
      style={styles.map}
      provider={PROVIDER_GOOGLE}
      mapType={baseMap === 'satellite' ? 'hybrid' : 'standard'}
      userInterfaceStyle="light"
      initialCamera={initialCamera}
      // Android throws when a laid-out view receives padding before its map exists.
      mapPadding={isReady ? padding : undefined}
      // `padding` already includes the safe area, which iOS would add again.
      paddingAdjustmentBehavior="never"
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsBuildings={false}
      showsIndoors={false}
      showsMyLocationButton={false}
      // Android then reports a tap on a place label as a plain press; iOS has no such option.
      poiClickEnabled={false}
      onPoiClick={({ nativeEvent }) => onLabelPress?.(toLatLon(nativeEvent.coordinate))}
      onPress={handlePress}
      onMapReady={() => setReadyCount((count) => count + 1)}
      onRegionChangeStart={(_region, { isGesture }) => {
        if (isGesture) {
          overriddenCameraRef.current = camera;
        }
        onMoveStart?.();
      }}
      onRegionChangeComplete={(region) => onMoveEnd?.(toBounds(region))}
    >
      <NativeFeatures polygons={polygons} markers={markers} />
    </GoogleMapView>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});

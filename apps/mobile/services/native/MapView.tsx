import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import GoogleMapView, {
  PROVIDER_GOOGLE,
  type Camera,
  type LatLng,
  type MapPressEvent,
  type Region,
} from 'react-native-maps';

import type { GeoBounds, LatLon } from '@/types/api';
import type { MapCamera, MapViewProps } from '@/types/map';
import { computeViewport, MAX_ZOOM, MIN_ZOOM } from '@/utils/map/camera';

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

/** Where gestures have left the map since the caller's last camera. */
interface CameraOverride {
  requested: MapCamera;
  resting: MapCamera;
}

interface MapInstanceProps extends MapViewProps {
  /** Called with the camera at rest, while a gesture has overridden `camera`. */
  onCameraOverride: (restingCamera: MapCamera) => void;
}

function MapInstance({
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
  onCameraOverride,
}: MapInstanceProps): ReactElement {
  const mapRef = useRef<GoogleMapView>(null);
  const [initialCamera] = useState(() => toGoogleCamera(camera));
  const [isReady, setIsReady] = useState(false);
  const widthRef = useRef(0);
  const appliedCameraRef = useRef<MapCamera | null>(null);
  const overriddenCameraRef = useRef<MapCamera | null>(null);

  // The map drops commands until it is ready, and on Android a padding change cancels a running
  // animation. So the command repeats after both, unless a gesture has overridden it.
  useEffect(() => {
    if (!isReady || overriddenCameraRef.current === camera) {
      return;
    }
    if (appliedCameraRef.current === null) {
      mapRef.current?.setCamera(toGoogleCamera(camera));
    } else {
      mapRef.current?.animateCamera(toGoogleCamera(camera), { duration: CAMERA_ANIMATION_MS });
    }
    appliedCameraRef.current = camera;
  }, [camera, isReady, padding.top, padding.right, padding.bottom, padding.left]);

  function handlePress({ nativeEvent }: MapPressEvent): void {
    // A marker's press bubbles up to the map, with the marker's coordinate.
    if (nativeEvent.action !== 'marker-press') {
      onPress?.(toLatLon(nativeEvent.coordinate));
    }
  }

  function handleMoveEnd(region: Region): void {
    const bounds = toBounds(region);
    if (overriddenCameraRef.current === camera) {
      onCameraOverride(computeViewport(bounds, widthRef.current, padding));
    }
    onMoveEnd?.(bounds);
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
      onMapReady={() => setIsReady(true)}
      onLayout={({ nativeEvent }) => {
        widthRef.current = nativeEvent.layout.width;
      }}
      onRegionChangeStart={(_region, { isGesture }) => {
        if (isGesture) {
          overriddenCameraRef.current = camera;
        }
        onMoveStart?.();
      }}
      onRegionChangeComplete={handleMoveEnd}
    >
      <NativeFeatures polygons={polygons} markers={markers} onInertMarkerPress={onLabelPress} />
    </GoogleMapView>
  );
}

/**
 * Android detaches a hidden screen, and react-native-maps 1.27 then ignores the removal of a child
 * and draws it again on return. So there the map is recreated, where the user left it.
 */
export function NativeMapView(props: MapViewProps): ReactElement {
  const isFocused = useIsFocused();
  const [override, setOverride] = useState<CameraOverride | null>(null);
  const [instance, setInstance] = useState({ key: 0, isFocused, override });
  if (instance.isFocused !== isFocused) {
    const isStale = isFocused && Platform.OS === 'android';
    setInstance(
      isStale ? { key: instance.key + 1, isFocused, override } : { ...instance, isFocused },
    );
  }

  return (
    <MapInstance
      {...props}
      key={instance.key}
      camera={
        instance.override?.requested === props.camera ? instance.override.resting : props.camera
      }
      onCameraOverride={(resting) => setOverride({ requested: props.camera, resting })}
    />
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});

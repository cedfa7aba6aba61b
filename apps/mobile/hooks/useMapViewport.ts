import { useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { useMapStore } from '@/stores/map.store';
import { spacing } from '@/theme';
import type { GeoBounds } from '@/types/api';
import type { MapCamera, MapPadding, MapViewport } from '@/types/map';
import { computeViewport, COUNTRY_BOUNDS, fitCamera } from '@/utils/map/camera';

interface ViewportTracker {
  camera: MapCamera;
  /** Where the camera last came to rest, or null before it first does. */
  viewport: MapViewport | null;
  /** Returns the zoom, or null while the camera is moving. */
  getRestingZoom: () => number | null;
  handleMoveStart: () => void;
  handleMoveEnd: (paddedBounds: GeoBounds) => void;
}

/** Tracks the camera of a map that is as wide as the window. It starts on the whole country. */
export function useMapViewport(padding: MapPadding): ViewportTracker {
  const { width, height } = useWindowDimensions();
  const [countryCamera] = useState(() =>
    fitCamera(COUNTRY_BOUNDS, { width: width - 2 * spacing.md, height: height / 2 }),
  );
  const requestedCamera = useMapStore((state) => state.camera);
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const restingZoomRef = useRef<number | null>(null);

  return {
    camera: requestedCamera ?? countryCamera,
    viewport,
    getRestingZoom: () => restingZoomRef.current,
    handleMoveStart: () => {
      restingZoomRef.current = null;
    },
    handleMoveEnd: (paddedBounds) => {
      const nextViewport = computeViewport(paddedBounds, width, padding);
      restingZoomRef.current = nextViewport.zoom;
      setViewport(nextViewport);
    },
  };
}

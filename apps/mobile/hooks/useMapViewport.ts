import { useMemo, useRef, useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';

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
  handleLayout: (event: LayoutChangeEvent) => void;
  handleMoveStart: () => void;
  handleMoveEnd: (paddedBounds: GeoBounds) => void;
}

/** Tracks the map's camera, which starts on the whole country. */
export function useMapViewport(padding: MapPadding): ViewportTracker {
  const { width: windowWidth } = useWindowDimensions();
  const [measuredWidth, setMeasuredWidth] = useState<number | null>(null);
  const width = measuredWidth ?? windowWidth;
  // The country is wider than it is tall, so the width decides the fit.
  const countryCamera = useMemo(
    () => fitCamera(COUNTRY_BOUNDS, { width: width - 2 * spacing.md, height: width }),
    [width],
  );
  const requestedCamera = useMapStore((state) => state.camera);

  const [rest, setRest] = useState<{ paddedBounds: GeoBounds; padding: MapPadding } | null>(null);
  const viewport = useMemo(
    () => rest && computeViewport(rest.paddedBounds, width, rest.padding),
    [rest, width],
  );
  // A tap can arrive before the render that follows a move.
  const restingBoundsRef = useRef<GeoBounds | null>(null);

  return {
    camera: requestedCamera ?? countryCamera,
    viewport,
    getRestingZoom: () =>
      restingBoundsRef.current && computeViewport(restingBoundsRef.current, width, padding).zoom,
    handleLayout: ({ nativeEvent: { layout } }) => {
      if (layout.width > 0) setMeasuredWidth(layout.width);
    },
    handleMoveStart: () => {
      restingBoundsRef.current = null;
    },
    handleMoveEnd: (paddedBounds) => {
      restingBoundsRef.current = paddedBounds;
      setRest({ paddedBounds, padding });
    },
  };
}

import type { ReactElement } from 'react';

import type { GeoBounds, LatLon, Position } from './api';

export type BaseMap = 'street' | 'satellite';

export interface Size {
  width: number;
  height: number;
}

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** A north-up camera. `center` is the center of the padded area; `zoom` 0 is 256 points wide. */
export interface MapCamera {
  center: LatLon;
  zoom: number;
}

export interface MapViewport extends MapCamera {
  /** The whole view, padding included. */
  bounds: GeoBounds;
}

export interface PolygonStyle {
  strokeColor: string;
  strokeWidth: number;
  fillColor: string;
  zIndex: number;
}

export interface MapPolygon {
  /** Identifies geometry and style together: a polygon is replaced, never updated. */
  key: string;
  /** Rings of [lon, lat]: the exterior, then its holes. */
  rings: Position[][];
  style: PolygonStyle;
}

export interface MapMarker {
  /** Identifies position and icon together: a marker is replaced, never updated. */
  key: string;
  point: LatLon;
  icon: ReactElement;
  size: Size;
  /** The position in the icon that sits on `point`, as fractions of `size`. */
  anchor: { x: number; y: number };
  zIndex: number;
  label?: string;
  onPress?: () => void;
}

/** A map that only draws and reports. Thresholds, fitting, styling and selection are the caller's. */
export interface MapViewProps {
  baseMap: BaseMap;
  /** The map moves here whenever it receives a new object; gestures move it freely in between. */
  camera: MapCamera;
  /** The area that other views cover. The camera's center and the provider's logo stay out of it. */
  padding: MapPadding;
  polygons: MapPolygon[];
  markers: MapMarker[];
  isInteractive: boolean;
  /** Called once per tap, also over a polygon, with the point under the finger. */
  onPress?: (point: LatLon) => void;
  /** Called instead of `onPress` when the provider reports a label's or a marker's point. */
  onLabelPress?: (point: LatLon) => void;
  onMoveStart?: () => void;
  /** Called with the bounds of the padded area when the camera comes to rest. */
  onMoveEnd?: (bounds: GeoBounds) => void;
}

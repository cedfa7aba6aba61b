import type { GeoBounds, LatLon } from '@/types/api';
import type { MapCamera, MapPadding, MapViewport, Size } from '@/types/map';

export const MIN_ZOOM = 6;
export const MAX_ZOOM = 21;
/** A house lot is about 30 points wide here, so a tap selects one parcel. */
export const MIN_PARCEL_ZOOM = 17;
/** The zoom at which the map shows a single point among its parcels. */
export const PARCEL_ZOOM = 18;
/** The zoom at which the map shows a point at sea together with the nearest coast. */
export const REGION_ZOOM = 8;
/** A town fills the view here, and a large parcel is recognizable by its shape. */
export const TOWN_ZOOM = 14;

export const COUNTRY_BOUNDS: GeoBounds = { west: -72.01, south: 17.47, east: -68.32, north: 19.94 };

const MAX_FIT_ZOOM = 20;
const FRAME_SIZE: Size = { width: 240, height: 240 };
const WORLD_SIZE_POINTS = 256;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the Web Mercator ordinate in degrees, the same unit as longitude. */
function projectLatitude(lat: number): number {
  return Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

function unprojectLatitude(ordinate: number): number {
  return Math.atan(Math.sinh(ordinate * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

function computeZoom(spanDeg: number, lengthPoints: number): number {
  return Math.log2((360 * Math.max(lengthPoints, 1)) / (WORLD_SIZE_POINTS * spanDeg));
}

function computeCenter({ west, south, east, north }: GeoBounds): LatLon {
  return {
    lat: unprojectLatitude((projectLatitude(south) + projectLatitude(north)) / 2),
    lon: (west + east) / 2,
  };
}

/** Returns the closest camera that shows all of `bounds` in an area of `size`. */
export function fitCamera(bounds: GeoBounds, size: Size): MapCamera {
  const zoom = Math.min(
    computeZoom(bounds.east - bounds.west, size.width),
    computeZoom(projectLatitude(bounds.north) - projectLatitude(bounds.south), size.height),
    MAX_FIT_ZOOM,
  );
  return { center: computeCenter(bounds), zoom: Math.max(zoom, MIN_ZOOM) };
}

/** Returns a camera that shows `bounds` with its surroundings on the smallest phone. */
export function frameBounds(bounds: GeoBounds): MapCamera {
  const { center, zoom } = fitCamera(bounds, FRAME_SIZE);
  return { center, zoom: Math.min(zoom, PARCEL_ZOOM) };
}

/** Derives the camera and the full view from `paddedBounds`, in a map that is `width` wide. */
export function computeViewport(
  paddedBounds: GeoBounds,
  width: number,
  padding: MapPadding,
): MapViewport {
  const { west, south, east, north } = paddedBounds;
  const paddedWidth = width - padding.left - padding.right;
  const degreesPerPoint = (east - west) / paddedWidth;
  return {
    center: computeCenter(paddedBounds),
    // Rounded, so that a camera placed exactly on a threshold does not read as just below it.
    zoom: Math.round(computeZoom(east - west, paddedWidth) * 100) / 100,
    bounds: {
      west: west - padding.left * degreesPerPoint,
      south: unprojectLatitude(projectLatitude(south) - padding.bottom * degreesPerPoint),
      east: east + padding.right * degreesPerPoint,
      north: unprojectLatitude(projectLatitude(north) + padding.top * degreesPerPoint),
    },
  };
}

import type { LatLon, Position } from '@/types/api';

// Lengths of one degree on the WGS84 ellipsoid, accurate to 0.05% at Dominican latitudes.
export const METERS_PER_LATITUDE_DEGREE = 110_690;
const METERS_PER_EQUATORIAL_DEGREE = 111_358;

/** Returns a function from `[lon, lat]` to `[east, north]` offsets from `origin`, in meters. */
export function createLocalProjection(origin: LatLon): (position: Position) => Position {
  const metersPerLongitudeDegree =
    METERS_PER_EQUATORIAL_DEGREE * Math.cos((origin.lat * Math.PI) / 180);
  return ([lon, lat]) => [
    (lon - origin.lon) * metersPerLongitudeDegree,
    (lat - origin.lat) * METERS_PER_LATITUDE_DEGREE,
  ];
}

export function getDistanceM(from: LatLon, to: LatLon): number {
  return Math.hypot(...createLocalProjection(from)([to.lon, to.lat]));
}

import type { GeoBounds, LatLon, Parcel, Position, UtmPolygon } from '@/types/api';
import { convertUtmToWgs84, convertWgs84ToUtm } from '@/utils/geo';

import { computeBounds, getBoundsCenter, intersectBounds } from './bounds';

/** Rings of [lon, lat]: the exterior, then its holes. */
export type PolygonRings = Position[][];

const CIRCLE_VERTEX_COUNT = 48;

export function listPolygonParts(polygon: Parcel['polygon']): PolygonRings[] {
  return polygon.type === 'Polygon' ? [polygon.coordinates] : polygon.coordinates;
}

export function computeParcelBounds(polygon: Parcel['polygon']): GeoBounds {
  return computeBounds(listPolygonParts(polygon).flat(2));
}

export function convertUtmPolygon(polygon: UtmPolygon): PolygonRings {
  return polygon.map((ring) =>
    ring.map(([easting, northing]) => {
      const { lat, lon } = convertUtmToWgs84({ easting, northing });
      return [lon, lat];
    }),
  );
}

export function buildCircle(center: LatLon, radiusM: number): PolygonRings {
  const { easting, northing } = convertWgs84ToUtm(center);
  const ring = Array.from({ length: CIRCLE_VERTEX_COUNT }, (_, index): Position => {
    const angle = (2 * Math.PI * index) / CIRCLE_VERTEX_COUNT;
    return [easting + radiusM * Math.cos(angle), northing + radiusM * Math.sin(angle)];
  });
  return convertUtmPolygon([ring]);
}

function listEdges(ring: Position[]): [Position, Position][] {
  return ring.map((start, index) => [start, ring[(index + 1) % ring.length] ?? start]);
}

/** Applies the even-odd rule, so a point in a hole is outside. */
export function containsPoint(rings: PolygonRings, { lat, lon }: LatLon): boolean {
  const crossings = rings
    .flatMap(listEdges)
    .filter(
      ([[startLon, startLat], [endLon, endLat]]) =>
        startLat > lat !== endLat > lat &&
        lon < startLon + ((lat - startLat) * (endLon - startLon)) / (endLat - startLat),
    );
  return crossings.length % 2 === 1;
}

/** Returns the area of the exterior ring in square degrees, for comparing nearby shapes. */
export function computeExteriorArea([exterior = []]: PolygonRings): number {
  const doubleArea = listEdges(exterior).reduce(
    (sum, [[startLon, startLat], [endLon, endLat]]) =>
      sum + (endLon - startLon) * (endLat + startLat),
    0,
  );
  return Math.abs(doubleArea) / 2;
}

/** Returns the items that touch `viewBounds`; past `maxCount`, those nearest to its center. */
export function selectVisible<Item extends { bounds: GeoBounds }>(
  items: Item[],
  viewBounds: GeoBounds,
  maxCount: number,
): { items: Item[]; isTruncated: boolean } {
  const visibleItems = items.filter(({ bounds }) => intersectBounds(bounds, viewBounds) !== null);
  if (visibleItems.length <= maxCount) {
    return { items: visibleItems, isTruncated: false };
  }
  const center = getBoundsCenter(viewBounds);
  const getDistance = ({ bounds }: Item): number =>
    Math.hypot(
      Math.max(bounds.west - center.lon, center.lon - bounds.east, 0),
      Math.max(bounds.south - center.lat, center.lat - bounds.north, 0),
    );
  visibleItems.sort((a, b) => getDistance(a) - getDistance(b));
  return { items: visibleItems.slice(0, maxCount), isTruncated: true };
}

import simplify from 'simplify-js';

import type { Parcel, Position } from '@/types/api';
import type { SavedEntry } from '@/types/snapshot';
import { listPolygonParts } from '@/utils/map/shapes';

export const THUMBNAIL_VIEW_SIZE = 99;
export const MAX_THUMBNAIL_VERTEX_COUNT = 40;
export const MAX_MAP_VERTEX_COUNT = 250;

const MIN_CLOSED_RING_LENGTH = 4;
// About 1 cm.
const INITIAL_TOLERANCE_DEG = 1e-7;
const TOLERANCE_GROWTH_FACTOR = 1.5;
// About 100 m. The search ends here when the number of rings alone exceeds a vertex limit.
const MAX_TOLERANCE_DEG = 1e-3;

type Polygons = Position[][][];

/** Keeps a ring that would collapse, so that no part or hole disappears. */
function simplifyRing(ring: Position[], toleranceDeg: number): Position[] {
  const points = ring.map(([x, y]) => ({ x, y }));
  const simplified = simplify(points, toleranceDeg).map(({ x, y }): Position => [x, y]);
  return simplified.length >= MIN_CLOSED_RING_LENGTH ? simplified : ring;
}

/** Returns `polygons` unchanged when they have at most `maxVertexCount` vertices. */
function limitVertexCount(polygons: Polygons, maxVertexCount: number): Polygons {
  let result = polygons;
  let toleranceDeg = INITIAL_TOLERANCE_DEG;
  while (result.flat(2).length > maxVertexCount && toleranceDeg < MAX_TOLERANCE_DEG) {
    result = result.map((rings) => rings.map((ring) => simplifyRing(ring, toleranceDeg)));
    toleranceDeg *= TOLERANCE_GROWTH_FACTOR;
  }
  return result;
}

export function buildMapGeometry(parcel: Parcel): Pick<SavedEntry, 'polygons' | 'interiorPoint'> {
  const polygons = limitVertexCount(listPolygonParts(parcel.polygon), MAX_MAP_VERTEX_COUNT);
  return { polygons, interiorPoint: parcel.interiorPoint };
}

/** Builds an SVG path of the outline, north up and centered in the thumbnail's view box. */
export function buildThumbnailPath(parcel: Parcel): string {
  const longitudeScale = Math.cos((parcel.interiorPoint.lat * Math.PI) / 180);
  const rings = limitVertexCount(listPolygonParts(parcel.polygon), MAX_THUMBNAIL_VERTEX_COUNT)
    .flat()
    .map((ring) => ring.slice(0, -1).map(([lon, lat]): Position => [lon * longitudeScale, -lat]));

  const xValues = rings.flat().map(([x]) => x);
  const yValues = rings.flat().map(([, y]) => y);
  const [minX, maxX] = [Math.min(...xValues), Math.max(...xValues)];
  const [minY, maxY] = [Math.min(...yValues), Math.max(...yValues)];
  const extent = Math.max(maxX - minX, maxY - minY, INITIAL_TOLERANCE_DEG);
  const scaleOffset = (offset: number): number =>
    Math.round((offset / extent + 0.5) * THUMBNAIL_VIEW_SIZE);
  const formatPoint = ([x, y]: Position): string =>
    `${scaleOffset(x - (minX + maxX) / 2)} ${scaleOffset(y - (minY + maxY) / 2)}`;

  return rings.map((ring) => `M${ring.map(formatPoint).join('L')}Z`).join('');
}

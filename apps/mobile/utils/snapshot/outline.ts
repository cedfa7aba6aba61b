import simplify from 'simplify-js';

import type { Parcel, Position } from '@/types/api';
import type { SavedEntry } from '@/types/snapshot';

export const THUMBNAIL_VIEW_SIZE = 99;
export const MAX_THUMBNAIL_VERTEX_COUNT = 40;
export const MAX_MAP_VERTEX_COUNT = 250;

const MIN_CLOSED_RING_LENGTH = 4;
// About 1 cm.
const INITIAL_TOLERANCE_DEG = 1e-7;
const TOLERANCE_GROWTH_FACTOR = 1.5;

type Polygons = Position[][][];

function getPolygons({ polygon }: Parcel): Polygons {
  return polygon.type === 'Polygon' ? [polygon.coordinates] : polygon.coordinates;
}

function simplifyRing(ring: Position[], toleranceDeg: number): Position[] {
  const points = ring.map(([x, y]) => ({ x, y }));
  return simplify(points, toleranceDeg).map(({ x, y }) => [x, y]);
}

/** Drops holes that collapse at `toleranceDeg`, and the whole polygon if its exterior does. */
function simplifyPolygon(polygon: Position[][], toleranceDeg: number): Position[][] {
  const rings = polygon.map((ring) => simplifyRing(ring, toleranceDeg));
  const hasArea = (ring: Position[] = []): boolean => ring.length >= MIN_CLOSED_RING_LENGTH;
  return hasArea(rings[0]) ? rings.filter(hasArea) : [];
}

/** Returns `polygons` unchanged when they have at most `maxVertexCount` vertices. */
function limitVertexCount(polygons: Polygons, maxVertexCount: number): Polygons {
  let result = polygons;
  let toleranceDeg = INITIAL_TOLERANCE_DEG;
  while (result.flat(2).length > maxVertexCount) {
    result = result
      .map((polygon) => simplifyPolygon(polygon, toleranceDeg))
      .filter((polygon) => polygon.length > 0);
    toleranceDeg *= TOLERANCE_GROWTH_FACTOR;
  }
  return result;
}

export function buildMapGeometry(parcel: Parcel): Pick<SavedEntry, 'polygons' | 'interiorPoint'> {
  const polygons = limitVertexCount(getPolygons(parcel), MAX_MAP_VERTEX_COUNT);
  return { polygons, interiorPoint: parcel.interiorPoint };
}

/** Builds an SVG path of the outline, north up and centered in the thumbnail's view box. */
export function buildThumbnailPath(parcel: Parcel): string {
  const longitudeScale = Math.cos((parcel.interiorPoint.lat * Math.PI) / 180);
  const rings = limitVertexCount(getPolygons(parcel), MAX_THUMBNAIL_VERTEX_COUNT)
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

import type { Parcel, Position, UtmBounds, UtmPolygon } from '@/types/api';

import { getDistance, type Capsule, type Point } from './geometry';

export interface Size {
  width: number;
  height: number;
}

/** A north-up view of `bounds`, in pixels from its top left corner. */
export interface Viewport extends Size {
  bounds: UtmBounds;
  pixelsPerMeter: number;
}

const MIN_SPAN_M = 0.01;
const MIN_PATH_STEP_PX = 0.5;

export function getPositionBounds(positions: Position[]): UtmBounds {
  const bounds = {
    minEasting: Infinity,
    minNorthing: Infinity,
    maxEasting: -Infinity,
    maxNorthing: -Infinity,
  };
  for (const [easting, northing] of positions) {
    bounds.minEasting = Math.min(bounds.minEasting, easting);
    bounds.minNorthing = Math.min(bounds.minNorthing, northing);
    bounds.maxEasting = Math.max(bounds.maxEasting, easting);
    bounds.maxNorthing = Math.max(bounds.maxNorthing, northing);
  }
  return bounds;
}

export function listRingPositions(parcel: Parcel): Position[][] {
  return parcel.rings.map((ring) =>
    ring.vertices.map((vertex) => [vertex.easting, vertex.northing]),
  );
}

export function getParcelBounds(parcel: Parcel): UtmBounds {
  return getPositionBounds(listRingPositions(parcel).flat());
}

/** Returns the size of `bounds` in meters, never zero. */
export function getBoundsSize(bounds: UtmBounds): Size {
  return {
    width: Math.max(MIN_SPAN_M, bounds.maxEasting - bounds.minEasting),
    height: Math.max(MIN_SPAN_M, bounds.maxNorthing - bounds.minNorthing),
  };
}

export function getBoundsCenter(bounds: UtmBounds): Position {
  return [
    (bounds.minEasting + bounds.maxEasting) / 2,
    (bounds.minNorthing + bounds.maxNorthing) / 2,
  ];
}

/** Centers `bounds` in `size`, as large as fits with `padding` pixels free on every side. */
export function fitViewport(bounds: UtmBounds, size: Size, padding: number): Viewport {
  const sizeM = getBoundsSize(bounds);
  const pixelsPerMeter = Math.min(
    (size.width - 2 * padding) / sizeM.width,
    (size.height - 2 * padding) / sizeM.height,
  );
  const [centerEasting, centerNorthing] = getBoundsCenter(bounds);
  const halfWidthM = size.width / 2 / pixelsPerMeter;
  const halfHeightM = size.height / 2 / pixelsPerMeter;
  return {
    width: size.width,
    height: size.height,
    pixelsPerMeter,
    bounds: {
      minEasting: centerEasting - halfWidthM,
      minNorthing: centerNorthing - halfHeightM,
      maxEasting: centerEasting + halfWidthM,
      maxNorthing: centerNorthing + halfHeightM,
    },
  };
}

export function projectPosition([easting, northing]: Position, viewport: Viewport): Point {
  return {
    x: (easting - viewport.bounds.minEasting) * viewport.pixelsPerMeter,
    y: (viewport.bounds.maxNorthing - northing) * viewport.pixelsPerMeter,
  };
}

/** Projects a ring and drops the points that would be drawn on top of their predecessor. */
export function projectRing(ring: Position[], viewport: Viewport): Point[] {
  const points: Point[] = [];
  for (const position of ring) {
    const point = projectPosition(position, viewport);
    const previousPoint = points[points.length - 1];
    if (previousPoint === undefined || getDistance(previousPoint, point) >= MIN_PATH_STEP_PX) {
      points.push(point);
    }
  }
  return points;
}

/** Returns SVG path data for `rings`. Holes need the `evenodd` fill rule. */
export function buildPath(rings: UtmPolygon, viewport: Viewport): string {
  return rings
    .map((ring) => projectRing(ring, viewport).map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`))
    .map((coordinates) => `M${coordinates.join('L')}Z`)
    .join('');
}

export function isCapsuleInside({ start, end, radius }: Capsule, { width, height }: Size): boolean {
  return [start, end].every(
    ({ x, y }) => x >= radius && y >= radius && x <= width - radius && y <= height - radius,
  );
}

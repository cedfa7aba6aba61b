import type { LatLon, Position } from '@/types/api';

import land from './data/land.generated.json';
import { createLocalProjection } from './distance';

/** The coastline is inexact, so beachfront parcels can lie this far outside it. */
const COAST_TOLERANCE_M = 500;

/** The mainland and islands, as GeoJSON MultiPolygon coordinates. */
export const LAND_POLYGONS = land.coordinates as Position[][][];

function getOriginDistanceM([startX, startY]: Position, [endX, endY]: Position): number {
  const deltaX = endX - startX;
  const deltaY = endY - startY;
  const projection = -(startX * deltaX + startY * deltaY) / (deltaX ** 2 + deltaY ** 2 || 1);
  const fraction = Math.min(1, Math.max(0, projection));
  return Math.hypot(startX + fraction * deltaX, startY + fraction * deltaY);
}

function crossesPositiveXAxis([startX, startY]: Position, [endX, endY]: Position): boolean {
  return startY > 0 !== endY > 0 && startX - (startY * (endX - startX)) / (endY - startY) > 0;
}

/** True when `point` is on Dominican land or within `COAST_TOLERANCE_M` of it. */
export function isNearLand(point: LatLon): boolean {
  const project = createLocalProjection(point);
  let isInside = false;
  for (const ring of LAND_POLYGONS.flat()) {
    let start: Position | undefined;
    for (const end of ring.map(project)) {
      if (start && getOriginDistanceM(start, end) <= COAST_TOLERANCE_M) {
        return true;
      }
      if (start && crossesPositiveXAxis(start, end)) {
        isInside = !isInside;
      }
      start = end;
    }
  }
  return isInside;
}

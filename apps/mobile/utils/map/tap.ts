import type { LatLon } from '@/types/api';
import { isNearLand } from '@/utils/geo';

import { MIN_PARCEL_ZOOM, TOWN_ZOOM } from './camera';
import { computeExteriorArea, containsPoint, type PolygonRings } from './shapes';

// Outlines are rounded, so a saved parcel's own outline differs slightly in area.
const MAX_INNER_AREA_RATIO = 0.85;

export interface TapContext {
  /** Null when the tap may be off target: the camera is moving, or a label took the tap. */
  zoom: number | null;
  savedParcels: { id: string; polygons: PolygonRings[] }[];
  outlines: PolygonRings[];
}

export type TapAction =
  | { type: 'query' | 'offer' | 'outside' }
  /** `choose` means that a smaller parcel lies under the tap too. */
  | { type: 'open_saved' | 'choose'; parcelId: string };

function findSmallestSavedParcel(
  point: LatLon,
  savedParcels: TapContext['savedParcels'],
): { id: string; area: number } | undefined {
  const hits = savedParcels.flatMap(({ id, polygons }) =>
    polygons
      .filter((rings) => containsPoint(rings, point))
      .map((rings) => ({ id, area: computeExteriorArea(rings) })),
  );
  return hits.sort((a, b) => a.area - b.area)[0];
}

/** Decides what a tap does. It spends a query only where the finger can select a single parcel. */
export function decideTapAction(
  point: LatLon,
  { zoom, savedParcels, outlines }: TapContext,
): TapAction {
  const saved =
    zoom !== null && zoom >= TOWN_ZOOM ? findSmallestSavedParcel(point, savedParcels) : undefined;
  if (saved !== undefined) {
    const hasInnerParcel = outlines.some(
      (rings) =>
        containsPoint(rings, point) &&
        computeExteriorArea(rings) < saved.area * MAX_INNER_AREA_RATIO,
    );
    return { type: hasInnerParcel ? 'choose' : 'open_saved', parcelId: saved.id };
  }
  if (!isNearLand(point)) return { type: 'outside' };
  return { type: zoom !== null && zoom >= MIN_PARCEL_ZOOM ? 'query' : 'offer' };
}

import type { LatLon } from '@/types/api';

import places from './data/places.generated.json';
import { getDistanceM } from './distance';

export type PlaceKind = 'province' | 'municipality' | 'town' | 'neighborhood';

export interface Place extends LatLon {
  name: string;
  /** Other names of the same place, such as `Salvaleón de Higüey` for `Higüey`. */
  aliases: string[];
  province: string;
  kind: PlaceKind;
}

/** Municipalities, provinces, towns, then neighborhoods; most populous first within each kind. */
export const PLACES = places as Place[];

/** Returns the municipal seat or town nearest to `point`. */
export function findNearestPlace(point: LatLon): Place {
  return PLACES.filter(({ kind }) => kind === 'municipality' || kind === 'town').reduce(
    (nearest, place) =>
      getDistanceM(point, place) < getDistanceM(point, nearest) ? place : nearest,
  );
}

import { useMemo } from 'react';

import { buildPlaceIndex, type Place, PLACES, suggestPlaces } from '@/utils/geo';

const DEFAULT_SUGGESTION_COUNT = 8;

/** Returns the places that match `query`, or the largest cities while it is empty. */
export function usePlaceSearch(query: string): Place[] {
  const index = useMemo(() => buildPlaceIndex(PLACES), []);
  return useMemo(
    () =>
      query.trim() === '' ? PLACES.slice(0, DEFAULT_SUGGESTION_COUNT) : suggestPlaces(index, query),
    [index, query],
  );
}

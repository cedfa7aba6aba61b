import type { Place } from './places';
import { normalizeSearchText } from './text';

interface IndexedPlace {
  place: Place;
  /** Each name as `| word word |`, so that one `includes` finds an exact, prefix or word match. */
  names: string;
  /** `names` followed by the province's words. */
  namesAndProvince: string;
}

export type PlaceIndex = IndexedPlace[];

const MAX_SUGGESTION_COUNT = 20;

function toSearchKey(text: string): string {
  return normalizeSearchText(text.replace(/[.,;()|-]/g, ' '));
}

export function buildPlaceIndex(places: Place[]): PlaceIndex {
  return places.map((place) => {
    const names = `| ${[place.name, ...place.aliases].map(toSearchKey).join(' | ')} |`;
    return { place, names, namesAndProvince: `${names} ${toSearchKey(place.province)}` };
  });
}

/**
 * Returns the best places for `query`: exact names, then names that start with it, then names with
 * a word that starts with it, then places whose name and province hold all of its words. Equal
 * matches keep the index's order.
 */
export function suggestPlaces(index: PlaceIndex, query: string): Place[] {
  const key = toSearchKey(query);
  if (key === '') {
    return [];
  }
  const wordPrefixes = [...new Set(key.split(' '))].map((word) => ` ${word}`);
  const matches = index.filter(({ namesAndProvince }) =>
    wordPrefixes.every((prefix) => namesAndProvince.includes(prefix)),
  );

  const suggestions = new Set<Place>();
  for (const namePattern of [`| ${key} |`, `| ${key}`, ` ${key}`, '']) {
    for (const { place, names } of matches) {
      if (suggestions.size === MAX_SUGGESTION_COUNT) break;
      if (names.includes(namePattern)) suggestions.add(place);
    }
  }
  return [...suggestions];
}

export { parseCoordinates } from './coordinates';
export { parseDesignation } from './designation';
export { isNearLand, LAND_POLYGONS } from './land';
export { expandShortLink, getShortLink, parseMapLink } from './links';
export { buildPlaceIndex, suggestPlaces } from './place-search';
export { findNearestPlace, type Place, type PlaceKind, PLACES } from './places';
export type { Approximation, ParsedPoint } from './point';
export { convertUtmToWgs84, convertWgs84ToUtm, type UtmPoint } from './projection';
export { type Correction, type FailureCause, type ParseResult } from './result';
export {
  detectSearchMethod,
  isSearchText,
  SEARCH_METHODS,
  type SearchMethod,
} from './search-method';
export { normalizeSearchText } from './text';
export { parseUtm, parseUtmFields } from './utm';

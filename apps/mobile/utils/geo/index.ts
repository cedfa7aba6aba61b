export { isNearLand, LAND_POLYGONS } from './land';
export { findNearestPlace, type Place, type PlaceKind, PLACES } from './places';
export { convertUtmToWgs84, convertWgs84ToUtm, type UtmPoint } from './projection';
export { normalizeSearchText } from './text';

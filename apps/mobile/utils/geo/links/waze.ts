import geohash from 'ngeohash';

import { convertDegreesToMeters, createPoint, type PointResult } from '../point';
import { markAsViewport, readLatLon, readPair, readQuery, requireDestination } from './readers';
import { getParameter, type LinkUrl } from './url';

const GEOHASH_PATTERN = /^[\db-hjkmnp-z]{5,12}$/i;

function readGeohash(hash: string | undefined): PointResult | undefined {
  if (hash === undefined || !GEOHASH_PATTERN.test(hash)) {
    return undefined;
  }
  const { latitude, longitude, error } = geohash.decode(hash.toLowerCase());
  return createPoint(
    { lat: latitude, lon: longitude },
    convertDegreesToMeters(2 * error.longitude),
  );
}

export function readWazeLink(url: LinkUrl): PointResult | undefined {
  const destination = readPair(getParameter(url, 'to')?.replace(/^ll\./i, ''));
  if (url.parameters.has('from')) {
    return requireDestination(destination);
  }
  // With a place or a search term, "ll" is only the area to look in.
  const searchTerm = getParameter(url, 'q', 'to');
  const point = readPair(getParameter(url, 'll', 'latlng'));
  return (
    destination ??
    readQuery(searchTerm) ??
    (searchTerm === undefined ? point : markAsViewport(point)) ??
    readGeohash(/\/ul\/h([^/]+)/i.exec(url.path)?.[1] ?? getParameter(url, 'h')) ??
    markAsViewport(readLatLon(getParameter(url, 'lat'), getParameter(url, 'lon', 'lng')))
  );
}

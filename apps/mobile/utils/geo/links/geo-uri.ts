import { createPoint, type PointResult } from '../point';
import { createFailure } from '../result';
import { markAsViewport, readPair, readQuery } from './readers';
import { getParameter, type LinkUrl } from './url';

/** Reads an RFC 5870 `geo:` URI, with Android's `q` parameter. */
export function readGeoUri(url: LinkUrl): PointResult | undefined {
  if (/;crs=(?!wgs84)/i.test(url.path)) {
    return createFailure('unsupported_datum');
  }
  const center = readPair(url.path);
  const searchTerm = getParameter(url, 'q');
  if (searchTerm !== undefined) {
    return readQuery(searchTerm) ?? markAsViewport(center);
  }
  if (!center?.ok) {
    return center;
  }
  const uncertaintyM = Number(/;u=(\d+)/i.exec(url.path)?.[1] ?? 0);
  const { precisionM, corrections } = center.value;
  return createPoint(center.value, Math.max(precisionM, uncertaintyM), corrections);
}

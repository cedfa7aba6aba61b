import { convertDegreesToMeters, createPoint, type PointResult } from '../point';
import { markAsViewport, readLatLon, readPair, readQuery, requireDestination } from './readers';
import { getParameter, type LinkUrl } from './url';

const SHORT_CODE_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789_~';
const SHORT_CODE_PATTERN = /^\/go\/([\w~@]{1,12})(?![\w~@])/;

/** Decodes a `/go/` code: each character holds three interleaved longitude and latitude bits. */
function decodeShortCode(code: string): PointResult {
  let column = 0;
  let row = 0;
  // Older links write "~" as "@".
  for (const character of code.replace(/@/g, '~')) {
    const bits = SHORT_CODE_ALPHABET.indexOf(character);
    for (const shift of [4, 2, 0]) {
      column = column * 2 + ((bits >> (shift + 1)) & 1);
      row = row * 2 + ((bits >> shift) & 1);
    }
  }
  const cellCount = 2 ** (3 * code.length);
  const point = { lat: (row * 180) / cellCount - 90, lon: (column * 360) / cellCount - 180 };
  return createPoint(point, convertDegreesToMeters(360 / cellCount));
}

export function readOpenStreetMapLink(url: LinkUrl): PointResult | undefined {
  const [, shortCode] = SHORT_CODE_PATTERN.exec(url.path) ?? [];
  if (shortCode) {
    const hasMarker = /[?&]m(?:=|&|$)/.test(url.resource);
    return hasMarker ? decodeShortCode(shortCode) : markAsViewport(decodeShortCode(shortCode));
  }
  if (url.path.startsWith('/directions')) {
    const [, ...stopsAfterOrigin] = getParameter(url, 'route')?.split(';') ?? [];
    return requireDestination(
      readPair(stopsAfterOrigin.at(-1)) ?? readQuery(getParameter(url, 'to')),
    );
  }
  return (
    readLatLon(getParameter(url, 'mlat'), getParameter(url, 'mlon')) ??
    readQuery(getParameter(url, 'query')) ??
    markAsViewport(
      readPair(getParameter(url, 'map')?.replace(/^[\d.]+\//, '')) ??
        readLatLon(getParameter(url, 'lat'), getParameter(url, 'lon')),
    )
  );
}

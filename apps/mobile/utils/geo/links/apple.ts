import type { PointResult } from '../point';
import { markAsViewport, readPair, readQuery, requireDestination } from './readers';
import { getParameter, type LinkUrl } from './url';

export function readAppleLink(url: LinkUrl): PointResult | undefined {
  if (getParameter(url, 'destination', 'daddr', 'source', 'saddr') !== undefined) {
    return requireDestination(readQuery(getParameter(url, 'destination', 'daddr')));
  }
  // "ll" is a pin when the link also names it, and the map's center otherwise.
  const label = getParameter(url, 'q', 'address', 'name');
  const center = readPair(getParameter(url, 'll'));
  return (
    readPair(getParameter(url, 'coordinate')) ??
    readPair(label) ??
    (label === undefined ? markAsViewport(center) : center) ??
    readQuery(label) ??
    markAsViewport(readPair(getParameter(url, 'center', 'sll', 'near')))
  );
}

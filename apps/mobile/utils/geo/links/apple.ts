import type { PointResult } from '../point';
import { markAsViewport, readPair, readQuery, requireDestination } from './readers';
import { getParameter, type LinkUrl } from './url';

export function readAppleLink(url: LinkUrl): PointResult | undefined {
  if (getParameter(url, 'destination', 'daddr', 'source', 'saddr') !== undefined) {
    return requireDestination(readQuery(getParameter(url, 'destination', 'daddr')));
  }
  const label = getParameter(url, 'q', 'address', 'name');
  const center = readPair(getParameter(url, 'll'));
  // "ll" is a pin when the link also names it, and the map's center otherwise.
  const namedPin = label === undefined ? undefined : center;
  const labelPoint = readPair(label);
  const isLabelExact = labelPoint?.ok && labelPoint.value.approximation === null;
  return (
    readPair(getParameter(url, 'coordinate')) ??
    (isLabelExact ? labelPoint : namedPin) ??
    readQuery(label) ??
    markAsViewport(center ?? readPair(getParameter(url, 'center', 'sll', 'near')))
  );
}

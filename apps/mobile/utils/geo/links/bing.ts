import { mergePoints, type PointResult } from '../point';
import { markAsViewport, readPair, readQuery, requireDestination } from './readers';
import { getParameter, type LinkUrl } from './url';

/** Reads `point.<latitude>_<longitude>_<name>` and a route stop's `pos.` equivalent. */
function readEntity(entity: string | undefined): PointResult | undefined {
  return readPair(entity?.replace(/^(?:point|pos)\./i, ''));
}

export function readBingLink(url: LinkUrl): PointResult | undefined {
  const route = getParameter(url, 'rtp');
  if (route !== undefined) {
    const [, ...stopsAfterOrigin] = route.split('~');
    return requireDestination(readEntity(stopsAfterOrigin.at(-1)));
  }
  const pins = getParameter(url, 'sp', 'ppois')?.split('~') ?? [];
  return (
    mergePoints(pins.map(readEntity)) ??
    readQuery(getParameter(url, 'q', 'where1')) ??
    markAsViewport(readPair(getParameter(url, 'cp')))
  );
}

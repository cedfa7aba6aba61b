import type { PointResult } from '../point';
import { markAsViewport, readPair, readQuery, requireDestination } from './readers';
import { getParameter, type LinkUrl } from './url';

export function readHereLink(url: LinkUrl): PointResult | undefined {
  const [, route] = /^\/(?:r|directions\/[a-z]+)\/(.*?)\/?$/i.exec(url.path) ?? [];
  if (route !== undefined) {
    // A stop is "<latitude>,<longitude>,<name>" or "<name>:<latitude>,<longitude>".
    const [, ...stopsAfterOrigin] = route.split('/');
    return requireDestination(readPair(stopsAfterOrigin.at(-1)?.split(':').at(-1)));
  }
  return (
    readPair(/^\/l\/(.+)/i.exec(url.path)?.[1]) ??
    readQuery(/^\/search\/([^/]+)/i.exec(url.path)?.[1]) ??
    markAsViewport(readPair(getParameter(url, 'map')))
  );
}

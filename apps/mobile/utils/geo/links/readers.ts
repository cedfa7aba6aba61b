import { findPoint } from '../coordinates';
import type { PointResult } from '../point';
import { createFailure, createSuccess } from '../result';
import type { LinkUrl } from './url';

/** Reads one provider's links. Returns undefined when the link holds no point. */
export type LinkReader = (url: LinkUrl) => PointResult | undefined;

export const DECIMAL = String.raw`-?\d{1,3}(?:\.\d+)?`;

const LEADING_PAIR_PATTERN = new RegExp(
  String.raw`^\+?(${DECIMAL}) ?[,~_/ ] ?(${DECIMAL})(?![\d.])`,
);

export function readLatLon(
  lat: string | undefined,
  lon: string | undefined,
): PointResult | undefined {
  // "0,0" is the placeholder that geo: URIs and some apps write for no location.
  const isPlaceholder = Number(lat) === 0 && Number(lon) === 0;
  return lat && lon && !isPlaceholder ? findPoint(`${lat}; ${lon}`) : undefined;
}

/** Reads a machine-written `latitude,longitude`, ignoring a zoom, altitude or name after it. */
export function readPair(text: string | undefined): PointResult | undefined {
  const [, lat, lon] = LEADING_PAIR_PATTERN.exec(text ?? '') ?? [];
  return readLatLon(lat, lon);
}

/** Reads a search box's text, which may be a name, a plus code, or a point with a "(label)". */
export function readQuery(text: string | undefined): PointResult | undefined {
  if (text === undefined) {
    return undefined;
  }
  const [unlabeledText = ''] = text.split('(');
  const result = findPoint(unlabeledText) ?? findPoint(text);
  return result?.ok === false && result.cause === 'plus_code_locality' ? undefined : result;
}

/** Marks `result` as the center of a map, which need not be on the parcel that was meant. */
export function markAsViewport(result: PointResult | undefined): PointResult | undefined {
  return result?.ok ? createSuccess({ ...result.value, approximation: 'viewport' }) : result;
}

/** A route's origin and viewport say nothing about the parcel, so nothing replaces `destination`. */
export function requireDestination(destination: PointResult | undefined): PointResult {
  return destination ?? createFailure('route_without_destination');
}

import { namesOtherDatum } from '../datum';
import { removeUrls } from '../links/url';
import { mergePoints, type PointResult } from '../point';
import { createFailure, parseNormalized } from '../result';
import { findCoordinatePairs } from './pairs';
import { findPlusCodes, removePlusCodes } from './plus-codes';

/** Returns the one point that the normalized `text` states, or undefined if it states none. */
export function findPoint(text: string): PointResult | undefined {
  const result = mergePoints([
    ...findCoordinatePairs(removePlusCodes(text)),
    ...findPlusCodes(text),
  ]);
  return result?.ok && namesOtherDatum(text) ? createFailure('unsupported_datum') : result;
}

/**
 * Reads latitude and longitude, or a plus code, alone or inside a message. Numbers inside a URL
 * are ignored: only `parseMapLink` can tell a link's pin from its viewport.
 */
export function parseCoordinates(text: string): PointResult {
  return parseNormalized(
    text,
    (input) => findPoint(removeUrls(input)) ?? createFailure('coordinate_format'),
  );
}

import { parseCoordinates } from './coordinates';
import { parseDesignation } from './designation';
import { parseMapLink } from './links';
import type { FailureCause, ParseResult } from './result';
import { parseUtm } from './utm';

export const SEARCH_METHODS = ['coords', 'link', 'designation', 'utm'] as const;

export type SearchMethod = (typeof SEARCH_METHODS)[number];

const PARSERS: Record<SearchMethod, (text: string) => ParseResult<unknown>> = {
  coords: parseCoordinates,
  link: parseMapLink,
  designation: parseDesignation,
  utm: parseUtm,
};

/** With these causes, the parser found nothing of its own kind in the text. */
const UNRECOGNIZED_CAUSES: FailureCause[] = [
  'too_long',
  'coordinate_format',
  'missing_link',
  'digit_count',
  'utm_format',
];
const POINTLESS_LINK_CAUSES: FailureCause[] = ['unknown_site', 'name_only'];

const BARE_DIGITS_PATTERN = /^[\d\s.,'-]{0,20}$/;

const NO_MATCH = 0;
const INVALID_MATCH = 1;
const VALID_MATCH = 2;
const MAP_LINK_MATCH = 3;

function getMatchStrength(method: SearchMethod, text: string): number {
  const result = PARSERS[method](text);
  if (!result.ok && UNRECOGNIZED_CAUSES.includes(result.cause)) {
    return NO_MATCH;
  }
  // Only the link parser compares a link with the coordinates written next to it.
  if (method === 'link' && (result.ok || !POINTLESS_LINK_CAUSES.includes(result.cause))) {
    return MAP_LINK_MATCH;
  }
  if (result.ok) {
    return VALID_MATCH;
  }
  // "402 720" is a foreign latitude and longitude, but more likely an easting or a designation.
  return BARE_DIGITS_PATTERN.test(text) ? NO_MATCH : INVALID_MATCH;
}

/** Returns the method that reads `text` best, which is `currentMethod` when none reads it better. */
export function detectSearchMethod(text: string, currentMethod: SearchMethod): SearchMethod {
  const matches = [
    currentMethod,
    ...SEARCH_METHODS.filter((method) => method !== currentMethod),
  ].map((method) => ({
    method,
    strength: getMatchStrength(method, text),
  }));
  return matches.reduce((best, match) => (match.strength > best.strength ? match : best)).method;
}

/** True when `text` holds coordinates, a link, a designation or a UTM pair, valid or not. */
export function isSearchText(text: string): boolean {
  return SEARCH_METHODS.some((method) => getMatchStrength(method, text) !== NO_MATCH);
}

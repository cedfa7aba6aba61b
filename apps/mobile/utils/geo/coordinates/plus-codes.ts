import { decode, expand } from 'pluscodes';

import { type Place, PLACES } from '../places';
import { convertDegreesToMeters, createPoint, type PointResult } from '../point';
import { createFailure } from '../result';
import { listWords, normalizeSearchText } from '../text';

export const PLUS_CODE_DIGIT = '[2-9CFGHJMPQRVWX]';

const PLUS_CODE_PATTERN = new RegExp(
  String.raw`(?<![a-z\d+])((?:${PLUS_CODE_DIGIT}{2}){2,4})\+(${PLUS_CODE_DIGIT}{2,7})?(?![a-z\d])`,
  'gi',
);
const FULL_PREFIX_LENGTH = 8;
/** The first two digits of every plus code in the country. */
const COUNTRY_PREFIX = '77';
/** A short code repeats every degree, so a locality near half a degree away cannot place it. */
const MAX_LOCALITY_OFFSET_DEG = 0.4;
const LOCALITY_TEXT_LENGTH = 120;
/** Bounds the gazetteer scans for one input. */
const MAX_CODE_COUNT = 8;
// Streets carry the names of towns and provinces: Calle Sánchez, Avenida Duarte.
const STREET_PATTERN =
  /\b(?:calle|c\/|av|ave|avda|avenida|carr|carretera|aut|autopista|autov[ií]a)(?![a-z])[^,\n]*/gi;
// These countries share town names with the Dominican Republic: San Juan, Santiago, La Vega.
const OTHER_COUNTRY_PATTERN =
  / (?:puerto rico|pr|haiti|cuba|chile|colombia|venezuela|mexico|panama|ecuador|peru|argentina|espana|spain) /;

/** Returns the words of `text` with a space on each side, so that `includes` matches whole words. */
function toWordSequence(text: string): string {
  return ` ${listWords(normalizeSearchText(text)).join(' ')} `;
}

let placesByName: Map<string, Place[]> | undefined;

function getPlacesByName(): Map<string, Place[]> {
  if (!placesByName) {
    placesByName = new Map();
    for (const place of PLACES) {
      for (const name of [place.name, ...place.aliases].map(toWordSequence)) {
        placesByName.set(name, [...(placesByName.get(name) ?? []), place]);
      }
    }
  }
  return placesByName;
}

/** Returns, for each place name in `text`, the places that have that name. */
function findLocalities(text: string): Place[][] {
  const words = toWordSequence(text.replace(STREET_PATTERN, ''));
  if (OTHER_COUNTRY_PATTERN.test(words)) {
    return [];
  }
  const matches = [...getPlacesByName()].filter(([name]) => words.includes(name));
  return matches
    .filter(
      ([name]) => !matches.some(([otherName]) => otherName !== name && otherName.includes(name)),
    )
    .map(([, places]) => places);
}

/** Returns the four digits that complete `shortPrefix` near `place`, if it is near enough. */
function recoverAreaDigits(shortPrefix: string, place: Place): string[] {
  const fullCode = expand(`${shortPrefix}+22`, { latitude: place.lat, longitude: place.lon });
  const center = fullCode && decode(fullCode);
  const isNear =
    center &&
    Math.abs(center.latitude - place.lat) <= MAX_LOCALITY_OFFSET_DEG &&
    Math.abs(center.longitude - place.lon) <= MAX_LOCALITY_OFFSET_DEG;
  return isNear ? [fullCode.slice(0, 4)] : [];
}

/** Returns the area digits on which all of `localities` agree, if there is exactly one choice. */
function resolveAreaDigits(shortPrefix: string, localities: Place[][]): string | undefined {
  const choices = localities.map((places) =>
    places.flatMap((place) => recoverAreaDigits(shortPrefix, place)),
  );
  const agreed = [...new Set(choices.flat())].filter((digits) =>
    choices.every((choice) => choice.includes(digits)),
  );
  return agreed.length === 1 ? agreed[0] : undefined;
}

/** Decodes a plus code that has all eight digits before its "+". */
function decodeFullCode(code: string): PointResult | undefined {
  const area = decode(code);
  return area
    ? createPoint(
        { lat: area.latitude, lon: area.longitude },
        convertDegreesToMeters(area.longitudeResolution),
      )
    : undefined;
}

function readPlusCode(text: string, match: RegExpExecArray): PointResult | undefined {
  const code = match[0].toUpperCase();
  const prefix = code.slice(0, code.indexOf('+'));
  // "2345+67" is more likely arithmetic or a road station than a code.
  const hasLetter = /[A-Z]/.test(code);
  if (prefix.length === FULL_PREFIX_LENGTH) {
    return hasLetter ? decodeFullCode(code) : undefined;
  }
  if (prefix.length + COUNTRY_PREFIX.length === FULL_PREFIX_LENGTH) {
    return hasLetter ? decodeFullCode(COUNTRY_PREFIX + code) : undefined;
  }

  const endIndex = match.index + code.length;
  const following = findLocalities(text.slice(endIndex, endIndex + LOCALITY_TEXT_LENGTH));
  // Text before a colon is a chat sender, who may be called Consuelo or Castillo.
  const precedingText =
    text.slice(0, match.index).slice(-LOCALITY_TEXT_LENGTH).split(/[:\n]/).at(-1) ?? '';
  const areaDigits = resolveAreaDigits(
    prefix,
    following.length > 0 ? following : findLocalities(precedingText),
  );
  if (areaDigits && (hasLetter || match.index === 0)) {
    return decodeFullCode(areaDigits + code);
  }
  return hasLetter ? createFailure('plus_code_locality') : undefined;
}

/** Replaces each plus code with a word, since "6W5X+74W" also reads as 5° and 74° west. */
export function removePlusCodes(text: string): string {
  return text.replace(PLUS_CODE_PATTERN, (code) => (/[a-z]/i.test(code) ? 'CODE' : code));
}

/** Returns a result for each plus code in the normalized `text`. */
export function findPlusCodes(text: string): PointResult[] {
  const matches = Array.from(text.matchAll(PLUS_CODE_PATTERN));
  return matches.length > MAX_CODE_COUNT
    ? [createFailure('multiple_points')]
    : matches.flatMap((match) => readPlusCode(text, match) ?? []);
}

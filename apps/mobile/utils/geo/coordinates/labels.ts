import { listWords } from '../text';

export type Hemisphere = 'north' | 'south' | 'east' | 'west';

/** The text around a pair of angles. */
export interface PairContext {
  before: string;
  between: string;
  after: string;
}

const HEMISPHERE_WORDS: Record<Hemisphere, string[]> = {
  north: ['n', 'norte', 'north'],
  south: ['s', 'sur', 'south'],
  east: ['e', 'este', 'east'],
  west: ['w', 'o', 'oeste', 'west'],
};
const HEMISPHERES = Object.keys(HEMISPHERE_WORDS) as Hemisphere[];
const CONNECTOR_WORDS = ['y', 'x', 'and', 'con', 'por'];
const LATITUDE_LABEL_PATTERN = /(?:\b|gps|_)(?:lat|latitude?)(?![a-z])/i;
const AXIS_LABEL_PATTERN = /(?:\b|gps|_)(?:lat|latitude?|lon|lng|long|longitude?)(?![a-z])/i;
/** The rest of a mistyped angle: the "l4" of "-69.93l4", or the "520" of 69°55'520". */
const UNREAD_REMAINDER_PATTERN = /^(?:[a-z]*\d|[-.]? ?\d{1,3}(?:[.,]\d+)?['"])/i;
/** Groups: the word before the last, and the last word. */
const PREFIX_PATTERN = /(?:([a-zà-ÿ]+) )?([a-zà-ÿ]+)[ .:=)]{0,3}$/i;
/** Groups: the first word, or the "oeste" of "de longitud oeste", and the word after it. */
const SUFFIX_PATTERN =
  /^[ (]{0,2}(?:(?:de )?l(?:at|ong?)(?:itude?)?\.? )?([a-zà-ÿ]+)(?: ([a-zà-ÿ]+))?/i;

function getHemisphere(word: string): Hemisphere | undefined {
  return HEMISPHERES.find((hemisphere) =>
    HEMISPHERE_WORDS[hemisphere].includes(word.toLowerCase()),
  );
}

export function isLatitudeHemisphere(hemisphere: Hemisphere): boolean {
  return hemisphere === 'north' || hemisphere === 'south';
}

export function hasAxisLabel(text: string): boolean {
  return AXIS_LABEL_PATTERN.test(text);
}

/** Labels precede their values in "Lon: -69.9 Lat: 18.4" and follow them in "-69.9 lon, 18.4 lat". */
export function isLabeledLongitudeFirst({ before, between, after }: PairContext): boolean {
  const doLabelsFollow = !hasAxisLabel(before) && hasAxisLabel(after);
  return hasAxisLabel(between) && LATITUDE_LABEL_PATTERN.test(between) !== doLabelsFollow;
}

/** True when the text around two angles lets them be read as one pair. */
export function isPairContext({ between, after }: PairContext): boolean {
  if (UNREAD_REMAINDER_PATTERN.test(after)) {
    return false;
  }
  const isSeparator =
    !/\d/.test(between) &&
    listWords(between).every((word) => CONNECTOR_WORDS.includes(word) || getHemisphere(word));
  return isSeparator || hasAxisLabel(between);
}

/**
 * Reads the word at one end of a pair. `neighborWord` is the next word outward: with one, as in
 * "Santo Domingo Este 18.48, -69.85" or "18.48, -69.85 este es el solar", the word is prose.
 */
function readOuterHemisphere(
  word: string,
  neighborWord: string | undefined,
): Hemisphere | undefined {
  const isProse =
    neighborWord !== undefined && !hasAxisLabel(neighborWord) && !/^[A-Z]$/.test(word);
  return isProse ? undefined : getHemisphere(word);
}

/** Returns the hemispheres that a pair states, in the order written. */
export function listHemispheres(context: PairContext, isLongitudeFirst: boolean): Hemisphere[] {
  const inner = listWords(context.between).flatMap((word) => getHemisphere(word) ?? []);
  const [, wordBefore, prefixWord = ''] = PREFIX_PATTERN.exec(context.before) ?? [];
  const [, suffixWord = '', wordAfter] = SUFFIX_PATTERN.exec(context.after) ?? [];

  const [firstInner, secondInner] = inner;
  if (!firstInner) {
    const prefix = readOuterHemisphere(prefixWord, wordBefore);
    const suffix = readOuterHemisphere(suffixWord, wordAfter);
    return [prefix, suffix].filter((hemisphere) => hemisphere !== undefined);
  }
  if (secondInner) {
    return inner;
  }
  // One hemisphere between the angles ends the first angle or starts the second.
  const prefix = getHemisphere(prefixWord);
  const suffix = getHemisphere(suffixWord);
  const endsFirstAngle = isLatitudeHemisphere(firstInner) !== isLongitudeFirst;
  if (suffix && (endsFirstAngle || !prefix)) {
    return [firstInner, suffix];
  }
  return prefix ? [prefix, firstInner] : inner;
}

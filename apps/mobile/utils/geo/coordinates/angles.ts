import { convertDegreesToMeters } from '../point';

/** One latitude or longitude as written, before its axis is known. */
export interface Angle {
  /** Unsigned degrees. */
  magnitude: number;
  sign: '-' | '+' | '';
  precisionM: number;
  hasDegreeMark: boolean;
  /** True when the minutes or seconds are 60 or more. */
  hasOverflow: boolean;
  startIndex: number;
  endIndex: number;
}

const SIGN = String.raw`(- ?|\+)?`;
// An angle neither starts nor ends inside another number, such as "1,250.50" or "18.486.123".
const START = String.raw`(?<!\d|\d\.)`;
const END = String.raw`(?!\d|\.\d)`;
const FRACTION = String.raw`(?:[.,]\d+)`;
const DEGREE_MARK = String.raw`(?: ?°| ?(?:deg(?:rees?)?|grados?|d)(?![a-z])|[o*](?= ?\d{1,2}(?:[.,]\d+)? ?'))`;
const MINUTE_MARK = String.raw` ?(?:'|min(?:ut[eo]s?)?|m(?= ?\d))`;
// A bare "s" means seconds only after an "m"; elsewhere it means south.
const SECOND_MARK = String.raw`(?: ?(?:["']|se[cg](?:[ou]ndo?s?)?)|(?<=m ?[\d.,]{1,12})s)`;
// Minutes or seconds that a degree mark follows are the next angle's degrees.
const SUBUNIT = String.raw`(\d{1,2}${FRACTION}?)(?!\d|\.\d| ?°)`;
// Only whole degrees have minutes, and only whole minutes have seconds.
const AFTER_INTEGER = String.raw`(?<!\d[.,]\d{1,20}[^\d]{1,10})`;

function compileNotation(body: string): RegExp {
  return new RegExp(`${SIGN}${START}${body}`, 'gi');
}

/** `18.4861`, `18.4861°`, `18°29.166'` and `18°29'10.0"`. Groups: sign, degrees, minutes, seconds. */
export const MARKED_NOTATION = compileNotation(
  String.raw`(\d{1,3}${FRACTION}?)${END}(?:${DEGREE_MARK}` +
    `(?:${AFTER_INTEGER} ?${SUBUNIT}(?:${MINUTE_MARK})?` +
    `(?:${AFTER_INTEGER} ?${SUBUNIT}${SECOND_MARK}?)?)?)?`,
);

/**
 * `18 29 10.0`, `18:29:10`, `18 29.166` and `182910N`. Without marks, "lot 18 18.4861" would read
 * as degrees and minutes, so both angles of a pair must use the same one of these notations.
 */
export const UNMARKED_NOTATIONS = [
  compileNotation(String.raw`(\d{2,3})[ :-](\d{1,2})[ :-](\d{1,2}${FRACTION}?)${END}`),
  compileNotation(String.raw`(\d{2,3})[ :-](\d{1,2}${FRACTION})${END}`),
  compileNotation(String.raw`(\d{2,3})(\d{2})(\d{2}(?:\.\d+)?)(?= ?[NSEWO](?![a-z]))`),
];

function parseDecimal(text: string): number {
  return Number(text.replace(',', '.'));
}

function createAngle(match: RegExpExecArray): Angle {
  const [matchedText, sign = '', degrees = '', minutes, seconds] = match;
  const parts = [degrees, minutes, seconds].filter((part) => part !== undefined);
  const values = parts.map(parseDecimal);
  const fractionDigitCount = parts.at(-1)?.split(/[.,]/)[1]?.length ?? 0;
  return {
    magnitude: values.reduce((sum, value, index) => sum + value / 60 ** index, 0),
    sign: sign.trim() as Angle['sign'],
    precisionM: convertDegreesToMeters(10 ** -fractionDigitCount / 60 ** (parts.length - 1)),
    hasDegreeMark: /[°'a-z]/i.test(matchedText),
    hasOverflow: values.slice(1).some((value) => value >= 60),
    startIndex: match.index,
    endIndex: match.index + matchedText.length,
  };
}

export function findAngles(text: string, notation: RegExp): Angle[] {
  return Array.from(text.matchAll(notation), createAngle);
}

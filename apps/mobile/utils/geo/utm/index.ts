import { namesOtherDatum } from '../datum';
import { removeUrls } from '../links/url';
import { isInRange, type NumberRange } from '../point';
import type { UtmPoint } from '../projection';
import {
  type Correction,
  createFailure,
  createSuccess,
  type ParseFailure,
  parseNormalized,
  type ParseResult,
} from '../result';
import { listWords } from '../text';
import { FRACTION, GROUPED_NUMBER, parseMeters } from './numbers';
import { namesOtherZone, removeZone } from './zone';

export interface ParsedUtmPoint extends UtmPoint {
  corrections: Correction[];
}

type UtmResult = ParseResult<ParsedUtmPoint>;

const EASTING_RANGE: NumberRange = { min: 160_000, max: 600_000 };
const NORTHING_RANGE: NumberRange = { min: 1_920_000, max: 2_220_000 };

const EASTING_LABELS = ['x', 'e', 'me', 'este', 'east', 'easting'];
const NORTHING_LABELS = ['y', 'n', 'mn', 'norte', 'north', 'northing'];
const AXIS_LABELS = [...EASTING_LABELS, ...NORTHING_LABELS];
const FILLER_WORDS = [
  'm',
  'mt',
  'mts',
  'metros',
  'meters',
  'metres',
  'utm',
  'coord',
  'coordenada',
  'and',
];

const VALUE = String.raw`(${GROUPED_NUMBER}|\d{5,8}${FRACTION}?)(?!\d|\.\d)`;
// The lookahead lets matches overlap, so that a price before the pair cannot consume its easting.
const PAIR_PATTERN = new RegExp(String.raw`(?<!\d|\d\.)(?=${VALUE}(\D{1,40})${VALUE})`, 'g');
const FIELD_PATTERN = /^(\D*)(\d(?:[\d.,' ]*\d)?)(\D*)$/;
const PRICE_PREFIX_PATTERN = /(?:\$|\b(?:precio|price|usd|dop):?) ?$/i;
const MISTYPED_DIGIT_PATTERN = /^[a-z]\d/i;
const SOUTH_SUFFIX_PATTERN = /^ ?m? ?S(?![a-z.])/;
const LABEL_CONTEXT_LENGTH = 16;

function hasOnlyLabels(text: string): boolean {
  return listWords(text).every((word) => AXIS_LABELS.includes(word) || FILLER_WORDS.includes(word));
}

/** A dash attached to a label or to the previous number, as in "E-402000", is not a sign. */
function getSign(precedingText: string): number {
  return /(?:^|[^a-z\d])-$/i.test(precedingText) ? -1 : 1;
}

/** The two ranges do not overlap, so the values alone show which one is the easting. */
function createUtmPoint(first: number, second: number, isSwapIntended = false): UtmResult {
  const isNorthingFirst = isInRange(first, NORTHING_RANGE) && isInRange(second, EASTING_RANGE);
  const [easting, northing] = isNorthingFirst ? [second, first] : [first, second];
  if (!isInRange(easting, EASTING_RANGE)) {
    return createFailure('easting_range');
  }
  if (!isInRange(northing, NORTHING_RANGE)) {
    return createFailure('northing_range');
  }
  return createSuccess({
    easting,
    northing,
    corrections: isNorthingFirst === isSwapIntended ? [] : ['swapped'],
  });
}

function checkReferenceSystem(text: string): ParseFailure | undefined {
  if (namesOtherDatum(text)) {
    return createFailure('unsupported_datum');
  }
  return namesOtherZone(text) ? createFailure('utm_zone') : undefined;
}

/** True for the "402,720.66" of "1,402,720.66", but not for the "402 720" after zone "19 ". */
function isNumberTail(before: string, valueText: string): boolean {
  const [, groupSeparator] = /^\d{1,3}(\D)/.exec(valueText) ?? [];
  return /\d.$/.test(before) && before.at(-1) === groupSeparator && before !== '19 ';
}

function isLabeledNorthingFirst(before: string, between: string, after: string): boolean {
  const words = [
    ...listWords(before).slice(-1),
    ...listWords(between),
    ...listWords(after).slice(0, 1),
  ];
  // A single "y" is the Spanish "and".
  const [firstLabel = '', secondLabel] = words.filter((word) => AXIS_LABELS.includes(word));
  return secondLabel !== undefined && NORTHING_LABELS.includes(firstLabel);
}

function readPair(text: string, match: RegExpExecArray): UtmResult[] {
  const [, firstText = '', between = '', secondText = ''] = match;
  const endIndex = match.index + firstText.length + between.length + secondText.length;
  const before = text.slice(Math.max(0, match.index - LABEL_CONTEXT_LENGTH), match.index);
  const after = text.slice(endIndex, endIndex + LABEL_CONTEXT_LENGTH);
  const isPair =
    hasOnlyLabels(between) &&
    !isNumberTail(before, firstText) &&
    !PRICE_PREFIX_PATTERN.test(before) &&
    !MISTYPED_DIGIT_PATTERN.test(after);

  // In "495861,2074349,35" the commas all separate values, and 35 is an elevation.
  const hasElevation = between === ',' && !firstText.includes(',') && /^\d+,\d+$/.test(secondText);
  const first = parseMeters(firstText);
  const second = parseMeters(hasElevation ? secondText.replace(/,\d+$/, '') : secondText);
  if (!isPair || first === undefined || second === undefined) {
    return [];
  }
  if (SOUTH_SUFFIX_PATTERN.test(after)) {
    return [createFailure('utm_zone')];
  }
  // The digit stands for the first value, to which a separating dash is attached.
  const secondSign = getSign(`0${between}`);
  return [
    createUtmPoint(
      getSign(before) * first,
      secondSign * second,
      isLabeledNorthingFirst(before, between, after),
    ),
  ];
}

function findUtmPoint(text: string): UtmResult {
  const valuesText = removeZone(text);
  const results = Array.from(valuesText.matchAll(PAIR_PATTERN)).flatMap((match) =>
    readPair(valuesText, match),
  );
  const points = results.flatMap((result) => (result.ok ? [result.value] : []));
  const [point] = points;
  if (!point) {
    return results[0] ? (checkReferenceSystem(text) ?? results[0]) : createFailure('utm_format');
  }
  const isUnanimous = points.every(
    ({ easting, northing }) => easting === point.easting && northing === point.northing,
  );
  return (
    checkReferenceSystem(text) ??
    (isUnanimous ? createSuccess(point) : createFailure('multiple_points'))
  );
}

/** Reads a UTM 19N pair from one string, alone or inside a message. */
export function parseUtm(text: string): UtmResult {
  return parseNormalized(text, (input) => findUtmPoint(removeUrls(input)));
}

function parseField(
  text: string,
  formatCause: 'easting_format' | 'northing_format',
): ParseResult<number> {
  return parseNormalized(text, (input) => {
    const [, before = '', digits = '', after = ''] =
      FIELD_PATTERN.exec(removeZone(input).trim()) ?? [];
    const meters = hasOnlyLabels(`${before} ${after}`) ? parseMeters(digits) : undefined;
    return (
      checkReferenceSystem(input) ??
      (meters === undefined ? createFailure(formatCause) : createSuccess(getSign(before) * meters))
    );
  });
}

/** Reads a UTM 19N pair from its two fields. */
export function parseUtmFields(eastingText: string, northingText: string): UtmResult {
  const easting = parseField(eastingText, 'easting_format');
  if (!easting.ok) {
    return easting;
  }
  const northing = parseField(northingText, 'northing_format');
  return northing.ok ? createUtmPoint(easting.value, northing.value) : northing;
}

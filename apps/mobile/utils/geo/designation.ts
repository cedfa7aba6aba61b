import { removeUrls } from './links/url';
import { createFailure, createSuccess, parseNormalized, type ParseResult } from './result';

const DESIGNATION_LENGTH = 12;

export interface ParsedDesignation {
  designation: string;
  /** The condominium unit that followed the designation. A lookup returns the whole parcel. */
  unit: string | null;
}

const UNIT_WORD = String.raw`(?:apto|apt|apartamento|unidad|unit|local)\.? `;
const UNIT_SEPARATOR = ` ?: ?(?:${UNIT_WORD})?| ?- ?(?=[a-z])|,? ${UNIT_WORD}`;
// A unit has a digit, or is one or two final letters, so "314404388796: llámame" has none.
const UNIT_SUFFIX = String.raw`(?:${UNIT_SEPARATOR})((?=[a-z-]{0,8}\d)[a-z\d-]{1,16}|[a-z]{1,2}$)`;
const LABEL = String.raw`(?:(?:designaci[oó]n|designation|catastral|posicional|positional|no|n[uú]m(?:ero)?)[ .:#]{0,3}){0,4}`;
// On its own, a designation may have any grouping. Groups: digits, unit.
const WHOLE_TEXT_PATTERN = new RegExp(
  String.raw`^["'(*_]?${LABEL}([\d\s-]{12,60}?)(?:${UNIT_SUFFIX})?["')*_.,;]{0,3}$`,
  'i',
);
// Inside a message, only equal groups count, so that a phone number and its neighbor do not add up.
const GROUPED_DIGITS = [2, 3, 4, 6]
  .flatMap((groupLength) =>
    [' ', '-', ' - ', String.raw`\.`].map((separator) => {
      const group = String.raw`\d{${groupLength}}`;
      const repeatCount = DESIGNATION_LENGTH / groupLength - 1;
      return String.raw`(?<!\d${separator})${group}(?:${separator}${group}){${repeatCount}}(?!${separator}\d)`;
    }),
  )
  .join('|');
// Digits after "+" or "$", or next to a decimal mark, are a phone number, a price or a coordinate.
const EMBEDDED_PATTERN = new RegExp(
  String.raw`(?<![\d+$]|\d[.,])(?=\d)(\d{12}|${GROUPED_DIGITS})(?![a-z\d]|[.,]\d)(?:${UNIT_SUFFIX})?`,
  'gi',
);
// Titles and messages carry other numbers that can have twelve digits.
const OTHER_NUMBER_LABEL_PATTERN =
  /\b(?:exp|expediente|matr[ií]cula|c[eé]dula|cuenta|account|tel|tel[eé]fono|phone|cel|whatsapp)\b(?:[ .:#°]|no\b|n[uú]m(?:ero)?\b|n(?=°))*$/i;
const LABEL_CONTEXT_LENGTH = 24;
const LAW_1542_NAME_PATTERN =
  /\b(?:parcela|parcel|parc|p|solar|manzana|porci[oó]n|d\.? ?c|distrito catastral)(?:[ .:#°-]|no|n[uú]m(?:ero)?|n){0,6}\d{1,4}(?![\d ]{4}|\d)/i;

function createDesignation([, digitsText = '', unit]: RegExpExecArray): ParsedDesignation {
  return { designation: digitsText.replace(/\D/g, ''), unit: unit ?? null };
}

function findDesignations(text: string): ParsedDesignation[] {
  const wholeTextMatch = WHOLE_TEXT_PATTERN.exec(text);
  const candidate = wholeTextMatch && createDesignation(wholeTextMatch);
  // With a digit too many, "314404388796 1" is a typo; with twelve too many, it is a list.
  if (candidate && candidate.designation.length < 2 * DESIGNATION_LENGTH) {
    return candidate.designation.length === DESIGNATION_LENGTH ? [candidate] : [];
  }
  return Array.from(text.matchAll(EMBEDDED_PATTERN))
    .filter(
      ({ index }) =>
        !OTHER_NUMBER_LABEL_PATTERN.test(
          text.slice(Math.max(0, index - LABEL_CONTEXT_LENGTH), index),
        ),
    )
    .map(createDesignation);
}

/** Reads a 12-digit positional designation, alone or inside a message. */
export function parseDesignation(text: string): ParseResult<ParsedDesignation> {
  return parseNormalized(text, (input) => {
    const [first, ...others] = findDesignations(removeUrls(input));
    if (!first) {
      return createFailure(LAW_1542_NAME_PATTERN.test(input) ? 'law_1542_name' : 'digit_count');
    }
    return others.every(({ designation }) => designation === first.designation)
      ? createSuccess(first)
      : createFailure('multiple_designations');
  });
}

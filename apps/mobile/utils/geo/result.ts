import { normalizeInput } from './text';

export const MAX_INPUT_LENGTH = 4000;

export type ParseError = 'invalid_format' | 'out_of_range' | 'no_coordinates' | 'redirect_required';

const ERRORS_BY_CAUSE = {
  too_long: 'invalid_format',
  multiple_points: 'invalid_format',
  unsupported_datum: 'invalid_format',
  outside_country: 'out_of_range',

  coordinate_format: 'invalid_format',
  sexagesimal_overflow: 'invalid_format',
  plus_code_locality: 'invalid_format',
  wrong_hemisphere: 'out_of_range',

  missing_link: 'no_coordinates',
  unknown_site: 'no_coordinates',
  name_only: 'no_coordinates',
  route_without_destination: 'no_coordinates',
  multiple_links: 'no_coordinates',
  short_link: 'redirect_required',

  utm_format: 'invalid_format',
  easting_format: 'invalid_format',
  northing_format: 'invalid_format',
  easting_range: 'out_of_range',
  northing_range: 'out_of_range',
  utm_zone: 'out_of_range',

  digit_count: 'invalid_format',
  law_1542_name: 'invalid_format',
  multiple_designations: 'invalid_format',
} as const satisfies Record<string, ParseError>;

/** The specific reason behind a `ParseError`. Each cause has its own message on the screen. */
export type FailureCause = keyof typeof ERRORS_BY_CAUSE;

export interface ParseFailure {
  ok: false;
  error: ParseError;
  cause: FailureCause;
}

export type ParseResult<Value> = { ok: true; value: Value } | ParseFailure;

/** A mistake in the input that the parser repaired, which the screen must report. */
export type Correction = 'swapped' | 'missing_minus';

export function createSuccess<Value>(value: Value): ParseResult<Value> {
  return { ok: true, value };
}

export function createFailure(cause: FailureCause): ParseFailure {
  return { ok: false, error: ERRORS_BY_CAUSE[cause], cause };
}

/** Refuses `text` over `MAX_INPUT_LENGTH`; otherwise passes its normalized form to `parse`. */
export function parseNormalized<Value>(
  text: string,
  parse: (normalizedText: string) => ParseResult<Value>,
): ParseResult<Value> {
  return text.length > MAX_INPUT_LENGTH ? createFailure('too_long') : parse(normalizeInput(text));
}

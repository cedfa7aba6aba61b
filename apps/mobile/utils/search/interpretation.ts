import type { DesignationLookupRequest, PointLookupRequest } from '@/types/api';
import {
  type Approximation,
  convertUtmToWgs84,
  type Correction,
  expandShortLink,
  type FailureCause,
  getShortLink,
  isNearLand,
  parseCoordinates,
  parseDesignation,
  type ParsedPoint,
  parseMapLink,
  type ParseResult,
  parseUtm,
  parseUtmFields,
} from '@/utils/geo';

import { FIELDS_BY_METHOD, type SearchField, type SearchForm } from './form';

export interface PointInterpretation {
  status: 'point';
  request: PointLookupRequest;
  approximation: Approximation | null;
  corrections: Correction[];
}

export interface DesignationInterpretation {
  status: 'designation';
  request: DesignationLookupRequest;
  unit: string | null;
}

export interface InvalidInterpretation {
  status: 'invalid';
  cause: FailureCause;
  field: SearchField;
}

/** What the selected tab's text means. */
export type Interpretation =
  | { status: 'incomplete' }
  | { status: 'short_link'; url: string }
  | InvalidInterpretation
  | PointInterpretation
  | DesignationInterpretation;

function interpretFailure(cause: FailureCause, field: SearchField, text: string): Interpretation {
  if (cause !== 'short_link') {
    return { status: 'invalid', cause, field };
  }
  return { status: 'short_link', url: getShortLink(text) ?? text };
}

function interpretPoint(
  { lat, lon, approximation, corrections }: Omit<ParsedPoint, 'precisionM'>,
  method: 'coords' | 'link' | 'utm',
  input: string,
): Interpretation {
  if (!isNearLand({ lat, lon })) {
    return {
      status: 'invalid',
      cause: 'outside_country',
      field: method === 'utm' ? 'northing' : method,
    };
  }
  return { status: 'point', request: { method, input, lat, lon }, approximation, corrections };
}

function interpretPointText(
  result: ParseResult<ParsedPoint>,
  method: 'coords' | 'link',
  text: string,
): Interpretation {
  return result.ok
    ? interpretPoint(result.value, method, text.trim())
    : interpretFailure(result.cause, method, text);
}

function interpretDesignation(text: string): Interpretation {
  const result = parseDesignation(text);
  if (!result.ok) {
    return interpretFailure(result.cause, 'designation', text);
  }
  const { designation, unit } = result.value;
  return {
    status: 'designation',
    request: { method: 'designation', input: text.trim(), designation },
    unit,
  };
}

function getFailedUtmField(cause: FailureCause, eastingText: string): SearchField {
  // With no northing, a readable easting leaves the northing as the first failure.
  const eastingResult = parseUtmFields(eastingText, '');
  const isEastingReadable = !eastingResult.ok && eastingResult.cause === 'northing_format';
  return isEastingReadable && cause !== 'easting_range' ? 'northing' : 'easting';
}

function interpretUtm({ texts, utmPairCorrections }: SearchForm): Interpretation {
  // A pair that could not be split stays in one field, and its own failure is the useful one.
  for (const field of FIELDS_BY_METHOD.utm) {
    const pair = parseUtm(texts[field]);
    if (!pair.ok && pair.cause !== 'utm_format') {
      return interpretFailure(pair.cause, field, texts[field]);
    }
  }
  const result = parseUtmFields(texts.easting, texts.northing);
  if (!result.ok) {
    const field = getFailedUtmField(result.cause, texts.easting);
    const isFieldEmpty = result.cause.endsWith('format') && texts[field].trim() === '';
    return isFieldEmpty
      ? { status: 'incomplete' }
      : interpretFailure(result.cause, field, texts[field]);
  }
  const { easting, northing } = result.value;
  const corrections = [...utmPairCorrections, ...result.value.corrections];
  const point = { ...convertUtmToWgs84(result.value), approximation: null, corrections };
  return interpretPoint(point, 'utm', `E ${easting} N ${northing}`);
}

export function interpretForm(form: SearchForm): Interpretation {
  const { method, texts } = form;
  if (FIELDS_BY_METHOD[method].every((field) => texts[field].trim() === '')) {
    return { status: 'incomplete' };
  }
  switch (method) {
    case 'coords':
      return interpretPointText(parseCoordinates(texts.coords), method, texts.coords);
    case 'link':
      return interpretPointText(parseMapLink(texts.link), method, texts.link);
    case 'designation':
      return interpretDesignation(texts.designation);
    case 'utm':
      return interpretUtm(form);
  }
}

/** Interprets `text` once the server has resolved its short link to `targetUrl`. */
export function interpretResolvedLink(text: string, targetUrl: string): Interpretation {
  return interpretPointText(expandShortLink(text, targetUrl), 'link', text);
}

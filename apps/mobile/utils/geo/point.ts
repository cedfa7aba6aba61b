import type { LatLon } from '@/types/api';

import { getDistanceM, METERS_PER_LATITUDE_DEGREE } from './distance';
import { type Correction, createFailure, createSuccess, type ParseResult } from './result';

export interface NumberRange {
  min: number;
  max: number;
}

export const LATITUDE_RANGE: NumberRange = { min: 17.4, max: 20 };
export const LONGITUDE_RANGE: NumberRange = { min: -72.1, max: -68.3 };

/** Admits whole seconds (31 m) and four decimals (11 m), but not three decimals (111 m). */
export const MAX_EXACT_PRECISION_M = 35;
const MIN_SAME_POINT_TOLERANCE_M = 2;

/** Why a point may miss the intended parcel: it is a map's center, or it has too few digits. */
export type Approximation = 'viewport' | 'low_precision';

export interface ParsedPoint extends LatLon {
  /** Ground length of one unit in the input's last digit. */
  precisionM: number;
  approximation: Approximation | null;
  corrections: Correction[];
}

export type PointResult = ParseResult<ParsedPoint>;

export function isInRange(value: number, { min, max }: NumberRange): boolean {
  return value >= min && value <= max;
}

export function convertDegreesToMeters(degrees: number): number {
  return degrees * METERS_PER_LATITUDE_DEGREE;
}

/** Checks `lat` and `lon` against the country's bounding box and grades their precision. */
export function createPoint(
  { lat, lon }: LatLon,
  precisionM: number,
  corrections: Correction[] = [],
): PointResult {
  if (!isInRange(lat, LATITUDE_RANGE) || !isInRange(lon, LONGITUDE_RANGE)) {
    return createFailure('outside_country');
  }
  const approximation = precisionM > MAX_EXACT_PRECISION_M ? 'low_precision' : null;
  return createSuccess({ lat, lon, precisionM, approximation, corrections });
}

/** True when the two points differ by no more than the rounding of the coarser one. */
function isSamePoint(first: ParsedPoint, second: ParsedPoint): boolean {
  const cellDiagonalM = Math.SQRT2 * Math.max(first.precisionM, second.precisionM);
  return getDistanceM(first, second) <= Math.max(cellDiagonalM, MIN_SAME_POINT_TOLERANCE_M);
}

/**
 * Merges every reading of one input: the most precise point if all agree, a failure if they do
 * not, and undefined if there are none.
 */
export function mergePoints(readings: (PointResult | undefined)[]): PointResult | undefined {
  const results = readings.filter((result) => result !== undefined);
  const points = results.flatMap((result) => (result.ok ? [result.value] : []));
  const [best] = points.sort(
    (first, second) =>
      first.precisionM - second.precisionM || first.corrections.length - second.corrections.length,
  );
  if (!best) {
    return results[0];
  }
  const isUnanimous = results.every((result) => result.ok && isSamePoint(result.value, best));
  return isUnanimous ? createSuccess(best) : createFailure('multiple_points');
}

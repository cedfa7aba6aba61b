import { createPoint, MAX_EXACT_PRECISION_M, type PointResult } from '../point';
import { type Correction, createFailure } from '../result';
import { type Angle, findAngles, MARKED_NOTATION, UNMARKED_NOTATIONS } from './angles';
import {
  hasAxisLabel,
  type Hemisphere,
  isLabeledLongitudeFirst,
  isLatitudeHemisphere,
  isPairContext,
  listHemispheres,
  type PairContext,
} from './labels';

interface AnglePair {
  first: Angle;
  second: Angle;
  context: PairContext;
}

interface PairReading {
  startIndex: number;
  endIndex: number;
  /** 2 for Dominican magnitudes, plus 1 for parcel-level precision. */
  rank: number;
  result: PointResult;
}

const CONTEXT_LENGTH = 32;
const MAX_SEPARATION_LENGTH = 80;

function getTextBefore(text: string, angle: Angle): string {
  return text.slice(Math.max(0, angle.startIndex - CONTEXT_LENGTH), angle.startIndex);
}

function pairNeighbors(text: string, angles: Angle[]): AnglePair[] {
  return angles.flatMap((first, index) => {
    const second = angles[index + 1];
    if (!second || second.startIndex - first.endIndex > MAX_SEPARATION_LENGTH) {
      return [];
    }
    const context = {
      before: getTextBefore(text, first),
      between: text.slice(first.endIndex, second.startIndex),
      after: text.slice(second.endIndex, second.endIndex + CONTEXT_LENGTH),
    };
    return isPairContext(context) ? [{ first, second, context }] : [];
  });
}

/** Pairs adjacent angles, and labeled angles with another number, such as an altitude, between. */
function findPairs(text: string, notation: RegExp): AnglePair[] {
  const angles = findAngles(text, notation);
  const labeledAngles = angles.filter((angle, index) =>
    hasAxisLabel(text.slice(angles[index - 1]?.endIndex, angle.startIndex).slice(-CONTEXT_LENGTH)),
  );
  const separatedPairs = pairNeighbors(text, labeledAngles).filter(({ context }) =>
    /\d/.test(context.between),
  );
  return [...pairNeighbors(text, angles), ...separatedPairs];
}

/** A dash in "Ubicación - 18.48" or "Lat-18.48" is punctuation, not a latitude's sign. */
function hasAttachedMinus(text: string, { startIndex }: Angle): boolean {
  const followsLetter = /[a-zà-ÿ]/i.test(text[startIndex - 1] ?? '');
  return !followsLetter && /^-\d/.test(text.slice(startIndex, startIndex + 2));
}

function interpretPair(text: string, pair: AnglePair, hemispheres: Hemisphere[]): PointResult {
  const { first, second, context } = pair;
  if (first.hasOverflow || second.hasOverflow) {
    return createFailure('sexagesimal_overflow');
  }
  // Every Dominican longitude is larger in magnitude than every Dominican latitude.
  const isLongitudeFirst = first.magnitude > second.magnitude;
  const [latitude, longitude] = isLongitudeFirst ? [second, first] : [first, second];
  const [firstHemisphere, secondHemisphere] = hemispheres;
  const isStatedLongitudeFirst =
    firstHemisphere && secondHemisphere
      ? !isLatitudeHemisphere(firstHemisphere)
      : isLabeledLongitudeFirst(context);

  const corrections: Correction[] = [];
  if (isLongitudeFirst !== isStatedLongitudeFirst) {
    corrections.push('swapped');
  }
  if (longitude.sign !== '-' && !hemispheres.includes('west')) {
    corrections.push('missing_minus');
  }
  const point = { lat: latitude.magnitude, lon: -longitude.magnitude };
  const result = createPoint(point, Math.max(first.precisionM, second.precisionM), corrections);

  const isSouth = hemispheres.includes('south') || hasAttachedMinus(text, latitude);
  const isEast =
    hemispheres.includes('east') || (longitude.sign === '+' && !hemispheres.includes('west'));
  const hasCrossedHemispheres = secondHemisphere !== undefined && corrections.includes('swapped');
  const isWrongHemisphere = isSouth || isEast || hasCrossedHemispheres;
  return result.ok && isWrongHemisphere ? createFailure('wrong_hemisphere') : result;
}

function isOnGlobe({ first, second }: AnglePair): boolean {
  const magnitudes = [first.magnitude, second.magnitude];
  return Math.min(...magnitudes) <= 90 && Math.max(...magnitudes) <= 180;
}

/** Returns no reading for numbers that are as likely to be prices, areas, dates or lot numbers. */
function readPair(text: string, pair: AnglePair, isUnmarkedNotation: boolean): PairReading[] {
  const { first, second, context } = pair;
  const hemispheres = listHemispheres(context, first.magnitude > second.magnitude);
  const result = interpretPair(text, pair, hemispheres);
  const isPrecise = Math.max(first.precisionM, second.precisionM) <= MAX_EXACT_PRECISION_M;

  const isWholeText = !/[a-z\d$]/i.test(context.before + context.after);
  const isMarked =
    hemispheres.length > 1 ||
    (first.hasDegreeMark && second.hasDegreeMark) ||
    (hasAxisLabel(context.before) && hasAxisLabel(context.between));
  const hasSignedFraction =
    context.between !== '' &&
    [first, second].some((angle) => hasAttachedMinus(text, angle) && angle.magnitude % 1 !== 0);
  const hasCoordinateDigits = isPrecise && (result.ok || (isOnGlobe(pair) && !isUnmarkedNotation));

  if (!isWholeText && !isMarked && !hasSignedFraction && !hasCoordinateDigits) {
    return [];
  }
  const isDominicanMagnitude = result.ok || result.cause === 'wrong_hemisphere';
  const rank = 2 * Number(isDominicanMagnitude) + Number(isPrecise);
  return [{ startIndex: first.startIndex, endIndex: second.endIndex, rank, result }];
}

function isOverlapping(first: PairReading, second: PairReading): boolean {
  return first.startIndex < second.endIndex && second.startIndex < first.endIndex;
}

/** Returns a result for each latitude and longitude pair in the normalized `text`. */
export function findCoordinatePairs(text: string): PointResult[] {
  const readings = [MARKED_NOTATION, ...UNMARKED_NOTATIONS].flatMap((notation) =>
    findPairs(text, notation).flatMap((pair) => readPair(text, pair, notation !== MARKED_NOTATION)),
  );
  // In "18.4861, -69.9312, 18.5" the longitude also pairs with the altitude: the better pair wins.
  // A pair that is neither precise nor Dominican, such as "N 5, E 7", yields to any other.
  const isOutranked = (reading: PairReading): boolean =>
    readings.some(
      (other) => other.rank > reading.rank && (reading.rank === 0 || isOverlapping(reading, other)),
    );
  return readings.filter((reading) => !isOutranked(reading)).map(({ result }) => result);
}

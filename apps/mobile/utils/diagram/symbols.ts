import { formatNumber } from '@/utils/format';

import { createCapsule, type Capsule, type Point } from './geometry';
import { measureMonoText, TEXT_RADIUS } from './labels';
import type { Viewport } from './viewport';

const NORTH_ARROW_RADIUS = 9;
const MAX_SCALE_BAR_WIDTH_RATIO = 0.24;
const SCALE_LABEL_GAP = 6;

/** A stroked or filled path with one left-aligned label, and the space that both take. */
export interface MapSymbol {
  path: string;
  text: string;
  /** Left end of the label's center line. */
  textStart: Point;
  extent: Capsule;
}

/** Returns the largest 1, 2 or 5 times a power of ten that is at most `limit`. */
export function getRoundLength(limit: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(limit));
  return magnitude * ([5, 2].find((factor) => factor * magnitude <= limit) ?? 1);
}

function formatScaleLength(lengthM: number): string {
  if (lengthM >= 1000) return `${formatNumber(lengthM / 1000, 0)} km`;
  if (lengthM >= 1) return `${formatNumber(lengthM, 0)} m`;
  return `${Number((lengthM * 100).toPrecision(1))} cm`;
}

/** Lays out the north arrow in the top right corner, `margin` pixels from both edges. */
export function layOutNorthArrow({ width }: Viewport, margin: number): MapSymbol {
  const x = width - margin - NORTH_ARROW_RADIUS;
  const text = 'N';
  return {
    path: `M${x} ${margin + 2}l7 20l-7 -5l-7 5Z`,
    text,
    textStart: { x: x - measureMonoText(text) / 2, y: margin + 32 },
    extent: createCapsule({ x, y: margin + 20 }, 26, NORTH_ARROW_RADIUS, Math.PI / 2),
  };
}

/** Lays out the scale bar in the bottom left corner, `margin` pixels from both edges. */
export function layOutScaleBar(viewport: Viewport, margin: number): MapSymbol {
  const { width, height, pixelsPerMeter } = viewport;
  const lengthM = getRoundLength((width * MAX_SCALE_BAR_WIDTH_RATIO) / pixelsPerMeter);
  const barWidth = lengthM * pixelsPerMeter;
  const text = formatScaleLength(lengthM);
  const x = margin + 1;
  const y = height - margin - TEXT_RADIUS;
  const textStart = { x: x + barWidth + SCALE_LABEL_GAP, y };
  return {
    path: `M${x} ${y - 2}v5h${barWidth.toFixed(2)}v-5`,
    text,
    textStart,
    extent: {
      start: { x, y },
      end: { x: textStart.x + measureMonoText(text), y },
      radius: TEXT_RADIUS,
    },
  };
}

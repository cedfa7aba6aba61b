import { colors, mapColors } from '@/theme/colors';
import type { Parcel, Position, UtmBounds } from '@/types/api';
import {
  buildPath,
  createCapsule,
  drawOutline,
  drawSymbols,
  drawText,
  drawVertices,
  fitViewport,
  getBoundsCenter,
  getBoundsSize,
  getParcelBounds,
  getParcelPaint,
  getRoundLength,
  layOutDiagram,
  layOutNorthArrow,
  layOutScaleBar,
  listRingPositions,
  measureMonoText,
  movePoint,
  projectPosition,
  wrapInSvg,
  type Capsule,
  type Point,
  type Size,
  type Viewport,
} from '@/utils/diagram';

import type { ExportSubject } from './content';
import { drawSurroundings } from './map-layers';

const SYMBOL_MARGIN = 12;
const TICK_LENGTH = 5;
const TICK_FONT_SIZE = 9;
const MAX_TICK_SPACING = 240;
// Tick labels keep this far from the corners, which hold the north arrow and the scale bar.
const TICK_CORNER_CLEARANCE = 72;
const CLOSE_UP_PADDING = 56;
const MIN_VISIBLE_PARCEL_SIZE = 14;
// Pushes the edges along which the surroundings were clipped just outside the frame.
const OVERSCAN = 6;
// Without surroundings, the wide view spans this many times the parcel.
const FALLBACK_EXTENT_RATIO = 3;

/** Draws a white backing that keeps a label legible over hatching. */
function drawBacking({ start, end, radius }: Capsule): string {
  return (
    `<path d="M${start.x.toFixed(1)} ${start.y.toFixed(1)}L${end.x.toFixed(1)} ${end.y.toFixed(1)}" ` +
    `stroke="${mapColors.casing}" stroke-opacity="0.9" stroke-width="${2 * radius}" stroke-linecap="round"/>`
  );
}

function drawTick(edgePoint: Point, text: string, isOnTopEdge: boolean): string {
  const inwardAngle = isOnTopEdge ? Math.PI / 2 : 0;
  const textAngle = inwardAngle - Math.PI / 2;
  const center = movePoint(edgePoint, inwardAngle, TICK_LENGTH + 7);
  const tickEnd = isOnTopEdge ? `v${TICK_LENGTH}` : `h${TICK_LENGTH}`;
  return (
    drawBacking(createCapsule(center, measureMonoText(text, TICK_FONT_SIZE) - 4, 6.5, textAngle)) +
    `<path d="M${edgePoint.x.toFixed(1)} ${edgePoint.y.toFixed(1)}${tickEnd}" stroke="${colors.text}"/>` +
    drawText(text, center, {
      color: colors.textSecondary,
      fontSize: TICK_FONT_SIZE,
      rotationDeg: isOnTopEdge ? 0 : -90,
    })
  );
}

function listMultiples(step: number, minimum: number, maximum: number): number[] {
  const firstIndex = Math.ceil(minimum / step);
  const count = Math.floor(maximum / step) - firstIndex + 1;
  return Array.from({ length: Math.max(0, count) }, (_, index) => (firstIndex + index) * step);
}

/** Marks round eastings on the top edge and round northings on the left edge. */
function drawUtmTicks(viewport: Viewport): string {
  const { minEasting, minNorthing, maxEasting, maxNorthing } = viewport.bounds;
  const stepM = getRoundLength(MAX_TICK_SPACING / viewport.pixelsPerMeter);
  const clearanceM = TICK_CORNER_CLEARANCE / viewport.pixelsPerMeter;
  const decimals = Math.max(0, -Math.floor(Math.log10(stepM)));
  return [
    ...listMultiples(stepM, minEasting + clearanceM, maxEasting - clearanceM).map((easting) =>
      drawTick(
        projectPosition([easting, maxNorthing], viewport),
        `${easting.toFixed(decimals)} E`,
        true,
      ),
    ),
    ...listMultiples(stepM, minNorthing + clearanceM, maxNorthing - clearanceM).map((northing) =>
      drawTick(
        projectPosition([minEasting, northing], viewport),
        `${northing.toFixed(decimals)} N`,
        false,
      ),
    ),
  ].join('');
}

function buildMapSvg(
  { surroundings }: ExportSubject,
  viewport: Viewport,
  id: string,
  overlay: string,
): string {
  const northArrow = layOutNorthArrow(viewport, SYMBOL_MARGIN);
  const scaleBar = layOutScaleBar(viewport, SYMBOL_MARGIN);
  const backings = [northArrow, scaleBar].map(({ extent }) =>
    drawBacking({ ...extent, radius: extent.radius + 4 }),
  );
  return wrapInSvg(
    viewport,
    (surroundings === null ? '' : drawSurroundings(surroundings, viewport, id)) +
      overlay +
      backings.join('') +
      drawSymbols(northArrow, scaleBar),
  );
}

/** Draws the parcel with its numbered vertices over its neighbors and zones. */
export function buildCloseUpSvg(
  subject: ExportSubject,
  size: Size,
  { hasTicks = true } = {},
): string {
  const layout = layOutDiagram(subject.parcel, {
    ...size,
    padding: CLOSE_UP_PADDING,
    symbolMargin: SYMBOL_MARGIN,
  });
  const paint = getParcelPaint(subject.parcel);
  const parcelLayer = drawOutline(layout.outlinePath, paint) + drawVertices(layout, paint);
  const ticks = hasTicks ? drawUtmTicks(layout.viewport) : '';
  return buildMapSvg(subject, layout.viewport, 'close-up', parcelLayer + ticks);
}

function createCenteredBounds([easting, northing]: Position, { width, height }: Size): UtmBounds {
  return {
    minEasting: easting - width / 2,
    minNorthing: northing - height / 2,
    maxEasting: easting + width / 2,
    maxNorthing: northing + height / 2,
  };
}

/** Fills `size` with the surroundings, unless that would crop the parcel. */
function fitWideViewport({ parcel, surroundings }: ExportSubject, size: Size): Viewport {
  const parcelViewport = fitViewport(getParcelBounds(parcel), size, CLOSE_UP_PADDING);
  const pixelsPerMeter =
    surroundings === null
      ? parcelViewport.pixelsPerMeter / FALLBACK_EXTENT_RATIO
      : (Math.max(size.width, size.height) + OVERSCAN) / getBoundsSize(surroundings.bounds).width;
  if (pixelsPerMeter > parcelViewport.pixelsPerMeter) return parcelViewport;
  const bounds = createCenteredBounds(
    getBoundsCenter(surroundings?.bounds ?? parcelViewport.bounds),
    {
      width: size.width / pixelsPerMeter,
      height: size.height / pixelsPerMeter,
    },
  );
  return fitViewport(bounds, size, 0);
}

/** Circles a parcel that is too small to find at the map's scale. */
function drawHighlight(parcel: Parcel, viewport: Viewport): string {
  const bounds = getParcelBounds(parcel);
  const { width, height } = getBoundsSize(bounds);
  if (Math.max(width, height) * viewport.pixelsPerMeter >= MIN_VISIBLE_PARCEL_SIZE) return '';
  const { x, y } = projectPosition(getBoundsCenter(bounds), viewport);
  return (
    `<circle cx="${x.toFixed(1)}" cy="${y.toFixed(1)}" r="${MIN_VISIBLE_PARCEL_SIZE + 4}" fill="none" ` +
    `stroke="${getParcelPaint(parcel).line}" stroke-width="1.5" stroke-dasharray="4 3"/>`
  );
}

/** Draws the surrounding view. */
export function buildWideViewSvg(subject: ExportSubject, size: Size): string {
  const { parcel } = subject;
  const viewport = fitWideViewport(subject, size);
  const outline = drawOutline(
    buildPath(listRingPositions(parcel), viewport),
    getParcelPaint(parcel),
  );
  return buildMapSvg(
    subject,
    viewport,
    'wide-view',
    outline + drawHighlight(parcel, viewport) + drawUtmTicks(viewport),
  );
}

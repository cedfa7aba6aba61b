import type { Locale } from '@/i18n/types';
import type { Parcel, Position, UtmBounds } from '@/types/api';
import {
  buildPath,
  drawOutline,
  drawSymbols,
  drawVertices,
  fitViewport,
  getBoundsCenter,
  getBoundsSize,
  getParcelBounds,
  getParcelPaint,
  layOutDiagram,
  layOutNorthArrow,
  layOutScaleBar,
  listRingPositions,
  projectPosition,
  wrapInSvg,
  type Size,
  type Viewport,
} from '@/utils/diagram';

import type { ExportSubject } from './content';
import { drawBacking, drawUtmGrid, drawUtmTicks } from './map-grid';
import { drawSurroundings, drawUnknownArea } from './map-layers';

const SYMBOL_MARGIN = 12;
const CLOSE_UP_PADDING = 58;
const MIN_VISIBLE_PARCEL_SIZE = 14;
// Pushes the edges along which the surroundings were clipped just outside the frame.
const OVERSCAN = 6;
// Without surroundings, the wide view spans this many times the parcel.
const FALLBACK_EXTENT_RATIO = 3;

function drawBackground(
  { surroundings }: ExportSubject,
  viewport: Viewport,
  idPrefix: string,
  { t }: Locale,
): string {
  if (surroundings === null) return drawUtmGrid(viewport);
  return (
    drawSurroundings(surroundings, viewport, idPrefix) +
    drawUnknownArea(surroundings.bounds, viewport, t('report.surroundings.noData'))
  );
}

/** Stacks `layers` under the north arrow and the scale bar. */
function buildMapSvg(viewport: Viewport, layers: string[]): string {
  const northArrow = layOutNorthArrow(viewport, SYMBOL_MARGIN);
  const scaleBar = layOutScaleBar(viewport, SYMBOL_MARGIN);
  const backings = [northArrow, scaleBar].map(({ extent }) =>
    drawBacking({ ...extent, radius: extent.radius + 4 }),
  );
  return wrapInSvg(viewport, [...layers, ...backings, drawSymbols(northArrow, scaleBar)].join(''));
}

/** Draws the parcel with its numbered vertices over its neighbors and zones. */
export function buildCloseUpSvg(
  subject: ExportSubject,
  size: Size,
  locale: Locale,
  { hasTicks = true } = {},
): string {
  const layout = layOutDiagram(subject.parcel, {
    ...size,
    padding: CLOSE_UP_PADDING,
    symbolMargin: SYMBOL_MARGIN,
  });
  const paint = getParcelPaint(subject.parcel);
  return buildMapSvg(layout.viewport, [
    drawBackground(subject, layout.viewport, 'close-up', locale),
    drawOutline(layout.outlinePath, paint),
    drawVertices(layout, paint),
    hasTicks ? drawUtmTicks(layout.viewport) : '',
  ]);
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
export function buildWideViewSvg(subject: ExportSubject, size: Size, locale: Locale): string {
  const { parcel } = subject;
  const viewport = fitWideViewport(subject, size);
  return buildMapSvg(viewport, [
    drawBackground(subject, viewport, 'wide-view', locale),
    drawOutline(buildPath(listRingPositions(parcel), viewport), getParcelPaint(parcel)),
    drawHighlight(parcel, viewport),
    drawUtmTicks(viewport),
  ]);
}

import { colors, mapColors } from '@/theme/colors';
import {
  createCapsule,
  drawText,
  formatPoint,
  getRoundLength,
  measureMonoText,
  movePoint,
  type Capsule,
  type Point,
  type Viewport,
} from '@/utils/diagram';

const TICK_LENGTH = 5;
const TICK_FONT_SIZE = 9.5;
const MAX_GRID_SPACING = 200;
// Tick labels keep clear of each other at the start of an edge, and of a map symbol at its end.
const EDGE_START_CLEARANCE = 50;
const EDGE_END_CLEARANCE = 68;

interface GridLine {
  /** Pixels from the left edge for an easting, or from the top edge for a northing. */
  offset: number;
  label: string;
}

function listMultiples(step: number, minimum: number, maximum: number): number[] {
  const firstIndex = Math.ceil(minimum / step);
  const count = Math.floor(maximum / step) - firstIndex + 1;
  return Array.from({ length: count }, (_, index) => (firstIndex + index) * step);
}

function listGridLines(
  { bounds, pixelsPerMeter }: Viewport,
  maxSpacing = MAX_GRID_SPACING,
): Record<'eastings' | 'northings', GridLine[]> {
  const stepM = getRoundLength(maxSpacing / pixelsPerMeter);
  const decimals = Math.max(0, -Math.floor(Math.log10(stepM)));
  return {
    eastings: listMultiples(stepM, bounds.minEasting, bounds.maxEasting).map((easting) => ({
      offset: (easting - bounds.minEasting) * pixelsPerMeter,
      label: `${easting.toFixed(decimals)} E`,
    })),
    northings: listMultiples(stepM, bounds.minNorthing, bounds.maxNorthing).map((northing) => ({
      offset: (bounds.maxNorthing - northing) * pixelsPerMeter,
      label: `${northing.toFixed(decimals)} N`,
    })),
  };
}

/** Draws a white backing that keeps a label legible over hatching. */
export function drawBacking({ start, end, radius }: Capsule): string {
  return (
    `<path d="M${formatPoint(start)}L${formatPoint(end)}" stroke="${mapColors.casing}" ` +
    `stroke-opacity="0.92" stroke-width="${2 * radius}" stroke-linecap="round"/>`
  );
}

function drawTick(label: string, edgePoint: Point, rotationDeg: number): string {
  const textAngle = (rotationDeg * Math.PI) / 180;
  const inwardAngle = textAngle + Math.PI / 2;
  const center = movePoint(edgePoint, inwardAngle, TICK_LENGTH + 7);
  const tickEnd = movePoint(edgePoint, inwardAngle, TICK_LENGTH);
  return (
    drawBacking(createCapsule(center, measureMonoText(label, TICK_FONT_SIZE) - 4, 6.5, textAngle)) +
    `<path d="M${formatPoint(edgePoint)}L${formatPoint(tickEnd)}" stroke="${colors.text}"/>` +
    drawText(label, center, { color: colors.textSecondary, fontSize: TICK_FONT_SIZE, rotationDeg })
  );
}

function selectLabeledLines(lines: GridLine[], edgeLength: number): GridLine[] {
  return lines.filter(
    ({ offset }) => offset >= EDGE_START_CLEARANCE && offset <= edgeLength - EDGE_END_CLEARANCE,
  );
}

/** A low map can fall between two grid lines; it then gets one tick from a finer grid. */
function listLabeledNorthings(viewport: Viewport): GridLine[] {
  const selectNorthings = (maxSpacing: number): GridLine[] =>
    selectLabeledLines(listGridLines(viewport, maxSpacing).northings, viewport.height);
  const northings = selectNorthings(MAX_GRID_SPACING);
  return northings.length > 0 ? northings : selectNorthings(MAX_GRID_SPACING / 4).slice(-1);
}

/** Marks round eastings on the top edge and round northings on the left edge. */
export function drawUtmTicks(viewport: Viewport): string {
  const eastings = selectLabeledLines(listGridLines(viewport).eastings, viewport.width);
  return [
    ...eastings.map(({ offset, label }) => drawTick(label, { x: offset, y: 0 }, 0)),
    ...listLabeledNorthings(viewport).map(({ offset, label }) =>
      drawTick(label, { x: 0, y: offset }, -90),
    ),
  ].join('');
}

/** Draws the background of a map that has no surroundings. */
export function drawUtmGrid(viewport: Viewport): string {
  const { width, height } = viewport;
  const { eastings, northings } = listGridLines(viewport);
  const lines = [
    ...eastings.map(({ offset }) => `M${offset.toFixed(1)} 0v${height}`),
    ...northings.map(({ offset }) => `M0 ${offset.toFixed(1)}h${width}`),
  ];
  return (
    `<rect width="${width}" height="${height}" fill="${colors.field}"/>` +
    `<path d="${lines.join('')}" stroke="${colors.border}"/>`
  );
}

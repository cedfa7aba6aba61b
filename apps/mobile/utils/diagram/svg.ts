import { colors, mapColors, PARCEL_FILL_OPACITY } from '@/theme/colors';
import { fonts } from '@/theme/typography';
import type { Parcel } from '@/types/api';

import type { Point } from './geometry';
import { LABEL_FONT_SIZE, MARKER_RADIUS, type SideLabel, type VertexLabel } from './labels';
import { layOutDiagram, OUTLINE_WIDTH, type DiagramLayout, type DiagramOptions } from './layout';
import type { MapSymbol } from './symbols';
import type { Size } from './viewport';

// Distance from a line's center down to its baseline, in em. Engines disagree on `dominant-baseline`.
const BASELINE_OFFSET = 0.36;
const DOT_RADIUS = 2.5;

export interface ParcelPaint {
  line: string;
  fill: string;
}

interface TextStyle {
  anchor?: 'start' | 'middle';
  color?: string;
  fontFamily?: string;
  fontSize?: number;
  rotationDeg?: number;
}

export function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

export function getParcelPaint({ status }: Pick<Parcel, 'status'>): ParcelPaint {
  return status === 'annulled'
    ? { line: mapColors.annulled, fill: mapColors.annulled }
    : { line: mapColors.parcelLine, fill: mapColors.parcelFill };
}

export function wrapInSvg({ width, height }: Size, content: string): string {
  return `<svg width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">${content}</svg>`;
}

/** `text` is not escaped: it must be a figure or a fixed string, never source text. */
export function drawText(text: string, position: Point, style: TextStyle = {}): string {
  const { anchor = 'middle', color = colors.text, rotationDeg = 0 } = style;
  const { fontFamily = fonts.mono, fontSize = LABEL_FONT_SIZE } = style;
  const transform = `translate(${formatPoint(position)}) rotate(${rotationDeg.toFixed(1)})`;
  return (
    `<g transform="${transform}"><text y="${(fontSize * BASELINE_OFFSET).toFixed(1)}" ` +
    `text-anchor="${anchor}" font-family="${fontFamily}" font-size="${fontSize}" ` +
    `fill="${color}">${text}</text></g>`
  );
}

export function drawOutline(path: string, paint: ParcelPaint): string {
  const line = `d="${path}" fill="none" stroke-linejoin="round"`;
  return (
    `<path d="${path}" fill="${paint.fill}" fill-opacity="${PARCEL_FILL_OPACITY}" fill-rule="evenodd"/>` +
    `<path ${line} stroke="${mapColors.casing}" stroke-width="${2 * OUTLINE_WIDTH}"/>` +
    `<path ${line} stroke="${paint.line}" stroke-width="${OUTLINE_WIDTH}"/>`
  );
}

function drawMarker({ text, center, width, anchor }: VertexLabel, color: string): string {
  const x = (center.x - width / 2).toFixed(1);
  const y = (center.y - MARKER_RADIUS).toFixed(1);
  return (
    `<path d="M${formatPoint(anchor)}L${formatPoint(center)}" stroke="${color}"/>` +
    `<rect x="${x}" y="${y}" width="${width}" height="${2 * MARKER_RADIUS}" rx="${MARKER_RADIUS}" ` +
    `fill="${mapColors.casing}" stroke="${color}" stroke-width="1.6"/>` +
    drawText(text, center, { color, fontFamily: fonts.monoBold })
  );
}

export function drawVertices({ dots, vertexLabels }: DiagramLayout, { line }: ParcelPaint): string {
  const circles = dots.map(
    ({ x, y }) =>
      `<circle cx="${x.toFixed(1)}" cy="${y.toFixed(1)}" r="${DOT_RADIUS}" fill="${line}"/>`,
  );
  return [...circles, ...vertexLabels.map((label) => drawMarker(label, line))].join('');
}

function drawSideLabel({ text, center, rotationDeg }: SideLabel): string {
  return drawText(text, center, { rotationDeg });
}

export function drawSymbols(northArrow: MapSymbol, scaleBar: MapSymbol): string {
  return (
    `<path d="${northArrow.path}" fill="${colors.text}"/>` +
    drawText(northArrow.text, northArrow.textStart, {
      anchor: 'start',
      fontFamily: fonts.monoBold,
    }) +
    `<path d="${scaleBar.path}" fill="none" stroke="${colors.text}" stroke-width="1.5"/>` +
    drawText(scaleBar.text, scaleBar.textStart, { anchor: 'start' })
  );
}

/** Draws the dimension diagram. The screen and the PDF show this same markup. */
export function buildDiagramSvg(parcel: Parcel, options: DiagramOptions): string {
  const layout = layOutDiagram(parcel, options);
  const paint = getParcelPaint(parcel);
  return wrapInSvg(
    options,
    drawOutline(layout.outlinePath, paint) +
      drawVertices(layout, paint) +
      layout.sideLabels.map(drawSideLabel).join('') +
      drawSymbols(layout.northArrow, layout.scaleBar),
  );
}

import type { Locale } from '@/i18n/types';
import type { Parcel, Surroundings, UtmBounds, UtmPolygon, ZoneType } from '@/types/api';
import {
  getBoundsCenter,
  getBoundsSize,
  getParcelBounds,
  getPositionBounds,
  listCorners,
  listRingPositions,
  movePoint,
  type Point,
} from '@/utils/diagram';
import { formatNumber } from '@/utils/format';
import { convertWgs84ToUtm } from '@/utils/geo';

import {
  describeArea,
  describeDisclaimer,
  describeQueryTime,
  describeRiskRows,
  describeSubject,
  getInvalidStatus,
  getSubjectTitle,
  getZoneTitle,
  listSurroundingsGaps,
  listExportWarnings,
  type ExportSubject,
} from './content';
import { DxfDrawing, type DxfLayerName } from './dxf-drawing';
import { wrapText } from './text';

const TEXT_HEIGHT_PER_EXTENT = 1 / 45;
const MIN_LABEL_HEIGHT_RATIO = 0.01;
const SMALL_TEXT_RATIO = 0.75;
const LINE_SPACING = 1.7;
const MAX_LINE_LENGTH = 80;

const ZONE_LAYERS: Record<ZoneType, DxfLayerName> = {
  protected: 'ZONE_PROTECTED',
  buffer: 'ZONE_BUFFER',
  flood: 'ZONE_FLOOD',
};

function getTextHeight(bounds: UtmBounds): number {
  const { width, height } = getBoundsSize(bounds);
  return Math.max(width, height) * TEXT_HEIGHT_PER_EXTENT;
}

/** Returns the distance from the outline that the dimension labels do not reach. */
function getMargin(bounds: UtmBounds): number {
  return 5 * getTextHeight(bounds);
}

function wrapLines(lines: string[]): string[] {
  return lines.flatMap((line) => wrapText(line, MAX_LINE_LENGTH, (text) => text.length));
}

/** Shrinks a label to the side that it belongs to, so that labels stay apart when zoomed in. */
function fitLabelHeight(text: string, sideLength: number, maxHeight: number): number {
  const fittingHeight = sideLength / (text.length + 2);
  return Math.max(maxHeight * MIN_LABEL_HEIGHT_RATIO, Math.min(maxHeight, fittingHeight));
}

function addDimensions(drawing: DxfDrawing, parcel: Parcel): void {
  const textHeight = getTextHeight(getParcelBounds(parcel));
  for (const corner of listCorners(parcel, ([x, y]) => ({ x, y }))) {
    const number = String(corner.vertex.number);
    const numberHeight = fitLabelHeight(number, corner.longerSideLength, textHeight);
    const numberOffset = numberHeight * (1 + number.length / 2);
    drawing.addLabel(number, movePoint(corner.point, corner.outwardAngle, numberOffset), {
      layerName: 'TEXT',
      height: numberHeight,
    });

    const length = formatNumber(corner.side.gridLengthM, 2);
    const lengthHeight = fitLabelHeight(length, corner.sideLength, textHeight * SMALL_TEXT_RATIO);
    drawing.addLabel(
      length,
      movePoint(corner.sideMidpoint, corner.sideOutwardAngle, lengthHeight),
      {
        layerName: 'SIDES',
        height: lengthHeight,
        rotationDeg: (corner.sideTextAngle * 180) / Math.PI,
      },
    );
  }
}

/** Draws the outline with its dimensions, and the title centered on `titlePosition`. */
function addParcel(
  drawing: DxfDrawing,
  subject: ExportSubject,
  titlePosition: Point,
  locale: Locale,
): void {
  const { parcel } = subject;
  const isAlert = getInvalidStatus(subject, locale) !== null;
  for (const ring of listRingPositions(parcel)) {
    drawing.addRing(ring, { layerName: 'PARCEL', isAlert });
  }
  addDimensions(drawing, parcel);
  drawing.addLabel(getSubjectTitle(subject, locale), titlePosition, {
    layerName: 'NOTES',
    height: getTextHeight(getParcelBounds(parcel)),
    isAlert,
  });
}

function addPolygons(drawing: DxfDrawing, polygons: UtmPolygon[], layerName: DxfLayerName): void {
  for (const closedRing of polygons.flat()) {
    drawing.addRing(closedRing.slice(0, -1), { layerName });
  }
}

function addSurroundings(drawing: DxfDrawing, { neighbors, zones }: Surroundings): void {
  addPolygons(drawing, neighbors, 'NEIGHBORS');
  for (const zone of zones) {
    addPolygons(drawing, zone.polygons, ZONE_LAYERS[zone.zoneType]);
  }
}

/** Writes `lines` downward from one line below `origin`, in a size that suits `bounds`. */
function addNotes(
  drawing: DxfDrawing,
  lines: string[],
  origin: Point,
  bounds: UtmBounds,
  { isLeftAligned = false } = {},
): void {
  const height = getTextHeight(bounds) * SMALL_TEXT_RATIO;
  wrapLines(lines).forEach((line, index) => {
    const position = { x: origin.x, y: origin.y - (index + 1.5) * height * LINE_SPACING };
    drawing.addLabel(line, position, { layerName: 'NOTES', height, isLeftAligned });
  });
}

function addFootnotes(drawing: DxfDrawing, bounds: UtmBounds, lines: string[]): void {
  const origin = { x: bounds.minEasting, y: bounds.minNorthing - getMargin(bounds) };
  addNotes(drawing, lines, origin, bounds, { isLeftAligned: true });
}

export function buildDxf(subject: ExportSubject, locale: Locale): string {
  const { parcel, surroundings } = subject;
  const bounds = getParcelBounds(parcel);
  const drawing = new DxfDrawing(bounds);
  if (surroundings !== null) {
    addSurroundings(drawing, surroundings);
  }
  const [centerEasting] = getBoundsCenter(bounds);
  addParcel(
    drawing,
    subject,
    { x: centerEasting, y: bounds.maxNorthing + getMargin(bounds) },
    locale,
  );
  addFootnotes(drawing, bounds, [
    ...describeSubject(subject, locale).flat(),
    ...(surroundings?.zones ?? []).map(
      (zone) => `${ZONE_LAYERS[zone.zoneType]} = ${getZoneTitle(zone, locale)}`,
    ),
    ...listSurroundingsGaps(surroundings, locale),
    locale.t('report.dxf.units'),
  ]);
  return drawing.stringify();
}

/** Draws every parcel with its dimensions and a short caption, without surroundings. */
export function buildCollectionDxf(subjects: ExportSubject[], locale: Locale): string {
  const bounds = getPositionBounds(
    subjects.flatMap(({ parcel }) => listRingPositions(parcel).flat()),
  );
  const drawing = new DxfDrawing(bounds);
  for (const subject of subjects) {
    const captionLines = [
      ...listExportWarnings(subject, locale).map(({ title }) => title),
      describeArea(subject.parcel, locale),
      ...describeRiskRows(subject.risk, locale),
      describeQueryTime(subject.parcel, locale),
    ];
    const { easting: x, northing: y } = convertWgs84ToUtm(subject.parcel.interiorPoint);
    addParcel(drawing, subject, { x, y }, locale);
    addNotes(drawing, captionLines, { x, y }, getParcelBounds(subject.parcel));
  }
  addFootnotes(drawing, bounds, [
    describeDisclaimer(locale),
    locale.t('report.sources'),
    locale.t('report.dxf.units'),
  ]);
  return drawing.stringify();
}

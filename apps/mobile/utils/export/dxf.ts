import type { Locale } from '@/i18n/types';
import type { Parcel, Surroundings, UtmBounds, UtmPolygon, ZoneType } from '@/types/api';
import {
  getBoundsSize,
  getParcelBounds,
  getPositionBounds,
  listCorners,
  listRingPositions,
  movePoint,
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
  listWarnings,
  type ExportSubject,
} from './content';
import { DxfDrawing, type DxfLayerName } from './dxf-drawing';
import { wrapText } from './text';

const TEXT_HEIGHT_PER_EXTENT = 1 / 45;
const MIN_LABEL_HEIGHT_RATIO = 0.25;
const CAPTION_HEIGHT_RATIO = 0.7;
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

function wrapLines(lines: string[]): string[] {
  return lines.flatMap((line) => wrapText(line, MAX_LINE_LENGTH, (text) => text.length));
}

/** Numbers every vertex and measures every side. Labels shrink with their side, to stay apart. */
function addDimensions(drawing: DxfDrawing, parcel: Parcel, textHeight: number): void {
  for (const corner of listCorners(parcel, ([x, y]) => ({ x, y }))) {
    const number = String(corner.vertex.number);
    const numberHeight = Math.max(
      textHeight * MIN_LABEL_HEIGHT_RATIO,
      Math.min(textHeight, corner.longerSideLength / (number.length + 1)),
    );
    const numberOffset = numberHeight * (0.8 + number.length / 2);
    drawing.addLabel(number, movePoint(corner.point, corner.outwardAngle, numberOffset), {
      layerName: 'TEXT',
      height: numberHeight,
    });

    const length = formatNumber(corner.side.gridLengthM, 2);
    const lengthHeight = Math.min(textHeight * 0.8, corner.sideLength / (length.length + 2));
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

/** Draws the outline, its dimensions, and the title over `captionLines` inside the parcel. */
function addParcel(
  drawing: DxfDrawing,
  subject: ExportSubject,
  captionLines: string[],
  locale: Locale,
): void {
  const { parcel } = subject;
  const isAlert = getInvalidStatus(subject, locale) !== null;
  const height = getTextHeight(getParcelBounds(parcel));
  for (const ring of listRingPositions(parcel)) {
    drawing.addRing(ring, { layerName: 'PARCEL', isAlert });
  }
  addDimensions(drawing, parcel, height);

  const { easting, northing } = convertWgs84ToUtm(parcel.interiorPoint);
  const style = { layerName: 'NOTES', isAlert } as const;
  drawing.addLabel(
    getSubjectTitle(subject, locale),
    { x: easting, y: northing },
    { ...style, height },
  );

  const captionHeight = height * CAPTION_HEIGHT_RATIO;
  wrapLines(captionLines).forEach((line, index) => {
    const y = northing - (index + 1.5) * captionHeight * LINE_SPACING;
    drawing.addLabel(line, { x: easting, y }, { ...style, height: captionHeight });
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

/** Writes `lines` below `bounds`. */
function addNotes(drawing: DxfDrawing, bounds: UtmBounds, lines: string[]): void {
  const height = getTextHeight(bounds) * CAPTION_HEIGHT_RATIO;
  wrapLines(lines).forEach((line, index) => {
    const position = {
      x: bounds.minEasting,
      y: bounds.minNorthing - (index + 5) * height * LINE_SPACING,
    };
    drawing.addLabel(line, position, { layerName: 'NOTES', height, isLeftAligned: true });
  });
}

export function buildDxf(subject: ExportSubject, locale: Locale): string {
  const { parcel, surroundings } = subject;
  const bounds = getParcelBounds(parcel);
  const drawing = new DxfDrawing(bounds);
  if (surroundings !== null) {
    addSurroundings(drawing, surroundings);
  }
  addParcel(drawing, subject, [], locale);
  addNotes(drawing, bounds, [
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
      ...listWarnings(subject, locale).map(({ title }) => title),
      describeArea(subject.parcel, locale),
      ...describeRiskRows(subject.risk, locale),
      describeQueryTime(subject.parcel, locale),
    ];
    addParcel(drawing, subject, captionLines, locale);
  }
  addNotes(drawing, bounds, [
    describeDisclaimer(locale),
    locale.t('report.sources'),
    locale.t('report.dxf.units'),
  ]);
  return drawing.stringify();
}

import type { Locale } from '@/i18n/types';
import { mapColors } from '@/theme/colors';
import type { Parcel, Position } from '@/types/api';
import {
  buildPath,
  drawOutline,
  fitViewport,
  getParcelPaint,
  getPositionBounds,
  projectPosition,
  wrapInSvg,
} from '@/utils/diagram';
import { formatLatLon } from '@/utils/format';
import { LAND_POLYGONS } from '@/utils/geo';
import { ZONE_TYPES } from '@/utils/parcel';

import { listSurroundingsGaps, type ExportSubject } from '../content';
import { drawNeighbors, drawZone } from '../map-layers';
import { buildWideViewSvg } from '../maps';
import { createBlock, createHeading, createNote, joinBlocks, sumHeights } from './blocks';
import { CONTENT_HEIGHT, CONTENT_WIDTH } from './styles';

const LOCATOR_SIZE = { width: 168, height: 118 };
const LEGEND_WIDTH = CONTENT_WIDTH - LOCATOR_SIZE.width - 16;
const LEGEND_HEIGHT = 66;
const SECTION_GAP = 12;
const SWATCH_SIZE = { width: 26, height: 16 };
const SWATCH_PATH = 'M1.5 1.5H24.5V14.5H1.5Z';
// A degree of longitude relative to a degree of latitude, at the country's middle latitude.
const LONGITUDE_SCALE = Math.cos((18.8 * Math.PI) / 180);

function scaleLongitude([lon, lat]: Position): Position {
  return [lon * LONGITUDE_SCALE, lat];
}

/** Draws the country with a dot on the parcel. */
function buildLocatorSvg(parcel: Parcel): string {
  const rings = LAND_POLYGONS.flat().map((ring) => ring.map(scaleLongitude));
  const viewport = fitViewport(getPositionBounds(rings.flat()), LOCATOR_SIZE, 10);
  const { lon, lat } = parcel.interiorPoint;
  const { x, y } = projectPosition(scaleLongitude([lon, lat]), viewport);
  return wrapInSvg(
    LOCATOR_SIZE,
    drawNeighbors([buildPath(rings, viewport)]) +
      `<circle cx="${x.toFixed(1)}" cy="${y.toFixed(1)}" r="4.5" fill="${getParcelPaint(parcel).line}" ` +
      `stroke="${mapColors.casing}" stroke-width="1.5"/>`,
  );
}

function buildLegendEntry(swatch: string, label: string, hasData: boolean, { t }: Locale): string {
  const suffix = hasData
    ? ''
    : `<span class="secondary">&nbsp;· ${t('report.surroundings.noData')}</span>`;
  return `<div>${wrapInSvg(SWATCH_SIZE, swatch)}${label}${suffix}</div>`;
}

function buildLegend({ parcel, surroundings }: ExportSubject, locale: Locale): string {
  const { t } = locale;
  const parcelSwatch = drawOutline(SWATCH_PATH, getParcelPaint(parcel));
  return [
    buildLegendEntry(parcelSwatch, t('report.surroundings.parcel'), true, locale),
    buildLegendEntry(
      drawNeighbors([SWATCH_PATH]),
      t('report.surroundings.neighbors'),
      surroundings !== null,
      locale,
    ),
    ...ZONE_TYPES.map((zoneType) =>
      buildLegendEntry(
        drawZone(zoneType, [SWATCH_PATH], SWATCH_SIZE, 'legend'),
        t(`parcel.zoneTypeLong.${zoneType}`),
        surroundings?.checkedZoneTypes.includes(zoneType) ?? false,
        locale,
      ),
    ),
  ].join('');
}

export function buildSurroundingsPage(subject: ExportSubject, locale: Locale): string {
  const { t } = locale;
  const { parcel, surroundings } = subject;
  const heading = createHeading(t('report.surroundings.title'));
  const interiorPoint = t('report.surroundings.interiorPoint', {
    coordinates: formatLatLon(parcel.interiorPoint),
  });
  const legend = [
    createBlock('legend', LEGEND_HEIGHT, buildLegend(subject, locale)),
    ...listSurroundingsGaps(surroundings, locale).map((gap) =>
      createNote(gap, LEGEND_WIDTH, 'caution'),
    ),
    createNote(`${t('report.surroundings.coordinateSystem')} ${interiorPoint}`, LEGEND_WIDTH),
  ];
  const locator = createBlock(
    'frame locator',
    LOCATOR_SIZE.height,
    `${buildLocatorSvg(parcel)}<span class="credit">${t('report.surroundings.coastlineCredit')}</span>`,
  );
  const belowMap = [
    createBlock('', SECTION_GAP, ''),
    createBlock(
      'spread',
      Math.max(sumHeights(legend), locator.height),
      `<div style="width:${LEGEND_WIDTH}px">${joinBlocks(legend)}</div>${locator.html}`,
    ),
  ];
  const mapSize = {
    width: CONTENT_WIDTH,
    height: CONTENT_HEIGHT - sumHeights([heading, ...belowMap]),
  };
  const map = createBlock('frame', mapSize.height, buildWideViewSvg(subject, mapSize, locale));
  return joinBlocks([heading, map, ...belowMap]);
}

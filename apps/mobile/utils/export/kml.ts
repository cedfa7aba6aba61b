import JSZip from 'jszip';

import type { Locale } from '@/i18n/types';
import { applyOpacity, zoneColors } from '@/theme/colors';
import type { Parcel, Position, ZoneShape } from '@/types/api';
import { getParcelPaint, type ParcelPaint } from '@/utils/diagram';
import { convertUtmToWgs84 } from '@/utils/geo';
import { listRegistryFields, ZONE_TYPES } from '@/utils/parcel';

import {
  describeSubject,
  getSubjectTitle,
  getZoneTitle,
  listSurroundingsGaps,
  type ExportSubject,
} from './content';
import { escapeMarkup } from './text';

// Eight decimals of a degree resolve about one millimeter.
const DEGREE_DECIMALS = 8;
const FILL_OPACITY = 0.3;
const MAX_VISIBLE_VERTEX_COUNT = 60;
// The default balloon would render the name, which is source text, as HTML.
const BALLOON_STYLE = '<BalloonStyle><text>$[description]</text></BalloonStyle>';

/** Converts to KML's `aabbggrr` order. */
function formatColor(hexColor: string, opacity: number): string {
  return applyOpacity(hexColor, opacity)
    .replace(/#(..)(..)(..)(..)/, '$4$3$2$1')
    .toLowerCase();
}

function buildAreaStyle(id: string, { line, fill }: ParcelPaint, lineWidth: number): string {
  return (
    `<Style id="${id}">` +
    `<LineStyle><color>${formatColor(line, 1)}</color><width>${lineWidth}</width></LineStyle>` +
    `<PolyStyle><color>${formatColor(fill, FILL_OPACITY)}</color></PolyStyle>` +
    `${BALLOON_STYLE}</Style>`
  );
}

const STYLES = [
  ...(['approved', 'historical', 'annulled'] as const).map((status) =>
    buildAreaStyle(status, getParcelPaint({ status }), 3),
  ),
  ...ZONE_TYPES.map((type) =>
    buildAreaStyle(type, { line: zoneColors[type], fill: zoneColors[type] }, 1.5),
  ),
  '<Style id="vertex"><IconStyle><scale>0.5</scale></IconStyle><LabelStyle><scale>0.8</scale></LabelStyle></Style>',
];

function buildName(name: string): string {
  return `<name>${escapeMarkup(name)}</name>`;
}

/** A description is HTML inside XML, so its text is escaped once for each. */
function buildDescription(paragraphs: string[][]): string {
  const html = paragraphs.map((lines) => `<p>${lines.map(escapeMarkup).join('<br>')}</p>`).join('');
  return `<description>${escapeMarkup(html)}</description>`;
}

function buildCoordinates(positions: Position[]): string {
  const tuples = positions.map(
    ([lon, lat]) => `${lon.toFixed(DEGREE_DECIMALS)},${lat.toFixed(DEGREE_DECIMALS)}`,
  );
  return `<coordinates>${tuples.join(' ')}</coordinates>`;
}

function buildPolygon(rings: Position[][]): string {
  const boundaries = rings.map((ring, index) => {
    const tag = index === 0 ? 'outerBoundaryIs' : 'innerBoundaryIs';
    return `<${tag}><LinearRing>${buildCoordinates(ring)}</LinearRing></${tag}>`;
  });
  return `<Polygon><tessellate>1</tessellate>${boundaries.join('')}</Polygon>`;
}

function buildGeometry(polygons: Position[][][]): string {
  const parts = polygons.map(buildPolygon).join('');
  return polygons.length === 1 ? parts : `<MultiGeometry>${parts}</MultiGeometry>`;
}

function buildParcelPlacemark(subject: ExportSubject, locale: Locale): string {
  const { parcel } = subject;
  const { polygon } = parcel;
  const fields = listRegistryFields(parcel, locale).map(
    ({ key, value }) => `<Data name="${key}"><value>${escapeMarkup(value)}</value></Data>`,
  );
  return [
    '<Placemark>',
    buildName(getSubjectTitle(subject, locale)),
    buildDescription(describeSubject(subject, locale)),
    `<styleUrl>#${parcel.status}</styleUrl>`,
    `<ExtendedData>${fields.join('')}</ExtendedData>`,
    buildGeometry(polygon.type === 'Polygon' ? [polygon.coordinates] : polygon.coordinates),
    '</Placemark>',
  ].join('');
}

function buildFolder(name: string, children: string[]): string {
  return [`<Folder>${buildName(name)}`, ...children, '</Folder>'].join('\n');
}

function buildVertexFolder(parcel: Parcel, { t }: Locale): string {
  const vertices = parcel.rings.flatMap((ring) => ring.vertices);
  // Hundreds of pins would hide the outline, so they start switched off.
  const visibility = `<visibility>${vertices.length <= MAX_VISIBLE_VERTEX_COUNT ? 1 : 0}</visibility>`;
  const placemarks = vertices.map(
    ({ number, easting, northing, lon, lat }) =>
      `<Placemark><name>${number}</name>${visibility}` +
      `<description>UTM 19N E ${easting.toFixed(3)} N ${northing.toFixed(3)}</description>` +
      `<styleUrl>#vertex</styleUrl><Point>${buildCoordinates([[lon, lat]])}</Point></Placemark>`,
  );
  return buildFolder(t('report.kml.vertices'), [visibility, ...placemarks]);
}

function convertToLonLat([easting, northing]: Position): Position {
  const { lon, lat } = convertUtmToWgs84({ easting, northing });
  return [lon, lat];
}

function buildZonePlacemark(zone: ZoneShape, locale: Locale): string {
  const title = getZoneTitle(zone, locale);
  const polygons = zone.polygons.map((rings) => rings.map((ring) => ring.map(convertToLonLat)));
  return (
    `<Placemark>${buildName(title)}${buildDescription([[title, locale.t('report.kml.clippedZone')]])}` +
    `<styleUrl>#${zone.zoneType}</styleUrl>${buildGeometry(polygons)}</Placemark>`
  );
}

function buildDocument(name: string, notes: string[], folders: string[]): string {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<kml xmlns="http://www.opengis.net/kml/2.2">',
    `<Document>${buildName(`Lindero · ${name}`)}<open>1</open>`,
    ...(notes.length > 0 ? [buildDescription([notes])] : []),
    ...STYLES,
    ...folders,
    '</Document>',
    '</kml>\n',
  ].join('\n');
}

export function buildKml(subject: ExportSubject, locale: Locale): string {
  const { t } = locale;
  const zones = (subject.surroundings?.zones ?? []).map((zone) => buildZonePlacemark(zone, locale));
  return buildDocument(
    getSubjectTitle(subject, locale),
    listSurroundingsGaps(subject.surroundings, locale),
    [
      buildFolder(t('report.surroundings.parcel'), [buildParcelPlacemark(subject, locale)]),
      buildVertexFolder(subject.parcel, locale),
      ...(zones.length > 0 ? [buildFolder(t('report.kml.zones'), zones)] : []),
    ],
  );
}

/** Builds one placemark per parcel, without vertices or zone shapes. */
export function buildCollectionKml(subjects: ExportSubject[], locale: Locale): string {
  const title = locale.t('report.collectionTitle');
  const placemarks = subjects.map((subject) => buildParcelPlacemark(subject, locale));
  return buildDocument(title, [], [buildFolder(title, placemarks)]);
}

export function buildKmz(subject: ExportSubject, locale: Locale): Promise<Uint8Array> {
  return new JSZip()
    .file('doc.kml', buildKml(subject, locale))
    .generateAsync({ type: 'uint8array', compression: 'DEFLATE' });
}

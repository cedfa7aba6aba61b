import type { Locale } from '@/i18n/types';
import type { Language, Parcel } from '@/types/api';
import { buildDiagramSvg, getDiagramHeight, listVertexRows, type VertexRow } from '@/utils/diagram';
import { formatBearing, formatLength, formatNumber } from '@/utils/format';
import { getPerimeterM } from '@/utils/parcel';

import {
  createBlock,
  createHeading,
  createNote,
  joinBlocks,
  mergeBlocks,
  paginateBlocks,
  sumHeights,
  type Block,
} from './blocks';
import { CONTENT_HEIGHT, CONTENT_WIDTH } from './styles';

const ROW_HEIGHT = 20;
const SECTION_GAP = 18;
const DIAGRAM_HEIGHTS = { min: 340, max: 560 };
// Enlarges the labels, which are sized for a phone.
const DIAGRAM_SCALE = 1.2;
const COLUMN_KEYS = [
  'vertex',
  'easting',
  'northing',
  'side',
  'gridBearing',
  'geodesicLength',
  'gridLength',
] as const;

function joinCells(cells: string[]): string {
  return `<span>${cells.join('</span><span>')}</span>`;
}

function createVertexRow({ vertex, side }: VertexRow, language: Language): Block {
  const cells = [
    String(vertex.number),
    vertex.easting.toFixed(3),
    vertex.northing.toFixed(3),
    `${side.from}–${side.to}`,
    formatBearing(side.bearingDeg, language),
    formatNumber(side.lengthM, 2),
    formatNumber(side.gridLengthM, 2),
  ];
  return createBlock('row', ROW_HEIGHT, joinCells(cells));
}

/** With several rings, each ring's first row shares a block with the ring's name. */
function createTableRows(parcel: Parcel, { t, language }: Locale): Block[] {
  return listVertexRows(parcel).map((vertexRow) => {
    const { ring, vertex } = vertexRow;
    const row = createVertexRow(vertexRow, language);
    if (parcel.rings.length === 1 || vertex !== ring.vertices[0]) return row;
    const name = t(ring.isHole ? 'report.dimensions.hole' : 'report.dimensions.part', {
      partNumber: ring.partIndex + 1,
    });
    return mergeBlocks([createBlock('row', ROW_HEIGHT + 4, `<b>${name}</b>`), row]);
  });
}

function createDiagram(parcel: Parcel, maxHeight: number): Block {
  const width = CONTENT_WIDTH / DIAGRAM_SCALE;
  const height = getDiagramHeight(parcel, width, Math.floor(maxHeight / DIAGRAM_SCALE));
  const svg = buildDiagramSvg(parcel, { width, height, padding: 46, symbolMargin: 10 });
  return createBlock('frame diagram', Math.floor(height * DIAGRAM_SCALE), svg);
}

/** Builds the page with the diagram, and as many more as the vertex table needs. */
export function buildDimensionPages(parcel: Parcel, locale: Locale): string[] {
  const { t } = locale;
  const tableTitle = t('report.dimensions.tableTitle');
  const columnHeader = createBlock(
    'row label',
    24,
    joinCells(COLUMN_KEYS.map((key) => t(`report.dimensions.${key}`))),
  );
  const rows = createTableRows(parcel, locale);
  const methodNote = createNote(t('report.dimensions.method'), CONTENT_WIDTH);

  const perimeter = t('parcel.boundary.perimeter', { length: formatLength(getPerimeterM(parcel)) });
  const heading = createHeading(t('report.dimensions.title'), perimeter);
  const tableStart = [createBlock('', SECTION_GAP, ''), createHeading(tableTitle), columnHeader];
  const freeHeight = CONTENT_HEIGHT - sumHeights([heading, ...tableStart, methodNote, ...rows]);
  // The diagram shrinks only when that keeps the whole table on its page.
  const maxHeight =
    freeHeight >= DIAGRAM_HEIGHTS.min
      ? Math.min(freeHeight, DIAGRAM_HEIGHTS.max)
      : DIAGRAM_HEIGHTS.max;

  const firstStart = [heading, createDiagram(parcel, maxHeight), ...tableStart];
  const nextStart = [createHeading(t('report.continued', { title: tableTitle })), columnHeader];
  return paginateBlocks(
    rows,
    CONTENT_HEIGHT - sumHeights([...firstStart, methodNote]),
    CONTENT_HEIGHT - sumHeights([...nextStart, methodNote]),
  ).map((pageRows, index) =>
    joinBlocks([...(index === 0 ? firstStart : nextStart), ...pageRows, methodNote]),
  );
}

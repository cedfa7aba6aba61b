import type { Locale } from '@/i18n/types';
import { measureMonoText } from '@/utils/diagram';
import { formatArea, formatTareas } from '@/utils/format';
import {
  getDisplayArea,
  getParcelLocation,
  getParcelTitle,
  listRegistryFields,
  type RegistryField,
  type Warning,
} from '@/utils/parcel';

import {
  getInvalidStatus,
  listSurroundingsGaps,
  listExportWarnings,
  type ExportSubject,
} from '../content';
import { buildCloseUpSvg } from '../maps';
import { escapeMarkup } from '../text';
import {
  BODY_TEXT,
  breakIntoLines,
  createBlock,
  createHeading,
  createNote,
  HEADING_HEIGHT,
  joinBlocks,
  measureText,
  paginateBlocks,
  sumHeights,
  type Block,
} from './blocks';
import { createRiskBlocks } from './risk-blocks';
import { CONTENT_HEIGHT, CONTENT_WIDTH } from './styles';

const REGISTRY_COLUMN_WIDTH = 384;
const RISK_COLUMN_WIDTH = 312;
const FIELD_HEIGHT = 22;
const TITLE_WIDTH = 440;
const MIN_TITLE_FONT_SIZE = 16;
const MAX_TITLE_FONT_SIZE = 32;
const MAP_HEIGHTS = { min: 200, max: 420 };
const CONTINUED_PAGE_MAP_HEIGHT = 280;
const SECTION_GAP = 16;

interface Column {
  title: string;
  width: number;
  blocks: Block[];
}

/** The title and location may be cut short here, because the Registry fields repeat them whole. */
function createIdentity(subject: ExportSubject, locale: Locale): Block {
  const { parcel } = subject;
  const { t } = locale;
  const title = getParcelTitle(parcel, t);
  const fittingFontSize = Math.floor(TITLE_WIDTH / measureMonoText(title, 1));
  const titleFontSize = Math.min(
    MAX_TITLE_FONT_SIZE,
    Math.max(MIN_TITLE_FONT_SIZE, fittingFontSize),
  );
  const subtitle = [getParcelLocation(parcel), t(`parcel.legalLayer.${parcel.legalLayer}`)];
  const { areaM2, labelKey } = getDisplayArea(parcel);
  return createBlock(
    `identity spread ${getInvalidStatus(subject, locale) === null ? '' : 'invalid'}`,
    86,
    `<div class="truncated">
      <div class="label">${t(parcel.designation === null ? 'parcel.noDesignation' : 'parcel.designation')}</div>
      <h1 class="truncated" style="font-size:${titleFontSize}px">${escapeMarkup(title)}</h1>
      <div class="secondary truncated">${escapeMarkup(subtitle.filter((part) => part !== null).join(' · '))}</div>
    </div>
    <div class="area">
      <div class="label">${t(labelKey)}</div>
      <div class="figure">${formatArea(areaM2)}</div>
      <div class="secondary">${escapeMarkup(t('report.tareas', { tareas: formatTareas(areaM2) }))}</div>
    </div>`,
  );
}

function createWarning({ tone, title, message }: Warning): Block {
  const html = `<div class="tone-${tone}"><b>${escapeMarkup(title)}</b> ${escapeMarkup(message)}</div>`;
  return createBlock('warning', 40, html);
}

/** A value that does not fit beside its label goes below it, in blocks of one line. */
function createFieldBlocks({ label, value, isReported }: RegistryField): Block[] {
  const labelHtml = `<span class="secondary">${escapeMarkup(label)}</span>`;
  const formatValue = (html: string): string =>
    isReported ? `<b>${html}</b>` : `<span class="secondary">${html}</span>`;
  if (measureText(`${label} ${value}`, BODY_TEXT) <= REGISTRY_COLUMN_WIDTH) {
    return [createBlock('field', FIELD_HEIGHT, labelHtml + formatValue(escapeMarkup(value)))];
  }
  const lines = breakIntoLines(value, REGISTRY_COLUMN_WIDTH, BODY_TEXT);
  return [
    createBlock('field', FIELD_HEIGHT - 2, labelHtml),
    ...lines.map((line, index) =>
      createBlock(
        '',
        BODY_TEXT.lineHeight + (index === lines.length - 1 ? 4 : 0),
        formatValue(line),
      ),
    ),
  ];
}

/** Returns the column's HTML for each page that it needs. */
function paginateColumn(
  { title, width, blocks }: Column,
  firstHeight: number,
  { t }: Locale,
): string[] {
  const continuationNote = createNote(t('report.continuesOnNextPage'), width, 'caution');
  const reservedHeight = HEADING_HEIGHT + continuationNote.height;
  const pages =
    HEADING_HEIGHT + sumHeights(blocks) <= firstHeight
      ? [blocks]
      : paginateBlocks(blocks, firstHeight - reservedHeight, CONTENT_HEIGHT - reservedHeight);
  return pages.map((page, index) =>
    joinBlocks([
      createHeading(index === 0 ? title : t('report.continued', { title })),
      ...page,
      ...(index < pages.length - 1 ? [continuationNote] : []),
    ]),
  );
}

/** Lays the columns side by side, on one page of `firstHeight` and as many more as they need. */
function layOutColumns(columns: Column[], firstHeight: number, locale: Locale): string[] {
  const paginated = columns.map((column) => ({
    width: column.width,
    pages: paginateColumn(column, firstHeight, locale),
  }));
  const pageCount = Math.max(...paginated.map(({ pages }) => pages.length));
  return Array.from({ length: pageCount }, (_, pageIndex) => {
    const cells = paginated
      .filter(({ pages }) => pageIndex < pages.length)
      .map(({ width, pages }) => `<div style="width:${width}px">${pages[pageIndex]}</div>`);
    return `<div class="spread">${cells.join('')}</div>`;
  });
}

/** Builds the first page, and its continuation when the fields or the zones overflow it. */
export function buildOverviewPages(subject: ExportSubject, locale: Locale): string[] {
  const { t } = locale;
  const columns: Column[] = [
    {
      title: t('report.registryData'),
      width: REGISTRY_COLUMN_WIDTH,
      blocks: listRegistryFields(subject.parcel, locale).flatMap(createFieldBlocks),
    },
    {
      title: t('parcel.risk.title'),
      width: RISK_COLUMN_WIDTH,
      blocks: createRiskBlocks(subject.risk, RISK_COLUMN_WIDTH, locale),
    },
  ];
  const aboveMap = [
    createIdentity(subject, locale),
    ...listExportWarnings(subject, locale).map(createWarning),
  ];
  const gaps = listSurroundingsGaps(subject.surroundings, locale).join(' ');
  const belowMap = [
    ...(gaps === '' ? [] : [createNote(gaps, CONTENT_WIDTH)]),
    createBlock('', SECTION_GAP, ''),
  ];

  const sharedHeight = CONTENT_HEIGHT - sumHeights([...aboveMap, ...belowMap]);
  const columnHeight =
    HEADING_HEIGHT + Math.max(...columns.map(({ blocks }) => sumHeights(blocks)));
  // The map gives up height to keep both columns on one page, unless they overflow anyway.
  const freeHeight = sharedHeight - columnHeight;
  const mapHeight =
    freeHeight >= MAP_HEIGHTS.min
      ? Math.min(freeHeight, MAP_HEIGHTS.max)
      : CONTINUED_PAGE_MAP_HEIGHT;
  const map = createBlock(
    'frame',
    mapHeight,
    buildCloseUpSvg(subject, { width: CONTENT_WIDTH, height: mapHeight }, locale),
  );

  return layOutColumns(columns, sharedHeight - mapHeight, locale).map((html, index) =>
    index === 0 ? joinBlocks([...aboveMap, map, ...belowMap]) + html : html,
  );
}

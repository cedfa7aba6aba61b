import type { Locale } from '@/i18n/types';
import { tones, zoneColors, zoneTones, type Tone } from '@/theme/colors';
import type { Risk } from '@/types/api';
import { listRiskRows, type RiskRow } from '@/utils/parcel';

import { listRiskNotes } from '../content';
import { escapeMarkup } from '../text';
import {
  BODY_TEXT,
  breakIntoLines,
  createBlock,
  createNote,
  mergeBlocks,
  type Block,
} from './blocks';

const TILE_COLUMN_WIDTH = 44;
const ROW_HEIGHT = 49;
const ROW_PADDING = 8;
const BAR_HEIGHT = 10;
const MAX_UNBROKEN_LINE_COUNT = 8;

/** Stroked icons on a 24 by 24 grid. */
const ICON_PATHS = {
  protected: 'M12 3l5.5 8H15l4.5 7h-15L9 11H6.5zM12 18v4',
  buffer: 'M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18zM12 9a3 3 0 1 0 0 6 3 3 0 0 0 0-6z',
  flood:
    'M3 7q2.25-3 4.5 0t4.5 0 4.5 0 4.5 0M3 12.5q2.25-3 4.5 0t4.5 0 4.5 0 4.5 0M3 18q2.25-3 4.5 0t4.5 0 4.5 0 4.5 0',
  clear: 'M4.5 12.5l5 5 10-11',
  unchecked: 'M8 8.5a4 4 0 1 1 6.2 3.3C12.8 12.7 12 13.5 12 15.5M12 20v.1',
};

function drawTile(icon: keyof typeof ICON_PATHS, tone: Tone): string {
  return (
    `<div class="tile tone-${tone}"><svg viewBox="0 0 24 24" width="18" height="18">` +
    `<path d="${ICON_PATHS[icon]}" fill="none" stroke="${tones[tone].text}" stroke-width="2.2" ` +
    'stroke-linecap="round" stroke-linejoin="round"/></svg></div>'
  );
}

function createCheckBlock(tile: string, title: string, result: string): Block {
  const html = `${tile}<b>${escapeMarkup(title)}</b><span class="secondary">${escapeMarkup(result)}</span>`;
  return createBlock('risk risk-check', ROW_HEIGHT, html);
}

/** A long zone name continues in blocks of one line, so that it can cross a page. */
function createOverlapBlocks(
  { zoneType, title, detail, affectedPct }: RiskRow,
  width: number,
): Block[] {
  const textWidth = width - TILE_COLUMN_WIDTH;
  const titleLines = breakIntoLines(title, textWidth, BODY_TEXT);
  const [firstLine, ...nextLines] = breakIntoLines(detail, textWidth, BODY_TEXT);
  const fill = `<div style="width:${Number(affectedPct)}%;background:${zoneColors[zoneType]}"></div>`;
  const blocks = [
    createBlock(
      'risk',
      ROW_PADDING + (titleLines.length + 1) * BODY_TEXT.lineHeight,
      `${drawTile(zoneType, zoneTones[zoneType])}<b>${titleLines.join('<br>')}</b>` +
        `<div class="secondary">${firstLine}</div>`,
    ),
    ...nextLines.map((line) => createBlock('risk-detail secondary', BODY_TEXT.lineHeight, line)),
    createBlock('risk-detail', BAR_HEIGHT + ROW_PADDING, `<div class="bar">${fill}</div>`),
  ];
  return nextLines.length < MAX_UNBROKEN_LINE_COUNT ? [mergeBlocks(blocks)] : blocks;
}

function createRowBlocks(row: RiskRow, width: number): Block[] {
  if (row.kind === 'overlap' || row.kind === 'total') return createOverlapBlocks(row, width);
  const tile = drawTile(row.kind, row.kind === 'clear' ? 'success' : 'neutral');
  return [createCheckBlock(tile, row.title, row.detail)];
}

export function createRiskBlocks(risk: Risk | null, width: number, locale: Locale): Block[] {
  const rows =
    risk === null
      ? [
          createCheckBlock(
            drawTile('unchecked', 'warning'),
            locale.t('parcel.risk.unavailable'),
            '',
          ),
        ]
      : listRiskRows(risk, locale.t).flatMap((row) => createRowBlocks(row, width));
  return [...rows, ...listRiskNotes(risk, locale).map((note) => createNote(note, width))];
}

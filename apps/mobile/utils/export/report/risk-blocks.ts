import type { Locale } from '@/i18n/types';
import { tones, zoneColors, zoneTones, type Tone } from '@/theme/colors';
import type { Risk } from '@/types/api';
import { listRiskRows, type RiskRow } from '@/utils/parcel';

import { listRiskNotes } from '../content';
import { escapeMarkup } from '../text';
import { BODY_TEXT, breakIntoLines, createBlock, createNote, type Block } from './blocks';

const TILE_COLUMN_WIDTH = 44;
const ROW_HEIGHT = 49;
const BAR_HEIGHT = 10;
const MAX_UNBROKEN_LINE_COUNT = 8;

/** Stroked icons on a 24 by 24 grid. */
const ICON_PATHS = {
  protected: 'M12 3l5.5 8H15l4.5 7h-15L9 11H6.5zM12 18v4',
  buffer: 'M12 3l8 3v6c0 4.5-3.3 8-8 9.5C7.3 20 4 16.5 4 12V6z',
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
  const detailLines = breakIntoLines(detail, textWidth, BODY_TEXT);
  const firstLines = detailLines.slice(0, MAX_UNBROKEN_LINE_COUNT);
  const bar = `<div class="bar"><div style="width:${Number(affectedPct)}%;background:${zoneColors[zoneType]}"></div></div>`;
  const html =
    `${drawTile(zoneType, zoneTones[zoneType])}<b>${titleLines.join('<br>')}</b>` +
    `<div class="secondary">${firstLines.join('<br>')}</div>${bar}`;
  const extraLineCount = titleLines.length + firstLines.length - 2;
  return [
    createBlock('risk', ROW_HEIGHT + BAR_HEIGHT + extraLineCount * BODY_TEXT.lineHeight, html),
    ...detailLines
      .slice(MAX_UNBROKEN_LINE_COUNT)
      .map((line) => createBlock('risk-detail secondary', BODY_TEXT.lineHeight, line)),
  ];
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

import { escapeMarkup, wrapText } from '../text';

/**
 * A piece of a page with a known height. The report paginates itself, since the phones' print
 * engines have no repeating footers or page counters.
 */
export interface Block {
  html: string;
  height: number;
}

export interface TextMetrics {
  fontSize: number;
  lineHeight: number;
}

export const BODY_TEXT: TextMetrics = { fontSize: 12, lineHeight: 16 };
export const NOTE_TEXT: TextMetrics = { fontSize: 11, lineHeight: 15 };
export const HEADING_HEIGHT = 32;

/** Upper bounds, in em, of the advance widths of the bold body font. */
const GLYPH_WIDTHS = new Map(
  Object.entries({
    ' IijlíÍ': 0.3,
    "'!(),.:;Jr1[]ft·²": 0.45,
    s: 0.55,
    'ahknuvxyzáñúüEFLTZÉ-/27"': 0.6,
    ceéPS35689: 0.65,
    'bdgopqóBKRVXY4<>': 0.7,
    ADHNUÁÑÚÜ0: 0.75,
    'CGMOQwÓ&': 0.9,
    m: 0.95,
    'W%—': 1.05,
  }).flatMap(([glyphs, width]) => Array.from(glyphs, (glyph) => [glyph, width] as const)),
);
const WIDEST_GLYPH_WIDTH = 1.3;

/** Returns a width in pixels that `text` does not exceed in either body font. */
export function measureText(text: string, { fontSize }: TextMetrics): number {
  let width = 0;
  for (const glyph of text) {
    width += GLYPH_WIDTHS.get(glyph) ?? WIDEST_GLYPH_WIDTH;
  }
  return width * fontSize;
}

/** Breaks `text` into escaped lines that fit `width`. */
export function breakIntoLines(text: string, width: number, metrics: TextMetrics): string[] {
  return wrapText(text, width, (fragment) => measureText(fragment, metrics)).map(escapeMarkup);
}

export function createBlock(className: string, height: number, innerHtml: string): Block {
  return {
    html: `<div class="${className}" style="height:${height}px">${innerHtml}</div>`,
    height,
  };
}

export function createHeading(title: string, aside = ''): Block {
  const html = `<h2>${escapeMarkup(title)}</h2><span class="secondary">${escapeMarkup(aside)}</span>`;
  return createBlock('heading', HEADING_HEIGHT, html);
}

export function createNote(text: string, width: number, className = 'secondary'): Block {
  const lines = breakIntoLines(text, width, NOTE_TEXT);
  return createBlock(
    `note ${className}`,
    lines.length * NOTE_TEXT.lineHeight + 6,
    lines.join('<br>'),
  );
}

export function sumHeights(blocks: Block[]): number {
  return blocks.reduce((total, block) => total + block.height, 0);
}

export function joinBlocks(blocks: Block[]): string {
  return blocks.map((block) => block.html).join('');
}

/** Makes one block, which no page break divides. */
export function mergeBlocks(blocks: Block[]): Block {
  return { html: joinBlocks(blocks), height: sumHeights(blocks) };
}

/** Splits `blocks` in order into pages: one of `firstHeight`, then any number of `nextHeight`. */
export function paginateBlocks(
  blocks: Block[],
  firstHeight: number,
  nextHeight: number,
): Block[][] {
  const pages: Block[][] = [];
  let page: Block[] = [];
  let remainingHeight = firstHeight;
  for (const block of blocks) {
    if (block.height > remainingHeight) {
      pages.push(page);
      page = [];
      remainingHeight = nextHeight;
    }
    page.push(block);
    remainingHeight -= block.height;
  }
  return [...pages, page];
}

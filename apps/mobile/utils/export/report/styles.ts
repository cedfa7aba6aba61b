import { colors, tones } from '@/theme/colors';
import { fonts } from '@/theme/typography';

import { BODY_TEXT, NOTE_TEXT } from './blocks';

// US Letter is 816 by 1056 CSS pixels. A shorter page cannot spill onto a blank sheet by rounding.
const PAGE_WIDTH = 816;
const PAGE_HEIGHT = 1050;
const PAGE_MARGIN = 48;

export const CONTENT_WIDTH = PAGE_WIDTH - 2 * PAGE_MARGIN;
export const CONTENT_HEIGHT = 850;

const toneRules = Object.entries(tones).map(
  ([tone, { fill, text, border }]) =>
    `.tone-${tone} { background: ${fill}; color: ${text}; border-color: ${border}; }`,
);

export const STYLE_SHEET = `
@page { size: letter; margin: 0; }
* { box-sizing: border-box; margin: 0; }
/* A ligature turns the hyphen of 110-7 into a minus sign, which then fails a search or a paste. */
* { font-variant-ligatures: none !important; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
body {
  color: ${colors.text}; white-space: nowrap; word-spacing: 1px;
  font: ${BODY_TEXT.fontSize}px/${BODY_TEXT.lineHeight}px '${fonts.body}', sans-serif;
  text-rendering: geometricPrecision;
}
svg { display: block; word-spacing: 0; }
b { font-family: '${fonts.bodyBold}', sans-serif; font-weight: normal; }
h1, h2 { font-weight: normal; }
h2 { font: 18px/24px '${fonts.displayHeavy}', sans-serif; }
${toneRules.join('\n')}
.secondary { color: ${colors.textSecondary}; }
.caution { color: ${tones.warning.text}; font-family: '${fonts.bodyBold}', sans-serif; }
.label {
  color: ${colors.textMuted}; font: 10.5px/14px '${fonts.mono}', monospace;
  letter-spacing: 1.1px; word-spacing: 0; text-transform: uppercase;
}
.truncated { min-width: 0; overflow: hidden; text-overflow: ellipsis; }
.spread { display: flex; justify-content: space-between; }
.note { padding-top: 6px; font-size: ${NOTE_TEXT.fontSize}px; line-height: ${NOTE_TEXT.lineHeight}px; }
.heading { display: flex; justify-content: space-between; align-items: baseline; }

.page { width: ${PAGE_WIDTH}px; height: ${PAGE_HEIGHT}px; padding: 40px ${PAGE_MARGIN}px 0; overflow: hidden; }
.page + .page { page-break-before: always; }
header { display: flex; align-items: center; height: 44px; margin-bottom: 16px; border-bottom: 2px solid ${colors.primary}; }
.brand { margin-right: auto; padding-right: 24px; color: ${colors.primary}; font: 23px/28px '${fonts.displayHeavy}', sans-serif; }
.status { margin-left: 10px; padding: 4px 10px; border-radius: 11px; background: ${colors.danger}; color: ${colors.textOnPrimary}; }
main { height: ${CONTENT_HEIGHT}px; }
footer {
  display: flex; justify-content: space-between; align-items: flex-end; margin-top: 12px; padding-top: 8px;
  border-top: 1px solid ${colors.border}; color: ${colors.textSecondary}; font-size: 10px; line-height: 14px; white-space: normal;
}
footer .label { margin-left: 40px; white-space: nowrap; }

.identity h1 { font-family: '${fonts.monoBold}', monospace; line-height: 40px; word-spacing: 0; }
.identity .secondary { font-size: 13px; line-height: 18px; }
.area { padding-left: 24px; text-align: right; }
.figure { color: ${colors.primary}; font: 32px/40px '${fonts.displayHeavy}', sans-serif; }
.invalid .figure { color: ${colors.textSecondary}; }
.invalid h1 { color: ${colors.danger}; }
.warning div { padding: 7px 12px; border-width: 1px; border-style: solid; border-radius: 10px; }
.frame { position: relative; overflow: hidden; border-radius: 12px; }
.frame::after {
  content: ''; position: absolute; top: 0; right: 0; bottom: 0; left: 0;
  border: 1px solid ${colors.chipBorder}; border-radius: 12px;
}

.diagram svg { width: 100%; height: 100%; }

.field { display: flex; justify-content: space-between; padding-top: 3px; border-top: 1px solid ${colors.divider}; }
.risk { position: relative; padding: 7px 0 0 44px; border-top: 1px solid ${colors.divider}; }
.risk-detail { display: flow-root; padding-left: 44px; }
.risk-check { display: flex; justify-content: space-between; align-items: center; padding-top: 0; }
.tile { position: absolute; top: 7px; left: 0; width: 34px; height: 34px; padding: 8px; border-radius: 10px; }
.bar { height: 6px; margin-top: 4px; overflow: hidden; border-radius: 3px; background: ${colors.divider}; }
.bar div { height: 6px; min-width: 3px; border-radius: 3px; }

.legend { display: flex; flex-wrap: wrap; }
.legend div { display: flex; align-items: center; width: 50%; height: 22px; }
.legend svg { margin-right: 8px; }
.locator { position: relative; background: ${colors.field}; }
.credit { position: absolute; right: 8px; top: 3px; color: ${colors.textMuted}; font-size: 8px; }

.row {
  display: flex; align-items: center; padding: 0 8px; border-bottom: 1px solid ${colors.divider};
  font: 11.5px/16px '${fonts.mono}', monospace; word-spacing: 0;
}
.row span { flex: 1 1 0; text-align: right; }
.row span:first-child { flex: 0 0 52px; text-align: left; }
.row span:nth-child(5) { flex-grow: 1.25; }
.row.label { border: 0; border-radius: 6px; background: ${colors.background}; font-size: 10px; letter-spacing: 0.6px; }
`;

/** Renders the app icon, Android's adaptive icon and the splash image from one drawing. */
import { join } from 'node:path';

import { chromium } from '@playwright/test';

import { colors } from '@/theme';

import { findChromiumPath } from './chromium';

const OUTPUT_DIRECTORY = join(__dirname, '../apps/mobile/assets/images');
const SIZE_PX = 1024;
const VERTICES = [
  [-290, -150],
  [120, -280],
  [270, -60],
  [290, 170],
  [-150, 300],
];
const PIN_PATH =
  'M0 135C-30 85-100 35-100-35a100 100 0 0 1 200 0C100 35 30 85 0 135z M0-73a38 38 0 1 0 .1 0z';

function drawMark(color: string, scale: number): string {
  const corners = VERTICES.map(([x, y]) => `<circle cx="${x}" cy="${y}" r="46"/>`).join('');
  return `<g transform="scale(${scale})" fill="${color}">
    <polygon points="${VERTICES.join(' ')}" fill-opacity="0.16" stroke="${color}" stroke-width="30"/>
    ${corners}<path d="${PIN_PATH}" fill-rule="evenodd" transform="translate(20 0)"/></g>`;
}

const IMAGES = {
  icon: `<rect x="-512" y="-512" width="1024" height="1024" fill="${colors.primary}"/>${drawMark(colors.textOnPrimary, 1.05)}`,
  // Android masks everything outside the central 61% circle.
  'adaptive-icon': drawMark(colors.textOnPrimary, 0.74),
  splash: drawMark(colors.primary, 0.85),
};

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  const page = await browser.newPage({ viewport: { width: SIZE_PX, height: SIZE_PX } });
  for (const [name, drawing] of Object.entries(IMAGES)) {
    await page.setContent(
      `<body style="margin:0"><svg viewBox="-512 -512 1024 1024" display="block">${drawing}</svg>`,
    );
    await page.screenshot({
      path: join(OUTPUT_DIRECTORY, `${name}.png`),
      omitBackground: name !== 'icon',
    });
  }
  await browser.close();
}

void generateIcons();

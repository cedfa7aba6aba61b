import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { chromium, type Browser, type Page } from '@playwright/test';

import { embedFonts } from '@/utils/export/report/fonts';

import { findChromiumPath } from './chromium';

const FONT_DIRECTORY = join(__dirname, '../apps/mobile/assets/fonts');

export function launchChromium(): Promise<Browser> {
  return chromium.launch({ executablePath: findChromiumPath() });
}

/** Loads `html` with the report's fonts in a page that runs no script and makes no request. */
export async function openReportPage(browser: Browser, html: string): Promise<Page> {
  const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
  await page.route('**', (route) => route.abort());
  await page.setContent(
    await embedFonts(html, (family) => readFile(join(FONT_DIRECTORY, `${family}.ttf`), 'base64')),
  );
  return page;
}

/** Does in Node what expo-print does on a phone. */
export async function renderPdf(html: string): Promise<Buffer> {
  const browser = await launchChromium();
  try {
    const page = await openReportPage(browser, html);
    return await page.pdf({ format: 'Letter' });
  } finally {
    await browser.close();
  }
}

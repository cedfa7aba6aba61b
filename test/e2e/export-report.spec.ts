import { once } from 'node:events';
import { createServer } from 'node:http';

import { expect, test } from '@playwright/test';

import { getLocale } from '@/i18n';
import { createParcel } from '@/testing/fixtures';
import { createSubject, DEMANDING_SUBJECTS, MARKUP_TEXT, SHAPES } from '@/testing/shapes';
import { buildReportHtml } from '@/utils/export/report/document';

import { openReportPage, renderPdf } from '../../scripts/render-pdf';

const SUBJECTS = {
  ...Object.fromEntries(
    Object.entries(SHAPES).map(([name, parcel]) => [
      `the ${name} shape`,
      createSubject({ parcel }),
    ]),
  ),
  ...DEMANDING_SUBJECTS,
};

/** Runs in the page. Lists the text that leaves its block, and the blocks that leave their page. */
function listOverflows() {
  const TOLERANCE_PX = 2;
  const isOutside = (inner, outer) =>
    inner.left < outer.left - TOLERANCE_PX ||
    inner.right > outer.right + TOLERANCE_PX ||
    inner.bottom > outer.bottom + TOLERANCE_PX;
  const overflows = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const { parentElement, textContent } = walker.currentNode;
    if (textContent.trim() === '' || parentElement.matches('.truncated')) continue;
    const range = document.createRange();
    range.selectNodeContents(walker.currentNode);
    const containers = ['[style*="height"]', 'main', '.page'].map((selector) =>
      parentElement.closest(selector),
    );
    if (
      containers.some(
        (container) =>
          container && isOutside(range.getBoundingClientRect(), container.getBoundingClientRect()),
      )
    ) {
      overflows.push(textContent);
    }
  }
  return overflows;
}

let page;

async function openReport(browser, subject, language = 'en') {
  page = await openReportPage(browser, buildReportHtml(subject, getLocale(language)));
}

async function readReportText() {
  return (await page.locator('main').allInnerTexts()).join(' ').replace(/\s+/g, ' ');
}

test.describe('report', () => {
  test.afterEach(() => page.close());

  for (const [subjectName, subject] of Object.entries(SUBJECTS)) {
    for (const language of ['es', 'en']) {
      test(`clips no text for ${subjectName} in ${language}`, async ({ browser }) => {
        await openReport(browser, subject, language);
        expect(await page.evaluate(listOverflows)).toEqual([]);
      });
    }
  }

  test('keeps the whole of a text that spans pages', async ({ browser }) => {
    await openReport(browser, DEMANDING_SUBJECTS['very long texts']);
    const text = await readReportText();
    // Sixty in the references, and two in the municipality, which the subtitle repeats.
    expect(text.match(/CRUCE/g)).toHaveLength(64);
    expect(text).toContain('FIN');
  });

  test('lists every zone', async ({ browser }) => {
    await openReport(browser, DEMANDING_SUBJECTS['many zones']);
    expect(new Set((await readReportText()).match(/Zona \d+/g)).size).toBe(30);
  });

  test('lists every vertex once, in order', async ({ browser }) => {
    await openReport(browser, createSubject({ parcel: SHAPES['1,000 vertices'] }));
    const numbers = await page.locator('.row:not(.label) span:first-child').allTextContents();
    expect(numbers.map(Number)).toEqual(Array.from({ length: 1000 }, (_, index) => index + 1));
  });

  test('repeats the table header on each page of the table', async ({ browser }) => {
    await openReport(browser, createSubject({ parcel: SHAPES['1,000 vertices'] }));
    await expect(page.locator('.row.label')).toHaveCount((await page.locator('.page').count()) - 2);
  });

  test('marks every page of an annulled parcel', async ({ browser }) => {
    await openReport(browser, createSubject({ parcel: createParcel({ status: 'annulled' }) }));
    await expect(page.locator('header .status')).toHaveText(['Annulled', 'Annulled', 'Annulled']);
  });

  test('shows markup in source text as text', async ({ browser }) => {
    const parcel = createParcel({
      designation: null,
      parcelNumber: MARKUP_TEXT,
      municipality: MARKUP_TEXT,
    });
    await openReport(browser, createSubject({ parcel }));
    await expect(page.locator('b', { hasText: /^HIGÜEY$/ })).toHaveCount(0);
    await expect(page.locator('h1')).toHaveText(`Parcel ${MARKUP_TEXT}`);
  });
});

test('the PDF renderer requests nothing that the HTML refers to', async () => {
  const requestedPaths = [];
  const server = createServer((request, response) => {
    requestedPaths.push(request.url);
    response.end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const origin = `http://127.0.0.1:${server.address().port}`;
  await renderPdf(`<img src="${origin}/image"><iframe src="${origin}/frame"></iframe>`);
  server.close();
  expect(requestedPaths).toEqual([]);
});

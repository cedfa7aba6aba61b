import { expect, SAMPLES, scene } from '../support';
import { openExport } from '../support/exports';

const PRINT_ROUTE = '**/pdf';
const PAGE_IMAGE_ROUTE = '**/page?number=*';

async function waitForPreview(page, t, pageNumber = 1) {
  await expect(page.getByLabel(t('export.pageLabel', { pageNumber, pageCount: 3 }))).toBeVisible({
    timeout: 30_000,
  });
}

async function waitForSurroundings(page, t) {
  await expect(page.getByText(t('export.preview'), { exact: true })).toBeVisible();
  await expect(page.getByText(t('export.missingSurroundings'))).toBeHidden();
}

scene.beforeEach(({ app, user }) => app.open(user));

scene('export', { tag: '@main' }, async ({ page, t, capture }) => {
  await openExport(page, t, SAMPLES.protected);
  await waitForSurroundings(page, t);
  await waitForPreview(page, t);
  await capture('export-pdf');

  for (const pageNumber of [2, 3]) {
    await page.getByTestId('pdf-pages').evaluate((pages) => pages.scrollBy(pages.clientWidth, 0));
    await waitForPreview(page, t, pageNumber);
    await capture(`export-pdf-page-${pageNumber}`);
  }

  for (const format of ['DXF', 'KML', 'KMZ']) {
    await page.getByRole('radio', { name: format }).click();
    await capture(`export-${format.toLowerCase()}`);
  }

  await page.getByRole('button', { name: t('export.more.title') }).click();
  await capture('export-more');
});

scene('export building', async ({ page, t, capture }) => {
  await page.route(PRINT_ROUTE, () => undefined);
  await openExport(page, t, SAMPLES.protected);
  await waitForSurroundings(page, t);
  await capture('export-building');
});

scene('export failed', async ({ page, t, capture, consoleMonitor }) => {
  consoleMonitor.allow(/Export failed/);
  await page.route(PRINT_ROUTE, (route) => route.abort());
  await openExport(page, t, SAMPLES.protected);
  await waitForSurroundings(page, t);
  await expect(page.getByText(t('export.buildFailed'))).toBeVisible();
  await capture('export-failed');
});

scene('export preview failed', async ({ page, t, capture }) => {
  await page.route(PAGE_IMAGE_ROUTE, (route) => route.abort());
  await openExport(page, t, SAMPLES.protected);
  await waitForSurroundings(page, t);
  await expect(page.getByText(t('export.previewFailed'))).toBeVisible();
  await capture('export-preview-failed');
});

scene('export annulled', async ({ page, t, capture }) => {
  await openExport(page, t, SAMPLES.annulled);
  await waitForSurroundings(page, t);
  await waitForPreview(page, t);
  await capture('export-annulled');
});

scene('export without surroundings', async ({ page, t, capture }) => {
  await page.route('**/surroundings', (route) => route.abort());
  await openExport(page, t, SAMPLES.hole);
  await page.getByRole('radio', { name: 'DXF' }).click();
  await capture('export-without-surroundings');
});

import { readFile } from 'node:fs/promises';

import { listRingPositions } from '@/utils/diagram';

import { expect, expectAccessible, SAMPLES, test } from '../support';
import { getMaxDeviationM, listLayerRings, openExport, readExport } from '../support/exports';
import { addParcel, openList } from '../support/lists';

/** Presses a button that shares, which in the browser is a download, and returns the file's path. */
async function download(page, buttonName) {
  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', { name: buttonName, exact: true }).click();
  const file = await downloadEvent;
  const path = test.info().outputPath(file.suggestedFilename());
  await file.saveAs(path);
  return path;
}

async function shareFormat(page, format) {
  await page.getByRole('radio', { name: format }).click();
  return download(page, 'Share');
}

async function openWithSurroundings(page, t, sample) {
  const surroundingsResponse = page.waitForResponse('**/surroundings');
  await openExport(page, t, sample);
  await surroundingsResponse;
  await expect(page.getByText(t('export.missingSurroundings'))).toBeHidden();
}

test.beforeEach(({ app, user }) => app.open(user));

for (const sampleName of ['protected', 'hole', 'multipolygon', 'manyVertices']) {
  test(`acceptance 9: the DXF of the ${sampleName} sample sits at its UTM 19N coordinates`, async ({
    page,
    t,
    user,
  }) => {
    await openWithSurroundings(page, t, SAMPLES[sampleName]);
    const dxf = await readExport(await shareFormat(page, 'DXF'));

    const { parcel } = await user.lookUp(SAMPLES[sampleName]);
    expect(dxf.auditMessages).toEqual([]);
    expect(getMaxDeviationM(listLayerRings(dxf, 'PARCEL'), listRingPositions(parcel))).toBeLessThan(
      0.001,
    );
  });
}

test('the shared PDF has the risk and the surroundings', async ({ page, t }) => {
  await openWithSurroundings(page, t, SAMPLES.protected);
  const path = await shareFormat(page, 'PDF');
  const { pageTexts } = await readExport(path);
  expect(path).toMatch(/Lindero-401234567890\.pdf$/);
  expect(pageTexts[0]).toMatch(/Protected\s+—\s+25\.0%/);
  expect(pageTexts[1]).not.toMatch(/No\s+data/);
});

test('the preview pages through the PDF', async ({ page, t }) => {
  await openWithSurroundings(page, t, SAMPLES.protected);
  await expect(page.getByText('1 / 3')).toBeVisible();
  await page.getByTestId('pdf-pages').evaluate((pages) => pages.scroll(pages.scrollWidth, 0));
  await expect(page.getByText('3 / 3')).toBeVisible();
});

test('every format is built from the stored copy while the API is unreachable', async ({
  app,
  page,
  t,
}) => {
  await openWithSurroundings(page, t, SAMPLES.protected);
  await expect(page.getByText('1 / 3')).toBeVisible();
  await app.disconnectApi();
  await page.reload();

  expect((await readExport(await shareFormat(page, 'PDF'))).pageTexts).toHaveLength(3);
  expect(listLayerRings(await readExport(await shareFormat(page, 'DXF')), 'NEIGHBORS')).not.toEqual(
    [],
  );
  expect(await readExport(await shareFormat(page, 'KML'))).toHaveProperty(['Environmental zones']);
  expect(await readExport(await shareFormat(page, 'KMZ'))).toHaveProperty(['Environmental zones']);
});

test('the summary is shared as text with a map link', async ({ page, t }) => {
  await openExport(page, t, SAMPLES.protected);
  await page.getByRole('button', { name: 'More ways to share' }).click();
  const text = await readFile(await download(page, /Summary for chat/), 'utf8');
  expect(text).toContain('https://www.google.com/maps/search/');
});

test('Export passes the accessibility check', async ({ page, t }) => {
  await openWithSurroundings(page, t, SAMPLES.annulled);
  await expect(page.getByText('1 / 3')).toBeVisible();
  await expectAccessible(page);
});

test.describe('all saved parcels', () => {
  const savedSamples = [SAMPLES.protected, SAMPLES.hole];

  test.beforeEach(async ({ page, t }) => {
    for (const sample of savedSamples) await addParcel(page, t, sample, { isSaved: true });
    await openList(page, t, 'saved');
    await page.getByRole('button', { name: 'More options', exact: true }).click();
  });

  test('the DXF has every ring', async ({ page }) => {
    const dxf = await readExport(await download(page, /Export saved as DXF/));
    const vertexCounts = listLayerRings(dxf, 'PARCEL').map((ring) => ring.length);
    expect(vertexCounts.sort()).toEqual([4, 4, 5]);
  });

  test('the KML names every parcel', async ({ page }) => {
    const layers = await readExport(await download(page, /Export saved as KML/));
    const names = Object.values(layers)
      .flat()
      .map(({ name }) => name);
    expect(names).toEqual(
      expect.arrayContaining(savedSamples.map(({ designation }) => designation)),
    );
  });
});

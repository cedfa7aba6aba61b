import { expect, expectAccessible, SAMPLES, test } from '../support';
import { tapMap } from '../support/map';

test.beforeEach(({ app, user }) => app.open(user));

test('acceptance 8: a zone that covers 25% of a 1,000 m² parcel is on the risk card', async ({
  page,
}) => {
  await tapMap(page, SAMPLES.protected);
  await expect(page.getByText('1,000.00 m²')).toBeVisible();
  await expect(page.getByText('Protected — 25.0% · 250 m²')).toBeVisible();
});

const EXPECTED_TEXTS = {
  noZones: 'No protected, buffer or flood zone overlaps',
  annulled: 'Annulled parcel.',
  overlapping: 'Another parcel matches this query.',
  areaMismatch: 'Drawn area differs from official area',
  zeroArea: 'Drawn area',
  law1542: 'No positional designation',
  realAttributes: 'Central (based on the province)',
  markup: 'PEÑA & <B>HIGÜEY</B>, Distrito Nacional',
  manyVertices: 'Show more (488 sides left)',
};

for (const [sampleName, text] of Object.entries(EXPECTED_TEXTS)) {
  test(`the ${sampleName} sample shows "${text}"`, async ({ page }) => {
    await tapMap(page, SAMPLES[sampleName]);
    await expect(page.getByText(text, { exact: true })).toBeVisible();
  });
}

test('Parcel Detail passes the accessibility check', async ({ page }) => {
  await tapMap(page, SAMPLES.overlapping);
  await expect(page.getByText('Environmental risk')).toBeVisible();
  await expectAccessible(page);
});

import type { Page } from '@playwright/test';

import { API_URL, EMPTY_POINTS, expect, expectAccessible, SAMPLES, test } from '../support';
import { getMapCamera, getOutlines, moveMap, tapMap, waitForOutlines } from '../support/map';

const DETAIL_URL = /\/parcel\/[\w-]+$/;
const EXPECTED_FIELDS = [
  SAMPLES.protected.designation,
  '1,000.00 m²',
  'Protected — 25.0% · 250 m²',
  '110-REF-7',
  'Law 108-05',
  'Jun 15, 2018',
  'Mar 2, 2018',
  'Distrito Nacional',
  'Santo Domingo de Guzmán',
  'Cadastral district',
  'Section',
  'Location',
  'References',
  'Regional survey directorate',
  'Perimeter',
];

function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).first();
}

function recordLookups(page: Page) {
  const bodies: unknown[] = [];
  page.on('request', (request) => {
    if (request.method() === 'POST' && request.url() === `${API_URL}/parcels/lookup`) {
      bodies.push(request.postDataJSON());
    }
  });
  return bodies;
}

test('acceptance 1: a tap on a registered parcel shows all its fields and leaves 9 of 10', async ({
  app,
  user,
  page,
}) => {
  await app.open(user, '/parcels');
  await expect(page.getByText('Your looked-up parcels will appear here')).toBeVisible();
  await page.getByRole('tab', { name: 'Map' }).click();
  await expect(page.getByText('10 of 10 left')).toBeVisible();

  await tapMap(page, SAMPLES.protected);

  await expect(page).toHaveURL(DETAIL_URL);
  for (const expectedText of EXPECTED_FIELDS) {
    await expect(getVisibleText(page, expectedText)).toBeVisible();
  }
  await getButton(page, 'Back').click();
  await expect(page.getByText('9 of 10 left')).toBeVisible();
});

for (const zoom of [8, 18]) {
  test(`acceptance 7: a tap on the sea at zoom ${zoom} shows the outside message and is not counted`, async ({
    app,
    user,
    page,
  }) => {
    await app.open(user);
    await tapMap(page, EMPTY_POINTS.sea, zoom);

    await expect(page.getByText('Point is outside the Dominican Republic')).toBeVisible();
    await expect(page.getByText('10 of 10 left')).toBeVisible();
    expect((await user.getAccount()).quota.usedCount).toBe(0);
  });
}

test.describe('on the Map', () => {
  test.beforeEach(({ app, user }) => app.open(user));

  test('a tap from afar zooms in and queries only on "Look up here"', async ({ page }) => {
    const lookups = recordLookups(page);
    await tapMap(page, SAMPLES.protected, 15);
    await expect.poll(async () => (await getMapCamera(page)).zoom).toBe(18);
    expect(lookups).toEqual([]);

    await getButton(page, 'Look up here').click();
    await expect(getVisibleText(page, SAMPLES.protected.designation)).toBeVisible();
  });

  test('a double tap from afar spends no query', async ({ page }) => {
    const lookups = recordLookups(page);
    const { x, y } = await moveMap(page, SAMPLES.protected, 15);
    await page.mouse.dblclick(x, y, { delay: 80 });

    await expect(getButton(page, 'Look up here')).toBeVisible();
    expect(lookups).toEqual([]);
  });

  test('a drag moves the map and runs no lookup', async ({ page }) => {
    const lookups = recordLookups(page);
    const { x, y } = await moveMap(page, SAMPLES.protected);
    const { lon } = await getMapCamera(page);
    await page.mouse.move(x, y);
    await page.mouse.down();
    await page.mouse.move(x - 100, y, { steps: 5 });
    await page.mouse.up();

    await expect.poll(async () => (await getMapCamera(page)).lon).toBeGreaterThan(lon);
    expect(lookups).toEqual([]);
  });

  test('a tap on an outline runs exactly one lookup', async ({ page }) => {
    const lookups = recordLookups(page);
    await moveMap(page, SAMPLES.noZones);
    await waitForOutlines(page);
    await tapMap(page, SAMPLES.noZones);

    await expect(getVisibleText(page, SAMPLES.noZones.designation)).toBeVisible();
    expect(lookups).toHaveLength(1);
  });

  for (const name of ['street', 'insideHole'] as const) {
    test(`a tap on ${name} finds no parcel and is not counted`, async ({ page, user }) => {
      await tapMap(page, EMPTY_POINTS[name]);

      await expect(page.getByText('No registered parcel here')).toBeVisible();
      expect((await user.getAccount()).quota.usedCount).toBe(0);
    });
  }

  test('a downward swipe closes the sheet', async ({ page }) => {
    await tapMap(page, EMPTY_POINTS.sea);
    const sheet = page.getByTestId('lookup-sheet');
    await sheet.hover();
    const { x, y, width } = await sheet.boundingBox();
    await page.mouse.move(x + width / 2, y - 10);
    await page.mouse.down();
    await page.mouse.move(x + width / 2, y + 170, { steps: 8 });
    await page.mouse.up();

    await expect(sheet).toHaveCount(0);
  });

  test('Retry opens the parcel after a Registry error', async ({ page, sources }) => {
    await sources.setBehavior({ faults: { registry: 'error_body' } });
    await tapMap(page, SAMPLES.protected);
    await expect(page.getByText('Official source returned an error')).toBeVisible();

    await sources.setBehavior({});
    await getButton(page, 'Retry').click();
    await expect(getVisibleText(page, SAMPLES.protected.designation)).toBeVisible();
  });

  test("a stalled Registry times out at the server's deadline", async ({ page, sources }) => {
    test.slow();
    await sources.setBehavior({ faults: { registry: 'timeout' } });
    await tapMap(page, SAMPLES.protected);

    const message = page.getByText('Official source is not responding');
    await expect(message).toBeVisible({ timeout: 22_000 });
    await expect(page.getByText('10 of 10 left')).toBeVisible();
  });

  test('a result that arrives after Cancel is in History', async ({ page, sources }) => {
    await sources.setBehavior({ faults: { registry: 'timeout' } });
    await tapMap(page, SAMPLES.protected);
    await getButton(page, 'Cancel').click();
    await sources.setBehavior({});
    await expect(page.getByText('9 of 10 left')).toBeVisible();
    await expect(page).not.toHaveURL(DETAIL_URL);

    await page.getByRole('tab', { name: 'Parcels' }).click();
    await expect(getVisibleText(page, SAMPLES.protected.designation)).toBeVisible();
  });

  test('Retry opens the parcel when the connection returns', async ({ app, page }) => {
    await moveMap(page, SAMPLES.protected, 12);
    await app.disconnectApi();
    await tapMap(page, SAMPLES.protected);
    await expect(page.getByText('Connection needed to look up a parcel')).toBeVisible();

    app.reconnectApi();
    await getButton(page, 'Retry').click();
    await expect(getVisibleText(page, SAMPLES.protected.designation)).toBeVisible();
  });

  test('at the limit, a new parcel opens Plans', async ({ page, user }) => {
    await user.useQuota();
    await tapMap(page, SAMPLES.protected);

    await expect(page).toHaveURL(/\/plans\?reason=quota/);
  });

  test("at the limit, one of this month's parcels still opens", async ({ page, user }) => {
    await user.lookUp(SAMPLES.protected);
    await user.useQuota();
    await tapMap(page, SAMPLES.protected);

    await expect(getVisibleText(page, SAMPLES.protected.designation)).toBeVisible();
  });

  test('a saved parcel opens without a lookup', async ({ page }) => {
    await tapMap(page, SAMPLES.protected);
    await getButton(page, 'Save').click();
    await expect(getButton(page, 'Saved')).toBeVisible();
    await getButton(page, 'Back').click();
    const lookups = recordLookups(page);
    await tapMap(page, SAMPLES.protected);

    await expect(page).toHaveURL(DETAIL_URL);
    expect(lookups).toEqual([]);
  });

  test('a saved parcel opens from its marker', async ({ page }) => {
    await tapMap(page, SAMPLES.protected);
    await getButton(page, 'Save').click();
    await getButton(page, 'Back').click();
    await moveMap(page, SAMPLES.protected, 9);
    await getButton(page, `Saved parcel: ${SAMPLES.protected.designation}`).click();

    await expect(page).toHaveURL(DETAIL_URL);
  });

  test('a lookup works while outlines fail', async ({ page }) => {
    await page.route(`${API_URL}/map/outlines?*`, (route) =>
      route.fulfill({ status: 502, json: { code: 'source_unavailable' } }),
    );
    await moveMap(page, SAMPLES.protected);
    await expect(page.getByText('Outlines unavailable')).toBeVisible();

    await tapMap(page, SAMPLES.protected);
    await expect(page).toHaveURL(DETAIL_URL);
  });

  test('outlines load for the whole view at the farthest parcel zoom', async ({ page }) => {
    await moveMap(page, SAMPLES.protected, 17);

    await expect.poll(() => getOutlines(page).count()).toBeGreaterThan(200);
  });

  test('layer choices survive a restart', async ({ page }) => {
    await getButton(page, 'Map layers').click();
    await page.getByRole('radio', { name: 'Satellite' }).click();
    await page.getByRole('checkbox', { name: 'Environmental zones' }).click();
    await page.reload();

    await expect(page.getByRole('list', { name: 'Zone legend' })).toBeVisible();
    await getButton(page, 'Map layers').click();
    await expect(page.getByRole('radio', { name: 'Satellite' })).toBeChecked();
  });

  test('the sheet and the layers have no accessibility violation', async ({ page }) => {
    await tapMap(page, EMPTY_POINTS.sea, 8);
    await getButton(page, 'Close').hover();
    await expectAccessible(page);

    await getButton(page, 'Map layers').click();
    await page.getByRole('radio', { name: 'Satellite' }).click();
    await expectAccessible(page);
  });
});

test('the locate button finds the parcel under the device', async ({
  app,
  user,
  page,
  context,
}) => {
  const { lat, lon, designation } = SAMPLES.noZones;
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: lat, longitude: lon, accuracy: 5 });
  await app.open(user);
  await getButton(page, 'Which parcel am I on?').click();
  await expect(getVisibleText(page, 'GPS accuracy: ±5 m')).toBeVisible();

  await getButton(page, 'Look up this parcel').click();
  await expect(getVisibleText(page, designation)).toBeVisible();
});

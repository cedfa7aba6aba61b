import type { Page } from '@playwright/test';

import { API_URL, createEmail, expect, expectAccessible, SAMPLES, test } from '../support';
import { getMapCamera } from '../support/map';
import { enterSearchText, getSearchField, getSearchTab } from '../support/search';

const { designation, lat, lon } = SAMPLES.protected;
const PIN_LINK = `https://maps.google.com/?q=${lat},${lon}`;

function getSubmit(page: Page) {
  return page.getByRole('button', { name: 'Look up parcel' });
}

function recordLookups(page: Page) {
  const requests = [];
  page.on('request', (request) => {
    if (request.url() === `${API_URL}/parcels/lookup`) requests.push(request);
  });
  return requests;
}

async function expectSampleParcel(page: Page) {
  await expect(page).toHaveURL(/\/parcel\//);
  await expect(page.getByText('Protected — 25.0% · 250 m²')).toBeVisible();
}

async function expectMapCenter(page: Page, center) {
  await expect
    .poll(() => getMapCamera(page))
    .toMatchObject({ lat: expect.closeTo(center.lat, 2), lon: expect.closeTo(center.lon, 2) });
}

test('acceptance 3: at the quota limit, a new designation opens Plans with no request', async ({
  app,
  user,
  page,
  t,
}) => {
  await user.useQuota();
  await app.open(user, '/search');
  const lookups = recordLookups(page);
  await enterSearchText(page, t, 'designation', designation);
  await getSubmit(page).click();
  await expect(page).toHaveURL('/plans?reason=quota');
  expect(lookups).toHaveLength(0);
});

test.describe('on Search', () => {
  test.beforeEach(({ app, user }) => app.open(user, '/search'));

  test('acceptance 4: 11 digits show "Enter 12 digits" and disable Submit', async ({ page, t }) => {
    await getSearchTab(page, t, 'designation').click();
    await getSearchField(page, t, 'designation').pressSequentially(designation.slice(0, 11));
    await expect(page.getByText('Enter 12 digits', { exact: true })).toBeVisible();
    await expect(getSubmit(page)).toBeDisabled();
  });

  test('acceptance 5: UTM 402000, 2042000 centers on Santo Domingo and opens the parcel', async ({
    page,
    t,
  }) => {
    await enterSearchText(page, t, 'utm', '402000');
    await getSearchField(page, t, 'northing').fill('2042000');
    await expect(page.getByText('Near Santo Domingo')).toBeVisible();
    await getSubmit(page).click();
    await expectSampleParcel(page);
    await page.getByRole('button', { name: 'Back' }).click();
    await expectMapCenter(page, SAMPLES.protected);
  });

  test('acceptance 6: a link without coordinates says so', async ({ page, context, t }) => {
    await context.grantPermissions(['clipboard-read', 'clipboard-write']);
    await page.evaluate(() => navigator.clipboard.writeText('https://maps.apple.com/?q=Moca'));
    await getSearchTab(page, t, 'link').click();
    await page.getByRole('button', { name: 'Paste' }).click();
    await expect(page.getByText('No coordinates in this link', { exact: true })).toBeVisible();
    await expect(getSubmit(page)).toBeDisabled();
  });

  test('a short link opens its parcel', async ({ page, t }) => {
    await enterSearchText(page, t, 'coords', 'Mira: https://goo.gl/maps/LinderoTwoHops.');
    await getSubmit(page).click();
    await expectSampleParcel(page);
  });

  test('a short link to a name explains how to share a pin', async ({ page, t }) => {
    await enterSearchText(page, t, 'link', 'https://maps.app.goo.gl/LinderoNoCoordinates');
    await expect(page.getByText('No coordinates in this link')).toBeVisible();
    await expect(page.getByText('Share a dropped pin')).toBeVisible();
  });

  test('a viewport link shows the map and runs no query', async ({ page, t }) => {
    const lookups = recordLookups(page);
    await enterSearchText(page, t, 'link', `https://www.google.com/maps/@${lat},${lon},17z`);
    await page.getByRole('button', { name: 'Show on the map' }).click();
    await expect(page.getByText('This point is approximate')).toBeVisible();
    await expectMapCenter(page, SAMPLES.protected);
    expect(lookups).toHaveLength(0);
  });

  test('every tab is accessible', async ({ page, t }) => {
    const texts = {
      coords: '69.9281, 18.4660',
      link: 'waze.com/ul?q=Moca',
      designation: 'Parcela 214-B',
      utm: '402000 2042000',
    };
    for (const [method, text] of Object.entries(texts)) {
      await enterSearchText(page, t, method, text);
      await expectAccessible(page);
    }
  });
});

test('a share closes the open screen and prefills Search without a query', async ({
  app,
  user,
  page,
  t,
}) => {
  await app.open(user, '/places');
  const lookups = recordLookups(page);
  await expect(page.getByLabel('Place name')).toBeVisible();
  await page.evaluate((text) => globalThis.shareToLindero(text), `Solar ${PIN_LINK}`);
  await expect(getSearchField(page, t, 'link')).toHaveValue(`Solar ${PIN_LINK}`);
  await expect(getSubmit(page)).toBeEnabled();
  expect(lookups).toHaveLength(0);
});

test('a search link survives sign-in', async ({ page, inbox, t }) => {
  const email = createEmail();
  await page.goto(`/search?q=${encodeURIComponent(PIN_LINK)}`);
  await page.getByLabel('E-mail address').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('6-digit code').fill(await inbox.getSignInCode(email));
  await expect(getSearchField(page, t, 'link')).toHaveValue(PIN_LINK);
});

test('a place moves the map while offline', async ({ app, user, page }) => {
  await app.open(user);
  await page.getByRole('button', { name: 'Search for a place' }).click();
  await app.disconnectApi();
  await page.getByLabel('Place name').fill('higuey');
  await expectAccessible(page);
  await page.getByRole('button', { name: /Higüey.*La Altagracia/ }).click();
  await expectMapCenter(page, { lat: 18.615, lon: -68.708 });
});

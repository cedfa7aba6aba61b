import type { Page } from '@playwright/test';

import { API_URL, EMPTY_POINTS, expect, SAMPLES, scene } from '../support';
import { failLookups, moveMap, tapMap, waitForOutlines } from '../support/map';

const { lat: latitude, lon: longitude } = SAMPLES.noZones;

function getSheet(page: Page) {
  return page.getByTestId('lookup-sheet');
}

scene('map', { tag: '@main' }, async ({ app, user, page, t, sources, capture }) => {
  await user.useQuota(7);
  await app.open(user);
  await expect(page.getByText(t('map.hint.farTitle'))).toBeVisible();
  await capture('map-country');

  await moveMap(page, SAMPLES.protected);
  await waitForOutlines(page);
  await capture('map-outlines');

  await tapMap(page, SAMPLES.protected, 12);
  await waitForOutlines(page);
  await capture('map-offer');

  await sources.setBehavior({ faults: { registry: 'timeout' } });
  await page.getByRole('button', { name: t('lookup.lookUpHere') }).click();
  await capture('map-loading');

  await page.getByRole('button', { name: t('common.cancel') }).click();
  await sources.setBehavior({});
  await expect(page.getByText(t('lookup.lateResult'))).toBeVisible();
  await capture('map-late-result');
});

scene('map layers', { tag: '@main' }, async ({ app, user, page, t, capture }) => {
  await page.route(`${API_URL}/map/zones?*`, async (route) => {
    const response = await route.fetch();
    const { bounds, zones } = await response.json();
    const checkedZoneTypes = ['protected', 'buffer'];
    const checkedZones = zones.filter(({ zoneType }) => checkedZoneTypes.includes(zoneType));
    await route.fulfill({ response, json: { bounds, zones: checkedZones, checkedZoneTypes } });
  });
  await app.open(user);
  await moveMap(page, SAMPLES.protected);
  await waitForOutlines(page);
  await page.getByRole('button', { name: t('map.layers.title') }).click();
  await page.getByRole('checkbox', { name: t('map.layers.zones') }).click();
  await expect(page.getByRole('dialog').getByRole('list')).toBeVisible();
  await capture('map-layers');

  await page.getByRole('radio', { name: t('map.layers.satellite') }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('common.close') })
    .click();
  await capture('map-satellite-zones');

  await moveMap(page, SAMPLES.protected, 8);
  await capture('map-satellite-region');
});

scene('map without a parcel', { tag: '@main' }, async ({ app, user, page, t, capture }) => {
  await app.open(user);
  await tapMap(page, EMPTY_POINTS.sea, 8);
  await expect(page.getByText(t('lookup.failure.outside'))).toBeVisible();
  await capture('map-outside');

  await tapMap(page, EMPTY_POINTS.street);
  await expect(page.getByText(t('lookup.failure.noParcel'))).toBeVisible();
  await waitForOutlines(page);
  await capture('map-not-found');
});

for (const [code, status] of [
  ['source_timeout', 504],
  ['source_unavailable', 502],
  ['rate_limited', 429],
  ['service_unavailable', 503],
  ['unauthorized', 401],
] as const) {
  scene(`map ${code}`, async ({ app, user, page, t, capture }) => {
    await failLookups(page, status, code);
    await app.open(user);
    await moveMap(page, SAMPLES.protected);
    await waitForOutlines(page);
    await tapMap(page, SAMPLES.protected);
    await expect(getSheet(page).getByRole('button', { name: t('common.close') })).toBeVisible();
    await capture(`map-${code.replace('_', '-')}`);
  });
}

scene('map offline', async ({ app, user, page, t, capture }) => {
  await app.open(user);
  await moveMap(page, SAMPLES.protected);
  await waitForOutlines(page);
  await app.disconnectApi();
  await tapMap(page, SAMPLES.protected);
  await expect(page.getByText(t('lookup.failure.offline'))).toBeVisible();
  await capture('map-offline');
});

scene('map quota exhausted', { tag: '@main' }, async ({ app, user, page, t, capture }) => {
  await user.useQuota();
  await app.open(user);
  await expect(page.getByText(t('map.quota.exhaustedTitle'))).toBeVisible();
  await capture('map-quota-exhausted');
});

scene('map location', { tag: '@main' }, async ({ app, user, page, context, t, capture }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude, longitude, accuracy: 45 });
  await app.open(user);
  await page.getByRole('button', { name: t('map.locate') }).click();
  await waitForOutlines(page);
  await capture('map-location-poor');

  await context.setGeolocation({ latitude, longitude, accuracy: 6 });
  // A page keeps its first position.
  await page.reload();
  await page.getByRole('button', { name: t('map.locate') }).click();
  await waitForOutlines(page);
  await expect(page.getByRole('button', { name: t('lookup.location.lookUp') })).toBeVisible();
  await capture('map-location');
});

scene('map location unavailable', async ({ app, user, page, context, t, capture }) => {
  await context.grantPermissions(['geolocation']);
  await page.clock.install();
  await app.open(user);
  await page.evaluate(() => {
    navigator.geolocation.getCurrentPosition = () => undefined;
  });
  await page.getByRole('button', { name: t('map.locate') }).click();
  await expect(page.getByText(t('lookup.location.locating'))).toBeVisible();
  await capture('map-locating');

  await page.clock.fastForward('00:30');
  await expect(page.getByText(t('lookup.location.failedTitle'))).toBeVisible();
  await capture('map-location-failed');
});

scene('map location denied', async ({ app, user, page, t, capture }) => {
  await app.open(user);
  await page.getByRole('button', { name: t('map.locate') }).click();
  await expect(page.getByText(t('lookup.location.deniedTitle'))).toBeVisible();
  await capture('map-location-denied');
});

scene('map saved parcels', async ({ app, user, page, t, capture }) => {
  await app.open(user);
  for (const point of [SAMPLES.hole, SAMPLES.annulled, SAMPLES.protected]) {
    await tapMap(page, point);
    await page.getByRole('button', { name: t('parcel.actions.save'), exact: true }).click();
    await page.getByRole('button', { name: t('common.back') }).click();
  }
  await moveMap(page, SAMPLES.protected, 17);
  await waitForOutlines(page);
  await capture('map-saved');

  await moveMap(page, SAMPLES.protected, 16);
  await capture('map-saved-markers');
});

scene('approximate point', async ({ app, user, page, t, capture }) => {
  await app.open(user, '/search?q=18.466,-69.928');
  await page.getByRole('button', { name: t('search.showOnMap') }).click();
  await expect(page.getByText(t('lookup.offer.approximate.title'))).toBeVisible();
  await waitForOutlines(page);
  await capture('map-approximate');
});

scene('parcel inside a saved one', async ({ app, user, page, t, capture }) => {
  await app.open(user);
  await tapMap(page, SAMPLES.overlapping);
  await page.getByRole('button', { name: t('parcel.status.approved') }).click();
  await page.getByRole('button', { name: t('parcel.actions.save'), exact: true }).click();
  await expect(page.getByText(t('parcels.saved.added'))).toBeVisible();
  await page.goto('/');
  await moveMap(page, SAMPLES.overlapping);
  await waitForOutlines(page);
  await tapMap(page, SAMPLES.overlapping);
  await expect(page.getByText(t('lookup.offer.saved_overlap.title'))).toBeVisible();
  await capture('map-saved-overlap');
});

import { API_URL, expect, SAMPLES, scene } from '../support';
import { tapMap } from '../support/map';

scene('parcel detail', { tag: '@main' }, async ({ app, user, page, t, capture }) => {
  await app.open(user);
  const surroundings = page.waitForResponse('**/surroundings');
  await tapMap(page, SAMPLES.protected);
  await surroundings;
  await capture('detail');
  await capture('detail-full', { isFullLength: true });

  await page.getByText(t('parcel.disclaimerTitle')).scrollIntoViewIfNeeded();
  await capture('detail-scrolled');

  await page.getByRole('button', { name: t('parcel.actions.expandMap') }).click();
  await capture('detail-map');
});

const VARIANTS = {
  'all-zones': SAMPLES.allZones,
  'no-zones': SAMPLES.noZones,
  annulled: SAMPLES.annulled,
  overlapping: SAMPLES.overlapping,
  'law-1542': SAMPLES.law1542,
  'area-mismatch': SAMPLES.areaMismatch,
  'drawn-area': SAMPLES.zeroArea,
  'not-reported': SAMPLES.realAttributes,
  'long-text': SAMPLES.markup,
  hole: SAMPLES.hole,
  multipolygon: SAMPLES.multipolygon,
  'many-vertices': SAMPLES.manyVertices,
};

scene('parcel detail variants', async ({ app, user, page, t, capture }) => {
  scene.slow();
  await user.grantPlan('basic');
  await app.open(user);
  for (const [name, sample] of Object.entries(VARIANTS)) {
    await tapMap(page, sample);
    await expect(page.getByText(t('parcel.risk.title'))).toBeVisible();
    await capture(`detail-${name}`, { isFullLength: true });
    await page.getByRole('button', { name: t('common.back') }).click();
  }
});

const RISK_VARIANTS = {
  'risk-unavailable': () => null,
  'risk-partly-checked': (risk) => ({ ...risk, checkedZoneTypes: ['protected', 'buffer'] }),
};

for (const [name, changeRisk] of Object.entries(RISK_VARIANTS)) {
  scene(`parcel detail ${name}`, async ({ app, user, page, t, capture }) => {
    await page.route(`${API_URL}/parcels/lookup`, async (route) => {
      const response = await route.fetch();
      const lookup = await response.json();
      await route.fulfill({ response, json: { ...lookup, risk: changeRisk(lookup.risk) } });
    });
    await app.open(user);
    await tapMap(page, SAMPLES.protected);
    await expect(page.getByText(t('parcel.risk.title'))).toBeVisible();
    await capture(`detail-${name}`, { isFullLength: true });
  });
}

scene('parcel detail without a snapshot', async ({ app, user, page, t, sources, capture }) => {
  const { parcel } = await user.lookUp(SAMPLES.protected);
  await sources.setBehavior({ faults: { registry: 'timeout' } });
  await app.open(user, `/parcel/${parcel.id}`);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('detail-loading');

  await sources.setBehavior({ faults: { registry: 'error_body' } });
  await page.reload();
  await expect(page.getByText(t('parcel.missing.title'))).toBeVisible();
  await capture('detail-missing');
});

scene('parcel detail after a refresh', async ({ app, user, page, t, sources, capture }) => {
  const { designation } = SAMPLES.protected;
  await app.open(user);
  await tapMap(page, SAMPLES.protected);
  await page.waitForResponse('**/surroundings');

  await app.disconnectApi();
  await page.reload();
  await expect(page.getByText(t('parcel.notices.savedCopy'))).toBeVisible();
  await capture('detail-saved-copy');
  app.reconnectApi();

  await sources.changeParcel(designation, { areaM2: 980 });
  await page.reload();
  await expect(page.getByText(t('parcel.notices.changedTitle'))).toBeVisible();
  await capture('detail-changed');

  await sources.changeParcel(designation, { isRemoved: true });
  await page.reload();
  await expect(page.getByText(t('parcel.notices.goneTitle'))).toBeVisible();
  await capture('detail-gone');
});

scene('render error', async ({ app, user, page, t, consoleMonitor, capture }) => {
  consoleMonitor.allow(/TypeError/);
  await page.route(`${API_URL}/parcels/lookup`, async (route) => {
    const response = await route.fetch();
    const lookup = await response.json();
    await route.fulfill({
      response,
      json: { ...lookup, parcel: { ...lookup.parcel, sides: null } },
    });
  });
  await app.open(user);
  await tapMap(page, SAMPLES.protected);
  await expect(page.getByText(t('common.crash.title'))).toBeVisible();
  await capture('crash');

  await page.getByRole('button', { name: t('common.goToMap') }).click();
  await expect(page.getByRole('tab', { name: t('common.tabs.map') })).toBeVisible();
});

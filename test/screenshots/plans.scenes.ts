import { API_URL, expect, SAMPLES, scene } from '../support';
import { setFakeBillingOutcome } from '../support/account';
import { tapMap } from '../support/map';

const SYNC_URL = `${API_URL}/entitlements/sync`;

scene('plans at the quota limit', { tag: '@main' }, async ({ app, user, page, t, capture }) => {
  await user.useQuota();
  await app.open(user);
  await tapMap(page, SAMPLES.protected);
  await expect(page.getByRole('radiogroup', { name: t('plans.title') })).toBeVisible();
  await capture('plans-quota');

  await page.route(SYNC_URL, async (route) => {
    await capture('plans-purchasing');
    await route.continue();
  });
  const plan = t('common.plans.professional');
  await page.getByRole('button', { name: t('plans.actions.subscribe', { plan }) }).click();
  await expect(page.getByText(t('plans.activated.continueQuery'))).toBeVisible();
  await capture('plans-activated');
});

scene('plans for a subscriber', async ({ app, user, page, t, capture }) => {
  await user.grantPlan('basic');
  await app.open(user, '/plans?reason=jurisdiction');
  await expect(page.getByText(t('plans.reasons.jurisdiction.title'))).toBeVisible();
  await capture('plans-jurisdiction');

  await page.getByRole('radio').nth(1).click();
  await capture('plans-current');

  await page.getByRole('radio').first().click();
  await capture('plans-downgrade');
});

scene('purchase outcomes', async ({ app, user, page, t, capture }) => {
  const plan = t('common.plans.professional');
  const subscribeButton = page.getByRole('button', {
    name: t('plans.actions.subscribe', { plan }),
  });
  await app.open(user, '/plans');
  await page.getByRole('button', { name: t('plans.actions.restore') }).click();
  await capture('plans-nothing-to-restore');

  for (const outcome of ['cancelled', 'failed', 'pending'] as const) {
    await setFakeBillingOutcome(page, outcome);
    await subscribeButton.click();
    await capture(`plans-${outcome}`);
  }

  await page.route(SYNC_URL, (route) => route.abort());
  await page.getByRole('button', { name: t('plans.actions.checkPayment') }).click();
  await capture('plans-unsynced');

  await page.route(SYNC_URL, (route) =>
    route.continue({ postData: { receipt: 'not-a-store-receipt' } }),
  );
  await page.getByRole('button', { name: t('plans.actions.activate') }).click();
  await capture('plans-rejected');
});

scene('plans without prices', { tag: '@main' }, async ({ app, user, page, t, capture }) => {
  await app.open(user, '/account');
  for (const outcome of ['unavailable', 'failed'] as const) {
    await setFakeBillingOutcome(page, outcome);
    await page.getByText(t('account.quota.viewPlans')).click();
    await capture(`plans-prices-${outcome}`);
    await page.getByRole('button', { name: t('common.back'), exact: true }).click();
  }
});

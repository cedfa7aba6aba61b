import { API_URL, expect, expectAccessible, SAMPLES, test } from '../support';
import { setFakeBillingOutcome } from '../support/account';
import { tapMap } from '../support/map';

const SUBSCRIBE = { name: 'Subscribe to Professional' };
const LOCK = { name: 'Requires the Professional plan' };
const SYNC_URL = `${API_URL}/entitlements/sync`;

test('acceptance 10: Jurisdiction documents opens Plans on Basic', async ({ app, page, user }) => {
  await user.grantPlan('basic');
  await app.open(user);
  await tapMap(page, SAMPLES.protected);

  await page.getByRole('button', { name: 'Jurisdiction documents' }).click();

  await expect(page.getByRole('heading', { name: 'Plans' })).toBeVisible();
  await expect(page.getByText('Titles and plans come with Professional.')).toBeVisible();
  await expect(page.getByRole('radio', { name: /^Basic/ })).toContainText('Your plan');
});

test('an upgrade continues to the documents of the same parcel', async ({ app, page, user }) => {
  await app.open(user);
  await tapMap(page, SAMPLES.protected);
  await page.getByRole('button', { name: 'Jurisdiction documents' }).click();

  await page.getByRole('button', SUBSCRIBE).click();
  await page.getByRole('button', { name: 'Open the Jurisdiction' }).click();

  await expect(page).toHaveURL(`/jurisdiction?designation=${SAMPLES.protected.designation}`);
});

test('an upgrade at the quota limit continues the query', async ({ app, page, user }) => {
  await user.useQuota();
  await app.open(user);
  await tapMap(page, SAMPLES.protected);
  await expect(page.getByText(/You have used your 10 queries/)).toBeVisible();

  await page.getByRole('radio', { name: /^Basic/ }).click();
  await page.getByRole('button', { name: 'Subscribe to Basic' }).click();
  await page.getByRole('button', { name: 'Continue the query' }).click();

  await expect(page).toHaveURL(/\/parcel\//);
  expect((await user.getAccount()).quota).toMatchObject({ usedCount: 11, monthlyLimit: 150 });
});

test('a cancelled purchase leaves the plan unchanged', async ({ app, page, user }) => {
  await app.open(user, '/plans');
  await setFakeBillingOutcome(page, 'cancelled');

  await page.getByRole('button', SUBSCRIBE).click();

  await expect(page.getByText('You cancelled the purchase.')).toBeVisible();
  expect((await user.getAccount()).entitlement.effectivePlan).toBe('free');
});

test('a pending purchase is activated once it is paid', async ({ app, page, user }) => {
  await app.open(user, '/plans');
  await setFakeBillingOutcome(page, 'pending');
  await page.getByRole('button', SUBSCRIBE).click();
  await expect(page.getByText('The store has not confirmed the payment yet.')).toBeVisible();

  await page.getByRole('button', { name: 'Check the payment' }).click();

  await expect(page.getByText('You are on Professional')).toBeVisible();
});

test('a purchase whose sync fails is activated after a restart', async ({ app, page, user }) => {
  await app.open(user, '/plans');
  await page.route(SYNC_URL, (route) => route.abort());
  await page.getByRole('button', SUBSCRIBE).click();
  await expect(page.getByText('Your purchase is saved but not active yet.')).toBeVisible();

  await page.goto('about:blank');
  await page.unroute(SYNC_URL);
  await page.goto('/account');

  await expect(page.getByText('Unlimited')).toBeVisible();
  expect((await user.getAccount()).entitlement.effectivePlan).toBe('professional');
});

test('an upgrade on another device unlocks the app live', async ({ app, page, user }) => {
  await app.open(user, '/account');
  await expect(page.getByRole('img', LOCK)).toBeVisible();

  await user.grantPlan('professional');

  await expect(page.getByRole('img', LOCK)).toBeHidden();
});

test('a downgrade locks the app live', async ({ app, page, user }) => {
  await user.grantPlan('professional');
  await app.open(user, '/account');
  await expect(page.getByText('Unlimited')).toBeVisible();

  await user.grantPlan('professional', 'expired');

  await expect(page.getByText('Your Professional plan has expired.')).toBeVisible();
  await expect(page.getByRole('img', LOCK)).toBeVisible();
});

test('a subscription ended in the store returns to Free', async ({ app, page, user }) => {
  await app.open(user, '/plans');
  await page.getByRole('button', SUBSCRIBE).click();
  await expect(page.getByText('You are on Professional')).toBeVisible();
  await page.reload();

  await page.getByRole('button', { name: 'Manage or cancel' }).click();
  await page.getByRole('button', { name: 'Restore purchases' }).click();

  await expect(page.getByRole('radio', { name: /^Free/ })).toContainText('Your plan');
});

test('a downgrade keeps History', async ({ app, page, user }) => {
  await user.grantPlan('professional');
  await app.open(user);
  await tapMap(page, SAMPLES.protected);
  await expect(page).toHaveURL(/\/parcel\//);
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Account' }).click();

  await user.grantPlan('professional', 'expired');
  await expect(page.getByText('9 left of 10')).toBeVisible();
  await page.getByRole('tab', { name: 'Parcels' }).click();

  await expect(page.getByRole('button', { name: /401234567890/ }).first()).toBeVisible();
});

test('Plans meets WCAG AA', async ({ app, page, user }) => {
  await app.open(user, '/plans?reason=jurisdiction');
  await expect(page.getByRole('button', SUBSCRIBE)).toBeEnabled();

  await expectAccessible(page);
});

import { API_URL, createEmail, expect, scene } from '../support';

scene('sign-in', { tag: '@main' }, async ({ page, t, capture }) => {
  await page.goto('/');
  await expect(page.getByText(t('auth.title'))).toBeVisible();
  await capture('sign-in');

  await page.getByLabel(t('auth.emailLabel')).fill(createEmail());
  await page.getByRole('button', { name: t('auth.sendCode') }).click();
  await page.getByLabel(t('auth.codeLabel')).fill('482');
  await capture('sign-in-code');
});

scene('sign-in errors', async ({ app, page, t, capture }) => {
  async function submitEmail(email: string, expectedMessage: string) {
    await page.getByLabel(t('auth.emailLabel')).fill(email);
    await page.getByRole('button', { name: t('auth.sendCode') }).click();
    await expect(page.getByText(expectedMessage)).toBeVisible();
  }

  await page.goto('/');
  await submitEmail('maria@ejemplo', t('errors.invalid_email'));
  await capture('sign-in-invalid-email');

  await submitEmail(`undeliverable.${createEmail()}`, t('errors.email_delivery_failed'));
  await capture('sign-in-delivery-failed');

  await app.disconnectApi();
  await submitEmail(createEmail(), t('auth.offline'));
  await capture('sign-in-offline');
  app.reconnectApi();

  await submitEmail(createEmail(), t('auth.codeTitle'));
  await page.getByLabel(t('auth.codeLabel')).fill('000000');
  await expect(page.getByText(t('errors.invalid_code'))).toBeVisible();
  await capture('sign-in-wrong-code');

  await page.getByRole('button', { name: t('auth.changeEmail') }).click();
  await page.route(`${API_URL}/auth/code`, (route) =>
    route.fulfill({ status: 429, json: { code: 'rate_limited' } }),
  );
  await submitEmail(createEmail(), t('errors.rate_limited'));
  await capture('sign-in-rate-limited');
});

scene('expired session', async ({ app, user, page, t, capture }) => {
  await app.open(user, '/parcels');
  await expect(page.getByRole('tab', { name: t('common.tabs.map') })).toBeVisible();
  await user.callApi('POST', '/auth/sign-out');
  await expect(page.getByText(t('common.expiredBanner'))).toBeVisible();
  await capture('session-expired');

  await page.getByRole('button', { name: t('common.signInAgain') }).click();
  await expect(page.getByText(t('auth.expiredTitle'))).toBeVisible();
  await capture('sign-in-expired');
});

scene('not found', async ({ app, user, page, t, capture }) => {
  await app.open(user, '/no-such-screen');
  await expect(page.getByText(t('common.notFound.title'))).toBeVisible();
  await capture('not-found');
});

import { expect, scene } from '../support';

scene('account', { tag: '@main' }, async ({ app, user, page, t, capture }) => {
  await user.useQuota(7);
  await app.open(user, '/account');
  await expect(page.getByText(user.email)).toBeVisible();
  await capture('account-free');

  await user.grantPlan('basic');
  await expect(page.getByText(t('common.plans.basic'))).toBeVisible();
  await capture('account-basic', { isFullLength: true });

  await page.getByRole('button', { name: t('account.deletion.action') }).click();
  await capture('account-delete');
});

scene('account plan states', async ({ app, user, page, t, capture }) => {
  await user.useQuota();
  await app.open(user, '/account');
  await expect(page.getByText(user.email)).toBeVisible();
  await capture('account-exhausted');

  await user.grantPlan('professional');
  await expect(page.getByText(t('account.quota.unlimited'))).toBeVisible();
  await capture('account-unlimited');

  for (const status of ['grace', 'expired'] as const) {
    await user.grantPlan('professional', status);
    await expect(page.getByRole('button', { name: t(`account.${status}.action`) })).toBeVisible();
    await capture(`account-${status}`);
  }
});

scene('account offline', async ({ app, user, page, t, capture }) => {
  await app.open(user, '/account');
  await expect(page.getByText(user.email)).toBeVisible();
  await app.disconnectApi();
  await page.reload();
  await expect(page.getByText(t('account.quota.offline'))).toBeVisible();
  await capture('account-offline');

  await page.getByRole('button', { name: t('account.signOut.action') }).click();
  await capture('account-sign-out');
  await page.getByRole('button', { name: t('common.cancel') }).click();

  await page.getByRole('button', { name: t('account.deletion.action') }).click();
  const confirmButton = page.getByRole('button', { name: t('account.deletion.confirm') });
  await expect(confirmButton).toBeInViewport({ ratio: 1 });
  await confirmButton.click();
  await expect(page.getByText(t('account.deletion.failed'))).toBeVisible();
  await capture('account-delete-failed');
});

scene('language', async ({ app, user, page, capture }) => {
  await app.open(user, '/language');
  await expect(page.getByRole('radiogroup')).toBeVisible();
  await capture('language');

  await app.disconnectApi();
  await page.getByRole('radio', { checked: false }).click();
  await capture('language-unsent');
});

scene('sources', { tag: '@main' }, async ({ app, user, page, t, capture }) => {
  await app.open(user, '/sources');
  await expect(page.getByText(t('sources.disclaimer.title'))).toBeVisible();
  await capture('sources', { isFullLength: true });
});

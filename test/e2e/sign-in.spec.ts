import type { Page } from '@playwright/test';

import { createEmail, expect, expectAccessible, test } from '../support';

async function requestCode(page: Page, email: string) {
  await page.getByLabel('E-mail address').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
}

test.beforeEach(({ page }) => page.goto('/'));

test('the e-mailed code opens the Map, also after a restart', async ({ page, inbox }) => {
  const email = createEmail();
  await requestCode(page, email);
  await page.getByLabel('6-digit code').fill(await inbox.getSignInCode(email));
  await expect(page.getByText('10 of 10 left')).toBeVisible();

  await page.reload();
  await expect(page.getByText('10 of 10 left')).toBeVisible();
});

test('a wrong code is refused', async ({ page, inbox }) => {
  const email = createEmail();
  await requestCode(page, email);
  const wrongCode = (await inbox.getSignInCode(email)) === '000000' ? '111111' : '000000';
  await page.getByLabel('6-digit code').fill(wrongCode);
  await expect(page.getByText('The code is wrong or has expired.')).toBeVisible();
});

test('a failed delivery is reported', async ({ page }) => {
  await requestCode(page, `undeliverable.${createEmail()}`);
  await expect(page.getByText('We could not send the e-mail.')).toBeVisible();
});

test('sign-in asks for a connection when the API is unreachable', async ({ page, app }) => {
  await app.disconnectApi();
  await requestCode(page, createEmail());
  await expect(page.getByText('Connection needed to sign in')).toBeVisible();
});

test('a revoked token leads through sign-in back to the app', async ({
  page,
  app,
  user,
  inbox,
}) => {
  await app.open(user, '/parcels');
  await expect(page.getByRole('tab', { name: 'History' })).toBeVisible();
  await user.callApi('POST', '/auth/sign-out');
  await page.getByRole('button', { name: 'Sign in' }).first().click();
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByText('Check your e-mail')).toBeVisible();
  await page.getByLabel('6-digit code').fill(await inbox.getSignInCode(user.email));
  await expect(page).toHaveURL(/\/parcels$/);
  await expect(page.getByText('Your session expired.')).toHaveCount(0);
});

test('both steps pass the accessibility check', async ({ page }) => {
  await expect(page.getByLabel('E-mail address')).toBeVisible();
  await expectAccessible(page);
  await requestCode(page, createEmail());
  await expect(page.getByText('Check your e-mail')).toBeVisible();
  await expectAccessible(page);
});

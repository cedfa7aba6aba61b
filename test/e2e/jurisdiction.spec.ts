import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { PORTAL_LOGIN } from '../../dev/portal-login';
import { DESIGNATION_WITHOUT_DOCUMENTS } from '../portal/documents';
import { API_URL, expect, expectAccessible, PORTAL_URL, SAMPLES, test, TestUser } from '../support';
import { submitPortalLogin } from '../support/portal';

const { designation } = SAMPLES.protected;
const PARCEL_PATH = `/jurisdiction?designation=${designation}`;
const TITLE_NAME = 'Certificado de Título';
// The fake portal renders a document in Chromium on its first request.
const RENDER_TIMEOUT = { timeout: 30_000 };

function listStorageKeysWithPassword(page: Page) {
  return page.evaluate(
    (password) =>
      Object.keys(localStorage).filter((key) => localStorage.getItem(key)?.includes(password)),
    PORTAL_LOGIN.password,
  );
}

function searchAgain(page: Page) {
  return page.getByRole('button', { name: 'Search documents' }).click();
}

test('a link opens Plans below Professional', async ({ app, user, page }) => {
  await user.grantPlan('basic');
  await app.open(user, PARCEL_PATH);
  await expect(page).toHaveURL(`/plans?reason=jurisdiction&designation=${designation}`);
});

test.describe('before connecting', () => {
  test.beforeEach(async ({ app, user }) => {
    await user.grantPlan('professional');
    await app.open(user, PARCEL_PATH);
  });

  test('acceptance 11: wrong credentials show the rejection and the status is rejected', async ({
    page,
    t,
  }) => {
    await submitPortalLogin(page, t, 'wrong-password');
    await expect(page.getByText('The Jurisdiction rejected these credentials')).toBeVisible();
    await expect(page.getByText('Rejected', { exact: true })).toBeVisible();
    await expectAccessible(page);
  });

  test('a rejected password is not sent again after a restart', async ({ page, portal, t }) => {
    await submitPortalLogin(page, t, 'wrong-password');
    await expect(page.getByText('Rejected', { exact: true })).toBeVisible();
    await page.reload();
    await expect(page.getByText('Rejected', { exact: true })).toBeVisible();
    expect(await portal.getLoginCount()).toBe(1);
  });

  test('an unreachable portal offers a retry that connects', async ({ page, portal, t }) => {
    await portal.setBehavior({ fault: 'unavailable' });
    await submitPortalLogin(page, t);
    await expect(page.getByText('We could not reach the Jurisdiction')).toBeVisible();
    await portal.setBehavior({});
    await page.getByRole('button', { name: 'Retry' }).click();
    await expect(page.getByText('Connected', { exact: true })).toBeVisible();
  });

  test('the login does not follow a redirect', async ({ page, portal, t }) => {
    const redirectUrl = `${API_URL}/health`;
    const requestedUrls: string[] = [];
    page.on('request', (request) => requestedUrls.push(request.url()));
    await portal.setBehavior({ fault: 'redirect', redirectUrl });
    await submitPortalLogin(page, t);
    await expect(page.getByText('We could not reach the Jurisdiction')).toBeVisible();
    expect(requestedUrls).not.toContain(redirectUrl);
  });

  test('the password is in the portal login and in no request to our API', async ({ page, t }) => {
    const messages: { url: string; content: string }[] = [];
    page.on('request', (request) => {
      const content = JSON.stringify([request.url(), request.headers(), request.postData()]);
      messages.push({ url: request.url(), content });
    });
    page.on('websocket', (socket) =>
      socket.on('framesent', ({ payload }) =>
        messages.push({ url: socket.url(), content: String(payload) }),
      ),
    );
    await submitPortalLogin(page, t);
    await expect(page.getByText(TITLE_NAME)).toBeVisible();
    await page.reload();
    await expect(page.getByText(TITLE_NAME)).toBeVisible();

    const leaks = messages.filter(({ content }) => content.includes(PORTAL_LOGIN.password));
    expect(messages.map(({ url }) => url)).toContain(`${API_URL}/me`);
    expect(new Set(leaks.map(({ url }) => url))).toEqual(new Set([`${PORTAL_URL}/auth/login`]));
  });
});

test.describe('when connected', () => {
  test.beforeEach(async ({ app, user, page, t }) => {
    await user.grantPlan('professional');
    await app.open(user, PARCEL_PATH);
    await submitPortalLogin(page, t);
    await expect(page.getByText(TITLE_NAME)).toBeVisible();
  });

  test('the results are accessible', ({ page }) => expectAccessible(page));

  test('the password is only in secure storage, under the user id', async ({ page, user }) => {
    const { id } = await user.getAccount();
    expect(await listStorageKeysWithPassword(page)).toEqual([`secure:jurisdiction.login.${id}`]);
  });

  test('a plan of page images opens and shares as one PDF', async ({ page }) => {
    await page.getByText('Plano individual de deslinde').click();
    await expect(page.getByText('Page 1 of 2')).toBeVisible(RENDER_TIMEOUT);
    const downloadEvent = page.waitForEvent('download');
    await page.getByRole('button', { name: 'Share' }).click();
    const content = await readFile(await (await downloadEvent).path(), 'latin1');
    expect(content).toMatch(/^%PDF/);
  });

  test('a downloaded title opens after a restart with the portal down', async ({
    page,
    portal,
  }) => {
    await page.getByRole('button', { name: `Download ${TITLE_NAME}` }).click();
    await expect(page.getByText('You can open it offline')).toBeVisible(RENDER_TIMEOUT);
    await portal.setBehavior({ fault: 'unavailable' });
    await page.reload();
    await page.getByText(TITLE_NAME).click();
    await expect(page.getByText('Page 1 of 2')).toBeVisible(RENDER_TIMEOUT);
  });

  test('a designation without documents says so', async ({ page }) => {
    await page.getByLabel('Positional designation').fill(DESIGNATION_WITHOUT_DOCUMENTS);
    await searchAgain(page);
    await expect(page.getByText('No titles or plans')).toBeVisible();
  });

  test('a changed password is tried once and then asked for', async ({ page, portal }) => {
    await portal.setBehavior({ password: 'changed' });
    await searchAgain(page);
    await expect(page.getByText('Your Jurisdiction login expired')).toBeVisible();
    expect(await portal.getLoginCount()).toBe(1);
  });

  test('a downgrade locks the open module', async ({ page, user }) => {
    await user.grantPlan('professional', 'expired');
    await expect(page).toHaveURL(/\/plans\?reason=jurisdiction/);
  });

  test('disconnecting removes the password', async ({ page }) => {
    await page.getByRole('button', { name: 'Disconnect' }).click();
    await page.getByRole('dialog').getByRole('button', { name: 'Disconnect' }).click();
    await expect(page.getByText('Connect your Jurisdiction account')).toBeVisible();
    expect(await listStorageKeysWithPassword(page)).toEqual([]);
  });

  test('the same user has to connect again after a sign-out', async ({ app, user, page, t }) => {
    await page.goto('/account');
    await page.getByRole('button', { name: 'Sign out' }).click();
    await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
    await app.signIn(user.email, t);
    await expect(page.getByRole('tab', { name: 'Account' })).toBeVisible();
    await page.goto('/jurisdiction');
    await expect(page.getByText('Connect your Jurisdiction account')).toBeVisible();
  });

  test("another user's sign-in removes the password", async ({ app, page, request }) => {
    await app.open(await TestUser.signIn(request, 'en'));
    await expect.poll(() => listStorageKeysWithPassword(page)).toEqual([]);
  });
});

import type { Page } from '@playwright/test';

import { expect, expectAccessible, SAMPLES, test, TestUser } from '../support';
import { pickFiles, SAMPLE_IMAGE_PATH } from '../support/account';
import { tapMap } from '../support/map';

/** Lists the keys of localStorage and of the IndexedDB store that stands in for the file system. */
function listStoredKeys(page: Page): Promise<string[]> {
  return page.evaluate(async () => {
    const openRequest = indexedDB.open('lindero-files');
    await new Promise((resolve) => openRequest.addEventListener('success', resolve));
    const keysRequest = openRequest.result.transaction('files').objectStore('files').getAllKeys();
    await new Promise((resolve) => keysRequest.addEventListener('success', resolve));
    return [...Object.keys(localStorage), ...keysRequest.result.map(String)];
  });
}

async function deleteAccount(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Delete account' }).click();
  await expect(page.getByText('This does not cancel your subscription.')).toBeVisible();
  await page.getByRole('button', { name: 'Delete forever' }).click();
  await expect(page).toHaveURL('/sign-in');
}

test('a query on another device updates the quota live', async ({ app, page, user }) => {
  await app.open(user, '/account');
  await expect(page.getByText('10 left of 10')).toBeVisible();

  await user.lookUp(SAMPLES.protected);

  await expect(page.getByText('9 left of 10')).toBeVisible();
});

test('a language applies at once and is stored on the server', async ({ app, page, user }) => {
  await app.open(user, '/account');
  await page.getByRole('button', { name: 'Language' }).click();

  await page.getByRole('radio', { name: 'Español' }).click();

  await expect(page.getByRole('heading', { name: 'Idioma' })).toBeVisible();
  await expect.poll(async () => (await user.getAccount()).language).toBe('es');
});

test('a language chosen offline survives a restart and syncs', async ({ app, page, user }) => {
  await app.open(user, '/language');
  await expect(page.getByRole('heading', { name: 'Language' })).toBeVisible();
  await app.disconnectApi();
  await page.getByRole('radio', { name: 'Español' }).click();
  await expect(page.getByText(/cuando haya conexión/)).toBeVisible();

  await page.reload();
  await expect(page.getByRole('heading', { name: 'Idioma' })).toBeVisible();
  app.reconnectApi();

  await expect.poll(async () => (await user.getAccount()).language, { timeout: 30_000 }).toBe('es');
});

test('sign-out revokes the token', async ({ app, page, user }) => {
  await app.open(user, '/account');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page).toHaveURL('/sign-in');
  await expect(() => expect(user.getAccount()).rejects.toThrow('401')).toPass();
});

test('deletion removes the account from the server', async ({ app, page, request, user }) => {
  await user.lookUp(SAMPLES.protected);
  const { id } = await user.getAccount();
  await app.open(user, '/account');

  await deleteAccount(page);

  const newAccount = await (await TestUser.signIn(request, 'en', user.email)).getAccount();
  expect(newAccount.id).not.toBe(id);
});

test('deletion leaves only map preferences on the device', async ({ app, page, user }) => {
  await app.open(user);
  await tapMap(page, SAMPLES.protected);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.goto('/support');
  await page.getByRole('textbox', { name: 'Message' }).fill('An unsent draft');
  await pickFiles(page, 'Add image', SAMPLE_IMAGE_PATH);
  await expect(page.getByRole('button', { name: 'Remove image 1' })).toBeVisible();
  await page.goto('/account');
  expect(await listStoredKeys(page)).toContainEqual(expect.stringMatching(/\/support\/image-/));

  await deleteAccount(page);

  await expect.poll(() => listStoredKeys(page)).toEqual(['map-preferences']);
});

for (const [path, heading] of Object.entries({
  '/account': 'Account',
  '/language': 'Language',
  '/sources': 'Sources and disclaimer',
  '/support': 'Support',
})) {
  test(`${heading} meets WCAG AA`, async ({ app, page, user }) => {
    await app.open(user, path);
    await expect(page.getByRole('heading', { name: heading })).toBeVisible();

    await expectAccessible(page);
  });
}

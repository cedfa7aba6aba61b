import { formatDate } from '@/utils/format';

import { expect, expectAccessible, SAMPLES, test, TestUser } from '../support';
import { addParcel, dragRow, failStorageWrites, getRows, openList } from '../support/lists';
import { tapMap } from '../support/map';

const { designation } = SAMPLES.protected;

test.beforeEach(({ app, user }) => app.open(user));

test('acceptance 2: reopening a parcel from History leaves the quota unchanged', async ({
  page,
  t,
  user,
}) => {
  await addParcel(page, t, SAMPLES.protected);
  await openList(page, t, 'history');
  const refresh = page.waitForResponse(/\/parcels\/[\w-]+$/);
  await getRows(page, designation).click();

  expect((await refresh).request().method()).toBe('GET');
  await expect(page.getByText('Protected — 25.0% · 250 m²')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Map' }).click();
  await expect(page.getByText('9 of 10 left')).toBeVisible();
  expect((await user.getAccount()).quota.usedCount).toBe(1);
});

test('acceptance 12: after a restart with no connection, a saved parcel opens with its date', async ({
  app,
  page,
  t,
}) => {
  const lookup = page.waitForResponse(/\/parcels\/lookup$/);
  await addParcel(page, t, SAMPLES.protected, { isSaved: true });
  const { fetchedAt } = (await (await lookup).json()).parcel;
  await app.disconnectApi();
  await page.reload();

  await openList(page, t, 'saved');
  await getRows(page, designation).click();

  await expect(page.getByText(`Saved copy from ${formatDate(fetchedAt, 'en')}`)).toBeVisible();
  await expect(page.getByText('Protected — 25.0% · 250 m²')).toBeVisible();
});

test('an annulment found by a refresh shows on the screen and in the list', async ({
  page,
  sources,
  t,
}) => {
  await addParcel(page, t, SAMPLES.protected, { isSaved: true });
  await sources.changeParcel(designation, { isAnnulled: true });
  await openList(page, t, 'saved');
  await getRows(page, designation).click();

  await expect(page.getByText(t('parcel.notices.changedTitle'))).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(getRows(page, designation)).toContainText('Annulled');
});

test('a parcel that the Registry removed is marked in the list', async ({ page, sources, t }) => {
  await addParcel(page, t, SAMPLES.protected);
  await sources.changeParcel(designation, { isRemoved: true });
  await openList(page, t, 'history');
  await getRows(page, designation).click();

  await expect(page.getByText(t('parcel.notices.goneTitle'))).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(getRows(page, designation)).toContainText('No longer listed');
});

test('a refresh of an unchanged parcel reports no change and keeps its other matches', async ({
  page,
  t,
}) => {
  await addParcel(page, t, SAMPLES.overlapping);
  await openList(page, t, 'history');
  const refresh = page.waitForResponse(/\/parcels\/[\w-]+$/);
  await getRows(page).click();
  await (await refresh).finished();

  await expect(page.getByText(t('parcel.notices.overlapTitle', { count: 1 }))).toBeVisible();
  await expect(page.getByText(t('parcel.notices.changedTitle'))).toBeHidden();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(getRows(page)).toContainText('Several match');
});

test('a swipe deletes a row, and undo brings back a row that opens', async ({ page, t }) => {
  await addParcel(page, t, SAMPLES.protected);
  await addParcel(page, t, SAMPLES.noZones);
  await openList(page, t, 'history');
  await dragRow(page, getRows(page, designation), 200);
  await page.mouse.up();
  await expect(getRows(page)).toHaveCount(1);

  await page.getByRole('button', { name: 'Undo' }).click();
  await getRows(page, designation).click();
  await expect(page).toHaveURL(/\/parcel\//);
});

test('a short swipe neither deletes nor opens the row', async ({ page, t }) => {
  await addParcel(page, t, SAMPLES.protected);
  await openList(page, t, 'history');
  const row = getRows(page, designation);
  const restingBox = await row.boundingBox();
  await dragRow(page, row, 30);
  await page.mouse.up();

  await expect.poll(() => row.boundingBox()).toEqual(restingBox);
  await expect(page).toHaveURL(/\/parcels$/);
});

test('a label and a note survive a restart', async ({ page, t }) => {
  await addParcel(page, t, SAMPLES.protected, { isSaved: true });
  await openList(page, t, 'saved');
  await page.getByRole('button', { name: `Options for ${designation}` }).click();
  await page.getByRole('button', { name: 'Edit name and note' }).click();
  await page.getByLabel('Name', { exact: true }).pressSequentially('PEÑA & <b>Higüey</b>');
  await page.getByLabel('Note', { exact: true }).fill('Call on Monday');
  await page.getByRole('button', { name: 'Save changes' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.reload();
  await openList(page, t, 'saved');
  await expect(getRows(page, 'PEÑA & <b>Higüey</b>')).toContainText('Call on Monday');
});

test('the next account on the device sees none of the parcels', async ({
  app,
  page,
  request,
  t,
}) => {
  await addParcel(page, t, SAMPLES.protected, { isSaved: true });
  await app.open(await TestUser.signIn(request, 'en'), '/parcels');
  await expect(page.getByText('Your looked-up parcels will appear here')).toBeVisible();
});

test('with a full disk, a lookup opens and the failed write is shown', async ({
  consoleMonitor,
  page,
  t,
}) => {
  consoleMonitor.allow(/write failed/);
  await expect(page.getByText('10 of 10 left')).toBeVisible();
  await failStorageWrites(page);
  await tapMap(page, SAMPLES.protected);

  await expect(page.getByText(t('parcels.writeFailed'))).toBeVisible();
  await expect(page.getByText('Protected — 25.0% · 250 m²')).toBeVisible();
});

test('the list is accessible', async ({ page, t }) => {
  await addParcel(page, t, SAMPLES.annulled);
  await addParcel(page, t, SAMPLES.protected);
  await openList(page, t, 'history');
  await expect(getRows(page)).toHaveCount(2);
  await expectAccessible(page);
});

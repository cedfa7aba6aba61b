import { subDays } from 'date-fns';

import { expect, SAMPLES, scene } from '../support';
import { addParcel, dragRow, failStorageWrites, getRows, openList } from '../support/lists';

const HIGUEY = { lat: 18.6152, lon: -68.7081 };
const LOOKUPS = [
  { point: SAMPLES.hole, ageDays: 45, isSaved: false },
  { point: SAMPLES.zeroArea, ageDays: 45, isSaved: false },
  { point: SAMPLES.overlapping, ageDays: 9, isSaved: false },
  { point: SAMPLES.law1542, ageDays: 9, isSaved: true },
  { point: SAMPLES.allZones, ageDays: 9, isSaved: false },
  { point: SAMPLES.flood, ageDays: 1, isSaved: true },
  { point: SAMPLES.annulled, ageDays: 1, isSaved: false },
  { point: HIGUEY, ageDays: 0, isSaved: false },
  { point: SAMPLES.protected, ageDays: 0, isSaved: true },
];

scene('parcel lists', { tag: '@main' }, async ({ app, user, page, t, capture }) => {
  const pressButton = (name) => page.getByRole('button', { name }).click();
  await app.open(user);
  for (const { point, ageDays, isSaved } of LOOKUPS) {
    await page.clock.setSystemTime(subDays(new Date(), ageDays));
    await addParcel(page, t, point, { isSaved });
  }
  await page.reload();

  await openList(page, t, 'history');
  await capture('parcels-history');
  await capture('parcels-history-full', { isFullLength: true });

  await page.getByLabel(t('parcels.filter.label')).fill('Pedernales');
  await capture('parcels-no-results');
  await pressButton(t('parcels.filter.showAll'));

  await openList(page, t, 'saved');
  await pressButton(t('parcels.rowOptions', { title: SAMPLES.flood.designation }));
  await capture('parcels-row-menu');
  await pressButton(t('parcels.editor.open'));
  await page
    .getByLabel(t('parcels.editor.label'), { exact: true })
    .fill('Solar de doña Altagracia');
  await page
    .getByLabel(t('parcels.editor.note'), { exact: true })
    .fill('Piden RD$4.2 millones. Confirmar con el agrimensor el lindero que da a la cañada.');
  await capture('parcels-editor');
  await pressButton(t('common.close'));
  await capture('parcels-editor-discard');
  await pressButton(t('parcels.editor.keepEditing'));
  await pressButton(t('parcels.editor.submit'));
  await capture('parcels-saved');

  await pressButton(t('parcels.moreOptions'));
  await capture('parcels-menu');
  await pressButton(t('parcels.saved.clear'));
  await capture('parcels-delete-all');
  await pressButton(t('common.cancel'));
  await expect(page.getByRole('dialog')).toBeHidden();

  await dragRow(page, getRows(page).first(), 150);
  await capture('parcels-swipe');
  await page.mouse.up();
  await expect(page.getByText(t('parcels.saved.removed'))).toBeVisible();
  await capture('parcels-undo');
});

scene('empty parcel lists', { tag: '@main' }, async ({ app, user, page, t, capture }) => {
  await app.open(user, '/parcels');
  await expect(page.getByText(t('parcels.history.empty'))).toBeVisible();
  await capture('parcels-history-empty');
  await openList(page, t, 'saved');
  await capture('parcels-saved-empty');
});

scene('parcel list problems', async ({ app, user, page, t, capture, consoleMonitor }) => {
  consoleMonitor.allow(/write failed|could not be read/);
  await app.open(user);
  await addParcel(page, t, SAMPLES.protected);
  await addParcel(page, t, SAMPLES.noZones);
  const chunkKey = `user/${(await user.getAccount()).id}/parcels/history/0`;
  await page.evaluate((key) => {
    localStorage.setItem(key, JSON.stringify({ ...JSON.parse(localStorage[key] ?? '{}'), id: 0 }));
  }, chunkKey);
  await app.disconnectApi();
  await page.reload();
  await openList(page, t, 'history');
  await capture('parcels-offline-damaged');

  await failStorageWrites(page);
  await dragRow(page, getRows(page).first(), 200);
  await page.mouse.up();
  await expect(page.getByText(t('parcels.writeFailed'))).toBeVisible();
  await capture('parcels-write-failed');

  await page.addInitScript((key) => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (itemKey) {
      if (itemKey === key) throw new Error('disk I/O error');
      return getItem.call(this, itemKey);
    };
  }, chunkKey);
  await page.reload();
  await expect(page.getByText(t('parcels.loadFailedTitle'))).toBeVisible();
  await capture('parcels-load-failed');
});

scene('parcel list loading', async ({ app, user, page, t, capture }) => {
  // AsyncStorage resolves with the value of `getItem`, so a pending promise holds the read.
  await page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      return key.includes('/parcels/') ? new Promise(() => undefined) : getItem.call(this, key);
    };
  });
  await app.open(user, '/parcels');
  await expect(page.getByRole('progressbar', { name: t('common.loading') })).toBeVisible();
  await capture('parcels-loading');
});

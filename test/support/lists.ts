import { expect, type Locator, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { LatLon } from '@/types/api';
import type { ListName } from '@/types/snapshot';

import { tapMap } from './map';

/** Looks `point` up on the Map, optionally saves the parcel, and returns to the Map. */
export async function addParcel(
  page: Page,
  t: TFunction,
  point: LatLon,
  { isSaved = false } = {},
): Promise<void> {
  await tapMap(page, point);
  const saveButton = page.getByRole('button', { name: t('parcel.actions.save'), exact: true });
  await expect(saveButton).toBeVisible();
  if (isSaved) {
    await saveButton.click();
    await expect(saveButton).toBeHidden();
  }
  await page.getByRole('button', { name: t('common.back') }).click();
}

export async function openList(page: Page, t: TFunction, listName: ListName): Promise<void> {
  await page.getByRole('tab', { name: t('common.tabs.parcels') }).click();
  await page.getByRole('tab', { name: t(`parcels.${listName}.tab`) }).click();
}

/** Returns the list rows that contain `text`. Every row, and no other button, states an area. */
export function getRows(page: Page, text = ''): Locator {
  return page.getByRole('button', { name: 'm²' }).filter({ hasText: text });
}

/** Drags `row` to the left and leaves the pointer down. */
export async function dragRow(page: Page, row: Locator, distancePx: number): Promise<void> {
  const box = await row.boundingBox();
  if (box === null) throw new Error('row is not visible');
  const [x, y] = [box.x + box.width - 50, box.y + box.height / 2];
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x - distancePx, y, { steps: 12 });
}

/** Makes every later write to the preview's AsyncStorage fail, as a full disk does. */
export async function failStorageWrites(page: Page): Promise<void> {
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('storage is full', 'QuotaExceededError');
    };
  });
}

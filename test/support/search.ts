import type { Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { SearchMethod } from '@/utils/geo';
import type { SearchField } from '@/utils/search/form';

export function getSearchField(page: Page, t: TFunction, field: SearchField): Locator {
  return page.getByRole('textbox', { name: t(`search.fields.${field}.label`) });
}

export function getSearchTab(page: Page, t: TFunction, method: SearchMethod): Locator {
  return page.getByRole('tab', { name: t(`search.methods.${method}`) });
}

/** Selects the tab of `method` and pastes `text` into its first field. */
export async function enterSearchText(
  page: Page,
  t: TFunction,
  method: SearchMethod,
  text: string,
): Promise<void> {
  await getSearchTab(page, t, method).click();
  await getSearchField(page, t, method === 'utm' ? 'easting' : method).fill(text);
}

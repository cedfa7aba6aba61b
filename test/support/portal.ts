import type { APIRequestContext, Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { PORTAL_LOGIN } from '../../dev/portal-login';
import type { PortalBehavior, PortalStatistics } from '../portal/server';
import { PORTAL_URL } from './environment';

const CONTROL_URL = `${PORTAL_URL}/control`;

/** Controls the fake Jurisdiction portal. */
export class PortalControl {
  constructor(private readonly request: APIRequestContext) {}

  /** Replaces the behavior, expires every token and restarts the login count. */
  async setBehavior(data: PortalBehavior): Promise<void> {
    await this.request.put(CONTROL_URL, { data, failOnStatusCode: true });
  }

  async getLoginCount(): Promise<number> {
    const statistics: PortalStatistics = await (await this.request.get(CONTROL_URL)).json();
    return statistics.loginCount;
  }
}

export async function submitPortalLogin(
  page: Page,
  t: TFunction,
  password = PORTAL_LOGIN.password,
): Promise<void> {
  const exact = true;
  await page.getByLabel(t('jurisdiction.connect.username'), { exact }).fill(PORTAL_LOGIN.username);
  await page.getByLabel(t('jurisdiction.connect.password'), { exact }).fill(password);
  await page.getByRole('button', { name: t('jurisdiction.connect.submit'), exact }).click();
}

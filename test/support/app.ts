import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { API_URL, BLANK_PATH } from './environment';
import { Inbox } from './inbox';
import type { TestUser } from './user';

const SESSION_STORAGE_KEY = 'secure:session';

/** Drives the browser preview through steps that many tests share. */
export class AppDriver {
  private isApiReachable = true;

  constructor(private readonly page: Page) {}

  /** Completes the sign-in screen, which must be open. */
  async signIn(email: string, t: TFunction): Promise<void> {
    const { page } = this;
    await page.getByLabel(t('auth.emailLabel')).fill(email);
    await page.getByRole('button', { name: t('auth.sendCode') }).click();
    // The field appears once the e-mail is sent, so the newest code is this request's.
    const codeField = page.getByLabel(t('auth.codeLabel'));
    await codeField.waitFor();
    await codeField.fill(await new Inbox(page.request).getSignInCode(email));
  }

  /** Opens `path` with `user`'s session already on the device. */
  async open(user: TestUser, path = '/'): Promise<void> {
    await this.page.goto(BLANK_PATH);
    await this.page.evaluate(({ key, value }) => localStorage.setItem(key, value), {
      key: SESSION_STORAGE_KEY,
      value: JSON.stringify({ token: user.token }),
    });
    await this.page.goto(path);
  }

  /** Fails every API request, while the app itself can still be reloaded. */
  async disconnectApi(): Promise<void> {
    this.isApiReachable = false;
    await this.page.route(`${API_URL}/**`, (route) =>
      this.isApiReachable ? route.fallback() : route.abort('internetdisconnected'),
    );
    await this.page.routeWebSocket('**/events', async (socket) => {
      if (this.isApiReachable) {
        socket.connectToServer();
      } else {
        await socket.close();
      }
    });
  }

  reconnectApi(): void {
    this.isApiReachable = true;
  }
}

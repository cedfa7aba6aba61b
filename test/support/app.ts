import type { Page } from '@playwright/test';

import { API_URL, BLANK_PATH } from './environment';
import type { TestUser } from './user';

const SESSION_STORAGE_KEY = 'secure:session';

/** Drives the browser preview through steps that many tests share. */
export class AppDriver {
  private isApiReachable = true;

  constructor(private readonly page: Page) {}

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

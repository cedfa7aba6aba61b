import { test as base, expect } from '@playwright/test';
import type { TFunction } from 'i18next';

import { getLocale } from '@/i18n';
import type { Language } from '@/types/api';

import { AppDriver } from './app';
import { ConsoleMonitor } from './console';
import { Inbox } from './inbox';
import { PortalControl } from './portal';
import { SourceControl } from './sources';
import { TestUser } from './user';

export interface TestOptions {
  /** The language of the device and of `user`. */
  language: Language;
}

interface Fixtures {
  t: TFunction;
  /** A new account on Free. */
  user: TestUser;
  app: AppDriver;
  inbox: Inbox;
  sources: SourceControl;
  portal: PortalControl;
  consoleMonitor: ConsoleMonitor;
}

const DEVICE_LOCALES = { es: 'es-DO', en: 'en-US' };

export const test = base.extend<TestOptions & Fixtures>({
  language: ['en', { option: true }],
  locale: ({ language }, provide) => provide(DEVICE_LOCALES[language]),
  t: ({ language }, provide) => provide(getLocale(language).t),
  user: async ({ request, language }, provide) => provide(await TestUser.signIn(request, language)),
  app: ({ page }, provide) => provide(new AppDriver(page)),
  inbox: ({ request }, provide) => provide(new Inbox(request)),
  sources: [
    async ({ request }, provide) => {
      const sources = new SourceControl(request);
      await sources.reset();
      await provide(sources);
    },
    { auto: true },
  ],
  portal: [
    async ({ request }, provide) => {
      const portal = new PortalControl(request);
      await portal.setBehavior({});
      await provide(portal);
    },
    { auto: true },
  ],
  consoleMonitor: [
    async ({ page }, provide) => {
      const monitor = new ConsoleMonitor(page);
      await provide(monitor);
      expect(monitor.listUnexpectedMessages(), 'console errors and warnings').toEqual([]);
    },
    { auto: true },
  ],
});

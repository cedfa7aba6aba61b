import { defineConfig } from '@playwright/test';

import { findChromiumPath } from './scripts/chromium';
import { APP_URL, BLANK_PATH } from './test/support/environment';
import type { TestOptions } from './test/support/fixtures';

export default defineConfig<TestOptions>({
  testDir: 'test/e2e',
  tsconfig: 'tsconfig.json',
  // The stand-ins' faults are global, so tests cannot overlap.
  workers: 1,
  timeout: 60_000,
  expect: { timeout: 10_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  globalSetup: require.resolve('./test/support/export-app'),
  webServer: {
    command: 'node --import tsx test/support/start-stack.ts',
    cwd: __dirname,
    url: APP_URL + BLANK_PATH,
    reuseExistingServer: !process.env.CI,
    timeout: 180_000,
    gracefulShutdown: { signal: 'SIGINT', timeout: 15_000 },
    stdout: 'pipe',
  },
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    timezoneId: 'America/Santo_Domingo',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromiumPath() },
  },
});

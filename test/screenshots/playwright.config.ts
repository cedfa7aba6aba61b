import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';
import type { TestOptions } from '../support/fixtures';
import type { SceneOptions } from '../support/scene';

const MAIN_SCENES = /@main/;

export default defineConfig<TestOptions & SceneOptions>({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.scenes.ts',
  tsconfig: '../../tsconfig.json',
  use: {
    ...baseConfig.use,
    deviceScaleFactor: 2,
    outputDirectory: process.env.LINDERO_SCREENSHOT_DIRECTORY,
  },
  projects: [
    { name: 'es-390', use: { language: 'es' } },
    {
      name: 'es-320',
      grep: MAIN_SCENES,
      use: { language: 'es', viewport: { width: 320, height: 640 } },
    },
    { name: 'en-390', grep: MAIN_SCENES, use: { language: 'en' } },
  ],
});

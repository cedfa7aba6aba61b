import { join } from 'node:path';

import type { Page } from '@playwright/test';

import { test } from './fixtures';

export interface SceneOptions {
  outputDirectory: string;
}

interface CaptureOptions {
  /** Grows the viewport until the screen no longer scrolls. */
  isFullLength?: boolean;
}

type Capture = (name: string, options?: CaptureOptions) => Promise<void>;

// Reanimated and the map animate from JavaScript, where Playwright cannot fast-forward them.
const ANIMATION_DURATION_MS = 600;

function measureScrollOverflow(page: Page): Promise<number> {
  return page.evaluate(() =>
    Math.max(
      0,
      ...Array.from(document.querySelectorAll('div'))
        .filter((element) => getComputedStyle(element).overflowY === 'auto')
        .map((element) => element.scrollHeight - element.clientHeight),
    ),
  );
}

/** A test whose `capture(name)` writes `NAME.LANGUAGE-WIDTH.png`. */
export const scene = test.extend<SceneOptions & { capture: Capture }>({
  outputDirectory: ['', { option: true }],
  capture: ({ page, viewport, outputDirectory }, provide, { project }) =>
    provide(async (name, { isFullLength = false } = {}) => {
      if (viewport === null) {
        throw new Error(`project=${project.name} has no viewport`);
      }
      if (isFullLength) {
        const height = viewport.height + (await measureScrollOverflow(page));
        await page.setViewportSize({ ...viewport, height });
      }
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({ path: join(outputDirectory, `${name}.${project.name}.png`) });
      await page.setViewportSize(viewport);
    }),
});

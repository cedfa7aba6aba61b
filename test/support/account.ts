import { join } from 'node:path';

import type { FileChooser, Page } from '@playwright/test';

import type { FakeBillingOutcome } from '../../dev/fakeBilling';
import { PROJECT_DIRECTORY } from '../../dev/stack/commands';

export const SAMPLE_IMAGE_PATH = join(PROJECT_DIRECTORY, 'apps/mobile/assets/images/icon.png');

export const OVERSIZED_IMAGE = {
  name: 'photo.jpg',
  mimeType: 'image/jpeg',
  buffer: Buffer.alloc(5 * 1024 * 1024 + 1, Uint8Array.of(0xff, 0xd8, 0xff)),
};

/** The outcome lasts until the page reloads. */
export async function setFakeBillingOutcome(
  page: Page,
  outcome: FakeBillingOutcome,
): Promise<void> {
  await page.evaluate(`setFakeBillingOutcome(${JSON.stringify(outcome)})`);
}

/** Presses the button named `buttonName` and answers the file chooser with `files`. */
export async function pickFiles(
  page: Page,
  buttonName: string,
  files: Parameters<FileChooser['setFiles']>[0],
): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: buttonName }).click(),
  ]);
  await fileChooser.setFiles(files);
}

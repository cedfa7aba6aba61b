import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';

import { PROJECT_DIRECTORY, runCommand } from '../../dev/stack/commands';
import { LOOPBACK_HOST, TEST_PORTS } from '../../dev/stack/ports';
import { buildAppEnvironment } from '../../dev/stack/settings';
import { EXPORT_DIRECTORY } from './environment';

/** Playwright's global setup: builds the production bundle of the browser preview. */
export default async function exportApp(): Promise<void> {
  if (process.env.LINDERO_REUSE_EXPORT) {
    return;
  }
  // Metro caches inlined EXPO_PUBLIC values under TMPDIR without keying on them, so each set of
  // ports has its own cache.
  const metroDirectory = join(PROJECT_DIRECTORY, `node_modules/.cache/metro-${TEST_PORTS.browser}`);
  await mkdir(metroDirectory, { recursive: true });
  await runCommand(
    ['node_modules/.bin/expo', 'export', '--platform', 'web', '--output-dir', EXPORT_DIRECTORY],
    { ...buildAppEnvironment(TEST_PORTS, LOOPBACK_HOST), TMPDIR: metroDirectory },
    'dev/browser',
  );
}

import { join } from 'node:path';

import { PROJECT_DIRECTORY } from '../../dev/stack/commands';
import { buildUrl, TEST_PORTS } from '../../dev/stack/ports';

export const APP_URL = buildUrl(TEST_PORTS.browser);
export const API_URL = buildUrl(TEST_PORTS.api);
export const SOURCES_URL = buildUrl(TEST_PORTS.sources);
export const INBOX_URL = buildUrl(TEST_PORTS.inbox);
export const PORTAL_URL = buildUrl(TEST_PORTS.portal);

/** An empty page on the app's origin: a readiness probe, and a place to prepare storage. */
export const BLANK_PATH = '/blank';

export const EXPORT_DIRECTORY = join(
  PROJECT_DIRECTORY,
  'dev/browser/dist',
  String(TEST_PORTS.browser),
);

/**
 * Fails when a store bundle holds a stand-in, a test login or test code.
 *
 * Usage: tsx scripts/check-store-bundles.ts EXPORT_DIRECTORY (from `expo export --source-maps`)
 */
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { PORTAL_LOGIN } from '../dev/portal-login';

const PLATFORMS = ['ios', 'android'] as const;
const ENTRY_SOURCE = '/apps/mobile/index.tsx';
// Source map paths start at the workspace root.
const DEVELOPMENT_SOURCE_PATTERN =
  /^\/(dev|test|apps\/mobile\/(testing|__tests__))\/|^\/apps\/.*\.test\./;

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
}

function readJson<Value>(path: string): Value {
  return JSON.parse(readFileSync(path, 'utf8'));
}

function checkBundle(bundlePath: string): void {
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
  // Without this, a change in the paths' format would make the next check pass on anything.
  assert(sources.includes(ENTRY_SOURCE), `${bundlePath}.map does not list ${ENTRY_SOURCE}`);
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
    [],
    `${bundlePath} holds development sources`,
  );
  assert(
    !readFileSync(bundlePath).includes(PORTAL_LOGIN.password),
    `${bundlePath} holds the test portal's password`,
  );
  console.log(`${bundlePath}: ${sources.length} sources, none from development or tests`);
}

const [exportDirectory] = process.argv.slice(2);
assert(exportDirectory, 'EXPORT_DIRECTORY is required');
const { fileMetadata } = readJson<ExportMetadata>(join(exportDirectory, 'metadata.json'));
for (const platform of PLATFORMS) checkBundle(join(exportDirectory, fileMetadata[platform].bundle));

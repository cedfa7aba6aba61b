/** Runs what the Chromium tests need on the test ports, with a database that lasts one run. */
import express from 'express';

import { assertServerPackagesInstalled, exitWithError } from '../../dev/stack/commands';
import { dropDatabase, prepareDatabase } from '../../dev/stack/database';
import { assertPortsFree, listen } from '../../dev/stack/listen';
import { LOOPBACK_HOST, TEST_PORTS } from '../../dev/stack/ports';
import { buildServerEnvironment, DATABASE_URL } from '../../dev/stack/settings';
import { runStack } from '../../dev/stack/stack';
import { BLANK_PATH, EXPORT_DIRECTORY } from './environment';

function getTestDatabaseUrl(): string {
  const url = new URL(DATABASE_URL);
  url.pathname = `/lindero_e2e_${TEST_PORTS.api}`;
  return url.href;
}

function createAppServer(): express.Express {
  return express()
    .get(BLANK_PATH, (_request, response) => {
      response.send('<!doctype html><title>Blank</title>');
    })
    .use(express.static(EXPORT_DIRECTORY))
    .use((_request, response) => response.sendFile('index.html', { root: EXPORT_DIRECTORY }));
}

async function startTestStack(): Promise<void> {
  assertServerPackagesInstalled();
  await assertPortsFree(Object.values(TEST_PORTS), LOOPBACK_HOST);
  const databaseUrl = getTestDatabaseUrl();
  // A run that was killed leaves its database behind.
  await dropDatabase(databaseUrl);
  await prepareDatabase(databaseUrl);
  try {
    await runStack({
      ports: TEST_PORTS,
      listenHost: LOOPBACK_HOST,
      serverEnvironment: {
        ...buildServerEnvironment(TEST_PORTS, databaseUrl),
        // Every test signs in from the same address.
        LINDERO_SIGN_IN_RATE_LIMIT_PER_IP_PER_HOUR: '100000',
        // Every lookup reaches the stand-in, so a fault applies whatever earlier tests fetched.
        LINDERO_REGISTRY_CACHE_TTL_SECONDS: process.env.LINDERO_REGISTRY_CACHE_TTL_SECONDS ?? '0',
        LINDERO_REGISTRY_MISS_TTL_SECONDS: '0',
      },
      onReady: () => listen(createAppServer(), TEST_PORTS.browser, LOOPBACK_HOST),
    });
  } finally {
    await dropDatabase(databaseUrl);
  }
}

startTestStack().then(() => process.exit(0), exitWithError);

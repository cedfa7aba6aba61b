import { act, renderRouter } from 'expo-router/testing-library';
import { join } from 'node:path';

import { ServicesProvider } from '@/providers/ServicesProvider';
import { registerServices } from '@/services/registry';
import { writeCachedAccount, writeSession } from '@/services/session.service';
import { useSessionStore } from '@/stores/session.store';
import type { Account } from '@/types/api';
import type { Services } from '@/types/services';

import { createFakeServices } from './fake-services';
import { createAccount } from './fixtures';
import { mockApi } from './mock-api';

export const TEST_TOKEN = 'test-token';

interface SessionOptions {
  /** Null starts signed out. */
  account?: Account | null;
  services?: Services;
}

/** Registers the services and restores a stored session, as an app start does. */
export async function startSession({
  account = createAccount(),
  services = createFakeServices(),
}: SessionOptions = {}) {
  registerServices(services);
  if (account !== null) {
    mockApi.onGet('/me').reply(200, account);
    await writeSession({ token: TEST_TOKEN, userId: account.id });
    await writeCachedAccount(account);
  }
  await useSessionStore.getState().restore();
  return services;
}

interface RenderAppOptions extends SessionOptions {
  url?: string;
  /** Runs once the session is restored and before the first render, to fill stores. */
  prepare?: () => unknown;
}

/** Renders the whole app, in English and with fake timers. */
export async function renderApp({ url = '/', prepare, ...options }: RenderAppOptions = {}) {
  const services = await startSession(options);
  await prepare?.();
  renderRouter(join(__dirname, '../app'), {
    initialUrl: url,
    wrapper: ({ children }) => <ServicesProvider services={services}>{children}</ServicesProvider>,
  });
  await act(() => jest.advanceTimersByTimeAsync(0));
  return { services };
}

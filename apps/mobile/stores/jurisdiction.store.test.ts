import { readLogin } from '@/services/jurisdiction/credentials.service';
import { searchDocuments } from '@/services/jurisdiction/portal.adapter';
import { registerServices } from '@/services/registry';
import { createFakeServices } from '@/testing';
import { mockPortal, PORTAL_CREDENTIALS } from '@/testing/mock-portal';

import { callPortal, useJurisdictionStore } from './jurisdiction.store';

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));

const { selectUser, connect, disconnect } = useJurisdictionStore.getState();
const search = () => callPortal((token) => searchDocuments(token, '401234567890'));
const getLoginCount = () => mockPortal.listRequests('auth/login').length;

function expireToken() {
  mockPortal.on('auth/login', { body: { token: 'new-token' } });
  mockPortal.on('public-documents', ({ headers }) =>
    headers.Authorization === 'Bearer new-token' ? { body: [] } : { status: 401 },
  );
}

beforeEach(async () => {
  registerServices(createFakeServices());
  await selectUser('user-1');
});

it('keeps the username of a rejected login, and not its password', async () => {
  await expect(connect({ username: 'ana', password: 'wrong' })).rejects.toThrow();
  expect(await readLogin('user-1')).toMatchObject({
    connection: { username: 'ana', status: 'rejected' },
    password: null,
  });
});

it('stores nothing when the user signs out during the login', async () => {
  const connecting = connect(PORTAL_CREDENTIALS).catch((error) => error);
  await selectUser(null);
  await connecting;
  expect(await readLogin('user-1')).toBeNull();
});

describe('when connected', () => {
  beforeEach(() => connect(PORTAL_CREDENTIALS));

  it('reuses the token', async () => {
    await search();
    expect(getLoginCount()).toBe(1);
  });

  it('logs in with the stored password after a restart', async () => {
    await selectUser('user-1');
    expect(await search()).toHaveLength(1);
  });

  it('shares one new login between concurrent requests with an expired token', async () => {
    expireToken();
    await Promise.all([search(), search(), search()]);
    expect(getLoginCount()).toBe(2);
  });

  it('gives up when a new token is refused too', async () => {
    mockPortal.on('public-documents', { status: 401 });
    await expect(search()).rejects.toMatchObject({ code: 'session_expired' });
    expect(getLoginCount()).toBe(2);
  });

  it('never sends a stored password again once it is rejected', async () => {
    expireToken();
    mockPortal.on('auth/login', { status: 401 });
    await expect(search()).rejects.toMatchObject({ code: 'rejected' });
    await expect(search()).rejects.toMatchObject({ code: 'rejected' });
    expect(getLoginCount()).toBe(2);
  });

  it('keeps the password when the portal is down during a new login', async () => {
    expireToken();
    mockPortal.on('auth/login', { status: 503 });
    await expect(search()).rejects.toMatchObject({ code: 'unreachable' });
    expect(await readLogin('user-1')).toMatchObject({ password: PORTAL_CREDENTIALS.password });
  });

  it('makes no request after a disconnect', async () => {
    await disconnect();
    await expect(search()).rejects.toThrow();
    expect(mockPortal.listRequests('public-documents')).toEqual([]);
  });

  it('removes the login when another user signs in', async () => {
    await selectUser('user-2');
    expect(await readLogin('user-1')).toBeNull();
  });
});

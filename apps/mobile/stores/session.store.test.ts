import AsyncStorage from '@react-native-async-storage/async-storage';

import { apiClient } from '@/services/api.client';
import { sendPendingRevocation } from '@/services/session.service';
import { getUserDirectory, getUserKey } from '@/services/user-data';
import { createAccount, createQuota, mockApi, startSession, TEST_TOKEN } from '@/testing';

import { useConnectionStore } from './connection.store';
import { useSessionStore } from './session.store';

const getSession = useSessionStore.getState;

async function restartApp() {
  useSessionStore.setState(useSessionStore.getInitialState());
  await getSession().restore();
}

/** Holds the next GET of `url` until the returned function supplies its reply. */
function holdRequest(url) {
  let reply;
  const pendingReply = new Promise((resolve) => (reply = resolve));
  mockApi.onGet(url).replyOnce(() => pendingReply);
  return reply;
}

async function signInAsOtherUser() {
  mockApi.onGet('/me').reply(200, createAccount({ id: 'user-2' }));
  await getSession().signIn('other-token');
}

it('starts with the last known account when the API is unreachable', async () => {
  await startSession({ account: createAccount({ plan: 'basic' }) });
  mockApi.onGet('/me').networkError();
  await restartApp();
  await getSession().refreshAccount();
  expect(getSession()).toMatchObject({
    status: 'signedIn',
    account: { entitlement: { plan: 'basic' } },
  });
});

it('opens a session stored in format version 1', async () => {
  const { secureStorage } = await startSession({ account: null });
  const account = createAccount();
  await secureStorage.setItem('session', '{"token":"stored-token","userId":"user-1"}');
  await AsyncStorage.setItem('user/user-1/account', JSON.stringify({ schemaVersion: 1, account }));
  await restartApp();
  expect(getSession()).toMatchObject({ status: 'signedIn', token: 'stored-token', account });
});

it('is offline from a failed request until the next response', async () => {
  await startSession();
  await getSession().refreshAccount();
  mockApi.onGet('/health').networkErrorOnce();
  await expect(apiClient.get('/health')).rejects.toMatchObject({ code: 'network' });
  expect(useConnectionStore.getState().isOffline).toBe(true);
  await getSession().refreshAccount();
  expect(useConnectionStore.getState().isOffline).toBe(false);
});

it('keeps the account after a rejected token, also across a restart', async () => {
  await startSession();
  mockApi.onGet('/me').reply(401, { code: 'unauthorized' });
  await getSession().refreshAccount();
  await restartApp();
  expect(getSession()).toMatchObject({ status: 'expired', token: null, account: { id: 'user-1' } });
});

it("ignores the rejection of an earlier session's token", async () => {
  await startSession();
  const reply = holdRequest('/parcels/1');
  const request = apiClient.get('/parcels/1');
  await signInAsOtherUser();
  reply([401, { code: 'unauthorized' }]);
  await expect(request).rejects.toThrow();
  expect(getSession().status).toBe('signedIn');
});

it('cancels a response that arrives after another user signed in', async () => {
  await startSession();
  const reply = holdRequest('/parcels/1');
  const request = apiClient.get('/parcels/1');
  await signInAsOtherUser();
  reply([200, {}]);
  await expect(request).rejects.toMatchObject({ code: 'cancelled' });
});

it('does not replace a newer quota with a slower refresh', async () => {
  await startSession();
  await getSession().refreshAccount();
  mockApi.resetHandlers();
  const reply = holdRequest('/me');
  const newerAccount = createAccount({ quota: createQuota(1) });
  mockApi.onGet('/me').reply(200, newerAccount);
  const refresh = getSession().refreshAccount();
  getSession().setAccount(newerAccount);
  reply([200, createAccount({ quota: createQuota(0) })]);
  await refresh;
  expect(getSession().account.quota.usedCount).toBe(1);
});

it('revokes the token of an offline sign-out once the API is reachable', async () => {
  await startSession();
  mockApi.onPost('/auth/sign-out').networkError();
  await getSession().signOut();
  await sendPendingRevocation();
  mockApi.resetHistory();
  mockApi.onPost('/auth/sign-out').reply(204);
  await sendPendingRevocation();
  expect(mockApi.history.post[0].headers.Authorization).toBe(`Bearer ${TEST_TOKEN}`);
});

it("erases only the deleted user's keys and files", async () => {
  const { files } = await startSession();
  const file = { root: 'cache', path: `${getUserDirectory('user-1')}/exports/report.pdf` };
  await files.write(file, 'report');
  await AsyncStorage.setItem(getUserKey('user-10', 'note'), 'kept');
  mockApi.onDelete('/me').reply(204);
  await getSession().eraseAccount();
  expect(await AsyncStorage.getAllKeys()).toEqual([getUserKey('user-10', 'note')]);
  expect(await files.getUri(file)).toBeNull();
});

it('stays signed in when the server does not delete the account', async () => {
  await startSession();
  mockApi.onDelete('/me').networkError();
  await expect(getSession().eraseAccount()).rejects.toMatchObject({ code: 'network' });
  expect(getSession().status).toBe('signedIn');
});

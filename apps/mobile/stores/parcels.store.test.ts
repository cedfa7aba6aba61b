import {
  createAccount,
  createLookupResponse,
  createParcel,
  mockApi,
  startSession,
} from '@/testing';
import { readRows } from '@/testing/storage';

import { useParcelsStore } from './parcels.store';
import { expireSession, useSessionStore } from './session.store';
import { useSnapshotsStore } from './snapshots.store';
import { useStorageStore } from './storage.store';

const listHistoryIds = () => useParcelsStore.getState().history.map(({ parcel }) => parcel.id);

function recordLookup(id = 'parcel-1', overrides = {}) {
  jest.advanceTimersByTime(1000);
  const response = createLookupResponse({ parcel: createParcel({ id }), ...overrides });
  return useParcelsStore.getState().recordLookup(response);
}

async function switchUser(id) {
  await useSessionStore.getState().signOut();
  await startSession({ account: createAccount({ id }) });
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(async () => {
  jest.useFakeTimers();
  await startSession();
});

describe('recordLookup', () => {
  it('moves a repeated lookup to the top', async () => {
    for (const id of ['first', 'second', 'first']) await recordLookup(id);
    expect(listHistoryIds()).toEqual(['first', 'second']);
  });

  it('lists only the first of several matches', async () => {
    const otherMatches = [{ parcel: createParcel({ id: 'other' }), risk: null }];
    await recordLookup('first', { otherMatches });
    expect(listHistoryIds()).toEqual(['first']);
  });

  it('lists nothing when no parcel was found', async () => {
    await recordLookup('', { status: 'not_found', parcel: null });
    expect(listHistoryIds()).toEqual([]);
  });
});

describe('two accounts on one device', () => {
  it('shows the next user nothing', async () => {
    await recordLookup();
    await useParcelsStore.getState().saveParcel('parcel-1');
    await switchUser('user-2');
    expect(useParcelsStore.getState()).toMatchObject({ status: 'ready', history: [], saved: [] });
    expect(useSnapshotsStore.getState()).toEqual({});
  });

  it('restores the lists when the first user returns', async () => {
    await recordLookup();
    await switchUser('user-2');
    await switchUser('user-1');
    expect(listHistoryIds()).toEqual(['parcel-1']);
  });

  it("does not undo the first user's removal into the next user's list", async () => {
    await recordLookup();
    const { history, removeEntry } = useParcelsStore.getState();
    const undo = await removeEntry(history[0]);
    await switchUser('user-2');
    await undo();
    expect(listHistoryIds()).toEqual([]);
  });

  it('gives the next user no part of a write that was pending', async () => {
    const write = recordLookup();
    useSessionStore.setState({ account: createAccount({ id: 'user-2' }) });
    await write;
    expect(await readRows('user-2')).toEqual([]);
    expect(useSnapshotsStore.getState()).toEqual({});
  });
});

it('keeps the lists when the token expires', async () => {
  await recordLookup();
  expireSession();
  expect(listHistoryIds()).toEqual(['parcel-1']);
});

describe('account deletion during a write', () => {
  beforeEach(async () => {
    mockApi.onDelete('/me').reply(204);
    await Promise.all([recordLookup(), useSessionStore.getState().eraseAccount()]);
  });

  it('leaves no key', async () => {
    expect(await readRows('user-1')).toEqual([]);
  });

  it('reports no failed write', () => {
    expect(useStorageStore.getState().writeFailureCount).toBe(0);
  });
});

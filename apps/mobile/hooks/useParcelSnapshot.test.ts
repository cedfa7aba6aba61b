import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { onServerEvent } from '@/services/events.service';
import { useParcelsStore } from '@/stores/parcels.store';
import { useSessionStore } from '@/stores/session.store';
import { createLookupResponse, createParcel, createRisk, mockApi, startSession } from '@/testing';
import { createSurroundings } from '@/testing/shapes';
import { createCircularParcel, createHistoryEntry, createTestSnapshot } from '@/testing/snapshots';
import { getRepository, readRows } from '@/testing/storage';

import { useParcelSnapshot } from './useParcelSnapshot';

jest.mock('@/services/events.service', () => ({ onServerEvent: jest.fn(() => jest.fn()) }));

const PARCEL_PATH = '/parcels/parcel-1';
const LOOKED_UP_AT = '2027-01-10T14:42:00.000Z';
const surroundings = createSurroundings();
const stored = createTestSnapshot();

const countRefreshes = () => mockApi.history.get.filter(({ url }) => url === PARCEL_PATH).length;
const flushTasks = () => act(() => jest.advanceTimersByTimeAsync(0));

function createDeferred() {
  let resolve;
  const promise = new Promise((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}

function mockRefresh(overrides = {}) {
  const response = {
    status: 'found',
    parcel: createParcel(),
    risk: createRisk(),
    otherMatches: [],
  };
  mockApi.onGet(PARCEL_PATH).reply(200, { ...response, ...overrides });
}

async function openParcel(parcelId = 'parcel-1') {
  const hook = renderHook(() => useParcelSnapshot(parcelId));
  await flushTasks();
  return hook;
}

async function emitZonesChanged() {
  const [, listener] = jest.mocked(onServerEvent).mock.lastCall;
  act(listener);
  await flushTasks();
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-10T15:00:00Z') });
  await startSession();
});

describe('after a lookup', () => {
  const recordLookup = (overrides) =>
    useParcelsStore.getState().recordLookup(createLookupResponse(overrides));

  it('is ready on the first render', async () => {
    void recordLookup();
    const { result } = renderHook(() => useParcelSnapshot('parcel-1'));
    expect(result.current.snapshot).toEqual(stored);
    await flushTasks();
  });

  it('sends no refresh', async () => {
    await recordLookup();
    await openParcel();
    expect(countRefreshes()).toBe(0);
  });

  it('refreshes when the parcel is closed and opened again', async () => {
    await recordLookup();
    (await openParcel()).unmount();
    await openParcel();
    expect(countRefreshes()).toBe(1);
  });

  it('opens another match, which lists the first', async () => {
    await recordLookup({ otherMatches: [{ parcel: createParcel({ id: 'other' }), risk: null }] });
    const { result } = await openParcel('other');
    expect(result.current.snapshot.otherMatches).toMatchObject([{ id: 'parcel-1' }]);
  });

  it('reports what changed since the stored snapshot', async () => {
    await getRepository().writeSnapshot(stored, LOOKED_UP_AT);
    await recordLookup({ parcel: createParcel({ officialAreaM2: 900 }) });
    expect((await openParcel()).result.current.changes).toEqual(['area']);
  });

  it('stores the surroundings for offline use', async () => {
    mockApi.onGet(`${PARCEL_PATH}/surroundings`).reply(200, surroundings);
    await recordLookup();
    (await openParcel()).unmount();
    mockApi.reset();
    expect((await openParcel()).result.current.surroundings).toEqual(surroundings);
  });

  it('shows the risk that a retry returns', async () => {
    mockApi.onPost(`${PARCEL_PATH}/risk`).reply(200, { risk: createRisk() });
    await recordLookup({ risk: null });
    const { result } = await openParcel();
    await act(() => result.current.retryRisk());
    expect(result.current.snapshot.risk).toEqual(createRisk());
  });

  it('retries an unavailable risk when the zone data changes', async () => {
    mockApi.onPost(`${PARCEL_PATH}/risk`).reply(200, { risk: createRisk() });
    await recordLookup({ risk: null });
    const { result } = await openParcel();
    await emitZonesChanged();
    expect(result.current.snapshot.risk).toEqual(createRisk());
  });

  it('refreshes a partial risk when the zone data changes, without a risk retry', async () => {
    await recordLookup({ risk: createRisk({ checkedZoneTypes: ['protected'] }) });
    await openParcel();
    await emitZonesChanged();
    expect([countRefreshes(), mockApi.history.post.length]).toEqual([1, 0]);
  });
});

describe('with a stored snapshot', () => {
  beforeEach(async () => {
    await getRepository().writeSnapshot(stored, LOOKED_UP_AT);
    await getRepository().writeSurroundings(stored, surroundings);
  });

  it('shows it while the refresh is pending', async () => {
    mockApi.onGet(PARCEL_PATH).reply(() => new Promise(() => undefined));
    const { result } = await openParcel();
    expect(result.current).toMatchObject({ status: 'ready', snapshot: stored, isRefreshing: true });
  });

  it('shares one refresh between two screens', async () => {
    await openParcel();
    await openParcel();
    expect(countRefreshes()).toBe(1);
  });

  it('is a saved copy when the refresh fails', async () => {
    mockApi.onGet(PARCEL_PATH).reply(504, { code: 'source_timeout' });
    const { result } = await openParcel();
    expect(result.current).toMatchObject({ snapshot: stored, isSavedCopy: true });
  });

  it('refreshes a saved copy when the connection returns', async () => {
    mockApi.onGet(PARCEL_PATH).networkError();
    const { result } = await openParcel();
    mockRefresh();
    await act(() => useSessionStore.getState().refreshAccount());
    await waitFor(() => expect(result.current.isSavedCopy).toBe(false));
  });

  it('reports an annulment and updates the list', async () => {
    mockRefresh({ parcel: createParcel({ status: 'annulled' }) });
    const { result } = await openParcel();
    expect(result.current.changes).toEqual(['annulled']);
    expect(useParcelsStore.getState().history[0].parcel.status).toBe('annulled');
  });

  it('keeps a change for the next visit when it arrives after the screen closed', async () => {
    const { promise, resolve } = createDeferred();
    mockApi.onGet(PARCEL_PATH).reply(() => promise);
    (await openParcel()).unmount();
    resolve([200, { ...stored, status: 'found', parcel: createParcel({ officialAreaM2: 900 }) }]);
    await flushTasks();
    expect((await openParcel()).result.current.changes).toEqual(['area']);
  });

  it('keeps the data of a parcel that is gone', async () => {
    mockRefresh({ status: 'gone', parcel: null, risk: null });
    const { result } = await openParcel();
    expect(result.current.snapshot).toEqual({ ...stored, isGone: true });
  });

  it('keeps the stored risk when the refresh has none', async () => {
    mockRefresh({ risk: null });
    expect((await openParcel()).result.current.snapshot.risk).toEqual(stored.risk);
  });

  it('drops the risk and the surroundings when the boundary changed', async () => {
    mockRefresh({ parcel: createCircularParcel(5), risk: null });
    const { result } = await openParcel();
    expect(result.current).toMatchObject({ snapshot: { risk: null }, surroundings: null });
  });

  it('repairs a corrupt snapshot through the refresh', async () => {
    const [[key]] = await readRows('/snapshot/');
    await AsyncStorage.setItem(key, '{');
    mockRefresh();
    await openParcel();
    expect((await getRepository().readSnapshot('parcel-1')).snapshot).toEqual(stored);
  });

  it('is unreadable when the snapshot is corrupt and the refresh fails', async () => {
    const [[key]] = await readRows('/snapshot/');
    await AsyncStorage.setItem(key, '{');
    expect((await openParcel()).result.current.status).toBe('unreadable');
  });

  it('writes nothing when a refresh finishes after the account is deleted', async () => {
    const { promise, resolve } = createDeferred();
    mockApi.onGet(PARCEL_PATH).reply(() => promise);
    mockApi.onDelete('/me').reply(204);
    await openParcel();
    await act(() => useSessionStore.getState().eraseAccount());
    resolve([200, { ...stored, status: 'found' }]);
    await flushTasks();
    expect(await readRows('user-1')).toEqual([]);
  });
});

describe('with an evicted snapshot', () => {
  it('opens through the free refresh', async () => {
    mockRefresh();
    expect((await openParcel()).result.current.snapshot).toEqual(stored);
  });

  it('marks the History entry of a parcel that is gone', async () => {
    await getRepository().restoreEntry(createHistoryEntry());
    mockRefresh({ status: 'gone', parcel: null, risk: null });
    await openParcel();
    expect(useParcelsStore.getState().history[0].parcel.isGone).toBe(true);
  });

  it('is missing without a connection', async () => {
    mockApi.onGet(PARCEL_PATH).networkError();
    const { result } = await openParcel();
    expect(result.current).toMatchObject({ status: 'missing', errorCode: 'network' });
  });
});

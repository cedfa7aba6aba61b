import { act, renderHook } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { onServerEvent } from '@/services/events.service';
import { useReceiptStore } from '@/stores/receipt.store';
import { useSessionStore } from '@/stores/session.store';
import { createAccount, createQuota, mockApi, startSession, TEST_TOKEN } from '@/testing';

import { useLiveUpdates } from './useLiveUpdates';

let sockets: FakeWebSocket[];

class FakeWebSocket {
  onopen: () => void;
  onmessage: ((message: { data: string }) => void) | null;
  onclose: ((event: { code: number }) => void) | null;
  send = jest.fn();
  close = jest.fn(() => this.onclose?.({ code: 1000 }));

  constructor(readonly url: string) {
    sockets.push(this);
  }
}

const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const getAccount = () => useSessionStore.getState().account;

async function startLiveUpdates(account = createAccount()) {
  await startSession({ account });
  renderHook(useLiveUpdates);
  await advanceTime(0);
}

async function receiveEvent(type: string) {
  act(() => sockets.at(-1).onmessage({ data: JSON.stringify({ type }) }));
  await advanceTime(0);
}

function closeFromServer(code = 1006) {
  act(() => sockets.at(-1).onclose({ code }));
}

function changeAppState(state: AppStateStatus) {
  AppState.currentState = state;
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  act(() => calls.forEach(([, listener]) => listener(state)));
}

beforeEach(() => {
  jest.useFakeTimers();
  // Removes the jitter: each reconnect delay is half of its upper bound.
  jest.spyOn(Math, 'random').mockReturnValue(0);
  jest.mocked(AppState.addEventListener).mockClear();
  AppState.currentState = 'active';
  sockets = [];
  Object.assign(globalThis, { WebSocket: FakeWebSocket });
});

describe('connection', () => {
  it('sends the token in the first message and not in the URL', async () => {
    await startLiveUpdates();

    sockets[0].onopen();

    expect(sockets[0].url).toBe('wss://api.example.com/events');
    expect(sockets[0].send).toHaveBeenCalledWith(JSON.stringify({ token: TEST_TOKEN }));
  });

  it('doubles the reconnect delay up to a limit', async () => {
    await startLiveUpdates();

    for (const delayMs of [500, 1000, 2000, 4000, 8000, 15_000, 15_000]) {
      const socketCount = sockets.length;
      closeFromServer();
      await advanceTime(delayMs - 1);
      expect(sockets).toHaveLength(socketCount);
      await advanceTime(1);
      expect(sockets).toHaveLength(socketCount + 1);
    }
  });

  it('resets the reconnect delay after a successful connection', async () => {
    await startLiveUpdates();
    closeFromServer();
    await advanceTime(500);
    await receiveEvent('ready');

    closeFromServer();
    await advanceTime(500);

    expect(sockets).toHaveLength(3);
  });

  it('stays closed in the background', async () => {
    await startLiveUpdates();

    changeAppState('background');
    await advanceTime(60_000);

    expect(sockets[0].close).toHaveBeenCalled();
    expect(sockets).toHaveLength(1);
  });

  it('reconnects on return to the foreground', async () => {
    await startLiveUpdates();
    changeAppState('background');

    changeAppState('active');

    expect(sockets).toHaveLength(2);
  });

  it('closes on sign-out', async () => {
    await startLiveUpdates();

    await act(() => useSessionStore.getState().signOut());

    expect(sockets[0].close).toHaveBeenCalled();
  });

  it('expires the session instead of reconnecting when the token is revoked', async () => {
    await startLiveUpdates();
    mockApi.onGet('/me').reply(401, { code: 'unauthorized' });

    closeFromServer(4401);
    await advanceTime(60_000);

    expect(useSessionStore.getState().status).toBe('expired');
    expect(sockets).toHaveLength(1);
  });
});

describe('events', () => {
  it.each(['ready', 'quota_changed', 'entitlement_changed'])(
    'refreshes the account on %s',
    async (type) => {
      await startLiveUpdates();
      const expectedAccount = createAccount({ plan: 'basic' });
      mockApi.onGet('/me').reply(200, expectedAccount);

      await receiveEvent(type);

      expect(getAccount()).toEqual(expectedAccount);
    },
  );

  it('calls a listener only for its event type', async () => {
    await startLiveUpdates();
    const listener = jest.fn();
    const unsubscribe = onServerEvent('zones_changed', listener);

    await receiveEvent('quota_changed');
    await receiveEvent('zones_changed');
    unsubscribe();

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('without a WebSocket', () => {
  it('picks up a plan change within five minutes', async () => {
    await startLiveUpdates();
    mockApi.onGet('/me').reply(200, createAccount({ plan: 'basic' }));

    await advanceTime(5 * 60_000);

    expect(getAccount().entitlement.effectivePlan).toBe('basic');
  });

  it('reloads the quota when the month rolls over', async () => {
    const resetsAt = new Date(Date.now() + 60_000).toISOString();
    await startLiveUpdates(createAccount({ quota: { ...createQuota(10), resetsAt } }));
    mockApi.onGet('/me').reply(200, createAccount());

    await advanceTime(75_000);

    expect(getAccount().quota.remainingCount).toBe(10);
  });

  it('retries a receipt that did not reach the server', async () => {
    await startLiveUpdates();
    const account = createAccount({ plan: 'basic' });
    mockApi.onPost('/entitlements/sync').networkErrorOnce();
    await act(() => useReceiptStore.getState().submit('receipt-1'));
    mockApi.onPost('/entitlements/sync').reply(200, account.entitlement);

    await advanceTime(15_000);

    expect(useReceiptStore.getState()).toMatchObject({ pendingValue: null, failure: null });
  });
});

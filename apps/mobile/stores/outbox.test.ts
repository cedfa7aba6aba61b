import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { ApiError } from '@/services/api.client';
import { createAccount, startSession } from '@/testing';

import { createOutboxStore } from './outbox';
import { useSessionStore } from './session.store';

const send = jest.fn();
const useOutbox = createOutboxStore<string>('test', send);

const submit = (value: string) => useOutbox.getState().submit(value);

async function switchUser(id: string) {
  await useSessionStore.getState().signOut();
  await startSession({ account: createAccount({ id }) });
}

beforeEach(async () => {
  send.mockReset().mockResolvedValue(undefined);
  await startSession();
});

describe('createOutboxStore', () => {
  it('sends an accepted value once', async () => {
    await submit('first');
    await switchUser('user-1');
    await useOutbox.getState().flush();

    expect(send.mock.calls).toEqual([['first']]);
  });

  it.each(['network', 'service_unavailable', 'rate_limited', 'unauthorized'] as const)(
    'keeps the value after the error %s',
    async (code) => {
      send.mockRejectedValue(new ApiError(code));

      await submit('first');

      expect(useOutbox.getState()).toMatchObject({ pendingValue: 'first', failure: 'retryable' });
    },
  );

  it('drops a value that the server rejects', async () => {
    send.mockRejectedValue(new ApiError('receipt_rejected'));

    await submit('first');

    expect(useOutbox.getState()).toMatchObject({ pendingValue: null, failure: 'rejected' });
  });

  it("sends a stored value when its user's next session starts", async () => {
    send.mockRejectedValueOnce(new ApiError('network'));
    await submit('first');

    await switchUser('user-1');

    await waitFor(() => expect(send.mock.calls).toEqual([['first'], ['first']]));
  });

  it("does not send one user's value for the next user", async () => {
    send.mockRejectedValueOnce(new ApiError('network'));
    await submit('first');

    await switchUser('user-2');
    await useOutbox.getState().flush();

    expect(send).toHaveBeenCalledTimes(1);
  });

  it('sends a value submitted during a request after that request', async () => {
    send.mockImplementationOnce(async () => void submit('second'));

    await submit('first');

    await waitFor(() => expect(send.mock.calls).toEqual([['first'], ['second']]));
  });

  it('sends the value even when the disk is full', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    await useSessionStore.getState().refreshAccount();
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('SQLITE_FULL'));

    await submit('first');

    expect(warn).toHaveBeenCalledWith('Outbox storage failed for name=test', expect.any(Error));
    expect(send).toHaveBeenCalledWith('first');
  });
});

import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';

import { type ApiErrorCode, getErrorCode } from '@/services/api.client';
import { getUserKey } from '@/services/user-data';

import { onUserChange } from './session.store';

const PERMANENT_ERROR_CODES: ApiErrorCode[] = ['receipt_rejected', 'invalid_request'];

export interface OutboxState<Value> {
  /** The value that the server has not accepted yet. */
  pendingValue: Value | null;
  /** Why the last attempt failed. A `rejected` value is dropped; a `retryable` one stays. */
  failure: 'retryable' | 'rejected' | null;
  /** Replaces the pending value, stores it and sends it. Never rejects. */
  submit(value: Value): Promise<void>;
  /** Sends the pending value, if there is one. Never rejects. */
  flush(): Promise<void>;
  dismissRejection(): void;
}

/**
 * Creates a store that keeps one value per user on disk until `send` succeeds, so that neither a
 * lost connection nor a restart loses it. `name` is part of the storage key.
 */
export function createOutboxStore<Value extends string>(
  name: string,
  send: (value: Value) => Promise<void>,
): UseBoundStore<StoreApi<OutboxState<Value>>> {
  let storageKey: string | null = null;
  let lastAttempt = Promise.resolve();

  function logStorageError(error: unknown): void {
    console.warn(`Outbox storage failed for name=${name}`, error);
  }

  async function sendPendingValue(): Promise<void> {
    const key = storageKey;
    const value = useStore.getState().pendingValue;
    if (key === null || value === null) return;

    const failure = await send(value).then(
      () => null,
      (error) => (PERMANENT_ERROR_CODES.includes(getErrorCode(error)) ? 'rejected' : 'retryable'),
    );
    const isSuperseded = key !== storageKey || value !== useStore.getState().pendingValue;
    if (isSuperseded) return;
    if (failure === 'retryable') {
      useStore.setState({ failure });
      return;
    }
    useStore.setState({ pendingValue: null, failure });
    await AsyncStorage.removeItem(key).catch(logStorageError);
  }

  async function loadPendingValue(key: string): Promise<void> {
    const storedValue = (await AsyncStorage.getItem(key)) as Value | null;
    const { pendingValue, flush } = useStore.getState();
    if (storedValue === null || key !== storageKey || pendingValue !== null) return;
    useStore.setState({ pendingValue: storedValue, failure: 'retryable' });
    await flush();
  }

  const useStore = create<OutboxState<Value>>((set, get) => ({
    pendingValue: null,
    failure: null,

    async submit(value) {
      if (storageKey === null) return;
      set({ pendingValue: value, failure: null });
      await AsyncStorage.setItem(storageKey, value).catch(logStorageError);
      await get().flush();
    },

    flush() {
      // Attempts run in sequence, so that an older value never reaches the server last.
      lastAttempt = lastAttempt.then(sendPendingValue);
      return lastAttempt;
    },

    dismissRejection: () => set({ failure: null }),
  }));

  onUserChange((userId) => {
    storageKey = userId === null ? null : getUserKey(userId, 'outbox', name);
    useStore.setState({ pendingValue: null, failure: null });
    if (storageKey !== null) loadPendingValue(storageKey).catch(logStorageError);
  });

  return useStore;
}

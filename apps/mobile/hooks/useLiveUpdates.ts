import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { connectToServerEvents, onServerEvent } from '@/services/events.service';
import { useLanguageStore } from '@/stores/language.store';
import { useReceiptStore } from '@/stores/receipt.store';
import { useSessionStore } from '@/stores/session.store';
import { isQuotaOutdated } from '@/utils/plan';

const RETRY_INTERVAL_MS = 15_000;
const POLL_INTERVAL_MS = 5 * 60_000;

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

function refreshAccount(): void {
  void useSessionStore.getState().refreshAccount();
}

function flushOutboxes(): void {
  void useReceiptStore.getState().flush();
  void useLanguageStore.getState().flush();
}

/** The server sends no event when the month rolls over. */
function refreshOutdatedQuota(): void {
  const { account } = useSessionStore.getState();
  if (account !== null && isQuotaOutdated(account.quota)) refreshAccount();
}

function startInterval(callback: () => void, intervalMs: number): () => void {
  const timer = setInterval(callback, intervalMs);
  return () => clearInterval(timer);
}

/**
 * Keeps the account current while the app is in the foreground. Server events make changes appear
 * at once; the intervals keep the app correct on a network that blocks WebSockets.
 */
export function useLiveUpdates(): void {
  const token = useSessionStore((state) => state.token);
  const isInBackground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState === 'background',
  );

  useEffect(() => {
    if (token === null || isInBackground) return;
    flushOutboxes();
    const cleanups = [
      // On a refused token, the refresh gets the 401 that expires the session.
      connectToServerEvents(token, refreshAccount),
      onServerEvent('ready', flushOutboxes),
      onServerEvent('ready', refreshAccount),
      onServerEvent('quota_changed', refreshAccount),
      onServerEvent('entitlement_changed', refreshAccount),
      startInterval(flushOutboxes, RETRY_INTERVAL_MS),
      startInterval(refreshOutdatedQuota, RETRY_INTERVAL_MS),
      startInterval(refreshAccount, POLL_INTERVAL_MS),
    ];
    return () => cleanups.forEach((cleanUp) => cleanUp());
  }, [token, isInBackground]);
}

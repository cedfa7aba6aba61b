import { addNetworkStateListener } from 'expo-network';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useConnectionStore } from '@/stores/connection.store';
import { useSessionStore } from '@/stores/session.store';

const OFFLINE_POLL_INTERVAL_MS = 10_000;

function refreshAccount(): void {
  if (AppState.currentState !== 'background') void useSessionStore.getState().refreshAccount();
}

/**
 * Refreshes the account on return to the foreground, on a network change, and periodically while
 * offline. The outcome of that request is what raises and clears the offline state.
 */
export function useAccountRefresh(): void {
  const isOffline = useConnectionStore((state) => state.isOffline);

  useEffect(() => {
    const subscriptions = [
      AppState.addEventListener('change', (state) => state === 'active' && refreshAccount()),
      addNetworkStateListener(refreshAccount),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  useEffect(() => {
    if (!isOffline) return;
    const interval = setInterval(refreshAccount, OFFLINE_POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isOffline]);
}

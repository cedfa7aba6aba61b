import { onServerEvent } from '@/services/events.service';

import { useConnectionStore } from './connection.store';
import type { SnapshotSync } from './snapshot-sync';
import { getOpenParcel, removeOpenParcel } from './snapshots.store';

interface Subscription {
  screenCount: number;
  unsubscribe: () => void;
}

const subscriptions = new Map<string, Subscription>();

function startSync(parcelId: string, sync: SnapshotSync): Subscription {
  void sync.open();

  const unsubscribeFromZones = onServerEvent('zones_changed', () => {
    // A risk retry needs no Registry request, but it asks the server for another zone download
    // while a layer is missing. Sending it for a partial risk would repeat this event forever.
    void (getOpenParcel(parcelId).snapshot?.risk ? sync.refresh() : sync.retryRisk());
  });
  const unsubscribeFromConnection = useConnectionStore.subscribe((state, previousState) => {
    const { errorCode, isRefreshing } = getOpenParcel(parcelId);
    const hasReconnected = previousState.isOffline && !state.isOffline;
    if (hasReconnected && errorCode === 'network' && !isRefreshing) void sync.refresh();
  });

  return {
    screenCount: 0,
    unsubscribe: () => {
      unsubscribeFromZones();
      unsubscribeFromConnection();
    },
  };
}

/**
 * Keeps a parcel loaded and current until the returned function is called. Screens that show the
 * same parcel share one refresh, and the parcel leaves memory with the last of them.
 */
export function retainParcel(parcelId: string, sync: SnapshotSync): () => void {
  const subscription = subscriptions.get(parcelId) ?? startSync(parcelId, sync);
  subscriptions.set(parcelId, subscription);
  subscription.screenCount += 1;

  return () => {
    subscription.screenCount -= 1;
    if (subscription.screenCount > 0) return;
    subscription.unsubscribe();
    subscriptions.delete(parcelId);
    removeOpenParcel(parcelId);
  };
}

import { create } from 'zustand';

import type { ApiErrorCode } from '@/services/api.client';
import type { Surroundings } from '@/types/api';
import type { Snapshot, SnapshotChange } from '@/types/snapshot';

/** A parcel that a screen shows, or that a lookup has just returned. */
export interface OpenParcel {
  snapshot: Snapshot | null;
  surroundings: Surroundings | null;
  /** What the server changed since the user last saw the parcel. */
  changes: SnapshotChange[];
  isUnreadable: boolean;
  isRefreshing: boolean;
  isRetryingRisk: boolean;
  /** Why the latest refresh failed, or null. */
  errorCode: ApiErrorCode | null;
  /** When a lookup returned the snapshot, in milliseconds since the epoch; otherwise 0. */
  lookedUpAtMs: number;
}

export const UNLOADED_PARCEL: OpenParcel = {
  snapshot: null,
  surroundings: null,
  changes: [],
  isUnreadable: false,
  isRefreshing: false,
  isRetryingRisk: false,
  errorCode: null,
  lookedUpAtMs: 0,
};

/** Open parcels by id. `snapshot-sync.ts` fills it. */
export const useSnapshotsStore = create<Record<string, OpenParcel>>(() => ({}));

export function getOpenParcel(parcelId: string): OpenParcel {
  return useSnapshotsStore.getState()[parcelId] ?? UNLOADED_PARCEL;
}

export function updateOpenParcel(parcelId: string, update: Partial<OpenParcel>): void {
  useSnapshotsStore.setState({ [parcelId]: { ...getOpenParcel(parcelId), ...update } });
}

export function removeOpenParcel(parcelId: string): void {
  const openParcels = { ...useSnapshotsStore.getState() };
  delete openParcels[parcelId];
  useSnapshotsStore.setState(openParcels, true);
}

import { useEffect, useMemo } from 'react';

import { retainParcel } from '@/stores/open-parcels';
import { SnapshotSync } from '@/stores/snapshot-sync';
import { type OpenParcel, UNLOADED_PARCEL, useSnapshotsStore } from '@/stores/snapshots.store';
import { useStorageStore } from '@/stores/storage.store';
import type { Snapshot } from '@/types/snapshot';

type SnapshotStatus =
  | { status: 'ready'; snapshot: Snapshot }
  | { status: 'loading' | 'missing' | 'unreadable'; snapshot: null };

export type ParcelSnapshot = SnapshotStatus &
  Pick<OpenParcel, 'surroundings' | 'changes' | 'isRefreshing' | 'isRetryingRisk' | 'errorCode'> & {
    /** True when the server could not confirm the snapshot, whose date is `parcel.fetchedAt`. */
    isSavedCopy: boolean;
    reload: () => Promise<void>;
    /** Resolves to whether the server computed a risk. */
    retryRisk: () => Promise<boolean>;
  };

function getSnapshotStatus(openParcel: OpenParcel): SnapshotStatus {
  const { snapshot, isRefreshing, errorCode, isUnreadable } = openParcel;
  if (snapshot) return { status: 'ready', snapshot };
  if (isRefreshing || errorCode === null) return { status: 'loading', snapshot };
  return { status: isUnreadable ? 'unreadable' : 'missing', snapshot };
}

/** Gives the device's copy of a parcel at once, and refreshes it in the background for free. */
export function useParcelSnapshot(parcelId: string): ParcelSnapshot {
  const repository = useStorageStore((state) => state.repository);
  const openParcel = useSnapshotsStore((state) => state[parcelId]) ?? UNLOADED_PARCEL;
  const sync = useMemo(
    () => repository && new SnapshotSync(repository, parcelId),
    [repository, parcelId],
  );

  useEffect(() => (sync ? retainParcel(parcelId, sync) : undefined), [parcelId, sync]);

  const { snapshot, surroundings, changes, isRefreshing, isRetryingRisk, errorCode } = openParcel;
  return {
    ...getSnapshotStatus(openParcel),
    surroundings,
    changes,
    isRefreshing,
    isRetryingRisk,
    errorCode,
    isSavedCopy: snapshot !== null && (errorCode !== null || snapshot.isGone),
    reload: async () => sync?.refresh(),
    retryRisk: async () => sync?.retryRisk() ?? false,
  };
}

import { create } from 'zustand';

import { type ListListeners, ParcelRepository } from '@/services/storage/parcel-repository';
import type { LookupResponse } from '@/types/api';
import type {
  Annotation,
  HistoryEntry,
  ListEntry,
  ListName,
  SavedEntry,
  Snapshot,
} from '@/types/snapshot';
import { getEntryTimestamp, getListName } from '@/utils/parcel-list';
import { createSnapshot } from '@/utils/snapshot';

import { onUserChange, useSessionStore } from './session.store';
import { SnapshotSync } from './snapshot-sync';
import { getOpenParcel, useSnapshotsStore } from './snapshots.store';
import { runWrite, useStorageStore } from './storage.store';

interface ParcelLists {
  status: 'loading' | 'ready' | 'failed';
  /** Newest lookup first. */
  history: HistoryEntry[];
  /** Most recently saved first. */
  saved: SavedEntry[];
  unreadableCounts: Record<ListName, number>;
}

/** A list changes once its write has succeeded. Each boolean result says whether it did. */
interface ParcelsState extends ParcelLists {
  load(): Promise<void>;
  /** Holds every match in memory synchronously, so a screen can open it before it is stored. */
  recordLookup(response: LookupResponse): Promise<void>;
  /** `parcelId` must be open on a screen. */
  saveParcel(parcelId: string): Promise<boolean>;
  annotateParcel(parcelId: string, annotation: Annotation): Promise<boolean>;
  /** Resolves to the function that undoes the removal, or to null when the write failed. */
  removeEntry(entry: ListEntry): Promise<(() => Promise<boolean>) | null>;
  clearList(listName: ListName): Promise<boolean>;
  /** Omits the snapshots that are missing or unreadable. */
  readSavedSnapshots(): Promise<Snapshot[]>;
}

const UNLOADED_LISTS: ParcelLists = {
  status: 'loading',
  history: [],
  saved: [],
  unreadableCounts: { history: 0, saved: 0 },
};

export const useParcelsStore = create<ParcelsState>((set, get) => ({
  ...UNLOADED_LISTS,

  async load() {
    const { repository } = useStorageStore.getState();
    if (repository === null) return;
    set({ status: 'loading' });
    try {
      await repository.load();
    } catch (error) {
      console.warn('Parcel lists could not be read', error);
      if (repository.isOpen) set({ status: 'failed' });
      return;
    }
    if (repository.isOpen) set({ status: 'ready' });
    await runWrite(() => repository.recover(), repository);
  },

  async recordLookup({ parcel, risk, otherMatches }) {
    const { repository } = useStorageStore.getState();
    if (repository === null || parcel === null) return;
    const matches = [{ parcel, risk }, ...otherMatches];
    await Promise.all(
      matches.map((match, index) => {
        const others = matches.filter((other) => other !== match);
        const lookedUpAt = index === 0 ? new Date().toISOString() : null;
        const sync = new SnapshotSync(repository, match.parcel.id);
        return sync.recordLookup(createSnapshot(match, others), lookedUpAt);
      }),
    );
  },

  async saveParcel(parcelId) {
    const { snapshot } = getOpenParcel(parcelId);
    return snapshot !== null && runWrite((repository) => repository.saveParcel(snapshot));
  },

  annotateParcel: (parcelId, annotation) =>
    runWrite((repository) => repository.annotateParcel(parcelId, annotation)),

  async removeEntry(entry) {
    // The undo belongs to this user, whoever is signed in when it runs.
    const ownerRepository = useStorageStore.getState().repository;
    const isRemoved = await runWrite((repository) =>
      repository.removeEntry(getListName(entry), entry.parcel.id),
    );
    const undo = (): Promise<boolean> =>
      runWrite((repository) => repository.restoreEntry(entry), ownerRepository);
    return isRemoved ? undo : null;
  },

  clearList: (listName) => runWrite((repository) => repository.clearList(listName)),

  async readSavedSnapshots() {
    const { repository } = useStorageStore.getState();
    if (repository === null) return [];
    const results = await Promise.all(
      get().saved.map(({ parcel }) => repository.readSnapshot(parcel.id)),
    );
    return results.flatMap(({ snapshot }) => snapshot ?? []);
  },
}));

function sortNewestFirst<Entry extends ListEntry>(entries: Entry[]): Entry[] {
  // Timestamps from `toISOString` sort as text.
  return entries.sort((first, second) =>
    getEntryTimestamp(first) < getEntryTimestamp(second) ? 1 : -1,
  );
}

const LIST_LISTENERS: ListListeners = {
  history: (entries, unreadableCount) =>
    useParcelsStore.setState(({ unreadableCounts }) => ({
      history: sortNewestFirst(entries),
      unreadableCounts: { ...unreadableCounts, history: unreadableCount },
    })),
  saved: (entries, unreadableCount) =>
    useParcelsStore.setState(({ unreadableCounts }) => ({
      saved: sortNewestFirst(entries),
      unreadableCounts: { ...unreadableCounts, saved: unreadableCount },
    })),
};

function switchRepository(userId: string | null): void {
  useStorageStore.getState().repository?.close();
  useStorageStore.setState({
    repository: userId === null ? null : new ParcelRepository(userId, LIST_LISTENERS),
  });
  useSnapshotsStore.setState({}, true);
  useParcelsStore.setState(UNLOADED_LISTS);
  void useParcelsStore.getState().load();
}

onUserChange(switchRepository);
// This module can load after the session is restored.
switchRepository(useSessionStore.getState().account?.id ?? null);

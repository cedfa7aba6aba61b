import type { Surroundings } from '@/types/api';
import type {
  Annotation,
  HistoryEntry,
  ListEntry,
  ListName,
  SavedEntry,
  Snapshot,
} from '@/types/snapshot';
import { buildMapGeometry, summarizeSnapshot } from '@/utils/snapshot';

import { ChunkedIndex, type IndexListener } from './chunked-index';
import { parseRecord, serializeRecord } from './record';
import { historyEntrySchema, journalSchema, savedEntrySchema } from './schemas';
import { SnapshotCache } from './snapshot-cache';
import type { SnapshotReadResult } from './snapshot-rows';
import { UserStorage } from './user-storage';

const JOURNAL_KEY = 'journal';

export interface ListListeners {
  history: IndexListener<HistoryEntry>;
  saved: IndexListener<SavedEntry>;
}

async function markEntryAsGone<Entry extends ListEntry>(
  list: ChunkedIndex<Entry>,
  parcelId: string,
): Promise<void> {
  const entry = list.entries.get(parcelId);
  if (entry) await list.set(parcelId, { ...entry, parcel: { ...entry.parcel, isGone: true } });
}

/** One user's History, Saved list and snapshots. Operations run one at a time, in call order. */
export class ParcelRepository {
  private readonly storage: UserStorage;
  private readonly cache: SnapshotCache;
  private readonly lists: { history: ChunkedIndex<HistoryEntry>; saved: ChunkedIndex<SavedEntry> };
  private isLoaded = false;

  constructor(userId: string, listeners: Partial<ListListeners> = {}) {
    this.storage = new UserStorage(userId);
    this.cache = new SnapshotCache(this.storage);
    this.lists = {
      history: new ChunkedIndex(this.storage, 'history', historyEntrySchema, listeners.history),
      saved: new ChunkedIndex(this.storage, 'saved', savedEntrySchema, listeners.saved),
    };
  }

  get isOpen(): boolean {
    return this.storage.isOpen;
  }

  close(): void {
    this.storage.close();
  }

  load(): Promise<void> {
    return this.storage.runExclusive(() => this.loadIndexes());
  }

  /** Completes an interrupted write, then removes the snapshots of deleted entries. */
  recover(): Promise<void> {
    return this.runOperation(async () => {
      await this.replayJournal();
      await this.removeUnreferencedSnapshots();
    });
  }

  readSnapshot(parcelId: string): Promise<SnapshotReadResult> {
    return this.runOperation(() => this.cache.read(parcelId));
  }

  /** With `lookedUpAt`, also adds the parcel to History or moves it to the top. */
  writeSnapshot(snapshot: Snapshot, lookedUpAt: string | null): Promise<void> {
    return this.runOperation(async () => {
      await this.commitSnapshot(snapshot, lookedUpAt);
      await this.cache.evictOldest((parcelId) => this.lists.saved.mayContain(parcelId));
    });
  }

  /** Marks the entries of a parcel that has no snapshot left to carry the mark. */
  markAsGone(parcelId: string): Promise<void> {
    return this.runOperation(async () => {
      await markEntryAsGone(this.lists.history, parcelId);
      await markEntryAsGone(this.lists.saved, parcelId);
    });
  }

  readSurroundings(snapshot: Snapshot): Promise<Surroundings | null> {
    return this.runOperation(() => this.cache.readSurroundings(snapshot));
  }

  writeSurroundings(snapshot: Snapshot, surroundings: Surroundings): Promise<void> {
    return this.runOperation(() => this.cache.writeSurroundings(snapshot, surroundings));
  }

  /** Stores the snapshot again first, so that a saved entry always has an offline copy. */
  saveParcel(snapshot: Snapshot): Promise<void> {
    return this.runOperation(async () => {
      if (this.lists.saved.entries.has(snapshot.parcel.id)) return;
      await this.commitSnapshot(snapshot, null);
      await this.lists.saved.set(snapshot.parcel.id, {
        parcel: summarizeSnapshot(snapshot),
        ...buildMapGeometry(snapshot.parcel),
        label: '',
        note: '',
        savedAt: new Date().toISOString(),
      });
    });
  }

  annotateParcel(parcelId: string, annotation: Annotation): Promise<void> {
    return this.runOperation(async () => {
      const entry = this.lists.saved.entries.get(parcelId);
      if (!entry) throw new Error(`parcelId=${parcelId} is not saved`);
      await this.lists.saved.set(parcelId, { ...entry, ...annotation });
    });
  }

  /** Keeps the snapshot until the next `recover()`, so that `restoreEntry` works offline. */
  removeEntry(listName: ListName, parcelId: string): Promise<void> {
    return this.runOperation(() => this.lists[listName].remove(parcelId));
  }

  /** Undoes `removeEntry`. */
  restoreEntry(entry: ListEntry): Promise<void> {
    return this.runOperation(async () => {
      const parcelId = entry.parcel.id;
      if ('savedAt' in entry) await this.lists.saved.set(parcelId, entry);
      else await this.lists.history.set(parcelId, entry);
      // A refresh may have changed the snapshot since the entry was removed.
      const { snapshot } = await this.cache.read(parcelId);
      if (snapshot) await this.updateLists(snapshot, null);
    });
  }

  clearList(listName: ListName): Promise<void> {
    return this.runOperation(async () => {
      await this.lists[listName].clear();
      await this.removeUnreferencedSnapshots();
    });
  }

  /** Loads first: eviction and updates are only correct with complete indexes. */
  private runOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    return this.storage.runExclusive(async () => {
      await this.loadIndexes();
      return operation();
    });
  }

  private async loadIndexes(): Promise<void> {
    if (this.isLoaded) return;
    await this.lists.saved.load();
    await this.lists.history.load();
    await this.cache.load();
    this.isLoaded = true;
  }

  /** The journal marks the interval in which the lists may disagree with the snapshot. */
  private async commitSnapshot(snapshot: Snapshot, lookedUpAt: string | null): Promise<void> {
    await this.replayJournal();
    const journal = serializeRecord({ parcelId: snapshot.parcel.id, lookedUpAt });
    await this.storage.setItems([[JOURNAL_KEY, journal]]);
    await this.cache.write(snapshot);
    await this.updateLists(snapshot, lookedUpAt);
    await this.storage.removeItems([JOURNAL_KEY]);
  }

  private async replayJournal(): Promise<void> {
    const journal = parseRecord(await this.storage.getItem(JOURNAL_KEY), journalSchema);
    if (!journal) return;
    const { snapshot } = await this.cache.read(journal.parcelId);
    if (snapshot) await this.updateLists(snapshot, journal.lookedUpAt);
    await this.storage.removeItems([JOURNAL_KEY]);
  }

  private async updateLists(snapshot: Snapshot, newLookedUpAt: string | null): Promise<void> {
    const { history, saved } = this.lists;
    const parcel = summarizeSnapshot(snapshot);

    const lookedUpAt = newLookedUpAt ?? history.entries.get(parcel.id)?.lookedUpAt;
    if (lookedUpAt) await history.set(parcel.id, { parcel, lookedUpAt });

    const savedEntry = saved.entries.get(parcel.id);
    if (savedEntry) {
      await saved.set(parcel.id, { ...savedEntry, parcel, ...buildMapGeometry(snapshot.parcel) });
    }
  }

  private removeUnreferencedSnapshots(): Promise<void> {
    const { history, saved } = this.lists;
    return this.cache.removeUnreferenced((id) => history.mayContain(id) || saved.mayContain(id));
  }
}

import type { Surroundings } from '@/types/api';
import type { Snapshot } from '@/types/snapshot';
import { computeFingerprint } from '@/utils/snapshot';

import { ChunkedIndex } from './chunked-index';
import { parseRecord, serializeRecord } from './record';
import { type CacheEntry, cacheEntrySchema, surroundingsFileSchema } from './schemas';
import {
  readSnapshotRows,
  removeSnapshotRows,
  type SnapshotReadResult,
  writeSnapshotRows,
} from './snapshot-rows';
import type { UserStorage } from './user-storage';

export const MAX_UNPINNED_COUNT = 1000;
export const MAX_UNPINNED_SIZE = 30_000_000;

type IdPredicate = (parcelId: string) => boolean;

function getSurroundingsPath(parcelId: string): string {
  return `surroundings/${parcelId}.json`;
}

/** Snapshots and their surroundings, with an index of sizes and dates for eviction. */
export class SnapshotCache {
  private readonly index: ChunkedIndex<CacheEntry>;

  constructor(private readonly storage: UserStorage) {
    this.index = new ChunkedIndex(storage, 'cache', cacheEntrySchema);
  }

  load(): Promise<void> {
    return this.index.load();
  }

  read(parcelId: string): Promise<SnapshotReadResult> {
    return readSnapshotRows(this.storage, parcelId);
  }

  /** Writes the index entry first, so that no snapshot exists without one and escapes eviction. */
  async write(snapshot: Snapshot): Promise<void> {
    await this.index.set(snapshot.parcel.id, {
      size: JSON.stringify(snapshot).length,
      storedAt: new Date().toISOString(),
      otherMatchIds: snapshot.otherMatches.map(({ id }) => id),
    });
    await writeSnapshotRows(this.storage, snapshot);
  }

  /** Returns null unless the stored surroundings were downloaded for this boundary and risk. */
  async readSurroundings(snapshot: Snapshot): Promise<Surroundings | null> {
    const text = await this.storage.readFile(getSurroundingsPath(snapshot.parcel.id));
    const file = parseRecord(text, surroundingsFileSchema);
    return file?.fingerprint === computeFingerprint(snapshot) ? file.surroundings : null;
  }

  async writeSurroundings(snapshot: Snapshot, surroundings: Surroundings): Promise<void> {
    if (!this.index.entries.has(snapshot.parcel.id)) return;
    await this.storage.writeFile(
      getSurroundingsPath(snapshot.parcel.id),
      serializeRecord({ fingerprint: computeFingerprint(snapshot), surroundings }),
    );
  }

  /** Removes the least recently stored unpinned snapshots beyond the count and size limits. */
  async evictOldest(isPinned: IdPredicate): Promise<void> {
    const newestFirst = [...this.index.entries]
      .filter(([parcelId]) => !isPinned(parcelId))
      .sort(([, first], [, second]) => Date.parse(second.storedAt) - Date.parse(first.storedAt));
    let totalSize = 0;
    for (const [rank, [parcelId, { size }]] of newestFirst.entries()) {
      totalSize += size;
      if (rank >= MAX_UNPINNED_COUNT || totalSize > MAX_UNPINNED_SIZE) await this.remove(parcelId);
    }
  }

  /** Removes every snapshot that is neither listed nor another match of a listed parcel. */
  async removeUnreferenced(isListed: IdPredicate): Promise<void> {
    const referencedIds = new Set(
      [...this.index.entries]
        .filter(([parcelId]) => isListed(parcelId))
        .flatMap(([parcelId, { otherMatchIds }]) => [parcelId, ...otherMatchIds]),
    );
    for (const parcelId of [...this.index.entries.keys()]) {
      if (!referencedIds.has(parcelId)) await this.remove(parcelId);
    }
  }

  private async remove(parcelId: string): Promise<void> {
    await this.storage.removeFile(getSurroundingsPath(parcelId));
    await removeSnapshotRows(this.storage, parcelId);
    await this.index.remove(parcelId);
  }
}

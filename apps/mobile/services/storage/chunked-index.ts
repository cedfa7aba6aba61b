import * as v from 'valibot';

import { computeHash } from '@/utils/hash';

import { createRecord, parseJson, readRecord } from './record';
import type { UserStorage } from './user-storage';

// Part of the stored format: it determines the chunk of each id.
const CHUNK_COUNT = 32;

const chunkSchema = v.custom<Chunk>(
  (value) => typeof value === 'object' && value !== null && !Array.isArray(value),
);

/** Records by id, unvalidated, so that a write preserves the ones that this release cannot read. */
type Chunk = Record<string, unknown>;

export type IndexListener<Entry> = (entries: Entry[], unreadableCount: number) => void;

function getUnreadableChunkId(chunkKey: string): string {
  return `unreadable:${chunkKey}`;
}

/**
 * A map from parcel id to entry, spread over a fixed number of AsyncStorage rows by id hash.
 * Its copy in memory changes only after the write succeeds.
 */
export class ChunkedIndex<Entry> {
  readonly entries = new Map<string, Entry>();
  private readonly unreadableIds = new Set<string>();

  constructor(
    private readonly storage: UserStorage,
    private readonly name: string,
    private readonly schema: v.GenericSchema<unknown, Entry>,
    private readonly onChange?: IndexListener<Entry>,
  ) {}

  /** Reads one chunk at a time, so that validating a long list does not block the UI. */
  async load(): Promise<void> {
    for (const key of this.listChunkKeys()) {
      for (const [id, record] of Object.entries(await this.readChunk(key))) {
        const entry = readRecord(record, this.schema);
        if (entry) this.entries.set(id, entry);
        else this.unreadableIds.add(id);
      }
    }
    this.notifyListener();
  }

  /** Also true when an unreadable record or chunk could be the entry for `id`. */
  mayContain(id: string): boolean {
    return (
      this.entries.has(id) ||
      this.unreadableIds.has(id) ||
      this.unreadableIds.has(getUnreadableChunkId(this.getKeyForId(id)))
    );
  }

  async set(id: string, entry: Entry): Promise<void> {
    const key = this.getKeyForId(id);
    await this.writeChunk(key, { ...(await this.readChunk(key)), [id]: createRecord(entry) });
    this.entries.set(id, entry);
    this.unreadableIds.delete(id);
    this.notifyListener();
  }

  async remove(id: string): Promise<void> {
    const key = this.getKeyForId(id);
    const chunk = await this.readChunk(key);
    delete chunk[id];
    await this.writeChunk(key, chunk);
    this.entries.delete(id);
    this.notifyListener();
  }

  async clear(): Promise<void> {
    await this.storage.removeItems(this.listChunkKeys());
    this.entries.clear();
    this.unreadableIds.clear();
    this.notifyListener();
  }

  /** Text that is not a chunk becomes one unreadable record, which later writes preserve. */
  private async readChunk(key: string): Promise<Chunk> {
    const text = await this.storage.getItem(key);
    if (text === null) return {};
    const chunk = parseJson(text);
    return v.is(chunkSchema, chunk) ? chunk : { [getUnreadableChunkId(key)]: text };
  }

  private writeChunk(key: string, chunk: Chunk): Promise<void> {
    return this.storage.setItems([[key, JSON.stringify(chunk)]]);
  }

  private notifyListener(): void {
    if (this.storage.isOpen) this.onChange?.([...this.entries.values()], this.unreadableIds.size);
  }

  private listChunkKeys(): string[] {
    return Array.from({ length: CHUNK_COUNT }, (_, chunkIndex) => `${this.name}/${chunkIndex}`);
  }

  private getKeyForId(id: string): string {
    return `${this.name}/${computeHash(id) % CHUNK_COUNT}`;
  }
}

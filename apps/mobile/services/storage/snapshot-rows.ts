import type { Snapshot } from '@/types/snapshot';

import { parseRecord, serializeRecord } from './record';
import { snapshotSchema } from './schemas';
import type { UserStorage } from './user-storage';

// Android cannot read a row near 2 MB. A UTF-16 code unit takes at most 3 bytes in UTF-8.
const ROW_LENGTH = 500_000;

export type SnapshotReadResult =
  { status: 'ready'; snapshot: Snapshot } | { status: 'missing' | 'unreadable'; snapshot: null };

function getRowKey(parcelId: string, rowIndex: number): string {
  return `snapshot/${parcelId}/${rowIndex}`;
}

/** Every row but the last has `ROW_LENGTH` characters, so a shorter row ends the text. */
function splitIntoRows(text: string): string[] {
  return Array.from({ length: Math.floor(text.length / ROW_LENGTH) + 1 }, (_, index) =>
    text.slice(index * ROW_LENGTH, (index + 1) * ROW_LENGTH),
  );
}

export async function readSnapshotRows(
  storage: UserStorage,
  parcelId: string,
): Promise<SnapshotReadResult> {
  const rows: string[] = [];
  do {
    rows.push((await storage.getItem(getRowKey(parcelId, rows.length))) ?? '');
  } while (rows[rows.length - 1]?.length === ROW_LENGTH);

  const text = rows.join('');
  if (text === '') return { status: 'missing', snapshot: null };
  const snapshot = parseRecord(text, snapshotSchema);
  return snapshot ? { status: 'ready', snapshot } : { status: 'unreadable', snapshot: null };
}

export function writeSnapshotRows(storage: UserStorage, snapshot: Snapshot): Promise<void> {
  const rows = splitIntoRows(serializeRecord(snapshot));
  return storage.setItems(rows.map((row, index) => [getRowKey(snapshot.parcel.id, index), row]));
}

export async function removeSnapshotRows(storage: UserStorage, parcelId: string): Promise<void> {
  const keys = [getRowKey(parcelId, 0)];
  while ((await storage.getItem(getRowKey(parcelId, keys.length))) !== null) {
    keys.push(getRowKey(parcelId, keys.length));
  }
  await storage.removeItems(keys);
}

import AsyncStorage from '@react-native-async-storage/async-storage';

import { registerServices } from '@/services/registry';
import { createFakeServices } from '@/testing';
import { createTestSnapshot } from '@/testing/snapshots';
import { openRepository, readRows } from '@/testing/storage';

// More parcels than chunks, so that the damaged chunk holds good records and is written again.
const PARCEL_COUNT = 100;
const DAMAGED_ID = 'old-0';

async function saveParcels(repository, idPrefix) {
  for (let index = 0; index < PARCEL_COUNT; index += 1) {
    await repository.saveParcel(createTestSnapshot({ id: `${idPrefix}-${index}` }));
  }
}

/** Replaces the Saved chunk that holds `DAMAGED_ID`, then restarts. */
async function openWithDamagedChunk(damageChunk) {
  await saveParcels((await openRepository()).repository, 'old');
  const [key, text] = (await readRows('/saved/')).find(([, value]) => value.includes('"old-0"'));
  await AsyncStorage.setItem(key, damageChunk(text));
  return { ...(await openRepository()), key };
}

beforeEach(() => registerServices(createFakeServices()));

describe.each([
  ['a record with a missing field', (record) => ({ ...record, data: { label: 'Solar' } })],
  ['a record from a later release', (record) => ({ ...record, version: 999 })],
])('%s', (_, damageRecord) => {
  const damageChunk = (text) => {
    const chunk = JSON.parse(text);
    return JSON.stringify({ ...chunk, [DAMAGED_ID]: damageRecord(chunk[DAMAGED_ID]) });
  };

  it('is counted and skipped, and the others load', async () => {
    const { lists } = await openWithDamagedChunk(damageChunk);
    expect(lists.unreadableCounts.saved).toBe(1);
    expect(lists.saved).toHaveLength(PARCEL_COUNT - 1);
  });

  it('survives later writes to its chunk', async () => {
    const { repository, key } = await openWithDamagedChunk(damageChunk);
    const before = JSON.parse(await AsyncStorage.getItem(key));
    await saveParcels(repository, 'new');
    const after = JSON.parse(await AsyncStorage.getItem(key));
    expect(after).not.toEqual(before);
    expect(after).toMatchObject(before);
  });

  it('keeps its snapshot', async () => {
    const { repository } = await openWithDamagedChunk(damageChunk);
    expect((await repository.readSnapshot(DAMAGED_ID)).status).toBe('ready');
  });

  it('is no longer counted once the parcel is saved again', async () => {
    const { repository, lists } = await openWithDamagedChunk(damageChunk);
    await repository.saveParcel(createTestSnapshot({ id: DAMAGED_ID }));
    expect(lists.unreadableCounts.saved).toBe(0);
  });
});

describe('a truncated chunk', () => {
  const truncateChunk = (text) => text.slice(0, -10);

  it('is reported, and the other chunks load', async () => {
    const { lists } = await openWithDamagedChunk(truncateChunk);
    expect(lists.unreadableCounts.saved).toBe(1);
    expect(lists.saved.length).toBeGreaterThan(PARCEL_COUNT * 0.9);
  });

  it('keeps its text through later writes', async () => {
    const { repository, key } = await openWithDamagedChunk(truncateChunk);
    const damagedText = await AsyncStorage.getItem(key);
    await saveParcels(repository, 'new');
    expect(Object.values(JSON.parse(await AsyncStorage.getItem(key)))).toContain(damagedText);
  });

  it('keeps the snapshots of its parcels', async () => {
    const { repository } = await openWithDamagedChunk(truncateChunk);
    expect((await repository.readSnapshot(DAMAGED_ID)).status).toBe('ready');
  });
});

it('reports a corrupt snapshot as unreadable', async () => {
  const { repository } = await openRepository();
  await repository.saveParcel(createTestSnapshot());
  const [[key, text]] = await readRows('/snapshot/');
  await AsyncStorage.setItem(key, text.replace('"rings"', '"sgnir"'));
  expect((await repository.readSnapshot('parcel-1')).status).toBe('unreadable');
});

import AsyncStorage from '@react-native-async-storage/async-storage';

import { registerServices } from '@/services/registry';
import { createFakeServices } from '@/testing';
import { createSurroundings } from '@/testing/shapes';
import { createCircularParcel, createTestSnapshot } from '@/testing/snapshots';
import { failWrites, openRepository, readRows, restoreWrites } from '@/testing/storage';

const LOOKED_UP_AT = '2027-01-10T14:42:00.000Z';
const ANDROID_ROW_LIMIT_BYTES = 2 * 1024 * 1024;
const ANNOTATION = { label: 'Solar de Peña', note: 'Llamar el lunes' };

const surroundings = createSurroundings();
const snapshot = createTestSnapshot();
const parcelId = snapshot.parcel.id;
const listIds = (entries) => entries.map(({ parcel }) => parcel.id).sort();

async function openWithSavedParcel() {
  const { repository, lists } = await openRepository();
  await repository.writeSnapshot(snapshot, LOOKED_UP_AT);
  await repository.saveParcel(snapshot);
  await repository.annotateParcel(parcelId, ANNOTATION);
  return { repository, lists };
}

beforeEach(() => registerServices(createFakeServices()));

describe('after a restart', () => {
  it('has the same lists', async () => {
    const { lists } = await openWithSavedParcel();
    expect((await openRepository()).lists).toEqual(lists);
  });

  it('has the same snapshot', async () => {
    await openWithSavedParcel();
    const { repository } = await openRepository();
    expect(await repository.readSnapshot(parcelId)).toEqual({ status: 'ready', snapshot });
  });

  it('lists without reading a snapshot', async () => {
    await openWithSavedParcel();
    jest.mocked(AsyncStorage.getItem).mockClear();
    await openRepository();
    expect(AsyncStorage.getItem).not.toHaveBeenCalledWith(expect.stringContaining('/snapshot/'));
  });

  it('has every one of many concurrent writes', async () => {
    const { repository } = await openRepository();
    const ids = Array.from({ length: 100 }, (_, index) => `parcel-${index}`);
    await Promise.all(
      ids.map((id) => repository.writeSnapshot(createTestSnapshot({ id }), LOOKED_UP_AT)),
    );
    expect(listIds((await openRepository()).lists.history)).toEqual(ids.sort());
  });

  it('shows another user nothing', async () => {
    await openWithSavedParcel();
    const { repository, lists } = await openRepository('user-2');
    expect(lists).toMatchObject({ history: [], saved: [] });
    expect((await repository.readSnapshot(parcelId)).status).toBe('missing');
  });
});

describe('lists', () => {
  it('updates both summaries on a refresh, and keeps the date and the annotation', async () => {
    const { repository, lists } = await openWithSavedParcel();
    await repository.writeSnapshot(createTestSnapshot({ status: 'annulled' }), null);
    const parcel = { status: 'annulled' };
    expect(lists.history).toMatchObject([{ parcel, lookedUpAt: LOOKED_UP_AT }]);
    expect(lists.saved).toMatchObject([{ parcel, ...ANNOTATION }]);
  });

  it('adds no History entry on a refresh', async () => {
    const { repository, lists } = await openRepository();
    await repository.writeSnapshot(snapshot, null);
    expect(lists.history).toEqual([]);
  });

  it('keeps the annotation when a parcel is saved twice', async () => {
    const { repository, lists } = await openWithSavedParcel();
    await repository.saveParcel(snapshot);
    expect(lists.saved).toMatchObject([ANNOTATION]);
  });

  it.each([
    ['history', 'saved'],
    ['saved', 'history'],
  ])('keeps the other list and the snapshot when %s is cleared', async (cleared, kept) => {
    await (await openWithSavedParcel()).repository.clearList(cleared);
    const { repository, lists } = await openRepository();
    expect([lists[cleared].length, lists[kept].length]).toEqual([0, 1]);
    expect((await repository.readSnapshot(parcelId)).status).toBe('ready');
  });

  it('leaves no trace of a parcel once both lists are cleared', async () => {
    const { repository } = await openWithSavedParcel();
    await repository.writeSurroundings(snapshot, surroundings);
    await repository.clearList('history');
    await repository.clearList('saved');
    expect(JSON.stringify(await readRows())).not.toContain(parcelId);
    expect(await repository.readSurroundings(snapshot)).toBeNull();
  });

  it('restores a removed entry with the status of a later refresh', async () => {
    const { repository, lists } = await openWithSavedParcel();
    const [entry] = lists.saved;
    await repository.removeEntry('saved', parcelId);
    await repository.writeSnapshot(createTestSnapshot({ status: 'annulled' }), null);
    await repository.restoreEntry(entry);
    expect(lists.saved).toMatchObject([{ parcel: { status: 'annulled' }, ...ANNOTATION }]);
  });
});

describe('a parcel with 10,000 vertices', () => {
  const largeSnapshot = { ...snapshot, parcel: createCircularParcel(10_000) };

  it("is stored in rows under half of Android's limit", async () => {
    await (await openRepository()).repository.saveParcel(largeSnapshot);
    const rowSizes = (await readRows()).map(([, value]) => Buffer.byteLength(value));
    expect(Math.max(...rowSizes)).toBeLessThan(ANDROID_ROW_LIMIT_BYTES / 2);
  });

  it('reads back exactly', async () => {
    const { repository } = await openRepository();
    await repository.saveParcel(largeSnapshot);
    expect((await repository.readSnapshot(parcelId)).snapshot).toEqual(largeSnapshot);
  });

  it('can be replaced by a small one', async () => {
    const { repository } = await openRepository();
    await repository.saveParcel(largeSnapshot);
    await repository.writeSnapshot(snapshot, null);
    expect((await repository.readSnapshot(parcelId)).snapshot).toEqual(snapshot);
  });

  it('is removed with all of its rows', async () => {
    const { repository } = await openRepository();
    await repository.saveParcel(largeSnapshot);
    await repository.clearList('saved');
    expect(await readRows('/snapshot/')).toEqual([]);
  });
});

describe('a failed write', () => {
  it('rejects and leaves the list unchanged', async () => {
    const { repository, lists } = await openWithSavedParcel();
    failWrites();
    await expect(repository.removeEntry('saved', parcelId)).rejects.toThrow('disk is full');
    expect(lists.saved).toHaveLength(1);
  });

  it('does not block the next write', async () => {
    const { repository, lists } = await openRepository();
    failWrites();
    await expect(repository.saveParcel(snapshot)).rejects.toThrow();
    restoreWrites();
    await repository.saveParcel(snapshot);
    expect(lists.saved).toHaveLength(1);
  });

  it('adds no saved entry without its snapshot', async () => {
    const { repository, lists } = await openRepository();
    failWrites('/snapshot/');
    await expect(repository.saveParcel(snapshot)).rejects.toThrow();
    expect(lists.saved).toEqual([]);
  });
});

describe('a crash between the snapshot write and the index write', () => {
  async function crashAndRestart(repository, keyPart, ...writeArguments) {
    failWrites(keyPart);
    await expect(repository.writeSnapshot(...writeArguments)).rejects.toThrow();
    restoreWrites();
    return (await openRepository()).lists;
  }

  it('still adds the lookup to History', async () => {
    const { repository } = await openRepository();
    const lists = await crashAndRestart(repository, '/history/', snapshot, LOOKED_UP_AT);
    expect(lists.history).toMatchObject([{ parcel: { id: parcelId }, lookedUpAt: LOOKED_UP_AT }]);
  });

  it('still marks a saved parcel as annulled', async () => {
    const { repository } = await openWithSavedParcel();
    const annulled = createTestSnapshot({ status: 'annulled' });
    const lists = await crashAndRestart(repository, '/saved/', annulled, null);
    expect(lists.saved[0].parcel.status).toBe('annulled');
  });
});

describe('a closed repository', () => {
  it('writes nothing that was still queued', async () => {
    const { repository } = await openRepository();
    const write = repository.writeSnapshot(snapshot, LOOKED_UP_AT);
    repository.close();
    await expect(write).rejects.toThrow('is closed');
    expect(await readRows()).toEqual([]);
  });
});

describe('surroundings', () => {
  it('read back for the same snapshot', async () => {
    const { repository } = await openWithSavedParcel();
    await repository.writeSurroundings(snapshot, surroundings);
    expect(await repository.readSurroundings(snapshot)).toEqual(surroundings);
  });

  it('do not apply to another boundary', async () => {
    const { repository } = await openWithSavedParcel();
    await repository.writeSurroundings(snapshot, surroundings);
    const moved = { ...snapshot, parcel: createCircularParcel(5) };
    expect(await repository.readSurroundings(moved)).toBeNull();
  });
});

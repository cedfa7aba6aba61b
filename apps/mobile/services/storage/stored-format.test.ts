/** Users have this data on their phones. When a test here fails, fix the reader, not the fixture. */
import AsyncStorage from '@react-native-async-storage/async-storage';

import { registerServices } from '@/services/registry';
import { createFakeServices } from '@/testing';
import { openRepository } from '@/testing/storage';

import fixture from './fixtures/version-1.json';

const SNAPSHOT_KEY = 'user/user-1/parcels/snapshot/parcel-1';
const expectedSnapshot = fixture.rows[`${SNAPSHOT_KEY}/0`].data;

beforeEach(async () => {
  const services = createFakeServices();
  registerServices(services);
  for (const [key, value] of Object.entries(fixture.rows)) {
    await AsyncStorage.setItem(key, JSON.stringify(value));
  }
  for (const [path, value] of Object.entries(fixture.files)) {
    await services.files.write({ root: 'documents', path }, JSON.stringify(value));
  }
});

describe('data stored in version 1', () => {
  it('has its saved entry', async () => {
    const { lists } = await openRepository();
    expect(lists.saved).toMatchObject([
      { parcel: { designation: '401234567890' }, label: 'Solar de Peña', note: 'Llamar el lunes' },
    ]);
  });

  it('has its History, including the lookup that the journal holds', async () => {
    const { lists } = await openRepository();
    expect(lists.history.map(({ parcel }) => parcel.id).sort()).toEqual(['parcel-1', 'parcel-2']);
  });

  it('has its snapshot', async () => {
    const { repository } = await openRepository();
    expect((await repository.readSnapshot('parcel-1')).snapshot).toMatchObject(expectedSnapshot);
  });

  it('has a snapshot that continues in a second row after 500,000 characters', async () => {
    const text = (await AsyncStorage.getItem(`${SNAPSHOT_KEY}/0`)).padStart(500_100);
    await AsyncStorage.setItem(`${SNAPSHOT_KEY}/0`, text.slice(0, 500_000));
    await AsyncStorage.setItem(`${SNAPSHOT_KEY}/1`, text.slice(500_000));
    const { repository } = await openRepository();
    expect((await repository.readSnapshot('parcel-1')).snapshot).toMatchObject(expectedSnapshot);
  });

  it('has its surroundings', async () => {
    const { repository } = await openRepository();
    const { snapshot } = await repository.readSnapshot('parcel-1');
    const [{ data }] = Object.values(fixture.files);
    expect(await repository.readSurroundings(snapshot)).toMatchObject(data.surroundings);
  });

  it('has each entry in the chunk that a removal changes', async () => {
    await (await openRepository()).repository.removeEntry('saved', 'parcel-1');
    expect((await openRepository()).lists.saved).toEqual([]);
  });
});

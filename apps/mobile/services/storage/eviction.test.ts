import { registerServices } from '@/services/registry';
import { createFakeServices } from '@/testing';
import { createTestSnapshot } from '@/testing/snapshots';
import { openRepository } from '@/testing/storage';

import { MAX_UNPINNED_COUNT, MAX_UNPINNED_SIZE } from './snapshot-cache';

async function lookUpParcels(repository, parcelCount, overrides = {}) {
  const snapshot = createTestSnapshot(overrides);
  for (let index = 0; index < parcelCount; index += 1) {
    jest.advanceTimersByTime(1000);
    const parcel = { ...snapshot.parcel, id: `parcel-${index}` };
    await repository.writeSnapshot({ ...snapshot, parcel }, new Date().toISOString());
  }
}

async function listStatuses(repository, parcelIds) {
  const results = await Promise.all(parcelIds.map((id) => repository.readSnapshot(id)));
  return results.map(({ status }) => status);
}

// Two snapshots with this text fit the size limit, and three do not.
const LARGE_PARCEL = { references: 'x'.repeat(MAX_UNPINNED_SIZE * 0.4) };

beforeEach(() => {
  jest.useFakeTimers();
  registerServices(createFakeServices());
});

it('evicts the oldest snapshot beyond the count limit', async () => {
  const { repository } = await openRepository();
  await lookUpParcels(repository, MAX_UNPINNED_COUNT + 1);
  expect(await listStatuses(repository, ['parcel-0', 'parcel-1'])).toEqual(['missing', 'ready']);
});

it('evicts the oldest snapshot beyond the size limit', async () => {
  const { repository } = await openRepository();
  await lookUpParcels(repository, 3, LARGE_PARCEL);
  expect(await listStatuses(repository, ['parcel-0', 'parcel-1'])).toEqual(['missing', 'ready']);
});

it('keeps the History entry of an evicted snapshot', async () => {
  const { repository, lists } = await openRepository();
  await lookUpParcels(repository, 3, LARGE_PARCEL);
  expect(lists.history).toHaveLength(3);
});

it('never evicts a saved parcel', async () => {
  const { repository } = await openRepository();
  await repository.saveParcel(createTestSnapshot({ id: 'saved' }));
  await lookUpParcels(repository, 3, LARGE_PARCEL);
  expect(await listStatuses(repository, ['saved'])).toEqual(['ready']);
});

it('removes the snapshot of a deleted entry at the next start', async () => {
  const { repository } = await openRepository();
  await lookUpParcels(repository, 1);
  await repository.removeEntry('history', 'parcel-0');
  expect(await listStatuses((await openRepository()).repository, ['parcel-0'])).toEqual([
    'missing',
  ]);
});

it('keeps the other matches of a listed parcel at the next start', async () => {
  const { repository } = await openRepository();
  const other = createTestSnapshot({ id: 'other' });
  await repository.saveParcel(createTestSnapshot({}, { otherMatches: [other.parcel] }));
  await repository.writeSnapshot(other, null);
  expect(await listStatuses((await openRepository()).repository, ['other'])).toEqual(['ready']);
});

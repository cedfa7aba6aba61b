import { createParcel, createRisk, startSession } from '@/testing';

import { shareExportFile, shareParcelCollection } from './export.service';

const DIRECTORY = { root: 'cache', path: 'users/user-1/exports' } as const;
const HOUR_MS = 60 * 60 * 1000;

function shareFileNamed(name) {
  return shareExportFile({ name, format: 'csv', content: '1,2,3' });
}

async function listNamesAfterSecondExport(delayMs) {
  const { files } = await startSession();
  await shareFileNamed('first.csv');
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + delayMs);
  await shareFileNamed('second.csv');
  return (await files.list(DIRECTORY)).map(({ name }) => name);
}

afterEach(() => jest.restoreAllMocks());

it('keeps a recent export, which another app may still read', async () => {
  expect(await listNamesAfterSecondExport(HOUR_MS)).toEqual(['first.csv', 'second.csv']);
});

it('removes an export that is more than a day old', async () => {
  expect(await listNamesAfterSecondExport(25 * HOUR_MS)).toEqual(['second.csv']);
});

it('writes nothing without a session', async () => {
  await startSession({ account: null });
  await expect(shareFileNamed('a.csv')).rejects.toThrow('without a session');
});

describe.each(['kml', 'dxf'] as const)('a %s collection', (format) => {
  async function readSharedCollection() {
    const { files, sharing } = await startSession();
    const snapshots = ['400000000001', '400000000002'].map((designation) => ({
      parcel: createParcel({ designation }),
      risk: createRisk(),
      otherMatches: [],
      isGone: false,
      note: 'Private offer',
    }));
    await shareParcelCollection(snapshots, format);
    const [{ fileName }] = jest.mocked(sharing.shareFile).mock.lastCall;
    return files.readText({ ...DIRECTORY, path: `${DIRECTORY.path}/${fileName}` });
  }

  it('holds every parcel', async () => {
    expect(await readSharedCollection()).toMatch(/400000000001.*400000000002/s);
  });

  it('leaves out private notes', async () => {
    expect(await readSharedCollection()).not.toContain('Private offer');
  });
});

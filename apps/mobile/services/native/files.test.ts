import { nativeFiles } from './files';

const location = { root: 'documents', path: 'users/user-1/surroundings/parcel-1.json' } as const;
const directory = { root: 'documents', path: 'users/user-1/surroundings' } as const;

afterEach(() => nativeFiles.remove({ root: 'documents', path: 'users' }));

it('creates the parent directories of a new file', async () => {
  await nativeFiles.write(location, 'Higüey');
  expect(await nativeFiles.readText(location)).toBe('Higüey');
});

it('replaces an existing file', async () => {
  await nativeFiles.write(location, 'first, longer text');
  await nativeFiles.write(location, 'second');
  expect(await nativeFiles.readText(location)).toBe('second');
});

it('returns the same URI from write and getUri', async () => {
  const uri = await nativeFiles.write(location, new Uint8Array([1, 2]));
  expect(await nativeFiles.getUri(location)).toBe(uri);
});

it('keeps the two roots apart', async () => {
  await nativeFiles.write(location, 'text');
  expect(await nativeFiles.readText({ ...location, root: 'cache' })).toBeNull();
});

it('lists the files of a directory and not its subdirectories', async () => {
  await nativeFiles.write(location, 'text');
  await nativeFiles.write({ ...directory, path: `${directory.path}/nested/file.json` }, 'text');
  expect(await nativeFiles.list(directory)).toEqual([
    { name: 'parcel-1.json', modifiedAt: expect.any(Number) },
  ]);
});

it('lists a missing directory as empty', async () => {
  expect(await nativeFiles.list(directory)).toEqual([]);
});

it.each([
  ['a file', location],
  ['a directory with its contents', directory],
])('removes %s', async (_, target) => {
  await nativeFiles.write(location, 'text');
  await nativeFiles.remove(target);
  expect(await nativeFiles.getUri(location)).toBeNull();
});

it('accepts the removal of a missing location', async () => {
  await expect(nativeFiles.remove(location)).resolves.toBeUndefined();
});

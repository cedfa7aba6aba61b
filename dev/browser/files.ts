import { createStore, delMany, get, keys, set } from 'idb-keyval';

import type { FileEntry, FileLocation, FileStore } from '@/types/services';

const fileStore = createStore('lindero-files', 'files');

function getKey({ root, path }: FileLocation): string {
  return `${root}/${path}`;
}

function readFile(key: string): Promise<File | undefined> {
  return get<File>(key, fileStore);
}

async function listDescendantKeys(directoryKey: string): Promise<string[]> {
  const allKeys = await keys<string>(fileStore);
  return allKeys.filter((key) => key.startsWith(`${directoryKey}/`));
}

/** Stores files in IndexedDB, keyed by path. A file's URI is an object URL. */
export const browserFiles: FileStore = {
  async write(location, content) {
    const name = location.path.slice(location.path.lastIndexOf('/') + 1);
    // Chromium's PDF viewer opens an object URL only when its blob has the PDF type.
    const type = name.endsWith('.pdf') ? 'application/pdf' : '';
    const part = typeof content === 'string' ? content : new Uint8Array(content);
    const file = new File([part], name, { type });
    await set(getKey(location), file, fileStore);
    return URL.createObjectURL(file);
  },

  async readText(location) {
    const file = await readFile(getKey(location));
    return file ? file.text() : null;
  },

  async getUri(location) {
    const file = await readFile(getKey(location));
    return file ? URL.createObjectURL(file) : null;
  },

  async list(directory) {
    const directoryKey = getKey(directory);
    const entries: FileEntry[] = [];
    for (const key of await listDescendantKeys(directoryKey)) {
      const file = await readFile(key);
      if (file && key === `${directoryKey}/${file.name}`) {
        entries.push({ name: file.name, modifiedAt: file.lastModified });
      }
    }
    return entries;
  },

  async remove(location) {
    const key = getKey(location);
    await delMany([key, ...(await listDescendantKeys(key))], fileStore);
  },
};

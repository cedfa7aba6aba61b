import { Directory, File, Paths } from 'expo-file-system';

import type { FileLocation, FileStore } from '@/types/services';

function getRootDirectory(root: FileLocation['root']): Directory {
  return root === 'documents' ? Paths.document : Paths.cache;
}

function getFile({ root, path }: FileLocation): File {
  return new File(getRootDirectory(root), path);
}

function getDirectory({ root, path }: FileLocation): Directory {
  return new Directory(getRootDirectory(root), path);
}

export const nativeFiles: FileStore = {
  async write(location, content) {
    const file = getFile(location);
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
    return file.uri;
  },

  async readText(location) {
    const file = getFile(location);
    return file.exists ? file.text() : null;
  },

  async getUri(location) {
    const file = getFile(location);
    return file.exists ? file.uri : null;
  },

  async list(location) {
    const directory = getDirectory(location);
    if (!directory.exists) return [];
    return directory
      .list()
      .filter((entry) => entry instanceof File)
      .map((file) => ({ name: file.name, modifiedAt: file.lastModified ?? 0 }));
  },

  async remove(location) {
    // `File.exists` is false for a directory, and `Directory.exists` is false for a file.
    const entry = [getDirectory(location), getFile(location)].find(({ exists }) => exists);
    entry?.delete();
  },
};

import { View } from 'react-native';

import type { FileLocation, FileStore, SecureStorage, Services } from '@/types/services';

import { fakeBilling } from '../../../dev/fakeBilling';

function createFakeSecureStorage(): SecureStorage {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

function createFakeFileStore(): FileStore {
  const files = new Map<string, { content: string | Uint8Array; modifiedAt: number }>();
  const buildUri = ({ root, path }: FileLocation) => `memory://${root}/${path}`;
  const listUrisUnder = (location: FileLocation) =>
    [...files.keys()].filter((uri) => uri.startsWith(`${buildUri(location)}/`));
  return {
    async write(location, content) {
      files.set(buildUri(location), { content, modifiedAt: Date.now() });
      return buildUri(location);
    },
    async readText(location) {
      const content = files.get(buildUri(location))?.content ?? null;
      return content instanceof Uint8Array ? new TextDecoder().decode(content) : content;
    },
    getUri: async (location) => (files.has(buildUri(location)) ? buildUri(location) : null),
    list: async (directory) =>
      listUrisUnder(directory)
        .map((uri) => ({
          name: uri.slice(buildUri(directory).length + 1),
          modifiedAt: files.get(uri).modifiedAt,
        }))
        .filter(({ name }) => !name.includes('/')),
    async remove(location) {
      for (const uri of [buildUri(location), ...listUrisUnder(location)]) files.delete(uri);
    },
  };
}

/** In-memory services. The map and the PDF view expose their props on a View with a test id. */
export function createFakeServices(overrides: Partial<Services> = {}): Services {
  return {
    apiUrl: 'https://api.example.com',
    portalUrl: 'https://portal.example.com',
    secureStorage: createFakeSecureStorage(),
    files: createFakeFileStore(),
    printer: {
      renderPdf: jest.fn(async () => new TextEncoder().encode('%PDF-1.7')),
      printPdf: jest.fn(async () => undefined),
    },
    sharing: {
      shareFile: jest.fn(async () => undefined),
      shareText: jest.fn(async () => undefined),
    },
    billing: fakeBilling,
    createFormFile: async (file) => file,
    MapView: (props) => <View testID="map-view" {...props} />,
    PdfView: (props) => <View testID="pdf-view" {...props} />,
    useIncomingText: () => ({ text: null, clear: jest.fn() }),
    ...overrides,
  };
}

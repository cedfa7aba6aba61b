import { printAsync, printToFileAsync } from 'expo-print';

import { nativePrinter } from './printer';

const HTML = '<html><head></head><body>Informe</body></html>';
const mockDeletedUris = [];

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///font.ttf' }) }) },
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({
    base64: async () => 'Rk9OVA==',
    bytes: async () => new TextEncoder().encode(`bytes of ${uri}`),
    delete: () => mockDeletedUris.push(uri),
  })),
}));

beforeEach(() => {
  mockDeletedUris.length = 0;
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: 'file:///Print/1.pdf', numberOfPages: 1 });
});

describe('renderPdf', () => {
  it('returns the bytes of the printed file', async () => {
    const bytes = await nativePrinter.renderPdf(HTML);
    expect(new TextDecoder().decode(bytes)).toBe('bytes of file:///Print/1.pdf');
  });

  it('prints on US Letter whatever the system text size', async () => {
    await nativePrinter.renderPdf(HTML);
    expect(printToFileAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ width: 612, height: 792, textZoom: 100 }),
    );
  });

  it('embeds the five fonts', async () => {
    await nativePrinter.renderPdf(HTML);
    const [{ html }] = jest.mocked(printToFileAsync).mock.lastCall;
    expect(html.match(/url\(data:font\/ttf;base64,Rk9OVA==\)/g)).toHaveLength(5);
  });

  it('deletes the temporary file', async () => {
    await nativePrinter.renderPdf(HTML);
    expect(mockDeletedUris).toEqual(['file:///Print/1.pdf']);
  });
});

describe('printPdf', () => {
  const createError = (code) => Object.assign(new Error(code), { code });

  it('resolves when the user dismisses the dialog', async () => {
    jest.mocked(printAsync).mockRejectedValue(createError('ERR_PRINT_INCOMPLETE'));
    await expect(nativePrinter.printPdf('file:///a.pdf')).resolves.toBeUndefined();
  });

  it('rejects when printing fails', async () => {
    jest.mocked(printAsync).mockRejectedValue(createError('ERR_PRINTING_JOB_FAILED'));
    await expect(nativePrinter.printPdf('file:///a.pdf')).rejects.toThrow(
      'ERR_PRINTING_JOB_FAILED',
    );
  });
});

import { decodeImage } from './attachment';

const MAX_BYTES = 5 * 1024 * 1024;
const JPEG_SIGNATURE = '\xFF\xD8\xFF';

describe('decodeImage', () => {
  it.each([
    ['image/jpeg', `${JPEG_SIGNATURE}\xE0`],
    ['image/png', '\x89PNG\r\n\x1A\n'],
    ['image/webp', 'RIFF\n\0\0\0WEBP'],
  ])('detects %s from the file signature', (mimeType, content) => {
    expect(decodeImage(btoa(content))).toMatchObject({ ok: true, value: { mimeType } });
  });

  it('preserves every byte', () => {
    expect(decodeImage(btoa(`${JPEG_SIGNATURE}\0\x80`))).toMatchObject({
      value: { bytes: Uint8Array.of(0xff, 0xd8, 0xff, 0, 0x80) },
    });
  });

  it.each(['GIF89a', '%PDF-1.7', '<svg/>', ''])('returns unsupportedType for %j', (content) => {
    expect(decodeImage(btoa(content))).toEqual({ ok: false, error: 'unsupportedType' });
  });

  it('accepts exactly 5 MB', () => {
    expect(decodeImage(btoa(JPEG_SIGNATURE.padEnd(MAX_BYTES))).ok).toBe(true);
  });

  it('returns tooLarge for one byte over 5 MB', () => {
    const result = decodeImage(btoa(JPEG_SIGNATURE.padEnd(MAX_BYTES + 1)));

    expect(result).toEqual({ ok: false, error: 'tooLarge' });
  });
});

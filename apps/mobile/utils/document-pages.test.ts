import { buildPagesHtml, detectMimeType } from './document-pages';

const PNG_BYTES = Uint8Array.of(0x89, 0x50, 0x4e, 0x47);
const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff);

it.each([
  ['application/pdf', Uint8Array.from(Buffer.from('%PDF-1.7'))],
  ['image/png', PNG_BYTES],
  ['image/jpeg', JPEG_BYTES],
  [null, Uint8Array.from(Buffer.from('<html>'))],
  [null, new Uint8Array()],
])('detects %s by its signature', (expectedMimeType, bytes) => {
  expect(detectMimeType(bytes)).toBe(expectedMimeType);
});

it('embeds the page images in order', () => {
  expect(buildPagesHtml([JPEG_BYTES, PNG_BYTES])).toContain(
    '<img src="data:image/jpeg;base64,/9j/"><img src="data:image/png;base64,iVBORw==">',
  );
});

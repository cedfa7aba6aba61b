import { fromByteArray } from 'base64-js';

const SIGNATURES = {
  'application/pdf': [0x25, 0x50, 0x44, 0x46],
  'image/png': [0x89, 0x50, 0x4e, 0x47],
  'image/jpeg': [0xff, 0xd8, 0xff],
};

/** Identifies a file by its first bytes, since a portal may label any file `octet-stream`. */
export function detectMimeType(bytes: Uint8Array): string | null {
  const match = Object.entries(SIGNATURES).find(([, signature]) =>
    signature.every((byte, index) => bytes[index] === byte),
  );
  return match?.[0] ?? null;
}

export function isPageImage(bytes: Uint8Array): boolean {
  return detectMimeType(bytes)?.startsWith('image/') ?? false;
}

// The height is a little under US Letter's ratio, so that rounding adds no blank page.
const PAGE_STYLE = `
@page { size: Letter; margin: 0; }
body { margin: 0; }
img { display: block; width: 100%; aspect-ratio: 8.5 / 10.9; object-fit: contain; }
img + img { break-before: page; }`;

/** Lays out one image a page, for the printer to turn into a PDF. */
export function buildPagesHtml(images: Uint8Array[]): string {
  const pages = images.map(
    (bytes) => `<img src="data:${detectMimeType(bytes)};base64,${fromByteArray(bytes)}">`,
  );
  return `<!doctype html><html><head><style>${PAGE_STYLE}</style></head><body>${pages.join('')}</body></html>`;
}

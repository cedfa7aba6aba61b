export const MAX_ATTACHMENT_COUNT = 3;
export const MAX_ATTACHMENT_MEGABYTES = 5;

const MAX_ATTACHMENT_BYTES = MAX_ATTACHMENT_MEGABYTES * 1024 * 1024;
const IMAGE_FORMATS = [
  { extension: 'jpg', mimeType: 'image/jpeg', signature: /^\xFF\xD8\xFF/ },
  { extension: 'png', mimeType: 'image/png', signature: /^\x89PNG/ },
  { extension: 'webp', mimeType: 'image/webp', signature: /^RIFF[\s\S]{4}WEBP/ },
];

export interface DecodedImage {
  bytes: Uint8Array;
  extension: string;
  mimeType: string;
}

export type DecodeImageResult =
  { ok: true; value: DecodedImage } | { ok: false; error: 'tooLarge' | 'unsupportedType' };

/** Decodes `base64` and checks its size and file signature against the server's limits. */
export function decodeImage(base64: string): DecodeImageResult {
  const binary = atob(base64);
  if (binary.length > MAX_ATTACHMENT_BYTES) {
    return { ok: false, error: 'tooLarge' };
  }
  const format = IMAGE_FORMATS.find(({ signature }) => signature.test(binary));
  if (format === undefined) {
    return { ok: false, error: 'unsupportedType' };
  }
  const bytes = new Uint8Array(binary.length);
  for (let index = 0; index < binary.length; index += 1) {
    bytes[index] = binary.charCodeAt(index);
  }
  return { ok: true, value: { bytes, extension: format.extension, mimeType: format.mimeType } };
}

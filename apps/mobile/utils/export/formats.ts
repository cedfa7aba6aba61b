import type { Parcel } from '@/types/api';

const MAX_FILE_STEM_LENGTH = 40;

/** Each format's key is also its file extension. */
export const FILE_TYPES = {
  pdf: { mimeType: 'application/pdf', uti: 'com.adobe.pdf' },
  dxf: { mimeType: 'image/vnd.dxf', uti: 'com.autodesk.dxf' },
  kml: { mimeType: 'application/vnd.google-earth.kml+xml', uti: 'com.google.earth.kml' },
  kmz: { mimeType: 'application/vnd.google-earth.kmz', uti: 'com.google.earth.kmz' },
  csv: { mimeType: 'text/csv', uti: 'public.comma-separated-values-text' },
} as const;

export type FileFormat = keyof typeof FILE_TYPES;

export function getFileName(stem: string, format: FileFormat): string {
  return `Lindero-${stem}.${format}`;
}

/** Identifies the parcel with characters that are safe in a file name on every system. */
export function getFileStem({ designation, parcelNumber, id }: Parcel): string {
  const words = (designation ?? parcelNumber)?.match(/[A-Za-z0-9]+/g) ?? [id];
  return words.join('-').slice(0, MAX_FILE_STEM_LENGTH);
}

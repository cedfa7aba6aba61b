import type { TFunction } from 'i18next';

import type { LatLon, Parcel } from '@/types/api';

const PLAIN_UPPER_CASE_NAME = /^[A-ZÁÉÍÓÚÜÑ -]+$/;
const LOWER_CASE_WORDS = new Set(['al', 'de', 'del', 'la', 'las', 'los', 'y']);

/** Converts the Registry's upper-case place names to title case; other text stays as published. */
export function formatPlaceName(name: string): string {
  if (!PLAIN_UPPER_CASE_NAME.test(name)) return name;
  return name
    .toLowerCase()
    .replace(/[^ -]+/g, (word, offset: number) =>
      offset > 0 && LOWER_CASE_WORDS.has(word)
        ? word
        : word.charAt(0).toUpperCase() + word.slice(1),
    );
}

export function getParcelTitle(
  { designation, parcelNumber }: Pick<Parcel, 'designation' | 'parcelNumber'>,
  t: TFunction,
): string {
  if (designation !== null) return designation;
  return parcelNumber === null ? t('parcel.untitled') : t('parcel.numberedTitle', { parcelNumber });
}

/** Returns "Municipality, Province", or null when the source publishes neither. */
export function getParcelLocation({
  municipality,
  province,
}: Pick<Parcel, 'municipality' | 'province'>): string | null {
  const names = [municipality, province].filter((name) => name !== null).map(formatPlaceName);
  return names.length === 0 ? null : [...new Set(names)].join(', ');
}

/** Builds a link that opens the point in a maps app or, without one, in the browser. */
export function buildMapLink({ lat, lon }: LatLon): string {
  return `https://www.google.com/maps/search/?api=1&query=${lat.toFixed(7)}%2C${lon.toFixed(7)}`;
}

import type { Annotation, ListEntry } from '@/types/snapshot';
import { normalizeSearchText } from '@/utils/geo';

// People write a designation with dashes or dots, and a location with commas.
const IGNORED_PUNCTUATION = /[.,\u2010-\u2015-]/g;

function normalizeFilterText(text: string): string {
  return normalizeSearchText(text.replace(IGNORED_PUNCTUATION, ''));
}

/** Keeps the entries that contain every word of `query`, ignoring accents and case. */
export function filterEntries(
  entries: ListEntry[],
  query: string,
  annotations: ReadonlyMap<string, Annotation>,
): ListEntry[] {
  const normalizedQuery = normalizeFilterText(query);
  if (normalizedQuery === '') return entries;

  const words = normalizedQuery.split(' ');
  return entries.filter(({ parcel }) => {
    const annotation = annotations.get(parcel.id);
    const fields = [
      parcel.designation,
      parcel.parcelNumber,
      parcel.caseNumber,
      parcel.municipality,
      parcel.province,
      annotation?.label,
      annotation?.note,
    ];
    const text = normalizeFilterText(fields.join(' '));
    return words.every((word) => text.includes(word));
  });
}

import type { Annotation } from '@/types/snapshot';

export const MAX_ANNOTATION_LENGTHS = { label: 60, note: 2000 } as const;

export function normalizeAnnotation({ label, note }: Annotation): Annotation {
  return { label: label.replace(/\s+/g, ' ').trim(), note: note.trim() };
}

export function isSameAnnotation(draft: Annotation, stored: Annotation): boolean {
  const { label, note } = normalizeAnnotation(draft);
  return label === stored.label && note === stored.note;
}

export { isSameAnnotation, MAX_ANNOTATION_LENGTHS, normalizeAnnotation } from './annotation';
export { computeFingerprint, createSnapshot, detectChanges, mergeSnapshots } from './merge';
export { buildMapGeometry, THUMBNAIL_VIEW_SIZE } from './outline';
export { summarizeSnapshot } from './summary';

import type { Parcel, Position } from '@/types/api';
import type { HistoryEntry, Snapshot } from '@/types/snapshot';
import { summarizeSnapshot } from '@/utils/snapshot';

import { createParcel, createRisk } from './fixtures';

export function createTestSnapshot(
  parcelOverrides: Partial<Parcel> = {},
  overrides: Partial<Snapshot> = {},
): Snapshot {
  const parcel = createParcel(parcelOverrides);
  return { parcel, risk: createRisk(), otherMatches: [], isGone: false, ...overrides };
}

export function createHistoryEntry(
  parcelOverrides: Partial<Parcel> = {},
  lookedUpAt = '2027-01-13T14:00:00.000Z',
): HistoryEntry {
  return { parcel: summarizeSnapshot(createTestSnapshot(parcelOverrides)), lookedUpAt };
}

/** Builds a circular parcel. A different radius gives a different boundary. */
export function createCircularParcel(vertexCount: number, radiusM = 500): Parcel {
  const corners = Array.from({ length: vertexCount }, (_, index): Position => {
    const angle = (2 * Math.PI * index) / vertexCount;
    return [402000 + radiusM * Math.sin(angle), 2042000 + radiusM * Math.cos(angle)];
  });
  return createParcel({}, corners);
}

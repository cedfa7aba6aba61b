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

export const SURROUNDINGS = {
  bounds: { minEasting: 401900, minNorthing: 2041900, maxEasting: 402100, maxNorthing: 2042100 },
  neighbors: [
    [
      [
        [402020, 2042012.5],
        [402050, 2042012.5],
        [402020, 2041987.5],
        [402020, 2042012.5],
      ],
    ],
  ],
  hasAllNeighbors: true,
  zones: [],
  checkedZoneTypes: ['protected', 'buffer', 'flood'],
  fetchedAt: '2027-01-10T14:42:00Z',
};

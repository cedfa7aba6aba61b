import type { Parcel, ParcelMatch, Risk } from '@/types/api';
import type { Snapshot, SnapshotChange } from '@/types/snapshot';
import { computeHash } from '@/utils/hash';

import { getParcelIdentity } from './summary';

export function createSnapshot(match: ParcelMatch, otherMatches: ParcelMatch[]): Snapshot {
  return {
    parcel: match.parcel,
    risk: match.risk,
    otherMatches: otherMatches.map(({ parcel }) => getParcelIdentity(parcel)),
    isGone: false,
  };
}

/** Serializes the boundary to the millimeter, so that floating-point noise is not a change. */
function serializeBoundary({ rings }: Parcel): string {
  return JSON.stringify(
    rings.map(({ isHole, vertices }) => [
      isHole,
      vertices.map(({ easting, northing }) => [easting.toFixed(3), northing.toFixed(3)]),
    ]),
  );
}

function serializeOverlaps(risk: Risk | null): string {
  return (risk?.overlaps ?? [])
    .map(({ zoneType, zoneName, affectedPct }) => JSON.stringify([zoneType, zoneName, affectedPct]))
    .sort()
    .join();
}

function hasSameBoundary(previous: Snapshot, next: Snapshot): boolean {
  return serializeBoundary(previous.parcel) === serializeBoundary(next.parcel);
}

/** Keeps the previous risk, with its date, when `next` has none and the boundary is unchanged. */
export function mergeSnapshots(previous: Snapshot | null, next: Snapshot): Snapshot {
  if (next.risk || !previous?.risk || !hasSameBoundary(previous, next)) return next;
  return { ...next, risk: previous.risk };
}

export function detectChanges(previous: Snapshot, next: Snapshot): SnapshotChange[] {
  const changes: SnapshotChange[] = [];
  if (next.parcel.status === 'annulled' && previous.parcel.status !== 'annulled') {
    changes.push('annulled');
  }
  if (next.isGone && !previous.isGone) changes.push('gone');
  if (next.parcel.officialAreaM2 !== previous.parcel.officialAreaM2) changes.push('area');
  if (!hasSameBoundary(previous, next)) changes.push('boundary');
  const hasBothRisks = previous.risk !== null && next.risk !== null;
  if (hasBothRisks && serializeOverlaps(previous.risk) !== serializeOverlaps(next.risk)) {
    changes.push('risk');
  }
  return changes;
}

/**
 * Hashes the boundary and the risk result. Surroundings downloaded for another fingerprint could
 * contradict the snapshot. Stored surroundings depend on these values.
 */
export function computeFingerprint({ parcel, risk }: Snapshot): number {
  const checkedZoneTypes = [...(risk?.checkedZoneTypes ?? [])].sort();
  return computeHash([serializeBoundary(parcel), serializeOverlaps(risk), checkedZoneTypes].join());
}

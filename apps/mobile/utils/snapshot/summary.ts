import type { Parcel } from '@/types/api';
import type { ParcelIdentity, ParcelSummary, Snapshot } from '@/types/snapshot';

import { buildThumbnailPath } from './outline';

export function getParcelIdentity(parcel: Parcel): ParcelIdentity {
  return {
    id: parcel.id,
    status: parcel.status,
    designation: parcel.designation,
    parcelNumber: parcel.parcelNumber,
    districtCode: parcel.districtCode,
    caseNumber: parcel.caseNumber,
    municipality: parcel.municipality,
    province: parcel.province,
    officialAreaM2: parcel.officialAreaM2,
    computedAreaM2: parcel.computedAreaM2,
  };
}

export function summarizeSnapshot({ parcel, risk, otherMatches, isGone }: Snapshot): ParcelSummary {
  return {
    ...getParcelIdentity(parcel),
    isGone,
    hasOtherMatches: otherMatches.length > 0,
    risk: risk && { totals: risk.totals, checkedZoneTypes: risk.checkedZoneTypes },
    thumbnailPath: buildThumbnailPath(parcel),
  };
}

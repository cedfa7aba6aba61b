import type { Account, LatLon, LookupRequest, LookupResponse, Quota } from '@/types/api';
import type { LocationFix, LookupState, SheetLookup } from '@/types/lookup';
import { formatLatLon } from '@/utils/format';
import { isNearLand } from '@/utils/geo';
import { isQuotaExhausted } from '@/utils/plan';

/** A house lot is about twice this wide, so a larger error can reach the neighbor's. */
const MAX_RELIABLE_ACCURACY_M = 10;

export function buildPointRequest(method: 'tap' | 'coords', { lat, lon }: LatLon): LookupRequest {
  return { method, input: formatLatLon({ lat, lon }), lat, lon };
}

export function getRequestPoint(request: LookupRequest): LatLon | null {
  return request.method === 'designation' ? null : { lat: request.lat, lon: request.lon };
}

/** Returns the designation or the coordinates that `request` asks for. */
export function formatRequest(request: LookupRequest): string {
  return request.method === 'designation' ? request.designation : formatLatLon(request);
}

export function hasSheet(lookup: LookupState): lookup is SheetLookup {
  return lookup.phase !== 'idle' && lookup.phase !== 'found';
}

export function isLoadingRequest(lookup: LookupState, request: LookupRequest): boolean {
  return lookup.phase === 'loading' && formatRequest(lookup.request) === formatRequest(request);
}

export function getPinPoint(lookup: LookupState): LatLon | null {
  if (lookup.phase === 'offer') {
    return lookup.point;
  }
  return 'request' in lookup ? getRequestPoint(lookup.request) : null;
}

export function isOutsideCountry(request: LookupRequest): boolean {
  return request.method !== 'designation' && !isNearLand(request);
}

export function isReliableFix({ accuracyM }: LocationFix): boolean {
  return accuracyM !== null && accuracyM <= MAX_RELIABLE_ACCURACY_M;
}

/** Returns null on an unlimited plan. A stored quota from a past month has been reset since. */
export function getRemainingCount({
  remainingCount,
  monthlyLimit,
  resetsAt,
}: Quota): number | null {
  return Date.now() < Date.parse(resetsAt) ? remainingCount : monthlyLimit;
}

/** Only the server knows whether a point is inside a parcel of this month, so no point is blocked. */
export function isBlockedByQuota(account: Account, request: LookupRequest): boolean {
  return (
    request.method === 'designation' &&
    isQuotaExhausted(account.quota) &&
    !account.periodDesignations?.includes(request.designation)
  );
}

/** Responses can arrive out of order, and a month's count never decreases. */
function isOutdatedQuota(quota: Quota, currentQuota: Quota): boolean {
  const periodOffsetMs = Date.parse(quota.resetsAt) - Date.parse(currentQuota.resetsAt);
  return periodOffsetMs < 0 || (periodOffsetMs === 0 && quota.usedCount < currentQuota.usedCount);
}

/** Returns `account` with the quota and the designations that `response` has recorded. */
export function applyLookupToAccount(account: Account, response: LookupResponse): Account {
  const parcels = [response.parcel, ...response.otherMatches.map((match) => match.parcel)];
  const designations = parcels.flatMap((parcel) => parcel?.designation ?? []);
  return {
    ...account,
    quota: isOutdatedQuota(response.quota, account.quota) ? account.quota : response.quota,
    periodDesignations: account.periodDesignations && [
      ...new Set([...account.periodDesignations, ...designations]),
    ],
  };
}

import type { ErrorCode, LatLon, LookupRequest, Parcel } from './api';

export interface LocationFix {
  point: LatLon;
  /** Radius of uncertainty, or null when the device reports none. */
  accuracyM: number | null;
}

export type LookupFailure = ErrorCode | 'network' | 'no_parcel' | 'outside';

/** A point that may not be the one that the user means, so it is confirmed before any query. */
export type LookupOffer =
  | { reason: 'imprecise_tap' | 'approximate'; point: LatLon }
  | { reason: 'saved_overlap'; point: LatLon; savedParcelId: string };

export interface FailedLookup {
  phase: 'failed';
  request: LookupRequest;
  failure: LookupFailure;
  retryAfterSeconds?: number | null;
}

export type LookupState =
  | { phase: 'idle' }
  | ({ phase: 'offer' } & LookupOffer)
  | { phase: 'locating' }
  | { phase: 'location_failed' }
  | { phase: 'location_denied' }
  | ({ phase: 'located' } & LocationFix)
  | { phase: 'loading'; request: LookupRequest }
  | FailedLookup
  | { phase: 'found'; parcel: Parcel };

/** The states that the sheet over the map shows. */
export type SheetLookup = Exclude<LookupState, { phase: 'idle' | 'found' }>;

import type { LatLon, Parcel, ParcelMatch, Position, Risk } from './api';

/** The fields that identify a parcel in a list. */
export type ParcelIdentity = Pick<
  Parcel,
  | 'id'
  | 'status'
  | 'designation'
  | 'parcelNumber'
  | 'districtCode'
  | 'caseNumber'
  | 'municipality'
  | 'province'
  | 'officialAreaM2'
  | 'computedAreaM2'
>;

/** A parcel and its risk as the server last returned them. */
export interface Snapshot extends ParcelMatch {
  otherMatches: ParcelIdentity[];
  /** True when a refresh no longer found the parcel in the Registry. */
  isGone: boolean;
}

export type SnapshotChange = 'annulled' | 'gone' | 'area' | 'boundary' | 'risk';

/** What a list row shows, so that a list reads no snapshot. */
export interface ParcelSummary extends ParcelIdentity {
  isGone: boolean;
  hasOtherMatches: boolean;
  risk: Pick<Risk, 'totals' | 'checkedZoneTypes'> | null;
  /** SVG path of the outline, in a square of side `THUMBNAIL_VIEW_SIZE`. */
  thumbnailPath: string;
}

export interface HistoryEntry {
  parcel: ParcelSummary;
  /** ISO timestamp of the latest lookup. */
  lookedUpAt: string;
}

export interface Annotation {
  label: string;
  note: string;
}

export interface SavedEntry extends Annotation {
  parcel: ParcelSummary;
  /** ISO timestamp. */
  savedAt: string;
  /** Polygons of closed [lon, lat] rings for the map, simplified above a vertex limit. */
  polygons: Position[][][];
  interiorPoint: LatLon;
}

export type ListEntry = HistoryEntry | SavedEntry;

export type ListName = 'history' | 'saved';

export type Language = 'es' | 'en';
export type ZoneType = 'protected' | 'buffer' | 'flood';
export type ParcelStatus = 'approved' | 'historical' | 'annulled';
export type LegalLayer = 'law_108_05' | 'law_1542';
export type Plan = 'free' | 'basic' | 'professional';
export type ErrorCode =
  | 'invalid_request'
  | 'invalid_email'
  | 'unauthorized'
  | 'invalid_code'
  | 'rate_limited'
  | 'email_delivery_failed'
  | 'quota_exceeded'
  | 'not_found'
  | 'source_timeout'
  | 'source_unavailable'
  | 'receipt_rejected'
  | 'link_not_allowed'
  | 'link_unresolved'
  | 'payload_too_large'
  | 'invalid_attachment'
  | 'service_unavailable'
  | 'internal_error';
export type Position = [number, number];
export type UtmPolygon = Position[][];
export interface LatLon {
  lat: number;
  lon: number;
}
export interface Vertex extends LatLon {
  number: number;
  easting: number;
  northing: number;
}
export interface Ring {
  partIndex: number;
  isHole: boolean;
  vertices: Vertex[];
}
export interface Side {
  from: number;
  to: number;
  lengthM: number;
  gridLengthM: number;
  bearingDeg: number;
}
export interface Parcel {
  id: string;
  status: ParcelStatus;
  designation: string | null;
  parcelNumber: string | null;
  districtCode: string | null;
  caseNumber: string | null;
  operationType: string | null;
  officialAreaM2: number | null;
  computedAreaM2: number;
  polygon:
    | { type: 'Polygon'; coordinates: Position[][] }
    | { type: 'MultiPolygon'; coordinates: Position[][][] };
  rings: Ring[];
  sides: Side[];
  interiorPoint: LatLon;
  province: string | null;
  municipality: string | null;
  section: string | null;
  locality: string | null;
  references: string | null;
  registrationDate: string | null;
  operationDate: string | null;
  legalLayer: LegalLayer;
  directorate: string | null;
  isDirectorateDerived: boolean;
  titleRegistryOffice: string | null;
  fetchedAt: string;
}
export interface ZoneTypeTotal {
  zoneType: ZoneType;
  affectedM2: number;
  affectedPct: number;
}
export interface ZoneOverlap extends ZoneTypeTotal {
  zoneName: string | null;
}
export interface Risk {
  overlaps: ZoneOverlap[];
  totals: ZoneTypeTotal[];
  checkedZoneTypes: ZoneType[];
  zoneDataUpdatedAt: string;
  computedAt: string;
}
export interface ParcelMatch {
  parcel: Parcel;
  risk: Risk | null;
}
export interface Quota {
  usedCount: number;
  monthlyLimit: number | null;
  remainingCount: number | null;
  resetsAt: string;
}
export interface Entitlement {
  plan: Plan;
  status: 'active' | 'grace' | 'expired';
  effectivePlan: Plan;
  periodStart: string | null;
  periodEnd: string | null;
  monthlyLimit: number | null;
}
export interface Account {
  id: string;
  email: string;
  language: Language;
  createdAt: string;
  entitlement: Entitlement;
  quota: Quota;
  periodDesignations: string[] | null;
  coversLaw1542: boolean;
}
export interface PointLookupRequest extends LatLon {
  method: 'tap' | 'coords' | 'link' | 'utm';
  input: string;
}
export interface DesignationLookupRequest {
  method: 'designation';
  input: string;
  designation: string;
}
export type LookupRequest = PointLookupRequest | DesignationLookupRequest;
export interface LookupResponse {
  status: 'found' | 'not_found' | 'outside';
  parcel: Parcel | null;
  risk: Risk | null;
  otherMatches: ParcelMatch[];
  quota: Quota;
}
export interface RefreshResponse {
  status: 'found' | 'gone';
  parcel: Parcel | null;
  risk: Risk | null;
  otherMatches: ParcelMatch[];
}
export interface RiskResponse {
  risk: Risk | null;
}
export interface UtmBounds {
  minEasting: number;
  minNorthing: number;
  maxEasting: number;
  maxNorthing: number;
}
export interface ZoneShape {
  zoneType: ZoneType;
  zoneName: string | null;
  polygons: UtmPolygon[];
}
export interface Surroundings {
  bounds: UtmBounds;
  neighbors: UtmPolygon[];
  hasAllNeighbors: boolean;
  zones: ZoneShape[];
  checkedZoneTypes: ZoneType[];
  fetchedAt: string;
}
export interface GeoBounds {
  west: number;
  south: number;
  east: number;
  north: number;
}
export interface Outline {
  key: string;
  rings: Position[][];
}
export interface OutlinesResponse {
  bounds: GeoBounds;
  outlines: Outline[];
  isComplete: boolean;
}
export interface MapZone {
  zoneType: ZoneType;
  zoneName: string | null;
  polygons: Position[][][];
}
export interface MapZonesResponse {
  bounds: GeoBounds;
  zones: MapZone[];
  checkedZoneTypes: ZoneType[];
}
export interface ServerEvent {
  type: 'ready' | 'quota_changed' | 'entitlement_changed' | 'zones_changed';
}

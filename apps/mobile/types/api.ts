import type { components } from './api.generated';

type Schemas = components['schemas'];

export type Account = Schemas['Account'];
export type DesignationLookupRequest = Schemas['DesignationLookupRequest'];
export type Entitlement = Schemas['Entitlement'];
export type ErrorCode = Schemas['ErrorCode'];
export type ErrorResponse = Schemas['ErrorResponse'];
export type GeoBounds = Schemas['GeoBounds'];
export type Language = Schemas['Language'];
export type LatLon = Schemas['LatLon'];
export type LookupResponse = Schemas['LookupResponse'];
export type MapZone = Schemas['MapZone'];
export type MapZonesResponse = Schemas['MapZonesResponse'];
export type OutlinesResponse = Schemas['OutlinesResponse'];
export type Parcel = Schemas['Parcel'];
export type ParcelMatch = Schemas['ParcelMatch'];
export type ParcelStatus = Schemas['ParcelStatus'];
export type Plan = Schemas['Plan'];
export type PointLookupRequest = Schemas['PointLookupRequest'];
export type Quota = Schemas['Quota'];
export type RefreshResponse = Schemas['RefreshResponse'];
export type ResolveLinkResponse = Schemas['ResolveLinkResponse'];
export type Ring = Schemas['Ring'];
export type Risk = Schemas['Risk'];
export type RiskResponse = Schemas['RiskResponse'];
export type ServerEvent = Schemas['ServerEvent'];
export type Side = Schemas['Side'];
export type SupportTicketResponse = Schemas['SupportTicketResponse'];
export type Surroundings = Schemas['Surroundings'];
export type UtmBounds = Schemas['UtmBounds'];
export type VerifyCodeResponse = Schemas['VerifyCodeResponse'];
export type Vertex = Schemas['Vertex'];
export type ZoneShape = Schemas['ZoneShape'];
export type ZoneType = Schemas['ZoneType'];
export type ZoneTypeTotal = Schemas['ZoneTypeTotal'];

export type LookupRequest = PointLookupRequest | DesignationLookupRequest;

/** [lon, lat] or [easting, northing]. */
export type Position = [number, number];

/** Closed rings of [easting, northing], the exterior first. */
export type UtmPolygon = Position[][];

import type { GeoBounds, LatLon } from '@/types/api';
import type { MapViewport } from '@/types/map';

import { getBoundsCenter, intersectBounds, scaleBounds } from './bounds';
import { COUNTRY_BOUNDS, MIN_PARCEL_ZOOM } from './camera';

// Half of 975 m at Dominican latitudes. The API refuses a side longer than 1,000 m.
const MAX_OUTLINE_HALF_SPAN_DEG = 0.0044;
const OUTLINE_REQUEST_SCALE = 1.5;
const LAYER_EXTENT = scaleBounds(COUNTRY_BOUNDS, 1.2);
// The server clips zones to the request, so the margin keeps the cut edges out of view.
const ZONE_REQUEST_SCALE = 2;

function limitOutlineSpan(bounds: GeoBounds, { lat, lon }: LatLon): GeoBounds {
  return {
    west: Math.max(bounds.west, lon - MAX_OUTLINE_HALF_SPAN_DEG),
    south: Math.max(bounds.south, lat - MAX_OUTLINE_HALF_SPAN_DEG),
    east: Math.min(bounds.east, lon + MAX_OUTLINE_HALF_SPAN_DEG),
    north: Math.min(bounds.north, lat + MAX_OUTLINE_HALF_SPAN_DEG),
  };
}

/** Returns the area that needs outlines, or null when the map draws none. */
export function getOutlineBounds({ bounds, center, zoom }: MapViewport): GeoBounds | null {
  if (zoom < MIN_PARCEL_ZOOM || intersectBounds(bounds, LAYER_EXTENT) === null) return null;
  return limitOutlineSpan(bounds, center);
}

/** Adds the margin that lets a short pan show its outlines at once, without a request. */
export function padOutlineBounds(bounds: GeoBounds): GeoBounds {
  return limitOutlineSpan(scaleBounds(bounds, OUTLINE_REQUEST_SCALE), getBoundsCenter(bounds));
}

/** Returns the part of the view that can hold zones, or null when it is far from the country. */
export function getZoneBounds({ bounds }: MapViewport): GeoBounds | null {
  return intersectBounds(bounds, LAYER_EXTENT);
}

export function getZoneRequestBounds(zoneBounds: GeoBounds): GeoBounds {
  return scaleBounds(zoneBounds, ZONE_REQUEST_SCALE);
}

/** Zones are simplified for the requested scale, so a much closer view needs a new request. */
export function hasZoneDetail(responseBounds: GeoBounds, zoneBounds: GeoBounds): boolean {
  const widthRatio =
    (responseBounds.east - responseBounds.west) / (zoneBounds.east - zoneBounds.west);
  return widthRatio <= ZONE_REQUEST_SCALE * 2;
}

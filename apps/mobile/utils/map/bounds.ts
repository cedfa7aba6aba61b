import type { GeoBounds, LatLon, Position } from '@/types/api';

export function computeBounds(positions: Position[]): GeoBounds {
  const bounds = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };
  for (const [lon, lat] of positions) {
    bounds.west = Math.min(bounds.west, lon);
    bounds.south = Math.min(bounds.south, lat);
    bounds.east = Math.max(bounds.east, lon);
    bounds.north = Math.max(bounds.north, lat);
  }
  return bounds;
}

export function getBoundsCenter({ west, south, east, north }: GeoBounds): LatLon {
  return { lat: (south + north) / 2, lon: (west + east) / 2 };
}

export function containsBounds(outer: GeoBounds, inner: GeoBounds): boolean {
  return (
    outer.west <= inner.west &&
    outer.south <= inner.south &&
    outer.east >= inner.east &&
    outer.north >= inner.north
  );
}

/** Returns the common area of `a` and `b`, or null when they are disjoint. */
export function intersectBounds(a: GeoBounds, b: GeoBounds): GeoBounds | null {
  const west = Math.max(a.west, b.west);
  const south = Math.max(a.south, b.south);
  const east = Math.min(a.east, b.east);
  const north = Math.min(a.north, b.north);
  return west < east && south < north ? { west, south, east, north } : null;
}

/** Multiplies the width and the height of `bounds` by `factor`, about its center. */
export function scaleBounds({ west, south, east, north }: GeoBounds, factor: number): GeoBounds {
  const lonMargin = ((east - west) * (factor - 1)) / 2;
  const latMargin = ((north - south) * (factor - 1)) / 2;
  return {
    west: west - lonMargin,
    south: south - latMargin,
    east: east + lonMargin,
    north: north + latMargin,
  };
}

import type { Parcel, Position, UtmPolygon } from '@/types/api';

const AREA_MISMATCH_RATIO = 0.05;

type ParcelAreas = Pick<Parcel, 'officialAreaM2' | 'computedAreaM2'>;

export interface DisplayArea {
  areaM2: number;
  /** Translation key that says whether the area is official or measured on the drawing. */
  labelKey: 'parcel.officialArea' | 'parcel.drawnArea';
}

export function getDisplayArea({ officialAreaM2, computedAreaM2 }: ParcelAreas): DisplayArea {
  return officialAreaM2 === null
    ? { areaM2: computedAreaM2, labelKey: 'parcel.drawnArea' }
    : { areaM2: officialAreaM2, labelKey: 'parcel.officialArea' };
}

export function hasAreaMismatch({ officialAreaM2, computedAreaM2 }: ParcelAreas): boolean {
  if (officialAreaM2 === null) return false;
  return Math.abs(computedAreaM2 - officialAreaM2) > officialAreaM2 * AREA_MISMATCH_RATIO;
}

/** Sums the geodesic sides of every ring, holes included. */
export function getPerimeterM({ sides }: Pick<Parcel, 'sides'>): number {
  return sides.reduce((totalM, side) => totalM + side.lengthM, 0);
}

/** Returns one polygon per part, as closed UTM 19N rings with the exterior first. */
export function getUtmPolygons({ rings }: Pick<Parcel, 'rings'>): UtmPolygon[] {
  const polygons: UtmPolygon[] = [];
  for (const ring of rings) {
    const positions = ring.vertices.map((vertex): Position => [vertex.easting, vertex.northing]);
    (polygons[ring.partIndex] ??= []).push([...positions, ...positions.slice(0, 1)]);
  }
  return polygons;
}

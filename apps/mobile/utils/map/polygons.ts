import { applyOpacity, colors, mapColors, PARCEL_FILL_OPACITY, zoneColors } from '@/theme';
import type { MapZone, Parcel, ParcelStatus } from '@/types/api';
import type { BaseMap, MapPolygon, PolygonStyle } from '@/types/map';

import { listPolygonParts, type PolygonRings } from './shapes';

const Z_INDEXES = { outline: 1, zone: 2, saved: 3, casing: 4, selected: 5, accuracy: 6 };
const NO_FILL = applyOpacity(mapColors.casing, 0);
const ZONE_FILL_OPACITIES: Record<BaseMap, number> = { street: 0.2, satellite: 0.38 };

const OUTLINE_STYLES: Record<BaseMap, PolygonStyle> = {
  street: {
    strokeColor: applyOpacity(colors.shadow, 0.26),
    strokeWidth: 1,
    fillColor: applyOpacity(mapColors.neighborLine, 0.3),
    zIndex: Z_INDEXES.outline,
  },
  satellite: {
    strokeColor: applyOpacity(mapColors.casing, 0.9),
    strokeWidth: 1.25,
    // Darkens pale roofs and sand, on which a white line alone disappears.
    fillColor: applyOpacity(colors.scrim, 0.14),
    zIndex: Z_INDEXES.outline,
  },
};

function hashRings(rings: PolygonRings): string {
  let hash = 0;
  for (const ring of rings) {
    for (const [lon, lat] of ring) {
      hash = Math.imul(hash, 16777619) ^ Math.round(lon * 1e7);
      hash = Math.imul(hash, 16777619) ^ Math.round(lat * 1e7);
    }
  }
  return `${rings[0]?.[0]?.join()}:${hash}`;
}

function buildPolygons(shapes: PolygonRings[], style: PolygonStyle): MapPolygon[] {
  const styleKey = Object.values(style).join();
  return shapes.map((rings) => ({ key: `${styleKey}:${hashRings(rings)}`, rings, style }));
}

/** Keeps one polygon per key: the Registry repeats shapes across its layers. */
function removeDuplicates(polygons: MapPolygon[]): MapPolygon[] {
  return [...new Map(polygons.map((polygon) => [polygon.key, polygon])).values()];
}

export function getParcelColor(status: ParcelStatus): string {
  return status === 'annulled' ? mapColors.annulled : mapColors.parcelLine;
}

function getParcelFill(status: ParcelStatus): string {
  const color = status === 'annulled' ? mapColors.annulled : mapColors.parcelFill;
  return applyOpacity(color, PARCEL_FILL_OPACITY);
}

export function buildOutlinePolygons(shapes: PolygonRings[], baseMap: BaseMap): MapPolygon[] {
  return removeDuplicates(buildPolygons(shapes, OUTLINE_STYLES[baseMap]));
}

export function buildZonePolygons(zones: MapZone[], baseMap: BaseMap): MapPolygon[] {
  return removeDuplicates(
    zones.flatMap(({ zoneType, polygons }) =>
      buildPolygons(polygons, {
        strokeColor: zoneColors[zoneType],
        strokeWidth: 1.5,
        fillColor: applyOpacity(zoneColors[zoneType], ZONE_FILL_OPACITIES[baseMap]),
        zIndex: Z_INDEXES.zone,
      }),
    ),
  );
}

export function buildSavedPolygons(
  parcels: { status: ParcelStatus; shapes: PolygonRings[] }[],
): MapPolygon[] {
  return removeDuplicates(
    parcels.flatMap(({ status, shapes }) =>
      buildPolygons(shapes, {
        strokeColor: getParcelColor(status),
        strokeWidth: 2,
        fillColor: getParcelFill(status),
        zIndex: Z_INDEXES.saved,
      }),
    ),
  );
}

/** Draws `parcel` as a colored line on a white casing, which is legible on both base maps. */
export function buildParcelPolygons(parcel: Parcel): MapPolygon[] {
  const shapes = listPolygonParts(parcel.polygon);
  return [
    ...buildPolygons(shapes, {
      strokeColor: mapColors.casing,
      strokeWidth: 6,
      fillColor: getParcelFill(parcel.status),
      zIndex: Z_INDEXES.casing,
    }),
    ...buildPolygons(shapes, {
      strokeColor: getParcelColor(parcel.status),
      strokeWidth: 3,
      fillColor: NO_FILL,
      zIndex: Z_INDEXES.selected,
    }),
  ];
}

export function buildAccuracyPolygons(circle: PolygonRings): MapPolygon[] {
  return buildPolygons([circle], {
    strokeColor: applyOpacity(mapColors.location, 0.6),
    strokeWidth: 1,
    fillColor: applyOpacity(mapColors.location, 0.16),
    zIndex: Z_INDEXES.accuracy,
  });
}

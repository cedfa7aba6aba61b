import { useMemo } from 'react';

import { buildLocationMarker, buildPinMarker, buildSavedMarker } from '@/components/map/markers';
import { useLookupStore } from '@/stores/lookup.store';
import { useMapStore } from '@/stores/map.store';
import { useParcelsStore } from '@/stores/parcels.store';
import type { MapZone } from '@/types/api';
import type { LookupState } from '@/types/lookup';
import type { MapMarker, MapPolygon, MapViewport } from '@/types/map';
import { computeBounds } from '@/utils/map/bounds';
import { MIN_PARCEL_ZOOM, TOWN_ZOOM } from '@/utils/map/camera';
import { getPinPoint } from '@/utils/map/lookup';
import {
  buildAccuracyPolygons,
  buildOutlinePolygons,
  buildParcelPolygons,
  buildSavedPolygons,
  buildZonePolygons,
  getParcelColor,
} from '@/utils/map/polygons';
import { buildCircle, type PolygonRings, selectVisible } from '@/utils/map/shapes';
import { getParcelTitle } from '@/utils/parcel';

import { useLocale } from './useLocale';

const MAX_SAVED_PARCEL_COUNT = 80;

interface Features {
  polygons: MapPolygon[];
  markers: MapMarker[];
}

interface MapFeatureOptions {
  viewport: MapViewport | null;
  outlines: PolygonRings[];
  zones: MapZone[] | undefined;
  /** Must be stable between renders. */
  onSavedPress: (parcelId: string) => void;
}

function buildLookupFeatures(lookup: LookupState): Features {
  if (lookup.phase === 'found') {
    return { polygons: buildParcelPolygons(lookup.parcel), markers: [] };
  }
  if (lookup.phase === 'located') {
    const { point, accuracyM } = lookup;
    return {
      polygons: accuracyM ? buildAccuracyPolygons(buildCircle(point, accuracyM)) : [],
      markers: [buildLocationMarker(point)],
    };
  }
  const pinPoint = getPinPoint(lookup);
  return { polygons: [], markers: pinPoint ? [buildPinMarker(pinPoint)] : [] };
}

/** Saved parcels are markers from afar and shapes up close, with both in between. */
function useSavedFeatures({ viewport, onSavedPress }: MapFeatureOptions): Features {
  const { t } = useLocale();
  const saved = useParcelsStore((state) => state.saved);
  const boundedEntries = useMemo(
    () =>
      saved.map((entry) => ({
        ...entry,
        // A parcel that has left the Registry must not look valid.
        status: entry.parcel.isGone ? 'annulled' : entry.parcel.status,
        bounds: computeBounds(entry.polygons.flat(2)),
      })),
    [saved],
  );

  return useMemo(() => {
    if (viewport === null) return { polygons: [], markers: [] };
    const { items } = selectVisible(boundedEntries, viewport.bounds, MAX_SAVED_PARCEL_COUNT);
    const shapedEntries = viewport.zoom >= TOWN_ZOOM ? items : [];
    const markedEntries = viewport.zoom < MIN_PARCEL_ZOOM ? items : [];
    return {
      polygons: buildSavedPolygons(
        shapedEntries.map(({ status, polygons }) => ({ status, shapes: polygons })),
      ),
      markers: markedEntries.map(({ parcel, status, label, interiorPoint }) => ({
        ...buildSavedMarker(interiorPoint, getParcelColor(status), parcel.id),
        label: t('map.savedParcel', { name: label || getParcelTitle(parcel, t) }),
        onPress: () => onSavedPress(parcel.id),
      })),
    };
  }, [boundedEntries, viewport, onSavedPress, t]);
}

/** Returns everything that the Map screen draws. */
export function useMapFeatures(options: MapFeatureOptions): Features {
  const { outlines, zones } = options;
  const baseMap = useMapStore((state) => state.baseMap);
  const lookup = useLookupStore((state) => state.lookup);

  const outlinePolygons = useMemo(
    () => buildOutlinePolygons(outlines, baseMap),
    [outlines, baseMap],
  );
  const zonePolygons = useMemo(() => buildZonePolygons(zones ?? [], baseMap), [zones, baseMap]);
  const savedFeatures = useSavedFeatures(options);
  const lookupFeatures = useMemo(() => buildLookupFeatures(lookup), [lookup]);

  return useMemo(
    () => ({
      polygons: [
        ...outlinePolygons,
        ...zonePolygons,
        ...savedFeatures.polygons,
        ...lookupFeatures.polygons,
      ],
      markers: [...savedFeatures.markers, ...lookupFeatures.markers],
    }),
    [outlinePolygons, zonePolygons, savedFeatures, lookupFeatures],
  );
}

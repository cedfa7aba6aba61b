import { useEffect, useEffectEvent, useMemo } from 'react';

import { onServerEvent } from '@/services/events.service';
import { fetchZones } from '@/services/map.service';
import { useMapStore } from '@/stores/map.store';
import type { MapZonesResponse } from '@/types/api';
import type { MapViewport } from '@/types/map';
import { containsBounds } from '@/utils/map/bounds';
import { getZoneBounds, getZoneRequestBounds, hasZoneDetail } from '@/utils/map/layer-bounds';

import { type LayerData, type LayerSource, useLayerData } from './useLayerData';

const ZONE_SOURCE: LayerSource<MapZonesResponse> = {
  fetchData: (bounds, signal) => fetchZones(getZoneRequestBounds(bounds), signal),
  coversBounds: (data, bounds) =>
    containsBounds(data.bounds, bounds) && hasZoneDetail(data.bounds, bounds),
};

export type ZoneLayer = LayerData<MapZonesResponse>;

/** Returns the zones in view. `data` is null while the layer is off. */
export function useZoneLayer(viewport: MapViewport | null): ZoneLayer {
  const showsZones = useMapStore((state) => state.showsZones);
  const view = showsZones ? viewport : null;
  const bounds = useMemo(() => view && getZoneBounds(view), [view]);
  const layer = useLayerData(ZONE_SOURCE, bounds);

  const reload = useEffectEvent(layer.reload);
  useEffect(() => onServerEvent('zones_changed', () => reload()), []);

  return showsZones ? layer : { ...layer, data: null };
}

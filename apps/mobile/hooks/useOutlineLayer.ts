import { useMemo } from 'react';

import { fetchOutlines } from '@/services/map.service';
import { useMapStore } from '@/stores/map.store';
import type { OutlinesResponse } from '@/types/api';
import type { MapViewport } from '@/types/map';
import { computeBounds, containsBounds } from '@/utils/map/bounds';
import { MIN_PARCEL_ZOOM, TOWN_ZOOM } from '@/utils/map/camera';
import { getOutlineBounds, padOutlineBounds } from '@/utils/map/layer-bounds';
import { type PolygonRings, selectVisible } from '@/utils/map/shapes';

import { type LayerData, type LayerSource, useLayerData } from './useLayerData';

/** Each outline is a native view. */
export const MAX_OUTLINE_COUNT = 600;

const OUTLINE_SOURCE: LayerSource<OutlinesResponse> = {
  fetchData: (bounds, signal) => fetchOutlines(padOutlineBounds(bounds), signal),
  coversBounds: (data, bounds) => data.isComplete && containsBounds(data.bounds, bounds),
};

export interface OutlineLayer {
  shapes: PolygonRings[];
  /** `partial` means that some parcels in view have no outline. */
  status: LayerData<unknown>['status'] | 'too_far' | 'partial';
  reload: () => void;
}

export function useOutlineLayer(viewport: MapViewport | null): OutlineLayer {
  const showsOutlines = useMapStore((state) => state.showsOutlines);
  const view = showsOutlines ? viewport : null;
  const bounds = useMemo(() => view && getOutlineBounds(view), [view]);
  const { data, status, reload } = useLayerData(OUTLINE_SOURCE, bounds);

  const outlines = useMemo(
    () => data?.outlines.map(({ rings }) => ({ rings, bounds: computeBounds(rings.flat()) })) ?? [],
    [data],
  );
  const { shapes, isTruncated } = useMemo(() => {
    if (bounds === null) return { shapes: [], isTruncated: false };
    const inView = selectVisible(outlines, bounds, MAX_OUTLINE_COUNT);
    const withMargin = selectVisible(outlines, padOutlineBounds(bounds), MAX_OUTLINE_COUNT);
    const { items } = withMargin.isTruncated ? inView : withMargin;
    return { shapes: items.map(({ rings }) => rings), isTruncated: inView.isTruncated };
  }, [outlines, bounds]);

  if (view !== null && view.zoom >= TOWN_ZOOM && view.zoom < MIN_PARCEL_ZOOM) {
    return { shapes, status: 'too_far', reload };
  }
  const isPartial = bounds !== null && status === 'ready' && (isTruncated || !data?.isComplete);
  return { shapes, status: isPartial ? 'partial' : status, reload };
}

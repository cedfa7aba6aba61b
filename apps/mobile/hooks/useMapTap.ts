import { useFocusEffect, useNavigation } from 'expo-router';
import { useCallback } from 'react';

import { playHaptic } from '@/services/haptics.service';
import { useLookupStore } from '@/stores/lookup.store';
import { useMapStore } from '@/stores/map.store';
import { useParcelsStore } from '@/stores/parcels.store';
import type { LatLon } from '@/types/api';
import type { MapViewport } from '@/types/map';
import { MIN_PARCEL_ZOOM, PARCEL_ZOOM } from '@/utils/map/camera';
import { buildPointRequest } from '@/utils/map/lookup';
import type { PolygonRings } from '@/utils/map/shapes';
import { decideTapAction } from '@/utils/map/tap';

import { useParcelLookup } from './useParcelLookup';

interface MapTapHandlers {
  /** `restingZoom` is null when the point may be off target. */
  handleTap: (point: LatLon, restingZoom: number | null) => void;
  openSavedParcel: (parcelId: string) => void;
}

export function useMapTap(viewport: MapViewport | null, outlines: PolygonRings[]): MapTapHandlers {
  const navigation = useNavigation();
  const { submitLookup, openParcel } = useParcelLookup();

  // A result must not open over the screen that the user has moved to.
  useFocusEffect(
    useCallback(
      () => () => {
        const { lookup, dismissLookup } = useLookupStore.getState();
        if (lookup.phase === 'loading' || lookup.phase === 'locating') dismissLookup();
      },
      [],
    ),
  );

  // The map moves under the finger while a query runs and while its result opens, so a second tap
  // would land on another parcel.
  const acceptsTap = useCallback(
    () => navigation.isFocused() && useLookupStore.getState().lookup.phase !== 'loading',
    [navigation],
  );

  const openSavedParcel = useCallback(
    (parcelId: string) => {
      if (!acceptsTap()) return;
      useLookupStore.getState().dismissLookup();
      openParcel(parcelId);
    },
    [acceptsTap, openParcel],
  );

  function handleTap(point: LatLon, restingZoom: number | null): void {
    if (!acceptsTap()) return;
    const savedParcels = useParcelsStore
      .getState()
      .saved.map(({ parcel, polygons }) => ({ id: parcel.id, polygons }));
    const action = decideTapAction(point, { zoom: restingZoom, savedParcels, outlines });
    if (action.type === 'open_saved') return openSavedParcel(action.parcelId);
    if (action.type === 'outside') return submitLookup(buildPointRequest('tap', point));

    playHaptic('pinDrop');
    const zoom = viewport && viewport.zoom >= MIN_PARCEL_ZOOM ? viewport.zoom : PARCEL_ZOOM;
    useMapStore.getState().moveCamera({ center: point, zoom });

    const { setLookup } = useLookupStore.getState();
    if (action.type === 'choose') {
      setLookup({ phase: 'offer', reason: 'saved_overlap', point, savedParcelId: action.parcelId });
    } else if (action.type === 'offer') {
      setLookup({ phase: 'offer', reason: 'imprecise_tap', point });
    } else {
      submitLookup(buildPointRequest('tap', point));
    }
  }

  return { handleTap, openSavedParcel };
}

import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';

import type { LatLon } from '@/types/api';
import type { BaseMap, MapCamera } from '@/types/map';

import { useLookupStore } from './lookup.store';
import { onUserChange } from './session.store';

export interface MapPreferences {
  baseMap: BaseMap;
  showsOutlines: boolean;
  showsZones: boolean;
  showsHint: boolean;
}

interface MapStore extends MapPreferences {
  /** The last requested camera, or null for the whole country. */
  camera: MapCamera | null;
  setPreferences: (preferences: Partial<MapPreferences>) => void;
  moveCamera: (camera: MapCamera) => void;
  /** Moves the map without a query. `offerLookup` marks `point` as approximate. */
  showPoint: (point: LatLon, options: { zoom: number; offerLookup?: boolean }) => void;
}

// After a failed write, as on a full disk, the preferences still apply until the app closes.
const PREFERENCE_STORAGE: StateStorage = {
  ...AsyncStorage,
  setItem: (key, value) =>
    AsyncStorage.setItem(key, value).catch((error) =>
      console.warn('Map preferences write failed', error),
    ),
};

export const useMapStore = create<MapStore>()(
  persist(
    (set) => ({
      baseMap: 'street',
      showsOutlines: true,
      showsZones: false,
      showsHint: true,
      camera: null,
      setPreferences: (preferences) => void set(preferences),
      moveCamera: (camera) => void set({ camera }),
      showPoint: ({ lat, lon }, { zoom, offerLookup = false }) => {
        const point = { lat, lon };
        set({ camera: { center: point, zoom } });
        useLookupStore
          .getState()
          .setLookup(
            offerLookup ? { phase: 'offer', reason: 'approximate', point } : { phase: 'idle' },
          );
      },
    }),
    {
      name: 'map-preferences',
      version: 1,
      storage: createJSONStorage(() => PREFERENCE_STORAGE),
      // Preferences belong to the device, so the camera, which reveals a user's land, is left out.
      partialize: ({ baseMap, showsOutlines, showsZones, showsHint }): MapPreferences => ({
        baseMap,
        showsOutlines,
        showsZones,
        showsHint,
      }),
    },
  ),
);

onUserChange((_userId, previousUserId) => {
  if (previousUserId !== null) {
    useMapStore.setState({ camera: null });
  }
});

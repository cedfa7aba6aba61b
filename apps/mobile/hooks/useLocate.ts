import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { playHaptic } from '@/services/haptics.service';
import {
  getLocationFix,
  getLocationPermission,
  requestLocationPermission,
} from '@/services/location.service';
import { useLookupStore } from '@/stores/lookup.store';
import { useMapStore } from '@/stores/map.store';
import type { LocationFix, LookupState } from '@/types/lookup';
import { isNearLand } from '@/utils/geo';
import { computeBounds } from '@/utils/map/bounds';
import { frameBounds } from '@/utils/map/camera';
import { buildPointRequest } from '@/utils/map/lookup';
import { buildCircle } from '@/utils/map/shapes';

interface Locate {
  isDenied: boolean;
  /** Asks for the permission when needed, then offers a lookup at the device's position. */
  locate: () => void;
}

function showFix(fix: LocationFix): void {
  const { setLookup } = useLookupStore.getState();
  if (!isNearLand(fix.point)) {
    playHaptic('warning');
    const request = buildPointRequest('coords', fix.point);
    setLookup({ phase: 'failed', request, failure: 'outside' });
    return;
  }
  const accuracyCircle = buildCircle(fix.point, fix.accuracyM ?? 0);
  useMapStore.getState().moveCamera(frameBounds(computeBounds(accuracyCircle.flat())));
  setLookup({ phase: 'located', ...fix });
}

async function locateDevice(): Promise<void> {
  const { setLookup } = useLookupStore.getState();
  const locating: LookupState = { phase: 'locating' };
  setLookup(locating);
  const fix = await getLocationFix().catch(() => null);
  if (useLookupStore.getState().lookup !== locating) return;
  if (fix === null) {
    setLookup({ phase: 'location_failed' });
  } else {
    showFix(fix);
  }
}

export function useLocate(): Locate {
  const [isDenied, setIsDenied] = useState(false);

  // The permission can change in the system settings while the app is in the background.
  useEffect(() => {
    async function readPermission(): Promise<void> {
      const permission = await getLocationPermission();
      if (permission !== 'askable') setIsDenied(permission === 'blocked');
    }
    void readPermission();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void readPermission();
    });
    return () => subscription.remove();
  }, []);

  async function locate(): Promise<void> {
    const isGranted = await requestLocationPermission();
    setIsDenied(!isGranted);
    if (isGranted) {
      await locateDevice();
    } else {
      useLookupStore.getState().setLookup({ phase: 'location_denied' });
    }
  }

  return { isDenied, locate: () => void locate() };
}

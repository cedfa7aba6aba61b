import * as Location from 'expo-location';

import type { LocationFix } from '@/types/lookup';

const FIX_TIMEOUT_MS = 20_000;

/** Reads the permission without asking. `askable` means that a request would show the prompt. */
export async function getLocationPermission(): Promise<'granted' | 'askable' | 'blocked'> {
  const { granted, canAskAgain } = await Location.getForegroundPermissionsAsync();
  if (granted) {
    return 'granted';
  }
  return canAskAgain ? 'askable' : 'blocked';
}

/** Shows the system prompt when needed, and returns whether the permission is granted. */
export async function requestLocationPermission(): Promise<boolean> {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  return granted;
}

/** Rejects when location is turned off or no fix arrives within `FIX_TIMEOUT_MS`. */
export async function getLocationFix(): Promise<LocationFix> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(
      () => reject(new Error(`no location fix within FIX_TIMEOUT_MS=${FIX_TIMEOUT_MS}`)),
      FIX_TIMEOUT_MS,
    );
  });
  try {
    const { coords } = await Promise.race([
      Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Highest }),
      timeout,
    ]);
    return { point: { lat: coords.latitude, lon: coords.longitude }, accuracyM: coords.accuracy };
  } finally {
    clearTimeout(timer);
  }
}

import { lightFormat } from 'date-fns/lightFormat';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { toDominicanDate } from '@/utils/format';

function getTodayDate(): string {
  return lightFormat(toDominicanDate(new Date().toISOString()), 'yyyy-MM-dd');
}

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** The Dominican date as YYYY-MM-DD, read on each render and on each return to the app. */
export function useTodayDate(): string {
  return useSyncExternalStore(subscribeToAppState, getTodayDate);
}

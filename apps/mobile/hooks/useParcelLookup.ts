import { router } from 'expo-router';

import { showToast } from '@/components/ui';
import { i18n } from '@/i18n';
import { playHaptic } from '@/services/haptics.service';
import { useLookupStore } from '@/stores/lookup.store';
import { useMapStore } from '@/stores/map.store';
import { useSessionStore } from '@/stores/session.store';
import type { LookupRequest, Parcel } from '@/types/api';
import { frameBounds, PARCEL_ZOOM, REGION_ZOOM } from '@/utils/map/camera';
import {
  getRequestPoint,
  isBlockedByQuota,
  isLoadingRequest,
  isOutsideCountry,
} from '@/utils/map/lookup';
import { computeParcelBounds } from '@/utils/map/shapes';

interface ParcelLookup {
  /** Shows the Map at the request's point, runs the query and opens its result. */
  lookUp: (request: LookupRequest) => void;
  /** Runs the query from the Map, without moving it to the request's point. */
  submitLookup: (request: LookupRequest) => void;
  /** Closes every stacked screen and selects the Map tab. */
  openMap: () => void;
  openParcel: (parcelId: string) => void;
  openPlans: () => void;
}

function openMap(): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate('/');
}

function openParcel(parcelId: string): void {
  router.push(`/parcel/${parcelId}`);
}

function openPlans(): void {
  router.navigate('/plans?reason=quota');
}

function showFoundParcel(parcel: Parcel, request: LookupRequest): void {
  openParcel(parcel.id);
  playHaptic('success');
  if (request.method === 'designation') {
    useMapStore.getState().moveCamera(frameBounds(computeParcelBounds(parcel.polygon)));
  }
}

function announceLateParcel(parcel: Parcel, request: LookupRequest): void {
  const { lookup } = useLookupStore.getState();
  const isAlreadyOpen = lookup.phase === 'found' && lookup.parcel.id === parcel.id;
  if (isAlreadyOpen || isLoadingRequest(lookup, request)) return;
  showToast({
    message: i18n.t('lookup.lateResult'),
    action: { label: i18n.t('lookup.openLateResult'), onPress: () => openParcel(parcel.id) },
  });
}

async function runAndPresentLookup(request: LookupRequest): Promise<void> {
  const outcome = await useLookupStore.getState().runLookup(request);
  if (outcome.type === 'found') showFoundParcel(outcome.parcel, request);
  if (outcome.type === 'found_late') announceLateParcel(outcome.parcel, request);
  if (outcome.type === 'quota_exceeded') openPlans();
  if (outcome.type === 'failed') playHaptic('warning');

  const { showsHint, setPreferences } = useMapStore.getState();
  if ('parcel' in outcome && showsHint) setPreferences({ showsHint: false });
}

function submitLookup(request: LookupRequest): void {
  if (!isLoadingRequest(useLookupStore.getState().lookup, request)) {
    void runAndPresentLookup(request);
  }
}

export function lookUp(request: LookupRequest): void {
  const { account } = useSessionStore.getState();
  if (account !== null && isBlockedByQuota(account, request)) {
    useLookupStore.getState().blockRequest(request);
    openPlans();
    return;
  }

  const center = getRequestPoint(request);
  if (center !== null) {
    const zoom = isOutsideCountry(request) ? REGION_ZOOM : PARCEL_ZOOM;
    useMapStore.getState().moveCamera({ center, zoom });
  }
  openMap();
  submitLookup(request);
}

const PARCEL_LOOKUP: ParcelLookup = { lookUp, submitLookup, openMap, openParcel, openPlans };

/** The lookup flow. Its functions are stable, and outlive the screen that calls them. */
export function useParcelLookup(): ParcelLookup {
  return PARCEL_LOOKUP;
}

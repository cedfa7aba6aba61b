import { create } from 'zustand';

import { ApiError, getErrorCode } from '@/services/api.client';
import { requestLookup } from '@/services/lookup.service';
import type { LookupRequest, LookupResponse, Parcel } from '@/types/api';
import type { LookupState } from '@/types/lookup';
import { applyLookupToAccount, isOutsideCountry } from '@/utils/map/lookup';

import { useParcelsStore } from './parcels.store';
import { onUserChange, useSessionStore } from './session.store';

export type LookupOutcome =
  /** `found_late` is a parcel that arrived, and was counted, after the user moved on. */
  | { type: 'found' | 'found_late'; parcel: Parcel }
  | { type: 'failed' | 'quota_exceeded' | 'discarded' };

interface LookupStore {
  lookup: LookupState;
  /** The request that the quota refused, which Plans repeats after an upgrade. */
  blockedRequest: LookupRequest | null;
  /** Replaces the state. A running request continues, but no longer affects the state. */
  setLookup: (lookup: LookupState) => void;
  dismissLookup: () => void;
  blockRequest: (request: LookupRequest) => void;
  runLookup: (request: LookupRequest) => Promise<LookupOutcome>;
}

const IDLE: LookupState = { phase: 'idle' };

/** Stores what the server has counted. Returns false when `userId` is no longer signed in. */
function recordResponse(response: LookupResponse, userId: string | undefined): boolean {
  const { account, setAccount } = useSessionStore.getState();
  if (account === null || account.id !== userId) return false;
  setAccount(applyLookupToAccount(account, response));
  void useParcelsStore.getState().recordLookup(response);
  return true;
}

export const useLookupStore = create<LookupStore>((set, get) => ({
  lookup: IDLE,
  blockedRequest: null,
  setLookup: (lookup) => set({ lookup }),
  dismissLookup: () => set({ lookup: IDLE }),
  blockRequest: (blockedRequest) => set({ lookup: IDLE, blockedRequest }),

  async runLookup(request) {
    if (isOutsideCountry(request)) {
      set({ lookup: { phase: 'failed', request, failure: 'outside' } });
      return { type: 'failed' };
    }

    const userId = useSessionStore.getState().account?.id;
    const loading: LookupState = { phase: 'loading', request };
    const isCurrent = (): boolean => get().lookup === loading;
    set({ lookup: loading, blockedRequest: null });

    let response: LookupResponse;
    try {
      response = await requestLookup(request);
    } catch (error) {
      if (!isCurrent()) return { type: 'discarded' };
      const code = getErrorCode(error);
      if (code === 'quota_exceeded') {
        get().blockRequest(request);
        void useSessionStore.getState().refreshAccount();
        return { type: 'quota_exceeded' };
      }
      const failure = code === 'cancelled' ? 'network' : code;
      const retryAfterSeconds = error instanceof ApiError ? error.retryAfterSeconds : null;
      set({ lookup: { phase: 'failed', request, failure, retryAfterSeconds } });
      return { type: 'failed' };
    }

    if (!recordResponse(response, userId)) return { type: 'discarded' };
    const { parcel, status } = response;
    if (!isCurrent()) return parcel ? { type: 'found_late', parcel } : { type: 'discarded' };
    if (parcel === null) {
      const failure = status === 'outside' ? 'outside' : 'no_parcel';
      set({ lookup: { phase: 'failed', request, failure } });
      return { type: 'failed' };
    }
    set({ lookup: { phase: 'found', parcel } });
    return { type: 'found', parcel };
  },
}));

onUserChange(() => useLookupStore.setState({ lookup: IDLE, blockedRequest: null }));

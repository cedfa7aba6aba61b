import { create } from 'zustand';

import { ApiError, setSessionHandlers } from '@/services/api.client';
import { deleteAccount, fetchAccount } from '@/services/auth.service';
import {
  queueRevocation,
  readCachedAccount,
  readSession,
  removeSession,
  sendPendingRevocation,
  writeCachedAccount,
  writeSession,
} from '@/services/session.service';
import { eraseUserData } from '@/services/user-data';
import type { Account } from '@/types/api';

import { useConnectionStore } from './connection.store';

interface SessionState {
  /** `expired` has an account but no token: stored parcels stay open until the next sign-in. */
  status: 'restoring' | 'signedOut' | 'signedIn' | 'expired';
  token: string | null;
  account: Account | null;
  restore(): Promise<void>;
  signIn(token: string): Promise<void>;
  /** Reloads the account. When the request fails, the last known account stays. */
  refreshAccount(): Promise<void>;
  /** Replaces the account, unless it belongs to a user who is no longer signed in. */
  setAccount(account: Account): void;
  /** Signs out at once, also offline; the token is revoked when the server is reachable. */
  signOut(): Promise<void>;
  /** Deletes the account on the server, then everything that this device holds for it. */
  eraseAccount(): Promise<void>;
}

const SIGNED_OUT = { status: 'signedOut', token: null, account: null } as const;

function cacheAccount(account: Account): void {
  writeCachedAccount(account).catch((error) => console.warn('Account cache write failed', error));
}

export const useSessionStore = create<SessionState>((set, get) => ({
  status: 'restoring',
  token: null,
  account: null,

  async restore() {
    try {
      const session = await readSession();
      const account = session && (await readCachedAccount(session.userId));
      if (session && account) {
        set({ status: session.token ? 'signedIn' : 'expired', token: session.token, account });
        void get().refreshAccount();
      } else if (session?.token) {
        await get().signIn(session.token);
      } else {
        set(SIGNED_OUT);
      }
    } catch (error) {
      if (!(error instanceof ApiError)) console.warn('Stored session is unreadable', error);
      set(SIGNED_OUT);
    }
    void sendPendingRevocation();
  },

  async signIn(token) {
    const account = await fetchAccount(token);
    await writeSession({ token, userId: account.id });
    cacheAccount(account);
    set({ status: 'signedIn', token, account });
    void sendPendingRevocation();
  },

  async refreshAccount() {
    const { token, account: accountBeforeRequest } = get();
    if (token === null) return;
    const account = await fetchAccount(token).catch(() => null);
    if (account === null || get().token !== token) return;
    // A lookup or purchase that finished during the request may be newer than the response.
    if (get().account !== accountBeforeRequest) return get().refreshAccount();
    get().setAccount(account);
  },

  setAccount(account) {
    if (account.id !== get().account?.id) return;
    set({ account });
    cacheAccount(account);
  },

  async signOut() {
    const { token } = get();
    if (token !== null) await queueRevocation(token);
    await removeSession();
    set(SIGNED_OUT);
    void sendPendingRevocation();
  },

  async eraseAccount() {
    const userId = get().account?.id;
    if (userId === undefined) return;
    await deleteAccount();
    set(SIGNED_OUT);
    await Promise.all([removeSession(), eraseUserData(userId)]);
  },
}));

/** Marks the session as expired after the server has rejected its token. */
export function expireSession(): void {
  const { account } = useSessionStore.getState();
  if (account === null) return;
  useSessionStore.setState({ status: 'expired', token: null });
  void writeSession({ token: null, userId: account.id });
}

/** Calls `listener` whenever the signed-in user changes. Returns the unsubscribe function. */
export function onUserChange(
  listener: (userId: string | null, previousUserId: string | null) => void,
): () => void {
  return useSessionStore.subscribe((state, previousState) => {
    const userId = state.account?.id ?? null;
    const previousUserId = previousState.account?.id ?? null;
    if (userId !== previousUserId) listener(userId, previousUserId);
  });
}

setSessionHandlers({
  getToken: () => useSessionStore.getState().token,
  getUserId: () => useSessionStore.getState().account?.id,
  onTokenRejected: expireSession,
  onReachabilityChange: (isReachable) => useConnectionStore.setState({ isOffline: !isReachable }),
});

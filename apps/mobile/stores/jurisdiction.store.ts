import { create } from 'zustand';

import { readLogin, removeLogin, writeLogin } from '@/services/jurisdiction/credentials.service';
import { getJurisdictionErrorCode, PortalError } from '@/services/jurisdiction/errors';
import { logIn } from '@/services/jurisdiction/portal.adapter';
import type { JurisdictionConnection, PortalCredentials } from '@/types/jurisdiction';

/** One user's use of the portal. A user change or a disconnect replaces it. */
interface PortalSession {
  userId: string;
  /** In memory only. Concurrent requests share one login through it. */
  token: Promise<string> | null;
}

interface JurisdictionState {
  isRestoring: boolean;
  /** Null when disconnected. */
  connection: JurisdictionConnection | null;
  /** Loads `userId`'s connection and removes any other user's login. */
  selectUser(userId: string | null): Promise<void>;
  connect(credentials: PortalCredentials): Promise<void>;
  disconnect(): Promise<void>;
}

let session: PortalSession | null = null;

function getSession(): PortalSession {
  if (session === null) throw new PortalError('session_expired', 'no user is signed in');
  return session;
}

/** Logs in once, and records the portal's verdict unless `owner` has ended meanwhile. */
async function requestToken(
  owner: PortalSession,
  { username, password }: PortalCredentials,
  rejectionStatus: 'rejected' | 'expired',
): Promise<string> {
  const recordStatus = async (status: JurisdictionConnection['status']): Promise<void> => {
    if (session !== owner) throw new PortalError('session_expired', 'session ended during login');
    const connection = { username, status, lastCheckedAt: new Date().toISOString() };
    const isConnected = status === 'connected';
    await writeLogin(owner.userId, { connection, password: isConnected ? password : null });
    if (session === owner) useJurisdictionStore.setState({ connection });
  };

  const token = await logIn({ username, password }).catch(async (error: unknown) => {
    if (getJurisdictionErrorCode(error) === 'rejected') await recordStatus(rejectionStatus);
    throw error;
  });
  await recordStatus('connected');
  return token;
}

async function logInWithStoredPassword(owner: PortalSession): Promise<string> {
  try {
    const login = await readLogin(owner.userId);
    if (!login?.password) throw new PortalError('rejected', 'no accepted password is stored');
    const credentials = { username: login.connection.username, password: login.password };
    return await requestToken(owner, credentials, 'expired');
  } catch (error) {
    owner.token = null;
    throw error;
  }
}

/** Runs `request` with a portal token. When the token has expired, it logs in again, once. */
export async function callPortal<Result>(
  request: (token: string) => Promise<Result>,
): Promise<Result> {
  const owner = getSession();
  const firstToken = (owner.token ??= logInWithStoredPassword(owner));
  try {
    return await request(await firstToken);
  } catch (error) {
    if (getJurisdictionErrorCode(error) !== 'session_expired' || session !== owner) throw error;
    if (owner.token === firstToken) owner.token = null;
    return request(await (owner.token ??= logInWithStoredPassword(owner)));
  }
}

export const useJurisdictionStore = create<JurisdictionState>((set) => ({
  isRestoring: true,
  connection: null,

  async selectUser(userId) {
    const owner = userId === null ? null : { userId, token: null };
    session = owner;
    set({ isRestoring: true, connection: null });
    try {
      await removeLogin(userId);
      const login = userId === null ? null : await readLogin(userId);
      if (session === owner) set({ connection: login?.connection ?? null });
    } catch {
      // The error is left out because a JSON syntax error quotes its input, the password included.
      console.warn('Stored Jurisdiction login could not be read or removed');
    }
    if (session === owner) set({ isRestoring: false });
  },

  async connect(credentials) {
    const owner = getSession();
    owner.token = Promise.resolve(await requestToken(owner, credentials, 'rejected'));
  },

  async disconnect() {
    session = { userId: getSession().userId, token: null };
    await removeLogin();
    set({ connection: null });
  },
}));

import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Account } from '@/types/api';

import { getErrorCode } from './api.client';
import { revokeToken } from './auth.service';
import { getServices } from './registry';
import { getUserKey } from './user-data';

const SESSION_KEY = 'session';
const UNREVOKED_TOKEN_KEY = 'unrevoked-token';
const ACCOUNT_SCHEMA_VERSION = 1;

export interface StoredSession {
  /** Null once the server has rejected the token. */
  token: string | null;
  userId: string;
}

interface AccountRecord {
  schemaVersion: number;
  account: Account;
}

export async function readSession(): Promise<StoredSession | null> {
  const json = await getServices().secureStorage.getItem(SESSION_KEY);
  return json === null ? null : (JSON.parse(json) as StoredSession);
}

export function writeSession(session: StoredSession): Promise<void> {
  return getServices().secureStorage.setItem(SESSION_KEY, JSON.stringify(session));
}

export function removeSession(): Promise<void> {
  return getServices().secureStorage.removeItem(SESSION_KEY);
}

/** Returns the last known account, with which the app starts offline. */
export async function readCachedAccount(userId: string): Promise<Account | null> {
  const json = await AsyncStorage.getItem(getUserKey(userId, 'account'));
  const record = json === null ? null : (JSON.parse(json) as AccountRecord);
  return record?.schemaVersion === ACCOUNT_SCHEMA_VERSION ? record.account : null;
}

export function writeCachedAccount(account: Account): Promise<void> {
  const record: AccountRecord = { schemaVersion: ACCOUNT_SCHEMA_VERSION, account };
  return AsyncStorage.setItem(getUserKey(account.id, 'account'), JSON.stringify(record));
}

/** Keeps a signed-out token until `sendPendingRevocation` reaches the server. */
export function queueRevocation(token: string): Promise<void> {
  return getServices().secureStorage.setItem(UNREVOKED_TOKEN_KEY, token);
}

export async function sendPendingRevocation(): Promise<void> {
  const { secureStorage } = getServices();
  const token = await secureStorage.getItem(UNREVOKED_TOKEN_KEY);
  if (token === null) return;
  try {
    await revokeToken(token);
  } catch (error) {
    if (getErrorCode(error) !== 'unauthorized') return;
  }
  await secureStorage.removeItem(UNREVOKED_TOKEN_KEY);
}

/** Keeps the portal login in secure storage, and nowhere else. */
import * as v from 'valibot';

import { getServices } from '@/services/registry';
import type { JurisdictionConnection } from '@/types/jurisdiction';

// Secure storage cannot list its keys, so this one names the user whose login is stored.
const OWNER_KEY = 'jurisdiction.owner';

export interface StoredLogin {
  connection: JurisdictionConnection;
  /** Null unless the portal accepted it: a rejected password is never kept or sent again. */
  password: string | null;
}

const storedLoginSchema: v.GenericSchema<unknown, StoredLogin> = v.object({
  connection: v.object({
    username: v.string(),
    status: v.picklist(['connected', 'rejected', 'expired']),
    lastCheckedAt: v.pipe(v.string(), v.isoTimestamp()),
  }),
  password: v.nullable(v.string()),
});

let lastOperation: Promise<unknown> = Promise.resolve();

/** Runs operations in call order, so that a sign-out cannot overtake a write and miss it. */
function enqueue<Result>(operation: () => Promise<Result>): Promise<Result> {
  const result = lastOperation.then(operation, operation);
  lastOperation = result;
  return result;
}

function getLoginKey(userId: string): string {
  return `jurisdiction.login.${userId}`;
}

export function readLogin(userId: string): Promise<StoredLogin | null> {
  return enqueue(async () => {
    const json = await getServices().secureStorage.getItem(getLoginKey(userId));
    return json === null ? null : v.parse(storedLoginSchema, JSON.parse(json));
  });
}

export function writeLogin(userId: string, login: StoredLogin): Promise<void> {
  return enqueue(async () => {
    const { secureStorage } = getServices();
    await secureStorage.setItem(OWNER_KEY, userId);
    await secureStorage.setItem(getLoginKey(userId), JSON.stringify(login));
  });
}

/** Removes the stored login, unless it belongs to `keptUserId`. */
export function removeLogin(keptUserId: string | null = null): Promise<void> {
  return enqueue(async () => {
    const { secureStorage } = getServices();
    const ownerId = await secureStorage.getItem(OWNER_KEY);
    if (ownerId === null || ownerId === keptUserId) return;
    await secureStorage.removeItem(getLoginKey(ownerId));
    await secureStorage.removeItem(OWNER_KEY);
  });
}

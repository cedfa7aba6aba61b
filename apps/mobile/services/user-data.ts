import AsyncStorage from '@react-native-async-storage/async-storage';

import { getServices } from './registry';

/** Builds an AsyncStorage key that `eraseUserData` covers. */
export function getUserKey(userId: string, ...parts: string[]): string {
  return `user/${userId}/${parts.join('/')}`;
}

/** Returns the directory, in either file root, that `eraseUserData` covers. */
export function getUserDirectory(userId: string): string {
  return `users/${userId}`;
}

export async function eraseUserData(userId: string): Promise<void> {
  const { files } = getServices();
  const path = getUserDirectory(userId);
  const keys = await AsyncStorage.getAllKeys();
  await Promise.all([
    AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(getUserKey(userId)))),
    files.remove({ root: 'documents', path }),
    files.remove({ root: 'cache', path }),
  ]);
}

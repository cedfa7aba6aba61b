import AsyncStorage from '@react-native-async-storage/async-storage';

import { ParcelRepository } from '@/services/storage/parcel-repository';
import { useStorageStore } from '@/stores/storage.store';

const storeItems = jest.mocked(AsyncStorage.multiSet).getMockImplementation();

/** The signed-in user's repository. */
export function getRepository() {
  return useStorageStore.getState().repository;
}

/** Opens a repository as an app start does. `lists` follows its listeners. */
export async function openRepository(userId = 'user-1') {
  const lists = { history: [], saved: [], unreadableCounts: {} };
  const createListener = (listName) => (entries, unreadableCount) => {
    lists[listName] = entries;
    lists.unreadableCounts[listName] = unreadableCount;
  };
  const repository = new ParcelRepository(userId, {
    history: createListener('history'),
    saved: createListener('saved'),
  });
  await repository.recover();
  return { repository, lists };
}

/** Returns the stored keys that contain `keyPart`, with their values. */
export async function readRows(keyPart = '') {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.includes(keyPart));
  return AsyncStorage.multiGet(keys);
}

/** Rejects each write to a key that contains `keyPart`, until `restoreWrites` or the test's end. */
export function failWrites(keyPart = '') {
  jest.mocked(AsyncStorage.multiSet).mockImplementation(async (items, callback) => {
    if (items.some(([key]) => key.includes(keyPart))) throw new Error('database or disk is full');
    return storeItems(items, callback);
  });
}

export function restoreWrites() {
  jest.mocked(AsyncStorage.multiSet).mockImplementation(storeItems);
}

afterEach(restoreWrites);

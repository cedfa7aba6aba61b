import { create } from 'zustand';

import type { ParcelRepository } from '@/services/storage/parcel-repository';

interface StorageState {
  /** The signed-in user's repository. */
  repository: ParcelRepository | null;
  /** Grows with each failed write, which the app reports. */
  writeFailureCount: number;
}

export const useStorageStore = create<StorageState>(() => ({
  repository: null,
  writeFailureCount: 0,
}));

/** Runs `write` and returns whether it succeeded. A failure after sign-out is not reported. */
export async function runWrite(
  write: (repository: ParcelRepository) => Promise<void>,
  repository = useStorageStore.getState().repository,
): Promise<boolean> {
  if (repository === null) return false;
  try {
    await write(repository);
    return true;
  } catch (error) {
    if (repository.isOpen) {
      console.warn('Parcel storage write failed', error);
      useStorageStore.setState((state) => ({ writeFailureCount: state.writeFailureCount + 1 }));
    }
    return false;
  }
}

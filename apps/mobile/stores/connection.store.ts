import { create } from 'zustand';

interface ConnectionState {
  /** True from a request that got no response until the next one that gets any. */
  isOffline: boolean;
}

export const useConnectionStore = create<ConnectionState>(() => ({ isOffline: false }));

import { useParcelsStore } from '@/stores/parcels.store';
import type { SavedEntry } from '@/types/snapshot';

export function useSavedEntry(parcelId: string): SavedEntry | undefined {
  return useParcelsStore((state) => state.saved.find(({ parcel }) => parcel.id === parcelId));
}

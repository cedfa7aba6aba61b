import type { ParcelSummary } from '@/types/snapshot';
import { getParcelLocation } from '@/utils/parcel';

// About one line of a row on a small phone.
const MAX_LOCATION_LENGTH = 28;

/** Returns "Municipality, Province", without the province when both would not fit a row. */
export function getShortLocation(parcel: ParcelSummary): string | null {
  const location = getParcelLocation(parcel);
  const isTooLong = location !== null && location.length > MAX_LOCATION_LENGTH;
  return isTooLong && parcel.municipality
    ? getParcelLocation({ municipality: parcel.municipality, province: null })
    : location;
}

import type { LookupRequest, LookupResponse } from '@/types/api';

import { apiClient } from './api.client';

/** Takes no abort signal: the server counts a found parcel whether or not the client waits. */
export async function requestLookup(request: LookupRequest): Promise<LookupResponse> {
  const response = await apiClient.post<LookupResponse>('/parcels/lookup', request);
  return response.data;
}

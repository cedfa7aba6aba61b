import type { GeoBounds, MapZonesResponse, OutlinesResponse } from '@/types/api';

import { apiClient } from './api.client';

export async function fetchOutlines(
  bounds: GeoBounds,
  signal: AbortSignal,
): Promise<OutlinesResponse> {
  const response = await apiClient.get<OutlinesResponse>('/map/outlines', {
    params: bounds,
    signal,
  });
  return response.data;
}

export async function fetchZones(
  bounds: GeoBounds,
  signal: AbortSignal,
): Promise<MapZonesResponse> {
  const response = await apiClient.get<MapZonesResponse>('/map/zones', { params: bounds, signal });
  return response.data;
}

import type { RefreshResponse, Risk, RiskResponse, Surroundings } from '@/types/api';

import { apiClient } from './api.client';

function getParcelPath(parcelId: string): string {
  return `/parcels/${encodeURIComponent(parcelId)}`;
}

export async function fetchParcel(parcelId: string): Promise<RefreshResponse> {
  const { data } = await apiClient.get<RefreshResponse>(getParcelPath(parcelId));
  return data;
}

export async function fetchRisk(parcelId: string): Promise<Risk | null> {
  const { data } = await apiClient.post<RiskResponse>(`${getParcelPath(parcelId)}/risk`);
  return data.risk;
}

export async function fetchSurroundings(parcelId: string): Promise<Surroundings> {
  const { data } = await apiClient.get<Surroundings>(`${getParcelPath(parcelId)}/surroundings`);
  return data;
}

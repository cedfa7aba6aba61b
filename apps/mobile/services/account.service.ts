import type { Entitlement, Language } from '@/types/api';

import { apiClient } from './api.client';

export async function updateAccountLanguage(language: Language): Promise<void> {
  await apiClient.patch('/me', { language });
}

/** Idempotent: the same `receipt` can be sent again after a lost response. */
export async function syncReceipt(receipt: string): Promise<Entitlement> {
  const response = await apiClient.post<Entitlement>('/entitlements/sync', { receipt });
  return response.data;
}

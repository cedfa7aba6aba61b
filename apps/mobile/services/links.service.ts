import type { ResolveLinkResponse } from '@/types/api';

import { apiClient } from './api.client';

/** Returns the address that the short link `url` redirects to. It uses no quota. */
export async function resolveShortLink(url: string, signal: AbortSignal): Promise<string> {
  const response = await apiClient.post<ResolveLinkResponse>('/links/resolve', { url }, { signal });
  return response.data.url;
}

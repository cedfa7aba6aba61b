import type { Account, Language, VerifyCodeResponse } from '@/types/api';

import { apiClient, buildAuthorizationHeader } from './api.client';

export async function requestSignInCode(email: string, language: Language): Promise<void> {
  await apiClient.post('/auth/code', { email, language });
}

/** Exchanges an e-mailed code for a session token. */
export async function verifySignInCode(email: string, code: string): Promise<string> {
  const response = await apiClient.post<VerifyCodeResponse>('/auth/verify', { email, code });
  return response.data.token;
}

export async function fetchAccount(token: string): Promise<Account> {
  const response = await apiClient.get<Account>('/me', {
    headers: buildAuthorizationHeader(token),
  });
  return response.data;
}

export async function revokeToken(token: string): Promise<void> {
  await apiClient.post('/auth/sign-out', undefined, { headers: buildAuthorizationHeader(token) });
}

export async function deleteAccount(): Promise<void> {
  await apiClient.delete('/me');
}

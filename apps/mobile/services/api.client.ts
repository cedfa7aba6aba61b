import { type AxiosError, create, isCancel } from 'axios';

import type { ErrorCode, ErrorResponse } from '@/types/api';

import { getServices } from './registry';

declare module 'axios' {
  interface InternalAxiosRequestConfig {
    /** The user whose session token the request carries. */
    userId?: string;
  }
}

// Longer than the server's 15 s deadline, so that a slow source arrives as `source_timeout`.
const REQUEST_TIMEOUT_MS = 25_000;

export type ApiErrorCode = ErrorCode | 'network' | 'cancelled';

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string = code,
    readonly retryAfterSeconds: number | null = null,
  ) {
    super(message);
    this.name = 'ApiError';
  }
}

export function getErrorCode(error: unknown): ApiErrorCode {
  return error instanceof ApiError ? error.code : 'internal_error';
}

type ErrorBody = Partial<ErrorResponse> | null;

function convertToApiError(error: AxiosError<ErrorBody>): ApiError {
  const { response, message } = error;
  if (isCancel(error)) return new ApiError('cancelled', message);
  if (response === undefined) return new ApiError('network', message);
  // A response without an error code comes from a proxy in front of the API.
  const code = response.data?.code ?? 'service_unavailable';
  const retryAfterSeconds = Number(response.headers?.['retry-after']) || null;
  return new ApiError(code, response.data?.message ?? message, retryAfterSeconds);
}

interface SessionHandlers {
  getToken(): string | null;
  getUserId(): string | undefined;
  onTokenRejected(): void;
  onReachabilityChange(isReachable: boolean): void;
}

let sessionHandlers: SessionHandlers | null = null;

/** Connects the client to the session without importing a store. */
export function setSessionHandlers(handlers: SessionHandlers): void {
  sessionHandlers = handlers;
}

export function buildAuthorizationHeader(token: string): { Authorization: string } {
  return { Authorization: `Bearer ${token}` };
}

/** Calls Lindero's API with the session token. Every failure rejects with an `ApiError`. */
export const apiClient = create({ timeout: REQUEST_TIMEOUT_MS });

apiClient.interceptors.request.use(
  (config) => {
    config.baseURL = getServices().apiUrl;
    const token = sessionHandlers?.getToken();
    if (token && !config.headers.has('Authorization')) {
      config.headers.set(buildAuthorizationHeader(token));
      config.userId = sessionHandlers?.getUserId();
    }
    return config;
  },
  null,
  { synchronous: true },
);

apiClient.interceptors.response.use(
  (response) => {
    sessionHandlers?.onReachabilityChange(true);
    // No caller may record one account's response under the next account.
    if (response.config.userId && response.config.userId !== sessionHandlers?.getUserId()) {
      throw new ApiError('cancelled', `user changed during url=${response.config.url}`);
    }
    return response;
  },
  (error: AxiosError<ErrorBody>) => {
    const apiError = convertToApiError(error);
    if (apiError.code !== 'cancelled') {
      sessionHandlers?.onReachabilityChange(apiError.code !== 'network');
    }
    // The rejection of an earlier session's token says nothing about the current one.
    const token = sessionHandlers?.getToken();
    const usedCurrentToken =
      token &&
      error.config?.headers.Authorization === buildAuthorizationHeader(token).Authorization;
    if (apiError.code === 'unauthorized' && usedCurrentToken) sessionHandlers?.onTokenRejected();
    throw apiError;
  },
);

/**
 * The transport to the Jurisdiction portal. It shares nothing with the API client, and it uses
 * `expo/fetch` because React Native's XMLHttpRequest, and so axios, cannot refuse a redirect.
 */
import { fetch } from 'expo/fetch';

import { getServices } from '@/services/registry';
import { resolvePortalUrl } from '@/utils/portal-url';

import { PortalError } from './errors';

const REQUEST_TIMEOUT_MS = 15_000;
const FILE_TIMEOUT_MS = 90_000;
const MAX_JSON_BYTES = 2 ** 20;

interface PortalRequest {
  token?: string;
  /** Sent as JSON with POST. Without it the request is a GET. */
  body?: object;
  timeoutMs: number;
  maxBytes: number;
}

export interface PortalResponse {
  status: number;
  bytes: Uint8Array;
}

function resolveUrl(reference: string): ReturnType<typeof resolvePortalUrl> {
  const { portalUrl } = getServices();
  if (portalUrl === null) throw new PortalError('unreachable', 'portalUrl is not configured');
  try {
    return resolvePortalUrl(portalUrl, reference);
  } catch {
    throw new PortalError('invalid_response', 'file URL is malformed');
  }
}

function assertSize(byteCount: number, maxBytes: number): void {
  if (byteCount > maxBytes) {
    throw new PortalError('too_large', `byteCount=${byteCount} exceeds maxBytes=${maxBytes}`);
  }
}

async function sendRequest(url: URL, request: PortalRequest): Promise<PortalResponse> {
  const { token, body, timeoutMs, maxBytes } = request;
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const response = await fetch(url.href, {
      method: body ? 'POST' : 'GET',
      headers: {
        ...(body && { 'Content-Type': 'application/json' }),
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: body && JSON.stringify(body),
      // A redirect could carry the password or the token to another origin.
      redirect: 'error',
      credentials: 'omit',
      signal: controller.signal,
    });
    assertSize(Number(response.headers.get('Content-Length')), maxBytes);
    const bytes = new Uint8Array(await response.arrayBuffer());
    assertSize(bytes.length, maxBytes);
    return { status: response.status, bytes };
  } catch (error) {
    if (error instanceof PortalError) {
      controller.abort();
      throw error;
    }
    throw controller.signal.aborted
      ? new PortalError('timeout', `portal request exceeded timeoutMs=${timeoutMs}`)
      : new PortalError('unreachable', `request to host=${url.host} failed`);
  } finally {
    clearTimeout(timer);
  }
}

export function postToPortal(path: string, body: object, token?: string): Promise<PortalResponse> {
  const request = { body, token, timeoutMs: REQUEST_TIMEOUT_MS, maxBytes: MAX_JSON_BYTES };
  return sendRequest(resolveUrl(path).url, request);
}

/** Fetches a URL that the portal gave. Another origin must be HTTPS, and gets no token. */
export async function fetchPortalFile(
  reference: string,
  token: string,
  maxBytes: number,
): Promise<PortalResponse> {
  const { url, isPortalOrigin } = resolveUrl(reference);
  if (!isPortalOrigin && url.protocol !== 'https:') {
    throw new PortalError('invalid_response', `file URL has protocol=${url.protocol}`);
  }
  return sendRequest(url, {
    token: isPortalOrigin ? token : undefined,
    timeoutMs: FILE_TIMEOUT_MS,
    maxBytes,
  });
}

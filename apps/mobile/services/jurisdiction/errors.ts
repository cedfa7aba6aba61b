import type { JurisdictionErrorCode } from '@/types/jurisdiction';

/** Its message never holds a password, a token or a response body. */
export class PortalError extends Error {
  constructor(
    readonly code: Exclude<JurisdictionErrorCode, 'storage'>,
    message: string,
  ) {
    super(message);
    this.name = 'PortalError';
  }
}

/** Every portal failure is a `PortalError`, so any other error comes from the device's storage. */
export function getJurisdictionErrorCode(error: unknown): JurisdictionErrorCode {
  return error instanceof PortalError ? error.code : 'storage';
}

import type { APIRequestContext } from '@playwright/test';

import { SOURCES_URL } from './environment';

type FaultKind = 'timeout' | 'error_body' | 'http_error' | 'truncated' | 'malformed' | 'oversized';

/** Mirrors `Behavior` in dev/source_server/state.py. */
interface Behavior {
  latencySeconds?: number;
  hasPublishedLatency?: boolean;
  /** Keyed by `registry`, `zones`, a Registry layer's name or a zone type. */
  faults?: Record<string, FaultKind>;
  maxFeatureCount?: number;
}

interface ParcelChange {
  isAnnulled?: boolean;
  isRemoved?: boolean;
  areaM2?: number;
  eastingShiftM?: number;
}

const CONTROL_URL = `${SOURCES_URL}/control`;

/** Controls the stand-in government server. */
export class SourceControl {
  constructor(private readonly request: APIRequestContext) {}

  /** Replaces the behavior. `{}` restores the default and releases requests held by `timeout`. */
  async setBehavior(data: Behavior): Promise<void> {
    await this.request.put(`${CONTROL_URL}/behavior`, { data, failOnStatusCode: true });
  }

  async changeParcel(designation: string, data: ParcelChange): Promise<void> {
    await this.request.put(`${CONTROL_URL}/parcels/${designation}`, {
      data,
      failOnStatusCode: true,
    });
  }

  async getRequestCounts(): Promise<{ registry: number; zones: number }> {
    return (await this.request.get(`${CONTROL_URL}/request-counts`)).json();
  }

  async reset(): Promise<void> {
    await this.request.post(`${CONTROL_URL}/reset`, { failOnStatusCode: true });
  }
}

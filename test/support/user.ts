import { randomUUID } from 'node:crypto';

import type { APIRequestContext, APIResponse } from '@playwright/test';
import { addMonths, format, subDays } from 'date-fns';

import type { Account, Language, LatLon, LookupResponse } from '@/types/api';

import { API_URL } from './environment';
import { Inbox } from './inbox';

// Generated lots in Santiago, far from the fixed parcels. The step is longer than a lot.
const QUOTA_START_POINT = { lat: 19.45, lon: -70.7 };
const QUOTA_STEP_DEG = 0.0005;

export function createEmail(): string {
  return `maria.${randomUUID().slice(0, 8)}@example.com`;
}

/** An account that a test drives through the API, as the user's other device would. */
export class TestUser {
  private constructor(
    private readonly request: APIRequestContext,
    readonly email: string,
    readonly token: string,
  ) {}

  static async signIn(
    request: APIRequestContext,
    language: Language,
    email = createEmail(),
  ): Promise<TestUser> {
    const post = (path: string, data: object): Promise<APIResponse> =>
      request.post(API_URL + path, { data, failOnStatusCode: true });
    await post('/auth/code', { email, language });
    const code = await new Inbox(request).getSignInCode(email);
    const { token } = await (await post('/auth/verify', { email, code })).json();
    return new TestUser(request, email, token);
  }

  /** Sends an authenticated request, and throws unless it succeeds. */
  callApi(method: string, path: string, data?: object): Promise<APIResponse> {
    return this.request.fetch(API_URL + path, {
      method,
      data,
      headers: { Authorization: `Bearer ${this.token}` },
      failOnStatusCode: true,
    });
  }

  async getAccount(): Promise<Account> {
    return (await this.callApi('GET', '/me')).json();
  }

  /** Syncs a fake receipt. A later call replaces the plan; `expired` downgrades to Free. */
  async grantPlan(
    plan: 'basic' | 'professional',
    status: 'active' | 'grace' | 'expired' = 'active',
  ): Promise<void> {
    const periodStart = subDays(new Date(), 1);
    const purchase = {
      transactionId: this.email,
      plan,
      status,
      periodStart: format(periodStart, 'yyyy-MM-dd'),
      periodEnd: format(addMonths(periodStart, 1), 'yyyy-MM-dd'),
    };
    await this.callApi('POST', '/entitlements/sync', {
      receipt: `fake:${JSON.stringify(purchase)}`,
    });
  }

  /** Uses quota on the server, and stores nothing on the device. */
  async lookUp({ lat, lon }: LatLon): Promise<LookupResponse> {
    const lookup = { method: 'coords', input: `${lat}, ${lon}`, lat, lon };
    return (await this.callApi('POST', '/parcels/lookup', lookup)).json();
  }

  /** Looks up new parcels until `remainingCount` queries are left. */
  async useQuota(remainingCount = 0): Promise<void> {
    let { quota } = await this.getAccount();
    for (let index = 0; (quota.remainingCount ?? 0) > remainingCount; index += 1) {
      const { lat, lon } = QUOTA_START_POINT;
      ({ quota } = await this.lookUp({ lat, lon: lon + index * QUOTA_STEP_DEG }));
    }
  }
}

import type { Account, Plan, Quota } from '@/types/api';

export const PLANS = ['free', 'basic', 'professional'] as const satisfies Plan[];

/** What each plan advertises; null is unlimited. The server enforces the limits. */
export const MONTHLY_LIMITS: Record<Plan, number | null> = {
  free: 10,
  basic: 150,
  professional: null,
};

export function hasJurisdictionAccess(account: Account): boolean {
  return account.entitlement.effectivePlan === 'professional';
}

export function hasPrioritySupport(account: Account): boolean {
  return account.entitlement.effectivePlan === 'professional';
}

/** A stored quota outlives its month while the device is offline, so `resetsAt` is checked too. */
export function isQuotaExhausted(quota: Quota): boolean {
  return quota.remainingCount === 0 && Date.now() < Date.parse(quota.resetsAt);
}

/** Returns the last instant of the month that `quota` counts, as an ISO timestamp. */
export function getQuotaPeriodEnd(quota: Quota): string {
  return new Date(Date.parse(quota.resetsAt) - 1).toISOString();
}

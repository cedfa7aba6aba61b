import type { Account, Entitlement, Plan, Quota } from '@/types/api';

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

/** True for a quota that was loaded in an earlier month. */
export function isQuotaOutdated(quota: Quota): boolean {
  return Date.now() >= Date.parse(quota.resetsAt);
}

export function isQuotaExhausted(quota: Quota): boolean {
  return quota.remainingCount === 0 && !isQuotaOutdated(quota);
}

/** Returns the last instant of the month that `quota` counts, as an ISO timestamp. */
export function getQuotaPeriodEnd(quota: Quota): string {
  return new Date(Date.parse(quota.resetsAt) - 1).toISOString();
}

/** Returns `account` on the plan of `entitlement`. The month's used count stays. */
export function applyEntitlement(account: Account, entitlement: Entitlement): Account {
  const { monthlyLimit } = entitlement;
  const remainingCount =
    monthlyLimit === null ? null : Math.max(monthlyLimit - account.quota.usedCount, 0);
  return { ...account, entitlement, quota: { ...account.quota, monthlyLimit, remainingCount } };
}

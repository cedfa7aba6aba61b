import { createAccount, createQuota } from '@/testing/fixtures';

import { applyEntitlement, getQuotaPeriodEnd, isQuotaExhausted } from './plan';

describe('isQuotaExhausted', () => {
  it('is true when no query remains', () => {
    expect(isQuotaExhausted(createQuota(10))).toBe(true);
  });

  it('is false when one query remains', () => {
    expect(isQuotaExhausted(createQuota(9))).toBe(false);
  });

  it('is false on an unlimited plan', () => {
    expect(isQuotaExhausted(createQuota(500, null))).toBe(false);
  });

  it('is false once the month has rolled over', () => {
    expect(isQuotaExhausted({ ...createQuota(10), resetsAt: '2020-02-01T04:00:00Z' })).toBe(false);
  });
});

describe('getQuotaPeriodEnd', () => {
  it('returns the instant before the reset', () => {
    expect(getQuotaPeriodEnd(createQuota())).toBe('2099-02-01T03:59:59.999Z');
  });
});

describe('applyEntitlement', () => {
  it.each([
    ['basic', 110],
    ['professional', null],
    ['free', 0],
  ] as const)('keeps the used count on a change to %s', (plan, remainingCount) => {
    const account = createAccount({ plan: 'basic', quota: createQuota(40, 150) });

    const { quota } = applyEntitlement(account, createAccount({ plan }).entitlement);

    expect(quota).toMatchObject({ usedCount: 40, remainingCount });
  });
});

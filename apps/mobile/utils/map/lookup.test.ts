import { createAccount, createLookupResponse, createParcel, createQuota } from '@/testing/fixtures';

import {
  applyLookupToAccount,
  buildPointRequest,
  getRemainingCount,
  isBlockedByQuota,
  isReliableFix,
} from './lookup';

const POINT = { lat: 18.466048, lon: -69.928164 };
const REQUEST = { method: 'designation', input: '', designation: '401234567890' } as const;
const PAST_QUOTA = { ...createQuota(10), resetsAt: '2020-02-01T04:00:00Z' };

describe('isBlockedByQuota', () => {
  const account = createAccount({ quota: createQuota(10) });

  it('blocks a new designation at the limit', () => {
    expect(isBlockedByQuota(account, REQUEST)).toBe(true);
  });

  it("allows one of this month's designations", () => {
    const periodDesignations = [REQUEST.designation];
    expect(isBlockedByQuota({ ...account, periodDesignations }, REQUEST)).toBe(false);
  });

  it('leaves a point to the server', () => {
    expect(isBlockedByQuota(account, buildPointRequest('tap', POINT))).toBe(false);
  });

  it('allows a designation once the stored quota has reset', () => {
    expect(isBlockedByQuota({ ...account, quota: PAST_QUOTA }, REQUEST)).toBe(false);
  });
});

describe('applyLookupToAccount', () => {
  it('records the designation of every match', () => {
    const otherMatches = ['401234567891', null].map((designation) => ({
      parcel: createParcel({ designation }),
      risk: null,
    }));
    const account = applyLookupToAccount(createAccount(), createLookupResponse({ otherMatches }));
    expect(account.periodDesignations).toEqual(['401234567890', '401234567891']);
  });

  it('keeps the higher count when responses arrive out of order', () => {
    const account = createAccount({ quota: createQuota(2) });
    expect(applyLookupToAccount(account, createLookupResponse()).quota.usedCount).toBe(2);
  });

  it('takes the lower count of a new month', () => {
    const account = createAccount({ quota: PAST_QUOTA });
    expect(applyLookupToAccount(account, createLookupResponse()).quota.usedCount).toBe(1);
  });
});

describe('getRemainingCount', () => {
  it('returns the full limit for a quota from a past month', () => {
    expect(getRemainingCount(PAST_QUOTA)).toBe(10);
  });
});

describe('isReliableFix', () => {
  it.each([
    [10, true],
    [10.5, false],
    [null, false],
  ])('for an accuracy of %s m returns %s', (accuracyM, expected) => {
    expect(isReliableFix({ point: POINT, accuracyM })).toBe(expected);
  });
});

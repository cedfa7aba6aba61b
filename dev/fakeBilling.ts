/**
 * A stand-in app store that grants subscriptions at once and charges nothing.
 *
 * Select another outcome from the JavaScript console of the browser or of React Native DevTools:
 *
 *     setFakeBillingOutcome('cancelled')
 */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';

import { showToast } from '@/components/ui/Toast';
import type { BillingService, PaidPlan, PlanOffer } from '@/types/billing';
import { toDominicanDate } from '@/utils/format';

const OUTCOMES = ['purchased', 'pending', 'cancelled', 'failed', 'unavailable'] as const;

export type FakeBillingOutcome = (typeof OUTCOMES)[number];

// The receipt belongs to the store account, so it outlives sign-out and account deletion.
const RECEIPT_KEY = 'fakeBilling:receipt';
const OFFERS: PlanOffer[] = [
  { plan: 'basic', price: 'RD$590' },
  { plan: 'professional', price: 'RD$1,790' },
];

let outcome: FakeBillingOutcome = 'purchased';

/** Sets the outcome of every following store call, until the app reloads. */
export function setFakeBillingOutcome(nextOutcome: FakeBillingOutcome): void {
  if (!OUTCOMES.includes(nextOutcome)) {
    throw new Error(`outcome=${nextOutcome} is not one of ${OUTCOMES.join(', ')}`);
  }
  outcome = nextOutcome;
}

Object.assign(globalThis, { setFakeBillingOutcome });

/** Builds a one-month receipt in the format that the dev server's verifier accepts. */
function createReceipt(plan: PaidPlan): string {
  const today = toDominicanDate(new Date().toISOString());
  const transaction = {
    transactionId: `${today.getTime()}-${Math.random().toString(36).slice(2)}`,
    plan,
    periodStart: format(today, 'yyyy-MM-dd'),
    periodEnd: format(addMonths(today, 1), 'yyyy-MM-dd'),
    status: 'active',
  };
  return `fake:${JSON.stringify(transaction)}`;
}

function throwIfSetToFail(): void {
  if (outcome === 'failed') {
    throw new Error('fakeBilling is set to outcome=failed');
  }
}

export const fakeBilling: BillingService = {
  async getPlans() {
    throwIfSetToFail();
    return outcome === 'unavailable' ? OFFERS.map(({ plan }) => ({ plan, price: null })) : OFFERS;
  },

  async purchase(plan) {
    throwIfSetToFail();
    if (outcome === 'cancelled' || outcome === 'unavailable') {
      return { status: outcome };
    }
    const receipt = createReceipt(plan);
    await AsyncStorage.setItem(RECEIPT_KEY, receipt);
    return outcome === 'pending' ? { status: 'pending' } : { status: 'purchased', receipt };
  },

  async restore() {
    throwIfSetToFail();
    if (outcome === 'unavailable') {
      return { status: 'unavailable' };
    }
    const receipt = await AsyncStorage.getItem(RECEIPT_KEY);
    return receipt === null ? { status: 'nothingToRestore' } : { status: 'restored', receipt };
  },

  /** The fake has no subscription page, so it acts as if the user had cancelled there. */
  async openManage() {
    throwIfSetToFail();
    const receipt = await AsyncStorage.getItem(RECEIPT_KEY);
    if (receipt === null) {
      showToast({ message: 'Fake store: there is no subscription to cancel' });
      return;
    }
    await AsyncStorage.setItem(RECEIPT_KEY, receipt.replace('"active"', '"expired"'));
    showToast({ message: 'Fake store: subscription ended. Restore purchases to sync it' });
  },
};

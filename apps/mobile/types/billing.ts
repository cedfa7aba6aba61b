import type { Plan } from './api';

export type PaidPlan = Exclude<Plan, 'free'>;

export interface PlanOffer {
  plan: PaidPlan;
  /** Monthly price as the store formats it, or null when this build cannot sell the plan. */
  price: string | null;
}

export type PurchaseResult =
  | { status: 'purchased'; receipt: string }
  /** The store awaits an approval or a payment. `restore()` returns the receipt afterwards. */
  | { status: 'pending' }
  | { status: 'cancelled' }
  | { status: 'unavailable' };

export type RestoreResult =
  | { status: 'restored'; receipt: string }
  | { status: 'nothingToRestore' }
  | { status: 'unavailable' };

/** The app store's subscriptions. Each method rejects when the store fails. */
export interface BillingService {
  getPlans(): Promise<PlanOffer[]>;
  purchase(plan: PaidPlan): Promise<PurchaseResult>;
  restore(): Promise<RestoreResult>;
  /** Opens the store page on which the user changes or cancels a subscription. */
  openManage(): Promise<void>;
}

import { useState } from 'react';

import { getServices } from '@/services/registry';
import { useReceiptStore } from '@/stores/receipt.store';
import type { PaidPlan, PurchaseResult, RestoreResult } from '@/types/billing';

type StoreResult = PurchaseResult | RestoreResult;
type Operation = 'purchase' | 'restore' | 'checkPayment' | 'activate';

/** `submitted` means that the receipt is in `useReceiptStore`, which reports its own failures. */
export type PurchaseOutcome =
  Exclude<StoreResult['status'], 'purchased' | 'restored'> | 'submitted' | 'failed';

export interface Purchase {
  runningOperation: Operation | null;
  /** The outcome of the last operation. */
  outcome: PurchaseOutcome | null;
  purchasePlan: (plan: PaidPlan) => void;
  restorePurchases: () => void;
  /** Asks the store whether a pending payment has completed. */
  checkPayment: () => void;
  /** Sends the stored receipt again. */
  retryActivation: () => void;
}

async function submitStoreResult(result: StoreResult): Promise<PurchaseOutcome> {
  if (!('receipt' in result)) return result.status;
  await useReceiptStore.getState().submit(result.receipt);
  return 'submitted';
}

async function flushReceipt(): Promise<PurchaseOutcome> {
  await useReceiptStore.getState().flush();
  return 'submitted';
}

/** Runs the store's operations, one at a time. */
export function usePurchase(): Purchase {
  const [runningOperation, setRunningOperation] = useState<Operation | null>(null);
  const [outcome, setOutcome] = useState<PurchaseOutcome | null>(null);
  const { billing } = getServices();

  async function runOperation(
    operation: Operation,
    execute: () => Promise<PurchaseOutcome>,
  ): Promise<void> {
    if (runningOperation !== null) return;
    setRunningOperation(operation);
    setOutcome(await execute().catch(() => 'failed' as const));
    setRunningOperation(null);
  }

  return {
    runningOperation,
    outcome,
    purchasePlan: (plan) =>
      runOperation('purchase', () => billing.purchase(plan).then(submitStoreResult)),
    restorePurchases: () =>
      runOperation('restore', () => billing.restore().then(submitStoreResult)),
    checkPayment: () =>
      runOperation('checkPayment', async () => {
        const result = await billing.restore();
        return result.status === 'nothingToRestore' ? 'pending' : submitStoreResult(result);
      }),
    retryActivation: () => runOperation('activate', flushReceipt),
  };
}

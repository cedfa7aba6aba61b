import { syncReceipt } from '@/services/account.service';
import { applyEntitlement } from '@/utils/plan';

import { createOutboxStore } from './outbox';
import { useSessionStore } from './session.store';

/** The store receipt of a purchase that the server has not activated yet. */
export const useReceiptStore = createOutboxStore<string>('receipt', async (receipt) => {
  const entitlement = await syncReceipt(receipt);
  const { account, setAccount, refreshAccount } = useSessionStore.getState();
  if (account !== null) setAccount(applyEntitlement(account, entitlement));
  void refreshAccount();
});

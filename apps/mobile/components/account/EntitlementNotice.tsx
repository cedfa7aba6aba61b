import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PurchaseNotice } from '@/components/plans/PurchaseNotice';
import { Button, Notice } from '@/components/ui';
import { useManageSubscription } from '@/hooks/useManageSubscription';
import { useReceiptStore } from '@/stores/receipt.store';
import type { Entitlement } from '@/types/api';

const STATUS_ICONS = { grace: 'credit-card-off', expired: 'event-busy' } as const;

/** Reports a purchase that is not active yet, an overdue renewal or an expired plan. */
export function EntitlementNotice({
  entitlement,
}: {
  entitlement: Entitlement;
}): ReactElement | null {
  const { t } = useTranslation();
  const router = useRouter();
  const manageSubscription = useManageSubscription();
  const { failure: receiptFailure, dismissRejection } = useReceiptStore();
  const { status } = entitlement;

  if (receiptFailure === 'retryable') return <PurchaseNotice kind="unsynced" />;
  if (receiptFailure === 'rejected') {
    return (
      <PurchaseNotice kind="rejected">
        <Button
          variant="secondary"
          isCompact
          label={t('common.close')}
          onPress={dismissRejection}
        />
      </PurchaseNotice>
    );
  }
  if (status === 'active') return null;

  const plan = t(`common.plans.${entitlement.plan}`);
  return (
    <Notice
      tone="warning"
      icon={STATUS_ICONS[status]}
      title={t(`account.${status}.title`, { plan })}
      message={t(`account.${status}.message`, { plan })}
    >
      <Button
        variant="secondary"
        isCompact
        label={t(`account.${status}.action`)}
        onPress={status === 'grace' ? manageSubscription : () => router.push('/plans')}
      />
    </Notice>
  );
}

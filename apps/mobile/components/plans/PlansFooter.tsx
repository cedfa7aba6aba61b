import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Footer } from '@/components/ui';
import { useManageSubscription } from '@/hooks/useManageSubscription';
import type { OffersStatus } from '@/hooks/usePlanOffers';
import type { Purchase } from '@/hooks/usePurchase';
import { useReceiptStore } from '@/stores/receipt.store';
import { spacing } from '@/theme';
import type { Plan } from '@/types/api';

import { PurchaseNotice, type PurchaseNoticeKind } from './PurchaseNotice';

interface PlansFooterProps {
  currentPlan: Plan;
  selectedPlan: Plan;
  offersStatus: OffersStatus;
  purchase: Purchase;
  onReloadOffers: () => void;
}

export function PlansFooter({
  currentPlan,
  selectedPlan,
  offersStatus,
  purchase,
  onReloadOffers,
}: PlansFooterProps): ReactElement {
  const { t } = useTranslation();
  const manageSubscription = useManageSubscription();
  const receiptFailure = useReceiptStore((state) => state.failure);
  const { outcome, runningOperation } = purchase;

  function getNoticeKind(): PurchaseNoticeKind | null {
    if (receiptFailure === 'retryable') return 'unsynced';
    if (outcome !== null && outcome !== 'submitted') return outcome;
    if (receiptFailure === 'rejected') return 'rejected';
    // An accepted receipt that leaves the user on this screen is that of an expired subscription.
    if (outcome === 'submitted') return 'nothingToRestore';
    if (offersStatus === 'failed') return 'pricesFailed';
    return offersStatus === 'unavailable' ? 'unavailable' : null;
  }

  function getMainButtonProps(): ComponentProps<typeof Button> {
    // A stored receipt or a pending payment replaces the purchase button, so that nobody pays twice.
    if (receiptFailure === 'retryable') {
      return { label: t('plans.actions.activate'), onPress: purchase.retryActivation };
    }
    if (outcome === 'pending') {
      return { label: t('plans.actions.checkPayment'), onPress: purchase.checkPayment };
    }
    if (offersStatus === 'failed') {
      return { label: t('plans.actions.reloadPrices'), onPress: onReloadOffers };
    }
    const onPress =
      selectedPlan === 'free' ? manageSubscription : () => purchase.purchasePlan(selectedPlan);
    if (selectedPlan === currentPlan) {
      return { label: t('plans.actions.current'), onPress, isDisabled: true };
    }
    if (selectedPlan === 'free') {
      return { label: t('plans.actions.cancelInStore'), onPress, variant: 'secondary' };
    }
    if (offersStatus === 'unavailable') {
      return { label: t('plans.actions.unavailable'), onPress, isDisabled: true };
    }
    const label = t(currentPlan === 'free' ? 'plans.actions.subscribe' : 'plans.actions.change', {
      plan: t(`common.plans.${selectedPlan}`),
    });
    return { label, onPress, isDisabled: offersStatus === 'loading' };
  }

  const noticeKind = getNoticeKind();
  return (
    <Footer>
      {noticeKind && runningOperation === null && <PurchaseNotice kind={noticeKind} />}
      <Button
        {...getMainButtonProps()}
        isLoading={runningOperation !== null && runningOperation !== 'restore'}
      />
      <View style={styles.links}>
        <Button
          variant="link"
          label={t('plans.actions.restore')}
          isLoading={runningOperation === 'restore'}
          onPress={purchase.restorePurchases}
          style={styles.link}
        />
        <Button
          variant="link"
          label={t('plans.actions.manage')}
          onPress={manageSubscription}
          style={styles.link}
        />
      </View>
    </Footer>
  );
}

const styles = StyleSheet.create({
  // The links' touch targets supply the vertical spacing.
  links: {
    flexDirection: 'row',
    justifyContent: 'center',
    marginVertical: -spacing.xs,
  },
  link: { flexShrink: 1 },
});

import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen, ScreenHeader, Text } from '@/components/ui';
import { usePlanContinuation } from '@/hooks/usePlanContinuation';
import { usePlanOffers } from '@/hooks/usePlanOffers';
import { usePurchase } from '@/hooks/usePurchase';
import { useReceiptStore } from '@/stores/receipt.store';
import { colors, spacing } from '@/theme';
import type { Account, Plan } from '@/types/api';
import { PLANS } from '@/utils/plan';

import { PlanActivated } from './PlanActivated';
import { PlanCard } from './PlanCard';
import { PlansFooter } from './PlansFooter';
import { ReasonNotice } from './ReasonNotice';

export function PlanPicker({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation();
  const { status: offersStatus, offers, reload } = usePlanOffers();
  const purchase = usePurchase();
  const { blockingReason, continueAction } = usePlanContinuation(account);
  const receiptFailure = useReceiptStore((state) => state.failure);
  const { plan: lastPlan, status, effectivePlan } = account.entitlement;
  const [initialPlan] = useState(effectivePlan);
  const isRenewal =
    status === 'expired' && lastPlan !== 'free' && blockingReason !== 'jurisdiction';
  const [selectedPlan, setSelectedPlan] = useState<Plan>(isRenewal ? lastPlan : 'professional');

  // The plan also changes without a tap here: by a background retry or a server event.
  const isReceiptAccepted = purchase.outcome === 'submitted' && receiptFailure === null;
  if (effectivePlan !== 'free' && (isReceiptAccepted || effectivePlan !== initialPlan)) {
    return <PlanActivated plan={effectivePlan} continueAction={continueAction} />;
  }

  return (
    <Screen
      header={<ScreenHeader title={t('plans.title')} />}
      footer={
        <PlansFooter
          currentPlan={effectivePlan}
          selectedPlan={selectedPlan}
          offersStatus={offersStatus}
          purchase={purchase}
          onReloadOffers={reload}
        />
      }
    >
      {blockingReason && <ReasonNotice reason={blockingReason} quota={account.quota} />}
      <View role="radiogroup" aria-label={t('plans.title')} style={styles.plans}>
        {PLANS.map((plan) => (
          <PlanCard
            key={plan}
            plan={plan}
            price={offers.find((offer) => offer.plan === plan)?.price ?? null}
            isPriceLoading={offersStatus === 'loading' && plan !== 'free'}
            isCurrent={plan === effectivePlan}
            isSelected={plan === selectedPlan}
            onSelect={() => setSelectedPlan(plan)}
          />
        ))}
      </View>
      <Text variant="caption" color={colors.textSecondary} align="center">
        {t('plans.terms')}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  plans: { gap: spacing.md },
});

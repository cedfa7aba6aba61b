import { useLocalSearchParams, useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useLookupStore } from '@/stores/lookup.store';
import type { Account } from '@/types/api';
import { hasJurisdictionAccess, isQuotaExhausted } from '@/utils/plan';

import { useGoBack } from './useGoBack';
import { useParcelLookup } from './useParcelLookup';

export type PlansReason = 'quota' | 'jurisdiction';

interface PlanContinuation {
  /** Why Plans opened, for as long as the account's plan still blocks it. */
  blockingReason: PlansReason | null;
  /** Leaves Plans for what the user came for, if the plan allows it, or else goes back. */
  continueAction: { label: string; onPress: () => void };
}

export function usePlanContinuation(account: Account): PlanContinuation {
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useGoBack();
  const { lookUp } = useParcelLookup();
  const blockedRequest = useLookupStore((state) => state.blockedRequest);
  const { reason, designation } = useLocalSearchParams<{ reason?: string; designation?: string }>();
  const doneAction = { label: t('plans.activated.done'), onPress: goBack };

  if (reason === 'jurisdiction') {
    if (!hasJurisdictionAccess(account)) {
      return { blockingReason: reason, continueAction: doneAction };
    }
    const label = t('plans.activated.continueJurisdiction');
    const onPress = () => router.replace({ pathname: '/jurisdiction', params: { designation } });
    return { blockingReason: null, continueAction: { label, onPress } };
  }

  if (reason === 'quota' && isQuotaExhausted(account.quota)) {
    return { blockingReason: reason, continueAction: doneAction };
  }
  if (reason === 'quota' && blockedRequest !== null) {
    const label = t('plans.activated.continueQuery');
    const onPress = () => void lookUp(blockedRequest);
    return { blockingReason: null, continueAction: { label, onPress } };
  }
  return { blockingReason: null, continueAction: doneAction };
}

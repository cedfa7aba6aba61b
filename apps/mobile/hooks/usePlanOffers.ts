import { useCallback, useEffect, useState } from 'react';

import { getServices } from '@/services/registry';
import type { PlanOffer } from '@/types/billing';

export type OffersStatus = 'loading' | 'ready' | 'unavailable' | 'failed';

interface OffersState {
  status: OffersStatus;
  offers: PlanOffer[];
}

const LOADING: OffersState = { status: 'loading', offers: [] };

/** Loads the store's prices. The status is `unavailable` when no plan has a price. */
export function usePlanOffers(): OffersState & { reload: () => void } {
  const [state, setState] = useState(LOADING);

  const loadOffers = useCallback(() => {
    const { billing } = getServices();
    billing.getPlans().then(
      (offers) => {
        const hasPrice = offers.some(({ price }) => price !== null);
        setState({ status: hasPrice ? 'ready' : 'unavailable', offers });
      },
      () => setState({ status: 'failed', offers: [] }),
    );
  }, []);

  useEffect(loadOffers, [loadOffers]);

  function reload(): void {
    setState(LOADING);
    loadOffers();
  }

  return { ...state, reload };
}

import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui';
import { getServices } from '@/services/registry';

/** Returns a function that opens the store's subscription page. */
export function useManageSubscription(): () => void {
  const { t } = useTranslation();
  const { billing } = getServices();
  return () => {
    billing
      .openManage()
      .catch(() => showToast({ message: t('plans.manageFailed'), isError: true }));
  };
}

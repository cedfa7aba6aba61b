import type { ReactElement } from 'react';

import { Notice } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import type { PlansReason } from '@/hooks/usePlanContinuation';
import type { Quota } from '@/types/api';
import { formatDate } from '@/utils/format';
import { getQuotaPeriodEnd } from '@/utils/plan';

interface ReasonNoticeProps {
  reason: PlansReason;
  quota: Quota;
}

export function ReasonNotice({ reason, quota }: ReasonNoticeProps): ReactElement {
  const { t, language } = useLocale();
  if (reason === 'jurisdiction') {
    return (
      <Notice
        tone="violet"
        icon="lock"
        title={t('plans.reasons.jurisdiction.title')}
        message={t('plans.reasons.jurisdiction.message')}
      />
    );
  }
  const month = formatDate(getQuotaPeriodEnd(quota), language, 'month');
  const date = formatDate(quota.resetsAt, language, 'longDay');
  return (
    <Notice
      tone="warning"
      icon="hourglass-bottom"
      title={t('plans.reasons.quota.title', {
        limit: quota.monthlyLimit ?? quota.usedCount,
        month,
      })}
      message={t('plans.reasons.quota.message', { date })}
    />
  );
}

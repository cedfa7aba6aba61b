import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type IconName, Notice } from '@/components/ui';
import type { Tone } from '@/theme';

const APPEARANCES = {
  pending: { tone: 'info', icon: 'schedule' },
  cancelled: { tone: 'neutral', icon: 'info-outline' },
  failed: { tone: 'danger', icon: 'error-outline' },
  unavailable: { tone: 'neutral', icon: 'storefront' },
  nothingToRestore: { tone: 'neutral', icon: 'info-outline' },
  rejected: { tone: 'danger', icon: 'error-outline' },
  unsynced: { tone: 'warning', icon: 'sync-problem' },
  pricesFailed: { tone: 'danger', icon: 'cloud-off' },
} satisfies Record<string, { tone: Tone; icon: IconName }>;

export type PurchaseNoticeKind = keyof typeof APPEARANCES;

interface PurchaseNoticeProps {
  kind: PurchaseNoticeKind;
  children?: ReactNode;
}

export function PurchaseNotice({ kind, children }: PurchaseNoticeProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      {...APPEARANCES[kind]}
      title={t(`plans.outcomes.${kind}.title`)}
      message={t(`plans.outcomes.${kind}.message`)}
    >
      {children}
    </Notice>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui';
import type { JurisdictionErrorCode } from '@/types/jurisdiction';

import { ERROR_APPEARANCES } from './appearances';

interface PortalErrorStateProps {
  errorCode: JurisdictionErrorCode;
  onRetry: () => void;
}

export function PortalErrorState({ errorCode, onRetry }: PortalErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const { icon, isRetryable } = ERROR_APPEARANCES[errorCode];
  return (
    <EmptyState
      icon={icon}
      tone="warning"
      title={t(`jurisdiction.errors.${errorCode}.title`)}
      message={t(`jurisdiction.errors.${errorCode}.message`)}
      action={isRetryable ? { label: t('common.retry'), onPress: onRetry } : undefined}
    />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import type { JurisdictionErrorCode } from '@/types/jurisdiction';

import { ERROR_APPEARANCES } from './appearances';

export function PortalErrorNotice({
  errorCode,
}: {
  errorCode: JurisdictionErrorCode;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      tone="danger"
      icon={ERROR_APPEARANCES[errorCode].icon}
      title={t(`jurisdiction.errors.${errorCode}.title`)}
      message={t(`jurisdiction.errors.${errorCode}.message`)}
    />
  );
}

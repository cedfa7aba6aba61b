import type { ReactElement } from 'react';

import { Button, Skeleton } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import type { LookupRequest } from '@/types/api';
import { formatRequest } from '@/utils/map/lookup';

import { SheetHeader } from './SheetHeader';

interface LoadingContentProps {
  request: LookupRequest;
  onCancel: () => void;
}

export function LoadingContent({ request, onCancel }: LoadingContentProps): ReactElement {
  const { t } = useLocale();
  return (
    <>
      <SheetHeader title={t('lookup.loading')} subject={formatRequest(request)} />
      <Skeleton width="62%" height={26} />
      <Skeleton width="88%" height={14} />
      <Skeleton width="46%" height={14} />
      <Button variant="secondary" isCompact label={t('common.cancel')} onPress={onCancel} />
    </>
  );
}

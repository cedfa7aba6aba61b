import type { ReactElement } from 'react';

import { Button, Notice, Text } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { colors } from '@/theme';
import type { LookupRequest } from '@/types/api';
import type { LocationFix } from '@/types/lookup';
import { formatLatLon, formatNumber } from '@/utils/format';
import { buildPointRequest, isReliableFix } from '@/utils/map/lookup';

import { SheetHeader } from './SheetHeader';

interface LocatedContentProps {
  fix: LocationFix;
  onSubmit: (request: LookupRequest) => void;
  onLocate: () => void;
  onClose: () => void;
}

export function LocatingContent({ onCancel }: { onCancel: () => void }): ReactElement {
  const { t } = useLocale();
  return (
    <>
      <SheetHeader
        tile={{ icon: 'my-location', tone: 'info' }}
        title={t('lookup.location.locating')}
      />
      <Text variant="small" color={colors.textSecondary}>
        {t('lookup.location.locatingHelp')}
      </Text>
      <Button variant="secondary" isCompact label={t('common.cancel')} onPress={onCancel} />
    </>
  );
}

export function LocatedContent({
  fix,
  onSubmit,
  onLocate,
  onClose,
}: LocatedContentProps): ReactElement {
  const { t } = useLocale();
  const accuracy =
    fix.accuracyM === null
      ? t('lookup.location.unknownAccuracy')
      : t('lookup.location.accuracy', { meters: formatNumber(Math.ceil(fix.accuracyM), 0) });
  const submit = (): void => onSubmit(buildPointRequest('coords', fix.point));

  return (
    <>
      <SheetHeader title={t('map.locate')} subject={formatLatLon(fix.point)} onClose={onClose} />
      {isReliableFix(fix) ? (
        <>
          <Notice tone="success" icon="gps-fixed" title={accuracy} />
          <Button icon="search" label={t('lookup.location.lookUp')} onPress={submit} />
        </>
      ) : (
        <>
          <Notice
            tone="warning"
            icon="gps-not-fixed"
            title={accuracy}
            message={t('lookup.location.poorAccuracy')}
          />
          <Button icon="my-location" label={t('lookup.location.locateAgain')} onPress={onLocate} />
          <Button variant="link" label={t('lookup.location.lookUpAnyway')} onPress={submit} />
        </>
      )}
    </>
  );
}

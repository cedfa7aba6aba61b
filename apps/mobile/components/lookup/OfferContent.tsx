import type { ReactElement } from 'react';

import { Button, Text } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { colors } from '@/theme';
import type { LookupRequest } from '@/types/api';
import type { LookupOffer } from '@/types/lookup';
import { formatLatLon } from '@/utils/format';
import { buildPointRequest } from '@/utils/map/lookup';

import { SheetHeader } from './SheetHeader';

interface OfferContentProps {
  offer: LookupOffer;
  onSubmit: (request: LookupRequest) => void;
  onOpenSaved: (parcelId: string) => void;
  onClose: () => void;
}

export function OfferContent({
  offer,
  onSubmit,
  onOpenSaved,
  onClose,
}: OfferContentProps): ReactElement {
  const { t } = useLocale();
  return (
    <>
      <SheetHeader
        title={t(`lookup.offer.${offer.reason}.title`)}
        subject={formatLatLon(offer.point)}
        onClose={onClose}
      />
      <Text variant="small" color={colors.textSecondary}>
        {t(`lookup.offer.${offer.reason}.message`)}
      </Text>
      {offer.reason === 'saved_overlap' && (
        <Button
          icon="bookmark"
          label={t('lookup.offer.openSaved')}
          onPress={() => onOpenSaved(offer.savedParcelId)}
        />
      )}
      <Button
        variant={offer.reason === 'imprecise_tap' ? 'primary' : 'secondary'}
        icon="search"
        label={t('lookup.lookUpHere')}
        onPress={() => onSubmit(buildPointRequest('tap', offer.point))}
      />
    </>
  );
}

import type { ReactElement } from 'react';

import { Notice } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import type { Snapshot, SnapshotChange } from '@/types/snapshot';
import { formatArea, formatDate } from '@/utils/format';
import { hasAreaMismatch } from '@/utils/parcel';

import { OtherMatchesNotice } from './OtherMatchesNotice';

interface ParcelNoticesProps {
  snapshot: Snapshot;
  changes: SnapshotChange[];
  isSavedCopy: boolean;
  onOpenParcel: (parcelId: string) => void;
}

/** Everything that a buyer must know before trusting the figures, most serious first. */
export function ParcelNotices({
  snapshot,
  changes,
  isSavedCopy,
  onOpenParcel,
}: ParcelNoticesProps): ReactElement {
  const { t, language } = useLocale();
  const { parcel, otherMatches, isGone } = snapshot;
  // The notice for a parcel that is gone already reports that change.
  const changeTexts = changes
    .filter((change) => change !== 'gone')
    .map((change) => t(`parcel.notices.changes.${change}`));

  return (
    <>
      {parcel.status === 'annulled' && (
        <Notice
          tone="danger"
          icon="block"
          title={t('parcel.notices.annulledTitle')}
          message={t('parcel.notices.annulled')}
        />
      )}
      {isGone && (
        <Notice
          tone="danger"
          title={t('parcel.notices.goneTitle')}
          message={t('parcel.notices.gone')}
        />
      )}
      {changeTexts.length > 0 && (
        <Notice
          tone="warning"
          icon="update"
          title={t('parcel.notices.changedTitle')}
          message={`${changeTexts.join(', ')}.`}
        />
      )}
      {isSavedCopy && (
        <Notice
          tone="info"
          icon="history"
          title={t('parcel.notices.savedCopyTitle', {
            date: formatDate(parcel.fetchedAt, language),
          })}
          message={t('parcel.notices.savedCopy')}
        />
      )}
      {otherMatches.length > 0 && (
        <OtherMatchesNotice matches={otherMatches} onOpenParcel={onOpenParcel} />
      )}
      {parcel.status === 'historical' && (
        <Notice
          tone="warning"
          icon="history-edu"
          title={t('parcel.notices.historicalTitle')}
          message={t('parcel.notices.historical')}
        />
      )}
      {hasAreaMismatch(parcel) && (
        <Notice
          tone="warning"
          icon="square-foot"
          title={t('parcel.notices.areaMismatchTitle')}
          message={t('parcel.notices.areaMismatch', { area: formatArea(parcel.computedAreaM2) })}
        />
      )}
    </>
  );
}

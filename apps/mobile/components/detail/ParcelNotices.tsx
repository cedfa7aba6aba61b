import type { ReactElement } from 'react';

import { type IconName, Notice } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import type { Snapshot, SnapshotChange } from '@/types/snapshot';
import { formatDate } from '@/utils/format';
import { listWarnings, type Warning } from '@/utils/parcel';

import { OtherMatchRow } from './OtherMatchRow';

const WARNING_ICONS: Record<Warning['kind'], IconName> = {
  annulled: 'block',
  gone: 'error-outline',
  overlap: 'layers',
  areaMismatch: 'square-foot',
  historical: 'history-edu',
};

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
      {listWarnings({ parcel, isGone, otherMatchCount: otherMatches.length }, t).map(
        ({ kind, ...warning }) => (
          <Notice key={kind} icon={WARNING_ICONS[kind]} {...warning}>
            {kind === 'overlap' &&
              otherMatches.map((match) => (
                <OtherMatchRow
                  key={match.id}
                  match={match}
                  onPress={() => onOpenParcel(match.id)}
                />
              ))}
          </Notice>
        ),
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
    </>
  );
}

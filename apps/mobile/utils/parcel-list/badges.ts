import type { TFunction } from 'i18next';

import type { Tone } from '@/theme/colors';
import type { ParcelSummary } from '@/types/snapshot';
import { getRiskSummary } from '@/utils/parcel';

export interface RowBadge {
  label: string;
  tone: Tone;
}

/** Lists a row's badges. "No overlap" appears only when nothing else needs attention. */
export function listRowBadges(parcel: ParcelSummary, t: TFunction): RowBadge[] {
  if (parcel.status === 'annulled') return [{ label: t('parcel.status.annulled'), tone: 'danger' }];
  if (parcel.isGone) return [{ label: t('parcels.badges.gone'), tone: 'danger' }];

  const badges: RowBadge[] = [];
  if (parcel.status === 'historical') {
    badges.push({ label: t('parcel.status.historical'), tone: 'warning' });
  }
  if (parcel.hasOtherMatches) {
    badges.push({ label: t('parcels.badges.otherMatches'), tone: 'warning' });
  }

  const { kind, label, tone } = getRiskSummary(parcel.risk, t);
  if (kind !== 'clear' || badges.length === 0) {
    const otherTypeCount = (parcel.risk?.totals.length ?? 0) - 1;
    badges.push({ label: otherTypeCount > 0 ? `${label} +${otherTypeCount}` : label, tone });
  }
  return badges;
}

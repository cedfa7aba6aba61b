import type { TFunction } from 'i18next';

import type { Tone } from '@/theme/colors';
import type { Parcel } from '@/types/api';
import { formatArea } from '@/utils/format';

import { hasAreaMismatch } from './measurements';

export interface Warning {
  kind: 'annulled' | 'gone' | 'overlap' | 'areaMismatch' | 'historical';
  tone: Tone;
  title: string;
  message: string;
}

export interface WarningSubject {
  parcel: Parcel;
  /** The last refresh no longer found the parcel in the Registry. */
  isGone: boolean;
  otherMatchCount: number;
}

/** Lists what a buyer must know before the figures, the most serious first. */
export function listWarnings(
  { parcel, isGone, otherMatchCount }: WarningSubject,
  t: TFunction,
): Warning[] {
  const warnings: Warning[] = [];
  if (parcel.status === 'annulled') {
    warnings.push({
      kind: 'annulled',
      tone: 'danger',
      title: t('parcel.notices.annulledTitle'),
      message: t('parcel.notices.annulled'),
    });
  }
  if (isGone) {
    warnings.push({
      kind: 'gone',
      tone: 'danger',
      title: t('parcel.notices.goneTitle'),
      message: t('parcel.notices.gone'),
    });
  }
  if (otherMatchCount > 0) {
    warnings.push({
      kind: 'overlap',
      tone: 'warning',
      title: t('parcel.notices.overlapTitle', { count: otherMatchCount }),
      message: t('parcel.notices.overlap'),
    });
  }
  if (hasAreaMismatch(parcel)) {
    warnings.push({
      kind: 'areaMismatch',
      tone: 'warning',
      title: t('parcel.notices.areaMismatchTitle'),
      message: t('parcel.notices.areaMismatch', { area: formatArea(parcel.computedAreaM2) }),
    });
  }
  if (parcel.status === 'historical') {
    warnings.push({
      kind: 'historical',
      tone: 'info',
      title: t('parcel.notices.historicalTitle'),
      message: t('parcel.notices.historical'),
    });
  }
  return warnings;
}

import type { TFunction } from 'i18next';

import { type Tone, zoneTones } from '@/theme/colors';
import type { Risk, ZoneType, ZoneTypeTotal } from '@/types/api';
import { formatOverlapPercent, formatRoundedArea } from '@/utils/format';

export const ZONE_TYPES: readonly ZoneType[] = ['protected', 'buffer', 'flood'];

export interface RiskRow {
  /** `total` is the union of several zones of one type; `unchecked` never means safe. */
  kind: 'overlap' | 'total' | 'clear' | 'unchecked';
  zoneType: ZoneType;
  /** "Protected — 25.0% · 250 m²" for an overlap or total, otherwise the zone type. */
  title: string;
  /** The zone's name, or the result of the check. */
  detail: string;
  affectedPct: number | null;
}

export interface RiskSummary {
  /** `partial` has no overlap in the checked zone types, and at least one unchecked type. */
  kind: 'unavailable' | 'overlap' | 'partial' | 'clear';
  label: string;
  tone: Tone;
}

function describeOverlap(
  kind: 'overlap' | 'total',
  { zoneType, affectedPct, affectedM2 }: ZoneTypeTotal,
  detail: string,
  t: TFunction,
): RiskRow {
  const figures = `${formatOverlapPercent(affectedPct)} · ${formatRoundedArea(affectedM2)}`;
  const title = `${t(`parcel.zoneType.${zoneType}`)} — ${figures}`;
  return { kind, zoneType, title, detail, affectedPct };
}

function listZoneTypeRows(risk: Risk, zoneType: ZoneType, t: TFunction): RiskRow[] {
  const rows = risk.overlaps
    .filter((overlap) => overlap.zoneType === zoneType)
    .map((overlap) =>
      describeOverlap('overlap', overlap, overlap.zoneName ?? t('parcel.risk.unnamedZone'), t),
    );

  const total = risk.totals.find((candidate) => candidate.zoneType === zoneType);
  if (total !== undefined && rows.length > 1) {
    const detail = t('parcel.risk.total', { zoneCount: rows.length });
    rows.push(describeOverlap('total', total, detail, t));
  }

  const typeRow = { zoneType, title: t(`parcel.zoneType.${zoneType}`), affectedPct: null };
  if (!risk.checkedZoneTypes.includes(zoneType)) {
    rows.push({ ...typeRow, kind: 'unchecked', detail: t('parcel.risk.notChecked') });
  } else if (rows.length === 0) {
    rows.push({ ...typeRow, kind: 'clear', detail: t('parcel.risk.noOverlap') });
  }
  return rows;
}

/** Lists at least one row per zone type, for the screen and the exports alike. */
export function listRiskRows(risk: Risk, t: TFunction): RiskRow[] {
  return ZONE_TYPES.flatMap((zoneType) => listZoneTypeRows(risk, zoneType, t));
}

export function areAllZoneTypesChecked(risk: Pick<Risk, 'checkedZoneTypes'>): boolean {
  return ZONE_TYPES.every((zoneType) => risk.checkedZoneTypes.includes(zoneType));
}

/** Condenses a risk to one badge. An overlap names the zone type that covers the most. */
export function getRiskSummary(
  risk: Pick<Risk, 'totals' | 'checkedZoneTypes'> | null,
  t: TFunction,
): RiskSummary {
  if (risk === null) {
    return { kind: 'unavailable', label: t('parcel.risk.unavailable'), tone: 'neutral' };
  }
  const [largest] = [...risk.totals].sort((first, second) => second.affectedM2 - first.affectedM2);
  if (largest !== undefined) {
    const { zoneType, affectedPct } = largest;
    const label = `${t(`parcel.zoneType.${zoneType}`)} ${formatOverlapPercent(affectedPct)}`;
    return { kind: 'overlap', label, tone: zoneTones[zoneType] };
  }
  return areAllZoneTypesChecked(risk)
    ? { kind: 'clear', label: t('parcel.risk.noOverlap'), tone: 'success' }
    : { kind: 'partial', label: t('parcel.risk.partlyChecked'), tone: 'neutral' };
}

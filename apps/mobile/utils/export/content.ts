import type { Locale } from '@/i18n/types';
import type { Parcel, Risk, Surroundings, ZoneShape } from '@/types/api';
import type { Snapshot } from '@/types/snapshot';
import { formatArea, formatDate, formatTareas } from '@/utils/format';
import {
  areAllZoneTypesChecked,
  getDisplayArea,
  getParcelTitle,
  getRiskSummary,
  listRegistryFields,
  listRiskRows,
  listWarnings,
  type Warning,
  type WarningSubject,
  ZONE_TYPES,
} from '@/utils/parcel';

/** Everything that an export says about one parcel. */
export interface ExportSubject extends WarningSubject {
  risk: Risk | null;
  surroundings: Surroundings | null;
}

export function createExportSubject(
  { parcel, risk, isGone, otherMatches }: Snapshot,
  surroundings: Surroundings | null,
): ExportSubject {
  return { parcel, risk, surroundings, isGone, otherMatchCount: otherMatches.length };
}

/** Lists the parcel's warnings, each title ending in a period so that its message can follow. */
export function listExportWarnings(subject: ExportSubject, { t }: Locale): Warning[] {
  return listWarnings(subject, t).map((warning) => ({
    ...warning,
    title: warning.title.replace(/\.?$/, '.'),
  }));
}

/** Returns the status that goes next to the parcel's name when it is no longer valid. */
export function getInvalidStatus({ parcel, isGone }: ExportSubject, { t }: Locale): string | null {
  if (parcel.status === 'annulled') return t('parcel.status.annulled');
  return isGone ? t('parcel.notices.goneTitle').replace(/\.$/, '') : null;
}

export function describeWarnings(subject: ExportSubject, locale: Locale): string[] {
  return listExportWarnings(subject, locale).map(({ title, message }) => `${title} ${message}`);
}

export function describeArea(parcel: Parcel, { t }: Locale): string {
  const { areaM2, labelKey } = getDisplayArea(parcel);
  const tareas = t('report.tareas', { tareas: formatTareas(areaM2) });
  return `${t(labelKey)}: ${formatArea(areaM2)} (${tareas})`;
}

export function describeRegistryFields(parcel: Parcel, locale: Locale): string[] {
  return listRegistryFields(parcel, locale).map(({ label, value }) => `${label}: ${value}`);
}

/** Lists the sentences that qualify the risk rows. */
export function listRiskNotes(risk: Risk | null, { t, language }: Locale): string[] {
  if (risk === null) return [t('parcel.risk.unavailableHelp')];
  return [
    ...(getRiskSummary(risk, t).kind === 'clear' ? [t('parcel.risk.allClear')] : []),
    ...(areAllZoneTypesChecked(risk) ? [] : [t('parcel.risk.notCheckedHelp')]),
    t('parcel.risk.dataDate', { date: formatDate(risk.zoneDataUpdatedAt, language) }),
  ];
}

export function describeRiskRows(risk: Risk | null, { t }: Locale): string[] {
  if (risk === null) return [t('parcel.risk.unavailable')];
  return listRiskRows(risk, t).map(({ title, detail, affectedPct }) =>
    affectedPct === null ? `${title}: ${detail}` : `${title} (${detail})`,
  );
}

export function describeRisk(risk: Risk | null, locale: Locale): string[] {
  return [
    `${locale.t('parcel.risk.title')}:`,
    ...describeRiskRows(risk, locale),
    ...listRiskNotes(risk, locale),
  ];
}

/** Says what a drawing of the surroundings lacks, so that empty space never reads as safe. */
export function listSurroundingsGaps(surroundings: Surroundings | null, { t }: Locale): string[] {
  if (surroundings === null) return [t('report.surroundings.missing')];
  const zoneTypes = ZONE_TYPES.filter((type) => !surroundings.checkedZoneTypes.includes(type))
    .map((type) => t(`parcel.zoneTypeLong.${type}`).toLowerCase())
    .join(', ');
  return [
    ...(zoneTypes === '' ? [] : [t('report.surroundings.zonesNotDrawn', { zoneTypes })]),
    ...(surroundings.hasAllNeighbors ? [] : [t('report.surroundings.incompleteNeighbors')]),
  ];
}

export function getZoneTitle({ zoneType, zoneName }: ZoneShape, { t }: Locale): string {
  return `${t(`parcel.zoneTypeLong.${zoneType}`)}: ${zoneName ?? t('parcel.risk.unnamedZone')}`;
}

export function describeDisclaimer({ t }: Locale): string {
  return `${t('parcel.disclaimerTitle')} ${t('parcel.disclaimer')}`;
}

export function describeQueryTime({ fetchedAt }: Parcel, { t, language }: Locale): string {
  return t('report.queriedAt', { date: formatDate(fetchedAt, language, 'dateTime') });
}

/** Lists the disclaimer, then the sources with the query time. */
export function describeProvenance(parcel: Parcel, locale: Locale): string[] {
  return [
    describeDisclaimer(locale),
    `${locale.t('report.sources')} ${describeQueryTime(parcel, locale)}`,
  ];
}

/** Describes the parcel in full, as paragraphs of plain lines. */
export function describeSubject(subject: ExportSubject, locale: Locale): string[][] {
  const { parcel, risk } = subject;
  return [
    describeWarnings(subject, locale),
    [describeArea(parcel, locale), ...describeRegistryFields(parcel, locale)],
    describeRisk(risk, locale),
    describeProvenance(parcel, locale),
  ].filter((lines) => lines.length > 0);
}

/** Names the parcel, followed by its status in capitals when it is no longer valid. */
export function getSubjectTitle(subject: ExportSubject, locale: Locale): string {
  const title = getParcelTitle(subject.parcel, locale.t);
  const status = getInvalidStatus(subject, locale);
  return status === null ? title : `${title} (${status.toUpperCase()})`;
}

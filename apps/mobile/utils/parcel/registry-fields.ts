import type es from '@/i18n/es/parcel';
import type { Locale } from '@/i18n/types';
import type { Parcel } from '@/types/api';
import { formatDate } from '@/utils/format';

import { formatPlaceName } from './identity';

export interface RegistryField {
  key: keyof typeof es.fields;
  label: string;
  /** The published value, or the "Not reported" text. */
  value: string;
  isReported: boolean;
}

/** The Registry omits the accent of words such as SUBDIVISION and REFUNDICION. */
function formatOperationType(operationType: string): string {
  return formatPlaceName(operationType).replace(/([cs])ion\b/g, '$1ión');
}

/** Lists every Registry field in display order, for the screen and the exports alike. */
export function listRegistryFields(parcel: Parcel, { t, language }: Locale): RegistryField[] {
  const { directorate } = parcel;
  const values: [RegistryField['key'], string | null][] = [
    ['parcelNumber', parcel.parcelNumber],
    ['districtCode', parcel.districtCode],
    ['legalLayer', t(`parcel.legalLayer.${parcel.legalLayer}`)],
    ['status', t(`parcel.status.${parcel.status}`)],
    ['caseNumber', parcel.caseNumber],
    ['operationType', parcel.operationType && formatOperationType(parcel.operationType)],
    ['registrationDate', parcel.registrationDate && formatDate(parcel.registrationDate, language)],
    ['operationDate', parcel.operationDate && formatDate(parcel.operationDate, language)],
    ['province', parcel.province && formatPlaceName(parcel.province)],
    ['municipality', parcel.municipality && formatPlaceName(parcel.municipality)],
    ['section', parcel.section && formatPlaceName(parcel.section)],
    ['locality', parcel.locality && formatPlaceName(parcel.locality)],
    ['references', parcel.references],
    [
      'directorate',
      directorate !== null && parcel.isDirectorateDerived
        ? t('parcel.derivedDirectorate', { directorate })
        : directorate,
    ],
    [
      'titleRegistryOffice',
      parcel.titleRegistryOffice && formatPlaceName(parcel.titleRegistryOffice),
    ],
  ];
  return values.map(([key, value]) => ({
    key,
    label: t(`parcel.fields.${key}`),
    value: value ?? t('parcel.notReported'),
    isReported: value !== null,
  }));
}

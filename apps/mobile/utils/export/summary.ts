import type { Locale } from '@/i18n/types';
import { buildMapLink, getParcelLocation } from '@/utils/parcel';

import {
  describeArea,
  describeProvenance,
  describeRisk,
  describeWarnings,
  getSubjectTitle,
  type ExportSubject,
} from './content';
import { toSingleLine } from './text';

/** Builds a short plain-text message for a chat. */
export function buildSummary(subject: ExportSubject, locale: Locale): string {
  const { parcel, risk } = subject;
  const { t } = locale;
  const place = [t(`parcel.legalLayer.${parcel.legalLayer}`), getParcelLocation(parcel)];
  return [
    [
      `Lindero · ${getSubjectTitle(subject, locale)}`,
      ...describeWarnings(subject, locale),
      place.filter((part) => part !== null).join(' · '),
      describeArea(parcel, locale),
    ],
    describeRisk(risk, locale),
    [buildMapLink(parcel.interiorPoint)],
    describeProvenance(parcel, locale),
  ]
    .map((lines) => lines.map(toSingleLine).join('\n'))
    .join('\n\n');
}

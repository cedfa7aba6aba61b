import type { Locale } from '@/i18n/types';
import { listVertexRows } from '@/utils/diagram';

import { getInvalidStatus, type ExportSubject } from './content';

// Excel reads a file as UTF-8 only when it starts with a byte order mark.
const BYTE_ORDER_MARK = '\uFEFF';

/** Builds the vertex table. It holds figures and the app's own words only, never source text. */
export function buildCsv(subject: ExportSubject, locale: Locale): string {
  const { parcel } = subject;
  const status = getInvalidStatus(subject, locale) ?? locale.t(`parcel.status.${parcel.status}`);
  const rows = listVertexRows(parcel).map(({ vertex, side }) =>
    [
      vertex.number,
      vertex.easting.toFixed(3),
      vertex.northing.toFixed(3),
      side.to,
      side.bearingDeg.toFixed(4),
      side.lengthM.toFixed(3),
      side.gridLengthM.toFixed(3),
      status,
    ].join(','),
  );
  return `${BYTE_ORDER_MARK}${[locale.t('report.csvHeader'), ...rows].join('\r\n')}\r\n`;
}

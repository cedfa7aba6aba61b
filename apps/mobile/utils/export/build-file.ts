import type { Locale } from '@/i18n/types';

import type { ExportSubject } from './content';
import { buildCsv } from './csv';
import { buildDxf } from './dxf';
import type { FileFormat } from './formats';
import { buildKml, buildKmz } from './kml';
import { buildReportHtml } from './report/document';

export async function buildFileContent(
  subject: ExportSubject,
  format: FileFormat,
  locale: Locale,
  renderPdf: (html: string) => Promise<Uint8Array>,
): Promise<string | Uint8Array> {
  switch (format) {
    case 'pdf':
      return renderPdf(buildReportHtml(subject, locale));
    case 'dxf':
      return buildDxf(subject, locale);
    case 'kml':
      return buildKml(subject, locale);
    case 'kmz':
      return buildKmz(subject, locale);
    case 'csv':
      return buildCsv(subject, locale);
  }
}

import type { Locale } from '@/i18n/types';
import { getParcelTitle } from '@/utils/parcel';

import {
  describeProvenance,
  getInvalidStatus,
  getSubjectTitle,
  type ExportSubject,
} from '../content';
import { escapeMarkup } from '../text';
import { buildDimensionPages } from './dimensions';
import { buildOverviewPages } from './overview';
import { STYLE_SHEET } from './styles';
import { buildSurroundingsPage } from './surroundings';

const CONTENT_SECURITY_POLICY = "default-src 'none'; style-src 'unsafe-inline'; font-src data:";

function buildHeader(subject: ExportSubject, locale: Locale): string {
  const title = `${locale.t('report.title')} · ${getParcelTitle(subject.parcel, locale.t)}`;
  const status = getInvalidStatus(subject, locale);
  return (
    `<header><span class="brand">Lindero</span><span class="label truncated">${escapeMarkup(title)}</span>` +
    `${status === null ? '' : `<span class="label status">${status}</span>`}</header>`
  );
}

/** Builds the PDF report as HTML for US Letter pages. The printer adds the fonts. */
export function buildReportHtml(subject: ExportSubject, locale: Locale): string {
  const header = buildHeader(subject, locale);
  const provenance = describeProvenance(subject.parcel, locale).map(escapeMarkup).join('<br>');
  const pages = [
    ...buildOverviewPages(subject, locale),
    buildSurroundingsPage(subject, locale),
    ...buildDimensionPages(subject.parcel, locale),
  ].map(
    (content, index, { length }) =>
      `<section class="page">${header}<main>${content}</main>` +
      `<footer><div>${provenance}</div><span class="label">${index + 1} / ${length}</span></footer></section>`,
  );
  return `<!DOCTYPE html>
<html lang="${locale.language}">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<title>Lindero · ${escapeMarkup(getSubjectTitle(subject, locale))}</title>
<style>${STYLE_SHEET}</style>
</head>
<body>${pages.join('')}</body>
</html>`;
}

import type { ReactElement } from 'react';

import { Notice } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { listExportWarnings, type ExportSubject } from '@/utils/export';

/** Says, before the user sends a file, that the parcel is invalid or the drawing incomplete. */
export function ExportNotices({ subject }: { subject: ExportSubject }): ReactElement {
  const locale = useLocale();
  const dangers = listExportWarnings(subject, locale).filter(({ tone }) => tone === 'danger');
  return (
    <>
      {dangers.map((warning) => (
        <Notice key={warning.title} {...warning} />
      ))}
      {subject.surroundings === null && (
        <Notice tone="info" message={locale.t('export.missingSurroundings')} />
      )}
    </>
  );
}

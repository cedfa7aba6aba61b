import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ExportJob } from '@/hooks/useExportFile';
import type { ExportSubject } from '@/utils/export';

import { DrawingPreview } from './DrawingPreview';
import type { PickerFormat } from './FormatPicker';
import { PdfPreview } from './PdfPreview';
import { PreviewFailure } from './PreviewFailure';

interface ExportPreviewProps {
  subject: ExportSubject;
  format: PickerFormat;
  job: ExportJob;
  onRetry: () => void;
}

export function ExportPreview({ subject, format, job, onRetry }: ExportPreviewProps): ReactElement {
  const { t } = useTranslation();
  if (job.status === 'failed') {
    return (
      <PreviewFailure
        tone="danger"
        title={t('export.buildFailed')}
        message={t('export.buildFailedHelp')}
        onRetry={onRetry}
      />
    );
  }
  if (format !== 'pdf') return <DrawingPreview subject={subject} format={format} />;
  const uri = job.status === 'ready' ? job.previewUri : null;
  return <PdfPreview key={uri} uri={uri} />;
}

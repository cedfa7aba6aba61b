import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SnapshotPlaceholder } from '@/components/detail/SnapshotPlaceholder';
import { ExportFooter } from '@/components/export/ExportFooter';
import { ExportNotices } from '@/components/export/ExportNotices';
import { ExportPreview } from '@/components/export/ExportPreview';
import { FormatPicker, type PickerFormat } from '@/components/export/FormatPicker';
import { MoreExportsSheet } from '@/components/export/MoreExportsSheet';
import { IconButton, Screen, ScreenHeader } from '@/components/ui';
import { useExportAction } from '@/hooks/useExportAction';
import { useExportFile } from '@/hooks/useExportFile';
import { useParcelSnapshot } from '@/hooks/useParcelSnapshot';
import {
  printExportFile,
  shareExportFile,
  shareSummary,
  shareVertexTable,
} from '@/services/export.service';
import { createExportSubject, type ExportSubject } from '@/utils/export';

function ParcelExport({ subject }: { subject: ExportSubject }): ReactElement {
  const { t } = useTranslation();
  const [format, setFormat] = useState<PickerFormat>('pdf');
  const [isMoreOpen, setIsMoreOpen] = useState(false);
  const { job, retry } = useExportFile(subject, format);
  const runAction = useExportAction();

  function runShare(share: () => Promise<void>): void {
    setIsMoreOpen(false);
    void runAction(share, t('export.shareFailed'));
  }

  const moreButton = (
    <IconButton
      icon="more-horiz"
      label={t('export.more.title')}
      onPress={() => setIsMoreOpen(true)}
    />
  );
  const footer = (
    <ExportFooter
      file={job.file}
      canPrint={format === 'pdf'}
      onPrint={(file) => runAction(() => printExportFile(file), t('export.printFailed'))}
      onShare={(file) => runShare(() => shareExportFile(file))}
    />
  );
  return (
    <Screen
      header={<ScreenHeader title={t('export.title')} trailing={moreButton} />}
      footer={footer}
    >
      <FormatPicker selectedFormat={format} onSelect={setFormat} />
      <ExportNotices subject={subject} />
      <ExportPreview subject={subject} format={format} job={job} onRetry={retry} />
      <MoreExportsSheet
        isOpen={isMoreOpen}
        onClose={() => setIsMoreOpen(false)}
        onShareSummary={() => runShare(() => shareSummary(subject))}
        onShareVertexTable={() => runShare(() => shareVertexTable(subject))}
      />
    </Screen>
  );
}

export default function ExportScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const state = useParcelSnapshot(id);
  const { snapshot, surroundings } = state;
  const subject = useMemo(
    () => snapshot && createExportSubject(snapshot, surroundings),
    [snapshot, surroundings],
  );
  return subject === null ? <SnapshotPlaceholder {...state} /> : <ParcelExport subject={subject} />;
}

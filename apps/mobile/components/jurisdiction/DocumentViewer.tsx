import { type ReactElement, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button, Footer, Screen, ScreenHeader, showToast, Text } from '@/components/ui';
import { useDocumentDownload } from '@/hooks/useDocumentDownload';
import { useDocumentFile } from '@/hooks/useDocumentFile';
import { useLocale } from '@/hooks/useLocale';
import { shareDocument } from '@/services/jurisdiction/documents.service';
import { getServices } from '@/services/registry';
import { colors, spacing } from '@/theme';
import type { JurisdictionDocument } from '@/types/jurisdiction';
import { formatDate } from '@/utils/format';

import { PortalErrorState } from './PortalErrorState';

function DocumentPages({ uri, onError }: { uri: string; onError: () => void }): ReactElement {
  const { t } = useLocale();
  const { PdfView } = getServices();
  const [position, setPosition] = useState<{ pageNumber: number; pageCount: number } | null>(null);
  return (
    <View style={styles.pages}>
      <PdfView
        uri={uri}
        onPageChange={(pageNumber, pageCount) => setPosition({ pageNumber, pageCount })}
        onError={onError}
      />
      <View aria-live="polite">
        <Text variant="label" align="center">
          {position ? t('jurisdiction.viewer.page', position) : t('common.loading')}
        </Text>
      </View>
    </View>
  );
}

export function DocumentViewer({ document }: { document: JurisdictionDocument }): ReactElement {
  const { t, language } = useLocale();
  const { file, retry, reportUnreadable } = useDocumentFile(document);
  const { downloadedAt, isDownloading, startDownload } = useDocumentDownload(document);

  function share(uri: string): void {
    shareDocument(document, uri).catch(() =>
      showToast({ message: t('jurisdiction.viewer.shareFailed'), isError: true }),
    );
  }

  const footer = file.status === 'ready' && (
    <Footer direction="row">
      {!downloadedAt && (
        <Button
          variant="secondary"
          label={t('jurisdiction.downloads.download')}
          isLoading={isDownloading}
          onPress={startDownload}
          style={styles.button}
        />
      )}
      <Button
        icon="ios-share"
        label={t('jurisdiction.viewer.share')}
        onPress={() => share(file.uri)}
        style={styles.button}
      />
    </Footer>
  );

  return (
    <Screen isScrollable={false} header={<ScreenHeader title={document.title} />} footer={footer}>
      <Text variant="mono" align="center">
        {document.designation}
      </Text>
      {downloadedAt && (
        <Text variant="caption" color={colors.textSecondary} align="center">
          {t('jurisdiction.downloads.copyFrom', { date: formatDate(downloadedAt, language) })}
        </Text>
      )}
      {file.status === 'loading' && (
        <View aria-live="polite" style={styles.loading}>
          <ActivityIndicator aria-hidden size="large" color={colors.primary} />
          <Text color={colors.textSecondary}>{t('jurisdiction.viewer.loading')}</Text>
        </View>
      )}
      {file.status === 'failed' && <PortalErrorState errorCode={file.errorCode} onRetry={retry} />}
      {file.status === 'ready' && <DocumentPages uri={file.uri} onError={reportUnreadable} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  pages: { flex: 1, gap: spacing.sm, padding: spacing.md },
  loading: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  button: { flexGrow: 1 },
});

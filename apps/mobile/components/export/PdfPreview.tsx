import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { useElementSize } from '@/hooks/useElementSize';
import { getServices } from '@/services/registry';
import { colors, shadows, spacing } from '@/theme';

import { PreviewFailure } from './PreviewFailure';
import { PreviewSection } from './PreviewSection';

const LETTER_ASPECT_RATIO = 8.5 / 11;

interface PdfPreviewProps {
  /** Null while the PDF is being built. */
  uri: string | null;
}

/** Shows the real PDF on a sheet of paper. Give it a new `key` with each new file. */
export function PdfPreview({ uri }: PdfPreviewProps): ReactElement {
  const { t } = useTranslation();
  const { PdfView } = getServices();
  const { size, onLayout } = useElementSize();
  const [page, setPage] = useState<{ pageNumber: number; pageCount: number } | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return (
      <PreviewFailure
        tone="neutral"
        title={t('export.previewFailed')}
        message={t('export.previewFailedHelp')}
        onRetry={() => setHasFailed(false)}
      />
    );
  }

  const sheetWidth = Math.floor(Math.min(size.width, size.height * LETTER_ASPECT_RATIO));
  const counter = page && (
    <Text variant="label" aria-label={t('export.pageLabel', page)}>
      {page.pageNumber} / {page.pageCount}
    </Text>
  );
  return (
    <PreviewSection aside={counter}>
      <View onLayout={onLayout} style={[StyleSheet.absoluteFill, styles.container]}>
        <View style={[styles.sheet, { width: sheetWidth }]}>
          {uri !== null && (
            <PdfView
              uri={uri}
              onPageChange={(pageNumber, pageCount) => setPage({ pageNumber, pageCount })}
              onError={() => setHasFailed(true)}
            />
          )}
          {page === null && (
            <View aria-live="polite" style={[StyleSheet.absoluteFill, styles.progress]}>
              <ActivityIndicator aria-hidden color={colors.primary} />
              <Text variant="small" color={colors.textSecondary} align="center">
                {t('export.building')}
              </Text>
            </View>
          )}
        </View>
      </View>
    </PreviewSection>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center' },
  sheet: { aspectRatio: LETTER_ASPECT_RATIO, backgroundColor: colors.card, ...shadows.floating },
  progress: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    backgroundColor: colors.card,
  },
});

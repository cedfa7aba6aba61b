import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState, Icon, IconButton, MenuSection, Skeleton } from '@/components/ui';
import { useDocumentDownload } from '@/hooks/useDocumentDownload';
import type { DocumentSearch } from '@/stores/jurisdiction-documents.store';
import { colors, radii, sizes, spacing } from '@/theme';
import type { JurisdictionDocument } from '@/types/jurisdiction';

import { DocumentRow } from './DocumentRow';
import { PortalErrorState } from './PortalErrorState';

function SkeletonRow(): ReactElement {
  return (
    <View style={styles.skeletonRow}>
      <Skeleton width={sizes.iconTile} height={sizes.iconTile} radius={radii.iconTile} />
      <View style={styles.skeletonTexts}>
        <Skeleton width="70%" height={14} />
        <Skeleton width="45%" height={12} />
      </View>
    </View>
  );
}

function DownloadControl({ document }: { document: JurisdictionDocument }): ReactElement {
  const { t } = useTranslation();
  const { downloadedAt, isDownloading, startDownload } = useDocumentDownload(document);
  if (downloadedAt) {
    return (
      <View
        accessible
        role="img"
        aria-label={t('jurisdiction.downloads.downloaded')}
        style={styles.mark}
      >
        <Icon name="offline-pin" color={colors.primary} />
      </View>
    );
  }
  return (
    <IconButton
      icon="file-download"
      variant="tinted"
      label={t('jurisdiction.downloads.downloadNamed', { title: document.title })}
      isLoading={isDownloading}
      onPress={startDownload}
    />
  );
}

interface SearchResultsProps {
  search: DocumentSearch;
  onRetry: () => void;
}

export function SearchResults({ search, onRetry }: SearchResultsProps): ReactElement {
  const { t } = useTranslation();
  const { designation } = search;

  if (search.status === 'loading') {
    return (
      <MenuSection title={t('jurisdiction.search.loading')}>
        <SkeletonRow />
        <SkeletonRow />
      </MenuSection>
    );
  }
  if (search.status === 'failed') {
    return <PortalErrorState errorCode={search.errorCode} onRetry={onRetry} />;
  }
  if (search.documents.length === 0) {
    return (
      <EmptyState
        icon="search-off"
        tone="violet"
        title={t('jurisdiction.search.emptyTitle')}
        message={t('jurisdiction.search.emptyMessage', { designation })}
      />
    );
  }
  return (
    <MenuSection title={t('jurisdiction.search.results', { designation })}>
      {search.documents.map((document) => (
        <DocumentRow
          key={document.documentRef}
          document={document}
          trailing={<DownloadControl document={document} />}
        />
      ))}
    </MenuSection>
  );
}

const styles = StyleSheet.create({
  skeletonRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  skeletonTexts: { flex: 1, gap: spacing.sm },
  mark: { width: sizes.touchTarget, alignItems: 'center' },
});

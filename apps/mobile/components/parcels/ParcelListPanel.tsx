import { type ReactElement, useDeferredValue, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState, IconButton, Notice, TextField } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { useParcelsStore } from '@/stores/parcels.store';
import { spacing } from '@/theme';
import type { ListName } from '@/types/snapshot';

import { ParcelList } from './ParcelList';
import { ParcelListSkeleton } from './ParcelListSkeleton';
import type { RowActions } from './ParcelRow';

interface ParcelListPanelProps extends RowActions {
  listName: ListName;
  onGoToMap: () => void;
}

/** One list with its filter, or its loading, failed or empty state. */
export function ParcelListPanel({
  listName,
  onGoToMap,
  ...rowActions
}: ParcelListPanelProps): ReactElement {
  const { t } = useLocale();
  const { status, saved, unreadableCounts, load, [listName]: entries } = useParcelsStore();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);

  if (status === 'loading') return <ParcelListSkeleton />;

  const count = unreadableCounts[listName];
  const unreadableNotice =
    count > 0 ? (
      <Notice tone="warning" message={t('parcels.unreadable', { count })} style={styles.notice} />
    ) : null;

  if (status === 'failed' || entries.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.placeholder}>
        {unreadableNotice}
        {status === 'failed' ? (
          <EmptyState
            icon="error-outline"
            tone="danger"
            title={t('parcels.loadFailedTitle')}
            message={t('parcels.loadFailed')}
            action={{ label: t('common.retry'), onPress: () => void load() }}
          />
        ) : (
          <EmptyState
            icon={listName === 'history' ? 'history' : 'bookmark-border'}
            title={t(`parcels.${listName}.emptyTitle`)}
            message={t(`parcels.${listName}.empty`)}
            action={{ label: t('common.goToMap'), onPress: onGoToMap }}
          />
        )}
      </ScrollView>
    );
  }

  return (
    <>
      <TextField
        label={t('parcels.filter.label')}
        labelStyle="hidden"
        placeholder={t('parcels.filter.placeholder')}
        icon="search"
        value={query}
        onChangeText={setQuery}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        containerStyle={styles.filter}
        trailing={
          query !== '' && (
            <IconButton
              icon="close"
              variant="plain"
              label={t('parcels.filter.clear')}
              onPress={() => setQuery('')}
            />
          )
        }
      />
      <ParcelList
        key={listName}
        entries={entries}
        saved={saved}
        query={deferredQuery}
        header={unreadableNotice}
        onClearQuery={() => setQuery('')}
        {...rowActions}
      />
    </>
  );
}

const styles = StyleSheet.create({
  placeholder: { flexGrow: 1, paddingHorizontal: spacing.screen },
  filter: { paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
  notice: { marginVertical: spacing.xs },
});

import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState, SectionLabel } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { useTodayDate } from '@/hooks/useTodayDate';
import { spacing } from '@/theme';
import type { ListEntry, SavedEntry } from '@/types/snapshot';
import { buildListItems, filterEntries, type ListItem } from '@/utils/parcel-list';

import { ParcelRow, type RowActions } from './ParcelRow';

// Anchoring the visible rows would hide a new lookup above the top edge.
const NO_SCROLL_ANCHOR = { disabled: true };

interface ParcelListProps extends RowActions {
  entries: ListEntry[];
  /** Gives the label of each saved parcel, in either list. */
  saved: SavedEntry[];
  query: string;
  header: ReactElement | null;
  onClearQuery: () => void;
}

export function ParcelList({
  entries,
  saved,
  query,
  header,
  onClearQuery,
  ...rowActions
}: ParcelListProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const todayDate = useTodayDate();
  const listRef = useRef<FlashListRef<ListItem>>(null);

  const annotations = useMemo(
    () => new Map(saved.map((entry) => [entry.parcel.id, entry])),
    [saved],
  );
  const items = useMemo(
    () => buildListItems(filterEntries(entries, query, annotations), todayDate, locale),
    [entries, query, annotations, todayDate, locale],
  );

  useEffect(() => listRef.current?.scrollToTop(), [query]);

  function renderItem({ item }: { item: ListItem }): ReactElement {
    return item.type === 'header' ? (
      <View style={styles.groupHeader}>
        <SectionLabel>{item.title}</SectionLabel>
      </View>
    ) : (
      <ParcelRow row={item} annotation={annotations.get(item.key)} {...rowActions} />
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyState
          icon="search-off"
          tone="info"
          title={t('parcels.filter.noResultsTitle')}
          message={t('parcels.filter.noResults', { query: query.trim() })}
          action={{ label: t('parcels.filter.showAll'), onPress: onClearQuery }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
  groupHeader: { paddingBottom: spacing.sm },
});

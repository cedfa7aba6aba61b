import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import { subDays } from 'date-fns/subDays';

import type { Locale } from '@/i18n/types';
import type { ListEntry, ListName } from '@/types/snapshot';
import { formatDate, toDominicanDate } from '@/utils/format';

export interface ListRow {
  type: 'row';
  key: string;
  entry: ListEntry;
  dateStyle: 'time' | 'shortDay';
}

export type ListItem = ListRow | { type: 'header'; key: string; title: string };

interface DateGroup {
  start: Date;
  title: string;
  dateStyle: ListRow['dateStyle'];
}

export function getEntryTimestamp(entry: ListEntry): string {
  return 'savedAt' in entry ? entry.savedAt : entry.lookedUpAt;
}

export function getListName(entry: ListEntry): ListName {
  return 'savedAt' in entry ? 'saved' : 'history';
}

function findDateGroup(timestamp: string, todayDate: string, { t, language }: Locale): DateGroup {
  const date = toDominicanDate(timestamp);
  const today = toDominicanDate(todayDate);
  const recentGroups: DateGroup[] = [
    { start: today, title: t('parcels.groups.today'), dateStyle: 'time' },
    { start: subDays(today, 1), title: t('parcels.groups.yesterday'), dateStyle: 'time' },
    {
      start: startOfWeek(today, { weekStartsOn: 1 }),
      title: t('parcels.groups.thisWeek'),
      dateStyle: 'shortDay',
    },
  ];
  return (
    recentGroups.find(({ start }) => date >= start) ?? {
      start: startOfMonth(date),
      title: formatDate(timestamp, language, 'monthYear'),
      dateStyle: 'shortDay',
    }
  );
}

/**
 * Inserts a header before each date group. `entries` are sorted newest first, and `todayDate` is
 * the current Dominican date as YYYY-MM-DD.
 */
export function buildListItems(
  entries: ListEntry[],
  todayDate: string,
  locale: Locale,
): ListItem[] {
  const items: ListItem[] = [];
  let group: DateGroup | null = null;
  for (const entry of entries) {
    const timestamp = getEntryTimestamp(entry);
    if (group === null || toDominicanDate(timestamp) < group.start) {
      group = findDateGroup(timestamp, todayDate, locale);
      items.push({ type: 'header', key: `header:${group.title}`, title: group.title });
    }
    items.push({ type: 'row', key: entry.parcel.id, entry, dateStyle: group.dateStyle });
  }
  return items;
}

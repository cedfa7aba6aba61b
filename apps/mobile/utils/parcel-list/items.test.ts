import { getLocale } from '@/i18n';
import { createHistoryEntry } from '@/testing/snapshots';

import { buildListItems } from './items';

const THURSDAY = '2027-01-14';

function listLabels(timestamps, todayDate = THURSDAY) {
  const entries = timestamps.map((timestamp, index) =>
    createHistoryEntry({ id: `row-${index}` }, timestamp),
  );
  return buildListItems(entries, todayDate, getLocale('en')).map((item) => item.title ?? item.key);
}

describe('buildListItems', () => {
  it('groups by day, then week, then month', () => {
    expect(
      listLabels([
        '2027-01-14T20:00:00Z',
        '2027-01-14T12:00:00Z',
        '2027-01-13T12:00:00Z',
        '2027-01-11T12:00:00Z',
        '2027-01-10T12:00:00Z',
        '2026-12-31T12:00:00Z',
      ]).join(),
    ).toBe(
      'Today,row-0,row-1,Yesterday,row-2,This week,row-3,January 2027,row-4,December 2026,row-5',
    );
  });

  it('changes the day at Dominican midnight', () => {
    expect(listLabels(['2027-01-14T04:00:00Z', '2027-01-14T03:59:59Z'])).toEqual([
      'Today',
      'row-0',
      'Yesterday',
      'row-1',
    ]);
  });

  it('has no week group on a Monday', () => {
    expect(listLabels(['2027-01-10T12:00:00Z', '2027-01-09T12:00:00Z'], '2027-01-11')).toEqual([
      'Yesterday',
      'row-0',
      'January 2027',
      'row-1',
    ]);
  });

  it('lists a timestamp from a clock that ran ahead under today', () => {
    expect(listLabels(['2027-02-01T12:00:00Z'])).toEqual(['Today', 'row-0']);
  });
});

import { createHistoryEntry } from '@/testing/snapshots';

import { filterEntries } from './filter';

const entries = [
  createHistoryEntry({ id: 'capital' }),
  createHistoryEntry({
    id: 'beach',
    designation: '505683127704',
    parcelNumber: null,
    municipality: 'HIGÜEY',
    province: 'LA ALTAGRACIA',
  }),
];
const annotations = new Map([['beach', { label: 'Solar de Peña', note: 'Llamar a José' }]]);

describe('filterEntries', () => {
  it.each([
    ['', ['capital', 'beach']],
    ['  ', ['capital', 'beach']],
    ['higuey', ['beach']],
    ['Higüey, La Altagracia', ['beach']],
    ['guzman santo', ['capital']],
    ['5056-8312-7704', ['beach']],
    ['5056 8312\u00a07704', ['beach']],
    ['110-ref-7', ['capital']],
    ['PENA', ['beach']],
    ['jose', ['beach']],
    ['higuey guzman', []],
    ['null', []],
    ['(', []],
  ])('matches %j', (query, expectedIds) => {
    const ids = filterEntries(entries, query, annotations).map(({ parcel }) => parcel.id);
    expect(ids).toEqual(expectedIds);
  });
});

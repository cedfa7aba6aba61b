import { getLocale } from '@/i18n';
import { createRisk } from '@/testing/fixtures';

import { getRiskSummary, listRiskRows } from './risk';

const { t } = getLocale('en');
const listTexts = (risk) =>
  listRiskRows(risk, t).map(({ title, detail }) => `${title} | ${detail}`);

describe('listRiskRows', () => {
  it('tells overlap, no overlap and not checked apart', () => {
    expect(listTexts(createRisk({ checkedZoneTypes: ['protected', 'buffer'] }))).toEqual([
      'Protected — 25.0% · 250 m² | Reserva de muestra',
      'Buffer | No overlap',
      'Flood | Not checked',
    ]);
  });

  it('adds the union, not the sum, after several zones of one type', () => {
    const zone = { zoneType: 'flood', affectedM2: 600, affectedPct: 60 };
    const risk = createRisk({
      overlaps: [
        { ...zone, zoneName: 'Río Ozama' },
        { ...zone, zoneName: null },
      ],
      totals: [{ ...zone, affectedM2: 700, affectedPct: 70 }],
    });
    expect(listRiskRows(risk, t).at(-1)).toMatchObject({
      kind: 'total',
      title: 'Flood — 70.0% · 700 m²',
    });
  });

  it('keeps a known overlap of a type that is not fully checked', () => {
    expect(listTexts(createRisk({ checkedZoneTypes: [] })).slice(0, 2)).toEqual([
      'Protected — 25.0% · 250 m² | Reserva de muestra',
      'Protected | Not checked',
    ]);
  });
});

describe('getRiskSummary', () => {
  it.each([
    ['unavailable', null],
    ['overlap', createRisk()],
    ['partial', createRisk({ totals: [], checkedZoneTypes: ['protected'] })],
    ['clear', createRisk({ totals: [] })],
  ])('recognizes %s', (kind, risk) => {
    expect(getRiskSummary(risk, t).kind).toBe(kind);
  });
});

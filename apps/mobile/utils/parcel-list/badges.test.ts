import { getLocale } from '@/i18n';
import { createRisk } from '@/testing/fixtures';
import { createHistoryEntry } from '@/testing/snapshots';

import { listRowBadges } from './badges';

const { t } = getLocale('en');
const clearRisk = createRisk({ totals: [] });

function listBadges(overrides) {
  return listRowBadges({ ...createHistoryEntry().parcel, ...overrides }, t);
}

describe('listRowBadges', () => {
  it('reads as safe when every zone type is checked and clear', () => {
    expect(listBadges({ risk: clearRisk })).toEqual([{ label: 'No overlap', tone: 'success' }]);
  });

  it.each([
    ['a zone type was not checked', { risk: { ...clearRisk, checkedZoneTypes: ['flood'] } }],
    ['the risk is unavailable', { risk: null }],
    ['the parcel is annulled', { status: 'annulled' }],
    ['the parcel is historical', { status: 'historical' }],
    ['the parcel is gone', { isGone: true }],
    ['other parcels match', { hasOtherMatches: true }],
  ])('does not read as safe when %s', (_, overrides) => {
    const badges = listBadges({ risk: clearRisk, ...overrides });
    expect(badges).toHaveLength(1);
    expect(badges[0].tone).not.toBe('success');
  });

  it('names the largest overlap and counts the other zone types', () => {
    const totals = [
      ...createRisk().totals,
      { zoneType: 'flood', affectedM2: 84, affectedPct: 8.4 },
    ];
    expect(listBadges({ risk: createRisk({ totals }) })[0].label).toBe('Protected 25.0% +1');
  });

  it('keeps an overlap beside a status', () => {
    const labels = listBadges({ status: 'historical' }).map(({ label }) => label);
    expect(labels).toEqual(['Historical', 'Protected 25.0%']);
  });
});

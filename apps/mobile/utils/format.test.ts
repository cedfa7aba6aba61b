import fc from 'fast-check';

import {
  formatArea,
  formatBearing,
  formatDate,
  formatOverlapPercent,
  formatRoundedArea,
  formatTareas,
} from './format';

describe('areas', () => {
  it('groups thousands with commas and keeps two decimals', () => {
    expect(formatArea(1234567.5)).toBe('1,234,567.50 m²');
  });

  it.each([
    [250.2, '250 m²'],
    [0.6, '0.6 m²'],
    [5, '5 m²'],
  ])('rounds %d to %s', (areaM2, expected) => {
    expect(formatRoundedArea(areaM2)).toBe(expected);
  });

  it.each([
    [1000, '1.59'],
    [2, '<0.01'],
  ])('converts %d m² to %s tareas', (areaM2, expected) => {
    expect(formatTareas(areaM2)).toBe(expected);
  });

  it('never shows an overlap as 0.0%', () => {
    expect(formatOverlapPercent(0)).toBe('<0.1%');
  });
});

describe('formatBearing', () => {
  it.each([
    [45.1167, "N 45°07' E"],
    [147.55, "S 32°27' E"],
    [251.1, "S 71°06' W"],
    [341.1, "N 18°54' W"],
    [29.9999, "N 30°00' E"],
    [359.9999, "N 00°00' E"],
  ])('formats azimuth %d as %s', (bearingDeg, expected) => {
    expect(formatBearing(bearingDeg, 'en')).toBe(expected);
  });

  it('writes west as O in Spanish', () => {
    expect(formatBearing(300, 'es')).toBe("N 60°00' O");
  });

  it('stays within half a minute of any azimuth', () => {
    const property = fc.property(fc.double({ min: 0, max: 360, noNaN: true }), (bearingDeg) => {
      const [, northSouth, degrees, minutes, eastWest] = /(.) (\d+)°(\d+)' (.)/.exec(
        formatBearing(bearingDeg, 'en'),
      );
      const angleDeg = Number(degrees) + Number(minutes) / 60;
      const azimuthDeg = {
        NE: angleDeg,
        SE: 180 - angleDeg,
        SW: 180 + angleDeg,
        NW: 360 - angleDeg,
      }[northSouth + eastWest];
      const errorDeg = Math.abs(azimuthDeg - bearingDeg);
      expect(Math.min(errorDeg, 360 - errorDeg)).toBeLessThan(0.501 / 60);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('formatDate', () => {
  it('keeps a date without a time on its day', () => {
    expect(formatDate('2018-06-15', 'es')).toBe('15 jun 2018');
  });

  it('shows a timestamp in Dominican time', () => {
    expect(formatDate('2027-02-01T03:30:00.123456Z', 'en', 'dateTime')).toBe('Jan 31, 2027, 23:30');
  });
});

import fc from 'fast-check';
import geohash from 'ngeohash';

import {
  convertUtmToWgs84,
  convertWgs84ToUtm,
  parseCoordinates,
  parseDesignation,
  parseMapLink,
  parseUtm,
  parseUtmFields,
  PLACES,
} from '.';
import { getDistanceM } from './distance';

fc.configureGlobal({ seed: 1869, numRuns: 200 });

const points = fc.record({
  lat: fc.integer({ min: 17_410_000, max: 19_990_000 }).map((value) => value / 1e6),
  lon: fc.integer({ min: -72_090_000, max: -68_310_000 }).map((value) => value / 1e6),
});
const utmPoints = fc.record({
  easting: fc.integer({ min: 16_000_000, max: 60_000_000 }).map((value) => value / 100),
  northing: fc.integer({ min: 192_000_000, max: 222_000_000 }).map((value) => value / 100),
});
const messages = fc.constantFrom(
  (text) => text,
  (text) => `  ${text}.\n`,
  (text) =>
    `[18/7/26, 6:41 p. m.] Ana: son 18.25 tareas (${text}), RD$1,250,000. Tel. 809-555-1869`,
);

function formatDms(angle, [degreeMark, minuteMark, secondMark]) {
  const centiseconds = Math.round(Math.abs(angle) * 360_000);
  const minutes = String(Math.floor(centiseconds / 6000) % 60).padStart(2, '0');
  const seconds = ((centiseconds % 6000) / 100).toFixed(2).padStart(5, '0');
  return `${Math.floor(centiseconds / 360_000)}${degreeMark}${minutes}${minuteMark}${seconds}${secondMark}`;
}

function formatDdm(angle) {
  const milliminutes = Math.round(Math.abs(angle) * 60_000);
  return `${Math.floor(milliminutes / 60_000)}° ${((milliminutes % 60_000) / 1000).toFixed(3)}'`;
}

const formatPair = ({ lat, lon }, separator = ',') => lat.toFixed(6) + separator + lon.toFixed(6);

/** Encodes eleven digits in integer arithmetic, independently of the library that decodes them. */
function formatPlusCode({ lat, lon }) {
  const alphabet = '23456789CFGHJMPQRVWX';
  const row = Math.floor((lat + 90) * 8000 * 5);
  const column = Math.floor((lon + 180) * 8000 * 4);
  const pairs = [4, 3, 2, 1, 0].map(
    (power) =>
      alphabet[Math.floor(row / 5 / 20 ** power) % 20] +
      alphabet[Math.floor(column / 4 / 20 ** power) % 20],
  );
  return `${pairs.slice(0, 4).join('')}+${pairs[4]}${alphabet[(row % 5) * 4 + (column % 4)]}`;
}

function expectPointNear(result, expectedPoint, toleranceM) {
  expect(result).toMatchObject({ ok: true });
  expect(getDistanceM(result.value, expectedPoint)).toBeLessThan(toleranceM);
}

it.each([
  ['decimal', 0.01, (point) => formatPair(point, ', ')],
  ['decimal comma', 0.01, (point) => formatPair(point, ', ').replaceAll('.', ',')],
  ['swapped', 0.01, ({ lat, lon }) => `${lon.toFixed(6)},${lat.toFixed(6)},0`],
  ['hemisphere', 0.01, ({ lat, lon }) => `${lat.toFixed(6)}° N, ${(-lon).toFixed(6)}° O`],
  ['labeled', 0.01, ({ lat, lon }) => `Latitud: ${lat.toFixed(6)} Longitud: ${lon.toFixed(6)}`],
  ['DMS', 0.3, ({ lat, lon }) => `${formatDms(lat, '°\'"')}N ${formatDms(lon, '°\'"')}W`],
  ['signed DMS', 0.3, ({ lat, lon }) => `${formatDms(lat, 'º’”')}, -${formatDms(lon, 'º’”')}`],
  ['unmarked DMS', 0.3, ({ lat, lon }) => `N ${formatDms(lat, '   ')}W ${formatDms(lon, '   ')}`],
  ['decimal minutes', 1.5, ({ lat, lon }) => `N${formatDdm(lat)} W0${formatDdm(lon)}`],
  [
    'unmarked decimal minutes',
    1.5,
    ({ lat, lon }) => `N ${formatDdm(lat)} W ${formatDdm(lon)}`.replace(/[°']/g, ''),
  ],
  ['plus code', 3, formatPlusCode],
])('round-trips %s coordinates within %d m', (_name, toleranceM, format) => {
  fc.assert(
    fc.property(points, messages, (point, wrap) =>
      expectPointNear(parseCoordinates(wrap(format(point))), point, toleranceM),
    ),
  );
});

it('round-trips a short plus code near any municipality', () => {
  const municipalities = fc.constantFrom(...PLACES.filter(({ kind }) => kind === 'municipality'));
  const offsets = fc.integer({ min: -50_000, max: 50_000 }).map((value) => value / 1e6);
  fc.assert(
    fc.property(municipalities, offsets, offsets, (place, latOffset, lonOffset) => {
      const point = { lat: place.lat + latOffset, lon: place.lon + lonOffset };
      const text = `${formatPlusCode(point).slice(4)} ${place.name}, ${place.province}`;
      expectPointNear(parseCoordinates(text), point, 3);
    }),
    { numRuns: 600 },
  );
});

it.each([
  [
    'Google place',
    0.01,
    ({ lat, lon }, viewport) =>
      `https://www.google.com/maps/place/Solar/@${viewport},17z/data=!8m2!3d${lat}!4d${lon}`,
  ],
  [
    'Google query',
    0.01,
    (point, viewport) => `https://maps.google.com/?ll=${viewport}&q=${formatPair(point, '%2C')}`,
  ],
  [
    'Google route',
    0.01,
    (point, origin) =>
      `https://www.google.com/maps/dir/${origin}/${formatPair(point)}/@${origin},9z`,
  ],
  ['plus.codes', 3, (point) => `https://plus.codes/${formatPlusCode(point)}`],
  ['Apple', 0.01, (point) => `https://maps.apple.com/place?coordinate=${formatPair(point)}`],
  ['Waze', 0.01, (point) => `https://waze.com/ul?ll=${formatPair(point)}`],
  ['Waze geohash', 3.5, ({ lat, lon }) => `https://waze.com/ul/h${geohash.encode(lat, lon, 9)}`],
  [
    'OpenStreetMap',
    0.01,
    ({ lat, lon }) => `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lon}`,
  ],
  ['Bing', 0.01, (point) => `https://www.bing.com/maps?sp=point.${formatPair(point, '_')}_Solar`],
  ['HERE', 0.01, (point) => `https://share.here.com/l/${formatPair(point)}`],
  ['geo:', 0.01, (point) => `geo:0,0?q=${formatPair(point)}(Solar)`],
])('round-trips %s links within %d m', (_name, toleranceM, format) => {
  fc.assert(
    fc.property(points, points, messages, (point, otherPoint, wrap) =>
      expectPointNear(parseMapLink(wrap(format(point, formatPair(otherPoint)))), point, toleranceM),
    ),
  );
});

it.each(['en-US', 'de-DE', 'fr-FR'])(
  'round-trips UTM pairs in the number format of %s',
  (locale) => {
    const { format } = new Intl.NumberFormat(locale);
    fc.assert(
      fc.property(utmPoints, messages, (point, wrap) => {
        const [easting, northing] = [format(point.easting), format(point.northing)];
        expect(parseUtmFields(easting, northing)).toMatchObject({ value: point });
        expect(parseUtm(wrap(`19Q ${easting} ${northing}`))).toMatchObject({ value: point });
      }),
    );
  },
);

it('round-trips a designation in any grouping', () => {
  fc.assert(
    fc.property(
      fc.stringMatching(/^\d{12}$/),
      fc.constantFrom(2, 3, 4, 6, 12),
      fc.constantFrom(' ', '-'),
      messages,
      (designation, groupLength, separator, wrap) => {
        const text = designation.match(new RegExp(`.{${groupLength}}`, 'g')).join(separator);
        expect(parseDesignation(wrap(text))).toMatchObject({ value: { designation } });
      },
    ),
  );
});

it('round-trips the UTM projection', () => {
  fc.assert(
    fc.property(points, (point) => {
      expect(getDistanceM(convertUtmToWgs84(convertWgs84ToUtm(point)), point)).toBeLessThan(0.001);
    }),
  );
});

it('never accepts two distant points as one', () => {
  fc.assert(
    fc.property(
      points,
      points,
      fc.constantFrom(' ', '\n', '; ', ' y '),
      (first, second, separator) => {
        fc.pre(getDistanceM(first, second) > 3);
        expect(parseCoordinates(formatPair(first) + separator + formatPair(second)).ok).toBe(false);
      },
    ),
  );
});

it('returns a result for arbitrary text', () => {
  const fragments = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 4 }),
    fc.constantFrom(
      ...'0123456789.,-+°\'"%/?&=@!:; NW',
      '18.4861',
      '-69.9312',
      '77FF',
      '2VX3+',
      '%E0',
      '/dir/',
      '!3d',
    ),
    fc.constantFrom(
      'geo:',
      'https://google.com/maps?q=',
      'osm.org/go/',
      'waze.com/ul/h',
      'plus.codes/',
    ),
  );
  fc.assert(
    fc.property(fc.array(fragments, { maxLength: 30, size: 'max' }), (parts) => {
      const text = parts.join('');
      for (const parse of [
        parseCoordinates,
        parseMapLink,
        parseUtm,
        parseDesignation,
        parseUtmFields,
      ]) {
        expect(parse(text, text)).toHaveProperty('ok');
      }
    }),
    { numRuns: 2000 },
  );
});

import { parseUtm, parseUtmFields } from '.';

describe('one string', () => {
  it.each([
    '402720.66 2043771.21',
    '402720.66\t2043771.21\t35.2',
    '402720,66;2043771,21',
    '402720,66,2043771,21',
    '402,720.66, 2,043,771.21',
    '402.720,66 2.043.771,21',
    '402 720.66 2 043 771.21',
    "402,720.66 2'043,771.21",
    '402720.66-2043771.21',
    '(402720.66, 2043771.21)',
    '2,402720.66,2043771.21,35.20,EST',
    '19 402 720.66 2 043 771.21',
    '18 402720.66 2043771.21',
    '19Q 0402720.66 2043771.21',
    '19 Q 402720.66 m E 2043771.21 m N',
    '19N 402720.66mE 2043771.21mN',
    '19q402720.66E2043771.21N',
    'UTM 19 N 402720.66 2043771.21',
    'Zona 19 Norte, Este: 402720.66, Norte: 2043771.21',
    'UTM WGS84 zone 19 Northing 2043771.21 Easting 402720.66',
    'EPSG:32619 402720.66 2043771.21',
    '402720.66 2043771.21 19Q',
    'X = 402720.6600 Y = 2043771.2100 Z = 35.0000',
    'x:402720.66,y:2043771.21,z:35',
    'Y=2043771.21 X=402720.66',
    'E-402720.66 N-2043771.21',
    'Este (X): 402720.66\nNorte (Y): 2043771.21',
    'Coordenada X: 402720.66 Coordenada Y: 2043771.21',
    '12 N 2043771.21 E 402720.66',
    '2043771.21 N, 402720.66 E',
    '402720.66 y 2043771.21',
    'POINT(402720.66 2043771.21)',
    'Ｘ＝４０２７２０．６６　Ｙ＝２０４３７７１．２１',
    '[14/3/26, 9:41 p. m.] Ana: RD$350,000, tel. 809 555 1869, punto 402720.66 2043771.21, son 450,000 al contado',
    'Rumbo 45 S, hito 402720.66 2043771.21',
  ])('reads %j without a correction', (text) => {
    expect(parseUtm(text)).toEqual({
      ok: true,
      value: { easting: 402720.66, northing: 2043771.21, corrections: [] },
    });
  });

  it.each([
    '402720,2043771',
    '402720,2043771,35',
    '402,720,2,043,771',
    '402.720 2.043.771',
    '402 720 2 043 771',
  ])('reads the integers of %j', (text) => {
    expect(parseUtm(text)).toMatchObject({ value: { easting: 402720, northing: 2043771 } });
  });

  it.each(['2043771 402720', '2043771,402720', 'X=2043771 Y=402720', 'N 402720 E 2043771'])(
    'reports that %j is swapped',
    (text) => {
      expect(parseUtm(text)).toMatchObject({
        value: { easting: 402720, northing: 2043771, corrections: ['swapped'] },
      });
    },
  );

  it.each([
    ['', 'utm_format'],
    ['402720', 'utm_format'],
    ['RD$350,000 - 2,000,000', 'utm_format'],
    ['402720 20437x1', 'utm_format'],
    ['vendo a 402,720 y debo 2,043,771', 'utm_format'],
    ['40272 2043771', 'easting_range'],
    ['-402720 2043771', 'easting_range'],
    ['1,402,720.66 2,043,771.21', 'easting_range'],
    ['402720 204377', 'northing_range'],
    ['402720, -2043771', 'northing_range'],
    ['18Q 402720 2043771', 'utm_zone'],
    ['18 N 402720 2043771', 'utm_zone'],
    ['402720 mE 2043771 mS', 'utm_zone'],
    ['19S 402720 2043771', 'utm_zone'],
    ['19K 402720 2043771', 'utm_zone'],
    ['Zona 20, X=402720 Y=2043771', 'utm_zone'],
    ['402720 2043771 huso 19 sur', 'utm_zone'],
    ['402720 2043771 NAD27', 'unsupported_datum'],
    ['EPSG:26719 402720 2043771', 'unsupported_datum'],
    ['402720 2043771\n402750 2043771', 'multiple_points'],
  ])('refuses %j as %s', (text, cause) => {
    expect(parseUtm(text)).toMatchObject({ ok: false, cause });
  });
});

describe('two fields', () => {
  it.each([
    ['402720,661', '2043771,215'],
    ['402,720.661', '2,043,771.215'],
    ['402\u202f720,661', '2\u00a0043\u00a0771,215'],
    [' E 402720.661 ', 'N 2043771.215'],
    ['X=402720.661,', 'Y=2043771.215.'],
    ['Este: 402720.661 m', 'Norte: 2043771.215 metros'],
    ['19Q 402720.661mE', '2043771.215mN'],
  ])('reads %j and %j', (eastingText, northingText) => {
    expect(parseUtmFields(eastingText, northingText)).toMatchObject({
      value: { easting: 402720.661, northing: 2043771.215 },
    });
  });

  it.each([
    ['160000', '1920000'],
    ['600000', '2220000'],
  ])('accepts the limits %s and %s', (eastingText, northingText) => {
    expect(parseUtmFields(eastingText, northingText).ok).toBe(true);
  });

  it.each([
    ['', '2043771', 'easting_format'],
    ['4e5', '2043771', 'easting_format'],
    ['40,27,20', '2043771', 'easting_format'],
    ['402720 ft', '2043771', 'easting_format'],
    ['402720', '2043771 5', 'northing_format'],
    ['159999.99', '2043771', 'easting_range'],
    ['-402720', '2043771', 'easting_range'],
    ['402,720,661', '2043771', 'easting_range'],
    ['402720', '2220000.01', 'northing_range'],
    ['18Q 402720', '2043771', 'utm_zone'],
  ])('refuses %j and %j as %s', (eastingText, northingText, cause) => {
    expect(parseUtmFields(eastingText, northingText)).toMatchObject({ ok: false, cause });
  });
});

import { parseCoordinates } from '.';

const near = (lat, lon) => ({ lat: expect.closeTo(lat, 5), lon: expect.closeTo(lon, 5) });

describe('decimal degrees', () => {
  it.each([
    '18.486123,-69.931234',
    '18.486123 -69.931234',
    '18.486123-69.931234',
    '18.486123 / -69.931234',
    '18.486123 | -69.931234',
    '18.486123;-69.931234.',
    '18.486123\r\n-69.931234',
    '18.486123 y -69.931234',
    '18.486123, - 69.931234',
    '+18.486123-069.931234/',
    '18.486123,+-69.931234',
    '18,486123,-69,931234',
    '18,486123 -69,931234',
    '18.486123°, -69.931234°',
    '[18.486123, -69.931234]',
    '"18.486123","-69.931234"',
    "'18.486123', '-69.931234'",
    '*18.486123, -69.931234*',
    '_18.486123, -69.931234_',
    '18.486123, –69.931234',
    '18.486123\u202f\u2014\u200b69.931234',
    '１８．４８６１２３，－６９．９３１２３４',
    '@18.486123,-69.931234,17z',
    '7,18.486123,-69.931234',
    '18.486123, -69.931234, 18.5',
    '18.486123, -69.931234 (±5 m)',
    '18.486123N69.931234W',
    'N18.486123W69.931234',
    '18.486123 n, 69.931234 w',
    '18.486123 N, -69.931234 W',
    '18.486123, 69.931234 O',
    '18.486123 Norte 69.931234 Oeste',
    'North 18.486123 West 69.931234',
    'N: 18.486123 O: 69.931234',
    '69.931234 W, 18.486123 N',
    'W69.931234 N18.486123',
    'lat=18.486123&lng=-69.931234',
    'LAT 18.486123 LONG -69.931234',
    'Lat. 18.486123, Lon. -69.931234',
    'Lat/Lon: 18.486123, -69.931234',
    'Longitude: -69.931234\nLatitude: 18.486123',
    'Latitud Norte: 18.486123 Longitud Oeste: 69.931234',
    'Latitud (N): 18,486123; Longitud (O): 69,931234',
    'la latitud es 18.486123 y la longitud es -69.931234',
    '{"latitude": 18.486123, "altitude": 45, "longitude": -69.931234}',
    '18.486123 de latitud norte y 69.931234 de longitud oeste',
    '-69.931234 lon, 18.486123 lat',
    'Coordenadas—18.486123, -69.931234',
    'Mide 450.1234 x 120.5678 y queda en 18.486123, -69.931234',
    'Manzana N 5, E 7, en 18.486123, -69.931234',
    'Ubicación - 18.486123, -69.931234',
    '- Lat: 18.486123\n- Lon: -69.931234',
    'Santo Domingo Este 18.486123, -69.931234',
    'Santo Domingo Este 18.486123 N, 69.931234 W',
    'zona sur: 18.486123, -69.931234',
    '18.486123, -69.931234 este es el solar',
    'N 18.486123 W 69.931234 este es el solar',
    'Solar 18 18.486123, -69.931234',
    'km 69 18.486123, -69.931234',
    'Son 18.25 tareas a 69.50 el metro: 18.486123, -69.931234',
    'RD$18,500 - 70,000 en 18.486123, -69.931234',
    'Tel. 809-555-1869, +1 829 555 1870. 18.486123, -69.931234',
    '[18/7/26 18:28:20] Ana: 18.486123, -69.931234',
    '14-03-26 18:41:05 18.486123, -69.931234',
    '18.486123, -69.931234 https://inmuebles.example/18.1111,-70.2222',
    '18.486123, -69.931234 (18°29\'10.0"N 69°55\'52.4"W)',
    '18.486123, -69.931234 WGS84',
  ])('reads %j without a correction', (text) => {
    expect(parseCoordinates(text)).toMatchObject({
      value: { ...near(18.486123, -69.931234), corrections: [], approximation: null },
    });
  });

  it.each([
    ['-69.931234 18.486123', ['swapped']],
    ['POINT(-69.931234 18.486123)', ['swapped']],
    ['-69.931234,18.486123,70.5', ['swapped']],
    ['Lat: -69.931234 Lon: 18.486123', ['swapped']],
    ['18,486123,69,931234', ['missing_minus']],
    ['18.486123 N, 69.931234', ['missing_minus']],
    ['69.931234, 18.486123', ['swapped', 'missing_minus']],
  ])('corrects %j and reports %j', (text, corrections) => {
    expect(parseCoordinates(text)).toMatchObject({
      value: { ...near(18.486123, -69.931234), corrections },
    });
  });
});

describe('degrees, minutes and seconds', () => {
  it.each([
    '18°29\'10.5"N69°55\'52.5"W',
    '18°29′10.5″N, 69°55′52.5″W',
    '18˚29´10.5´´N 69˚55´52.5´´O',
    "18°29'10.5N 69°55'52.5W",
    "18°29'10.5' N 69°55'52.5' W",
    '18 ° 29 \' 10.5 " N 69 ° 55 \' 52.5 " W',
    '18° 29 10.5 N 69° 55 52.5 W',
    '18o29\'10.5"N 69o55\'52.5"W',
    '18*29\'10.5"N 69*55\'52.5"W',
    '18°29\'10".5 N 69°55\'52".5 W',
    'N18°29\'10,5" O069°55\'52,5"',
    '18°29\'10.5" Norte, 69°55\'52.5" Oeste',
    '69°55\'52.5"W 18°29\'10.5"N',
    '18d29m10.5sN 69d55m52.5sW',
    '18d 29m 10.5s, -69d 55m 52.5s',
    '18 deg 29\' 10.50" N, 69 deg 55\' 52.50" W',
    '18 grados 29 minutos 10.5 segundos norte, 69 grados 55 minutos 52.5 segundos oeste',
    'Latitud: 18° 29\' 10.5" N\nLongitud: 69° 55\' 52.5" O',
    '18 29 10.5 N 69 55 52.5 W',
    '18 29 10,5 -69 55 52,5',
    'Solar 14 N 18 29 10.5 W 69 55 52.5',
    '18:29:10.5N 69:55:52.5W',
    '18-29-10.5N 069-55-52.5W',
    '182910.5N 0695552.5W',
    "18°29.175'N 69°55.875'W",
    "N 18° 29,175', O 69° 55,875'",
    'N18 29.175 W69 55.875',
    'N 18°29.175 W 069°55.875',
    '18 29.175, -69 55.875',
    '18°29\'10.5"N -69.93125',
  ])('reads %j', (text) => {
    expect(parseCoordinates(text)).toMatchObject({
      value: { ...near(18.48625, -69.93125), corrections: [] },
    });
  });
});

describe('plus codes', () => {
  it.each([
    '77FF2VX3+7Q',
    '77ff2vx3+7q',
    'FF2VX3+7Q',
    'Plus code: 77FF2VX3+7Q.',
    '2VX3+7Q, COTUI, República Dominicana',
    '2VX3+7Q Cotuí 43000, Sánchez Ramírez',
    '2VX3+7Q, Calle Duarte, Cotuí',
    '2VX3+7Q Cotuí\nllámame',
    '2VX3+7Q, Av. Independencia\nCotuí',
    'Cotuí, 2VX3+7Q',
  ])('reads %j', (text) => {
    expect(parseCoordinates(text)).toMatchObject({ value: near(19.0481875, -70.1455625) });
  });

  it('reads the eleventh digit of a short code', () => {
    expect(parseCoordinates('2VX3+7Q2 Cotuí')).toMatchObject({
      value: near(19.0481375, -70.1456094),
    });
  });
});

describe('precision', () => {
  it.each(['18.486, -69.931', '18.486123, -69.93', "18°29'N 69°55'W", '18.5, -70', '77FF2VX3+'])(
    'marks %j as approximate',
    (text) => {
      expect(parseCoordinates(text)).toMatchObject({ value: { approximation: 'low_precision' } });
    },
  );

  it.each(['18.4861, -69.9312', '18°29\'10"N 69°55\'52"W'])('treats %j as exact', (text) => {
    expect(parseCoordinates(text)).toMatchObject({ value: { approximation: null } });
  });
});

it.each([
  ['', 'coordinate_format'],
  [`18°29'10"N 69°55'520"W`, 'coordinate_format'],
  [`18°29'10"N 69°55.5'52"W`, 'coordinate_format'],
  ['Lote 18, 69', 'coordinate_format'],
  ['entre 18.50 y 70.25 tareas', 'coordinate_format'],
  ['precio 18.50-70.25', 'coordinate_format'],
  ['18.486.123, -69.931.234', 'coordinate_format'],
  ['18.48 6123, -69.931234', 'coordinate_format'],
  ['18.486123, -69.9312l4', 'coordinate_format'],
  ['18.486123 tareas y debe -69.931234', 'coordinate_format'],
  ['https://www.google.com/maps/@18.486123,-69.931234,17z', 'coordinate_format'],
  ['18°29\'60.0"N 69°55\'52.5"W', 'sexagesimal_overflow'],
  ['N 18 29 10.5 W 69 75 52.5', 'sexagesimal_overflow'],
  ["N18° 61.5' W69° 55.8'", 'sexagesimal_overflow'],
  ['-18.486123, -69.931234', 'wrong_hemisphere'],
  ['-18.486123, 69.931234', 'wrong_hemisphere'],
  ['18.486123, +69.931234', 'wrong_hemisphere'],
  ['18.486123 N, 69.931234 E', 'wrong_hemisphere'],
  ['18.486123, 69.931234 este', 'wrong_hemisphere'],
  ['18.486123 latitud norte, 69.931234 longitud este', 'wrong_hemisphere'],
  ['S 18.486123, -69.931234', 'wrong_hemisphere'],
  ['18.486123 sur, 69.931234 oeste', 'wrong_hemisphere'],
  ['Latitud Sur: 18.486123 Longitud: -69.931234', 'wrong_hemisphere'],
  ['18°29\'10.5"s 69°55\'52.5"w', 'wrong_hemisphere'],
  ["18°29'10.5S 69°55'52.5W", 'wrong_hemisphere'],
  ['18.486123 W, 69.931234 N', 'wrong_hemisphere'],
  ['40.416775, -3.703790', 'outside_country'],
  ['17.3999, -69.9312', 'outside_country'],
  ['N 25 47 36 W 80 14 29', 'outside_country'],
  ['8FVC9G8F+6X', 'outside_country'],
  ['18.486123, -69.931234\n18.486523, -69.931234', 'multiple_points'],
  ['de 18.486123, -69.931234 a 19.451234, -70.691234', 'multiple_points'],
  ['18.486123, -69.931234 o 25.793412, -80.241577', 'multiple_points'],
  ['18.486123, -69.931234 77FF2VX3+7Q', 'multiple_points'],
  ['18.486123, -69.931234 (NAD 27)', 'unsupported_datum'],
  ['2VX3+7Q', 'plus_code_locality'],
  ['2VX3+7Q Macondo', 'plus_code_locality'],
  ['2VX3+7Q, Calle Sánchez', 'plus_code_locality'],
  ['2VX3+7Q Cotuí, Higüey', 'plus_code_locality'],
  ['Castillo: 2VX3+7Q', 'plus_code_locality'],
  ['RQ8M+X2 San Juan, Puerto Rico', 'plus_code_locality'],
  [`18.486123, -69.931234${' '.repeat(4000)}`, 'too_long'],
])('refuses %j as %s', (text, cause) => {
  expect(parseCoordinates(text)).toMatchObject({ ok: false, cause });
});

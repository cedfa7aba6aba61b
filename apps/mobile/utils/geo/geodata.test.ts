import {
  buildPlaceIndex,
  convertUtmToWgs84,
  findNearestPlace,
  isNearLand,
  PLACES,
  suggestPlaces,
} from '.';

describe('isNearLand', () => {
  it.each([
    ['Santiago', 19.4517, -70.697],
    ['Saona Island', 18.155, -68.7],
    ['Cayo Levantado', 19.166, -69.274],
    ['the water off the Malecón', 18.4595, -69.895],
  ])('includes %s', (_name, lat, lon) => {
    expect(isNearLand({ lat, lon })).toBe(true);
  });

  it.each([
    ['the Caribbean Sea', 18.2, -69.9],
    ['Samaná Bay', 19.13, -69.4],
    ['Haiti', 19.15, -72.01],
  ])('excludes %s', (_name, lat, lon) => {
    expect(isNearLand({ lat, lon })).toBe(false);
  });
});

describe('gazetteer', () => {
  it.each([
    ['province', 32],
    ['municipality', 155],
  ])('lists every %s', (kind, expectedCount) => {
    expect(PLACES.filter((place) => place.kind === kind)).toHaveLength(expectedCount);
  });

  it('has every place on land', () => {
    expect(PLACES.filter((place) => !isNearLand(place))).toEqual([]);
  });

  it('names the city, not a neighborhood, as the nearest place', () => {
    const point = convertUtmToWgs84({ easting: 402000, northing: 2042000 });
    expect(findNearestPlace(point).name).toBe('Santo Domingo');
  });
});

describe('suggestPlaces', () => {
  const index = buildPlaceIndex(PLACES);

  it.each([
    ['HIGUEY', 'Higüey'],
    ['  samana ', 'Samaná'],
    ['macoris pedro', 'San Pedro de Macorís'],
    ['terrenas', 'Las Terrenas'],
    ['navarrete', 'Bisonó'],
    ['montecristi', 'Monte Cristi'],
    ['Punta Cana, La Altagracia', 'Punta Cana'],
    ['bani', 'Baní'],
    ['santiago', 'Santiago de los Caballeros'],
  ])('ranks first for %j: %s', (query, expectedName) => {
    expect(suggestPlaces(index, query)[0].name).toBe(expectedName);
  });

  it('tells namesakes apart by province', () => {
    expect(suggestPlaces(index, 'guayabal independencia')).toMatchObject([
      { province: 'Independencia' },
    ]);
  });

  it.each(['', ' , ', 'macondo', '(.*'])('suggests nothing for %j', (query) => {
    expect(suggestPlaces(index, query)).toEqual([]);
  });
});

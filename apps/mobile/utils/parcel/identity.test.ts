import { formatPlaceName, getParcelLocation } from './identity';

it.each([
  ['SANTO DOMINGO DE GUZMÁN', 'Santo Domingo de Guzmán'],
  ['LA ALTAGRACIA', 'La Altagracia'],
  ['KM 9, AUT. DUARTE', 'KM 9, AUT. DUARTE'],
])('formats the place name %s as %s', (name, expected) => {
  expect(formatPlaceName(name)).toBe(expected);
});

it('names a municipality once when its province has the same name', () => {
  expect(getParcelLocation({ municipality: 'AZUA', province: 'AZUA' })).toBe('Azua');
});

it('has no location when the source publishes none', () => {
  expect(getParcelLocation({ municipality: null, province: null })).toBeNull();
});

import { getShortLocation } from './location';

it.each([
  ['HIGÜEY', 'LA ALTAGRACIA', 'Higüey, La Altagracia'],
  ['SANTO DOMINGO DE GUZMÁN', 'DISTRITO NACIONAL', 'Santo Domingo de Guzmán'],
  [null, 'SAMANÁ', 'Samaná'],
  [null, null, null],
])('shortens municipality=%s, province=%s', (municipality, province, expectedLocation) => {
  expect(getShortLocation({ municipality, province })).toBe(expectedLocation);
});

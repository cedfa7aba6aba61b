import { parseCoordinates, parseDesignation, parseMapLink, parseUtm, parseUtmFields } from '.';
import inputCases from './input-cases.test.json';

const PARSERS = {
  coords: parseCoordinates,
  link: parseMapLink,
  designation: parseDesignation,
  utm: (input) =>
    typeof input === 'string' ? parseUtm(input) : parseUtmFields(input.easting, input.northing),
};

function buildExpectedResult({ error, lat, lon, easting, northing, designation }) {
  if (error) {
    return { ok: false, error };
  }
  if (designation) {
    return { ok: true, value: { designation } };
  }
  const value = lat
    ? { lat: expect.closeTo(lat, 5), lon: expect.closeTo(lon, 5) }
    : { easting: expect.closeTo(easting, 2), northing: expect.closeTo(northing, 2) };
  return { ok: true, value };
}

it.each(inputCases)('$id: $form', ({ method, input, expected }) => {
  expect(PARSERS[method](input)).toMatchObject(buildExpectedResult(expected));
});

import { EMPTY_FORM, routeText, setFieldText } from './form';
import { interpretForm } from './interpretation';

const interpretUtm = (easting, northing) =>
  interpretForm({
    ...EMPTY_FORM,
    method: 'utm',
    texts: { ...EMPTY_FORM.texts, easting, northing },
  });

it('refuses a point in the sea inside the bounding box', () => {
  expect(interpretForm(setFieldText(EMPTY_FORM, 'coords', '18.2000, -69.9000'))).toMatchObject({
    cause: 'outside_country',
  });
});

it('waits for the second UTM field', () => {
  expect(interpretUtm('402000', '')).toEqual({ status: 'incomplete' });
});

it.each([
  ['40200', '2042000', 'easting'],
  ['402000', '204200', 'northing'],
  ['402000', '20x', 'northing'],
  ['402000', '18Q 2042000', 'northing'],
  ['402000 2042000 NAD27', '', 'easting'],
])('blames the right field for %j and %j', (easting, northing, field) => {
  expect(interpretUtm(easting, northing)).toMatchObject({ status: 'invalid', field });
});

it('reports the swap of a pasted UTM pair', () => {
  expect(interpretForm(routeText(EMPTY_FORM, 'easting', '2042000 402000'))).toMatchObject({
    corrections: ['swapped'],
  });
});

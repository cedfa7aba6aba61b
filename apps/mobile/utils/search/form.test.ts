import { EMPTY_FORM, isKeystroke, routeText, setFieldText } from './form';

describe('routeText', () => {
  it.each([
    ['designation', '18.4861, -69.9312', 'coords'],
    ['link', '18.4861, -69.9312', 'coords'],
    ['easting', '18.4861, -69.9312', 'coords'],
    ['coords', 'https://maps.app.goo.gl/aB3', 'link'],
    ['coords', 'https://maps.apple.com/?q=Moca', 'link'],
    ['coords', '19.4512, -70.6912 https://maps.google.com/?q=18.4861,-69.9312', 'link'],
    ['link', '18.4861, -69.9312 https://inmuebles.example/solar', 'coords'],
    ['coords', '4012 3456 7890', 'designation'],
    ['coords', 'Parcela 214-B, D.C. 6', 'designation'],
    ['designation', '402000 2042000', 'utm'],
    ['coords', '18Q 402000 2042000', 'utm'],
  ])('sends %s text %j to the %s tab', (field, text, expectedMethod) => {
    expect(routeText(EMPTY_FORM, field, text).method).toBe(expectedMethod);
  });

  it.each([
    ['coords', 'hola'],
    ['link', 'hola'],
    ['designation', '40123456789'],
    ['designation', '4012 3456 789'],
    ['designation', '401234 56789'],
    ['designation', '401 234'],
    ['designation', '40 12 34 56 78 9'],
    ['designation', '40-12-34-56-78-90-1'],
    ['designation', '401234567890 en 18.4861, -69.9312'],
    ['easting', '402,720'],
    ['easting', '402 720'],
    ['easting', '402,720.66 m E'],
    ['northing', '2 043 771.21'],
    ['northing', '2,043,771'],
    ['northing', '2 04'],
  ])('leaves %s text %j in its field', (field, text) => {
    expect(routeText(EMPTY_FORM, field, text).texts).toEqual({
      ...EMPTY_FORM.texts,
      [field]: text,
    });
  });

  it('splits a UTM pair over both fields', () => {
    expect(routeText(EMPTY_FORM, 'northing', 'X=402,720.66 Y=2,043,771.21').texts).toMatchObject({
      easting: '402720.66',
      northing: '2043771.21',
    });
  });

  it('keeps the text of the field that a paste leaves', () => {
    const form = setFieldText(EMPTY_FORM, 'coords', '18.4861, -69.9312');
    expect(routeText(form, 'coords', '401234567890').texts.coords).toBe('18.4861, -69.9312');
  });
});

it.each([
  ['', '1', true],
  ['18.46', '18.486', true],
  ['18.486', '18.6', true],
  ['18.486', '', true],
  ['', '18', false],
  ['18.4861, -69.9312', '401234567890', false],
])('isKeystroke from %j to %j is %s', (previousText, text, expected) => {
  expect(isKeystroke(previousText, text)).toBe(expected);
});

import { parseDesignation } from './designation';

it.each([
  '\t314404388796\n',
  '3144-0438-8796',
  '31 44 04 38 87 96',
  '3144043 - 88796',
  '314404–388796',
  '314.404.388.796',
  '３１４４０４３８８７９６',
  '"314404388796".',
  '*314404388796*',
  'DC314404388796',
  'Designación catastral No. 314404388796',
  'Posicional: 3144 0438 8796',
  'Posicional: 3144043-88796.',
  'Parcela 314404388796, D.C. 6, matrícula 0100123456',
  'Expediente núm. 663201801234, designación 314404388796',
  '[14/3/26, 9:41] +584121234567: solar 5 314404388796: llámame al 809-555-1869',
  '314404388796, repito 314404388796',
])('reads %j', (text) => {
  expect(parseDesignation(text)).toEqual({
    ok: true,
    value: { designation: '314404388796', unit: null },
  });
});

it.each([
  ['314404388796:0101', '0101'],
  ['3144 0438 8796 : A-1', 'A-1'],
  ['314404388796 : Local 2', '2'],
  ['314404388796:PH', 'PH'],
  ['314404388796-B-302', 'B-302'],
  ['314404388796, Apto. 3B', '3B'],
  ['Inmueble 314404388796 : B-302, Santiago', 'B-302'],
])('reports the unit of %j', (text, unit) => {
  expect(parseDesignation(text)).toEqual({
    ok: true,
    value: { designation: '314404388796', unit },
  });
});

it('keeps leading zeros', () => {
  expect(parseDesignation('001234567890')).toMatchObject({
    value: { designation: '001234567890' },
  });
});

it.each([
  ['', 'digit_count'],
  ['3144043887961', 'digit_count'],
  ['314404388796 1', 'digit_count'],
  ['3144 0438 8796 1', 'digit_count'],
  ['Posicional 3144 0438 8796 1', 'digit_count'],
  ['31440438879O', 'digit_count'],
  ['31440438879:1', 'digit_count'],
  ['Parcela 31440438879', 'digit_count'],
  ['llama al 809-555-1869 12 veces', 'digit_count'],
  ['19.119780000123, -70.635979', 'digit_count'],
  ['https://inmuebles.example/314404388796', 'digit_count'],
  ['Parcela 214-B, D.C. 6', 'law_1542_name'],
  ['parcela no. 12 del distrito catastral núm. 3', 'law_1542_name'],
  ['Solar 5, Manzana 1869', 'law_1542_name'],
  ['214-B DC 06', 'law_1542_name'],
  ['314404388796 407725737425', 'multiple_designations'],
  ['entre 314404388796 y 407725737425', 'multiple_designations'],
])('refuses %j as %s', (text, cause) => {
  expect(parseDesignation(text)).toMatchObject({ ok: false, error: 'invalid_format', cause });
});

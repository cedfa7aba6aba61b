import { escapeDxfText } from './dxf-drawing';

it.each([
  ['a line break, which would start a new group code', 'a\n0\nEOF', 'a 0 EOF'],
  ['a caret code', 'a^Jb', 'a^ Jb'],
  ['a percent code', '%%u', '%%%%%%u'],
  ['a Unicode code', '\\U+0041', '\\U+005CU+0041'],
])('escapes %s', (_, text, expectedText) => {
  expect(escapeDxfText(text)).toBe(expectedText);
});

it('leaves a single percent sign and a plain backslash', () => {
  expect(escapeDxfText('25.0% a\\b')).toBe('25.0% a\\b');
});

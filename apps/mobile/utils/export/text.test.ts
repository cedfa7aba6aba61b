import fc from 'fast-check';

import { MARKUP_TEXT } from '@/testing/shapes';

import { escapeMarkup, toSingleLine, wrapText } from './text';

const countCharacters = (text) => Array.from(text).length;

it.each([
  ['a line break', 'a\r\nb'],
  ['a control character', 'a\u0000b'],
  ['a line separator', 'a\u2028b'],
  ['an unpaired surrogate', 'a\uD800b'],
  ['a direction override', 'a\u202Eb'],
])('replaces %s with a space', (_, text) => {
  expect(toSingleLine(text)).toBe('a b');
});

it('keeps accents and characters outside the basic plane', () => {
  expect(toSingleLine('Higüey 🌴')).toBe('Higüey 🌴');
});

it('escapes markup', () => {
  expect(escapeMarkup(`"${MARKUP_TEXT}"`)).toBe('&quot;PEÑA &amp; &lt;B&gt;HIGÜEY&lt;/B&gt;&quot;');
});

describe('wrapText', () => {
  const inputs = [
    fc.string({ unit: fc.constantFrom('a', 'ñ', '🌴', ' '), maxLength: 80 }),
    fc.integer({ min: 1, max: 20 }),
  ];

  it('breaks between words', () => {
    expect(wrapText('uno dos tres', 8, countCharacters)).toEqual(['uno dos', 'tres']);
  });

  it('never exceeds maxWidth', () => {
    fc.assert(
      fc.property(...inputs, (text, maxWidth) =>
        wrapText(text, maxWidth, countCharacters).every(
          (line) => countCharacters(line) <= maxWidth,
        ),
      ),
      { seed: 19 },
    );
  });

  it('loses nothing but spaces', () => {
    fc.assert(
      fc.property(...inputs, (text, maxWidth) => {
        const lines = wrapText(text, maxWidth, countCharacters);
        expect(lines.join('').replaceAll(' ', '')).toBe(text.replaceAll(' ', ''));
      }),
      { seed: 19 },
    );
  });
});

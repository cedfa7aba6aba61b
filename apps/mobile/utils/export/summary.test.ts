import { getLocale } from '@/i18n';
import { createParcel } from '@/testing/fixtures';
import { createSubject, MARKUP_TEXT } from '@/testing/shapes';

import { buildSummary } from './summary';

function buildLines(overrides = {}) {
  return buildSummary(createSubject({ parcel: createParcel(overrides) }), getLocale('es')).split(
    '\n',
  );
}

it('starts with the identity and the area', () => {
  expect(buildLines().slice(0, 3)).toEqual([
    'Lindero · 401234567890',
    'Ley 108-05 · Santo Domingo de Guzmán, Distrito Nacional',
    'Área oficial: 1,000.00 m² (1.59 tareas)',
  ]);
});

it('links to the interior point on a line of its own', () => {
  expect(buildLines({ interiorPoint: { lat: 18.5, lon: -69.9 } })).toContain(
    'https://www.google.com/maps/search/?api=1&query=18.5000000%2C-69.9000000',
  );
});

it('keeps source text on its line', () => {
  expect(buildLines({ municipality: `${MARKUP_TEXT}\nSin solape`, province: null })[1]).toBe(
    `Ley 108-05 · ${MARKUP_TEXT} Sin solape`,
  );
});

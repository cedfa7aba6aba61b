import { hasAreaMismatch } from './measurements';

it.each([
  [1000, 1050, false],
  [1000, 1050.1, true],
  [1000, 949.9, true],
  [null, 500, false],
])(
  'compares official %s with drawn %d: mismatch is %s',
  (officialAreaM2, computedAreaM2, expected) => {
    expect(hasAreaMismatch({ officialAreaM2, computedAreaM2 })).toBe(expected);
  },
);

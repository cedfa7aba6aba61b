import { createParcel } from '@/testing/fixtures';

import { getFileName, getFileStem } from './formats';

it.each([
  [{}, 'Lindero-401234567890.dxf'],
  [{ designation: null }, 'Lindero-110-REF-7.dxf'],
  [{ designation: null, parcelNumber: '../a/b:"c"' }, 'Lindero-a-b-c.dxf'],
  [{ designation: null, parcelNumber: '///' }, 'Lindero-parcel-1.dxf'],
  [{ designation: null, parcelNumber: null }, 'Lindero-parcel-1.dxf'],
  [{ designation: null, parcelNumber: '7'.repeat(300) }, `Lindero-${'7'.repeat(40)}.dxf`],
])('names the file of parcel %#', (overrides, expectedName) => {
  expect(getFileName(getFileStem(createParcel(overrides)), 'dxf')).toBe(expectedName);
});

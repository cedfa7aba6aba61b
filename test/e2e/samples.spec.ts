import { EMPTY_POINTS, expect, SAMPLES, test } from '../support';

test('each listed sample point opens the parcel with the listed designation', async ({ user }) => {
  await user.grantPlan('professional');
  for (const [name, sample] of Object.entries(SAMPLES)) {
    const { parcel } = await user.lookUp(sample);
    expect(parcel?.designation, name).toBe(sample.designation);
  }
});

test('each listed empty point has no parcel', async ({ user }) => {
  for (const [name, point] of Object.entries(EMPTY_POINTS)) {
    expect((await user.lookUp(point)).parcel, name).toBeNull();
  }
});

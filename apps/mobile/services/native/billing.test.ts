import { Linking, Platform } from 'react-native';

import { storeBilling } from './billing';

describe('storeBilling', () => {
  it('lists the paid plans without prices', async () => {
    expect(await storeBilling.getPlans()).toEqual([
      { plan: 'basic', price: null },
      { plan: 'professional', price: null },
    ]);
  });

  it('returns no receipt for a purchase', async () => {
    expect(await storeBilling.purchase('basic')).toEqual({ status: 'unavailable' });
  });

  it('returns no receipt for a restore', async () => {
    expect(await storeBilling.restore()).toEqual({ status: 'unavailable' });
  });

  it("opens the subscription page of the platform's store", async () => {
    await storeBilling.openManage();

    const expectedHost = Platform.select({ ios: 'apps.apple.com', android: 'play.google.com' });
    expect(new URL(jest.mocked(Linking.openURL).mock.calls[0][0]).host).toBe(expectedHost);
  });
});

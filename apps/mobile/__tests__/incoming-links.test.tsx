import * as Linking from 'expo-linking';
import { act, screen } from 'expo-router/testing-library';
import * as Sharing from 'expo-sharing';
import { AppState } from 'react-native';

import { redirectSystemPath } from '@/app/+native-intent';
import { useNativeIncomingText } from '@/services/native/incoming-share';
import { useSessionStore } from '@/stores/session.store';
import { createAccount, createFakeServices, mockApi, renderApp } from '@/testing';

jest.mock('expo-sharing', () => ({ getSharedPayloads: jest.fn(), clearSharedPayloads: jest.fn() }));

const GEO_URI = 'geo:18.466048,-69.928164';
const PIN_LINK = 'https://maps.google.com/?q=18.466048,-69.928164';

function setSharedPayloads(payloads) {
  jest.mocked(Sharing.getSharedPayloads).mockReturnValue(payloads);
}

function renderWithNativeShares(options = {}) {
  return renderApp({
    services: createFakeServices({ useIncomingText: useNativeIncomingText }),
    ...options,
  });
}

async function signIn() {
  mockApi.onGet('/me').reply(200, createAccount());
  await act(() => useSessionStore.getState().signIn('token'));
}

async function expectLinkField(expectedText) {
  expect(await screen.findByLabelText('Link or message')).toHaveDisplayValue(expectedText);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Linking, 'getLinkingURL').mockReturnValue(null);
  setSharedPayloads([]);
});

describe('links', () => {
  it('prefills Search from the launch URL without a query', async () => {
    jest.mocked(Linking.getLinkingURL).mockReturnValue(GEO_URI);
    await renderApp();
    await expectLinkField(GEO_URI);
    expect(mockApi.history.post).toHaveLength(0);
  });

  it('keeps the launch URL through sign-in', async () => {
    jest
      .mocked(Linking.getLinkingURL)
      .mockReturnValue(`lindero://search?q=${encodeURIComponent(PIN_LINK)}`);
    await renderApp({ account: null });
    await signIn();
    await expectLinkField(PIN_LINK);
  });

  it('opens Search over another screen', async () => {
    const addEventListener = jest.spyOn(Linking, 'addEventListener');
    await renderApp({ url: '/places' });
    await act(async () =>
      addEventListener.mock.calls.forEach(([, listener]) => listener({ url: GEO_URI })),
    );
    await expectLinkField(GEO_URI);
  });

  it.each([
    [GEO_URI, true, '/'],
    ['lindero://expo-sharing', true, '/'],
    ['lindero://search?q=401234567890', false, null],
    ['lindero://search', false, 'lindero://search'],
    ['lindero://plans', true, 'lindero://plans'],
  ])('routes %s with initial=%s to %s', (path, initial, expectedPath) => {
    expect(redirectSystemPath({ path, initial })).toBe(expectedPath);
  });
});

describe('shares', () => {
  it('joins the shared text and link, and ignores files', async () => {
    setSharedPayloads([
      { shareType: 'text', value: 'Solar' },
      { shareType: 'image', value: 'file:///map.png' },
      { shareType: 'url', value: PIN_LINK },
    ]);
    await renderWithNativeShares();
    await expectLinkField(`Solar\n${PIN_LINK}`);
  });

  it('reads a share when the app returns to the foreground', async () => {
    await renderWithNativeShares();
    setSharedPayloads([{ shareType: 'url', value: PIN_LINK }]);
    const changeListeners = jest.mocked(AppState.addEventListener).mock.calls;
    await act(async () => changeListeners.forEach(([, listener]) => listener('active')));
    await expectLinkField(PIN_LINK);
  });

  it('leaves the share with the system until sign-in', async () => {
    setSharedPayloads([{ shareType: 'url', value: PIN_LINK }]);
    await renderWithNativeShares({ account: null });
    expect(Sharing.clearSharedPayloads).not.toHaveBeenCalled();
    await signIn();
    await expectLinkField(PIN_LINK);
    expect(Sharing.clearSharedPayloads).toHaveBeenCalledTimes(1);
  });
});

import 'react-native-gesture-handler/jestSetup';
import '@shopify/flash-list/jestSetup';
import 'expo-router/testing-library';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { i18n } from '@/i18n';

// The two imports above replace these libraries with mocks that render nothing.
jest.dontMock('react-native-reanimated');
jest.dontMock('@shopify/flash-list');

jest.mock('zustand', () => jest.requireActual('./zustand'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true, null],
  isLoaded: () => true,
}));
jest.mock('expo-localization', () => ({ getLocales: jest.fn(() => [{ languageCode: 'en' }]) }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(async () => ({ granted: false, canAskAgain: true })),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));
jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })),
}));

/** A socket that never connects, so that no test opens a real one. */
class IdleWebSocket extends EventTarget {
  send() {}
  close() {}
}
Object.assign(globalThis, { WebSocket: IdleWebSocket });

beforeEach(async () => {
  jest.requireMock('zustand').resetStores();
  await AsyncStorage.clear();
  await i18n.changeLanguage('en');
});

const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@gorhom',
  '@shopify/flash-list',
  'standard-navigation',
];

const shared = {
  roots: ['<rootDir>/apps', '<rootDir>/dev', '<rootDir>/test'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/apps/mobile/$1' },
  transform: { '\\.[jt]sx?$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
};

const createPlatformProject = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/apps/mobile/**/*.test.ts?(x)'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/apps/mobile/utils/'],
  setupFilesAfterEnv: ['<rootDir>/apps/mobile/testing/setup.ts'],
  resolver: 'react-native-worklets/jest/resolver',
  moduleNameMapper: {
    ...shared.moduleNameMapper,
    // Metro bundles these from source; their precompiled files lack worklets.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
    '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src/index.ts',
  },
});

module.exports = {
  // The first screen test of a run compiles every route.
  testTimeout: 120_000,
  projects: [
    {
      ...shared,
      displayName: 'unit',
      testMatch: ['<rootDir>/apps/mobile/utils/**/*.test.ts', '<rootDir>/{dev,test}/**/*.test.ts'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};

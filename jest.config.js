const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@gorhom',
  '@noble',
  '@scure',
  'iconsax',
  'nativewind',
  'react-error-boundary',
  'uuid',
];

const sharedConfig = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/content', '<rootDir>/dev', '<rootDir>/test'],
  setupFiles: ['<rootDir>/test/hermesGlobals.ts', 'react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  moduleNameMapper: {'\\.css$': '<rootDir>/test/emptyStylesheet.ts'},
  transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
};

module.exports = {
  projects: [
    {...sharedConfig, displayName: 'ios'},
    {
      ...sharedConfig,
      displayName: 'android',
      haste: {defaultPlatform: 'android', platforms: ['android', 'ios', 'native']},
      testMatch: ['<rootDir>/test/phone/*.test.tsx'],
    },
  ],
  testTimeout: 60_000,
};

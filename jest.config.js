const preset = require('jest-expo/jest-preset');

// A zone west of UTC whose clocks have skipped midnight exposes any use of the device's zone.
process.env.TZ = 'America/Sao_Paulo';

/** Packages that ship untranspiled or as ES modules. */
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  '@shopify/flash-list',
  '@?expo',
  'color',
  'd3-',
  'internmap',
  'standard-navigation',
];

module.exports = {
  preset: 'jest-expo',
  testMatch: ['**/*.test.{ts,tsx}'],
  testTimeout: 120_000,
  modulePathIgnorePatterns: ['<rootDir>/(dev/)?dist/'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['./tests/support/setup.ts'],
  transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    ...preset.transformIgnorePatterns.slice(1),
  ],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    // Metro also uses this source. The package's CommonJS build crashes Reanimated 4.
    '^react-native-draggable-flatlist$':
      '<rootDir>/node_modules/react-native-draggable-flatlist/src/index.tsx',
  },
};

const preset = require('jest-expo/jest-preset');

/** Packages that ship untranspiled or as ES modules. */
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  '@?expo',
  'color',
  'd3-',
  'internmap',
  'standard-navigation',
];

const babelTransform = [
  'babel-jest',
  { presets: ['expo/internal/babel-preset'], caller: { name: 'metro', platform: 'ios' } },
];

module.exports = {
  preset: 'jest-expo',
  testMatch: ['**/*.test.{ts,tsx}'],
  testTimeout: 60_000,
  modulePathIgnorePatterns: ['/dist/'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['./tests/support/setup.ts'],
  transform: { ...preset.transform, '\\.[jt]sx?$': babelTransform, '\\.mjs$': babelTransform },
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    // Metro also uses this source. The package's CommonJS build crashes Reanimated 4.
    '^react-native-draggable-flatlist$':
      '<rootDir>/node_modules/react-native-draggable-flatlist/src/index.tsx',
  },
};

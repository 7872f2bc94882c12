const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];

/** The directories that each directory may import, besides itself. */
const ALLOWED_IMPORTS = {
  app: ['components', 'hooks', 'store', 'services', 'db', 'domain', 'constants', 'locales'],
  components: ['hooks', 'store', 'services', 'db', 'domain', 'constants', 'locales'],
  hooks: ['store', 'services', 'db', 'domain', 'constants', 'locales'],
  store: ['domain'],
  device: ['services', 'db', 'domain'],
  services: ['db', 'domain'],
  db: ['domain'],
  domain: [],
  constants: [],
  locales: [],
};

const layerConfigs = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => {
  const forbiddenLayers = [...Object.keys(ALLOWED_IMPORTS), 'dev', 'tests'].filter(
    (other) => other !== layer && !allowedLayers.includes(other),
  );
  const patterns = [
    {
      regex: `^(@/|(\\.\\./)+)(${forbiddenLayers.join('|')})(/|$)`,
      message: `${layer}/ may import only: ${allowedLayers.join(', ') || 'itself'}.`,
    },
  ];
  if (layer === 'domain') {
    patterns.push({
      regex: '^(@?react|@?expo)',
      message: 'domain/ imports no React, React Native or Expo.',
    });
  }
  return {
    files: [`${layer}/**`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
});

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'android/', 'ios/', 'screenshots/', 'test-results/']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/no-confusing-void-expression': [
        'error',
        { ignoreVoidReturningFunctions: true, ignoreArrowShorthand: true },
      ],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'dev/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        '__DEV__',
        'document',
        'localStorage',
        'navigator',
        'window',
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks it.' },
        { object: 'Object', property: 'groupBy', message: 'Hermes lacks it.' },
        { object: 'Map', property: 'groupBy', message: 'Hermes lacks it.' },
      ],
    },
  },
  ...layerConfigs,
  {
    files: TEST_FILES,
    extends: [typescriptEslint.configs.disableTypeChecked],
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);

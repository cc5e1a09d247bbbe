const { readdirSync } = require('node:fs');

const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** A layer may import only the layers after it. */
const LAYERS = [
  'navigation',
  'features',
  'vision',
  'canvas',
  'components',
  'store',
  'theme',
  'strings',
  'storage',
  'services',
  'domain',
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((higherLayer) => `./src/${higherLayer}`),
}));

const featureNames = readdirSync('src/features');
const featureZones = featureNames.map((featureName) => ({
  target: `./src/features/${featureName}`,
  from: './src/features',
  except: [featureName, ...featureNames.map((otherName) => `${otherName}/index.ts`)],
  message: 'Import another feature through its index.ts.',
}));

const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { property: 'toBase64' },
  { property: 'throwIfAborted' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  ...['RelativeTimeFormat', 'PluralRules', 'Segmenter', 'ListFormat'].map((property) => ({
    object: 'Intl',
    property,
  })),
];

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'ios', 'android', 'coverage', 'test-results'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      curly: ['error', 'multi-line'],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@{,dev,test}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
          named: true,
        },
      ],
    },
  },
  {
    files: ['{src,dev,bench}/**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true, allowedNames: ['createStyles'] },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-nodejs-modules': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: './src', from: ['./dev', './test', './bench'] },
            ...layerZones,
            ...featureZones,
          ],
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXElement[openingElement.name.name!="Text"] > JSXExpressionContainer > Literal',
          message: 'React Native renders a string only inside Text.',
        },
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_IN_HERMES.map((entry) => ({ ...entry, message: 'Hermes does not have it.' })),
      ],
    },
  },
]);

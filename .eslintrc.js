/** Layers of src/, outermost first. A layer imports only those after it. */
const LAYERS = ['navigation', 'screens', 'hooks', 'sync', 'store', 'services', 'domain', 'models'];
const toPath = directory => `./src/${directory}`;

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: toPath(layer),
  from: LAYERS.slice(0, index + 1).map(toPath),
}));

const MISSING_IN_HERMES = 'Hermes lacks TextDecoder. Convert with the `buffer` package.';

const MISSING_GLOBALS = ['Buffer', 'crypto', 'FinalizationRegistry', 'structuredClone'];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['build/', 'server/', 'vendor/', '*.generated.ts'],
  settings: {'import/resolver': {node: {extensions: ['.js', '.ts', '.tsx']}}},
  rules: {
    'import/order': [
      'error',
      {alphabetize: {order: 'asc', caseInsensitive: true}, 'newlines-between': 'never'},
    ],
    // `void` marks a promise that is deliberately not awaited.
    'no-void': 'off',
    // Colors and sizes that are computed at run time cannot be class names.
    'react-native/no-inline-styles': 'off',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: ['*.test.ts', '*.test.tsx', '*.spec.ts', '*.fault.ts', '*.capture.ts'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': ['error', {allowExpressions: true}],
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: ['src/**', 'index.js'],
      excludedFiles: ['*.test.ts', '*.test.tsx'],
      rules: {
        'import/no-restricted-paths': [
          'error',
          {
            zones: [
              ...layerZones,
              {target: ['./src', './index.js'], from: ['./dev', './test', './e2e']},
              {target: './src/!(platform)/**', from: toPath('platform')},
              {target: toPath('components'), from: LAYERS.slice(0, 6).map(toPath)},
            ],
          },
        ],
        'no-restricted-globals': [
          'error',
          {name: 'TextDecoder', message: MISSING_IN_HERMES},
          ...MISSING_GLOBALS.map(name => ({name, message: 'Hermes lacks this global.'})),
          'document',
          'localStorage',
          'window',
        ],
        'no-restricted-syntax': [
          'error',
          {selector: 'Identifier[name="bytesToUtf8"]', message: MISSING_IN_HERMES},
          {
            selector:
              'MemberExpression[object.name="Intl"][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]',
            message: 'Hermes has only Intl.Collator, Intl.DateTimeFormat and Intl.NumberFormat.',
          },
          {
            selector: 'CallExpression[callee.name="useAnimatedStyle"][arguments.length>1]',
            message: 'Reanimated warns about a dependency list on a phone. Babel infers it.',
          },
          {
            selector:
              'ImportDeclaration[importKind="value"][source.value="iconsax-react-nativejs"]',
            message: 'The package index adds megabytes to the bundle. Use components/Icon.',
          },
          {
            selector: 'ImportDeclaration[importKind="value"][source.value="date-fns"]',
            message: 'Metro bundles the whole package index. Import from date-fns/<function>.',
          },
        ],
      },
    },
    {
      files: ['src/domain/**'],
      rules: {'no-restricted-imports': ['error', 'react', 'react-native']},
    },
    {files: ['*.config.js', 'e2e/**', 'bench/**', 'scripts/**', 'content/**'], env: {node: true}},
  ],
};

// Each layer may import from the layers after it, never from those before it.
const LAYERS = [
  'Navigation',
  'Screens',
  'Components',
  'State',
  'Storage',
  'Device',
  'Translations',
  'Theme',
  'Model',
];

const upwardImports = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((above) => `./src/${above}`),
  message: 'Imports point down the layers: see docs/architecture.md.',
}));

// Node and browsers have these, so only the linter notices their use.
const NOT_ON_PHONES = [
  'Buffer',
  'TextDecoder',
  'document',
  'localStorage',
  'navigator',
  'process',
  'structuredClone',
  'window',
];
const NOT_IN_HERMES = ['toSorted', 'toReversed', 'toSpliced', 'groupBy'];

const TESTS = ['**/*.test.js', '**/__mocks__/**', '**/testing/**', 'jest/**'];

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  plugins: ['import'],
  env: { es2022: true },
  ignorePatterns: ['dist/', 'coverage/', '*.generated.js', '!.*.js'],
  settings: { 'import/ignore': ['node_modules'] },
  rules: {
    // Sample and byte arithmetic needs the bitwise operators.
    'no-bitwise': 'off',
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-restricted-paths': ['error', { zones: upwardImports }],
    'import/named': 'error',
    // A phone throws on text outside a Text, even a space. A browser draws it.
    'react-native/no-raw-text': ['error', { skip: ['Label', 'ChartText'] }],
  },
  overrides: [
    {
      files: ['App.js', 'src/**'],
      excludedFiles: [...TESTS, '*.web.js', '*.node.js'],
      rules: {
        'no-restricted-globals': ['error', ...NOT_ON_PHONES],
        'no-restricted-properties': [
          'error',
          ...NOT_IN_HERMES.map((property) => ({ property })),
        ],
      },
    },
    {
      files: ['src/Model/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          { patterns: ['react', 'react-*', '@react-*'] },
        ],
      },
    },
    {
      files: ['*.web.js', 'web/**', 'e2e/**', 'bench/**'],
      env: { browser: true },
    },
    { files: ['*.node.js', '*.config.js', '.*.js'], env: { node: true } },
    {
      files: ['*.mjs'],
      env: { node: true },
      parserOptions: { ecmaVersion: 'latest', sourceType: 'module' },
    },
    {
      files: TESTS,
      env: { jest: true, node: true },
      // A test may drive its subject through the layers above it.
      rules: { 'import/no-restricted-paths': 'off' },
    },
  ],
};

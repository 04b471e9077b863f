const reactNative = require('@react-native/eslint-config/flat');
const {
  createTypeScriptImportResolver,
} = require('eslint-import-resolver-typescript');
const { importX } = require('eslint-plugin-import-x');
const globals = require('globals');

// A folder may import from its own row and the rows below it.
const LAYERS = [
  ['navigation'],
  ['views'],
  ['viewmodels', 'components'],
  ['store', 'context'],
  ['services', 'documents'],
  ['device', 'ui', 'models', 'i18n', 'config'],
].map(row => row.map(folder => `./src/${folder}`));

const PHONE = ['./src', './native', './App.tsx', './index.js'];
const TOOLING = ['./dev', './test', './bench', './scripts'];

const zones = [
  ...LAYERS.slice(1).map((target, row) => ({
    target,
    from: LAYERS.slice(0, row + 1).flat(),
  })),
  { target: './src/views', from: ['./src/store', './src/services'] },
  { target: [...PHONE, './core', './server'], from: TOOLING },
  { target: [...PHONE, './core'], from: './server' },
  { target: ['./core', './server'], from: PHONE },
  { target: ['./src', './App.tsx'], from: './native' },
  { target: './server/src', from: './server/adapters' },
];

const message = 'Hermes lacks it, though Jest and browsers have it.';

module.exports = [
  {
    ignores: [
      'android',
      'ios',
      'vendor',
      '.dev-data',
      'test-results',
      '**/build',
    ],
  },
  ...reactNative,
  {
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.js', '.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/resolver-next': [createTypeScriptImportResolver()],
      'import-x/ignore': ['node_modules'],
    },
    rules: {
      'import-x/no-restricted-paths': ['error', { zones }],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      'react/react-in-jsx-scope': 'off',
      'no-void': ['error', { allowAsStatement: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**', 'bench/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  {
    files: ['{src,native,core}/**', 'App.tsx', 'index.js'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...['crypto', 'structuredClone', 'TextDecoder'].map(name => ({
          name,
          message,
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'randomUUID'].map(property => ({ property, message })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[regex.flags=/v/]', message },
      ],
    },
  },
  {
    files: ['{server,dev,test,bench,scripts}/**', '*.config.js'],
    languageOptions: { globals: { ...globals.node, ...globals.browser } },
  },
  {
    files: ['test/**/*.test.ts'],
    rules: {
      'jest/expect-expect': [
        'error',
        { assertFunctionNames: ['expect*', 'fc.assert'] },
      ],
    },
  },
];

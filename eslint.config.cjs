const expo = require('eslint-config-expo/flat');
const globals = require('globals');

// Top to bottom. A layer may import from those below it, never from those above.
const layers = [
  ['App.js', 'screens'],
  ['components'],
  ['hooks'],
  ['theme', 'i18n'],
  ['stores'],
  ['services'],
  ['play'],
  ['puzzles'],
  ['engine'],
];
const nodeOnly = ['cli', 'server', 'scripts', 'bench', 'e2e'];
const paths = (names) => names.map((name) => `./${name}`);
const zones = [
  ...layers.slice(1).map((layer, above) => ({ target: paths(layer), from: paths(layers.slice(0, above + 1).flat()) })),
  { target: paths(layers.flat()), from: paths(nodeOnly) },
  { target: paths(['cli', 'server']), from: paths(layers.slice(0, -3).flat()) },
];

const reactRules = expo.flatMap(({ rules = {} }) => Object.keys(rules)).filter((name) => name.startsWith('react'));

module.exports = [
  {
    ignores: ['puzzles/packed/', 'dist/', 'out/', '.expo/', 'test-results/', 'playwright-report/', '**/node_modules/'],
  },
  ...expo,
  {
    rules: {
      'import/named': 'error',
      'import/no-restricted-paths': ['error', { zones }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['play/**', 'puzzles/**', 'engine/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo', 'expo-*', '@react-*'] }] },
  },
  {
    // These cannot import React, and its rules are a third of the time that linting takes.
    files: ['play/**', 'puzzles/**', 'engine/**'],
    rules: Object.fromEntries(reactRules.map((name) => [name, 'off'])),
  },
  {
    files: ['services/**'],
    rules: { 'no-restricted-imports': ['error', { paths: ['react'] }] },
  },
  {
    // A puzzle comes from its seed alone, on every JavaScript engine.
    files: ['puzzles/**', 'engine/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...['random', 'exp', 'log', 'pow'].map((property) => ({ object: 'Math', property })),
        { object: 'Date', property: 'now' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'CallExpression[callee.object.name=/.Array$/] > :matches(NewExpression, CallExpression[callee.property.name=/^(keys|values|entries)$/])',
          message: "On Hermes, a typed array's `from` ignores an iterator. Pass an array.",
        },
      ],
    },
  },
  {
    files: ['**/*.cjs', ...nodeOnly.map((folder) => `${folder}/**`)],
    languageOptions: { globals: globals.node },
  },
  {
    // The server's own packages are installed when it is first run, which may be after linting.
    files: ['server/**'],
    rules: {
      'import/no-unresolved': ['error', { ignore: Object.keys(require('./server/package.json').dependencies) }],
    },
  },
  {
    files: ['**/__tests__/**', 'testing/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { 'import/no-restricted-paths': 'off' },
  },
];

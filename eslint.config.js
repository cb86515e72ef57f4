import js from '@eslint/js';
import i18next from 'eslint-plugin-i18next';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import reactNative from 'eslint-plugin-react-native';
import globals from 'globals';

const TESTS = ['**/*.test.{js,jsx}', '**/test/**'];

const TOOLING = { regex: '(^|/)(dev|e2e)/', message: 'What ships never imports dev/ or e2e/.' };
const APP = { regex: '(\\.\\./app/|@lanterne/app)', message: 'Only dev/ and e2e/ import the app.' };
const SERVER = {
  regex: '(\\.\\./server/|@lanterne/server)',
  message: 'Only dev/ and e2e/ import the server.',
};
const DEVICE_LIBRARIES = {
  group: [
    '@iternio/*',
    '@notifee/*',
    '@react-native-*/*',
    '@sayem314/*',
    '@sentry/*',
    'leaflet',
    'react-leaflet',
    'react-native-background-geolocation',
    'react-native-config',
    'react-native-device-info',
    'react-native-geolocation-service',
    'react-native-maps',
    'react-native-share',
    '**/devices/phone/*',
    '**/devices/browser/*',
  ],
  message: 'Use the devices that the entry point hands in.',
};
const REACT = { regex: '^react($|-)', message: 'Tracking runs with no screen.' };
const NOT_IN_HERMES = "Tests and browsers have this, but the phone's engine does not.";

const forbidImports = (files, patterns, ignores = []) => ({
  files,
  ignores: [...TESTS, ...ignores],
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

export default [
  { ignores: ['**/dist/', 'coverage/', 'test-results/', 'app/android/', 'app/ios/'] },
  js.configs.recommended,
  {
    files: ['**/*.{js,jsx,mjs,cjs}'],
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-console': 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['*.js', 'app/*.config.js', 'app/web/*.mjs', '{server,dev,e2e}/**', ...TESTS],
    languageOptions: { globals: globals.node },
  },
  { files: ['app/**'], languageOptions: { globals: globals['shared-node-browser'] } },
  {
    files: ['app/web/**', 'app/src/devices/**', 'dev/{preview,bench}/**', 'e2e/**'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['app/**/*.test.{js,jsx}', 'app/**/test/**', 'e2e/phone/**'],
    languageOptions: { globals: globals.jest },
  },
  { files: ['dev/**', 'server/createAdmin.js', 'server/main.js'], rules: { 'no-console': 'off' } },
  {
    files: ['app/**/*.js', '**/*.jsx'],
    plugins: { react, 'react-hooks': reactHooks, 'react-native': reactNative },
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    settings: { react: { version: 'detect' } },
    rules: {
      ...react.configs.recommended.rules,
      ...react.configs['jsx-runtime'].rules,
      'react/prop-types': 'off',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-native/no-unused-styles': 'error',
    },
  },
  {
    files: ['app/src/**/*.{js,jsx}'],
    ignores: [...TESTS, 'app/src/theme/**'],
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Take colours from the theme.',
        },
        {
          selector:
            'JSXAttribute[name.name=/^(label|title|hint|placeholder|aria-label|accessibilityLabel)$/] > Literal',
          message: 'Take words from the translations.',
        },
      ],
    },
  },
  {
    files: ['app/src/**/*.{js,jsx}', 'packages/**/*.js'],
    ignores: TESTS,
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: NOT_IN_HERMES },
        { property: 'groupBy', message: NOT_IN_HERMES },
      ],
      'no-restricted-globals': ['error', { name: 'TextDecoder', message: NOT_IN_HERMES }],
    },
  },
  forbidImports(['packages/**/*.js'], [TOOLING, APP, SERVER]),
  forbidImports(['server/**/*.js'], [TOOLING, APP]),
  forbidImports(['app/**/*.{js,jsx,mjs}'], [TOOLING, SERVER]),
  forbidImports(
    ['app/src/**/*.{js,jsx}'],
    [TOOLING, SERVER, DEVICE_LIBRARIES],
    ['app/src/devices/**'],
  ),
  forbidImports(['app/src/tracking/**/*.js'], [TOOLING, SERVER, DEVICE_LIBRARIES, REACT]),
];

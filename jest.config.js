import { fileURLToPath } from 'node:url';

const configFile = fileURLToPath(new URL('app/babel.config.js', import.meta.url));

// These packages ship ES modules or JSX, which Jest must compile as Metro does.
const UNCOMPILED = [
  '[^/]*react-native[^/]*',
  '@[^/]+/[^/]*react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  '@sentry',
  'flatbush',
  'flatqueue',
  'immer',
  'kdbush',
  'react-redux',
  'standard-navigation',
  'supercluster',
];

export default {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['app', 'dev', 'e2e/phone', 'packages'],
  testMatch: ['<rootDir>/{app,e2e/phone}/**/*.test.{js,jsx}'],
  // Each worker's server holds connections, and PostgreSQL allows 100 by default.
  maxWorkers: 3,
  testTimeout: 60_000,
  transform: { '\\.(m?js|jsx|tsx?)$': ['babel-jest', { configFile }] },
  transformIgnorePatterns: [`node_modules/(?!(${UNCOMPILED.join('|')})/)`],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/app/test/setup.js'],
};

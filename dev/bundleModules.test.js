import { expect, test } from 'vitest';
import { checkModules } from './bundleModules.js';

const RELEASE = [
  'app/index.js',
  'app/src/devices/phone/index.js',
  'packages/shared/api/index.js',
  'node_modules/zod/index.js',
];

test('a bundle of the app, the shared package and their libraries passes', () => {
  expect(() => checkModules('ios', RELEASE)).not.toThrow();
});

test.each([
  'dev/standIns/clock.js',
  'app/src/devices/browser/storage.js',
  'app/test/pocket.js',
  'packages/shared/rules/test/timeline.js',
])('a bundle that holds %s fails, and names it', stray => {
  expect(() => checkModules('ios', [...RELEASE, stray])).toThrow(stray);
});

test("a bundle without the phone's devices fails", () => {
  expect(() => checkModules('ios', ['app/index.js'])).toThrow('lacks');
});

import { readFileSync } from 'node:fs';
import { routes } from '@lanterne/shared/api';
import { expect, test } from 'vitest';
import { handlers } from './index.js';

test('every route of the contract has a handler, and there is no other', () => {
  expect(Object.keys(handlers).sort()).toEqual(Object.keys(routes).sort());
});

test('the API page lists every route', () => {
  const page = readFileSync('docs/api.md', 'utf8');
  const calls = Object.values(routes).map(({ method, path }) => `\`${method} ${path}\``);
  expect(calls.filter(call => !page.includes(call))).toEqual([]);
});

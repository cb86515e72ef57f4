import { routes } from '@lanterne/shared/api';
import { expect, test } from 'vitest';
import { handlers } from './index.js';

test('every route of the contract has a handler, and there is no other', () => {
  expect(Object.keys(handlers).sort()).toEqual(Object.keys(routes).sort());
});

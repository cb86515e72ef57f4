import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { t } from './index.js';

const SOURCE_FOLDER = path.join(__dirname, '..');
const LITERAL_KEY = /\bt\(\s*'([^']+)'/g;

function literalKeys() {
  return readdirSync(SOURCE_FOLDER, { recursive: true })
    .filter(name => /\.jsx?$/.test(name))
    .flatMap(name => [
      ...readFileSync(path.join(SOURCE_FOLDER, name), 'utf8').matchAll(LITERAL_KEY),
    ])
    .map(([, key]) => key);
}

// With a count, a key that has only plural forms is found too.
const hasWords = key => t(key, { count: 2 }) !== key;

test('every key that the source spells out has its words', () => {
  const keys = literalKeys();

  expect(keys).toContain('common.cancel');
  expect(keys.filter(key => !hasWords(key))).toEqual([]);
});

import { expect, test, vi } from 'vitest';
import { useTestServer } from '../test/testServer.js';
import { createLookup } from './lookup.js';

const server = useTestServer();

const findSquare = createLookup('n', {
  text: 'SELECT n, n * n AS square FROM generate_series(1, 9) AS n WHERE n = ANY($1)',
});
const countingDb = () => ({ query: vi.fn(statement => server.pool.query(statement)) });

test('lookups made together share one query, and each gets its own row', async () => {
  const db = countingDb();
  const rows = await Promise.all([3, 99, 2].map(n => findSquare(db, n)));
  expect(rows).toEqual([{ n: 3, square: 9 }, null, { n: 2, square: 4 }]);
  expect(db.query).toHaveBeenCalledTimes(1);
});

test('a later lookup asks the database again', async () => {
  const db = countingDb();
  await findSquare(db, 3);
  await findSquare(db, 3);
  expect(db.query).toHaveBeenCalledTimes(2);
});

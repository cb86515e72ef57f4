import { setImmediate as nextTurn } from 'node:timers/promises';
import { queryRows } from './query.js';

/**
 * Gives `find(db, value)` for the row whose `key` is that value, or null. The statement takes an
 * array of values, so requests that arrive together share one round trip. Nothing is cached.
 */
export function createLookup(key, statement) {
  const gathering = new Map();

  async function findAll(db, values) {
    await nextTurn();
    gathering.delete(db);
    const rows = await queryRows(db, statement, [values]);
    return new Map(rows.map(row => [row[key], row]));
  }

  return async (db, value) => {
    if (!gathering.has(db)) {
      const values = [];
      gathering.set(db, { values, found: findAll(db, values) });
    }
    const { values, found } = gathering.get(db);
    values.push(value);
    return (await found).get(value) ?? null;
  };
}

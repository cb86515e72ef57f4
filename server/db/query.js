// Repositories speak camelCase, and tables snake_case. `db` is the pool or a transaction's client.
import { memoize, zipObject } from 'es-toolkit';

const toCamel = memoize(name => name.replace(/_(.)/g, (_match, letter) => letter.toUpperCase()));
const toColumn = key => `"${key.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`)}"`;

/** `sql` is the text, or `{ name, text }` for a statement that is worth preparing. */
export async function queryRows(db, sql, values) {
  const statement = typeof sql === 'string' ? { text: sql } : sql;
  const { fields, rows } = await db.query({ ...statement, values, rowMode: 'array' });
  const keys = fields.map(field => toCamel(field.name));
  return rows.map(row => zipObject(keys, row));
}

export const queryRow = async (db, sql, values) => (await queryRows(db, sql, values))[0] ?? null;

const given = record => Object.entries(record).filter(([, value]) => value !== undefined);

// pg sends an array as a PostgreSQL array, so pass JSON.stringify(array) for a json column.

export function insertRow(db, table, record) {
  const entries = given(record);
  const columns = entries.map(([key]) => toColumn(key));
  const slots = entries.map((_entry, index) => `$${index + 1}`);
  return queryRow(
    db,
    `INSERT INTO ${table} (${columns}) VALUES (${slots}) RETURNING *`,
    entries.map(([, value]) => value),
  );
}

/** With no changes, it still gives a versioned row its next version. */
export function updateRow(db, table, id, changes) {
  const entries = given(changes);
  const settings = entries.map(([key], index) => `${toColumn(key)} = $${index + 2}`);
  return queryRow(
    db,
    `UPDATE ${table} SET ${settings.join() || 'id = id'} WHERE id = $1 RETURNING *`,
    [id, ...entries.map(([, value]) => value)],
  );
}

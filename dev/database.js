// Databases for the demo, the tests and the benchmark. Each has a name of its own, and is dropped
// only by whoever made it.
import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { loadEnvironment } from '../server/config/index.js';
import { createPool } from '../server/db/pool.js';

const SOCKET_FOLDERS = ['/var/run/postgresql', '/tmp'];

const ADVICE = `Lanterne needs a running PostgreSQL in which you may create databases. Either give your
own user that right:

  sudo -u postgres createuser --createdb "$(id -un)"

or set DATABASE_URL, in the environment or in .env:

  DATABASE_URL=postgres://lanterne:secret@localhost:5432/postgres`;

function serverUrl() {
  const { DATABASE_URL, PGPORT = 5432 } = loadEnvironment();
  const host = SOCKET_FOLDERS.find(folder => existsSync(`${folder}/.s.PGSQL.${PGPORT}`));
  return DATABASE_URL || `postgres:///postgres?host=${host ?? 'localhost'}`;
}

/** Runs one statement outside any of our databases. */
async function administer(sql) {
  const pool = createPool(serverUrl());
  try {
    return await pool.query(sql);
  } finally {
    await pool.end();
  }
}

export async function createDatabase(purpose) {
  const name = `lanterne_${purpose}_${randomBytes(5).toString('hex')}`;
  await administer(`CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8' LOCALE 'C'`).catch(
    error => {
      throw new Error(`PostgreSQL said: ${error.message || error.code}\n\n${ADVICE}`);
    },
  );
  return {
    name,
    url: serverUrl().replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`),
    drop: () => administer(`DROP DATABASE ${name}`),
  };
}

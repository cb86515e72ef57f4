import { userInfo } from 'node:os';
import pg from 'pg';

// Versions and counts are bigints that stay far below 2^53.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

// Whoever is using a connection that drops gets the error from their query. Without a listener,
// the same error would end the process.
const ignore = () => {};

export function createPool(connectionString) {
  // pg takes its default user from USER, which a service may not have. psql asks the system.
  if (!connectionString.includes('@')) pg.defaults.user ??= userInfo().username;

  const pool = new pg.Pool({
    connectionString,
    application_name: 'lanterne',
    max: 8,
    keepAlive: true,
    connectionTimeoutMillis: 10_000,
    // Timed on this side, because a database that hangs enforces no limit of its own.
    query_timeout: 8000,
    lock_timeout: 5000,
    // A process that hangs in a transaction must not keep a participant locked.
    idle_in_transaction_session_timeout: 15_000,
  });
  pool.on('error', ignore).on('connect', client => client.on('error', ignore));
  return pool;
}

/** A connection to the pool's database that is not the pool's. The caller ends it. */
export async function connectApart(pool, settings) {
  const client = new pg.Client({ ...pool.options, ...settings }).on('error', ignore);
  await client.connect();
  return client;
}

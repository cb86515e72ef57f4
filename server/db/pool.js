import { userInfo } from 'node:os';
import pg from 'pg';

// Versions and counts are bigints that stay far below 2^53.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

export function createPool(connectionString) {
  // pg takes its default user from USER, which a service may not have. psql asks the system.
  if (!connectionString.includes('@')) pg.defaults.user ??= userInfo().username;

  const pool = new pg.Pool({
    connectionString,
    application_name: 'lanterne',
    keepAlive: true,
    connectionTimeoutMillis: 10_000,
    // A process that hangs in a transaction must not keep a participant locked.
    idle_in_transaction_session_timeout: 30_000,
  });
  // Whoever is using a connection that drops gets the error from their query, and the pool makes
  // a new one. Without listeners, the same error would end the process.
  const ignore = () => {};
  pool.on('error', ignore).on('connect', client => client.on('error', ignore));
  return pool;
}

import path from 'node:path';
import { runner } from 'node-pg-migrate';
import { connectApart } from './pool.js';

export async function migrate(pool) {
  // A migration takes as long as it takes, and so does waiting for another process's.
  const dbClient = await connectApart(pool, { query_timeout: 0, lock_timeout: 0 });
  try {
    await runner({
      dbClient,
      dir: path.join(import.meta.dirname, '../migrations'),
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log() {},
    });
  } finally {
    await dbClient.end();
  }
}

import path from 'node:path';
import { runner } from 'node-pg-migrate';

export async function migrate(pool) {
  const dbClient = await pool.connect();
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
    dbClient.release();
  }
}

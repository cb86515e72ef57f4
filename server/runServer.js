import { loadEnvironment, readConfig } from './config/index.js';
import { createPool } from './db/pool.js';
import { createLogger } from './lib/logger.js';
import { startServer } from './startServer.js';

// A database that hangs never acknowledges a goodbye.
const STOP_WITHIN_MS = 20_000;

/** Makes this process the server, until a signal tells it to stop. */
export async function runServer({ clock }) {
  const config = readConfig(loadEnvironment());
  const log = createLogger(config.logLevel);
  // Node itself would print the error's message and fields, which can quote personal data.
  process.on('uncaughtException', error => {
    log.fatal({ err: error }, 'Lanterne has crashed');
    process.exit(1);
  });

  const pool = createPool(config.databaseUrl);
  const server = await startServer({ config, pool, log, clock });
  const signal = new Promise(resolve => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  log.info(`Lanterne is listening on http://${config.host}:${server.port}`);

  await signal;
  setTimeout(() => process.exit(1), STOP_WITHIN_MS).unref();
  await server.close();
  await pool.end();
  log.info('Lanterne has stopped');
}

import { loadEnvironment, readConfig } from './config/index.js';
import { createPool } from './db/pool.js';
import { createLogger } from './lib/logger.js';
import { startServer } from './startServer.js';

try {
  const config = readConfig(loadEnvironment());
  const log = createLogger(config.logLevel);
  const pool = createPool(config.databaseUrl);
  const server = await startServer({ config, pool, log, clock: { now: Date.now } });
  log.info(`Lanterne is listening on http://${config.host}:${server.port}`);

  await new Promise(resolve => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  await server.close();
  await pool.end();
  log.info('Lanterne has stopped');
} catch (error) {
  console.error(`Lanterne could not run.\n${error.message || error.code}`);
  process.exit(1);
}

import { readConfig } from '../server/config/index.js';
import { createPool } from '../server/db/pool.js';
import { createLogger } from '../server/lib/logger.js';
import { saveAdmin } from '../server/services/admins.js';
import { startServer } from '../server/startServer.js';
import { createApiCaller } from './apiCaller.js';
import { createDatabase } from './database.js';
import { ADMIN_LOGIN } from './logins.js';
import { createRecordingPushGateway } from './standIns/pushGateway.js';

/**
 * The real server on a new database, handed a movable clock and a recording push gateway.
 * `admin` calls it as a signed-in administrator. Closing it drops the database.
 */
export async function startStandInServer({
  purpose,
  clock,
  settings,
  log = createLogger('error'),
}) {
  const database = await createDatabase(purpose);
  const pool = createPool(database.url);
  const push = createRecordingPushGateway();
  let server;

  async function close() {
    await server?.close();
    await pool.end();
    await database.drop();
  }

  try {
    const config = readConfig({ PORT: '0', ...settings, DATABASE_URL: database.url });
    server = await startServer({ config, pool, clock, log, push });
  } catch (error) {
    await close();
    throw error;
  }
  const url = `http://127.0.0.1:${server.port}`;

  async function addAdmin(login) {
    await saveAdmin(pool, login);
    const { token, admin } = await createApiCaller(url).call('signInAdmin', login);
    return { ...admin, ...createApiCaller(url, token) };
  }

  /** Moves the clock on, and waits until the server has acted on every deadline passed. */
  async function pass(ms) {
    clock.advance(ms);
    await server.catchUp();
  }

  return {
    url,
    pool,
    push,
    now: clock.now,
    pass,
    addAdmin,
    admin: await addAdmin(ADMIN_LOGIN),
    close,
  };
}

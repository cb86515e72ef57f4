import { once } from 'node:events';
import { expect, onTestFinished } from 'vitest';
import { createApiCaller } from '../../dev/apiCaller.js';
import { createDatabase } from '../../dev/database.js';
import { ADMIN_LOGIN } from '../../dev/logins.js';
import { openFeed } from '../../dev/openFeed.js';
import { startServerProcess } from '../../dev/serverProcess.js';
import { createStillClock } from '../../dev/standIns/clock.js';
import { createPool } from '../../server/db/pool.js';
import { saveAdmin } from '../../server/services/admins.js';
import { startDatabaseLink } from './databaseLink.js';

const entry = new URL('./stillClockServer.js', import.meta.url);

/**
 * For one test: a server process, as dev/testEvent.js takes it, that reaches its own database
 * through `link`. Its rounds run in real time, so poll for what `pass(ms)` brings about.
 */
export async function deploy(settings) {
  const database = await createDatabase('test');
  const pool = createPool(database.url);
  const link = await startDatabaseLink(pool);
  const clock = createStillClock(Date.parse('2031-05-04T06:00:00Z'));
  const running = new Set();

  onTestFinished(async () => {
    await Promise.all([...running].map(each => each.stop('SIGKILL')));
    link.close();
    await pool.end();
    await database.drop();
  });

  async function startProcess(PORT = '0') {
    const started = await startServerProcess({
      entry,
      args: [clock.now()],
      settings: { ...settings, PORT, DATABASE_URL: link.url },
    });
    running.add(started);
    started.exited.then(() => running.delete(started));
    return started;
  }

  async function pass(passMs) {
    clock.advance(passMs);
    running.forEach(({ child }) => child.send({ passMs }));
    await Promise.all([...running].map(({ child }) => once(child, 'message')));
  }

  const first = await startProcess();
  await saveAdmin(pool, ADMIN_LOGIN);
  const { token } = await createApiCaller(first.url).call('signInAdmin', ADMIN_LOGIN);

  return {
    ...first,
    pool,
    link,
    now: clock.now,
    pass,
    admin: createApiCaller(first.url, token),
    openHq: (event, url = first.url) => openFeed(url, { token, eventId: event.id }),
    startAnother: () => startProcess(),
    startAgain: () => startProcess(new URL(first.url).port),
  };
}

/** Waits for the feed's newest message of a type to be as the matcher says. */
export const expectNewest = (feed, type) => expect.poll(() => feed.dataOf(type).at(-1));

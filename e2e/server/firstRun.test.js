// The commands of docs/deploying.md, from an empty database.
import { execFile } from 'node:child_process';
import { SOCKET_REFUSED } from '@lanterne/shared/api';
import { expect, onTestFinished, test } from 'vitest';
import { createApiCaller } from '../../dev/apiCaller.js';
import { createDatabase } from '../../dev/database.js';
import { ADMIN_LOGIN } from '../../dev/logins.js';
import { openFeed } from '../../dev/openFeed.js';
import { startServerProcess } from '../../dev/serverProcess.js';
import { createTestEvent } from '../../dev/testEvent.js';

async function emptyInstall() {
  const database = await createDatabase('test');
  onTestFinished(database.drop);
  const settings = { DATABASE_URL: database.url };

  const createAdmin = password =>
    new Promise(resolve => {
      const args = ['run', '--silent', 'admin:create', '--', ADMIN_LOGIN.email];
      execFile('npm', args, { env: { ...process.env, ...settings } }, (error, stdout, stderr) =>
        resolve({ code: error?.code ?? 0, output: stdout + stderr }),
      ).stdin.end(`${password}\n`);
    });

  async function start() {
    const server = await startServerProcess({ settings });
    onTestFinished(() => server.stop());
    return { ...server, ...createApiCaller(server.url) };
  }
  return { createAdmin, start };
}

test('an administrator made before the first start can sign in', async () => {
  const { createAdmin, start } = await emptyInstall();
  await createAdmin(ADMIN_LOGIN.password);
  expect((await (await start()).send('signInAdmin', ADMIN_LOGIN)).status).toBe(200);
});

test('two servers that start together both migrate and serve', async () => {
  const { start } = await emptyInstall();
  for (const server of await Promise.all([start(), start()]))
    expect(await server.call('getHealth')).toEqual({ isDetecting: true });
});

test('a short password is refused with the reason', async () => {
  const { createAdmin } = await emptyInstall();
  expect(await createAdmin('short')).toEqual({
    code: 1,
    output: 'The password needs at least 8 characters.\n',
  });
});

test("a password reset closes the administrator's open screens", async () => {
  const { createAdmin, start } = await emptyInstall();
  const { url, call } = await start();
  await createAdmin(ADMIN_LOGIN.password);
  const { token } = await call('signInAdmin', ADMIN_LOGIN);
  const event = await createTestEvent({ url, now: Date.now, admin: createApiCaller(url, token) });
  const hq = await openFeed(url, { token, eventId: event.id });

  await createAdmin('another password');
  expect(await hq.closed).toBe(SOCKET_REFUSED);
});

test('a server with no database address says which setting it needs', async () => {
  await expect(startServerProcess({ settings: { DATABASE_URL: 'none' } })).rejects.toThrow(
    "DATABASE_URL: must be PostgreSQL's address",
  );
});

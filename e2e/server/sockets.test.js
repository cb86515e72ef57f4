import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { SOCKET_REFUSED } from '@lanterne/shared/api';
import { DAY_MS, MAX_SOCKET_MESSAGE_BYTES, MINUTE_MS } from '@lanterne/shared/constants';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { openFeed } from '../../dev/openFeed.js';
import { sendNotice } from '../../server/db/notices.js';
import { audience } from '../../server/realtime/hub.js';
import { riderScene } from '../../server/test/scenes.js';
import { useTestServer } from '../../server/test/testServer.js';
import { expectNewest } from './deployment.js';
import { countLockWaits } from './scenes.js';

const CUT_OFF = 1006;
const TOO_BIG = 1009;

const server = useTestServer();

async function setScene() {
  const admin = await server.addAdmin({
    email: `${randomUUID()}@example.org`,
    password: '8 enough',
  });
  const { event, rider } = await riderScene(server, { admin });
  const follow = ({ token }) => openFeed(server.url, { token, eventId: event.id });
  return { admin, event, rider, responder: await event.addResponder(), follow };
}

const signOut = (_scene, user) => user.call('signOut');
const byHq =
  route =>
  ({ event }, { id }) =>
    event.call(route, { id });

test.each([
  ["an administrator's sign-out", 'admin', signOut],
  ["a participant's sign-out", 'rider', signOut],
  ["a responder's sign-out", 'responder', signOut],
  ['a replaced staff code', 'responder', byHq('replaceStaffCode')],
  ['a removed responder', 'responder', byHq('removeResponder')],
  ['a released bib', 'rider', byHq('releaseBib')],
  ['a removed participant', 'rider', byHq('removeParticipant')],
  ['a second phone', 'rider', ({ event }, rider) => event.signIn(rider, 'second phone')],
  ['a deleted event', 'rider', ({ event }) => event.call('deleteEvent')],
])('%s ends access, on the open socket too', async (_what, who, endAccess) => {
  const scene = await setScene();
  const feed = await scene.follow(scene[who]);
  await endAccess(scene, scene[who]);

  expect(await feed.closed).toBe(SOCKET_REFUSED);
  expect((await scene[who].send('signOut')).status).toBe(401);
});

test('a socket that is being admitted while its session ends gets nothing', async () => {
  const { admin, follow } = await setScene();
  // Admission reads the session, and then waits here.
  const db = await server.pool.connect();
  await db.query('BEGIN; LOCK event_admins');
  const opening = follow(admin);
  await expect.poll(() => countLockWaits(server)).toBe(1);
  await admin.call('signOut');
  db.release(true);

  const feed = await opening;
  expect(feed.messages).toEqual([]);
  expect(await feed.closed).toBe(SOCKET_REFUSED);
});

test('a message over the limit closes its socket', async () => {
  const feed = await openFeed(server.url, { token: 'x'.repeat(MAX_SOCKET_MESSAGE_BYTES) });
  expect(await feed.closed).toBe(TOO_BIG);
});

test('a screen that has stopped reading is cut off, and the others miss nothing', async () => {
  const { admin, event, rider, follow } = await setScene();
  const [stalled, healthy] = [await follow(admin), await follow(admin)];
  stalled.socket.pause();
  // Several times what the server holds for one socket, and the network on the way to it.
  const fill = { to: audience.hq(event.id), type: 'fix', data: 'x'.repeat(1_000_000) };
  for (let sent = 1; sent <= 30; sent += 1) {
    await sendNotice(server.pool, { messages: [fill] });
    await expect.poll(() => healthy.dataOf('fix').length).toBe(sent);
  }

  await rider.call('requestHelp');
  await expectNewest(healthy, 'alert.opened').toMatchObject({ kind: 'help' });
  stalled.socket.resume();
  expect(await stalled.closed).toBe(CUT_OFF);
});

describe('as the minutes pass', () => {
  async function followedByPhone() {
    const { rider, follow } = await setScene();
    vi.useFakeTimers({ toFake: ['setInterval'] });
    onTestFinished(() => vi.useRealTimers());
    return follow(rider);
  }

  test('a session that expires closes its socket', async () => {
    const phone = await followedByPhone();
    await server.pass(31 * DAY_MS);
    vi.advanceTimersByTime(MINUTE_MS);
    expect(await phone.closed).toBe(SOCKET_REFUSED);
  });

  test('a phone that no longer answers is dropped', async () => {
    const phone = await followedByPhone();
    vi.advanceTimersByTime(2 * MINUTE_MS);
    expect(await phone.closed).toBe(CUT_OFF);
  });

  test('a phone that answers is kept', async () => {
    const { socket } = await followedByPhone();
    for (let minute = 0; minute < 3; minute += 1) {
      vi.advanceTimersByTime(MINUTE_MS);
      await once(socket, 'ping');
      // The server has read our answer once it has answered what came after it.
      socket.ping();
      await once(socket, 'pong');
    }
    expect(socket.readyState).toBe(socket.OPEN);
  });
});

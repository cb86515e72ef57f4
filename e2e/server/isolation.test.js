// Nobody waits for someone else's trouble.
import { MAX_PARTICIPANTS, MINUTE_MS, PROMPT_MS } from '@lanterne/shared/constants';
import { describe, expect, test } from 'vitest';
import { createTestEvent } from '../../dev/testEvent.js';
import { deploy, expectNewest } from './deployment.js';
import { countLockWaits, promptScene, whileLocked } from './scenes.js';

describe('a participant whom the rules cannot judge', () => {
  async function brokenScene() {
    const server = await deploy();
    const scene = await promptScene(server);
    const { id } = await scene.event.addRider();
    const setWatch = watch =>
      server.pool.query('UPDATE participants SET watch = $2, due_at = $3 WHERE id = $1', [
        id,
        watch,
        new Date(server.now()),
      ]);
    await setWatch({ prompt: { deadlineAt: 0, kind: 'no such kind' } });
    const expectHealth = () => expect.poll(() => server.admin.call('getHealth'));
    await expectHealth().toEqual({ isDetecting: false });
    return { server, ...scene, setWatch, expectHealth };
  }

  test("does not hold up another's alert", async () => {
    const { server, event, rider } = await brokenScene();
    await server.pass(PROMPT_MS);
    await expect.poll(event.alerts).toMatchObject([{ participantId: rider.id }]);
  });

  test('shows as stalled detection at their own HQ, and at no other', async () => {
    const { server, event } = await brokenScene();
    const feeds = [await server.openHq(event), await server.openHq(await createTestEvent(server))];
    expect(feeds.map(feed => feed.dataOf('heartbeat')[0].isDetecting)).toEqual([false, true]);
  });

  test('is logged once, however often they are tried', async () => {
    const { server } = await brokenScene();
    await server.stop();
    expect(server.output().match(/could not be judged/g)).toHaveLength(1);
  });

  test('is watched again as soon as they can be', async () => {
    const { setWatch, expectHealth } = await brokenScene();
    await setWatch(null);
    await expectHealth().toEqual({ isDetecting: true });
  });
});

test('uploads that fill their connections do not hold up a call for help', async () => {
  const server = await deploy();
  const { event, rider } = await promptScene(server);
  const stuck = await event.addRider();
  const uploads = [];
  const firstReply = await whileLocked(server, stuck, async () => {
    while (uploads.length < 30) uploads.push(stuck.send('uploadFixes', { fixes: [stuck.fix()] }));
    await expect.poll(() => countLockWaits(server)).toBe(server.pool.options.max);
    return Promise.race([rider.send('requestHelp'), ...uploads]);
  });
  await Promise.all(uploads);
  expect(firstReply.body).toMatchObject({ kind: 'help' });
});

describe.each([
  ['the end', ({ server }) => server.pass(PROMPT_MS / 2)],
  ['a change of settings', ({ event }) => event.call('updateEvent', { endAt: '2031-05-04T20:00' })],
])('while a full field is swept after %s', (_what, startSweep) => {
  async function sweepScene() {
    const server = await deploy();
    const { event, rider } = await promptScene(server, { lastsMs: 7.5 * MINUTE_MS });
    await server.pool.query(
      `INSERT INTO participants (event_id, bib, bib_key, name, is_minor, state, consent_at, due_at)
       SELECT $1, 'F' || n, 'F' || n, 'Min Lee', false, 'waiting', $2, $3
       FROM generate_series(2, $4) AS n`,
      [event.id, event.startAt, event.endAt, MAX_PARTICIPANTS],
    );
    const hq = await server.openHq(event);
    await startSweep({ server, event });
    await expectNewest(hq, 'state').toBeDefined();

    async function countSweptBeforeAlert() {
      await expectNewest(hq, 'alert.opened').toBeDefined();
      return hq.messages.findIndex(({ type }) => type === 'alert.opened');
    }
    return { server, rider, countSweptBeforeAlert };
  }

  test("a waiting prompt's alert does not wait for the sweep", async () => {
    const { server, countSweptBeforeAlert } = await sweepScene();
    await server.pass(PROMPT_MS);
    expect(await countSweptBeforeAlert()).toBeLessThan(MAX_PARTICIPANTS - 1);
  });

  test('a call for help does not wait for the sweep', async () => {
    const { rider, countSweptBeforeAlert } = await sweepScene();
    await rider.call('requestHelp');
    expect(await countSweptBeforeAlert()).toBeLessThan(MAX_PARTICIPANTS - 1);
  });
});

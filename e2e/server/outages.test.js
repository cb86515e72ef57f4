import { SOCKET_REFUSED } from '@lanterne/shared/api';
import { MINUTE_MS, PROMPT_MS } from '@lanterne/shared/constants';
import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { ADMIN_LOGIN } from '../../dev/logins.js';
import { openFeed } from '../../dev/openFeed.js';
import { saveAdmin } from '../../server/services/admins.js';
import { riderScene } from '../../server/test/scenes.js';
import { deploy, expectNewest } from './deployment.js';
import { judgeNow, promptScene } from './scenes.js';

const UNAVAILABLE = { status: 503, body: { code: 'UNAVAILABLE' } };

async function outage(how, setScene = riderScene) {
  const server = await deploy();
  const scene = await setScene(server);
  const hq = await server.openHq(scene.event);
  server.link[how]();
  return { server, hq, ...scene };
}

describe.each([
  ['drops its connections', 'cut'],
  ['hangs', 'hang'],
])('when the database %s', (_what, how) => {
  test('phones and the health check get 503, and HQ is told', async () => {
    const { rider, hq } = await outage(how);
    const replies = await Promise.all([
      rider.send('uploadFixes', { fixes: [rider.fix()] }),
      rider.send('requestHelp'),
      rider.send('getHealth'),
    ]);
    expect(replies).toMatchObject([UNAVAILABLE, UNAVAILABLE, UNAVAILABLE]);
    await expectNewest(hq, 'heartbeat').toMatchObject({ isDetecting: false });
  });

  test('the batch that a phone kept is stored once it is back', async () => {
    const { server, event, rider } = await outage(how);
    const upload = { fixes: [rider.fix(), rider.fix()] };
    await rider.send('uploadFixes', upload);

    server.link.restore();
    await expect.poll(() => rider.send('uploadFixes', upload)).toMatchObject({ status: 200 });
    expect(await event.call('listFixes', { id: rider.id })).toEqual(upload.fixes);
  });
});

describe('after an outage', () => {
  test('HQ is told that detection is back', async () => {
    const { server, hq } = await outage('cut');
    await expectNewest(hq, 'heartbeat').toMatchObject({ isDetecting: false });
    server.link.restore();
    await expectNewest(hq, 'heartbeat').toMatchObject({ isDetecting: true });
  });

  test('a prompt that ran out meanwhile becomes an alert', async () => {
    const { server, hq } = await outage('cut', promptScene);
    await server.pass(PROMPT_MS);
    server.link.restore();
    await expectNewest(hq, 'alert.opened').toMatchObject({ kind: 'stopped' });
  });

  test('the silence that it caused raises nothing', async () => {
    const { server, rider } = await outage('cut', async deployed => {
      const scene = await riderScene(deployed);
      await scene.rider.rideTo(1000);
      return scene;
    });
    await expect.poll(server.output).toContain('checkStopsAndSilence');
    await server.pass(15 * MINUTE_MS);
    server.link.restore();
    expect(await judgeNow(rider)).toMatchObject({ state: 'tracking', alert: null });
  });

  test('HQ fetches whatever it may have missed', async () => {
    const { server, hq } = await outage('cut');
    server.link.restore();
    await expectNewest(hq, 'changed').toEqual({ what: expect.arrayContaining(['alerts']) });
  });

  test('a socket whose access ended meanwhile is closed', async () => {
    const { server, hq } = await outage('cut');
    await saveAdmin(server.pool, ADMIN_LOGIN);
    server.link.restore();
    expect(await hq.closed).toBe(SOCKET_REFUSED);
  });
});

test('a phone that connects during an outage is told to try again, not signed out', async () => {
  const { server, rider } = await outage('cut');
  const feed = await openFeed(server.url, { token: rider.token });
  expect(await feed.closed).toBe(1013);
});

test('a hundred failed uploads make one line in the log for each cause', async () => {
  const { server, rider } = await outage('cut');
  await rider.send('getRide');
  await Promise.all(range(100).map(() => rider.send('uploadFixes', { fixes: [] })));
  await server.stop();
  const codes = server.output().match(/"err":.*?"at"(?=.*"route":"\/fixes")/g);
  expect(codes).toEqual([...new Set(codes)]);
});

test('HQ gets an alert whose commit went through but was never acknowledged', async () => {
  const server = await deploy();
  const { event, rider } = await riderScene(server);
  const hq = await server.openHq(event);
  server.link.loseReplyToCommitOf('INSERT INTO alerts');

  expect(await rider.send('requestHelp')).toMatchObject(UNAVAILABLE);
  await expectNewest(hq, 'alert.opened').toMatchObject({ kind: 'help' });
});

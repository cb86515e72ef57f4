import { MINUTE_MS, PROMPT_MS } from '@lanterne/shared/constants';
import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { pointAt } from '../../dev/testEvent.js';
import { riderScene } from '../../server/test/scenes.js';
import { deploy } from './deployment.js';
import { countLockWaits, judgeNow, promptScene, whileLocked } from './scenes.js';

describe('a server that is killed', () => {
  test('during uploads has stored every fix that it acknowledged', async () => {
    const server = await deploy();
    const { event } = await riderScene(server);
    const riders = await Promise.all(range(12).map(() => event.addRider()));
    const acknowledged = [];
    async function uploadUntilRefused(rider) {
      for (;;) {
        const fix = rider.fix();
        await rider.upload([fix]);
        if (acknowledged.push(`${rider.id} ${fix.seq}`) === 300) server.stop('SIGKILL');
      }
    }
    await Promise.allSettled(riders.map(uploadUntilRefused));
    await server.exited;

    await server.startAgain();
    const stored = [];
    for (const { id } of riders)
      stored.push(...(await event.call('listFixes', { id })).map(({ seq }) => `${id} ${seq}`));
    expect(stored).toEqual(expect.arrayContaining(acknowledged));
  });

  test('during a prompt opens its alert, once', async () => {
    const server = await deploy();
    const { event } = await promptScene(server);
    await server.stop('SIGKILL');
    await server.pass(PROMPT_MS);

    await server.startAgain();
    await expect.poll(event.alerts).toMatchObject([{ kind: 'stopped', status: 'open' }]);
  });
});

test('after 15 minutes down, phones get a minute to catch up before their silence counts', async () => {
  const server = await deploy();
  const { event, rider: silent } = await riderScene(server);
  const returning = await event.addRider();
  await silent.rideTo(1000);
  await returning.rideTo(1000);
  await server.stop('SIGKILL');
  await server.pass(15 * MINUTE_MS);

  await server.startAgain();
  const backAt = server.now();
  await server.pass(MINUTE_MS - 1);
  await returning.upload([returning.fix(pointAt(8000))]);
  await judgeNow(silent);
  await server.pass(1);

  await expect.poll(event.alerts).toMatchObject([
    {
      participantId: silent.id,
      kind: 'signal_lost',
      openedAt: new Date(backAt + MINUTE_MS).toISOString(),
    },
  ]);
});

describe('SIGTERM', () => {
  test('lets a request that is under way finish', async () => {
    const server = await deploy();
    const { event, rider } = await riderScene(server);
    const hq = await server.openHq(event);
    let help;
    await whileLocked(server, rider, async () => {
      help = rider.send('requestHelp');
      await expect.poll(() => countLockWaits(server)).toBe(1);
      server.stop();
      await hq.closed;
    });
    expect(await help).toMatchObject({ status: 200, body: { kind: 'help' } });
  });

  test('tells sockets that the server is going away, and exits cleanly', async () => {
    const server = await deploy();
    const { event } = await riderScene(server);
    const hq = await server.openHq(event);
    expect(await Promise.all([server.stop(), hq.closed])).toEqual([0, 1001]);
  });

  test('is not held up by a socket that has stopped reading', async () => {
    const server = await deploy();
    const { event } = await riderScene(server);
    (await server.openHq(event)).socket.pause();
    expect(await server.stop()).toBe(0);
  });
});

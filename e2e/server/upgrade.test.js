// An old and a new process, both running on one database.
import { SOCKET_REFUSED } from '@lanterne/shared/api';
import { MINUTE_MS, SIGNAL_LOSS_MS } from '@lanterne/shared/constants';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { openFeed } from '../../dev/openFeed.js';
import { pointAt } from '../../dev/testEvent.js';
import { riderScene } from '../../server/test/scenes.js';
import { deploy, expectNewest } from './deployment.js';

async function overlap(setScene) {
  const old = await deploy();
  const fresh = await old.startAnother();
  return { old, fresh, ...(await setScene(old)) };
}

test('no alert opens twice when both pass the same deadlines', async () => {
  const { old, fresh, event } = await overlap(riderScene);
  const riders = await Promise.all(range(100).map(() => event.addRider()));
  await Promise.all(riders.map(rider => rider.upload()));
  const hq = await old.openHq(event, fresh.url);

  await old.pass(SIGNAL_LOSS_MS);
  await expect.poll(() => hq.dataOf('alert.opened').length).toBeGreaterThanOrEqual(riders.length);
  await old.stop();
  await fresh.stop();

  const sounded = [...hq.dataOf('alert.opened'), ...hq.dataOf('alert.updated')];
  expect(sounded.map(alert => alert.participantId).sort()).toEqual(
    riders.map(({ id }) => id).sort(),
  );
});

test('HQ on one hears of a call for help made to the other', async () => {
  const { old, fresh, event, rider } = await overlap(riderScene);
  const hq = await old.openHq(event, fresh.url);
  const { id } = await rider.call('requestHelp');
  await expectNewest(hq, 'alert.opened').toMatchObject({ id });
});

test('a phone on one gets the prompt that the other made', async () => {
  const { old, fresh, rider } = await overlap(riderScene);
  const phone = await openFeed(fresh.url, { token: rider.token });
  await rider.rideTo(1000);
  // Only the process that gets this backlog can know of the stop.
  const backlog = [];
  while (backlog.length < 6) {
    await old.pass(MINUTE_MS);
    backlog.push(rider.fix());
  }
  await rider.upload(backlog);
  await expectNewest(phone, 'state').toMatchObject({ prompt: { id: 1 } });
});

test('a bib released on one closes its socket on the other', async () => {
  const { fresh, event, rider } = await overlap(riderScene);
  const phone = await openFeed(fresh.url, { token: rider.token });
  await event.call('releaseBib', { id: rider.id });
  expect(await phone.closed).toBe(SOCKET_REFUSED);
});

test('an alert with the longest notes crosses whole', async () => {
  const { old, fresh, event, rider } = await overlap(riderScene);
  const note = '救🚑'.repeat(333);
  await event.call('addDangerZone', {
    label: 'Bend',
    note,
    circle: { ...pointAt(0), radiusM: 50 },
  });
  const { id } = await rider.call('requestHelp', pointAt(0));
  const hq = await old.openHq(event, fresh.url);

  await event.call('markFalseAlarm', { id, note });
  await expectNewest(hq, 'alert.updated').toMatchObject({ note, dangerZone: { note } });
});

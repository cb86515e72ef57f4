import { MINUTE_MS } from '@lanterne/shared/constants';
import { expect, test } from 'vitest';
import { iso } from '../../dev/standIns/records.js';
import { pointAt } from '../../dev/testEvent.js';
import { riderScene } from '../test/scenes.js';
import { useTestServer } from '../test/testServer.js';

const server = useTestServer();

async function stayInBed(rider) {
  await rider.upload(
    [6, 4, 2, 0].map(minutes =>
      rider.fix({ ...pointAt(0, 3000), t: iso(server.now() - minutes * MINUTE_MS) }),
    ),
  );
  await server.pass(MINUTE_MS);
}

test('marking a non-starter closes their alert and ends their tracking', async () => {
  const { event, rider } = await riderScene(server);
  await stayInBed(rider);
  await event.call('markNonStarters', { participantIds: [rider.id] });
  expect(await event.alerts()).toMatchObject([{ status: 'false_alarm', wasNearCourse: false }]);
  expect((await rider.send('uploadFixes', { fixes: [] })).status).toBe(409);
});

test('someone who asked for help is never swept up as a non-starter', async () => {
  const { event, rider } = await riderScene(server);
  await stayInBed(rider);
  await rider.call('requestHelp');
  await event.call('markNonStarters', { participantIds: [rider.id] });
  expect((await event.find(rider)).state).toBe('alerting');
});

test("a list of people cannot reach into another event's", async () => {
  const [here, elsewhere] = [await riderScene(server), await riderScene(server)];
  await here.event.call('accountFor', { participantIds: [elsewhere.rider.id], note: 'At home' });
  expect((await elsewhere.event.find(elsewhere.rider)).accountedFor).toBeNull();
});

test('after an undo, HQ sees "not tracked" until a fix arrives', async () => {
  const { event, rider } = await riderScene(server);
  await event.call('markParticipant', { id: rider.id, as: 'finished' });
  expect((await event.call('markParticipant', { id: rider.id, as: 'undone' })).untracked).toBe(
    'reopened',
  );
  await rider.upload();
  expect(await event.find(rider)).toMatchObject({ state: 'tracking', untracked: null });
});

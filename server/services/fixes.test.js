import { HOUR_MS, MINUTE_MS } from '@lanterne/shared/constants';
import polyline from '@mapbox/polyline';
import { expect, test } from 'vitest';
import { iso } from '../../dev/standIns/records.js';
import { createTestEvent } from '../../dev/testEvent.js';
import { riderScene } from '../test/scenes.js';
import { useTestServer } from '../test/testServer.js';

const server = useTestServer();

const storedFixes = ({ id }) => server.admin.call('listFixes', { id });
const storedSeqs = async rider => (await storedFixes(rider)).map(({ seq }) => seq);

test('a fix is stored as it was sent', async () => {
  const { rider } = await riderScene(server);
  const fix = rider.fix({
    t: iso(server.now() - 1237),
    accuracyM: 7.3,
    speedMps: 4.21,
    battery: 0.37,
  });
  await rider.upload([fix]);
  expect(await storedFixes(rider)).toEqual([fix]);
});

test('batches that overlap and arrive at once are stored once, in order', async () => {
  const { rider } = await riderScene(server);
  const batch = seqs =>
    rider.upload(seqs.map(seq => rider.fix({ seq, t: iso(server.now() - 60_000 + seq * 1000) })));
  await Promise.all([batch([4, 5, 6]), batch([3, 1, 2]), batch([2, 3, 4]), batch([4, 5, 6])]);
  expect(await storedSeqs(rider)).toEqual([1, 2, 3, 4, 5, 6]);
});

test('a bad fix is dropped and counted, and the rest of its batch is stored', async () => {
  const { event, rider } = await riderScene(server);
  await rider.upload([
    rider.fix({ lat: 91 }),
    rider.fix({ t: 'yesterday' }),
    null,
    rider.fix({ t: iso(0) }),
    rider.fix(),
  ]);
  expect(await storedSeqs(rider)).toEqual([4]);
  expect((await event.find(rider)).droppedFixes).toBe(4);
});

test('a speed or battery of -1 is stored as unknown', async () => {
  const { rider } = await riderScene(server);
  await rider.upload([rider.fix({ speedMps: -1, battery: -1 })]);
  expect(await storedFixes(rider)).toMatchObject([{ speedMps: null, battery: null }]);
});

test('nothing is stored before the window opens', async () => {
  const { rider } = await riderScene(server, { startsInMs: 31 * MINUTE_MS });
  expect((await rider.upload()).state).toBe('waiting');
  expect(await storedFixes(rider)).toEqual([]);
});

test('nothing is stored without consent', async () => {
  const event = await createTestEvent(server);
  const rider = await event.signIn(await event.register());
  expect((await rider.send('uploadFixes', { fixes: [rider.fix()] })).status).toBe(403);
  expect(await storedFixes(rider)).toEqual([]);
});

test('an empty batch tells HQ that the phone is online with no GPS', async () => {
  const { event, rider } = await riderScene(server);
  await rider.upload([]);
  expect(await event.find(rider)).toMatchObject({
    lastFixAt: null,
    lastContactAt: iso(server.now()),
  });
});

test('a draft goes live with its first fix', async () => {
  const { event, rider } = await riderScene(server);
  await rider.upload();
  expect([event.status, (await event.call('getEvent')).status]).toEqual(['draft', 'live']);
});

test("the reply carries the prompt's deadline", async () => {
  const { rider } = await riderScene(server);
  await rider.rideTo(1000);
  expect(await rider.stand(5 * MINUTE_MS)).toMatchObject({
    state: 'stopped',
    prompt: { deadlineAt: iso(server.now() + MINUTE_MS) },
  });
});

test('the prompt is also sent by push', async () => {
  const { rider } = await riderScene(server);
  await rider.rideTo(1000);
  await rider.stand(5 * MINUTE_MS);
  expect(server.push.sent.findLast(({ userId }) => userId === rider.id).payload).toMatchObject({
    type: 'state',
    data: { state: 'stopped' },
  });
});

test('after the finish, an upload is refused and says why', async () => {
  const { rider } = await riderScene(server);
  await rider.rideTo(10_000);
  expect(await rider.send('uploadFixes', { fixes: [rider.fix()] })).toMatchObject({
    status: 409,
    body: { ride: { state: 'finished' } },
  });
});

test('the end sweeps up someone whose phone never reported', async () => {
  const { event, rider } = await riderScene(server);
  await server.pass(4 * HOUR_MS);
  expect((await event.find(rider)).state).toBe('ended');
});

test('an end that is moved later takes fixes again', async () => {
  const { event, rider } = await riderScene(server);
  await server.pass(4 * HOUR_MS);
  await event.call('updateEvent', { endAt: iso(server.now() + HOUR_MS) });
  expect((await rider.upload()).state).toBe('tracking');
});

test('a lost signal that returns closes its own alert', async () => {
  const { event, rider } = await riderScene(server);
  await rider.rideTo(1000);
  await server.pass(10 * MINUTE_MS);
  await rider.rideTo(1500);
  expect(await event.alerts()).toMatchObject([
    { kind: 'signal_lost', status: 'false_alarm', note: 'Signal returned' },
  ]);
});

test('a danger zone drawn around someone who is already still applies to them', async () => {
  const { event, rider } = await riderScene(server);
  await rider.rideTo(1000);
  await rider.stand(3 * MINUTE_MS);
  const { lat, lon } = await event.find(rider);
  await event.call('addDangerZone', { label: 'Rockfall', circle: { lat, lon, radiusM: 100 } });
  await server.pass(0);
  expect((await event.find(rider)).state).toBe('stopped');
});

test('the trail holds the last 30 minutes', async () => {
  const { event, rider } = await riderScene(server, { startsInMs: -HOUR_MS });
  await rider.upload(
    [45, 31, 29, 10, 0].map(minutes =>
      rider.fix({ t: iso(server.now() - minutes * MINUTE_MS), lat: 45 + minutes / 1000 }),
    ),
  );
  const trail = await event.call('getTrail', { id: rider.id });
  expect(polyline.decode(trail.polyline).map(([lat]) => lat)).toEqual([45.029, 45.01, 45]);
});

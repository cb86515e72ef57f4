import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { gzipSync } from 'node:zlib';
import { routes, splitArgs } from '@lanterne/shared/api';
import {
  MAX_BUFFERED_FIXES,
  MAX_CSV_BYTES,
  MAX_GPX_BYTES,
  MAX_JSON_BYTES,
  MINUTE_MS,
} from '@lanterne/shared/constants';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { pointAt } from '../../dev/testEvent.js';
import { riderScene } from '../../server/test/scenes.js';
import { useTestServer } from '../../server/test/testServer.js';

const server = useTestServer();

/** Sends the headers and `bytes`, and gives the answer without ever ending the request. */
async function post(name, headers, bytes) {
  const { event, rider } = await riderScene(server);
  const { token } = name === 'uploadFixes' ? rider : server.admin;
  const sending = request(server.url + splitArgs(routes[name], { id: event.id }).path, {
    method: 'POST',
    headers: { Authorization: `Bearer ${token}`, 'Content-Length': bytes.length, ...headers },
  });
  sending.write(bytes);
  const [response] = await once(sending, 'response');
  const reply = { status: response.statusCode, ...(await json(response)) };
  sending.destroy();
  return reply;
}

test.each([
  ['importCourse', MAX_GPX_BYTES, '25 MB'],
  ['importRoster', MAX_CSV_BYTES, '5 MB'],
  ['uploadFixes', MAX_JSON_BYTES, '1 MB'],
  ['signInParticipant', MAX_JSON_BYTES, '1 MB'],
])('%s refuses an oversized body at its first byte', async (name, limit, words) => {
  expect(await post(name, { 'Content-Length': limit + 1 }, '{')).toMatchObject({
    status: 413,
    message: `This is too large. The limit is ${words}.`,
  });
});

test('a small body that unpacks to over the limit is refused', async () => {
  const packed = gzipSync(' '.repeat(20 * MAX_JSON_BYTES));
  expect((await post('uploadFixes', { 'Content-Encoding': 'gzip' }, packed)).status).toBe(413);
});

test.each(['{"fixes": [', 'null', '{"fixes": {}}', '['.repeat(1e5) + ']'.repeat(1e5)])(
  'a body that is not an upload is refused (%#)',
  async body => {
    expect((await post('uploadFixes', {}, body)).status).toBe(400);
  },
);

test('a full buffer is taken in one batch, and one fix more is refused with the limit', async () => {
  const { rider } = await riderScene(server);
  const fixes = Array.from({ length: MAX_BUFFERED_FIXES }, () => rider.fix());
  expect(await rider.upload(fixes)).toMatchObject({ dropped: 0 });
  await expect(rider.upload([...fixes, rider.fix()])).rejects.toThrow('at most 2000 fixes');
});

test('a call for help gets through with null for all that the phone does not know', async () => {
  const { rider } = await riderScene(server);
  const unknown = { lat: null, lon: null, t: null, requestId: null };
  expect(await rider.call('requestHelp', unknown)).toMatchObject({ kind: 'help' });
});

test('a phone that counts its fixes from 0 shows its battery at once', async () => {
  const { event, rider } = await riderScene(server);
  await rider.upload([rider.fix({ seq: 0, battery: 0.4 })]);
  expect(await event.find(rider)).toMatchObject({ battery: 0.4 });
});

const mostly = usual =>
  fc.oneof({ arbitrary: usual, weight: 20 }, fc.jsonValue({ maxDepth: 1 }), fc.double());
const between = (min, max) => fc.double({ min, max, noNaN: true });
const coordinate = (axis, limit) =>
  fc.oneof(
    fc.nat(11_000).map(metres => pointAt(metres)[axis]),
    between(-limit, limit),
  );

test('no run of uploads causes a fault, or leaves HQ a record that it cannot read', async () => {
  const { event } = await riderScene(server, { lastsMs: 100_000 * MINUTE_MS });
  const aroundNow = fc
    .integer({ min: -20 * MINUTE_MS, max: MINUTE_MS })
    .map(ms => new Date(server.now() + ms));
  const fix = fc.record({
    seq: mostly(fc.oneof(fc.nat(50), fc.nat(), fc.maxSafeInteger())),
    t: mostly(fc.oneof({ arbitrary: aroundNow, weight: 9 }, fc.date())),
    lat: mostly(coordinate('lat', 90)),
    lon: mostly(coordinate('lon', 180)),
    accuracyM: mostly(between(0, 60)),
    speedMps: mostly(between(-1, 1001)),
    battery: mostly(between(-1, 2)),
  });
  const upload = fc.record({
    fixes: fc.array(mostly(fix), { maxLength: 40, size: 'max' }),
    hasMore: fc.boolean(),
    thenMs: fc.nat(11 * MINUTE_MS),
  });

  const property = fc.asyncProperty(fc.array(upload, { maxLength: 4 }), async uploads => {
    const rider = await event.addRider();
    for (const { thenMs, ...body } of uploads) {
      expect((await rider.call('uploadFixes', body)).dropped).toBeLessThanOrEqual(
        body.fixes.length,
      );
      await server.pass(thenMs);
    }
    // Each of these throws on a refusal, or on a reply that breaks the contract.
    await event.call('getAlert', await rider.call('requestHelp').then(({ id }) => ({ id })));
    await event.call('getTrail', { id: rider.id });
    await event.call('listFixes', { id: rider.id });
    await event.call('markParticipant', { id: rider.id, as: 'withdrawn' });
  });
  await fc.assert(property, { seed: 8, numRuns: 100 });
});

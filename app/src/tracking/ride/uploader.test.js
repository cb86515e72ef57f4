import { MINUTE_MS, SECOND_MS } from '@lanterne/shared/constants';
import fc from 'fast-check';
import { iso, SAMPLE_START } from '../../../../dev/standIns/records.js';
import { createMemoryStorage } from '../../../../dev/standIns/storage.js';
import { createPocket, createRidingPocket } from '../../../test/pocket.js';
import { refusal, stopCheck } from '../../../test/rides.js';

jest.useFakeTimers();

const FAULTS = ['offline', 'losing_replies', 'captive_portal', 'hanging'];
const seqsOn = backend => backend.records.fixes.map(({ seq }) => seq);
const oneTo = last => Array.from({ length: last }, (_, index) => index + 1);

test('a moving phone uploads every 10 s', async () => {
  const { backend, travel } = await createRidingPocket();
  backend.calls.length = 0;
  await travel(MINUTE_MS);
  expect(backend.calls.map(({ name }) => name)).toEqual(Array(6).fill('uploadFixes'));
});

test('a phone with no usable GPS still calls, with an empty batch', async () => {
  const { backend, stand } = await createRidingPocket();
  await stand(15 * SECOND_MS, { accuracyM: 300 });
  expect(backend.bodiesOf('uploadFixes').at(-1).fixes).toEqual([]);
});

test('the backlog goes the moment the connection returns', async () => {
  const { backend, setNetwork, stand } = await createRidingPocket();
  await setNetwork('offline');
  await stand(MINUTE_MS);
  await setNetwork('online');
  expect(seqsOn(backend)).toEqual(oneTo(9));
});

test('every batch of a backlog but the last says that more is coming', async () => {
  const { backend, setNetwork, stand } = await createRidingPocket();
  await setNetwork('offline');
  await stand(40 * MINUTE_MS, { everyMs: 10 * SECOND_MS });
  backend.calls.length = 0;
  await setNetwork('online');
  expect(backend.bodiesOf('uploadFixes').map(({ hasMore }) => hasMore)).toEqual([
    true,
    true,
    false,
  ]);
});

test.each(FAULTS)('a connection that was %s loses nothing and jams nothing', async fault => {
  const { backend, setNetwork, stand } = await createRidingPocket();
  await setNetwork(fault);
  await stand(MINUTE_MS, { everyMs: 10 * SECOND_MS });
  await setNetwork('online');
  await stand(20 * SECOND_MS, { everyMs: 10 * SECOND_MS });
  expect(seqsOn(backend)).toEqual(oneTo(11));
});

test('a failed upload is retried twice with backoff, then at the usual pace', async () => {
  const { clock, backend, stand } = await createRidingPocket();
  const [from, seconds] = [clock.now(), []];
  backend.answer('uploadFixes', () => {
    seconds.push((clock.now() - from) / SECOND_MS);
    refusal(503, 'UNAVAILABLE')();
  });
  await stand(35 * SECOND_MS);
  expect(seconds).toEqual([10, 11, 14, 24, 34]);
});

test('a late reply does not undo newer news', async () => {
  const { clock, backend, after, setRide, stand, status } = await createRidingPocket();
  const staleReply = { ...backend.ride(), dropped: 0 };
  let reply;
  backend.answer('uploadFixes', () => new Promise(resolve => (reply = resolve)));
  await stand(10 * SECOND_MS);
  await setRide(stopCheck(clock));
  await after(() => reply(staleReply));
  expect(status().ride.state).toBe('stopped');
});

test('through any mix of outages and restarts, the server gets each fix once, in order', async () => {
  const opensAt = SAMPLE_START - 30 * MINUTE_MS;
  const stretch = fc.record({
    condition: fc.constantFrom('online', 'no_socket', ...FAULTS),
    seconds: fc.integer({ min: 1, max: 45 }),
    /** How far the app gets with one more reading before it is killed, in turns of the promise queue. */
    turnsToKill: fc.option(fc.nat(120), { freq: 2 }),
  });

  async function ride(stretches) {
    const storage = createMemoryStorage();
    const setMany = jest.spyOn(storage, 'setMany');
    const pocket = await createPocket({ now: opensAt - 20 * SECOND_MS, storage });
    for (const { condition, seconds, turnsToKill } of stretches) {
      await pocket.setNetwork(condition);
      await pocket.travel(seconds * SECOND_MS);
      if (turnsToKill !== null) {
        pocket.clock.advance(10 * SECOND_MS);
        pocket.phone.gps.moveTo({ lat: 45, lon: 6 });
        for (let turn = 0; turn < turnsToKill; turn += 1) await null;
        await pocket.restart();
      }
    }
    await pocket.setNetwork('online');
    await pocket.travel(30 * SECOND_MS);
    await pocket.stand(10 * SECOND_MS, { accuracyM: 300 });

    const buffered = setMany.mock.calls.map(([entries]) => JSON.parse(Object.values(entries)[0]));
    const sent = pocket.backend.bodiesOf('uploadFixes').flatMap(({ fixes }) => fixes);
    expect(pocket.backend.records.fixes).toEqual(buffered);
    expect(seqsOn(pocket.backend)).toEqual(oneTo(Math.max(1, buffered.length)));
    expect([...buffered, ...sent].filter(({ t }) => t < iso(opensAt))).toEqual([]);
  }

  await fc.assert(fc.asyncProperty(fc.array(stretch, { maxLength: 8 }), ride), {
    seed: 30,
    numRuns: 60,
  });
});

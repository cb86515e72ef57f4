import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@lanterne/shared/constants';
import { iso } from '../../../../dev/standIns/records.js';
import {
  POST,
  responderOnDuty,
  responderOnTheWay,
  signedInResponder,
} from '../../../test/responderPhone.js';

jest.useFakeTimers();

const positionsAt = backend => backend.bodiesOf('reportPosition');

describe('positions', () => {
  test('the first goes at once, and then one every 5 s though the responder stands still', async () => {
    const { backend, clock, setNetwork, wait } = await responderOnDuty();
    await setNetwork('no_socket');
    const from = clock.now();
    await wait(12 * SECOND_MS);
    expect(positionsAt(backend)).toEqual(
      [0, 5, 10].map(seconds => ({ ...POST, t: iso(from + seconds * SECOND_MS) })),
    );
  });

  test('a GPS that has fallen quiet is asked for one', async () => {
    const { backend, clock, phone, after } = await responderOnDuty();
    clock.advance(MINUTE_MS);
    await after(phone.gps.wake);
    expect(positionsAt(backend).at(-1).t).toBe(iso(clock.now()));
  });

  test("they are timed by the server's clock", async () => {
    const { backend, clock } = await responderOnDuty({ phoneAheadMs: -HOUR_MS });
    expect(positionsAt(backend)).toEqual([{ ...POST, t: iso(clock.now()) }]);
  });

  test('a reading from before the duty is never sent', async () => {
    const { backend, clock, duty, after, wait } = await signedInResponder();
    await after(duty.goOnDuty);
    await wait(15 * SECOND_MS, { at: clock.now() - SECOND_MS });
    expect(positionsAt(backend)).toEqual([]);
  });

  test('readings that are far out count as no GPS', async () => {
    const { status, wait } = await responderOnDuty();
    await wait(MINUTE_MS, { accuracyM: 1500 });
    expect(status()).toMatchObject({ hasGps: false, isOffline: false });
  });
});

describe('the connection', () => {
  test.each(['offline', 'captive_portal', 'hanging'])(
    'is known to be down: %s',
    async condition => {
      const { status, setNetwork, wait } = await responderOnDuty();
      await setNetwork(condition);
      await wait(20 * SECOND_MS);
      expect(status().isOffline).toBe(true);
    },
  );

  test('a short gap passes in silence', async () => {
    const { heard, setNetwork, wait } = await responderOnDuty();
    await setNetwork('offline');
    await wait(MINUTE_MS);
    await setNetwork('online');
    expect(heard()).toEqual([]);
  });

  test('a long gap is said once, and so is its end', async () => {
    const { heard, setNetwork, wait } = await responderOnDuty();
    await setNetwork('offline');
    await wait(3 * MINUTE_MS);
    await setNetwork('online');
    expect(heard()).toEqual([
      'HQ cannot reach this phone. Keep your radio on.',
      'HQ can reach this phone again.',
    ]);
  });

  test('a phone that is off duty and put away makes no calls', async () => {
    const { backend, clock, phone, after } = await signedInResponder({ isInSight: false });
    clock.advance(HOUR_MS);
    await after(phone.gps.wake);
    expect(backend.calls.map(({ name }) => name)).toEqual(['signInStaff']);
  });
});

describe('a late message', () => {
  /** Gives a function that delivers what the server would say now. */
  function holdBack({ backend, after }) {
    const late = JSON.parse(JSON.stringify(backend.duty()));
    return () => after(() => backend.tell('duty', late));
  }

  test('does not take a new assignment away', async () => {
    const responder = await responderOnDuty();
    const deliver = holdBack(responder);
    await responder.dispatch();
    await deliver();
    expect(responder.status().assignment.stage).toBe('new');
  });

  test('does not bring back an assignment that HQ took away', async () => {
    const responder = await responderOnTheWay();
    const deliver = holdBack(responder);
    await responder.standDown();
    await deliver();
    expect(responder.status().assignment).toBeNull();
  });

  test("does not undo a change to the alert, whatever the responder's version", async () => {
    const { backend, after, changeAlert, status } = await responderOnTheWay();
    const { assignment } = backend.records;
    await changeAlert({ kind: 'help' });
    await after(() => backend.setDuty({ assignment }));
    expect(status().assignment.kind).toBe('help');
  });

  test("does not undo a step's own reply", async () => {
    const { backend, setNetwork, take, wait, status } = await responderOnTheWay();
    const late = JSON.parse(JSON.stringify(backend.duty()));
    backend.answer('reportPosition', () => late);
    await setNetwork('no_socket');
    await take('markNotFound');
    await wait(10 * SECOND_MS);
    expect(status().assignment).toBeNull();
  });
});

test('the layout is fetched again when HQ changes it', async () => {
  const { backend, duty, after } = await responderOnDuty();
  const { id } = backend.records.event;
  backend.records.layout.staffPosts.push({ id, eventId: id, label: 'Post 9', ...POST });
  await after(() => backend.tell('changed', { what: ['layout'] }));
  expect(duty.layout.get().staffPosts).toMatchObject([{ label: 'Post 9' }]);
});

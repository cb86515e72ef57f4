import { setImmediate as nextTurn } from 'node:timers/promises';
import { SECOND_MS } from '@lanterne/shared/constants';
import { pointAt } from '../../dev/testEvent.js';
import { createRuntime } from '../src/runtime.js';
import { createRide } from '../src/tracking/ride/ride.js';
import { createStandIns } from './standIns.js';

const SIGN_IN = { eventCode: 'K7M4QX', bib: '101', name: 'Min Lee' };
const RIDING_MPS = 8;

const phones = [];

afterEach(() => {
  expect(phones.splice(0).flatMap(({ log }) => log.crashes)).toEqual([]);
});

async function launchWithNoScreen(phone, devices) {
  const runtime = createRuntime({ ...phone.launch(), ...devices });
  const ride = createRide(runtime);
  await ride.ready;
  return { ...runtime, ride };
}

/**
 * A participant's phone on the in-memory backend, signed in and, unless `hasConsent` is false, past
 * Consent. It has no screen unless `launch` draws one, and `act` then wraps each change. The other
 * options are createStandIns's.
 */
export async function createPocket({
  hasConsent = true,
  devices,
  launch = launchWithNoScreen,
  act = work => work(),
  ...options
} = {}) {
  const standIns = createStandIns({ location: 'always', ...options });
  const { clock, backend, phone } = standIns;
  phones.push(phone);
  let alongM = 0;

  /** Starts `work`, and lets the app do all it can about it. A hung request does not hold it up. */
  const after = work =>
    act(async () => {
      work();
      await nextTurn();
    });

  /** Time passes, with a reading every `everyMs` while GPS is on. */
  async function pass(ms, { everyMs = SECOND_MS, movingMps = 0, ...reading } = {}) {
    for (let leftMs = ms; leftMs > 0; leftMs -= everyMs) {
      clock.advance(everyMs);
      alongM += (movingMps * everyMs) / SECOND_MS;
      await after(phone.catchUp);
      await after(() => phone.gps.moveTo({ ...pointAt(alongM), speedMps: movingMps, ...reading }));
      await after(backend.beat);
    }
  }

  const pocket = {
    ...standIns,
    after,
    stand: pass,
    travel: (ms, reading) => pass(ms, { movingMps: RIDING_MPS, ...reading }),
    status: () => pocket.ride.get(),
    setNetwork: condition => after(() => phone.network.set(condition)),
    /** What the server decides. It reaches the phone at once if the socket is up. */
    setRide: changes => after(() => backend.setRide(changes)),
    /** What has been spoken since this was last called. */
    heard: () => phone.log.spoken.splice(0).map(({ text }) => text),
    async restart() {
      pocket.runtime = await launch(phone, devices);
      pocket.ride = pocket.runtime.ride;
      await act(nextTurn);
    },
    async signIn() {
      const { client, session, ride } = pocket.runtime;
      const deviceId = ride.deviceId();
      const reply = await client.call('signInParticipant', { ...SIGN_IN, deviceId });
      await after(() => session.set({ role: 'participant', ...reply }));
    },
  };

  await pocket.restart();
  await pocket.signIn();
  if (hasConsent) await after(() => pocket.ride.giveConsent({}));
  return pocket;
}

/** The same, half a minute into a ride and with nothing left unheard. */
export async function createRidingPocket(options) {
  const pocket = await createPocket(options);
  await pocket.setRide({ state: 'tracking' });
  await pocket.travel(30 * SECOND_MS, { everyMs: 10 * SECOND_MS });
  pocket.heard();
  return pocket;
}

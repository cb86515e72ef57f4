import { setImmediate as nextTurn } from 'node:timers/promises';
import { SECOND_MS } from '@lanterne/shared/constants';
import { fromMetres } from '@lanterne/shared/geo';
import { moveAlert } from '@lanterne/shared/rules';
import { iso, sampleAlert } from '../../dev/standIns/records.js';
import { createPhoneRuntime } from '../src/phoneRuntime.js';
import { assignmentOf, MOVES } from '../src/tracking/duty/assignment.js';
import { createStandIns } from './standIns.js';

/** 1.2 km to the south-west of the sample alert. */
export const POST = fromMetres(sampleAlert(0), { x: -850, y: -850 });

let crashes = [];
afterEach(() => expect(crashes.splice(0)).toEqual([]));

async function launchInPocket(phone, devices) {
  const runtime = createPhoneRuntime({ ...phone.launch(), ...devices });
  return runtime.ready.then(() => runtime);
}

/** HQ's side of an assignment, on the in-memory backend. It takes each step by the shared rules. */
function createHq({ backend, clock }) {
  const { records } = backend;
  let version = 1;

  function change(changes) {
    const alert = { ...records.assignment, ...changes, version: (version += 1) };
    backend.setDuty({ assignment: assignmentOf({ alert, responder: records.responder }) });
    return alert;
  }
  const move = (name, details) =>
    change(moveAlert(records.assignment, name, iso(clock.now()), details));

  for (const [route, name] of Object.entries(MOVES))
    backend.answer(route, body => move(name, body));

  return {
    change,
    standDown: () => move('stood_down'),
    dispatch: changes =>
      change({
        ...sampleAlert(clock.now(), { status: 'dispatched', responderId: records.responder.id }),
        dispatchedAt: iso(clock.now()),
        ...changes,
      }),
  };
}

/**
 * A responder's phone on the in-memory backend, signed in and off duty. It has no screen unless
 * `launch` draws one, and `act` then wraps each change. The other options are createStandIns's.
 */
export async function signedInResponder(options = {}) {
  const { devices, launch = launchInPocket, act = work => work(), ...settings } = options;
  const standIns = createStandIns(settings);
  const { clock, phone } = standIns;
  const hq = createHq(standIns);
  ({ crashes } = phone.log);

  const after = work => act(() => nextTurn(work()).then(() => {}));

  const responder = {
    ...standIns,
    after,
    status: () => responder.duty.get(),
    dispatch: changes => after(() => hq.dispatch(changes)),
    changeAlert: changes => after(() => hq.change(changes)),
    standDown: () => after(hq.standDown),
    setNetwork: condition => after(() => void phone.network.set(condition)),
    take: (route, fields) =>
      after(() => responder.duty.takeStep(route, responder.status().assignment, fields)),
    /** What has been spoken since this was last called. */
    heard: () => phone.log.spoken.splice(0).map(({ text }) => text),
    /** Time passes at the post, with a reading each second while GPS is on, and no other event. */
    async wait(ms, reading) {
      for (let passedMs = 0; passedMs < ms; passedMs += SECOND_MS) {
        clock.advance(SECOND_MS);
        await after(() => void phone.gps.moveTo({ ...POST, ...reading }));
      }
    },
    async restart() {
      responder.runtime = await launch(phone, devices);
      responder.duty = responder.runtime.duty;
      await after(() => {});
    },
    async signIn() {
      const { client, session } = responder.runtime;
      const reply = await client.call('signInStaff', {
        eventCode: 'K7M4QX',
        staffCode: 'N3JQU6AE',
      });
      await after(() => session.set({ role: 'responder', ...reply }));
    },
  };

  await responder.restart();
  await responder.signIn();
  return responder;
}

/** The same, on duty with the phone put away, and with nothing left unheard. */
export async function responderOnDuty(options) {
  const responder = await signedInResponder(options);
  await responder.after(responder.duty.goOnDuty);
  responder.phone.settings.isInSight = false;
  await responder.wait(SECOND_MS);
  responder.heard();
  return responder;
}

/** The same, with an assignment that they have accepted. */
export async function responderOnTheWay(options) {
  const responder = await responderOnDuty(options);
  await responder.dispatch();
  await responder.take('acceptAlert');
  responder.heard();
  return responder;
}

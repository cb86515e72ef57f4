// An event for a test, made and ridden through the real API. `server` is `{ url, admin, now, pass }`.
import { HOUR_MS, MINUTE_MS, PROMPT_MS, SECOND_MS } from '@lanterne/shared/constants';
import { fromMetres } from '@lanterne/shared/geo';
import { createApiCaller } from './apiCaller.js';
import { toGpx } from './gpx.js';
import { iso } from './standIns/records.js';

const SPEED_MPS = 10;
const FIX_EVERY_S = 10;
const FIXES_PER_UPLOAD = 6;

/** The test course runs 10 km due east. This is the point `alongM` down it and `offM` to the north. */
export const pointAt = (alongM, offM = 0) =>
  fromMetres({ lat: 45, lon: 6 }, { x: alongM, y: offM });

export const TEST_COURSE_GPX = toGpx(
  Array.from({ length: 101 }, (_, index) => {
    const { lat, lon } = pointAt(index * 100);
    return [lat, lon, 400 + 60 * Math.sin(index / 16)];
  }),
);

function createRider(server, participant, token) {
  const caller = createApiCaller(server.url, token);
  let seq = 0;
  let alongM = 0;

  /** The rider's next fix: where they are, now, unless `fields` says otherwise. */
  const fix = fields => ({
    seq: (seq += 1),
    t: iso(server.now()),
    ...pointAt(alongM),
    accuracyM: 5,
    speedMps: 0,
    battery: 0.8,
    ...fields,
  });
  const upload = (fixes = [fix()]) => caller.call('uploadFixes', { fixes });

  /** Moves the server's clock along, uploading as a phone would. Gives the last reply. */
  async function travel(seconds, speedMps) {
    let reply;
    for (let left = Math.ceil(seconds / FIX_EVERY_S); left > 0; left -= FIXES_PER_UPLOAD) {
      const fixes = Array.from({ length: Math.min(left, FIXES_PER_UPLOAD) }, (_, index) => {
        alongM += speedMps * FIX_EVERY_S;
        return fix({ t: iso(server.now() + (index + 1) * FIX_EVERY_S * SECOND_MS), speedMps });
      });
      await server.pass(fixes.length * FIX_EVERY_S * SECOND_MS);
      reply = await upload(fixes);
    }
    return reply;
  }

  const rideTo = metres => travel((metres - alongM) / SPEED_MPS, SPEED_MPS);
  const stand = ms => travel(ms / SECOND_MS, 0);

  return {
    ...participant,
    ...caller,
    fix,
    upload,
    rideTo,
    stand,
    consent: body => caller.call('giveConsent', { id: participant.id, ...body }),
    /** Rides to `metres`, lies there and ignores the prompt, so that an alert opens. */
    async fallAt(metres) {
      await rideTo(metres);
      await stand(5 * MINUTE_MS);
      await server.pass(PROMPT_MS);
    },
  };
}

export async function createTestEvent(
  server,
  { startsInMs = 0, lastsMs = 4 * HOUR_MS, admin = server.admin, ...fields } = {},
) {
  const anyone = createApiCaller(server.url);
  const startAt = server.now() + startsInMs;
  const event = await admin.call('createEvent', {
    name: 'Larch Valley Ten',
    sport: 'road_cycling',
    timeZone: 'Europe/Paris',
    startAt: iso(startAt),
    endAt: iso(startAt + lastsMs),
    hqPhone: '04 55 50 01 00',
    emergencyPhone: '112',
    ...fields,
  });
  const call = (name, args) => admin.call(name, { id: event.id, ...args });
  await call('importCourse', { bytes: TEST_COURSE_GPX });
  let lastBib = 100;

  const register = person =>
    call('addParticipant', {
      bib: String((lastBib += 1)),
      name: 'Min Lee',
      group: 'Open',
      phone: '06 55 50 01 01',
      isMinor: false,
      ...person,
    });

  async function signIn(participant, deviceId = 'first phone') {
    const { bib, name } = participant;
    const { token } = await anyone.call('signInParticipant', {
      eventCode: event.code,
      bib,
      name,
      deviceId,
    });
    return createRider(server, participant, token);
  }

  return {
    ...event,
    /** Calls a route as the administrator, on this event unless `args` has another `id`. */
    call,
    anyone,
    register,
    signIn,
    alerts: () => call('listAlerts'),
    /** The participant as HQ sees them now. */
    find: async ({ id }) => (await call('listParticipants')).find(each => each.id === id),
    /** An adult who has signed in and consented, at the start line. */
    async addRider(person) {
      const rider = await signIn(await register(person));
      await rider.consent();
      return rider;
    },
    /** A responder on duty, `atM` metres down the course. */
    async addResponder({ atM = 0, ...person } = {}) {
      const responder = await call('addResponder', { name: 'Moto 1', role: 'medic', ...person });
      const { token } = await anyone.call('signInStaff', {
        eventCode: event.code,
        staffCode: responder.staffCode,
      });
      const caller = createApiCaller(server.url, token);
      await caller.call('setDuty', { available: true });
      await caller.call('reportPosition', pointAt(atM));
      return { ...responder, ...caller };
    },
  };
}

import { routes, socketMessages } from '@lanterne/shared/api';
import { DAY_MS } from '@lanterne/shared/constants';
import { mapValues } from 'es-toolkit';
import { beforeAll, expect, test } from 'vitest';
import { createApiCaller } from '../../dev/apiCaller.js';
import { createGuardianLink } from '../../dev/guardianLink.js';
import { openFeed } from '../../dev/openFeed.js';
import { createTestEvent } from '../../dev/testEvent.js';
import { openSession } from '../../server/services/sessions.js';
import { gpx, track } from '../../server/test/gpxFiles.js';
import { useTestServer } from '../../server/test/testServer.js';
import {
  ANYONE,
  CHECKPOINT,
  DANGER_ZONE,
  FEED_ACCESS,
  NOT_SIGNED_IN,
  ROUTE_ACCESS,
  STAFF_POST,
} from './accessTable.js';

const server = useTestServer();
const deadTokens = { nobody: '', madeUp: 'made-up' };
let elsewhere;

const addAdmin = name => server.addAdmin({ email: `${name}@example.org`, password: 'long enough' });

/** Each test gets sessions of its own, since a route may end them. */
const newToken = (role, { id, eventId }) =>
  openSession({ db: server.pool, clock: server }, { role, userId: id, eventId });

async function staffEvent(owner) {
  const admin = { ...owner, ...createApiCaller(server.url, await newToken('admin', owner)) };
  const event = await createTestEvent(server, { admin });
  return { admin, event, rider: await event.addRider(), responder: await event.addResponder() };
}

function keepAsDead(how, { admin, rider, responder }) {
  deadTokens[`${how}Admin`] = admin.token;
  deadTokens[`${how}Participant`] = rider.token;
  deadTokens[`${how}Responder`] = responder.token;
}

beforeAll(async () => {
  keepAsDead('expired', await staffEvent(server.admin));
  await server.pass(31 * DAY_MS);

  const revoked = await staffEvent(server.admin);
  await revoked.event.call('releaseBib', { id: revoked.rider.id });
  await revoked.event.call('replaceStaffCode', { id: revoked.responder.id });
  await revoked.admin.call('signOut');
  keepAsDead('revoked', revoked);

  elsewhere = await staffEvent(await addAdmin('stranger'));
});

async function setScene() {
  const scene = await staffEvent(server.admin);
  const tokens = {
    ...deadTokens,
    otherAdmin: await newToken('admin', elsewhere.admin),
    otherParticipant: await newToken('participant', elsewhere.rider),
    otherResponder: await newToken('responder', elsewhere.responder),
    fellowParticipant: (await scene.event.addRider()).token,
    fellowResponder: (await scene.event.addResponder()).token,
    // The owners come last, so that the record is still there for everyone else to try.
    participant: scene.rider.token,
    responder: scene.responder.token,
    admin: scene.admin.token,
  };
  return { ...scene, tokens };
}

async function dispatchHelp({ event, rider, responder }) {
  const { id } = await rider.call('requestHelp');
  return event.call('dispatchAlert', { id, responderId: responder.id });
}

const idOf = ({ id }) => ({ id });

const RECORDS = {
  event: ({ event }) => idOf(event),
  participant: ({ rider }) => idOf(rider),
  responder: ({ responder }) => idOf(responder),
  minor: ({ event }) => event.register({ isMinor: true }).then(idOf),
  checkpoint: ({ event }) => event.call('addCheckpoint', CHECKPOINT).then(idOf),
  staffPost: ({ event }) => event.call('addStaffPost', STAFF_POST).then(idOf),
  dangerZone: ({ event }) => event.call('addDangerZone', DANGER_ZONE).then(idOf),
  alert: scene => dispatchHelp(scene).then(idOf),
  eventAdmin: ({ event, admin }) => ({ id: event.id, adminId: admin.id }),
  field: ({ event, rider }) => ({ id: event.id, participantIds: [rider.id] }),
  sightings: async scene => ({ id: scene.event.id, alerts: [await dispatchHelp(scene)] }),
  staffLogin: ({ event, responder }) => ({ eventCode: event.code, staffCode: responder.staffCode }),
  participantLogin: ({ event, rider }) => ({ ...rider, eventCode: event.code, deviceId: 'new' }),
  async assignment({ rider, responder }) {
    return { ...idOf(await rider.call('requestHelp')), responderId: responder.id };
  },
  async courseInPieces({ event }) {
    await event.call('importCourse', {
      bytes: gpx(track('A', [0, 900]), track('B', [5000, 5500])),
    });
    return idOf(event);
  },
  async guardianLink({ event, admin }) {
    const minor = await event.register({ isMinor: true });
    const { url } = await createGuardianLink({ ...server, admin }, minor);
    return { token: url.split('/').at(-1) };
  },
};

function outcomeOf({ status }) {
  if (status === 401) return 'asked to sign in';
  if (status === 403 || status === 404) return 'refused';
  return status < 500 ? 'let in' : 'server fault';
}

function expectedOutcome(caller, allowed) {
  if (allowed.includes(caller)) return 'let in';
  return NOT_SIGNED_IN.includes(caller) ? 'asked to sign in' : 'refused';
}

test('every route has a row', () => {
  expect(Object.keys(ROUTE_ACCESS).sort()).toEqual(Object.keys(routes).sort());
});

test.each(Object.entries(ROUTE_ACCESS))(
  '%s lets in those of its row, and nobody else',
  async (name, [allowed, record, fields]) => {
    const scene = await setScene();
    const args = { ...(await RECORDS[record]?.(scene)), ...fields };
    const outcomes = {};
    for (const [caller, token] of Object.entries(scene.tokens))
      outcomes[caller] = outcomeOf(await createApiCaller(server.url, token).send(name, args));

    expect(outcomes).toEqual(
      Object.fromEntries(ANYONE.map(caller => [caller, expectedOutcome(caller, allowed)])),
    );
  },
);

test('every socket event has a row', () => {
  expect(new Set(Object.keys(FEED_ACCESS))).toEqual(
    new Set(Object.values(socketMessages).flatMap(Object.keys)),
  );
});

test('each socket event reaches those of its row, and nobody else', async () => {
  const scene = await setScene();
  const feeds = {};
  for (const caller of ANYONE) {
    feeds[caller] = await openFeed(server.url, {
      token: scene.tokens[caller],
      eventId: scene.event.id,
    });
  }
  await dispatchHelp(scene);
  await scene.rider.upload();
  // Last, because it reaches every socket that was let in, behind whatever else was sent there.
  await scene.event.call('addStaffPost', STAFF_POST);

  const receiversOf = type => ANYONE.filter(caller => feeds[caller].dataOf(type).length > 0);
  await expect
    .poll(() => mapValues(FEED_ACCESS, (_row, type) => receiversOf(type)))
    .toEqual(FEED_ACCESS);
});

test.each(['otherAdmin', 'otherParticipant', 'otherResponder'])(
  'an %s who follows their own event hears nothing of this one',
  async caller => {
    const scene = await setScene();
    const token = scene.tokens[caller];
    const feed = await openFeed(server.url, { token, eventId: elsewhere.event.id });
    await dispatchHelp(scene);
    await scene.rider.upload();

    await createApiCaller(server.url, token).call('signOut');
    await feed.closed;
    expect(new Set(feed.messages.map(({ type }) => type))).toEqual(new Set(['heartbeat']));
  },
);

test("an administrator's list holds only their own events", async () => {
  await setScene();
  const ids = (await elsewhere.admin.call('listEvents')).map(({ id }) => id);
  const replies = await Promise.all(ids.map(id => elsewhere.admin.send('getEvent', { id })));
  expect(new Set(replies.map(({ status }) => status))).toEqual(new Set([200]));
});

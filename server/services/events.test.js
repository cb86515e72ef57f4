import { SOCKET_REFUSED } from '@lanterne/shared/api';
import { DAY_MS, MINUTE_MS } from '@lanterne/shared/constants';
import { expect, test, vi } from 'vitest';
import { openFeed } from '../../dev/openFeed.js';
import { createTestEvent, pointAt } from '../../dev/testEvent.js';
import { randomCode } from '../lib/secrets.js';
import { alertScene, riderScene } from '../test/scenes.js';
import { useTestServer } from '../test/testServer.js';

vi.mock('../lib/secrets.js', { spy: true });

const server = useTestServer();

const FORM = {
  name: 'Harbour Swim',
  sport: 'swimming',
  timeZone: 'Europe/Paris',
  startAt: '2031-07-06T08:00',
  endAt: '2031-07-06T12:00',
};
const create = fields => server.admin.call('createEvent', { ...FORM, ...fields });

test('a new event is a draft with a code and the default settings', async () => {
  expect(await create()).toMatchObject({
    status: 'draft',
    code: expect.stringMatching(/^[A-Z\d]{6}$/),
    stopThresholdSec: 300,
    laps: 1,
    ageOfMajority: 18,
    keepPositionsDays: 30,
  });
});

test('a code that another event has is drawn again', async () => {
  const { code } = await create();
  randomCode.mockReturnValueOnce(code).mockReturnValueOnce('ACDEFH');
  expect((await create()).code).toBe('ACDEFH');
});

test("a time with no offset is read in the event's zone", async () => {
  expect(await create({ timeZone: 'Asia/Seoul' })).toMatchObject({
    opensAt: '2031-07-05T22:30:00.000Z',
    startAt: '2031-07-05T23:00:00.000Z',
  });
});

test('an offset settles a time that comes twice', async () => {
  expect((await create({ endAt: '2031-10-26T02:30:00+01:00' })).endAt).toBe(
    '2031-10-26T01:30:00.000Z',
  );
});

test.each([
  ['startAt', '2031-03-30T02:30', 'clocks go forward'],
  ['endAt', '2031-10-26T02:30', 'comes twice'],
  ['endAt', '2031-07-06T08:00', 'after the start'],
  ['endAt', '2041-07-06T12:00', 'within a year'],
  ['startAt', '0031-07-06T08:00', 'Choose a year'],
  ['timeZone', 'Europe/Atlantis', 'Unknown time zone'],
])('%s of %s gets an error beside that field', async (field, value, cause) => {
  await expect(create({ [field]: value })).rejects.toMatchObject({
    status: 400,
    details: { fields: { [field]: expect.stringContaining(cause) } },
  });
});

test('an event in the past can be created', async () => {
  expect((await create({ startAt: '2030-07-06T08:00', endAt: '2030-07-06T12:00' })).status).toBe(
    'ended',
  );
});

test('zones are offered under the present names of their cities', async () => {
  expect(await server.admin.call('listTimeZones')).toEqual(
    expect.arrayContaining(['Asia/Kolkata', 'Europe/Kyiv', 'UTC']),
  );
});

test('an edit leaves the other settings as they were', async () => {
  const { id, startAt } = await create({ laps: 3 });
  expect(await server.admin.call('updateEvent', { id, endAt: '2031-07-06T14:00' })).toMatchObject({
    laps: 3,
    startAt,
    endAt: '2031-07-06T12:00:00.000Z',
  });
});

test('a shorter threshold reaches someone who has already stopped', async () => {
  const { event, rider } = await riderScene(server);
  await rider.rideTo(1000);
  await rider.stand(3 * MINUTE_MS);
  await event.call('updateEvent', { stopThresholdSec: 120 });
  await server.pass(0);
  expect((await event.find(rider)).state).toBe('stopped');
});

test('the list counts participants and unclosed alerts', async () => {
  const { event } = await alertScene(server);
  expect(await server.admin.call('listEvents')).toContainEqual(
    expect.objectContaining({ id: event.id, participantCount: 1, unclosedAlertCount: 1 }),
  );
});

test('arming an empty event names what is missing', async () => {
  const { id } = await create();
  expect((await server.admin.send('armEvent', { id })).body).toMatchObject({
    code: 'SETUP_INCOMPLETE',
    missing: ['course', 'finish', 'roster', 'responders'],
  });
});

test('a small field with no finish checkpoint and only a staff post can be armed', async () => {
  const event = await createTestEvent(server, { startsInMs: DAY_MS });
  await event.register();
  await event.call('addStaffPost', { label: 'Bridge', ...pointAt(500) });
  expect((await event.call('armEvent')).status).toBe('armed');
});

test('the checklist notes a small field and minors who lack consent', async () => {
  const event = await createTestEvent(server);
  await event.register();
  await event.register({ isMinor: true });
  expect((await event.call('getChecklist')).slice(-2)).toEqual([
    { item: 'field_size', isDone: false, isRequired: false, count: 2 },
    { item: 'guardians', isDone: false, isRequired: false, count: 1 },
  ]);
});

test("deleting an event closes its phones' sockets", async () => {
  const { event, rider } = await riderScene(server);
  const feed = await openFeed(server.url, { token: rider.token });
  await event.call('deleteEvent');
  expect(await feed.closed).toBe(SOCKET_REFUSED);
});

test('an event cannot be deleted while someone needs help', async () => {
  const { event } = await alertScene(server);
  await expect(event.call('deleteEvent')).rejects.toMatchObject({ code: 'ALERT_UNCLOSED' });
});

import { SOCKET_REFUSED } from '@lanterne/shared/api';
import { MINUTE_MS } from '@lanterne/shared/constants';
import { beforeEach, expect, test } from 'vitest';
import { SAMPLE_GUARDIAN } from '../../dev/guardianLink.js';
import { openFeed } from '../../dev/openFeed.js';
import { riderScene } from '../test/scenes.js';
import { useTestServer } from '../test/testServer.js';

const server = useTestServer();
let event;
let rider;

beforeEach(async () => {
  ({ event, rider } = await riderScene(server));
});

const edit = changes => event.call('updateParticipant', { id: rider.id, ...changes });
const remove = () => event.call('removeParticipant', { id: rider.id });

test('a bib that differs only by leading zeros is taken', async () => {
  await expect(event.register({ bib: `00${rider.bib}` })).rejects.toMatchObject({
    code: 'BIB_TAKEN',
    details: { fields: { bib: expect.any(String) } },
  });
});

test("an edit cannot take someone else's bib", async () => {
  const { bib } = await event.register();
  await expect(edit({ bib })).rejects.toMatchObject({ code: 'BIB_TAKEN' });
});

test.each([{ bib: '#' }, { name: '--' }])(
  '%o could never sign in, and is refused',
  async person => {
    await expect(event.register(person)).rejects.toThrow('Use at least one letter');
  },
);

test('a corrected bib and name are the ones that sign in', async () => {
  await edit({ bib: 'B020', name: 'Mina Lee' });
  await expect(event.signIn({ bib: 'b20', name: 'Mina Lee' })).resolves.toHaveProperty('token');
});

test('an edit leaves tracking on', async () => {
  await rider.rideTo(1000);
  expect(await edit({ group: 'Elite' })).toMatchObject({
    group: 'Elite',
    state: 'tracking',
    distanceM: 1000,
  });
});

test('the phone is told of an edit', async () => {
  const feed = await openFeed(server.url, { token: rider.token });
  await edit({ group: 'Elite' });
  await expect.poll(() => feed.dataOf('changed')).toEqual([{ what: ['participants'] }]);
});

test('marking a tracked adult as a minor stops their fixes', async () => {
  await rider.rideTo(1000);
  await edit({ isMinor: true });
  await expect(rider.upload()).rejects.toMatchObject({ status: 403 });
});

test("removal ends the phone's session and socket", async () => {
  const feed = await openFeed(server.url, { token: rider.token });
  await remove();
  expect(await feed.closed).toBe(SOCKET_REFUSED);
  await expect(rider.upload()).rejects.toMatchObject({ status: 401 });
});

test('someone who has not answered a stop check cannot be removed', async () => {
  await rider.rideTo(1000);
  await rider.stand(5 * MINUTE_MS);
  await expect(remove()).rejects.toMatchObject({ status: 409, code: 'STOP_CHECK_PENDING' });
});

test('someone with an unclosed alert cannot be removed', async () => {
  await rider.call('requestHelp');
  await expect(remove()).rejects.toMatchObject({ status: 409, code: 'ALERT_UNCLOSED' });
});

test('removal cannot erase the record of an incident', async () => {
  const { id } = await rider.call('requestHelp');
  await event.call('markFalseAlarm', { id });
  await expect(remove()).rejects.toMatchObject({ status: 409, code: 'ALERT_ON_RECORD' });
});

test.each([
  ['follows a change of their bib', () => edit({ bib: '900' }), '900'],
  ['is dropped when they are removed', remove, null],
  ['is dropped when they turn out to be a minor', () => edit({ isMinor: true }), null],
])("a minor's tie to the adult who leads them %s", async (_what, change, guardianBib) => {
  const minor = await event.register({ isMinor: true });
  await event.call('recordGuardianConsent', {
    id: minor.id,
    ...SAMPLE_GUARDIAN,
    basis: 'led_by_guardian',
    guardianBib: `0${rider.bib}`,
  });
  await change();
  expect((await event.find(minor)).guardian).toMatchObject({ decision: 'given', guardianBib });
});

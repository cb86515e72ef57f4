import { DAY_MS, MINUTE_MS, PROMPT_MS } from '@lanterne/shared/constants';
import { describe, expect, test } from 'vitest';
import { pointAt } from '../../dev/testEvent.js';
import { alertScene, riderScene } from '../test/scenes.js';
import { useTestServer } from '../test/testServer.js';

const server = useTestServer();

const fixesOf = ({ id }) => server.admin.call('listFixes', { id });
const askToDelete = ({ id }) => server.admin.call('deletePositions', { id });
const close = id => server.admin.call('markFalseAlarm', { id });
const passUntil = (event, afterEndMs) =>
  server.pass(Date.parse(event.endAt) + afterEndMs - server.now());

async function trackedScene(eventFields) {
  const scene = await riderScene(server, eventFields);
  await scene.rider.rideTo(1000);
  return scene;
}

describe('on schedule', () => {
  test("positions are kept for the event's number of days", async () => {
    const { event, rider } = await trackedScene({ keepPositionsDays: 2 });
    await passUntil(event, 2 * DAY_MS - 1);
    expect(await fixesOf(rider)).toHaveLength(10);
    await server.pass(1);
    expect(await fixesOf(rider)).toEqual([]);
  });

  test('no coordinate is left on the participant, their alerts or the responders', async () => {
    const { event, id } = await alertScene(server, { keepPositionsDays: 1 });
    async function tablesWithCoordinates() {
      const { rows } = await server.pool.query(
        `SELECT 'participants' AS name FROM participants
           WHERE event_id = $1 AND participants::text ~ '[^0-9]6\\.0[0-9]{4}'
         UNION ALL SELECT 'alerts' FROM alerts WHERE event_id = $1 AND lon IS NOT NULL
         UNION ALL SELECT 'responders' FROM responders WHERE event_id = $1 AND lon IS NOT NULL`,
        [event.id],
      );
      return rows.map(({ name }) => name);
    }
    await close(id);
    expect(await tablesWithCoordinates()).toEqual(['participants', 'alerts', 'responders']);
    await passUntil(event, DAY_MS);
    expect(await tablesWithCoordinates()).toEqual([]);
  });

  test('an unclosed alert holds back its own participant, and nobody else', async () => {
    const { event, rider } = await alertScene(server, { keepPositionsDays: 1 });
    const other = await event.addRider();
    await other.rideTo(500);
    await passUntil(event, DAY_MS);
    expect([(await fixesOf(rider)).length, (await fixesOf(other)).length]).toEqual([10, 0]);
  });

  test('what was held back goes once the alert closes', async () => {
    const { event, rider, id } = await alertScene(server, { keepPositionsDays: 1 });
    await passUntil(event, DAY_MS);
    await close(id);
    await server.pass(MINUTE_MS);
    expect(await fixesOf(rider)).toEqual([]);
  });

  test('positions that came after a deletion on request go too', async () => {
    const { event, rider } = await trackedScene({ keepPositionsDays: 1 });
    await event.call('markParticipant', { id: rider.id, as: 'finished' });
    await askToDelete(rider);
    await event.call('markParticipant', { id: rider.id, as: 'undone' });
    await rider.rideTo(2000);
    await passUntil(event, DAY_MS);
    expect(await fixesOf(rider)).toEqual([]);
  });
});

describe('on request', () => {
  test('a participant can delete their own', async () => {
    const { rider } = await trackedScene();
    expect(await rider.call('deletePositions', { id: rider.id })).toEqual({ isHeldBack: false });
    expect(await fixesOf(rider)).toEqual([]);
  });

  test('someone on the course stops being tracked, and both HQ and their phone can tell', async () => {
    const { event, rider } = await trackedScene();
    await askToDelete(rider);
    expect(await event.find(rider)).toMatchObject({ untracked: 'consent_ended', lat: null });
    expect((await rider.call('getRide')).ride.consent).toBe('needed');
  });

  test('someone who then agrees again is watched as before', async () => {
    const { event, rider } = await trackedScene();
    await askToDelete(rider);
    await rider.consent();
    await rider.fallAt(2000);
    expect(await event.alerts()).toMatchObject([{ kind: 'stopped', ...pointAt(2000) }]);
  });

  test('a finisher stays finished, with their distance', async () => {
    const { event, rider } = await trackedScene();
    await event.call('markParticipant', { id: rider.id, as: 'finished' });
    await askToDelete(rider);
    expect(await event.find(rider)).toMatchObject({ state: 'finished', distanceM: 1000 });
  });

  test('an unclosed alert keeps its place', async () => {
    const { rider, alert } = await alertScene(server);
    expect(await askToDelete(rider)).toEqual({ isHeldBack: true });
    await server.pass(MINUTE_MS);
    expect(await alert()).toMatchObject(pointAt(1000));
  });

  test('once it closes, the alert stays and its place goes', async () => {
    const { rider, id, alert } = await alertScene(server);
    await askToDelete(rider);
    await close(id);
    await server.pass(MINUTE_MS);
    expect(await alert()).toMatchObject({
      status: 'false_alarm',
      lat: null,
      lon: null,
      placeName: null,
      courseM: null,
    });
  });

  test('a stop check that goes unanswered still becomes an alert with a place', async () => {
    const { event, rider } = await trackedScene();
    await rider.stand(5 * MINUTE_MS);
    await askToDelete(rider);
    await server.pass(PROMPT_MS);
    expect(await event.alerts()).toMatchObject([pointAt(1000)]);
  });
});

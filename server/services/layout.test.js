import { MAX_GPX_BYTES, MINUTE_MS } from '@lanterne/shared/constants';
import { distanceM, toPoint } from '@lanterne/shared/geo';
import { beforeEach, expect, test } from 'vitest';
import { createTestEvent, pointAt, TEST_COURSE_GPX } from '../../dev/testEvent.js';
import { gpx, track } from '../test/gpxFiles.js';
import { useTestServer } from '../test/testServer.js';

const server = useTestServer();
let event;

beforeEach(async () => {
  event = await createTestEvent(server);
});

const TWO_LINES = gpx(track('Short', [1000, 4000]), track('Long', [20_000, 29_000]));
const TRIANGLE = [
  [45, 6],
  [45.01, 6],
  [45, 6.01],
];

const layout = () => event.call('getLayout');
const addCheckpoint = (kind, point) =>
  event.call('addCheckpoint', { name: 'Mill', kind, ...point });
const addCircle = (point, radiusM) =>
  event.call('addDangerZone', { label: 'Ford', circle: { ...point, radiusM } });

test('a failed import leaves the old course whole', async () => {
  const before = await layout();
  await expect(event.call('importCourse', { bytes: TWO_LINES.slice(0, -20) })).rejects.toThrow(
    'cut off',
  );
  expect(await layout()).toEqual(before);
});

test('a file over the limit is refused with the limit', async () => {
  await expect(
    event.call('importCourse', { bytes: Buffer.alloc(MAX_GPX_BYTES + 1) }),
  ).rejects.toThrow('25 MB');
});

test('of several lines the longest is taken, and all are shown', async () => {
  expect((await event.call('importCourse', { bytes: TWO_LINES })).pieces).toMatchObject([
    { name: 'Long', isChosen: true },
    { name: 'Short', isChosen: false },
  ]);
});

test('choosing another line makes it the course', async () => {
  await event.call('importCourse', { bytes: TWO_LINES });
  expect(await event.call('chooseCoursePiece', { index: 1 })).toMatchObject({
    lengthM: expect.closeTo(3000, 0),
    pieces: [{ isChosen: false }, { isChosen: true }],
  });
});

test('the rules follow the chosen line', async () => {
  await event.call('importCourse', { bytes: TWO_LINES });
  const rider = await event.addRider();
  await event.call('chooseCoursePiece', { index: 1 });
  await rider.rideTo(2500);
  expect((await event.find(rider)).courseM).toBeCloseTo(1500, 0);
});

test("a new file takes the old file's lines away", async () => {
  await event.call('importCourse', { bytes: TWO_LINES });
  await event.call('importCourse', { bytes: TEST_COURSE_GPX });
  await expect(event.call('chooseCoursePiece', { index: 1 })).rejects.toMatchObject({
    status: 404,
  });
});

test.each([
  ['Checkpoint', 'checkpoints', { name: 'Mill', kind: 'aid', ...pointAt(0) }, pointAt(700)],
  ['StaffPost', 'staffPosts', { label: 'Bridge', ...pointAt(0) }, { label: 'Old bridge' }],
  ['DangerZone', 'dangerZones', { label: 'Ford', polygon: TRIANGLE }, { note: 'Slippery' }],
])('a %s can be added, changed and removed', async (kind, list, place, changes) => {
  const { id } = await event.call(`add${kind}`, place);
  await event.call(`update${kind}`, { id, ...changes });
  expect((await layout())[list]).toMatchObject([{ ...place, ...changes }]);
  await event.call(`remove${kind}`, { id });
  expect((await layout())[list]).toEqual([]);
});

test.each(['start', 'finish'])('an event has one %s', async kind => {
  await addCheckpoint(kind, pointAt(0));
  await expect(addCheckpoint(kind, pointAt(900))).rejects.toThrow(`already has a ${kind}`);
});

test('an aid station cannot become a second finish', async () => {
  await addCheckpoint('finish', pointAt(10_000));
  const { id } = await addCheckpoint('aid', pointAt(900));
  await expect(event.call('updateCheckpoint', { id, kind: 'finish' })).rejects.toMatchObject({
    code: 'CHECKPOINT_EXISTS',
  });
});

test("a circle's polygon moves with it", async () => {
  const zone = await addCircle(pointAt(2000), 80);
  const { polygon } = await event.call('updateDangerZone', {
    ...zone,
    circle: { ...pointAt(5000), radiusM: 120 },
  });
  const radii = polygon.map(corner => Math.round(distanceM(toPoint(corner), pointAt(5000))));
  expect(new Set(radii)).toEqual(new Set([120]));
});

test('a circle redrawn by its corners is no longer a circle', async () => {
  const { id } = await addCircle(pointAt(2000), 80);
  expect(await event.call('updateDangerZone', { id, polygon: TRIANGLE })).toMatchObject({
    circle: null,
    polygon: TRIANGLE,
  });
});

test('a danger zone needs a shape', async () => {
  await expect(event.call('addDangerZone', { label: 'Ford' })).rejects.toMatchObject({
    status: 400,
  });
});

test('a finish that the course never reaches is pointed out', async () => {
  await addCheckpoint('finish', pointAt(10_000, 300));
  expect((await layout()).warnings).toEqual([
    { kind: 'finish_off_course', checkpointName: 'Mill', zoneLabel: null },
  ]);
});

test("a danger zone within an aid station's 100 m is pointed out", async () => {
  await addCheckpoint('aid', pointAt(2000));
  await addCircle(pointAt(2140), 50);
  expect((await layout()).warnings).toEqual([
    { kind: 'zone_overlaps_aid', checkpointName: 'Mill', zoneLabel: 'Ford' },
  ]);
});

test('a sound layout has no warnings', async () => {
  await addCheckpoint('finish', pointAt(10_000, 20));
  await addCheckpoint('aid', pointAt(2000));
  await addCircle(pointAt(2160), 50);
  expect((await layout()).warnings).toEqual([]);
});

test('a danger zone drawn around someone who has stopped halves their wait', async () => {
  const rider = await event.addRider();
  await rider.rideTo(2000);
  await rider.stand(3 * MINUTE_MS);
  await addCircle(pointAt(2000), 80);
  await server.pass(0);
  expect((await event.find(rider)).state).toBe('stopped');
});

test('a staff post that was sent to an alert cannot be removed', async () => {
  const post = await event.call('addStaffPost', { label: 'Bridge', ...pointAt(0) });
  const alert = await (await event.addRider()).call('requestHelp');
  await event.call('dispatchAlert', { id: alert.id, staffPostId: post.id });
  await expect(event.call('removeStaffPost', { id: post.id })).rejects.toMatchObject({
    code: 'ALERT_UNCLOSED',
  });
});

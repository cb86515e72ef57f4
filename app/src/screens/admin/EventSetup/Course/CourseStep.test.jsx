import { MAX_GPX_BYTES } from '@lanterne/shared/constants';
import { screen } from '@testing-library/react-native';
import { pointAt } from '../../../../../../dev/testEvent.js';
import { openSetup } from '../../../../../test/openSetup.js';
import { press } from '../../../../../test/organizer.js';
import { sampleCheckpoint, sampleCourse, sampleLayout } from '../../../../../test/setupSamples.js';
import { type } from '../../../../../test/touches.js';

const station = sampleCheckpoint('aid', 'Water', pointAt(2000));
const fileOf = size => ({
  name: 'course.gpx',
  size,
  read: jest.fn(async () => new ArrayBuffer(8)),
});

const openCourse = ({ course, checkpoints = [], ...options } = {}) =>
  openSetup({
    step: 'Course',
    getLayout: sampleLayout({ course: sampleCourse(course), checkpoints }),
    importCourse: sampleCourse(),
    chooseCoursePiece: sampleCourse(),
    addCheckpoint: station,
    updateCheckpoint: station,
    ...options,
  });

test('a file over the limit is refused without being read', async () => {
  const { phone } = await openCourse();
  phone.settings.fileToPick = fileOf(MAX_GPX_BYTES + 1);

  await press('Replace GPX');

  expect(await screen.findByText('course.gpx is too large. The limit is 25 MB.')).toBeVisible();
  expect(phone.settings.fileToPick.read).not.toHaveBeenCalled();
});

test("a live event's course is replaced only after a question", async () => {
  const { phone, backend } = await openCourse({ event: { status: 'live' } });
  phone.settings.fileToPick = fileOf(8);

  await press('Replace GPX');
  expect(backend.bodiesOf('importCourse')).toHaveLength(0);

  await press('Change the course');
  expect(backend.bodiesOf('importCourse')).toHaveLength(1);
});

test('another piece of the file can be chosen', async () => {
  const piece = (index, lengthM) => ({
    index,
    name: '',
    lengthM,
    isChosen: index === 0,
    points: [
      [45, 6],
      [45.1, 6],
    ],
  });
  const { backend } = await openCourse({ course: { pieces: [piece(0, 10_000), piece(1, 4000)] } });

  await press('Piece 2 · 4.0 km');

  expect(backend.bodiesOf('chooseCoursePiece')).toEqual([{ index: 1 }]);
});

test("the start and finish are offered at the line's ends", async () => {
  const { backend } = await openCourse();

  await press('Add start and finish');

  expect(backend.bodiesOf('addCheckpoint')).toEqual([
    { kind: 'start', name: 'Start', ...pointAt(0) },
    { kind: 'finish', name: 'Finish', ...pointAt(10_000) },
  ]);
});

test('a finish left behind by an earlier course is moved, not doubled', async () => {
  const { backend } = await openCourse({
    checkpoints: [sampleCheckpoint('finish', 'Stadium', pointAt(0, 9000))],
  });

  await press('Add start and finish');

  expect(backend.bodiesOf('updateCheckpoint')).toEqual([pointAt(10_000)]);
});

test('only the waypoints that are ticked become aid stations', async () => {
  const waypoints = [
    { name: 'Summit', ...pointAt(6000) },
    { name: 'Water', ...pointAt(2000) },
  ];
  const { backend } = await openCourse({ course: { waypoints } });

  await press('Choose aid stations');
  await screen.findByText(/^Stops within 100 m of an aid station are not checked/);
  await press(/^Water/, 'checkbox');
  await press('Add 1 aid station');

  expect(backend.bodiesOf('addCheckpoint')).toEqual([{ kind: 'aid', ...waypoints[1] }]);
});

test('every waypoint that a search finds can be ticked at once', async () => {
  const waypoints = Array.from({ length: 12 }, (_, index) => ({
    name: index % 4 === 0 ? 'Water' : 'Turn',
    ...pointAt(index * 800),
  }));
  await openCourse({ course: { waypoints } });

  await press('Choose aid stations');
  await type('Search', 'water');
  await press('All 3 below', 'checkbox');

  expect(screen.getByRole('button', { name: 'Add 3 aid stations' })).toBeEnabled();
});

test('a waypoint that is already an aid station is not offered again', async () => {
  const waypoints = [
    { name: 'Water', ...pointAt(2000) },
    { name: 'Water', ...pointAt(7000) },
  ];

  await openCourse({ course: { waypoints }, checkpoints: [station] });

  expect(await screen.findByText('1 waypoint')).toBeVisible();
});

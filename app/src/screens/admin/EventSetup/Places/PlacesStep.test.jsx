import { distanceM } from '@lanterne/shared/geo';
import { screen } from '@testing-library/react-native';
import { pointAt } from '../../../../../../dev/testEvent.js';
import { openSetup } from '../../../../../test/openSetup.js';
import { press } from '../../../../../test/organizer.js';
import { sampleCheckpoint, sampleLayout, saved } from '../../../../../test/setupSamples.js';
import { drag, tapMap, type } from '../../../../../test/touches.js';

const CORNERS = [pointAt(7000, 100), pointAt(7300, 100), pointAt(7300, -100)];
const polygon = CORNERS.map(({ lat, lon }) => [lat, lon]);
const station = sampleCheckpoint('aid', 'Mill Bridge', pointAt(2000));

const openMap = options =>
  openSetup({
    step: 'Map',
    getLayout: sampleLayout({ checkpoints: [station] }),
    addCheckpoint: station,
    updateCheckpoint: station,
    addStaffPost: saved({ label: 'Post 1', ...pointAt(0) }),
    addDangerZone: saved({ label: 'Danger zone 1', note: '', polygon, circle: null }),
    ...options,
  });

test('a tap on the map adds a place there', async () => {
  const { backend } = await openMap();

  await tapMap(pointAt(6000));
  await press('Staff post', 'radio');
  await press('Save');

  expect(backend.bodiesOf('addStaffPost')).toEqual([{ label: 'Post 1', ...pointAt(6000) }]);
});

test('a typed name survives a change of kind', async () => {
  await openMap();
  await press('Add checkpoint');

  await type('Name', 'Stadium');
  await press('Finish', 'radio');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Stadium');
});

test('a tap that misses the road can be moved onto the course', async () => {
  const { backend } = await openMap();

  await tapMap(pointAt(6000, 190));
  await press('Move 190 m onto the course');
  await press('Save');

  expect(distanceM(backend.bodiesOf('addCheckpoint')[0], pointAt(6000))).toBeLessThan(5);
});

test('a kilometre beyond the course is refused', async () => {
  const { backend } = await openMap();
  await tapMap(pointAt(6000));

  await type('At kilometre', '12');
  await press('Save');

  expect(screen.getByText('Enter a distance from 0 to 10.0')).toBeVisible();
  expect(backend.bodiesOf('addCheckpoint')).toEqual([]);
});

test('a dragged place moves only once it is saved', async () => {
  const { backend } = await openMap();

  await drag('Mill Bridge', pointAt(2500));
  expect(backend.bodiesOf('updateCheckpoint')).toEqual([]);

  await press('Save');
  expect(backend.bodiesOf('updateCheckpoint')).toMatchObject([pointAt(2500)]);
});

test('a danger zone takes a radius and a note', async () => {
  const { backend } = await openMap();

  await press('Add danger zone');
  await tapMap(pointAt(7000));
  await type('Radius, metres', '250');
  await type('Note', 'Loose gravel');
  await press('Save');

  expect(backend.bodiesOf('addDangerZone')).toEqual([
    { label: 'Danger zone 1', note: 'Loose gravel', circle: { ...pointAt(7000), radiusM: 250 } },
  ]);
});

describe('a polygon', () => {
  async function tapCorners() {
    const standIns = await openMap();
    await press('Add danger zone');
    await press('Polygon', 'radio');
    for (const corner of CORNERS) await tapMap(corner);
    return standIns;
  }

  test('has a corner for each tap', async () => {
    const { backend } = await tapCorners();

    await press('Save');

    expect(backend.bodiesOf('addDangerZone')).toMatchObject([{ polygon }]);
  });

  test('needs three corners', async () => {
    await tapCorners();

    await press('Undo');
    await press('Save');

    expect(screen.getByText('Mark at least three corners')).toBeVisible();
  });
});

test('a new aid station in a live event first says that it ends stop checks there', async () => {
  const { backend } = await openMap({ event: { status: 'live' } });

  await tapMap(pointAt(6000));
  await press('Save');

  expect(screen.getByText(/applies at once.*within 100 m/)).toBeVisible();
  expect(backend.bodiesOf('addCheckpoint')).toEqual([]);
});

import { sampleEntrant } from '../../../test/organizer.js';
import { applyUpdates } from './applyUpdates.js';

const held = sampleEntrant({ version: 5, name: 'Min Lee', distanceM: 500 });
const fix = (version, distanceM) => ({ fix: { id: held.id, version, distanceM } });
const whole = (version, changes) => ({ whole: { ...held, version, ...changes } });
const after = (...updates) => applyUpdates([held], updates)[0];

it('moves a participant and keeps the rest of their record', () => {
  expect(after(fix(6, 600))).toMatchObject({ name: 'Min Lee', distanceM: 600 });
});

it('ignores a late fix', () => {
  expect(after(fix(7, 700), fix(6, 600)).distanceM).toBe(700);
});

it('ignores a late record', () => {
  expect(after(whole(7, { state: 'finished' }), whole(6, { state: 'tracking' })).state).toBe(
    'finished',
  );
});

it('takes from a record that a fix overtook everything but the position', () => {
  const merged = after(fix(7, 700), whole(6, { name: 'Min-jun Lee', distanceM: 600 }));

  expect(merged).toMatchObject({ version: 7, name: 'Min-jun Lee', distanceM: 700 });
});

it('ignores a record that is older than the one under the newest fix', () => {
  expect(after(fix(7, 700), whole(4, { name: 'Old name' })).name).toBe('Min Lee');
});

it('adds a record that it has not seen', () => {
  expect(applyUpdates([], [whole(5)])).toEqual([held]);
});

it('makes no participant out of a fix alone', () => {
  expect(applyUpdates([], [fix(6, 600)])).toEqual([]);
});

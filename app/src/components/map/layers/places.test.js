import { at, layoutOf, viewAt } from '../test/sampleMap.js';
import { placeMarkers } from './places.js';

const start = { id: 'start', kind: 'start', name: 'Town square', ...at(0) };
const finish = { id: 'finish', kind: 'finish', name: 'Stadium', ...at(150) };
const placesWith = (checkpoints, zoom, selectedId) =>
  placeMarkers(layoutOf({ checkpoints, dangerZones: [] }), viewAt(at(0), zoom), selectedId);
const names = markers => markers.map(({ name }) => name);

test("with no checkpoints, the course's ends are the start and finish", () => {
  expect(names(placesWith([], 12))).toEqual(['Start', 'Finish']);
});

test('a start and finish that would cover each other are one marker', () => {
  expect(names(placesWith([start, finish], 12))).toEqual(['Start / Finish']);
});

test('close up, a start and finish that are near each other are two markers', () => {
  expect(names(placesWith([start, finish], 16))).toEqual(['Town square', 'Stadium']);
});

test('the shared marker stands for the end that can be edited', () => {
  const [both] = placesWith([{ ...start, ...at(10_000) }], 12);

  expect(both.target).toEqual({ kind: 'checkpoint', id: 'start' });
});

test('the shared marker stands for the end that is selected', () => {
  expect(placesWith([start, finish], 12, 'start')[0].target.id).toBe('start');
});

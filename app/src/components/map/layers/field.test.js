import { at, dotAt, fieldOf, viewAt } from '../test/sampleMap.js';
import { fieldLayers } from './field.js';

const WHOLE_COURSE = viewAt(at(5000), 11.5);
const onPhone = (dots, view = WHOLE_COURSE, selectedId) =>
  fieldLayers(dots, view, { dotLimit: 150, selectedId });
const headCount = ({ dots, markers }) =>
  markers.reduce((sum, { look }) => sum + (look.count ?? 1), dots.length);
const names = ({ markers }) => markers.map(({ name }) => name);

test('a map with no limit gets every dot', () => {
  expect(fieldLayers(fieldOf(2000), WHOLE_COURSE, {}).dots).toHaveLength(2000);
});

test.each([
  ['along the course', index => at(5 * index)],
  ['all over the screen', index => at(250 * (index % 40), 400 * Math.floor(index / 40) - 10_000)],
  ['on one spot', () => at(0)],
])('2,000 riders %s are all counted within the limit', (_where, positionOf) => {
  const layers = onPhone(fieldOf(2000).map((dot, index) => ({ ...dot, ...positionOf(index) })));

  expect(layers.dots.length + layers.markers.length).toBeLessThanOrEqual(150);
  expect(headCount(layers)).toBe(2000);
});

test('close up, riders are single and those far away are left out', () => {
  const { dots, markers } = onPhone(fieldOf(2000), viewAt(at(5000), 18));

  expect(markers).toEqual([]);
  expect(dots.map(({ bib }) => bib)).toContain('1000');
  expect(dots.map(({ bib }) => bib)).not.toContain('0');
});

test('a stopped rider is never part of the pack', () => {
  const dots = [...fieldOf(1999), dotAt('S1', at(5000), { isStopped: true })];

  expect(names(onPhone(dots))).toContain('Bib S1, stopped');
});

test('the selected rider is never part of the pack', () => {
  expect(names(onPhone(fieldOf(2000), WHOLE_COURSE, 'rider-700'))).toContain('Bib 700');
});

test('hundreds who stop in one place are counted as stopped', () => {
  expect(names(onPhone(fieldOf(400, { isStopped: true, ...at(5000) })))).toEqual(['400 stopped']);
});

test('someone with no position is not drawn', () => {
  expect(headCount(onPhone([dotAt(1, { lat: null, lon: null })]))).toBe(0);
});

import { createCourseLine, metresAlong, toPoint } from '@lanterne/shared/geo';
import { expect, test } from 'vitest';
import { pointAt } from '../../../dev/testEvent.js';
import { toDrawing } from './drawing.js';

const lineOf = (length, offM, elevation) =>
  Array.from({ length }, (_, index) => {
    const { lat, lon } = pointAt(index * 5, offM(index));
    return [lat, lon, elevation(index)];
  });

const WINDING = lineOf(
  40_000,
  index => 80 * Math.sin(index / 12),
  () => null,
);

test('a long course is drawn with a few thousand points', () => {
  expect(toDrawing(WINDING).length).toBeLessThanOrEqual(3600);
});

test('the drawing stays beside the course', () => {
  const drawn = createCourseLine(toDrawing(WINDING));
  expect(Math.max(...WINDING.map(point => drawn.distanceToM(toPoint(point))))).toBeLessThan(25);
});

test('metres along are those of the whole course, not of the drawing', () => {
  expect(toDrawing(WINDING).at(-1)[3]).toBeCloseTo(metresAlong(WINDING).at(-1), 0);
});

test('a summit on a straight road is kept', () => {
  const pass = lineOf(
    1001,
    () => 0,
    index => 900 - Math.abs(index - 333),
  );
  expect(toDrawing(pass).map(([, , elevation]) => elevation)).toContain(900);
});

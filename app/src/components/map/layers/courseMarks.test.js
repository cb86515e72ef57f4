import { distanceM, toPoint } from '@lanterne/shared/geo';
import { cameraAround } from '../camera.js';
import { at, straightCourse, viewAt } from '../test/sampleMap.js';
import { courseMarks } from './courseMarks.js';

const HQ = { width: 1200, height: 700 };
const wholeOf = course => ({ ...cameraAround(course.points.map(toPoint), HQ), ...HQ });
const marksOf = (symbol, course, view = wholeOf(course)) =>
  courseMarks(course, view).marks.filter(({ look }) => look.symbol === symbol);

test.each([
  [4200, '1 km', 4],
  [42_195, '10 km', 4],
  [4_300_000, '1,000 km', 4],
])('a course of %d m is marked every %s', (lengthM, first, count) => {
  const marks = marksOf('kilometre', straightCourse(lengthM));

  expect(marks[0].look.label).toBe(first);
  expect(marks).toHaveLength(count);
});

test('close up, a long course has only the marks near the view', () => {
  const marks = marksOf('kilometre', straightCourse(4_300_000), viewAt(at(50_000), 15));

  expect(marks.map(({ look }) => look.label)).toEqual(['50 km']);
});

test('marks stand at their distance, also past the antimeridian', () => {
  const origin = { lat: -17, lon: 179.98 };

  const marks = marksOf('kilometre', straightCourse(4200, { origin }));

  expect(marks.map(mark => Math.round(distanceM(origin, mark)))).toEqual([1000, 2000, 3000, 4000]);
});

test('arrows point the way that the course runs', () => {
  const headings = marksOf('arrow', straightCourse(4200)).map(({ look }) => look.headingDeg);

  expect(headings).toEqual([90, 90, 90, 90]);
});

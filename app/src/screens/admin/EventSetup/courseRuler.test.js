import { distanceM } from '@lanterne/shared/geo';
import { pointAt } from '../../../../../dev/testEvent.js';
import { sampleCourse } from '../../../../test/setupSamples.js';
import { createRuler, formatSpot } from './courseRuler.js';

const straight = createRuler(sampleCourse());

test.each([0, 2500, 10_000])('%i m along the course is found on the line', alongM => {
  expect(distanceM(straight.positionAt(alongM), pointAt(alongM))).toBeLessThan(1);
});

test('a place away from the course says how far off it is', () => {
  expect(formatSpot(straight.locate(pointAt(4200, 150)))).toMatch(
    /^km\s4\.2 · 150 m off the course$/,
  );
});

test('a place beyond the end is measured from the end', () => {
  expect(formatSpot(straight.locate(pointAt(12_000)))).toMatch(/^km\s10\.0 · 2\.0 km off/);
});

test('an out-and-back passes a place twice', () => {
  const ruler = createRuler(
    sampleCourse({
      through: [
        [0, 0, 0],
        [5000, 0, 5000],
        [0, 10, 10_000],
      ],
    }),
  );

  expect(formatSpot(ruler.locate(pointAt(2000)))).toMatch(/^km\s2\.0, 8\.0$/);
});

test('distances count the bends that the drawing leaves out', () => {
  const ruler = createRuler(
    sampleCourse({
      through: [
        [0, 0, 0],
        [10_000, 0, 12_000],
      ],
    }),
  );

  expect(formatSpot(ruler.locate(ruler.positionAt(9000)))).toMatch(/^km\s9\.0$/);
});

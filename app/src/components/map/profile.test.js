import { fieldPaths, profileOf } from './profile.js';
import { straightCourse } from './test/sampleMap.js';

const PLOT = { left: 0, right: 300, top: 0, bottom: 60 };
const profileWith = heightAt => profileOf(straightCourse(10_000, { heightAt }), PLOT);
const hill = step => 900 - 10 * Math.abs(50 - step);

test('the summit is at the top of the plot, at its distance', () => {
  expect(profileWith(hill).pixelAt(5000)).toEqual({ x: 150, y: expect.closeTo(0) });
});

test('points with no height are bridged, not drawn at sea level', () => {
  const withGap = profileWith(step => (step > 10 && step < 30 ? null : hill(step)));

  expect(withGap.pixelAt(2000).y).toBeCloseTo(profileWith(hill).pixelAt(2000).y);
});

test.each([null, 0])('a course whose heights are all %s is a level line', height => {
  const { range, pixelAt } = profileWith(() => height);

  expect(range).toBeNull();
  expect([pixelAt(0).y, pixelAt(7000).y]).toEqual([39, 39]);
});

test('a rise of a few metres is not drawn as a mountain', () => {
  const { pixelAt } = profileWith(step => step / 20);

  expect(pixelAt(0).y - pixelAt(10_000).y).toBeLessThan(5);
});

test('a full field is one path, with no more dots than the plot has columns', () => {
  const dots = Array.from({ length: 2000 }, (_, index) => ({ courseM: 5 * index, color: 'green' }));

  const paths = fieldPaths(dots, profileWith(hill));

  expect(paths.map(({ path }) => path.match(/M/g).length)).toEqual([101]);
});

test('stopped riders are drawn over the pack', () => {
  const dots = [
    { courseM: 10, color: 'amber', isStopped: true },
    { courseM: 10, color: 'green' },
  ];

  expect(fieldPaths(dots, profileWith(hill)).map(({ color }) => color)).toEqual(['green', 'amber']);
});

test('someone with no place on the course is not put at its start', () => {
  expect(fieldPaths([{ courseM: null, color: 'green' }], profileWith(hill))).toEqual([]);
});

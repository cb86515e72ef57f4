import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  bearingDeg,
  circleToPolygon,
  createCourseLine,
  distanceM,
  distanceToPolygonM,
  fromMetres,
  isInsidePolygon,
} from './index.js';

const anywhere = fc.record({
  lat: fc.double({ min: -70, max: 70, noNaN: true }),
  lon: fc.double({ min: -180, max: 180, noNaN: true }),
});
const holds = (...property) => fc.assert(fc.property(...property), { seed: 4 });
const lineThrough = (origin, corners) =>
  createCourseLine(corners.map(([x, y]) => Object.values(fromMetres(origin, { x, y }))));

test('a degree along the equator is 111,195 m', () => {
  expect(distanceM({ lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 })).toBeCloseTo(111_195, 0);
});

test('due west is 270 degrees', () => {
  expect(bearingDeg({ lat: 45, lon: 6 }, { lat: 45, lon: 5.99 })).toBe(270);
});

test('a circle holds what is within its radius, anywhere on Earth', () => {
  holds(anywhere, centre => {
    const polygon = circleToPolygon({ ...centre, radiusM: 200 });
    expect([190, 210].map(x => isInsidePolygon(fromMetres(centre, { x, y: 5 }), polygon))).toEqual([
      true,
      false,
    ]);
  });
});

test('the distance to a polygon is to its outline', () => {
  const centre = { lat: 45, lon: 6 };
  const polygon = circleToPolygon({ ...centre, radiusM: 200 });
  expect(distanceToPolygonM(fromMetres(centre, { x: 0, y: 500 }), polygon)).toBeCloseTo(300, 0);
});

test('a point is placed along and beside a line, anywhere on Earth', () => {
  holds(anywhere, fc.integer({ min: 0, max: 2000 }), (origin, x) => {
    const [pass] = lineThrough(origin, [
      [0, 0],
      [700, 0],
      [2000, 0],
    ]).passesNear(fromMetres(origin, { x, y: 40 }), 75);
    expect([Math.round(pass.alongM), Math.round(pass.offM)]).toEqual([x, 40]);
  });
});

test('an out-and-back passes each place twice', () => {
  const origin = { lat: 45, lon: 6 };
  const passes = lineThrough(origin, [
    [0, 0],
    [1000, 0],
    [0, 0],
  ]).passesNear(fromMetres(origin, { x: 300, y: 0 }), 75);
  expect(new Set(passes.map(({ alongM }) => Math.round(alongM)))).toEqual(new Set([300, 1700]));
});

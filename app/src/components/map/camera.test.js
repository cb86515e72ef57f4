import { cameraAround, fromPixel, metresPerPixel, pixelsApart, toPixel } from './camera.js';
import { at, PHONE, viewAt } from './test/sampleMap.js';

function pixelsOnceFitted(points, padding) {
  const view = { ...cameraAround(points, PHONE, padding), ...PHONE };
  return points.map(point => toPixel(view, point));
}

test('a pixel and its position convert both ways', () => {
  const view = viewAt(at(0), 12);

  expect(toPixel(view, fromPixel(view, { x: 20, y: 650 }))).toEqual({
    x: expect.closeTo(20),
    y: expect.closeTo(650),
  });
});

test('the scale agrees with distances on the ground', () => {
  const view = viewAt(at(0), 14);

  expect(pixelsApart(view, at(0), at(1000)) * metresPerPixel(view)).toBeCloseTo(1000, 0);
});

test('a fit fills the width of the map, less its margins', () => {
  expect(pixelsOnceFitted([at(0), at(9000)]).map(({ x }) => Math.round(x))).toEqual([64, 326]);
});

test('a fit keeps out from under a sheet', () => {
  const pixels = pixelsOnceFitted([at(0, 9000), at(0)], { bottom: 300 });

  expect(pixels.map(({ y }) => Math.round(y))).toEqual([64, 336]);
});

test('padding larger than the map still leaves the points on it', () => {
  const [north, south] = pixelsOnceFitted([at(0, 9000), at(0)], { top: 900, bottom: 900 });

  expect(north.y).toBeLessThan(south.y);
  expect(south.y).toBeLessThan(PHONE.height);
});

test('a single point is shown with its surroundings', () => {
  expect(cameraAround([at(0)], PHONE)).toEqual({
    lat: expect.closeTo(46),
    lon: expect.closeTo(7),
    zoom: 16,
  });
});

test('points on both sides of the antimeridian are fitted the short way round', () => {
  const camera = cameraAround(
    [
      { lat: -17, lon: 179.9 },
      { lat: -17, lon: -179.7 },
    ],
    PHONE,
  );

  expect(camera.lon).toBeCloseTo(-179.9);
  expect(camera.zoom).toBeGreaterThan(9);
});

import { cameraClearOfButtons } from './buttonArea.js';
import { cameraAround, toPixel } from './camera.js';
import { at } from './test/sampleMap.js';

const SMALL = { width: 360, height: 360 };

test('a point in the corner with the buttons is fitted clear of them, halo and all', () => {
  const camera = cameraClearOfButtons([at(0, 5000), at(5000)], SMALL, {});

  expect(toPixel({ ...camera, ...SMALL }, at(5000)).x).toBeLessThan(360 - 60 - 22);
});

test('with no point near the buttons, a fit uses the whole map', () => {
  const points = [at(0), at(5000, 5000)];

  expect(cameraClearOfButtons(points, SMALL, {})).toEqual(cameraAround(points, SMALL));
});

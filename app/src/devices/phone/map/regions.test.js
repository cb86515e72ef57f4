import { Platform } from 'react-native';
import { PHONE } from '../../../components/map/test/sampleMap.js';
import { toCamera, toRegion } from './regions.js';

test.each(['ios', 'android'])('on %s, a view of a continent comes back as it was sent', os => {
  Platform.OS = os;
  const padding = { top: 40, right: 60, bottom: 300 };
  const region = toRegion({ lat: 42, lon: -110, zoom: 4 }, PHONE, padding);

  const camera = toCamera(region, PHONE, padding);

  expect(camera).toEqual({ lat: expect.closeTo(42), lon: expect.closeTo(-110), zoom: 4 });
});

test("Android's negative width across the antimeridian gives the true zoom", () => {
  Platform.OS = 'android';
  const region = toRegion({ lat: -17, lon: 180, zoom: 10 }, PHONE);

  const camera = toCamera({ ...region, longitudeDelta: region.longitudeDelta - 360 }, PHONE);

  expect(camera.zoom).toBeCloseTo(10);
});

// Web Mercator, as both map libraries draw it. A camera is `{ lat, lon, zoom }`, and a view is a
// camera with the map's `width` and `height`. Pixels count from the map's top left corner.

export const MIN_ZOOM = 2;
export const MAX_ZOOM = 19;
// Close enough to tell one bend from the next, and far enough to show the way there.
const CLOSEST_FIT_ZOOM = 16;
const FIT_MARGIN = 64;
const SMALLEST_OPENING = 96;
const WORLD_SIZE = 256;
const LAST_LAT = 85;
const RADIANS = Math.PI / 180;
const EQUATOR_M = 40_030_000;
const WHOLE_WORLD = { lat: 25, lon: 0, zoom: MIN_ZOOM };

export const clamp = (value, min, max) => Math.min(max, Math.max(min, value));

const worldSize = zoom => WORLD_SIZE * 2 ** zoom;
const northing = lat =>
  Math.asinh(Math.tan(clamp(lat, -LAST_LAT, LAST_LAT) * RADIANS)) / (2 * Math.PI);
/** Takes the short way round the world, so a course may cross the antimeridian. */
const shortWay = turns => turns - Math.round(turns);

export const toPixel = (view, { lat, lon }) => ({
  x: view.width / 2 + shortWay((lon - view.lon) / 360) * worldSize(view.zoom),
  y: view.height / 2 + (northing(view.lat) - northing(lat)) * worldSize(view.zoom),
});

export function fromPixel(view, { x, y }) {
  const north = northing(view.lat) - (y - view.height / 2) / worldSize(view.zoom);
  return {
    lat: Math.atan(Math.sinh(north * 2 * Math.PI)) / RADIANS,
    lon: 360 * shortWay(view.lon / 360 + (x - view.width / 2) / worldSize(view.zoom)),
  };
}

export const metresPerPixel = ({ lat, zoom }) =>
  (EQUATOR_M * Math.cos(lat * RADIANS)) / worldSize(zoom);

export function pixelsApart(view, from, to) {
  const [a, b] = [toPixel(view, from), toPixel(view, to)];
  return Math.hypot(a.x - b.x, a.y - b.y);
}

/** Whether the box between two pixels is in the view, or a short pan away from it. */
export function isInReach({ width, height }, a, b = a) {
  const reaches = (from, to, length) =>
    Math.max(from, to) >= -0.25 * length && Math.min(from, to) <= 1.25 * length;
  return reaches(a.x, b.x, width) && reaches(a.y, b.y, height);
}

function openSpan(length, before, after) {
  const open = Math.min(length, Math.max(SMALLEST_OPENING, length - before - after));
  return { length: open, middle: Math.min(before, length - open) + open / 2 };
}

/** The centre and size of the part of the map that `padding` leaves uncovered. */
export function openingOf(size, { top = 0, right = 0, bottom = 0, left = 0 } = {}) {
  const across = openSpan(size.width, left, right);
  const down = openSpan(size.height, top, bottom);
  return { x: across.middle, y: down.middle, width: across.length, height: down.length };
}

/** The camera that has `point` in the middle of the uncovered part. */
export function cameraOn(point, wantedZoom, size, padding) {
  const zoom = clamp(wantedZoom, MIN_ZOOM, MAX_ZOOM);
  const { x, y } = openingOf(size, padding);
  const centred = { ...size, lat: point.lat, lon: point.lon, zoom };
  return { ...fromPixel(centred, { x: size.width - x, y: size.height - y }), zoom };
}

export const rangeOf = values => ({
  min: values.reduce((min, value) => Math.min(min, value)),
  max: values.reduce((max, value) => Math.max(max, value)),
});

/** The camera that shows every point in the uncovered part. */
export function cameraAround(points, size, padding) {
  if (points.length === 0) return { ...WHOLE_WORLD };
  const plane = { lat: 0, lon: points[0].lon, zoom: 0, width: 0, height: 0 };
  const pixels = points.map(point => toPixel(plane, point));
  const across = rangeOf(pixels.map(({ x }) => x));
  const down = rangeOf(pixels.map(({ y }) => y));

  const opening = openingOf(size, padding);
  const zoomFor = ({ min, max }, length) =>
    Math.log2(Math.max(length - 2 * FIT_MARGIN, 0.65 * length) / (max - min));
  const zoom = Math.min(zoomFor(across, opening.width), zoomFor(down, opening.height));
  const middle = { x: (across.min + across.max) / 2, y: (down.min + down.max) / 2 };
  return cameraOn(fromPixel(plane, middle), Math.min(zoom, CLOSEST_FIT_ZOOM), size, padding);
}

// A point is anything with `lat` and `lon` in degrees.

const EARTH_RADIUS_M = 6_371_000;
const RADIANS = Math.PI / 180;
const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS;

/** Brings a longitude, or a difference of two, into -180 to 180. */
const wrapLon = degrees => degrees - 360 * Math.round(degrees / 360);

/** How much shorter a degree of longitude is here than at the equator. */
export const lonScale = lat => Math.cos(lat * RADIANS);

/** The haversine distance. */
export function distanceM(a, b) {
  const alongLat = Math.sin(((b.lat - a.lat) * RADIANS) / 2) ** 2;
  const alongLon = Math.sin(((b.lon - a.lon) * RADIANS) / 2) ** 2;
  const haversine = alongLat + lonScale(a.lat) * lonScale(b.lat) * alongLon;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Metres east (`x`) and north (`y`) of `origin`, on a flat map that is good for some kilometres. */
export const toMetres = (origin, point) => ({
  x: wrapLon(point.lon - origin.lon) * METRES_PER_DEGREE * lonScale(origin.lat),
  y: (point.lat - origin.lat) * METRES_PER_DEGREE,
});

export const fromMetres = (origin, { x, y }) => ({
  lat: origin.lat + y / METRES_PER_DEGREE,
  lon: wrapLon(origin.lon + x / (METRES_PER_DEGREE * lonScale(origin.lat))),
});

/** Degrees clockwise from north. */
export function bearingDeg(from, to) {
  const { x, y } = toMetres(from, to);
  return (Math.atan2(x, y) / RADIANS + 360) % 360;
}

/** Where the straight line from `a` to `b` comes closest to `point`: how close, and how far along. */
export function closestApproach(point, a, b) {
  const from = toMetres(point, a);
  const to = toMetres(point, b);
  const [dx, dy] = [to.x - from.x, to.y - from.y];
  const share = Math.min(1, Math.max(0, -(from.x * dx + from.y * dy) / (dx * dx + dy * dy || 1)));
  return { share, offM: Math.sqrt((from.x + share * dx) ** 2 + (from.y + share * dy) ** 2) };
}

export const toPoint = ([lat, lon]) => ({ lat, lon });

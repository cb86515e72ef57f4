import { excerpt, FileRefusal } from '../refusal.js';
import { walkXml } from './xml.js';

// The longest name that a checkpoint can have.
const LONGEST_NAME = 80;
// Devices write values such as -32768 for an elevation that they do not know.
const LOWEST_M = -1000;
const HIGHEST_M = 9000;
// Garmin's routes keep the road between two route points as rpt elements inside the first.
const POINTS = ['trkpt', 'rtept', 'rpt'];
// What a download gives when the site wanted a sign-in. It is seldom well-formed XML.
const WEB_PAGE = /^\s*<(!doctype )?html/i;
const OTHER_FORMATS = new Map([
  ['kml', 'a KML file'],
  ['trainingcenterdatabase', 'a TCX file'],
  ['html', 'a web page'],
]);

export const EXPORT_AS_GPX = 'Export the course as a GPX file.';

export const noTrack = cause =>
  new FileRefusal('NO_TRACK', cause ? `No track found. ${cause}` : 'No track found');

const notGpx = root =>
  noTrack(`This is ${OTHER_FORMATS.get(root) ?? 'another kind of file'}. ${EXPORT_AS_GPX}`);

/** NaN for anything but a number. Some programs write the decimal comma of their language. */
const toNumber = (text = '') => (text.trim() === '' ? NaN : Number(text.replace(',', '.')));

const toName = text => text.trim().replace(/\s+/g, ' ').slice(0, LONGEST_NAME).toWellFormed();

function positionOf({ attributes }) {
  const [lat, lon] = [toNumber(attributes.lat), toNumber(attributes.lon)];
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? { lat, lon } : null;
}

function readPoint(element) {
  const position = positionOf(element);
  if (position) return [position.lat, position.lon, null];
  const { lat = '', lon = '' } = element.attributes;
  throw new FileRefusal(
    'BAD_COORDINATES',
    `The point on line ${element.line} has coordinates that cannot be read: latitude "${excerpt(lat)}", longitude "${excerpt(lon)}". Correct or remove it.`,
  );
}

function readElevation(text) {
  const metres = toNumber(text);
  return metres >= LOWEST_M && metres <= HIGHEST_M ? metres : null;
}

/** A track or route is `{ name, segments }`, and a segment a list of [lat, lon, elevation]. */
export function readGpx(xml) {
  if (!xml.trimStart().startsWith('<')) throw notGpx();
  if (WEB_PAGE.test(xml)) throw notGpx('html');
  const gpx = { tracks: [], routes: [], waypoints: [] };
  // The track, route or waypoint being read, and its newest point.
  let item;
  let point;

  function onOpen(element) {
    const { name, parent } = element;
    if (parent === undefined && name !== 'gpx') throw notGpx(name);
    if (parent === 'gpx') item = { name: '', segments: [[]] };
    if (name === 'trkseg') item.segments.push([]);
    if (POINTS.includes(name)) {
      point = readPoint(element);
      // A device that has no position yet records 0, 0.
      if (point[0] !== 0 || point[1] !== 0) item.segments.at(-1).push(point);
    }
  }

  function onClose(element) {
    const { name, parent, text } = element;
    if (name === 'ele' && POINTS.includes(parent)) point[2] = readElevation(text);
    if (name === 'name' && ['trk', 'rte', 'wpt'].includes(parent)) item.name = toName(text);
    if (name === 'trk') gpx.tracks.push(item);
    if (name === 'rte') gpx.routes.push(item);
    if (name === 'wpt' && positionOf(element)) {
      gpx.waypoints.push({
        name: item.name || `Waypoint ${gpx.waypoints.length + 1}`,
        ...positionOf(element),
      });
    }
  }

  walkXml(xml, { onOpen, onClose });
  return gpx;
}

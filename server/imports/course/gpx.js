import { parseXml, XmlElement, XmlError } from '@rgrove/parse-xml';
import { excerpt, FileRefusal } from '../refusal.js';

const DEEPEST_NESTING = 64;
// The longest name that a checkpoint can have.
const LONGEST_NAME = 80;
const OTHER_FORMATS = {
  kml: 'a KML file',
  trainingcenterdatabase: 'a TCX file',
  html: 'a web page',
};

export const EXPORT_AS_GPX = 'Export the course as a GPX file.';

export const noTrack = cause =>
  new FileRefusal('NO_TRACK', cause ? `No track found. ${cause}` : 'No track found');

const tooDeep = () =>
  new FileRefusal(
    'FILE_TOO_COMPLEX',
    `This file nests its XML more than ${DEEPEST_NESTING} levels deep. ${EXPORT_AS_GPX}`,
  );

const tagOf = ({ name }) => name.slice(name.indexOf(':') + 1).toLowerCase();

const childrenOf = (element, tag) =>
  element.children.filter(child => child instanceof XmlElement && tagOf(child) === tag);

const textOf = (element, tag) => childrenOf(element, tag)[0]?.text ?? '';

const nameOf = element =>
  textOf(element, 'name').trim().replace(/\s+/g, ' ').slice(0, LONGEST_NAME).toWellFormed();

const isDeeperThan = (levels, node) =>
  node instanceof XmlElement &&
  (levels === 0 || node.children.some(child => isDeeperThan(levels - 1, child)));

function parseRoot(text) {
  if (!text.startsWith('<')) throw noTrack(`This is not a GPX file. ${EXPORT_AS_GPX}`);
  if (
    /<(\w+:)?gpx\b/i.test(text) &&
    !/<\/(\w+:)?gpx\s*>/i.test(text) &&
    /<(\w+:)?(trk|rte|wpt)/i.test(text)
  ) {
    throw new FileRefusal(
      'FILE_CUT_OFF',
      'This GPX file is cut off before its end. Download or export it again.',
    );
  }
  try {
    return parseXml(text, { ignoreUndefinedEntities: true }).root;
  } catch (error) {
    // The parser calls itself for each level, until the stack runs out.
    if (error instanceof RangeError) throw tooDeep();
    if (!(error instanceof XmlError)) throw error;
    const [fault] = error.message.split(' (line ');
    throw new FileRefusal(
      'FILE_DAMAGED',
      `This file is damaged or cut off at line ${error.line}: ${excerpt(fault)}. Export it again.`,
    );
  }
}

/** NaN for anything but a number. Some programs write the decimal comma of their language. */
const toNumber = (text = '') => (text.trim() === '' ? NaN : Number(text.replace(',', '.')));

function positionOf({ attributes }) {
  const [lat, lon] = [toNumber(attributes.lat), toNumber(attributes.lon)];
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? { lat, lon } : null;
}

function readPoint(element, index) {
  const position = positionOf(element);
  if (!position) {
    const { lat = '', lon = '' } = element.attributes;
    throw new FileRefusal(
      'BAD_COORDINATES',
      `Point ${index + 1} of a track has coordinates that cannot be read: latitude "${excerpt(lat)}", longitude "${excerpt(lon)}". Correct or remove it.`,
    );
  }
  const elevation = toNumber(textOf(element, 'ele'));
  return [position.lat, position.lon, Number.isFinite(elevation) ? elevation : null];
}

/** A device that has no position yet records 0, 0. */
const pointsOf = (element, tag) =>
  childrenOf(element, tag)
    .map(readPoint)
    .filter(([lat, lon]) => lat !== 0 || lon !== 0);

/** A track or route is `{ name, segments }`, and a segment a list of [lat, lon, elevation]. */
export function readGpx(text) {
  const root = parseRoot(text.trim());
  if (isDeeperThan(DEEPEST_NESTING, root)) throw tooDeep();
  if (tagOf(root) !== 'gpx') {
    throw noTrack(`This is ${OTHER_FORMATS[tagOf(root)] ?? 'not a GPX file'}. ${EXPORT_AS_GPX}`);
  }
  return {
    tracks: childrenOf(root, 'trk').map(track => ({
      name: nameOf(track),
      segments: childrenOf(track, 'trkseg').map(segment => pointsOf(segment, 'trkpt')),
    })),
    routes: childrenOf(root, 'rte').map(route => ({
      name: nameOf(route),
      segments: [pointsOf(route, 'rtept')],
    })),
    waypoints: childrenOf(root, 'wpt')
      .filter(positionOf)
      .map((waypoint, index) => ({
        name: nameOf(waypoint) || `Waypoint ${index + 1}`,
        ...positionOf(waypoint),
      })),
  };
}

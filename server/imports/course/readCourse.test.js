import { expect, test } from 'vitest';
import { toGpx } from '../../../dev/gpx.js';
import { gpx, placeTag, route, track } from '../../test/gpxFiles.js';
import { readCourse } from './readCourse.js';

const read = content => readCourse(Buffer.from(content));
const lengthsIn = content => read(content).pieces.map(({ lengthM }) => Math.round(lengthM));

const CLEAN = gpx(track('Col', [0, 1000, 3000]));

test.each([
  ['GPX 1.0', CLEAN.replace('"1.1"', '"1.0"')],
  ['a BOM', `\ufeff${CLEAN}`],
  ['UTF-16', Buffer.from(`\ufeff${CLEAN}`, 'utf16le')],
  ['blank lines first', `\n\n${CLEAN}`],
  ['prefixed tags', CLEAN.replace(/<(\/?)(?=\w)/g, '<$1g:')],
  ['decimal commas', CLEAN.replaceAll('lon="6.', 'lon="6,')],
  ['a point at 0, 0', CLEAN.replace('<trkseg>', '<trkseg><trkpt lat="0" lon="0"/>')],
  ['a route for its track', gpx(route([0, 3000]))],
  ['a longer route beside its track', gpx(route([0, 9000]), track('Col', [0, 3000]))],
  ['an empty track beside its route', gpx(track('Col', []), route([0, 3000]))],
])('a file with %s gives the same course', (_kind, content) => {
  expect(lengthsIn(content)).toEqual([3000]);
});

test('a Garmin route follows the road between its route points', () => {
  const road = `<extensions>${placeTag('gpxx:rpt', 2000)}</extensions>`;
  expect(
    lengthsIn(gpx(`<rte>${placeTag('rtept', 0, road)}${placeTag('rtept', 1000)}</rte>`)),
  ).toEqual([3000]);
});

test('segments and tracks that follow each other within 500 m join', () => {
  expect(
    lengthsIn(gpx(track('Leg 1', [0, 1000], [1490, 2000]), track('Leg 2', [2100, 4000]))),
  ).toEqual([4000]);
});

test('no line crosses a wider gap, and the longest chain comes first', () => {
  expect(lengthsIn(gpx(track('Col', [0, 1500], [2010, 3000], [3000, 4010])))).toEqual([2000, 1500]);
});

test('loops from one start are joined, and also offered singly', () => {
  const { pieces } = read(gpx(track('Short', [0, 1000, 0]), track('Long', [0, 3000, 0])));
  expect(pieces.map(({ name }) => name)).toEqual(['Short – Long', 'Long', 'Short']);
});

test('a very dense course is stored with fewer points and the same length', () => {
  const points = Array.from({ length: 130_000 }, (_, index) => [45 + index / 100_000, 6]);
  const [piece] = read(toGpx(points)).pieces;
  expect([JSON.parse(piece.points).length, Math.round(piece.lengthM)]).toEqual([65_001, 144_552]);
});

test('an elevation that is missing or impossible is unknown', () => {
  const points = ['<ele>0</ele>', '', '<ele/>', '<ele>-32768</ele>'].map((inside, index) =>
    placeTag('rtept', index * 100, inside),
  );
  const [piece] = read(gpx(`<rte>${points.join('')}</rte>`)).pieces;
  expect(JSON.parse(piece.points).map(([, , elevation]) => elevation)).toEqual([
    0,
    null,
    null,
    null,
  ]);
});

test('waypoints get names that a checkpoint can have', () => {
  const names = ['<![CDATA[Tea & cake]]>', '\n Water\n 2 ', '', 'x'.repeat(200)];
  const waypoints = names.map(name => placeTag('wpt', 500, `<name>${name}</name>`));
  const course = read(gpx(...waypoints, '<wpt lat="north" lon="6"/>', route([0, 3000])));
  expect(JSON.parse(course.waypoints).map(({ name }) => name)).toEqual([
    'Tea & cake',
    'Water 2',
    'Waypoint 3',
    'x'.repeat(80),
  ]);
});

test('a declared encoding is followed', () => {
  const text = CLEAN.replace('?>', ' encoding="ISO-8859-1"?>').replace('Col', 'Crêt');
  expect(read(Buffer.from(text, 'latin1')).pieces[0].name).toBe('Crêt');
});

test.each([
  ['only waypoints', gpx(placeTag('wpt', 0), placeTag('wpt', 900)), /^No track found$/],
  ['one point', gpx(track('Col', [0])), /^No track found$/],
  ['one point twice', gpx(track('Col', [0, 0])), /^No track found$/],
  ['KML', '<kml><Document/></kml>', /No track found.*KML/],
  ['TCX', '<TrainingCenterDatabase/>', /No track found.*TCX/],
  ['a sign-in page', '<!doctype html><html lang=en><br></html>', /No track found.*web page/],
  ['GeoJSON', '{"type":"LineString"}', /No track found.*GPX/],
  ['FIT', Buffer.from('0e10d9071c0100002e4649540000', 'hex'), /FIT file/],
  ['a zip archive', Buffer.from('504b030414000600', 'hex'), /zip archive/],
  ['nothing', '', /empty/],
  ['its first half', CLEAN.slice(0, 130), /cut off/],
  ['all but its last tag', CLEAN.replace('</gpx>', ''), /cut off/],
  ['a stray end tag', CLEAN.replace('</name>', '</nme>'), /damaged at line 3/],
  ['a bare ampersand', CLEAN.replace('Col', 'Out & back'), /line 3.*&amp;/],
  ['a latitude of 95', CLEAN.replace('lat="45"', 'lat="95"'), /line 3.*latitude "95"/],
  ['a blank longitude', CLEAN.replace('lon="6"', 'lon=""'), /line 3.*longitude ""/],
  ['endless nesting', gpx('<a>'.repeat(100_000)), /more than 64 levels/],
])('a file of %s is refused with the cause', (_kind, content, cause) => {
  expect(() => read(content)).toThrow(cause);
});

import { readText } from '../fileText.js';
import { toDrawing, toOutline } from './drawing.js';
import { EXPORT_AS_GPX, noTrack, readGpx } from './gpx.js';
import { findPieces } from './pieces.js';

const MOST_PIECES = 50;
const MOST_WAYPOINTS = 1000;

function toRow({ name, points, lengthM }, index) {
  const drawing = toDrawing(points);
  return {
    name: name || `Line ${index + 1}`,
    lengthM,
    points: JSON.stringify(points),
    drawing: JSON.stringify(drawing),
    outline: JSON.stringify(toOutline(drawing)),
  };
}

/**
 * A GPX file's `pieces`, longest first, and its `waypoints`. Lists of points are JSON text, which
 * the server's main thread can hand to PostgreSQL without working through them.
 */
export function readCourse(bytes) {
  const { tracks, routes, waypoints } = readGpx(readText(bytes, EXPORT_AS_GPX));
  const trackPieces = findPieces(tracks);
  const pieces = trackPieces.length > 0 ? trackPieces : findPieces(routes);
  if (pieces.length === 0) throw noTrack();
  return {
    pieces: pieces.slice(0, MOST_PIECES).map(toRow),
    waypoints: JSON.stringify(waypoints.slice(0, MOST_WAYPOINTS)),
  };
}

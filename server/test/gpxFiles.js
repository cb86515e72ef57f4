import { pointAt } from '../../dev/testEvent.js';

export function placeTag(tag, alongM, inside = '') {
  const { lat, lon } = pointAt(alongM);
  return `<${tag} lat="${lat}" lon="${lon}">${inside}</${tag}>`;
}

const pointTags = (tag, metres) => metres.map(alongM => placeTag(tag, alongM)).join('\n');

/** Each segment is a list of metres along the test course. */
export const track = (name, ...segments) =>
  `<trk><name>${name}</name>${segments.map(metres => `<trkseg>${pointTags('trkpt', metres)}</trkseg>`).join('')}</trk>`;

export const route = metres => `<rte>${pointTags('rtept', metres)}</rte>`;

export const gpx = (...parts) =>
  `<?xml version="1.0"?>\n<gpx version="1.1">\n${parts.join('\n')}\n</gpx>`;

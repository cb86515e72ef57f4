import { metresAlong } from '@lanterne/shared/geo';
import { parseXml } from '@rgrove/parse-xml';
import { decodeBuffer } from 'encoding-sniffer';
import { FileRefusal } from '../refusal.js';

const all = (node, name) =>
  node.name === name ? [node] : (node.children ?? []).flatMap(child => all(child, name));

export function readCourse(bytes) {
  const { root } = parseXml(decodeBuffer(bytes, { defaultEncoding: 'utf-8' }));
  const points = all(root, 'trkpt').map(point => [
    Number(point.attributes.lat),
    Number(point.attributes.lon),
    Number(all(point, 'ele')[0]?.text),
  ]);
  if (points.length < 2) throw new FileRefusal('NO_TRACK', 'No track found');
  const along = metresAlong(points);
  const drawing = JSON.stringify(points.map((point, index) => [...point, along[index]]));
  return {
    pieces: [{ points: JSON.stringify(points), lengthM: along.at(-1), drawing }],
    waypoints: '[]',
  };
}

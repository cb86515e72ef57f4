import { t } from '../../../i18n/index.js';
import { thinOut } from './clusters.js';
import { located, markerFor } from './people.js';

// A closed level crossing can stop hundreds at once. They are then counted, apart from the pack.
const STOPPED_LIMIT = 150;

function dotMarker(dot) {
  const { bib, color, isOld, isStopped } = dot;
  const name = isStopped ? t('map.stoppedDot', { bib }) : t('common.bib', { bib });
  const symbol = isStopped ? 'stopped' : 'chosenDot';
  return markerFor('dot', dot, name, { symbol, color, isOld, label: bib });
}

function commonestColor(dots) {
  const counts = new Map();
  for (const { color } of dots) counts.set(color, (counts.get(color) ?? 0) + 1);
  return [...counts.keys()].sort((a, b) => counts.get(b) - counts.get(a))[0];
}

const clusterMarker = ({ lat, lon, members }, name, look) =>
  markerFor('cluster', { id: `around-${members[0].id}`, lat, lon }, name, look);

function packMarker(cluster) {
  const count = cluster.members.length;
  return clusterMarker(cluster, t('map.cluster', { count }), {
    symbol: 'cluster',
    count,
    color: commonestColor(cluster.members),
    isOld: cluster.members.every(dot => dot.isOld),
  });
}

function stoppedPackMarker(cluster) {
  const label = t('map.stoppedCluster', { count: cluster.members.length });
  return clusterMarker(cluster, label, { symbol: 'stoppedCluster', label });
}

/** Splits the participants into plain `dots`, and `markers` for whoever must stand out. */
export function fieldLayers(allDots, view, { selectedId, dotLimit = Infinity }) {
  const dots = located(allDots);
  const others = dots.filter(dot => dot.id !== selectedId);
  const still = others.filter(dot => dot.isStopped);
  const moving = others.filter(dot => !dot.isStopped);
  const stopped = thinOut(still, view, STOPPED_LIMIT);
  const pack = thinOut(moving, view, dotLimit);

  return {
    dots: pack.singles,
    markers: [
      ...pack.clusters.map(packMarker),
      ...stopped.clusters.map(stoppedPackMarker),
      ...stopped.singles.map(dotMarker),
      ...dots.filter(dot => dot.id === selectedId).map(dotMarker),
    ],
  };
}

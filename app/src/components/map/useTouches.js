import { useState } from 'react';
import { MAX_ZOOM } from './camera.js';
import { moveHandle } from './layers/draft.js';
import { located } from './layers/people.js';
import { targetAt } from './taps.js';

const CLUSTER_ZOOM_STEPS = 2;

/** Takes the `Map` device's taps and drops to `CourseMap`'s callbacks. */
export function useTouches(props, layers, { view, zoomBy, handOver }) {
  const { layout, draft, onPlacePress, onPlaceMove, onDraftChange } = props;
  const [dropCounts, setDropCounts] = useState({});

  function openCluster(position) {
    if (view.zoom < MAX_ZOOM - 0.5) return zoomBy(CLUSTER_ZOOM_STEPS, position);
    const members = { markers: [], dots: located(props.dots), zoom: view.zoom, kinds: ['dot'] };
    const nearest = targetAt(position, members);
    return nearest && props.onDotPress?.(nearest.id);
  }

  const byId = listener => listener && (({ id }) => listener(id));
  const pressListeners = {
    dot: byId(props.onDotPress),
    alert: byId(props.onAlertPress),
    zone: byId(props.onZonePress),
    piece: byId(props.onPiecePress),
    checkpoint: onPlacePress && (place => onPlacePress(place)),
    post: onPlacePress && (place => onPlacePress(place)),
    cluster: (_cluster, position) => openCluster(position),
  };
  const dropListeners = {
    checkpoint: onPlaceMove,
    post: onPlaceMove,
    handle: onDraftChange && (({ id }, position) => onDraftChange(moveHandle(draft, id, position))),
  };
  const kinds = Object.keys(pressListeners).filter(kind => pressListeners[kind]);

  function press(target, position) {
    handOver();
    if (target) pressListeners[target.kind](target, position);
    else props.onPress?.(position);
  }

  async function drop({ key, target }, position) {
    handOver();
    try {
      await dropListeners[target.kind](target, position);
    } finally {
      // A map leaves a marker where it was dropped. A new key draws it where the data has it,
      // so a move that was not saved does not look saved.
      setDropCounts(counts => ({ ...counts, [key]: (counts[key] ?? 0) + 1 }));
    }
  }

  return {
    onPress(position, dotId) {
      const target =
        dotId != null && props.onDotPress
          ? { kind: 'dot', id: dotId }
          : targetAt(position, { ...layers, layout, zoom: view.zoom, kinds });
      press(target, position);
    },

    markers: layers.markers.map(marker => {
      const { key, target, lat, lon } = marker;
      return {
        ...marker,
        key: `${key}-${dropCounts[key] ?? 0}`,
        onPress: pressListeners[target?.kind] ? () => press(target, { lat, lon }) : undefined,
        onDrop: dropListeners[target?.kind] ? position => drop(marker, position) : undefined,
      };
    }),
  };
}

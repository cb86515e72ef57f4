import { divIcon } from 'leaflet';
import { useMemo, useState } from 'react';
import { createPortal } from 'react-dom';
import { Marker, useMap } from 'react-leaflet';
import { frameOf } from '../../../components/map/layers/labels.js';
import { levelOf } from '../../../components/map/layers/symbols.js';
import { MarkerFace } from '../../../components/map/MarkerFace.jsx';
import { toLatLng, toPosition } from './positions.js';

// Leaflet adds each marker's height on the screen to its z-index.
const LEVEL_STEP = 100_000;
const FOCUS_MARGIN = [80, 80];

function accessProps({ name, onPress }, bringIntoSight) {
  if (!name) return { 'aria-hidden': true };
  if (!onPress) return { role: 'img', 'aria-label': name };
  return {
    role: 'button',
    'aria-label': name,
    tabIndex: 0,
    onFocus: event => event.target.matches(':focus-visible') && bringIntoSight(),
    onKeyDown(event) {
      if (event.key !== 'Enter' && event.key !== ' ') return;
      event.preventDefault();
      onPress();
    },
  };
}

/** React draws into the icon through a portal, so a label is never parsed as HTML. */
function FaceMarker({ marker, meridian }) {
  const { lat, lon, look, onPress, onDrop } = marker;
  const map = useMap();
  const [holder] = useState(() => document.createElement('div'));
  const [icon] = useState(() => divIcon({ html: holder, className: '', iconSize: [0, 0] }));
  const position = useMemo(() => toLatLng({ lat, lon }, meridian), [lat, lon, meridian]);
  const { x, y } = frameOf(look);

  return (
    <>
      <Marker
        position={position}
        icon={icon}
        keyboard={false}
        draggable={Boolean(onDrop)}
        zIndexOffset={levelOf(look) * LEVEL_STEP}
        eventHandlers={{
          click({ originalEvent }) {
            if (onPress) onPress();
            else
              map.fire('click', { originalEvent, latlng: map.mouseEventToLatLng(originalEvent) });
          },
          dragend: ({ target }) => onDrop?.(toPosition(target.getLatLng())),
        }}
      />
      {createPortal(
        <div
          className="map-face"
          style={{ left: -x, top: -y }}
          {...accessProps(marker, () => map.panInside(position, { padding: FOCUS_MARGIN }))}
        >
          <MarkerFace {...look} />
        </div>,
        holder,
      )}
    </>
  );
}

export function MarkerLayer({ markers, meridian }) {
  return markers.map(marker => <FaceMarker key={marker.key} marker={marker} meridian={meridian} />);
}

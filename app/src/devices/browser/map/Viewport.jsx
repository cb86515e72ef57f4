import { useEffect } from 'react';
import { useMap, useMapEvents } from 'react-leaflet';
import { toPosition } from './positions.js';

/** Sends Leaflet to each new camera, and reports taps and where the user moves to. */
export function Viewport({ label, size, camera, onPress, onCameraChange }) {
  const map = useMap();

  useEffect(() => {
    map.getContainer().setAttribute('role', 'application');
    map.getContainer().setAttribute('aria-label', label);
  }, [map, label]);

  useEffect(() => {
    map.invalidateSize();
  }, [map, size]);

  useEffect(() => {
    map.setView([camera.lat, camera.lon], camera.zoom, { animate: false });
  }, [map, camera]);

  useMapEvents({
    click({ latlng, originalEvent }) {
      const isSecondOfDouble = originalEvent.detail > 1;
      if (!isSecondOfDouble) onPress(toPosition(latlng));
    },
    moveend: () => onCameraChange({ ...toPosition(map.getCenter()), zoom: map.getZoom() }),
  });

  return null;
}

import { gridLayer } from 'leaflet';
import { useEffect } from 'react';
import { TileLayer, useMap } from 'react-leaflet';
import { MAX_ZOOM } from '../../../components/map/camera.js';

/** Empty tiles that the stylesheet rules, so that even a bare map is seen to move. */
function Grid() {
  const map = useMap();
  useEffect(() => {
    const grid = gridLayer({ className: 'map-grid' }).addTo(map);
    return () => void grid.remove();
  }, [map]);
  return null;
}

export function Ground({ tileUrl }) {
  return tileUrl ? <TileLayer className="map-tiles" url={tileUrl} maxZoom={MAX_ZOOM} /> : <Grid />;
}

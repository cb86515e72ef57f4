import { toPoint } from '@lanterne/shared/geo';
import { canvas } from 'leaflet';
import { memo, useMemo, useState } from 'react';
import { Polygon, Polyline } from 'react-leaflet';
import { toLatLng } from './positions.js';

const Shape = memo(function Shape({ points, color, width, dash, fill, meridian, renderer }) {
  const positions = useMemo(
    () => points.map(point => toLatLng(toPoint(point), meridian)),
    [points, meridian],
  );
  const Path = fill ? Polygon : Polyline;

  return (
    <Path
      renderer={renderer}
      interactive={false}
      smoothFactor={fill ? 0 : 0.5}
      positions={positions}
      pathOptions={{ color, weight: width, dashArray: dash, fillColor: fill, fillOpacity: 1 }}
    />
  );
});

export function ShapeLayer({ shapes, meridian }) {
  // Drawn well past the edges, so that the course does not end in mid-air during a pan.
  const [renderer] = useState(() => canvas({ padding: 0.3 }));
  return shapes.map(({ key, ...shape }) => (
    <Shape key={key} {...shape} meridian={meridian} renderer={renderer} />
  ));
}

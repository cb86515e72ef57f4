import { canvas, circleMarker, layerGroup } from 'leaflet';
import { useEffect, useState } from 'react';
import { useMap } from 'react-leaflet';
import { OLD_OPACITY } from '../../../components/map/layers/symbols.js';
import { colors } from '../../../theme/index.js';
import { toLatLng } from './positions.js';

const OUTLINE = { radius: 4, color: colors.map, weight: 1, opacity: 0.7 };

function createDots(pane) {
  const renderer = canvas({ pane, padding: 0.3 });
  const group = layerGroup();
  const circles = new Map();

  function draw(dot, meridian) {
    const latLng = toLatLng(dot, meridian);
    const paint = { fillColor: dot.color, fillOpacity: dot.isOld ? OLD_OPACITY : 1 };
    const circle = circles.get(dot.id);
    if (!circle) {
      circles.set(dot.id, circleMarker(latLng, { ...OUTLINE, ...paint, renderer }).addTo(group));
      return;
    }
    if (!circle.getLatLng().equals(latLng)) circle.setLatLng(latLng);
    const { fillColor, fillOpacity } = circle.options;
    if (fillColor !== paint.fillColor || fillOpacity !== paint.fillOpacity) circle.setStyle(paint);
  }

  function update(dots, meridian) {
    const ids = new Set(dots.map(dot => dot.id));
    for (const [id, circle] of circles) {
      if (ids.has(id)) continue;
      group.removeLayer(circle);
      circles.delete(id);
    }
    for (const dot of dots) draw(dot, meridian);
  }

  return { group, update };
}

/** The field on one canvas. Its circles are moved in place, with no React element for each. */
export function DotLayer({ pane, dots, meridian }) {
  const map = useMap();
  const [{ group, update }] = useState(() => createDots(pane));

  useEffect(() => {
    group.addTo(map);
    return () => void group.remove();
  }, [map, group]);
  useEffect(() => update(dots, meridian), [update, dots, meridian]);

  return null;
}

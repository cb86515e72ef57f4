import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { cameraClearOfButtons } from './buttonArea.js';
import { cameraOn, fromPixel, openingOf, pixelsApart } from './camera.js';

// A native map settles close to the camera that it is given, not exactly on it.
const isShowing = (view, camera) =>
  Math.abs(view.zoom - camera.zoom) < 0.1 && pixelsApart(view, view, camera) < 8;

/**
 * Decides where the map looks. `camera` is where it was last sent, and `view` where it is now.
 * It fits `subject()` when `fitKey` changes, and keeps those points in sight through changes of
 * size and padding until the user takes over.
 */
export function useCamera({ subject, hasSubject, fitKey, padding, hasWholeZooms, hasZoomButtons }) {
  const [size, setSize] = useState(null);
  const [camera, setCamera] = useState(null);
  const [shown, setShown] = useState(null);
  const keptInSight = useRef([]);
  const view = useMemo(() => shown && { ...shown, ...size }, [shown, size]);

  function send(next) {
    setCamera(next);
    setShown(next);
  }

  function fit(points) {
    keptInSight.current = points;
    if (!size) return;
    const exact = cameraClearOfButtons(points, size, padding, hasZoomButtons);
    const middle = fromPixel({ ...exact, ...size }, openingOf(size, padding));
    send(hasWholeZooms ? cameraOn(middle, Math.floor(exact.zoom), size, padding) : exact);
  }

  function handOver() {
    keptInSight.current = null;
  }

  const fitSubject = useEffectEvent(() => {
    if (hasSubject) fit(subject());
  });
  useEffect(() => fitSubject(), [fitKey]);

  const keepInSight = useEffectEvent(() => {
    const points = keptInSight.current;
    if (points) fit(points.length > 0 ? points : subject());
  });
  const { top, right, bottom, left } = padding;
  useEffect(() => keepInSight(), [size, hasSubject, top, right, bottom, left]);

  const centre = () => fromPixel(view, openingOf(size, padding));

  return {
    size,
    camera,
    view,
    centre,
    fit,
    handOver,

    zoomBy(steps, point = centre()) {
      handOver();
      send(cameraOn(point, view.zoom + steps, size, padding));
    },

    onResize({ width, height }) {
      const isHidden = width === 0 || height === 0;
      const isSame = width === size?.width && height === size?.height;
      if (!isHidden && !isSame) setSize({ width, height });
    },

    onCameraChange(next) {
      if (!isShowing({ ...next, ...size }, camera)) handOver();
      setShown(next);
    },
  };
}

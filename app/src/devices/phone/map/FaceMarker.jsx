import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { Marker } from 'react-native-maps';
import { frameOf } from '../../../components/map/layers/labels.js';
import { levelOf } from '../../../components/map/layers/symbols.js';
import { MarkerFace } from '../../../components/map/MarkerFace.jsx';
import { toCoordinate, toPosition } from './regions.js';

// iOS raises the marker that was last tapped by 999, which must not lift it over an alert.
const LEVEL_STEP = 1000;
const SETTLE_MS = 120;

/**
 * Android shows a picture of a marker's view. Left to track changes it takes them over and over,
 * so this asks for one, once each new look has been laid out.
 */
function useSnapshot(look) {
  const marker = useRef(null);
  const signature = JSON.stringify(look);
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const timer = setTimeout(() => marker.current?.redraw(), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [signature]);
  return marker;
}

export function FaceMarker({ lat, lon, name, look, onPress, onDrop }) {
  const marker = useSnapshot(look);
  const { width, height, x, y } = frameOf(look);
  const level = levelOf(look);

  return (
    <Marker
      // Android reads a z-index only from a new marker, and iOS shifts one whose size changes.
      key={[level, width, height, x, y].join()}
      ref={marker}
      accessibilityLabel={name}
      coordinate={toCoordinate({ lat, lon })}
      // Google Maps places a marker by its anchor, and Apple Maps by its centre.
      anchor={{ x: x / width, y: y / height }}
      centerOffset={{ x: width / 2 - x, y: height / 2 - y }}
      zIndex={level * LEVEL_STEP}
      tracksViewChanges={false}
      stopPropagation
      draggable={Boolean(onDrop)}
      onPress={onPress}
      onDragEnd={event => onDrop?.(toPosition(event.nativeEvent.coordinate))}
    >
      <MarkerFace {...look} />
    </Marker>
  );
}

import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView from 'react-native-maps';
import { DARK_STYLE } from './darkStyle.js';
import { DotLayer } from './DotLayer.jsx';
import { MarkerLayer } from './MarkerLayer.jsx';
import { toCamera, toMapPadding, toPosition, toRegion } from './regions.js';
import { ShapeLayer } from './ShapeLayer.jsx';

const MOVE_MS = 250;
// iOS reports a tap on a marker to the map as well, once it has ruled out a double tap.
const ECHO_MS = 500;

const OPTIONS = {
  userInterfaceStyle: 'dark',
  customMapStyle: DARK_STYLE,
  // Labels, arrows and the scale are worked out for a flat map with north at the top.
  rotateEnabled: false,
  pitchEnabled: false,
  moveOnMarkerPress: false,
  toolbarEnabled: false,
  poiClickEnabled: false,
  showsPointsOfInterests: false,
  showsIndoors: false,
};

function NativeMap({
  label,
  size,
  camera,
  padding,
  shapes,
  dots,
  markers,
  onPress,
  onCameraChange,
}) {
  const map = useRef(null);
  const markerTappedAt = useRef(-Infinity);
  const [isReady, setIsReady] = useState(false);
  const [initialRegion] = useState(() => toRegion(camera, size, padding));

  const moveTo = useEffectEvent(next =>
    map.current.animateToRegion(toRegion(next, size, padding), MOVE_MS),
  );
  useEffect(() => {
    if (isReady) moveTo(camera);
  }, [isReady, camera]);

  /** A native marker takes every tap, so one with nothing to do passes it on to the map. */
  function tapMarker(marker) {
    markerTappedAt.current = performance.now();
    if (marker.onPress) marker.onPress();
    else onPress({ lat: marker.lat, lon: marker.lon }, marker.dotId);
  }

  function tapMap({ nativeEvent: { action, coordinate } }) {
    const isEcho =
      action === 'marker-press' || performance.now() - markerTappedAt.current < ECHO_MS;
    if (!isEcho) onPress(toPosition(coordinate));
  }

  return (
    <MapView
      ref={map}
      {...OPTIONS}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
      mapPadding={toMapPadding(size, padding)}
      initialRegion={initialRegion}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={region => isReady && onCameraChange(toCamera(region, size, padding))}
      onPress={tapMap}
    >
      <ShapeLayer shapes={shapes} />
      <DotLayer dots={dots} onTap={tapMarker} />
      <MarkerLayer markers={markers} onTap={tapMarker} />
    </MapView>
  );
}

/** The `Map` device on Apple Maps and Google Maps. Android cannot move a map that has no size. */
export function PhoneMap({ onResize, ...props }) {
  return (
    <View style={StyleSheet.absoluteFill} onLayout={event => onResize(event.nativeEvent.layout)}>
      {props.camera && <NativeMap {...props} />}
    </View>
  );
}

/** Each dot is a native marker, and a phone's map lags with many more than this. */
PhoneMap.dotLimit = 150;

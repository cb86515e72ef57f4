import 'leaflet/dist/leaflet.css';
import { MapContainer, Pane } from 'react-leaflet';
import { StyleSheet, View } from 'react-native';
import { MAX_ZOOM, MIN_ZOOM } from '../../../components/map/camera.js';
import { DOT_LEVEL, levelOf } from '../../../components/map/layers/symbols.js';
import { DarkTileLayer } from './DarkTileLayer.jsx';
import { DotLayer } from './DotLayer.jsx';
import './map.css';
import { MarkerLayer } from './MarkerLayer.jsx';
import { meridianNear, toLatLng } from './positions.js';
import { ShapeLayer } from './ShapeLayer.jsx';
import { Viewport } from './Viewport.jsx';

const OPTIONS = {
  preferCanvas: true,
  minZoom: MIN_ZOOM,
  maxZoom: MAX_ZOOM,
  keyboardPanDelta: 40,
  zoomControl: false,
  // Leaflet's own credit takes HTML.
  attributionControl: false,
  // Leaflet would measure a hidden map as having no size, and lose its place.
  trackResize: false,
  // During that animation Leaflet ignores a new camera and draws moving dots in the wrong place.
  zoomAnimation: false,
  fadeAnimation: false,
};

const isBelowDots = marker => levelOf(marker.look) < DOT_LEVEL;

function LeafletMap({ tileUrl, shapes, dots, markers, ...viewport }) {
  const { camera } = viewport;
  const meridian = meridianNear(camera);

  return (
    <MapContainer
      className={tileUrl ? 'map' : 'map map-grid'}
      center={toLatLng(camera, meridian)}
      zoom={camera.zoom}
      zoomSnap={tileUrl ? 1 : 0}
      {...OPTIONS}
    >
      <Viewport {...viewport} />
      {tileUrl && <DarkTileLayer url={tileUrl} />}
      <ShapeLayer shapes={shapes} meridian={meridian} />
      <Pane name="marks">
        <MarkerLayer markers={markers.filter(isBelowDots)} meridian={meridian} />
      </Pane>
      <Pane name="dots">
        <DotLayer pane="dots" dots={dots} meridian={meridian} />
      </Pane>
      <MarkerLayer markers={markers.filter(marker => !isBelowDots(marker))} meridian={meridian} />
    </MapContainer>
  );
}

/** The `Map` device on Leaflet. With no `mapTileUrl` it calls no other host. */
export function createBrowserMap({ mapTileUrl, mapAttribution }) {
  function BrowserMap({ padding, onResize, ...props }) {
    const { left = 0, bottom = 0 } = padding;
    return (
      <View style={StyleSheet.absoluteFill} onLayout={event => onResize(event.nativeEvent.layout)}>
        {props.camera && <LeafletMap tileUrl={mapTileUrl} {...props} />}
        {Boolean(mapTileUrl && mapAttribution) && (
          <small className="map-credit" style={{ left, bottom }}>
            {mapAttribution}
          </small>
        )}
      </View>
    );
  }

  // Between two zooms tiles are stretched, which blurs them and slows a pan.
  BrowserMap.hasWholeZooms = Boolean(mapTileUrl);
  return BrowserMap;
}

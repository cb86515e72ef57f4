import { GridLayer } from 'leaflet';
import { useEffect } from 'react';
import { useMap } from 'react-leaflet';
import { colors, faded } from '../../../theme/index.js';

const TILE_SIZE = 256;

/** Swaps light for dark, keeps water blue and woods green, and then dims it all. */
function paintDark(context, image) {
  const whole = [0, 0, TILE_SIZE, TILE_SIZE];
  context.drawImage(image, ...whole);

  context.globalCompositeOperation = 'difference';
  context.fillStyle = colors.white;
  context.fillRect(...whole);

  context.globalCompositeOperation = 'color';
  context.drawImage(image, ...whole);

  context.globalCompositeOperation = 'source-over';
  context.fillStyle = faded(colors.panel, 0.45);
  context.fillRect(...whole);
}

/** Leaflet's own template throws on a name that it does not know, which would take the map down. */
function addressOf(url, { x, y, z }) {
  const values = { x, y, z, '-y': 2 ** z - 1 - y, s: 'a', r: '' };
  return url.replace(/\{([\w-]+)\}/g, (placeholder, name) => values[name] ?? placeholder);
}

const DarkTiles = GridLayer.extend({
  createTile(coords, done) {
    const tile = document.createElement('canvas');
    tile.width = TILE_SIZE;
    tile.height = TILE_SIZE;

    const image = new Image();
    image.onload = () => {
      paintDark(tile.getContext('2d', { alpha: false }), image);
      done(null, tile);
    };
    image.onerror = error => done(error, tile);
    image.src = addressOf(this.options.url, coords);
    return tile;
  },
});

/**
 * An ordinary light map, made dark. Each tile is painted once, since a CSS filter is worked out
 * again for every frame and halves the rate of a pan where there is no GPU.
 */
export function DarkTileLayer({ url }) {
  const map = useMap();
  useEffect(() => {
    const tiles = new DarkTiles({ url }).addTo(map);
    return () => void tiles.remove();
  }, [map, url]);
  return null;
}

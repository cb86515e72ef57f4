import { sizes, space } from '../../theme/index.js';
import { cameraAround, openingOf, toPixel } from './camera.js';
import { plainSizeOf } from './layers/symbols.js';

const BREADTH = sizes.touch + space.md;
const LENGTH = BREADTH + 2 * (sizes.touch + space.sm);
const CLEARANCE = plainSizeOf({ symbol: 'alert' }) / 2;
const SCALE_AREA = { width: 150, height: 52 };

/** The bottom right corner that the buttons take, or null on a map too low for them. */
export function buttonAreaOf({ height }, { top = 0, bottom = 0 }, hasZoomButtons = true) {
  const room = height - top - bottom - space.md;
  if (room < BREADTH) return null;
  if (!hasZoomButtons) return { isRow: false, width: BREADTH, height: BREADTH };
  return room < LENGTH
    ? { isRow: true, width: LENGTH, height: BREADTH }
    : { isRow: false, width: BREADTH, height: LENGTH };
}

/** The boxes under the scale, the buttons and a card on the right, each around its centre. */
export function controlBoxesOf(size, padding, hasZoomButtons) {
  const buttons = buttonAreaOf(size, padding, hasZoomButtons);
  if (!buttons) return [];
  const opening = openingOf(size, padding);
  const inCorner = ({ width, height }, across) => ({
    x: opening.x + (across * (opening.width - width)) / 2,
    y: opening.y + (opening.height - height) / 2,
    width,
    height,
  });
  const controls = [inCorner(SCALE_AREA, -1), inCorner(buttons, 1)];
  if (!padding.right) return controls;
  const card = {
    x: size.width - padding.right / 2,
    y: size.height / 2,
    width: padding.right,
    height: size.height,
  };
  return [...controls, card];
}

/** Fits the points, and gives up room to the buttons only if they would cover one. */
export function cameraClearOfButtons(points, size, padding, hasZoomButtons) {
  const camera = cameraAround(points, size, padding);
  const area = buttonAreaOf(size, padding, hasZoomButtons);
  if (!area) return camera;

  const opening = openingOf(size, padding);
  const left = opening.x + opening.width / 2 - area.width - CLEARANCE;
  const top = opening.y + opening.height / 2 - area.height - CLEARANCE;
  const pixels = points.map(point => toPixel({ ...camera, ...size }, point));
  if (!pixels.some(({ x, y }) => x > left && y > top)) return camera;

  const edge = area.isRow ? 'bottom' : 'right';
  return cameraAround(points, size, { ...padding, [edge]: (padding[edge] ?? 0) + sizes.touch });
}

import { ALERT_KINDS } from '@lanterne/shared/constants';

// Every symbol that a marker can have, from the lowest to the highest, with its width in points.
const SIZES = {
  arrow: 16,
  kilometre: 8,
  dot: 10,
  cluster: 30,
  zone: 24,
  post: 24,
  aid: 28,
  start: 28,
  finish: 28,
  responder: 28,
  me: 22,
  stoppedCluster: 28,
  stopped: 20,
  chosenDot: 16,
  handle: 44,
  alert: 44,
};
// When the whole course is drawn small, these would hide it and the field at their full size.
const DISTANT_SIZES = { zone: 18, post: 16, aid: 18, start: 20, finish: 20, responder: 20 };
const ORDER = Object.keys(SIZES);
const SELECTION_RING = 7;

export const plainSizeOf = ({ symbol, isDistant }) =>
  (isDistant && DISTANT_SIZES[symbol]) || SIZES[symbol];

/** An alert's halo already has room for the ring that marks the selection. */
export const sizeOf = look =>
  plainSizeOf(look) + (look.isSelected && look.symbol !== 'alert' ? 2 * SELECTION_RING : 0);

/**
 * A higher level covers a lower one. What is selected rises, but never above an alert, and an
 * alert never rises above a more serious one.
 */
export function levelOf({ symbol, kind, isSelected }) {
  if (symbol !== 'alert') return ORDER.indexOf(isSelected ? 'chosenDot' : symbol);
  return ORDER.indexOf(symbol) + 2 * ALERT_KINDS.indexOf(kind) + (isSelected ? 1 : 0);
}

export const DOT_LEVEL = levelOf({ symbol: 'dot' });
export const OLD_OPACITY = 0.45;

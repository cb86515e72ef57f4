// Gives each label a side of its symbol where it covers nothing. A box is `{ x, y, width, height }`
// around its centre.
import { isInReach, toPixel } from '../camera.js';
import { levelOf, sizeOf } from './symbols.js';

export const LABEL_HEIGHT = 22;
const LABEL_PADDING = 16;
const WIDEST_LABEL = 200;
// More labels than this cannot be read, and placing them would slow a crowded map.
const MOST_LABELS = 150;
const SIDES = { right: [1, 0], left: [-1, 0], above: [0, -1], below: [0, 1] };

function letterWidth(letter) {
  if (/[ .,'/·ijlI]/.test(letter)) return 4.5;
  if (/[mwMW]/.test(letter) || letter.codePointAt(0) >= 0x1100) return 13.5;
  if (/[a-z]/.test(letter)) return 7.6;
  return /\d/.test(letter) ? 9 : 10;
}

/** A generous guess, since a marker needs its size before any text can be measured. */
const labelWidthOf = label =>
  Math.min(
    WIDEST_LABEL,
    Math.ceil([...label].reduce((sum, letter) => sum + letterWidth(letter), LABEL_PADDING)),
  );

/** The size of a marker's face, and the point in it (`x`, `y`) that lies on its position. */
export function frameOf(look) {
  const size = sizeOf(look);
  if (!look.side) return { width: size, height: size, x: size / 2, y: size / 2 };
  const [across, down] = SIDES[look.side];
  const labelWidth = labelWidthOf(look.label);
  const width = across ? size + labelWidth : Math.max(size, labelWidth);
  const height = down ? size + LABEL_HEIGHT : Math.max(size, LABEL_HEIGHT);
  return {
    width,
    height,
    x: (width - across * (width - size)) / 2,
    y: (height - down * (height - size)) / 2,
  };
}

const overlap = (a, { x, y, width = 0, height = 0 }) =>
  Math.abs(a.x - x) < (a.width + width) / 2 - 1 && Math.abs(a.y - y) < (a.height + height) / 2 - 1;

function symbolBox(marker, view) {
  const size = sizeOf(marker.look);
  return { ...toPixel(view, marker), width: size, height: size, level: levelOf(marker.look) };
}

/** The free side that hides the least of the course, if any side is free. */
function labelBox(label, symbol, taken, trace) {
  const width = labelWidthOf(label);
  return Object.entries(SIDES)
    .map(([side, [across, down]]) => ({
      side,
      x: symbol.x + (across * (symbol.width + width)) / 2,
      y: symbol.y + (down * (symbol.height + LABEL_HEIGHT)) / 2,
      width,
      height: LABEL_HEIGHT,
      level: symbol.level,
    }))
    .filter(box => !taken.some(other => overlap(box, other)))
    .map(box => ({ ...box, hidden: trace.filter(pixel => overlap(box, pixel)).length }))
    .sort((a, b) => a.hidden - b.hidden)[0];
}

const highestFirst = markers => [...markers].sort((a, b) => levelOf(b.look) - levelOf(a.look));

const withSide = (marker, box) => ({ ...marker, look: { ...marker.look, side: box?.side } });

/**
 * Every one of `markers` is kept, and loses its label where there is no room. `marks` fill the
 * room that is left, whole or not at all.
 */
export function arrangeLabels(markers, { marks, trace }, view) {
  const ranked = highestFirst(markers);
  const symbols = ranked.map(marker => symbolBox(marker, view));
  const taken = symbols.filter(symbol => isInReach(view, symbol));
  const fullAt = taken.length + MOST_LABELS;

  const labelled = ranked.map((marker, index) => {
    const { label, symbol: kind, isSelected } = marker.look;
    const symbol = symbols[index];
    if (!label || taken.length >= fullAt || !isInReach(view, symbol)) return marker;

    let box = labelBox(label, symbol, taken, trace);
    if (!box && (kind === 'alert' || isSelected)) {
      const asImportant = taken.filter(other => other.level >= symbol.level);
      box = labelBox(label, symbol, asImportant, trace);
    }
    if (box) taken.push(box);
    return withSide(marker, box);
  });

  const fitting = highestFirst(marks).flatMap(mark => {
    const symbol = symbolBox(mark, view);
    if (taken.some(other => overlap(symbol, other))) return [];
    const box = mark.look.label ? labelBox(mark.look.label, symbol, taken, trace) : symbol;
    if (!box) return [];
    taken.push(symbol, box);
    return [withSide(mark, box)];
  });

  return [...labelled, ...fitting];
}

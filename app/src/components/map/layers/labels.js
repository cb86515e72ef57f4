// Gives each label a side of its symbol where it covers nothing. A box is `{ x, y, width, height }`
// around its centre.
import { isInReach, toPixel } from '../camera.js';
import { levelOf, sizeOf } from './symbols.js';

export const LABEL_HEIGHT = 22;
const LABEL_PADDING = 18;
const WIDEST_LABEL = 200;
// More labels than this cannot be read, and placing them would slow a crowded map.
const MOST_LABELS = 150;
const SIDES = { right: [1, 0], left: [-1, 0], above: [0, -1], below: [0, 1] };
/**
 * For each `side` that a label can have, its direction from the symbol as `[across, down]`. Only
 * kilometre marks use the corners, where a bib would seem to belong to the next marker.
 */
export const DIRECTIONS = {
  ...SIDES,
  aboveRight: [1, -1],
  aboveLeft: [-1, -1],
  belowRight: [1, 1],
  belowLeft: [-1, 1],
};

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
  const [across, down] = DIRECTIONS[look.side];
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

const isCutOff = ({ x, y, width, height }, view) =>
  Math.min(x, view.width - x) < width / 2 || Math.min(y, view.height - y) < height / 2;

/** The free side that shows the label whole and hides the least of the course, if any is free. */
function labelBox(label, symbol, { taken, trace, view }, sides = SIDES) {
  const width = labelWidthOf(label);
  return Object.entries(sides)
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
    .sort((a, b) => isCutOff(a, view) - isCutOff(b, view) || a.hidden - b.hidden)[0];
}

const highestFirst = markers => [...markers].sort((a, b) => levelOf(b.look) - levelOf(a.look));

const withSide = (marker, box) => ({ ...marker, look: { ...marker.look, side: box?.side } });

/** Marks take the room that is left, whole or not at all, and never write across the course. */
function fittingMarks(marks, room) {
  return highestFirst(marks).flatMap(mark => {
    const { label } = mark.look;
    const symbol = symbolBox(mark, room.view);
    if (room.taken.some(other => overlap(symbol, other))) return [];
    const box = label ? labelBox(label, symbol, room, DIRECTIONS) : symbol;
    if (!box || box.hidden > 0) return [];
    room.taken.push(symbol, box);
    return [withSide(mark, box)];
  });
}

/**
 * Every one of `markers` is kept, and loses its label where there is no room. The label of an
 * alert, or of what is selected, may instead cover something less important. `controls` are the
 * boxes that lie over the map.
 */
export function arrangeLabels(markers, { marks, trace, controls = [] }, view) {
  const ranked = highestFirst(markers);
  const symbols = ranked.map(marker => symbolBox(marker, view));
  const taken = [...controls, ...symbols.filter(symbol => isInReach(view, symbol))];
  const room = { taken, trace, view };
  const fullAt = taken.length + MOST_LABELS;

  const labelled = ranked.map((marker, index) => {
    const { look } = marker;
    const symbol = symbols[index];
    if (!look.label || taken.length >= fullAt || !isInReach(view, symbol)) return marker;

    let box = labelBox(look.label, symbol, room);
    if (!box && (look.symbol === 'alert' || look.isSelected)) {
      const asImportant = taken.filter(other => other.level >= symbol.level);
      box = labelBox(look.label, symbol, { ...room, taken: asImportant });
    }
    // From afar there is no pan to come that would show the rest of a name.
    const isHalfShown = box && look.isDistant && isCutOff(box, view);
    if (isHalfShown && symbol.level <= levelOf({ symbol: 'responder' })) return marker;
    if (box) taken.push(box);
    return withSide(marker, box);
  });

  return [...labelled, ...fittingMarks(marks, room)];
}

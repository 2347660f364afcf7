import {isOperandSlot} from '../latex';

export const startOf = (row) => ({row, index: 0});
export const endOf = (row) => ({row, index: row.atoms.length});
export const before = ({row, index}) => ({row, index});
export const after = ({row, index}) => ({row, index: index + 1});

export const atomBefore = ({row, index}) => row.atoms[index - 1];
export const atomAfter = ({row, index}) => row.atoms[index];

export const isEmpty = (row) => row.atoms.length === 0;

export const isSamePlace = (one, other) =>
  one.row === other.row && one.index === other.index;

export const offsetOf = (place) => atomBefore(place)?.end ?? place.row.start;

export const isBlank = (atom) =>
  Boolean(atom) && isOperandSlot(atom.node, atomAfter(after(atom))?.node);

export const isSlot = (place) =>
  isEmpty(place.row) || isBlank(atomAfter(place));

/** Every place in and below a row, in the order that the Right key visits them. */
export function placesIn(row, places = []) {
  places.push(startOf(row));
  for (const atom of row.atoms) {
    for (const inner of atom.rows) placesIn(inner, places);
    places.push(after(atom));
  }
  return places;
}

/** A row, and then each row that it lies in. */
export const rowsAround = (row) =>
  row.owner ? [row, ...rowsAround(row.owner.row)] : [row];

/** The place at an offset of the source. After `x^2`, that is outside the exponent. */
export function placeAt(row, offset) {
  const atom = row.atoms.find(({end}) => end > offset);
  if (!atom) return endOf(row);
  if (offset <= atom.start) return before(atom);
  const inner = atom.rows.find(({end}) => end >= offset);
  return inner ? placeAt(inner, offset) : after(atom);
}

/** The atoms of `row` that a place in or below it touches. */
function reachIn(row, place) {
  if (place.row === row) return [place.index];
  const {owner} = rowsAround(place.row).find(
    (inner) => inner.owner.row === row,
  );
  return [owner.index, owner.index + 1];
}

/** The selection, as a span `{row, from, to}` of whole atoms of one row. */
export function spanOf({anchor, caret}) {
  const aroundAnchor = rowsAround(anchor.row);
  const row = rowsAround(caret.row).find((one) => aroundAnchor.includes(one));
  const indices = [...reachIn(row, anchor), ...reachIn(row, caret)];
  return {row, from: Math.min(...indices), to: Math.max(...indices)};
}

export const spanOfAtom = ({row, index}) => ({row, from: index, to: index + 1});
export const spanOfRow = (row) => ({row, from: 0, to: row.atoms.length});

function rangeOf({row, from, to}) {
  const end = offsetOf({row, index: to});
  return {start: from < to ? row.atoms[from].start : end, end};
}

export function sourceOf({latex}, span) {
  const {start, end} = rangeOf(span);
  return latex.slice(start, end);
}

export const hasSelection = ({anchor, caret}) => !isSamePlace(anchor, caret);

/** Where the selection lies in the source, or null. */
export const selectedRange = (state) =>
  hasSelection(state) ? rangeOf(spanOf(state)) : null;

export const selectedLatex = (state) => sourceOf(state, spanOf(state));

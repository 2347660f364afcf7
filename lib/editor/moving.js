import {
  after,
  atomAfter,
  atomBefore,
  before,
  endOf,
  hasSelection,
  isSamePlace,
  isSlot,
  placesIn,
  rowsAround,
  spanOf,
  startOf,
} from './places';
import {moveTo} from './state';

/** The places that lie beyond the caret, the nearest first. A step is 1 or -1. */
function placesBeyond({root, caret}, step) {
  const places = placesIn(root);
  if (step < 0) places.reverse();
  return places.slice(places.findIndex((one) => isSamePlace(one, caret)) + 1);
}

export function moveAlong(state, step) {
  if (!hasSelection(state)) {
    return moveTo(state, placesBeyond(state, step)[0] ?? state.caret);
  }
  const {row, from, to} = spanOf(state);
  return moveTo(state, {row, index: step < 0 ? from : to});
}

export function moveOut(state) {
  const {owner} = state.caret.row;
  return moveTo(state, owner ? after(owner) : state.caret);
}

/** To the next empty slot, or else the next row. It stays put where there is neither. */
export function moveToSlot(state, step) {
  const {row} = state.caret;
  const places = placesBeyond(state, step);
  const target =
    places.find(isSlot) ??
    places.find((place) => !rowsAround(place.row).includes(row));
  return target ? moveTo(state, target) : state;
}

const rowToward = (atom, step) =>
  atom?.rows.find(({role}) => role === (step < 0 ? 'above' : 'below'));

function rowBeside(row, step) {
  if (row.role === 'cell') {
    const line = row.owner.grid[row.line + step];
    return line?.[Math.min(row.column, line.length - 1)];
  }
  const other = rowToward(row.owner, step);
  return other === row ? undefined : other;
}

/** Up for a step of -1, down for 1. */
export function moveAcross(state, step) {
  const {caret} = state;
  const beside = rowsAround(caret.row)
    .map((row) => rowBeside(row, step))
    .find(Boolean);
  if (beside) {
    const isInside = atomAfter(caret) && caret.index < beside.atoms.length;
    return moveTo(state, isInside ? {...caret, row: beside} : endOf(beside));
  }
  const ahead = rowToward(atomAfter(caret), step);
  if (ahead) return moveTo(state, startOf(ahead));
  const behind = rowToward(atomBefore(caret), step);
  if (behind) return moveTo(state, endOf(behind));
  const {owner} = caret.row;
  const isReturning = owner?.kind === 'scripts' && !rowToward(owner, step);
  return isReturning ? moveOut(state) : moveTo(state, caret);
}

export function extendAlong(state, step) {
  const {caret, anchor} = state;
  const [neighbour, beyond] =
    step < 0 ? [atomBefore(caret), before] : [atomAfter(caret), after];
  const atom = neighbour ?? caret.row.owner;
  return moveTo(state, atom ? beyond(atom) : caret, anchor);
}

export const selectAll = (state) =>
  moveTo(state, endOf(state.root), startOf(state.root));

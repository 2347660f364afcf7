import {moveAlong} from './moving';
import {
  atomAfter,
  atomBefore,
  hasSelection,
  isEmpty,
  sourceOf,
  spanOf,
  spanOfAtom,
  spanOfRow,
} from './places';
import {joined, replace} from './state';
import {removeRow} from './tables';

const contentOf = (state, rows) =>
  joined(...rows.map((row) => sourceOf(state, spanOfRow(row))));

/** Takes a structure away and keeps what it held. */
function unwrap(state, row, step) {
  const {rows} = row.owner;
  const split = rows.indexOf(row) + Number(step > 0);
  return replace(
    state,
    spanOfAtom(row.owner),
    contentOf(state, rows.slice(0, split)),
    contentOf(state, rows.slice(split)),
  );
}

function unwrapScript(state, row, step) {
  const {owner} = row;
  const mark = owner.node.marks.find(({end}) => end >= row.end);
  const others =
    state.latex.slice(owner.start, mark.start) +
    state.latex.slice(mark.end, owner.end);
  const content = contentOf(state, [row]);
  return step < 0
    ? replace(state, spanOfAtom(owner), others, content)
    : replace(state, spanOfAtom(owner), joined(others, content));
}

// What deleting does at the edge of a row, by the kind of atom that holds it.
const AT_EDGE = {
  scripts: unwrapScript,
  limits: (state, row, step) =>
    isEmpty(row) ? unwrapScript(state, row, step) : moveAlong(state, step),
  table: (state, row, step) =>
    row.owner.grid[row.line].every(isEmpty)
      ? removeRow(state)
      : moveAlong(state, step),
};

/** Backspace for a step of -1, Delete for 1. It steps into a structure sooner than wipe it. */
export function erase(state, step) {
  if (hasSelection(state)) return replace(state, spanOf(state), '');
  const {caret} = state;
  const neighbour = step < 0 ? atomBefore(caret) : atomAfter(caret);
  const atom = neighbour ?? caret.row.owner;
  if (!atom) return state;
  if (atom.rows.every(isEmpty)) return replace(state, spanOfAtom(atom), '');
  if (!neighbour) return (AT_EDGE[atom.kind] ?? unwrap)(state, caret.row, step);
  const inside = moveAlong(state, step);
  // Braces and fonts have no edge to see, so a step into them would seem a lost key.
  const isSeamless = atom.kind === 'group' || atom.kind === 'command';
  return isSeamless ? erase(inside, step) : inside;
}

import {
  after,
  atomBefore,
  hasSelection,
  rowsAround,
  sourceOf,
  spanOf,
  spanOfAtom,
} from './places';
import {bracketDepth, endsSide, endsTerm, isRelation, reach} from './signs';
import {joined, moveTo, replace} from './state';

const PARTNERS = {'(': ')', '[': ']', '\\{': '\\}', '|': '|'};

const openerOf = (close) =>
  Object.keys(PARTNERS).find((open) => PARTNERS[open] === close);

/** Wraps the selection, or else what follows the caret until the bracket is closed. */
export function openBracket(state, open) {
  const [left, right] = [`\\left${open}`, `\\right${PARTNERS[open]}`];
  const span = spanOf(state);
  if (hasSelection(state)) {
    return replace(state, span, left + sourceOf(state, span) + right);
  }
  const rest = {...span, to: reach(state.caret, 1, endsSide)};
  return replace(state, rest, left, sourceOf(state, rest) + right);
}

/** Where the caret is in the nearest fence that `fits`, if it is in one. */
function placeInFence({caret}, fits) {
  const rows = rowsAround(caret.row);
  const depth = rows.findIndex(
    ({owner}) => owner?.kind === 'fence' && fits(owner.node),
  );
  if (depth < 0) return null;
  return depth === 0 ? caret : after(rows[depth - 1].owner);
}

function closeFenceAt(state, {row, index}, close) {
  const fence = joined(
    state.latex.slice(row.owner.start, row.start),
    sourceOf(state, {row, from: 0, to: index}),
    `\\right${close}`,
  );
  const rest = sourceOf(state, {row, from: index, to: row.atoms.length});
  return replace(state, spanOfAtom(row.owner), fence, rest);
}

const lacksCloser = ({atoms}) =>
  atoms.reduce((depth, atom) => depth + bracketDepth(atom), 0) > 0;

const isBracketed = ({open, close}) =>
  open !== '|' && open in PARTNERS && close !== '.';

export function closeBracket(state, close) {
  const {caret} = state;
  if (hasSelection(state)) return openBracket(state, openerOf(close));
  if (lacksCloser(caret.row)) return replace(state, spanOf(state), close);
  const place = placeInFence(state, isBracketed);
  if (place) return closeFenceAt(state, place, close);
  if (atomBefore(caret)?.kind === 'fence') return moveTo(state, caret);
  const index = reach(caret, -1, ({name}) => isRelation(name));
  return openBracket(moveTo(state, caret, {...caret, index}), openerOf(close));
}

/** A bar closes the bars that it is in, unless an operand is still to come. */
export function typeBar(state) {
  const previous = atomBefore(state.caret);
  const mayClose = !hasSelection(state) && previous && !endsTerm(previous);
  const place = mayClose && placeInFence(state, ({open}) => open === '|');
  return place ? closeFenceAt(state, place, '|') : openBracket(state, '|');
}

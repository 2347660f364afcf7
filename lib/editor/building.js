import {outlineOf} from './outline';
import {
  after,
  atomAfter,
  atomBefore,
  endOf,
  hasSelection,
  isBlank,
  selectedLatex,
  sourceOf,
  spanOf,
} from './places';
import {bracketDepth, endsTerm, reach} from './signs';
import {fill, joined, moveTo} from './state';

const ONE_OPERAND = /^(?:[\d.]+|\\[a-zA-Z]+|.)$/;

/** Inserts LaTeX whose empty arguments are slots. The selection goes where it has a `#`. */
export function insert(state, template) {
  const [head, tail] = template.split('#');
  const text =
    tail === undefined ? head : joined(head, selectedLatex(state), tail);
  return fill(state, spanOf(state), text);
}

/** As `insert`, but with nothing selected it takes the term before the caret. */
export function insertAround(state, template) {
  if (hasSelection(state)) return insert(state, template);
  const {caret} = state;
  const index = reach(caret, -1, (atom) => endsTerm(atom) || isBlank(atom));
  return insert(moveTo(state, caret, {...caret, index}), template);
}

const bracketed = (latex) => `\\left(${latex}\\right)`;

function followsOperand(state) {
  const {row, from} = spanOf(state);
  const previous = row.atoms[from - 1];
  return (
    Boolean(previous) && !endsTerm(previous) && bracketDepth(previous) <= 0
  );
}

/** Inserts what starts with a digit, so that it doesn't run into a number before it. */
export const insertFactor = (state, latex) =>
  fill(
    state,
    spanOf(state),
    followsOperand(state) ? joined('\\times', latex) : latex,
  );

/** Inserts a whole value, in brackets if what is around it could split it. */
export function insertValue(state, latex) {
  const isWhole =
    ONE_OPERAND.test(latex) || outlineOf(latex).atoms.length === 1;
  return insertFactor(state, isWhole ? latex : bracketed(latex));
}

function scriptRow(atom, mark) {
  const role = mark === '^' ? 'above' : 'below';
  return atom?.node.type === 'scripts'
    ? atom.rows.find((row) => row.role === role)
    : undefined;
}

/** Opens an exponent (`^`) or a subscript (`_`), or enters the one that is there. */
export function openScript(state, mark) {
  if (hasSelection(state)) return scriptSelection(state, `${mark}{}`);
  const next = atomAfter(state.caret);
  const row =
    scriptRow(atomBefore(state.caret), mark) ??
    (next?.kind === 'scripts' && scriptRow(next, mark));
  if (row) return moveTo(state, endOf(row));
  const caret = next?.kind === 'scripts' ? after(next) : state.caret;
  return insert(moveTo(state, caret), `${mark}{}`);
}

function scriptSelection(state, script) {
  const span = spanOf(state);
  const base = sourceOf(state, span);
  const isWhole = ONE_OPERAND.test(base);
  return fill(state, span, (isWhole ? base : bracketed(base)) + script);
}

/** Raises what is before the caret to a given power. A power or a fraction gets brackets first. */
export function raise(state, exponent) {
  const script = `^{${exponent}}`;
  if (hasSelection(state)) return scriptSelection(state, script);
  const {row, index} = state.caret;
  const to = index + Number(row.atoms[index]?.kind === 'scripts');
  const base = row.atoms[to - 1];
  if (!followsOperand(state)) {
    return insert(state, bracketed('') + script);
  }
  const taken = scriptRow(base, '^') ? 2 : Number(base.kind === 'fraction');
  if (taken === 0) return fill(state, {row, from: to, to}, script);
  const last = to - taken;
  const from = reach({row, index: to}, -1, (atom) => atom.index < last);
  return scriptSelection(
    moveTo(state, {row, index: to}, {row, index: from}),
    script,
  );
}

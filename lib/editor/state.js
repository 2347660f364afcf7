// A state is `{latex, root, anchor, caret}`. An edit replaces one range of the
// source and reads it again, so all the rest stays exactly as it was written.
import {applyEdits, isEmptyGroup} from '../latex';
import {outlineOf} from './outline';
import {
  endOf,
  isBlank,
  isSlot,
  offsetOf,
  placeAt,
  placesIn,
  rowsAround,
} from './places';

const ONE_SET_OF_SCRIPTS = /^(?:_'*\^?|'*\^?_?)$/;

export const moveTo = ({latex, root}, caret, anchor = caret) => ({
  latex,
  root,
  anchor,
  caret,
});

/** A formula with the caret at an offset of its source, or else at its end. */
export function stateOf(latex, offset) {
  const root = outlineOf(latex);
  const caret = offset === undefined ? endOf(root) : placeAt(root, offset);
  return moveTo({latex, root}, caret);
}

/** Joins pieces of LaTeX so that no letter runs into a command. */
export const joined = (...pieces) =>
  applyEdits(
    '',
    pieces.map((text) => ({start: 0, end: 0, text})),
  );

const hasScripts = (atom) => atom?.node.type === 'scripts';

const separatesScripts = (atoms, index) =>
  isEmptyGroup(atoms[index]?.node) &&
  hasScripts(atoms[index - 1]) &&
  atoms[index + 1]?.kind === 'scripts';

/** Takes in the empty braces that only stood in for what is now written. */
function withStandIns({row, from, to}, isFilling) {
  const {atoms} = row;
  const takesNext =
    (isFilling && isBlank(atoms[to])) || separatesScripts(atoms, to);
  return {
    row,
    from: from - Number(isFilling && isBlank(atoms[from - 1])),
    to: to + Number(takesNext),
  };
}

const marksOf = (atom) => atom.node.marks.map(({name}) => name).join('');

/** TeX refuses a second exponent or subscript on one base. Primes count as an exponent. */
function separatorBetween(last, next) {
  if (!hasScripts(last) || next?.kind !== 'scripts') return '';
  return ONE_SET_OF_SCRIPTS.test(marksOf(last) + marksOf(next)) ? '' : '{}';
}

function separatorsAround({row, from, to}, text) {
  const {atoms} = outlineOf(text);
  const previous = row.atoms[from - 1];
  return [
    separatorBetween(previous, atoms[0]),
    separatorBetween(atoms.at(-1) ?? previous, row.atoms[to]),
  ];
}

const endsIndexEarly = ({row}, text) =>
  text.includes(']') && rowsAround(row).some(({role}) => role === 'index');

/** The source on either side of a span. An argument without braces gets them. */
function sidesOf(latex, {row, from, to}) {
  const [start, end] = [from, to].map((index) => offsetOf({row, index}));
  return row.isBare
    ? [
        `${latex.slice(0, row.start)}{${latex.slice(row.start, start)}`,
        `${latex.slice(end, row.end)}}${latex.slice(row.end)}`,
      ]
    : [latex.slice(0, start), latex.slice(end)];
}

/** Replaces a span with `head` and `tail`, and leaves the caret between them. */
export function replace(state, span, head, tail = '') {
  const text = joined(head, tail);
  if (endsIndexEarly(span, text)) return moveTo(state, state.caret);
  const whole = withStandIns(span, text !== '');
  const [left, right] = sidesOf(state.latex, whole);
  const [opening, closing] = separatorsAround(whole, text);
  return stateOf(
    joined(left, opening, text, closing, right),
    joined(left, opening, head).length,
  );
}

/** Replaces a span, and leaves the caret in the first empty slot of the text, or after it. */
export function fill(state, span, text) {
  const next = replace(state, span, text);
  const {row, index} = next.caret;
  const start = offsetOf(next.caret) - text.length;
  for (const atom of row.atoms.slice(0, index)) {
    if (atom.end <= start) continue;
    const slot = [{row, index: atom.index}]
      .concat(atom.rows.flatMap((inner) => placesIn(inner)))
      .find((place) => isSlot(place) && offsetOf(place) >= start);
    if (slot) return moveTo(next, slot);
  }
  return next;
}

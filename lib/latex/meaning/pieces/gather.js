import {MAX_DEPTH, contentOf} from '../../syntax';
import {flatten} from './flatten';
import {joinNumerals} from './numerals';
import {endsOperand, hasKind, splitAt} from './piece';
import {joinSpelledWords} from './spelled-words';
import {broken, forDisplay} from '../trouble';

// Scripts on anything else would be lost without a word.
const TAKES_NO_SCRIPTS = new Set([
  'sign',
  'times',
  'divide',
  'raise',
  'relation',
  'separator',
  'claim',
  'setOperator',
  'open',
  'point',
]);

const isBar = ({text}) => text === 'abs' || text === 'norm';
const isIntervalEnd = ({text}) => text === '(' || text === '[';

// A lone bar is "such that" or "evaluated at", and a lone angle is part of a ket. Any other lone bracket is a slip.
const mayStandAlone = (piece) => isBar(piece) || piece.text === 'vector';
const unpaired = (piece) =>
  mayStandAlone(piece) ? forDisplay(piece) : broken(piece);

/** The bar or colon after the x of {x | x>0} or {x∈ℝ : x>0}. */
const isSuchThat = ({kind, text}, open, row) =>
  open?.text === '{' &&
  ((kind === 'bar' && text === 'abs') || text === ':') &&
  row[0]?.kind === 'letter' &&
  (row.length === 1 || (row.length === 3 && row[1].kind === 'claim'));

function closes(piece, open, row) {
  if (piece.kind !== 'bar') return piece.kind === 'close';
  const last = row.at(-1);
  return (
    open?.text === piece.text && (endsOperand(last) || last?.kind === 'other')
  );
}

/** Brackets the term before the bar of x^2|_0^1. Over a sum, its reach is unclear. */
function encloseEvaluated(row, bar) {
  const body = row.splice(
    row.map(({kind}) => kind).lastIndexOf('relation') + 1,
  );
  if (body.length === 0 || hasKind(body.slice(1), 'sign'))
    throw forDisplay(bar);
  row.push({
    ...bar,
    kind: 'bracket',
    text: '[',
    close: '[',
    body,
    start: body[0].start,
    gap: 0,
  });
}

/** The row after a brace that opens a system, and so needs no partner. */
function withoutSystemBrace(open, outer, row) {
  if (open.text !== '{' || outer.length > 1) throw unpaired(open);
  const before = outer[0].row;
  if (row[0]?.kind === 'table')
    return [...before, {...row[0], isBraced: true}, ...row.slice(1)];
  const parts = splitAt(row, ({kind}) => kind === 'separator');
  const isSystem =
    before.length === 0 &&
    parts.length > 1 &&
    parts.every((part) => hasKind(part, 'relation'));
  if (!isSystem) throw unpaired(open);
  return row;
}

/** Makes each pair of brackets one piece, with a `body` and how it `close`s. */
function pairBrackets(pieces) {
  const outer = [];
  let open = null;
  let row = [];
  pieces.forEach((piece) => {
    if (isSuchThat(piece, open, row)) row.push({...piece, kind: 'suchThat'});
    else if (piece.text === 'abs' && piece.scripts?.sub && open?.text !== 'abs')
      encloseEvaluated(row, piece);
    else if (closes(piece, open, row)) {
      const fits =
        open?.text === piece.text ||
        (open && isIntervalEnd(open) && isIntervalEnd(piece));
      if (!fits) throw unpaired(open && mayStandAlone(open) ? open : piece);
      const bracket = open;
      bracket.kind = 'bracket';
      bracket.body = row;
      bracket.close = piece.text;
      bracket.scripts = piece.scripts;
      bracket.end = piece.end;
      ({open, row} = outer.pop());
      row.push(bracket);
    } else if (piece.kind === 'open' || piece.kind === 'bar') {
      if (piece.scripts || outer.length === MAX_DEPTH) throw forDisplay(piece);
      outer.push({open, row});
      open = piece;
      row = [];
    } else {
      row.push(piece);
    }
  });
  return open ? withoutSystemBrace(open, outer, row) : row;
}

/** Joins flat pieces into whole numbers, words and brackets. */
export function gather(flat) {
  let hasBrackets = false;
  let hasNumerals = false;
  let hasWords = false;
  let previous = '';
  for (let at = 0; at < flat.length; at++) {
    const {kind, scripts} = flat[at];
    if (scripts && TAKES_NO_SCRIPTS.has(kind)) throw forDisplay(flat[at]);
    hasBrackets ||= kind === 'open' || kind === 'close' || kind === 'bar';
    hasWords ||= kind === 'words' || (kind === 'letter' && previous === kind);
    hasNumerals ||=
      kind === 'number' &&
      (previous === kind || previous === 'point' || previous === 'separator');
    previous = kind;
  }
  let pieces = hasNumerals ? joinNumerals(flat) : flat;
  if (hasWords) pieces = joinSpelledWords(pieces);
  return hasBrackets ? pairBrackets(pieces) : pieces;
}

export const piecesOf = (nodes) => gather(flatten(nodes));

/** The pieces of an argument of `owner`'s command, which may not be empty. */
export function argumentPieces(argument, owner) {
  const pieces = piecesOf(contentOf(argument));
  if (pieces.length === 0 || argument.close === '') throw broken(owner);
  return pieces;
}

/** The pieces above and below a fraction's line. */
export function fractionParts(fraction) {
  const {args} = fraction.node;
  fraction.parts ??= [
    argumentPieces(args[0], fraction),
    argumentPieces(args[1], fraction),
  ];
  return fraction.parts;
}

// A piece is one thing that the eye sees in a row: a number, a letter, a sign,
// a bracket with its contents. Fonts, braces and spacing are gone.

export function createPiece(kind, text, node) {
  return {
    kind,
    text,
    node,
    start: node.start,
    end: node.end,
    // Spacing commands before it, in eighteenths of an em.
    gap: 0,
    afterBlank: false,
    upright: false,
    // `{sub, sup, primes, start}`, the first two as syntax nodes.
    scripts: null,
  };
}

const OPERANDS = [
  'number',
  'letter',
  'bracket',
  'fraction',
  'binomial',
  'root',
  'accent',
  'table',
  'words',
];
const OPERAND_STARTS = new Set([
  ...OPERANDS,
  'function',
  'operator',
  'angle',
  'figure',
  'prescript',
  'read',
]);
const OPERAND_ENDS = new Set([...OPERANDS, 'postfix', 'close']);

export const startsOperand = (piece) => OPERAND_STARTS.has(piece?.kind);

export const endsOperand = (piece) => OPERAND_ENDS.has(piece?.kind);

export const isPlain = (piece, kind) => piece?.kind === kind && !piece.scripts;

export const isRoundBracket = (piece) =>
  piece?.kind === 'bracket' && piece.text === '(' && piece.close === '(';

export const hasKind = (pieces, kind) =>
  pieces.some((piece) => piece.kind === kind);

/** The runs between the pieces that pass the test. */
export function splitAt(pieces, isBoundary) {
  const parts = [[]];
  pieces.forEach((piece) => {
    if (isBoundary(piece)) parts.push([]);
    else parts.at(-1).push(piece);
  });
  return parts;
}

/** Gives a new expression node its place in the source. */
export function place(node, first, last = first) {
  node.start = first.start;
  node.end = last.end;
  return node;
}

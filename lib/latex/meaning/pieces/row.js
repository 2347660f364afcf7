import {createPiece} from './piece';

/** A row being filled. `gap` and `upright` apply to the next piece. */
export const createRow = () => ({
  pieces: [],
  last: undefined,
  gap: 0,
  upright: false,
});

export function push(row, kind, text, node) {
  const piece = createPiece(kind, text, node);
  piece.gap = row.gap;
  piece.afterBlank = Boolean(node.lead);
  piece.upright = row.upright;
  row.gap = 0;
  row.pieces.push(piece);
  row.last = piece;
  return piece;
}

/** Makes one invisible bracket of the pieces from `count` on. */
export function enclose(row, count, node) {
  const body = row.pieces.splice(count);
  push(row, 'open', '(', node);
  row.pieces.push(...body);
  push(row, 'close', '(', node);
}

import {build} from '../expression';
import {tableOf} from '../syntax';
import {readValue} from './arithmetic';
import {
  LINK_WORDS,
  WIDE_GAP,
  hasKind,
  joinAtCommas,
  piecesOf,
  place,
} from './pieces';
import {raise} from './powers';
import {readStatements, rowsOf} from './statements';
import {broken, forDisplay} from './trouble';

// Matrix environment → the function that its delimiters stand for, if any.
const MATRICES = new Map([
  ['pmatrix', null],
  ['bmatrix', null],
  ['vmatrix', 'det'],
  ['Vmatrix', 'norm'],
]);

const environmentOf = (table) => table.text.replace('*', '');

export const isMatrix = (table) => MATRICES.has(environmentOf(table));

export const hasBrace = (table) =>
  table.isBraced || table.text.includes('cases');

export function readMatrix(table, context) {
  const rows = tableOf(table.node.body).map((cells) => cells.map(piecesOf));
  const isFull = rows.every(
    (cells) =>
      cells.length === rows[0].length && cells.every((cell) => cell.length > 0),
  );
  if (!isFull) throw forDisplay(table.node.begin);
  const values = rows.map((cells) =>
    cells.map((cell) => readValue(cell, context)),
  );
  return place(build.matrix(values), table.node);
}

const startsCondition = (piece, at) =>
  at > 0 &&
  (piece.kind === 'separator' ||
    piece.kind === 'words' ||
    piece.gap >= WIDE_GAP);

const saysOtherwise = ({kind, text}) =>
  kind === 'words' &&
  LINK_WORDS.get(text.toLowerCase().replace(/[.,]/g, '').trim()) ===
    'otherwise';

/** A row of a piecewise definition: its value, and its condition if it has one. */
function readCase(row, isLast, context) {
  const pieces = joinAtCommas(row, context);
  const at = pieces.findIndex(startsCondition);
  if (at === -1) throw forDisplay(pieces[0]);
  const value = readValue(pieces.slice(0, at), context);
  const rest = pieces.slice(at);
  if (isLast && rest.some(saysOtherwise) && !hasKind(rest, 'relation'))
    return [value];
  const condition = readStatements([rest], context);
  if (!/relation|list/.test(condition?.type)) throw forDisplay(rest[0]);
  return [value, condition];
}

function readPiecewise(table, context) {
  const rows = rowsOf(table.node.body, true);
  if (rows.length === 0) throw forDisplay(table.node.begin);
  const args = rows.flatMap((row, at) =>
    readCase(row, at === rows.length - 1, context),
  );
  return place({type: 'piecewise', args}, table);
}

/** An environment that stands where a value does. */
export function readTable(table, cursor) {
  const {context} = cursor;
  if (!table.node.finish) throw broken(table.node.begin);
  if (!isMatrix(table)) {
    if (!hasBrace(table)) throw forDisplay(table.node.begin);
    return raise(readPiecewise(table, context), table, cursor);
  }
  const matrix = readMatrix(table, context);
  const name = MATRICES.get(environmentOf(table));
  return raise(
    name ? place(build.call(name, matrix), matrix) : matrix,
    table,
    cursor,
  );
}

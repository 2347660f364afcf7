import {build} from '../expression';
import {cursorOver, readSum} from './arithmetic';
import {readItems} from './brackets';
import {clausesOf} from './clauses';
import {flatten} from './flatten';
import {gather} from './gather';
import {hasKind, isPlain, place, splitAt} from './piece';
import {hasBrace, isMatrix} from './tables';
import {broken, forDisplay} from './trouble';
import {settleUnits} from './units';

const JOINERS = {or: 'or', then: 'then', to: 'then'};

const isOperator = ({kind}) => /sign|times|divide|relation/.test(kind);

/** In a system, a row such as -x+y=1 is an equation of its own. */
function continues(previous, row, isBraced) {
  if (isOperator(previous.at(-1))) {
    return (
      previous.at(-1).kind !== 'relation' || row.at(-1).kind !== 'relation'
    );
  }
  if (row[0].kind !== 'sign') return isOperator(row[0]);
  return (
    !isBraced && !(hasKind(row, 'relation') && hasKind(previous, 'relation'))
  );
}

/** The rows of pieces in some nodes, with each row of working joined to its start. */
export function rowsOf(nodes, isBraced = false) {
  const flat = flatten(nodes);
  const lines = hasKind(flat, 'break')
    ? splitAt(flat, ({kind}) => kind === 'break')
    : [flat];
  const rows = [];
  lines.forEach((line) => {
    if (line.length === 0) return;
    const previous = rows.at(-1);
    if (!previous || !continues(previous, line, isBraced)) {
      rows.push(line);
      return;
    }
    // Some books repeat the sign at which a line breaks.
    if (previous.at(-1).text === line[0].text || previous.at(-1).text === ',')
      previous.pop();
    line[0].gap = 0;
    previous.push(...line);
  });
  return rows.map(gather);
}

/** x∈(0,1] says 0<x≤1. */
function readMembership(member, {pieces, at, context}) {
  const interval = pieces[at + 1];
  const isInterval =
    at + 2 === pieces.length &&
    isPlain(interval, 'bracket') &&
    /[([]/.test(interval.text);
  const ends = isInterval ? readItems(interval, context) : [];
  if (ends.length !== 2) throw forDisplay(pieces[at]);
  const operators = [interval.text, interval.close].map((end) =>
    end === '(' ? '<' : '<=',
  );
  return place(
    build.relation(operators, [ends[0], member, ends[1]]),
    pieces[0],
    interval,
  );
}

function readChain(pieces, context) {
  const cursor = cursorOver(pieces, context);
  const operators = [];
  const written = [readSum(cursor)];
  if (pieces[cursor.at]?.kind === 'member')
    return readMembership(written[0], cursor);
  while (cursor.at < pieces.length) {
    const piece = pieces[cursor.at++];
    if (piece.kind !== 'relation') throw forDisplay(piece);
    operators.push(piece.text);
    written.push(readSum(cursor));
  }
  const sides = context.hasUnits ? settleUnits(written) : written;
  if (sides.length === 1) return sides[0];
  return place(build.relation(operators, sides), pieces[0], pieces.at(-1));
}

function readStatement(pieces, context) {
  const [table] = pieces;
  if (pieces.length > 1 || !isPlain(table, 'table') || isMatrix(table)) {
    return readChain(pieces, context);
  }
  const {begin, body, finish} = table.node;
  if (!finish) throw broken(begin);
  const rows = rowsOf(body, hasBrace(table));
  const isGrid =
    /array|matrix|tabular|cases/.test(table.text) &&
    body.some(({name}) => name === '&') &&
    rows.some((row) => !hasKind(row, 'relation'));
  if (isGrid) throw forDisplay(begin);
  const statements = readStatements(rows, context);
  if (!statements) throw forDisplay(begin);
  return statements;
}

/** One statement, a list of several, or null if the rows hold none. */
export function readStatements(rows, context) {
  const args = [];
  let joiner;
  rows.forEach((row) => {
    clausesOf(row, context).forEach(({pieces, link}) => {
      if (args.length > 0 && joiner !== 'then')
        joiner = JOINERS[link] ?? joiner;
      if (pieces.length > 0) args.push(readStatement(pieces, context));
    });
  });
  if (args.length < 2) return args[0] ?? null;
  const list = place(build.list(args), rows[0][0], rows.at(-1).at(-1));
  if (joiner) list.joiner = joiner;
  return list;
}

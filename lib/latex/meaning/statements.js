import {build} from '../expression';
import {tableOf} from '../syntax';
import {readValue} from './arithmetic';
import {clausesOf} from './clauses';
import {withoutListMarker} from './decorations';
import {flatten, gather, hasKind, isPlain, place, splitAt} from './pieces';
import {readRemainder} from './remainders';
import {readClaim, readSetSide} from './sets';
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
      rows.push(withoutListMarker(line));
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

function readSide(pieces, from, to, context) {
  if (from === to) {
    const sign = pieces[to] ?? pieces[from - 1];
    // A lone < or > is more often an angle bracket than a slip.
    throw (
      /^[<>]$/.test(sign.text) || pieces.length === 1 ? forDisplay : broken
    )(sign);
  }
  const side = pieces.slice(from, to);
  return readSetSide(side, context) ?? readValue(side, context);
}

function readChain(pieces, context) {
  const claimAt = pieces.findIndex(({kind}) => kind === 'claim');
  if (claimAt !== -1) return readClaim(pieces, claimAt, context);
  const operators = [];
  const written = [];
  let from = 0;
  for (let at = 0; at < pieces.length; at++) {
    if (pieces[at].kind !== 'relation') continue;
    operators.push(pieces[at].text);
    written.push(readSide(pieces, from, at, context));
    from = at + 1;
  }
  written.push(readSide(pieces, from, pieces.length, context));
  const sides = context.hasUnits ? settleUnits(written) : written;
  if (sides.length === 1) return sides[0];
  return place(build.relation(operators, sides), pieces[0], pieces.at(-1));
}

/** On its own, A(0,-2) gives a point its name. */
function withPointNamed(statement) {
  const {type, name, args} = statement;
  const isPoint =
    type === 'apply' &&
    /^[A-Z](_|$)/.test(name) &&
    (args.length === 2 || args.length === 3) &&
    args.some((arg) => arg.name?.length !== 1);
  if (!isPoint) return statement;
  const sides = [build.symbol(name), {type: 'tuple', args}];
  return place(
    build.equation(...sides.map((side) => place(side, statement))),
    statement,
  );
}

/** A value beside its condition, where a system would have two parts of one equation. */
function isCase(cells) {
  const [value, condition] = cells.map((cell) => flatten(cell));
  return (
    value.length > 0 &&
    condition?.length > 0 &&
    !hasKind(value, 'relation') &&
    !isOperator(value.at(-1)) &&
    !isOperator(condition[0])
  );
}

const isValue = (table) =>
  isMatrix(table) || (hasBrace(table) && tableOf(table.node.body).some(isCase));

function readStatement(pieces, context) {
  const [table] = pieces;
  if (pieces.length > 1 || !isPlain(table, 'table') || isValue(table)) {
    return readRemainder(pieces) ?? withPointNamed(readChain(pieces, context));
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

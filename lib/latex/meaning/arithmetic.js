import {build, findNode, isMatrixNode} from '../expression';
import {MAX_DEPTH} from '../syntax';
import {combinesFunctions} from './call-or-product';
import {readFactor} from './factors';
import {
  QUAD,
  argumentPieces,
  hasKind,
  isPlain,
  joinAtCommas,
  piecesOf,
  place,
  startsOperand,
} from './pieces';
import {Trouble, forDisplay} from './trouble';
import {readUnit} from './units';

// These come before their coefficient: 3+j4.
const LEADING_CONSTANTS = new Set(['i', 'j', 'pi']);

/** Places a node from `first` to the last piece that was read. */
export const placeFrom = (node, first, cursor) =>
  place(node, first, cursor.pieces[cursor.at - 1]);

/** Every walk of an expression recurses, so its depth is limited. */
export function descend(context, piece) {
  if (++context.depth > MAX_DEPTH) throw forDisplay(piece);
}

/** Reads any signs, and then what `read` reads. */
export function readSigned(cursor, read) {
  const sign = cursor.pieces[cursor.at];
  if (sign?.kind !== 'sign') return read(cursor);
  const from = cursor.at;
  while (cursor.pieces[cursor.at]?.kind === 'sign') cursor.at++;
  if (cursor.at - from > 2) throw forDisplay(sign);
  return cursor.pieces.slice(from, cursor.at).reduceRight((operand, piece) => {
    if (piece.text === '+') return operand;
    const signed =
      piece.text === '-'
        ? build.neg(operand)
        : {type: 'plusMinus', sign: piece.text, args: [operand]};
    return placeFrom(signed, piece, cursor);
  }, read(cursor));
}

/** Whether a number runs on from a script or an argument that is one digit with no braces. */
export const runsOnFrom = (node, number) =>
  node?.end === number.start && /^\d$/.test(node.name);

function isSuspectBefore(before, number) {
  if (before.scripts) {
    const {sub, sup} = before.scripts;
    return (
      !number.scripts &&
      (runsOnFrom(sub?.[0], number) || runsOnFrom(sup?.[0], number))
    );
  }
  // Editors write ½·9.8 as \frac129.8, but never brace just one argument.
  const takesOneDigit =
    before.kind === 'root' ||
    (before.kind === 'fraction' && before.node.args[0].type !== 'char');
  if (takesOneDigit)
    return !number.scripts && runsOnFrom(before.node.args.at(-1), number);
  if (before.kind !== 'letter')
    return (
      before.kind === 'number' ||
      before.text === '%' ||
      number.written?.startsWith('.')
    );
  if (number.scripts) return /^x$/i.test(before.text) && number.text === '10';
  return !LEADING_CONSTANTS.has(before.text);
}

/** Refuses `2\,3`, `2^32`, `\sqrt25`, `x2` and `3x10^2`, where braces, a script or a sign were lost. */
export function checkAdjacent(before, piece) {
  // This far apart, they may be two formulas. Recognisers put one quad before brackets.
  if (piece.gap >= (piece.kind === 'bracket' ? 2 * QUAD : QUAD))
    throw forDisplay(piece);
  if (piece.kind === 'number' && isSuspectBefore(before, piece)) {
    throw forDisplay({start: before.start, end: piece.end});
  }
}

/** Factors side by side, and the unit after them. */
function readRun(cursor) {
  const {pieces} = cursor;
  const second = pieces[cursor.at + 1];
  const first = pieces[cursor.at];
  const factors = [readSigned(cursor, readFactor)];
  let last = pieces[cursor.at - 1];
  let unit = null;
  while (startsOperand(pieces[cursor.at])) {
    unit = readUnit(cursor, factors);
    if (unit) break;
    if (startsPhase(cursor)) {
      const modulus = productOf(factors.splice(0), first, last);
      cursor.at++;
      const args = [modulus, readSigned(cursor, readFactor)];
      if (pieces[cursor.at]?.text === '/') throw forDisplay(pieces[cursor.at]);
      factors.push(placeFrom({type: 'polar', args}, first, cursor));
    } else {
      const piece = pieces[cursor.at];
      checkAdjacent(last, piece);
      const factor = readFactor(cursor);
      if (combinesFunctions(factors.at(-1), factor, piece, cursor.context))
        throw forDisplay({start: last.start, end: pieces[cursor.at - 1].end});
      factors.push(factor);
    }
    last = pieces[cursor.at - 1];
  }
  return {factors, first, second, last, unit};
}

/** After a factor, ∠ starts a phasor's angle unless points or ∠1, ∠2 follow. */
function startsPhase({pieces, at}) {
  if (pieces[at].kind !== 'angle') return false;
  const next = pieces[at + 1];
  if (next?.kind === 'number')
    return Boolean(next.scripts) || !/^[1-9]$/.test(next.text);
  return (
    next?.kind !== 'letter' || /^(theta|phi|varphi|pi|omega)$/.test(next.text)
  );
}

export function productOf(factors, first, last, sign) {
  if (factors.length === 1) return factors[0];
  const product = place({type: 'mul', args: factors}, first, last);
  if (sign) product.sign = sign;
  return product;
}

const mayBeVector = (node) => isMatrixNode(node) || node.type === 'symbol';

/** In a·b×c the cross comes first, since a·b is no vector. */
const isTripleProduct = (sign, operator, factors, run) =>
  sign === 'cdot' &&
  operator.text === 'times' &&
  [factors.at(-1), run.factors.at(-1)].every(mayBeVector);

/** A product of matrices stays whole beside a dot or a cross. */
function factorsBesideSign({factors, first, last}) {
  const staysWhole =
    factors.length > 1 &&
    factors.filter((factor) => findNode(factor, isMatrixNode)).length > 1;
  return staysWhole ? [productOf(factors, first, last)] : factors;
}

function quotientOf(dividend, operator, before, run) {
  // 1/2x is half of x to some and one over 2x to others.
  const isDisputed =
    before.kind === 'number' &&
    run.factors.length > 1 &&
    (run.factors[0].type === 'number' || run.first.kind === 'fraction');
  // Set off from a tight slash, the x of 1/2 x is outside the fraction.
  const [number, ...others] = run.factors;
  const isSetOff =
    isDisputed &&
    operator.text === '/' &&
    !run.first.afterBlank &&
    run.first.kind === 'number' &&
    run.second.afterBlank &&
    run.second.node.type === 'char';
  if (isSetOff)
    return build.mul(
      place(build.div(dividend, number), dividend, number),
      ...others,
    );
  if (isDisputed) throw forDisplay({start: before.start, end: run.last.end});
  const divisor = productOf(run.factors, run.first, run.last);
  return operator.text === 'mod'
    ? build.call('mod', dividend, divisor)
    : build.div(dividend, divisor);
}

/** Whether the ×10ⁿ of a number in scientific notation starts here. */
export const startsPowerOfTen = (pieces, at) =>
  pieces[at]?.kind === 'times' &&
  pieces[at + 1]?.text === '10' &&
  Boolean(pieces[at + 1].scripts?.sup);

/** Calculators disagree on whether the last power of 6×10⁸÷2×10⁴ divides. */
const dividesScientificNumbers = ({pieces, at}) =>
  startsPowerOfTen(pieces, at - 3) &&
  isPlain(pieces[at], 'number') &&
  startsPowerOfTen(pieces, at + 1);

const joinsFactors = (piece) =>
  piece?.kind === 'times' || piece?.kind === 'divide';

/** A product or quotient. Factors side by side bind tighter than any sign. */
export function readTerm(cursor) {
  const {pieces, context} = cursor;
  const {depth} = context;
  let run = readRun(cursor);
  const {first} = run;
  let factors = joinsFactors(pieces[cursor.at])
    ? factorsBesideSign(run)
    : run.factors;
  let sign = null;
  let isRatio = false;
  while (joinsFactors(pieces[cursor.at])) {
    const operator = pieces[cursor.at++];
    const before = run.last;
    // Set apart, /-1 is a note of what is done to both sides.
    if (
      operator.text === '/' &&
      operator.gap >= QUAD &&
      !(pieces[cursor.at]?.gap >= QUAD)
    )
      throw forDisplay(operator);
    // a:b:c is a ratio of three parts, not two divisions.
    if (isRatio && operator.text === ':') throw forDisplay(operator);
    isRatio = operator.text === ':';
    if (operator.kind === 'divide' && dividesScientificNumbers(cursor))
      throw forDisplay({start: operator.start, end: pieces[cursor.at + 2].end});
    const {unit} = run;
    run = readRun(cursor);
    // A quantity keeps its unit when a plain number scales it.
    if (unit && (run.unit || run.factors.some(({type}) => type !== 'number')))
      throw forDisplay(operator);
    run.unit ??= unit;
    if (operator.kind === 'divide') {
      descend(context, operator);
      const dividend = productOf(factors, first, before, sign);
      factors = [
        place(quotientOf(dividend, operator, before, run), first, run.last),
      ];
      sign = null;
    } else if (isTripleProduct(sign, operator, factors, run)) {
      descend(context, operator);
      const crossed = [factors.pop(), ...factorsBesideSign(run)];
      factors.push(productOf(crossed, crossed[0], run.last, operator.text));
    } else {
      if (sign && sign !== operator.text) {
        descend(context, operator);
        factors = [productOf(factors, first, before, sign)];
      }
      sign = operator.text;
      factors.push(...factorsBesideSign(run));
    }
  }
  context.depth = depth;
  const term = productOf(factors, first, run.last, sign);
  if (!run.unit) return term;
  return placeFrom({type: 'unit', unit: run.unit, args: [term]}, first, cursor);
}

/** The minus of -17 mod 5 belongs to the 17. */
function readFirstTerm(cursor) {
  const from = cursor.at;
  const term = readSigned(cursor, readTerm);
  const negatesRemainder =
    term.type === 'neg' &&
    term.args[0].name === 'mod' &&
    cursor.pieces.slice(from, cursor.at).some(({text}) => text === 'mod');
  if (!negatesRemainder) return term;
  const [dividend, divisor] = term.args[0].args;
  const negated = place(build.neg(dividend), term, dividend);
  return place(build.call('mod', negated, divisor), term);
}

function readSum(cursor) {
  const {pieces} = cursor;
  const first = pieces[cursor.at];
  const term = readFirstTerm(cursor);
  if (pieces[cursor.at]?.kind !== 'sign') return term;
  const args = [term];
  while (pieces[cursor.at]?.kind === 'sign') {
    // Set far apart, -1 is a note of what is done to both sides.
    if (pieces[cursor.at].gap >= 2 * QUAD) throw forDisplay(pieces[cursor.at]);
    args.push(readSigned(cursor, readTerm));
  }
  return placeFrom({type: 'add', args}, first, cursor);
}

/** Reads pieces, at least one, that hold a single value and so no list. */
export function readValue(pieces, context) {
  // Most scripts and arguments are a single piece.
  if (pieces.length === 1) return readFactor({pieces, at: 0, context});
  const hasCommas = pieces.length > 2 && hasKind(pieces, 'separator');
  const cursor = {
    pieces: hasCommas ? joinAtCommas(pieces, context) : pieces,
    at: 0,
    context,
  };
  const value = readSum(cursor);
  if (cursor.at < cursor.pieces.length)
    throw forDisplay(cursor.pieces[cursor.at]);
  return value;
}

export const readArgument = (argument, owner, context) =>
  readValue(argumentPieces(argument, owner), context);

/** A script that is no value, as in x^* or e^-, is a mark and not a slip. */
export function readScript(nodes, context) {
  try {
    const pieces = piecesOf(nodes);
    if (pieces.length === 0) throw forDisplay(nodes[0]);
    return readValue(pieces, context);
  } catch (error) {
    throw error instanceof Trouble
      ? forDisplay(error.range, error.cause)
      : error;
  }
}

import {findNode, isConstantName, isLetterless, mapArgs} from '../expression';
import {place} from './pieces';
import {factorsOf, isInDegrees, isTurn, withTurnsMarked} from './turns';

const ARITHMETIC = new Set(['number', 'add', 'neg', 'plusMinus', 'mul', 'div']);

const isPlain = (node) => !findNode(node, ({type}) => !ARITHMETIC.has(type));

/** A or 2A, where the table makes A a plain number. A longer product, as ωT is, may be radians. */
const isPlainVariable = ({type, args, holdsPlainNumber}) =>
  holdsPlainNumber ||
  (type === 'mul' &&
    args.length === 2 &&
    /^\d$/.test(args[0].text) &&
    args[1].holdsPlainNumber);

const isSumWithUnknown = (node) =>
  node.type === 'add' &&
  findNode(node, ({type, name}) => type === 'symbol' && name !== 'pi') !== null;

export function isAngle(node) {
  if (node.type === 'add') return node.args.some(isAngle);
  if (!['neg', 'mul', 'div'].includes(node.type)) return isInDegrees(node);
  const {above, below} = factorsOf(node);
  return above.filter(isAngle).length === 1 && !below.some(isAngle);
}

function marked(node) {
  const isSigned = node.type === 'neg' || node.type === 'plusMinus';
  if (isSigned || (node.type === 'add' && !node.mixed))
    return mapArgs(node, marked);
  return isPlain(node) || isPlainVariable(node)
    ? place({type: 'degrees', isImplied: true, args: [node]}, node)
    : node;
}

const turnAbove = (node) => factorsOf(node).above.find(isTurn);

/** As in 360°/n and 2x°, whose value nobody gives in radians. */
const countsDegrees = (node) =>
  !isLetterless(node) &&
  factorsOf(node).above.some(
    ({type, args}) =>
      type === 'degrees' && (isTurn(args[0]) || !isLetterless(args[0])),
  );

/** In 360°/n = 30 and (n-2)·180 = 540°, one side has lost its degree sign. */
function withSidesMarked(equation) {
  const angle = equation.args.find(isAngle);
  const other = equation.args.find((side) => side !== angle);
  if (findNode(other, (part) => isInDegrees(part) || part.name === 'pi'))
    return equation;
  if (other.value > 2 * Math.PI && countsDegrees(angle))
    return mapArgs(equation, marked);
  const turn = !isLetterless(other) && turnAbove(other);
  return turn
    ? mapArgs(equation, (side) =>
        side === other ? withTurnsMarked(side, turn) : side,
      )
    : equation;
}

const termsOf = (node) =>
  ['relation', 'add', 'neg'].includes(node.type)
    ? node.args.flatMap(termsOf)
    : [node];

/** The x of x or 2x. */
function letterOf(term) {
  const {above, below} = factorsOf(term);
  const [letter, other] = above.filter((factor) => !isPlain(factor));
  return !other &&
    below.every(isPlain) &&
    letter?.type === 'symbol' &&
    !isConstantName(letter.name)
    ? letter.name
    : null;
}

/** Beside x + y = 90°, the 10 of x - y = 10 is degrees. */
function withStatementsMarked(list) {
  const angles = list.args
    .filter(({type, args}) => type === 'relation' && args.some(isAngle))
    .flatMap(termsOf)
    .flatMap((term) => letterOf(term) ?? []);
  const isAboutAngles = (statement) =>
    statement.type === 'relation' &&
    termsOf(statement).some(letterOf) &&
    termsOf(statement).every(
      (term) => isPlain(term) || angles.includes(letterOf(term)),
    );
  return mapArgs(list, (statement) =>
    isAboutAngles(statement) ? mapArgs(statement, marked) : statement,
  );
}

/** In 180° - 40 - 60 and 2x + 30° = 180, the plain numbers are degrees too. */
function withBareDegreesMarked(written) {
  const node = mapArgs(written, withBareDegreesMarked);
  const {type, name, args} = node;
  if (type === 'list') return withStatementsMarked(node);
  const isEquation = type === 'relation' && args.length === 2;
  const addsUp =
    type === 'add' ||
    (type === 'call' && ['mod', 'max', 'min'].includes(name)) ||
    (isEquation && args.some(isSumWithUnknown));
  if (!(addsUp || isEquation) || !args.some(isAngle)) return node;
  return addsUp ? mapArgs(node, marked) : withSidesMarked(node);
}

export const withDegreesMarked = (node) =>
  withBareDegreesMarked(withTurnsMarked(node));

/** With A = 30° in the table, the rA of 2r + rA may be an arc's length, and 2r then no angle. */
export function addsToArc({type, args}) {
  const mayBeArc = (term) => {
    const {above, below} = factorsOf(term);
    return (
      isAngle(term) &&
      above.some(({holdsAngle}) => holdsAngle) &&
      (above.filter((factor) => !isPlain(factor)).length > 1 ||
        below.some(({name}) => name === 'pi'))
    );
  };
  const wasBare = (term) =>
    factorsOf(term).above.some(({isImplied}) => isImplied);
  return type === 'add' && args.some(mayBeArc) && args.some(wasBare);
}

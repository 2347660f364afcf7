import {build, findNode} from '../expression';
import {descend, readValue} from './arithmetic';
import {readItems} from './brackets';
import {leadingPoints} from './names';
import {hasKind, isPlain, place, splitAt} from './pieces';
import {readStatements} from './statements';
import {forDisplay} from './trouble';

const isIntervalShaped = (piece) =>
  isPlain(piece, 'bracket') &&
  /[([]/.test(piece.text) &&
  piece.body.filter(({kind}) => kind === 'separator').length === 1;

function readInterval(bracket, context) {
  const args = readItems(bracket, context);
  if (args.length !== 2) throw forDisplay(bracket);
  return {type: 'interval', ends: bracket.text + bracket.close, args};
}

function readBracedSet(bracket, context) {
  const [element, condition, extra] = splitAt(
    bracket.body,
    ({kind}) => kind === 'suchThat',
  );
  if (element.length === 0 || extra) throw forDisplay(bracket);
  if (!condition) return {type: 'set', args: readItems(bracket, context)};
  descend(context, bracket);
  const args = [element, condition].map((row) =>
    readStatements([row], context),
  );
  context.depth--;
  if (args.includes(null)) throw forDisplay(bracket);
  return {type: 'setBuilder', args};
}

function readOneSet(pieces, sign, context) {
  const [piece] = pieces;
  if (pieces.length !== 1) throw forDisplay(pieces[1] ?? sign);
  if (isPlain(piece, 'emptySet')) return place({type: 'set', args: []}, piece);
  if (isIntervalShaped(piece))
    return place(readInterval(piece, context), piece);
  if (isPlain(piece, 'bracket') && piece.text === '{') {
    return place(readBracedSet(piece, context), piece);
  }
  const named = readValue(pieces, context);
  if (named.type !== 'symbol') throw forDisplay(piece);
  return named;
}

const isSetOperator = ({kind}) => kind === 'setOperator';

function readSet(pieces, sign, context) {
  const operators = pieces.filter(isSetOperator);
  const mixed = operators.find(({text}) => text !== operators[0].text);
  if (mixed) throw forDisplay(mixed);
  const args = splitAt(pieces, isSetOperator).map((part) =>
    readOneSet(part, operators[0] ?? sign, context),
  );
  if (args.length === 1) return args[0];
  return place({type: operators[0].text, args}, pieces[0], pieces.at(-1));
}

/** (1,2) is a point, but (1,2], [1,2] and (1,∞) can only be intervals. */
function isSurelySet(piece) {
  if (piece.kind !== 'bracket') return piece.kind === 'emptySet';
  if (piece.text === '{') {
    return (
      piece.body.length === 1 ||
      hasKind(piece.body, 'separator') ||
      hasKind(piece.body, 'suchThat')
    );
  }
  const isRound = piece.text === '(' && piece.close === '(';
  return (
    isIntervalShaped(piece) &&
    (!isRound || piece.body.some(({text}) => text === 'infty'))
  );
}

/** The set that one side of a relation stands for, or null if it is a value. */
export function readSetSide(pieces, context) {
  const isSet =
    pieces.length === 1 ? isSurelySet(pieces[0]) : pieces.some(isSetOperator);
  return isSet ? readSet(pieces, pieces[0], context) : null;
}

/** x∈(0,1] says 0<x≤1, which a piecewise function can test. */
function membership(member, set) {
  if (set.type !== 'interval') return {type: 'in', args: [member, set]};
  const operators = [...set.ends].map((end) => (end === '(' ? '<' : '<='));
  return build.relation(operators, [set.args[0], member, set.args[1]]);
}

/** The AB of AB⊥BC is a line, not a product. */
function readDirection(pieces, context) {
  const points = leadingPoints(pieces);
  return points.length === 2 && pieces.length === 2
    ? place(build.symbol(`vec:${points.join('')}`), pieces[0], pieces[1])
    : readValue(pieces, context);
}

const isVector = ({name}) => name?.startsWith('vec:');

/** A statement made with ∈, →, ≪, ⊥ or ∥, whose sign is at `at`. */
export function readClaim(pieces, at, context) {
  const sign = pieces[at];
  const sides = [pieces.slice(0, at), pieces.slice(at + 1)];
  if (sides.some((side) => side.length === 0)) throw forDisplay(sign);
  const claim =
    sign.text === 'in'
      ? membership(
          readValue(sides[0], context),
          readSet(sides[1], sign, context),
        )
      : {
          type: sign.text,
          args: sides.map((side) => readDirection(side, context)),
        };
  // Between anything but vectors, ∥ may be two resistors in parallel.
  if (sign.text === 'parallel' && !findNode(claim, isVector))
    throw forDisplay(sign);
  return place(claim, pieces[0], pieces.at(-1));
}

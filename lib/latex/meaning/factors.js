import {build} from '../expression';
import {contentOf} from '../syntax';
import {
  descend,
  placeFrom,
  readArgument,
  readSigned,
  readValue,
} from './arithmetic';
import {readOperator} from './big-operators';
import {readBracket} from './brackets';
import {readFunction} from './calls';
import {readPrescripted} from './counting';
import {readDerivative} from './derivatives';
import {
  readAccent,
  readAngle,
  readLetter,
  readFigure,
  readWords,
} from './letters';
import {readNumber} from './numbers';
import {fractionParts, piecesOf, place} from './pieces';
import {raise} from './powers';
import {readTable} from './tables';
import {broken, forDisplay} from './trouble';

function readFraction(piece, cursor) {
  const {context} = cursor;
  const [top, bottom] = fractionParts(piece);
  const derivative = readDerivative(piece, top, bottom, cursor);
  if (derivative) return derivative;
  const quotient = build.div(
    readValue(top, context),
    readValue(bottom, context),
  );
  return raise(place(quotient, piece.node), piece, cursor);
}

function readBinomial(piece, cursor) {
  const args = piece.node.args.map((arg) =>
    readArgument(arg, piece, cursor.context),
  );
  const binomial = place(build.call('binom', ...args), piece.node);
  cursor.context.stacks.push(binomial.start);
  return raise(binomial, piece, cursor);
}

function readRoot(piece, cursor) {
  const {args, option} = piece.node;
  const radicand = readArgument(args[0], piece, cursor.context);
  const root =
    option && piecesOf(contentOf(option)).length > 0
      ? build.call(
          'root',
          radicand,
          readArgument(option, piece, cursor.context),
        )
      : build.call('sqrt', radicand);
  return raise(place(root, piece.node), piece, cursor);
}

/** A factor that was read while looking for the end of a function's argument. */
function takeReadFactor({value, after}, cursor) {
  cursor.at = after;
  return value;
}

// Each reader takes its piece, the piece's scripts, and what more it needs.
const READERS = {
  number: readNumber,
  letter: readLetter,
  accent: readAccent,
  angle: readAngle,
  figure: readFigure,
  words: readWords,
  bracket: readBracket,
  fraction: readFraction,
  binomial: readBinomial,
  prescript: readPrescripted,
  root: readRoot,
  function: readFunction,
  operator: readOperator,
  table: readTable,
  read: takeReadFactor,
};

function readPostfix(operand, first, cursor) {
  const {pieces, at} = cursor;
  const isDouble =
    pieces[at].text === '!' &&
    !pieces[at].scripts &&
    pieces[at + 1]?.text === '!';
  cursor.at += isDouble ? 2 : 1;
  const mark = pieces[cursor.at - 1];
  const marked =
    mark.text === '!'
      ? build.call(isDouble ? 'doubleFactorial' : 'factorial', operand)
      : {type: 'percent', args: [operand]};
  return raise(placeFrom(marked, first, cursor), mark, cursor);
}

export function readFactor(cursor) {
  const {pieces, context} = cursor;
  const piece = pieces[cursor.at];
  if (!piece) {
    // A sign on its own, as in f(\cdot), is a symbol and lacks nothing.
    const last = pieces[cursor.at - 1];
    throw (pieces.length > 1 && last.text !== ':' ? broken : forDisplay)(last);
  }
  const read = READERS[piece.kind];
  if (!read) {
    const isSecondSign = cursor.at > 0 && /^(times|div)$/.test(piece.text);
    throw (isSecondSign ? broken : forDisplay)(piece);
  }
  descend(context, piece);
  cursor.at++;
  let factor = read(piece, cursor);
  if (pieces[cursor.at]?.kind === 'raise') {
    cursor.at++;
    factor = placeFrom(
      build.pow(factor, readSigned(cursor, readFactor)),
      piece,
      cursor,
    );
  }
  context.depth--;
  return pieces[cursor.at]?.kind === 'postfix'
    ? readPostfix(factor, piece, cursor)
    : factor;
}

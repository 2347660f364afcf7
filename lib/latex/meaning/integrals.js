import {freeSymbols, isConstantName} from '../expression';
import {
  placeFrom,
  readScript,
  readSigned,
  readTerm,
  readValue,
} from './arithmetic';
import {isDifferentialSign} from './derivatives';
import {nameWithSubscript} from './names';
import {
  createPiece,
  endsOperand,
  fractionParts,
  isPlain,
  startsOperand,
} from './pieces';
import {forDisplay} from './trouble';

const MAX_INNER_INTEGRALS = 20;

const isIntegralSign = (piece) =>
  piece?.kind === 'operator' && piece.text === 'integral';

function isDifferentialAt(pieces, at) {
  const letter = pieces[at + 1];
  return (
    isPlain(pieces[at], 'letter') &&
    pieces[at].text === 'd' &&
    letter?.kind === 'letter' &&
    letter.text !== 'd' &&
    !letter.scripts?.sup
  );
}

/** The pieces without the differential at `at`, which leaves a 1 if it stood alone. */
function withoutDifferential(pieces, at) {
  const before = pieces.slice(0, at);
  const after = pieces.slice(at + 2);
  if (before.at(-1)?.kind === 'times') before.pop();
  else if (before.length === 0 && after[0]?.kind === 'times') after.shift();
  if (!endsOperand(before.at(-1)) && !startsOperand(after[0])) {
    before.push(createPiece('number', '1', pieces[at]));
  }
  return [...before, ...after];
}

/** Where this integral's differential is, past those of integrals inside it. */
function findDifferential({pieces, at: from}) {
  let inner = 0;
  for (
    let at = from;
    at < pieces.length && pieces[at].kind !== 'relation';
    at++
  ) {
    const piece = pieces[at];
    let found = isDifferentialAt(pieces, at) && {at, letter: pieces[at + 1]};
    if (piece.kind === 'fraction') {
      const [top, bottom] = fractionParts(piece);
      const isInTop =
        isDifferentialAt(top, top.length - 2) &&
        !isDifferentialSign(bottom[0]) &&
        !top.some(isIntegralSign);
      found = isInTop && {
        at,
        letter: top.at(-1),
        parts: [withoutDifferential(top, top.length - 2), bottom],
      };
    }
    if (isIntegralSign(piece)) inner++;
    else if (found && inner-- === 0) return found;
    if (inner > MAX_INNER_INTEGRALS) throw forDisplay(piece);
  }
  return null;
}

function termEnd(pieces, from) {
  let at = from;
  const endsTerm = () =>
    pieces[at].kind === 'relation' ||
    (pieces[at].kind === 'sign' && endsOperand(pieces[at - 1]));
  while (at < pieces.length && !endsTerm()) at++;
  return at;
}

/** A differential closes the integrand, unless it comes first or in a numerator. */
function readIntegrand({at, parts}, isDefinite, cursor) {
  const {pieces, at: from, context} = cursor;
  const after = at + (parts ? 1 : 2);
  const runsOn =
    parts ||
    at === from ||
    pieces[after]?.text === '/' ||
    (isDefinite && isIntegralSign(pieces[after]));
  cursor.at = runsOn ? termEnd(pieces, after) : after;
  const span = pieces.slice(from, cursor.at);
  if (parts) span[at - from] = {...pieces[at], parts};
  return readValue(
    parts ? span : withoutDifferential(span, at - from),
    context,
  );
}

/** With no differential, the integrand's only variable is the one meant. */
function impliedVariable(piece, body, {pieces, at}) {
  const mayRunOn =
    pieces[at]?.kind === 'sign' && !isIntegralSign(pieces[at + 1]);
  const names = freeSymbols(body).filter((name) => !isConstantName(name));
  if (names.length !== 1 || mayRunOn) throw forDisplay(piece);
  return names[0];
}

export function readIntegral(piece, cursor) {
  const {sub, sup} = piece.scripts ?? {};
  if (Boolean(sub) !== Boolean(sup)) throw forDisplay(piece);
  const limits = sub
    ? [sub, sup].map((nodes) => readScript(nodes, cursor.context))
    : [];
  const differential = findDifferential(cursor);
  if (differential?.letter.scripts?.primes)
    throw forDisplay(differential.letter);
  const body = differential
    ? readIntegrand(differential, Boolean(sub), cursor)
    : readSigned(cursor, readTerm);
  const variable = differential
    ? nameWithSubscript(differential.letter.text, differential.letter)
    : impliedVariable(piece, body, cursor);
  return placeFrom(
    {type: 'integral', variable, args: [body, ...limits]},
    piece,
    cursor,
  );
}

import {functionSpelled} from '../../numbers';
import {placeFrom, readScript, readValue, runsOnFrom} from './arithmetic';
import {readLongArgument} from './bare-arguments';
import {readBracket, readItems} from './brackets';
import {readFactor} from './factors';
import {scriptText} from './names';
import {hasKind, isPlain, place, startsOperand} from './pieces';
import {applySuperscript, isDegreeSign, raise} from './powers';
import {forDisplay} from './trouble';

const enclosesArguments = (piece) =>
  piece?.kind === 'bracket' &&
  /[([{]/.test(piece.text) &&
  !isDegreeSign(piece.scripts?.sup);

/** Books mean ln((x+1)²) and sin((n+1)x) where programs mean the other reading. */
function isDisputed(row, bracket, next) {
  // In log(8,2) the comma could mark a decimal, or either number as the base.
  if (row.name === 'log' && hasKind(bracket.body, 'separator')) return true;
  if (!hasKind(bracket.body.slice(1), 'sign')) return false;
  if (row.name === 'ln' || row.name === 'log') return Boolean(bracket.scripts);
  const counts = bracket.body.some(({text}) => /^[kmn]$/.test(text));
  return (
    counts && isPlain(next, 'letter') && /^(x|t|theta|pi)$/.test(next.text)
  );
}

function readBracketedArguments(row, cursor) {
  const bracket = cursor.pieces[cursor.at++];
  if (isDisputed(row, bracket, cursor.pieces[cursor.at]))
    throw forDisplay(bracket);
  const {body} = bracket;
  if (body.length === 0) throw forDisplay(bracket);
  if (body[0].kind === 'table')
    return [readBracket({...bracket, scripts: null}, cursor)];
  return row.arity[1] > 1
    ? readItems(bracket, cursor.context)
    : [readValue(body, cursor.context)];
}

/** Takes the base of log2(8) or log10(x), as programs spell them. */
function takeTypedBase({text, node, scripts}, cursor) {
  const base = cursor.pieces[cursor.at];
  const isBase =
    text === 'log' &&
    node.type === 'char' &&
    !scripts &&
    isPlain(base, 'number') &&
    !base.afterBlank &&
    enclosesArguments(cursor.pieces[cursor.at + 1]);
  return isBase ? readFactor(cursor) : null;
}

export function readFunction(piece, cursor) {
  const {context} = cursor;
  const row = functionSpelled(piece.text);
  const {sub, sup, primes} = piece.scripts ?? {};
  const typedBase = takeTypedBase(piece, cursor);
  const next = cursor.pieces[cursor.at];
  const hasArgument = startsOperand(next) || next?.kind === 'sign';
  if (!hasArgument || primes > 0 || (sub && row.name !== 'log'))
    throw forDisplay(piece);
  // TeX lowers only the 1 of \log_10, which is no base.
  if (sub?.[0].name === '1' && runsOnFrom(sub[0], next))
    throw forDisplay({start: piece.start, end: next.end});
  const isInverse = sup && /^\(?-1\)?$/.test(scriptText(sup));
  if (isInverse && !row.inverse) throw forDisplay(piece);

  const isBracketed = enclosesArguments(next);
  if (!isBracketed && /^a(sin|cos|tan)$/.test(piece.text)) {
    context.gluedInverse = piece;
  }
  const {isInAngle} = context;
  context.isInAngle = row.angle === 'takes';
  const args = isBracketed
    ? readBracketedArguments(row, cursor)
    : [readLongArgument(row, cursor)];
  context.isInAngle = isInAngle;
  if (sub) args.push(readScript(sub, context));
  if (typedBase) args.push(typedBase);
  const [least, most] = row.arity;
  if (args.length < least || args.length > most) {
    throw forDisplay(piece);
  }

  const name = isInverse ? row.inverse : row.name;
  let call = placeFrom({type: 'call', name, args}, piece, cursor);
  if (isBracketed && next.scripts)
    place(call, piece, {end: next.scripts.start});
  if (!isInverse) call = applySuperscript(call, piece, context);
  return isBracketed ? raise(call, next, cursor) : call;
}

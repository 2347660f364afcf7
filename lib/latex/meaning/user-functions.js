import {build, freeSymbols, isConstantName} from '../expression';
import {placeFrom, readScript, readValue} from './arithmetic';
import {readItems} from './brackets';
import {isBeingDefined, isCall, isDeclaredFunction} from './call-or-product';
import {scriptText} from './names';
import {hasKind, isPlain, isRoundBracket, piecesOf, place} from './pieces';
import {applySuperscript, raise} from './powers';
import {readStatements} from './statements';
import {forDisplay} from './trouble';

// A prime on any other letter is part of its name.
const DIFFERENTIATED = new Set(['f', 'g', 'u', 'x', 'y', 'z']);

/** The 4 of y^{(4)}, or 0 if the superscript is a power. */
function bracketedOrder(name, piece, context) {
  const sup = piece.scripts?.sup;
  if (!sup || !(name === 'y' || isDeclaredFunction(name, context))) return 0;
  const pieces = piecesOf(sup);
  if (pieces.length !== 1 || !isRoundBracket(pieces[0]) || pieces[0].scripts)
    return 0;
  const order = readScript(sup, context);
  if (freeSymbols(order).length > 0) throw forDisplay(piece);
  return Number.isInteger(order.value) ? order.value : 0;
}

/** y'' and y^{(4)}, or null. */
export function readPrimed(name, piece, context) {
  const {primes} = piece.scripts;
  const isFunction =
    DIFFERENTIATED.has(name) || context.functions.includes(name);
  if (!isFunction || context.variables.includes(name + "'".repeat(primes)))
    return null;
  const order = primes || bracketedOrder(name, piece, context);
  if (order === 0) return null;
  const args = [place(build.symbol(name), piece.node)];
  const derivative = place(
    {type: 'derivative', variable: null, order, args},
    piece,
  );
  return primes > 0 ? applySuperscript(derivative, piece, context) : derivative;
}

/** The argument of P(X=1) is an event. */
function readArguments(bracket, context) {
  if (!hasKind(bracket.body, 'relation')) return readItems(bracket, context);
  const event = readStatements([bracket.body], context);
  if (!event) throw forDisplay(bracket);
  return [event];
}

/** f'(x) is a derivative by x, where f'(2) and f'(x_0) are its value at a point. */
function applicationOf(name, order, args, piece) {
  const [{type, name: variable}, second] = args;
  if (!second && order === 0 && name === 'Gamma')
    return build.call('gamma', ...args);
  const isByVariable =
    !second &&
    type === 'symbol' &&
    !variable.includes('_') &&
    !isConstantName(variable);
  return order > 0 && isByVariable
    ? {
        type: 'derivative',
        variable,
        order,
        args: [place(build.symbol(name), piece.node)],
      }
    : {type: 'apply', name, order, args};
}

/** Reads the bracket after a letter as its arguments, or gives null. */
export function readApplication(name, piece, cursor) {
  if (!isCall(name, piece, cursor)) return null;
  const {context} = cursor;
  if (isBeingDefined(cursor)) context.functions.push(name);
  const bracket = cursor.pieces[cursor.at++];
  const extreme = bracket.scripts?.sub && scriptText(bracket.scripts.sub);
  if ((extreme === 'min' || extreme === 'max') && !piece.scripts) {
    const quantity = place(build.symbol(`${name}_${extreme}`), piece, bracket);
    return applySuperscript(quantity, bracket, context);
  }
  const writtenOrder = bracketedOrder(name, piece, context);
  const order = writtenOrder + (piece.scripts?.primes ?? 0);
  const args = readArguments(bracket, context);
  const applied = placeFrom(
    applicationOf(name, order, args, piece),
    piece,
    cursor,
  );
  if (!piece.scripts?.sup || writtenOrder > 0)
    return raise(applied, bracket, cursor);
  // f^{-1} is an inverse that nothing here defines.
  if (!/^\d+$/.test(scriptText(piece.scripts.sup))) throw forDisplay(piece);
  return raise(applySuperscript(applied, piece, context), bracket, cursor);
}

/** The letters of a subscript such as ij or n+1. A word such as min stays whole. */
function indexLetters(nodes) {
  const written = scriptText(nodes);
  const isWord = /^[a-z]{3,}$/.test(written) && !/^(ijk|klm|lmn)/.test(written);
  return isWord
    ? [written]
    : (written.match(/\\[a-z]+|[a-z]/gi) ?? []).map((letter) =>
        letter.replace('\\', ''),
      );
}

/** Under a sum over i, a_i is a function of i and not one fixed name. Else null. */
export function readIndexed(name, piece, cursor) {
  const {context} = cursor;
  const {sub, primes} = piece.scripts;
  const isIndex = (letter) => context.indices.includes(letter);
  if (context.indices.length === 0 || !indexLetters(sub).some(isIndex))
    return null;
  if (primes > 0 || isCall(name, piece, cursor)) throw forDisplay(piece);
  const body = piecesOf(sub);
  const args = body.every((one) => isPlain(one, 'letter'))
    ? body.map((one) => readValue([one], context))
    : readItems({...piece, body}, context);
  const term = {type: 'apply', name, order: 0, indexed: true, args};
  return applySuperscript(place(term, piece), piece, context);
}

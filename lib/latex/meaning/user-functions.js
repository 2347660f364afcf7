import {build, findNode, freeSymbols, isConstantName} from '../expression';
import {placeFrom, readScript, readValue} from './arithmetic';
import {readItems} from './brackets';
import {subscriptText} from './names';
import {hasKind, isPlain, isRoundBracket, piecesOf, place} from './pieces';
import {applySuperscript, raise} from './powers';
import {readStatements} from './statements';
import {forDisplay} from './trouble';

// A prime on any other letter is part of its name.
const DIFFERENTIATED = new Set(['f', 'g', 'u', 'x', 'y', 'z']);

const isDeclared = (name, context) =>
  context.functions.includes(name) || /^f(_|$)/.test(name);

/** The 4 of y^{(4)}, or 0 if the superscript is a power. */
function bracketedOrder(name, piece, context) {
  const sup = piece.scripts?.sup;
  if (!sup || !(name === 'y' || isDeclared(name, context))) return 0;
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

function lettersIn(pieces) {
  return pieces.flatMap((piece) => {
    if (piece.kind === 'bracket') return lettersIn(piece.body);
    return piece.kind === 'letter' ? [piece.text] : [];
  });
}

/** Decides between f(x+1), a call, and a(x+1), a product. */
function isCall(name, {scripts}, bracket, context) {
  const {body, text} = bracket;
  if (!/[([]/.test(text) || bracket.close !== text) return false;
  if (context.variables.includes(name)) return context.functions.includes(name);
  const letters = lettersIn(body);
  if (
    letters.includes(name) &&
    !hasKind(body, 'bracket') &&
    !hasKind(body, 'separator')
  )
    return false;
  if (isDeclared(name, context) || name === 'Gamma') return true;
  if (name === 'pi') return false;
  if (scripts?.sup)
    return (
      name !== 'e' &&
      body.length === 1 &&
      isPlain(body[0], 'letter') &&
      !bracket.scripts
    );
  if (hasKind(body, 'relation')) return true;
  if (hasKind(body, 'separator') && !context.hasDecimalCommas) return true;

  const isSum = hasKind(body.slice(1), 'sign');
  if (
    /^[gh](_|$)/.test(name) &&
    (!isSum || scripts?.primes || letters.includes('x'))
  ) {
    return true;
  }
  // x[n-1] is a sample of a signal.
  if (text === '[') return body.length <= 3 && /^[nk]$/.test(body[0]?.text);
  if (body.length === 1 && body[0].kind === 'letter')
    return !body[0].scripts?.sup;
  // As in y(0). In a(2)^2 the number was put in place of a letter.
  return (
    body.at(-1)?.kind === 'number' &&
    body.length === (body[0].kind === 'sign' ? 2 : 1) &&
    !bracket.scripts &&
    !isConstantName(name) &&
    name !== 'j'
  );
}

/** Reads the bracket after a letter as its arguments, or gives null. */
export function readApplication(name, piece, cursor) {
  const {context} = cursor;
  const bracket = cursor.pieces[cursor.at];
  if (!isCall(name, piece, bracket, context)) return null;
  cursor.at++;
  // The argument of P(X=1) is an event.
  const args = hasKind(bracket.body, 'relation')
    ? [readStatements([bracket.body], context)]
    : readItems(bracket, context);
  if (!args[0]) throw forDisplay(bracket);
  const isDefinition =
    context.depth === 1 &&
    cursor.pieces.length === 2 &&
    args[0].type === 'symbol';
  if (isDefinition) context.functions.push(name);
  const writtenOrder = bracketedOrder(name, piece, context);
  const order = writtenOrder + (piece.scripts?.primes ?? 0);
  let node = {type: 'apply', name, order, args};
  if (args.length === 1 && order === 0 && name === 'Gamma') {
    node = build.call('gamma', args[0]);
  } else if (
    args.length === 1 &&
    order > 0 &&
    /^([a-df-hj-z]|theta)$/.test(args[0].type === 'symbol' && args[0].name)
  ) {
    const body = place(build.symbol(name), piece.node);
    node = {type: 'derivative', variable: args[0].name, order, args: [body]};
  }
  placeFrom(node, piece, cursor);
  if (piece.scripts?.sup && writtenOrder === 0) {
    // f^{-1} is an inverse that nothing here defines.
    if (!/^\d+$/.test(subscriptText(piece.scripts.sup)))
      throw forDisplay(piece);
    node = applySuperscript(node, piece, context);
  }
  const extreme = bracket.scripts?.sub && subscriptText(bracket.scripts.sub);
  if (
    node.type !== 'apply' ||
    !/^(min|max)$/.test(extreme) ||
    name.includes('_')
  )
    return raise(node, bracket, cursor);
  // f(x)_{\min} is one quantity.
  return applySuperscript(
    place(build.symbol(`${name}_${extreme}`), node),
    bracket,
    context,
  );
}

/** Under a sum over i, a_i is a function of i and not one fixed name. Else null. */
export function readIndexed(name, piece, cursor) {
  const {context} = cursor;
  if (context.indices.length === 0) return null;
  const {sub, primes} = piece.scripts;
  const written = subscriptText(sub);
  const isWord = /^[a-z]{3,}$/.test(written) && !/^[i-n]+$/.test(written);
  const mentions = (index) =>
    written === index ||
    (!isWord &&
      written
        .replace(/\\[a-z]+/gi, (command) =>
          command === `\\${index}` ? index : '',
        )
        .includes(index));
  if (!context.indices.some(mentions)) return null;
  const body = piecesOf(sub);
  const isRun = body.every((one) => isPlain(one, 'letter'));
  const args = isRun
    ? body.map((one) => readValue([one], context))
    : readItems({...piece, body}, context);
  const next = cursor.pieces[cursor.at];
  const isCalled =
    next?.kind === 'bracket' && isCall(name, piece, next, context);
  if (primes > 0 || isCalled || args.some((arg) => findNode(arg, isTuple))) {
    throw forDisplay(piece);
  }
  const term = {type: 'apply', name, order: 0, indexed: true, args};
  return applySuperscript(place(term, piece), piece, context);
}

function isTuple({type}) {
  return type === 'tuple';
}

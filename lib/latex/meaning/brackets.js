import {build, findNode, isLetterless, isMatrixNode} from '../expression';
import {readValue} from './arithmetic';
import {readEvaluated} from './evaluation-bars';
import {leadingPoints} from './names';
import {hasKind, isCommaInDigits, place, splitAt} from './pieces';
import {applySuperscript, raise} from './powers';
import {readMatrix} from './tables';
import {forDisplay} from './trouble';

/** The values between a bracket's commas, or between its semicolons. */
export function readItems(bracket, context) {
  const {body} = bracket;
  const mark = body.some(({text}) => text === ';') ? ';' : ',';
  return splitAt(body, ({text}) => text === mark).map((item) => {
    if (item.length === 0) throw forDisplay(bracket);
    return readValue(item, context);
  });
}

/** Tells the point (1,5) from the decimals in (1,5+x) and (1,5)^2. */
function holdsList({body, scripts}, context) {
  const separators = body.filter(({kind}) => kind === 'separator');
  if (separators.length === 0) return false;
  const couldBeDecimal = body.every(
    ({kind}, at) => kind !== 'separator' || isCommaInDigits(body, at),
  );
  const isWorkedOn =
    /^[\d-]$/.test(scripts?.sup?.[0].name) ||
    // No coordinate is written 05 or 000.
    body
      .slice(1)
      .some(({kind, text}) => kind === 'number' && /^0\d/.test(text)) ||
    body.slice(1).some(({kind}) => /sign|times|divide/.test(kind));
  return !couldBeDecimal || !(isWorkedOn || context.hasDecimalCommas);
}

const isInfinite = ({name}) => name === 'infty';

/** In the point (x',y'), a prime marks the image of a coordinate. */
function asCoordinate(node, context) {
  const name =
    node.type === 'derivative' && !node.variable && node.args[0].name;
  return /^[xyz]$/.test(name) && !context.functions.includes(name)
    ? place(build.symbol(name + "'".repeat(node.order)), node)
    : node;
}

function readTuple(bracket, context) {
  const args = readItems(bracket, context).map((item) =>
    asCoordinate(item, context),
  );
  const tuple = {type: 'tuple', args};
  const isInterval =
    (bracket.text === '[' && tuple.args.length === 2) ||
    findNode(tuple, isInfinite);
  if (isInterval) throw forDisplay(bracket);
  return tuple;
}

function readGrouping(bracket, context) {
  if (!holdsList(bracket, context)) return readValue(bracket.body, context);
  const {body, start} = bracket;
  if (body.length === 4 && body[0].text === '-' && isCommaInDigits(body, 2))
    context.negativePairs.push(start);
  return readTuple(bracket, context);
}

/** A negative decimal needs the brackets of 3·(-1,5) too, so only another vector settles it. `pairs` says where each starts. */
export function checkNegativePairs(ast, pairs) {
  const isPair = ({type, start}) => type === 'tuple' && pairs.includes(start);
  const product = findNode(
    ast,
    ({type, sign, args}) => type === 'mul' && sign && args.some(isPair),
  );
  const isVector = (node) =>
    isMatrixNode(node) ? !isPair(node) : node.name?.startsWith('vec:');
  if (product && !findNode(ast, isVector))
    throw forDisplay(product.args.find(isPair), 'comma');
}

/** Braces group only around other brackets. Otherwise they make a set. */
function readBraces(bracket, context) {
  const {body} = bracket;
  const groups = hasKind(body, 'bracket') || hasKind(body.slice(1), 'sign');
  if (!groups || hasKind(body, 'separator')) throw forDisplay(bracket.node);
  return readValue(body, context);
}

/** An absolute value, a determinant, or the length of the segment |AB|. */
function readBars({body}, context) {
  const points = body.length === 2 ? leadingPoints(body) : [];
  if (points.length === 2 && !context.variables.includes(points[0])) {
    return build.symbol(`length:${points.join('')}`);
  }
  const inner = readValue(body, context);
  const isSquare = inner.type === 'matrix' && inner.rows === inner.columns;
  return build.call(isSquare ? 'det' : 'abs', inner);
}

/** ⟨1,2⟩ and ⟨a,b,c⟩ are vectors, but ⟨u,v⟩ is an inner product and ⟨x⟩ a mean. */
function readAngled(bracket, context) {
  const tuple = readTuple(bracket, context);
  const isVector =
    tuple.args.length > 2 || (tuple.args.length === 2 && isLetterless(tuple));
  if (!isVector) throw forDisplay(bracket);
  return tuple;
}

function readEnclosingFunction({text, body}, context) {
  return build.call(text, readValue(body, context));
}

const READERS = {
  '(': readGrouping,
  '[': readGrouping,
  '{': readBraces,
  vector: readAngled,
  abs: readBars,
  norm: readEnclosingFunction,
  floor: readEnclosingFunction,
  ceil: readEnclosingFunction,
};

function readContents(bracket, context) {
  const {body, text, close} = bracket;
  if (body.length === 0 || close !== text) throw forDisplay(bracket);
  const isGrid =
    body.length === 1 &&
    body[0].kind === 'table' &&
    /^(array|(small)?matrix)$/.test(body[0].text);
  if (!isGrid || body[0].scripts || text === '{')
    return READERS[text](bracket, context);
  const matrix = readMatrix(body[0], context);
  if (text === 'abs') return build.call('det', matrix);
  return /[([]/.test(text) ? place(matrix, bracket) : build.call(text, matrix);
}

export function readBracket(bracket, cursor) {
  const {scripts} = bracket;
  if (scripts?.sub && /[([]/.test(bracket.text))
    return readEvaluated(bracket, cursor.context);
  const inner = readContents(bracket, cursor.context);
  inner.start ??= bracket.start;
  inner.end ??= scripts?.start ?? bracket.end;
  if (!scripts?.primes || scripts.sub || inner.type === 'matrix') {
    return raise(inner, bracket, cursor);
  }
  const derivative = {
    type: 'derivative',
    variable: null,
    order: scripts.primes,
    args: [inner],
  };
  return applySuperscript(place(derivative, bracket), bracket, cursor.context);
}

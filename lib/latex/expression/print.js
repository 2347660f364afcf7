import {isMatrixNode} from './kinds';
import {symbolLatex} from './names';
import {isNamedCall, printCall} from './print-call';
import {bracket, environment, join, script} from './print-parts';
import {findNode, freeSymbols, matrixRows} from './walk';

const RELATION_SIGNS = {
  '<=': '\\le',
  '>=': '\\ge',
  '!=': '\\ne',
  approx: '\\approx',
};
const JOINERS = {or: '\\text{ or }', then: '\\Rightarrow '};

// Side by side, these letters would begin pi, ln, sin and the like.
const SPELLS_A_NAME = /^(pi|l[ngo]|si|co|ta)$/;

const SIGNED = new Set(['add', 'neg', 'plusMinus', 'unit']);
// These take in every factor to their right.
const OPEN_ENDED = new Set(['sum', 'product', 'integral', 'limit']);
const SELF_CONTAINED = new Set([
  'number',
  'symbol',
  'matrix',
  'tuple',
  'apply',
]);
const ENCLOSED_CALLS = new Set(['abs', 'norm', 'floor', 'ceil', 'binom']);

const isOpenEnded = (node) =>
  OPEN_ENDED.has(node.type) ||
  (node.type === 'derivative' && node.args[0].type !== 'symbol');

const isSigned = (node) => SIGNED.has(node.type) && !node.mixed;

const isInfix = ({type, name}) =>
  type === 'mul' || type === 'polar' || (type === 'call' && name === 'mod');

const printBracketed = (node) => bracket(printExpression(node));

const printAsTerm = (node) =>
  isSigned(node) ? printBracketed(node) : printExpression(node);

export const printAsFactor = (node) =>
  SIGNED.has(node.type) || isInfix(node) || isOpenEnded(node)
    ? printBracketed(node)
    : printExpression(node);

export const printAsBase = (node) =>
  (SELF_CONTAINED.has(node.type) && !/^\d\.10$/.test(node.text)) ||
  ENCLOSED_CALLS.has(node.name)
    ? printExpression(node)
    : printBracketed(node);

const printEach = (nodes) => nodes.map((node) => printExpression(node));

const isPoweredCall = ({type, args}) =>
  type === 'pow' && isNamedCall(args[0]) && Number.isInteger(args[1].value);

function printPower(node, isFollowed = false) {
  const [base, exponent] = node.args;
  // A^T would be a transpose.
  const looksTransposed =
    exponent.name === 'T' &&
    freeSymbols(base).some((name) => /^[A-Z]/.test(name));
  const power = looksTransposed ? '(T)' : printExpression(exponent);
  return isPoweredCall(node)
    ? printCall(base, {power, isFollowed})
    : printAsBase(base) + script('^', power);
}

/** A function's name ends the bare argument before it. Γ is also a letter. */
function endsArgument(node) {
  const call = isPoweredCall(node) ? node.args[0] : node;
  return isNamedCall(call) && call.name !== 'gamma';
}

function printFactor(node, next) {
  const isFollowed = Boolean(next) && !endsArgument(next);
  if (isNamedCall(node)) return printCall(node, {isFollowed});
  if (node.type === 'pow') return printPower(node, isFollowed);
  return !next && isOpenEnded(node)
    ? printExpression(node)
    : printAsFactor(node);
}

/** fg(x) and (f+g)(-2) would read as functions combined. */
const looksLikeCombinedCall = (left, right) =>
  right.type === 'apply'
    ? /^(fg|gf)$/.test(left.name + right.name)
    : right.type === 'neg' &&
      freeSymbols(left).some((name) => /^[fgh]$/.test(name));

/** Whether two factors side by side would read as something else. */
function needsSign(left, right, rightLatex) {
  if (/^\d/.test(rightLatex)) return true;
  if (rightLatex.startsWith('\\frac')) return right.type !== 'derivative';
  if (/^1$|\./.test(left.text) && /^[eE]$/.test(rightLatex)) return true;
  if (left.type === 'degrees' || left.type === 'percent') return true;
  if (/^\\(Omega|text|overline|bar|dot|angle)/.test(rightLatex)) return true;
  if (looksLikeCombinedCall(left, right)) return true;
  const letter = left.type === 'pow' ? left.args[0] : left;
  if (letter.type === 'derivative') return /^(\\left)?\(/.test(rightLatex);
  if (letter.type !== 'symbol') return false;
  if (letter.name === 'd' || letter.name === 'Delta') return true;
  if (SPELLS_A_NAME.test(letter.name + rightLatex[0])) return true;
  if (!/^(\\left)?\(/.test(rightLatex)) return false;
  const inner = right.type === 'pow' ? right.args[0] : right;
  return inner.type !== 'add' || /^[fgh](_|$)/.test(letter.name);
}

function printProduct({args, sign, isOfVectors}) {
  // Between vectors the sign says which product it is.
  const isVector = (node) =>
    isMatrixNode(node) || node.name?.startsWith('vec:');
  const holdsVector = (arg) => findNode(arg, isVector) !== null;
  const mayBeOfVectors = () =>
    args.some(holdsVector) &&
    args.filter((arg) => arg.type === 'symbol' || holdsVector(arg)).length > 1;
  const keepsSign = sign && (isOfVectors || mayBeOfVectors());
  const written = keepsSign ? `\\${sign}` : '\\cdot';
  return join(
    ...args.flatMap((factor, index) => {
      const latex = printFactor(factor, args[index + 1]);
      const hasSign =
        index > 0 && (keepsSign || needsSign(args[index - 1], factor, latex));
      return hasSign ? [written, latex] : [latex];
    }),
  );
}

function printSum({args, mixed}) {
  if (mixed) return printEach(args).join('');
  const terms = args.map((term, index) => {
    const hasSign = term.type === 'neg' || term.type === 'plusMinus';
    if (hasSign) return printExpression(term);
    return (index > 0 ? '+' : '') + printAsTerm(term);
  });
  // 2e-5 could be a power of ten.
  return terms
    .map((term, index) =>
      /^(-\d|\+([3-9]|\d\d))/.test(terms[index + 1]) && /[eE]/.test(term.at(-1))
        ? term.replace(/(\d)([eE])$/, '$1\\cdot $2')
        : term,
    )
    .join('');
}

function printSeries(sign, {variable, args: [body, from, to]}) {
  const lower = `_{${symbolLatex(variable)}=${printExpression(from)}}`;
  // A second product over the index would end this one.
  const reusesIndex = findNode(
    body,
    (part) => part.type === 'product' && part.variable === variable,
  );
  const printBody = reusesIndex ? printBracketed : printAsTerm;
  return `${sign}${lower}^{${printExpression(to)}}${printBody(body)}`;
}

function printIntegral({variable, args: [body, from, to]}) {
  const limits = from && `_{${printExpression(from)}}^{${printExpression(to)}}`;
  return join(
    '\\int',
    limits,
    printAsTerm(body),
    '\\,d',
    symbolLatex(variable),
  );
}

function printDerivative({variable, order, partial, args: [body]}) {
  if (variable === null) return printAsBase(body) + "'".repeat(order);
  const differential = partial ? '\\partial' : 'd';
  const power = order > 1 ? script('^', String(order)) : '';
  const bottom = join(differential, symbolLatex(variable), power);
  return body.type === 'symbol'
    ? `\\frac{${join(differential, power, printExpression(body))}}{${bottom}}`
    : `\\frac{${differential}${power}}{${bottom}}${printBracketed(body)}`;
}

function printLimit({variable, side, args: [body, target]}) {
  const goal = printExpression(target);
  const approach = join(symbolLatex(variable), '\\to', goal);
  const sideMark = side ? `${goal.includes('^') ? '{}' : ''}^${side}` : '';
  return `\\lim_{${approach}${sideMark}}${printAsTerm(body)}`;
}

function printApplication({name, order, indexed, args}) {
  const written = printEach(args).join(',');
  return indexed
    ? symbolLatex(name) + script('_', written)
    : symbolLatex(name) + "'".repeat(order) + bracket(written);
}

function printPiecewise({args}) {
  const cells = printEach(args);
  const rows = [];
  for (let at = 0; at < cells.length; at += 2) {
    rows.push(`${cells[at]} & ${cells[at + 1] ?? '\\text{otherwise}'}`);
  }
  return environment('cases', rows);
}

function printRelation({operators, args}) {
  return join(
    ...printEach(args).flatMap((side, index) => [
      side,
      RELATION_SIGNS[operators[index]] ?? operators[index],
    ]),
  );
}

const joinedBy =
  (sign) =>
  ({args}) =>
    printEach(args).join(sign);

const PRINTERS = {
  number: ({text}) => text,
  symbol: ({name}) => symbolLatex(name),
  add: printSum,
  neg: ({args: [operand]}) =>
    `-${(operand.name === 'mod' ? printBracketed : printAsTerm)(operand)}`,
  plusMinus: ({sign, args}) => join(`\\${sign}`, printAsTerm(args[0])),
  mul: printProduct,
  div: ({args}) => `\\frac{${printEach(args).join('}{')}}`,
  pow: printPower,
  call: printCall,
  apply: printApplication,
  degrees: ({args}) => `${printAsBase(args[0])}^{\\circ}`,
  percent: ({args}) => `${printAsBase(args[0])}\\%`,
  polar: ({args}) =>
    join(printAsFactor(args[0]), '\\angle', printAsFactor(args[1])),
  unit: ({unit, args: [amount]}) =>
    `${amount.type === 'add' ? printAsTerm(amount) : printExpression(amount)}\\,${unit}`,
  matrix: (node) =>
    environment(
      'pmatrix',
      matrixRows(node).map((row) => printEach(row).join(' & ')),
    ),
  tuple: ({args}) => bracket(printEach(args).join(', ')),
  sum: (node) => printSeries('\\sum', node),
  product: (node) => printSeries('\\prod', node),
  integral: printIntegral,
  derivative: printDerivative,
  limit: printLimit,
  piecewise: printPiecewise,
  relation: printRelation,
  interval: ({ends, args}) =>
    bracket(printEach(args).join(', '), ends[0], ends[1] === '(' ? ')' : ']'),
  set: ({args}) =>
    args.length === 0
      ? '\\emptyset'
      : bracket(printEach(args).join(', '), '\\{', '\\}'),
  setBuilder: ({args}) => bracket(printEach(args).join('\\mid '), '\\{', '\\}'),
  union: joinedBy('\\cup '),
  intersection: joinedBy('\\cap '),
  tendsTo: joinedBy('\\to '),
  in: joinedBy('\\in '),
  perpendicular: joinedBy('\\perp '),
  parallel: joinedBy('\\parallel '),
  muchLess: joinedBy('\\ll '),
  muchGreater: joinedBy('\\gg '),
  list: ({joiner, args}) => printEach(args).join(JOINERS[joiner] ?? ',\\quad '),
};

/** Textbook LaTeX, with only the brackets that keep the expression's structure. */
export function printExpression(node) {
  return PRINTERS[node.type](node);
}

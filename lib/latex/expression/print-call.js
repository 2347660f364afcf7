import {functionNamed} from '../../numbers';
import {printExpression, printAsBase, printAsFactor} from './print';
import {bracket, join, script} from './print-parts';
import {findNode} from './walk';

const isRectangular = (node) =>
  node.type === 'add' && findNode(node, ({name}) => name === 'i');

const between = (open, close) => (inner) =>
  bracket(printExpression(inner), open, close);

// Functions that are written with a sign of their own instead of a name.
const NOTATIONS = {
  sqrt: (radicand) => `\\sqrt{${printExpression(radicand)}}`,
  root: (radicand, index) =>
    `\\sqrt[${printExpression(index).replace(/^.*\].*$/, '{$&}')}]{${printExpression(radicand)}}`,
  abs: between('|', '|'),
  norm: between('\\|', '\\|'),
  floor: between('\\lfloor', '\\rfloor'),
  ceil: between('\\lceil', '\\rceil'),
  factorial: (operand) => `${printAsBase(operand)}!`,
  doubleFactorial: (operand) => `${printAsBase(operand)}!!`,
  transpose: (operand) => `${printAsBase(operand)}^{\\top}`,
  binom: (top, bottom) =>
    `\\binom{${printExpression(top)}}{${printExpression(bottom)}}`,
  mod: (left, right) =>
    join(printAsFactor(left), '\\bmod', printAsFactor(right)),
  // Without brackets, a bar may be part of a name, or a mean.
  conj: (operand) =>
    `\\overline{${isRectangular(operand) ? printExpression(operand) : bracket(printExpression(operand))}}`,
};

const hasNotation = (node) => Object.hasOwn(NOTATIONS, node.name);

/** Whether a node is written as a function's name and its arguments. */
export const isNamedCall = (node) => node.type === 'call' && !hasNotation(node);

const isLetter = ({type, name}) =>
  type === 'symbol' && name !== 'd' && !name.includes(':');

/** Arguments such as x, 2x and 30° that a textbook leaves without brackets. */
function standsBare(node) {
  if (node.type === 'degrees') return node.args[0].type === 'number';
  if (node.type === 'mul') {
    const [first, second] = node.args;
    return (
      node.args.length === 2 && first.type === 'number' && isLetter(second)
    );
  }
  return (
    node.type === 'number' ||
    node.type === 'matrix' ||
    isLetter(node) ||
    node.name === 'abs'
  );
}

/** `isFollowed` says that a factor comes next, which a bare argument would take in. */
export function printCall(node, {power = '', isFollowed = false} = {}) {
  if (hasNotation(node)) return NOTATIONS[node.name](...node.args);
  const hasBase = node.name === 'log' && node.args.length === 2;
  const args = hasBase ? [node.args[0]] : node.args;
  const base = hasBase ? `_{${printExpression(node.args[1])}}` : '';
  const head =
    functionNamed(node.name).command + base + (power && script('^', power));
  const written = args.map((arg) => printExpression(arg)).join(',');
  const isBare =
    !isFollowed &&
    node.name !== 'gamma' &&
    args.length === 1 &&
    standsBare(args[0]);
  if (!isBare) return head + bracket(written);
  return /^\w/.test(written) ? `${head} ${written}` : head + written;
}

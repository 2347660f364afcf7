import {build, findNode, isLetterless, mapArgs} from '../expression';
import {place} from './pieces';
import {forDisplay} from './trouble';

const SCALES = new Set(['neg', 'mul']);

function isVector(node) {
  if (SCALES.has(node.type)) return isVector(node.args.at(-1));
  if (node.type === 'add') return node.args.some(isVector);
  return node.type === 'matrix' || /^vec:/.test(node.name);
}

function asColumn(node, isStack) {
  if (isStack(node))
    return place(build.matrix(node.args.map((entry) => [entry])), node);
  const isOperand = (arg) =>
    node.type === 'add' || (SCALES.has(node.type) && arg === node.args.at(-1));
  return mapArgs(node, (arg) =>
    isOperand(arg) ? asColumn(arg, isStack) : arg,
  );
}

function withStacksRead(written, isStack) {
  const node = mapArgs(written, (arg) => withStacksRead(arg, isStack));
  const {type, name, args} = node;
  if (type === 'mul')
    return mapArgs(node, (arg, at) =>
      at > 0 && isVector(args[at - 1]) ? asColumn(arg, isStack) : arg,
    );
  const takesVectors =
    type === 'call'
      ? name === 'norm' ||
        (name === 'abs' && isStack(args[0]) && isLetterless(node))
      : (type === 'add' || type === 'relation') && args.some(isVector);
  return takesVectors ? mapArgs(node, (arg) => asColumn(arg, isStack)) : node;
}

/** Nobody works with the ways to choose 4, or -4, out of 3. */
const countsNothing = ({args: [top, bottom]}) =>
  (Number.isInteger(top.value) && bottom.value > top.value) ||
  (bottom.type === 'neg' && bottom.args[0].type === 'number');

/** Beside a vector, after a matrix or in bars, \binom{3}{4} is a column. `stacks` says where each \binom starts. */
export function withColumns(written, stacks) {
  const isStack = ({name, start}) => name === 'binom' && stacks.includes(start);
  const isDoubtful = (node) => isStack(node) && countsNothing(node);
  const read = withStacksRead(written, isStack);
  const working = findNode(
    read,
    ({type, args}) =>
      (type === 'add' || SCALES.has(type)) && args.some(isDoubtful),
  );
  if (working) throw forDisplay(working.args.find(isDoubtful), 'column');
  return read;
}

import {build, mapArgs} from '../expression';
import {place} from './pieces';

const SCALES = new Set(['neg', 'mul']);

function isVector(node) {
  if (SCALES.has(node.type)) return isVector(node.args.at(-1));
  if (node.type === 'add') return node.args.some(isVector);
  return node.type === 'matrix' || /^vec:/.test(node.name);
}

/** Beside a vector or after a matrix, \binom{3}{4} is a column. `stacks` says where each \binom starts. */
export function withColumns(written, stacks) {
  function asColumn(node) {
    if (node.name === 'binom' && stacks.includes(node.start))
      return place(build.matrix(node.args.map((entry) => [entry])), node);
    if (node.type === 'add') return mapArgs(node, asColumn);
    return SCALES.has(node.type)
      ? mapArgs(node, (arg) => (arg === node.args.at(-1) ? asColumn(arg) : arg))
      : node;
  }
  const node = mapArgs(written, (arg) => withColumns(arg, stacks));
  const {type, args} = node;
  if (type === 'mul')
    return mapArgs(node, (arg, at) =>
      at > 0 && isVector(args[at - 1]) ? asColumn(arg) : arg,
    );
  return (type === 'add' || type === 'relation') && args.some(isVector)
    ? mapArgs(node, asColumn)
    : node;
}

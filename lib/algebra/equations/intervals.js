import {build, freeSymbols} from '../../latex';
import {functionNamed} from '../../numbers';

// An interval is {from, to, hasFrom, hasTo}; its ends are roots, or undefined at infinity.

const atZero = ({args}) => [args[0]];
const atOneAndMinusOne = ({args: [inner]}) => [
  build.sub(inner, build.number(1)),
  build.add(inner, build.number(1)),
];

const CALL_EDGES = {
  abs: atZero,
  sqrt: atZero,
  root: atZero,
  ln: atZero,
  log: ({args}) => [
    ...args,
    ...args.slice(1).map((base) => build.sub(base, build.number(1))),
  ],
  arcsin: atOneAndMinusOne,
  arccos: atOneAndMinusOne,
  arcosh: atOneAndMinusOne,
  artanh: atOneAndMinusOne,
};

const EDGES = {
  div: ({args}) => [args[1]],
  pow: ({args}) => (Number.isInteger(args[1].value) ? [] : args),
  call: (node) =>
    CALL_EDGES[node.name]?.(node) ??
    (functionNamed(node.name).breaks ? [null] : []),
};

/** Expressions that are zero wherever `node` changes its formula or its domain ends; null for one that can't be told. */
export function edgesIn(node, name) {
  if (!node.args || !freeSymbols(node).includes(name)) return [];
  const own = (EDGES[node.type]?.(node) ?? []).filter(
    (edge) => !edge || freeSymbols(edge).includes(name),
  );
  return [...own, ...node.args.flatMap((arg) => edgesIn(arg, name))];
}

function pointBetween(from, to) {
  const [low, high] = [from?.value.re, to?.value.re];
  if (from && to) return low + (high - low) / Math.E;
  return to ? high - Math.SQRT1_2 : (low ?? 0) + Math.SQRT1_2;
}

/** The `intervals` and lone `roots` where an equation holds, given every point, in order, where that can change. */
export function solutionsAround(points, holds, holdsAt) {
  const intervals = [];
  const roots = [];
  let open = null;
  [undefined, ...points].forEach((point, at) => {
    const isRoot = Boolean(point) && holds(point);
    const goesOn = holdsAt(pointBetween(point, points[at]));
    if (open && isRoot && goesOn) return;
    if (open) intervals.push({...open, to: point, hasTo: isRoot});
    else if (isRoot && !goesOn) roots.push(point);
    open = goesOn ? {from: point, hasFrom: isRoot} : null;
  });
  return {roots, intervals: open ? [...intervals, open] : intervals};
}

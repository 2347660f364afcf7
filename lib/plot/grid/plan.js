import {build, freeSymbols} from '../../latex';
import {functionNamed} from '../../numbers';
import {finish} from '../../work';
import {compileRows} from './rows';

// A plan is a tree of operations on whole rows. Any part of the expression
// that lacks an axis is worked out once, as a table over the axes that it has.

const axesUsedBy = (node, names) => {
  const free = freeSymbols(node);
  return names.filter((name) => free.includes(name));
};

const flatArgs = (node, type) =>
  node.type === type ? node.args.flatMap((arg) => flatArgs(arg, type)) : [node];

/** The args of a sum or product, with those that lack the same axis joined. */
function groupByAxes(node, names) {
  let rest = flatArgs(node, node.type);
  const groups = [];
  for (const name of [names.at(-1), ...names.slice(0, -1)]) {
    const group = rest.filter((arg) => !freeSymbols(arg).includes(name));
    groups.push(...(group.length > 1 ? [{...node, args: group}] : group));
    rest = rest.filter((arg) => !group.includes(arg));
  }
  return [...groups, ...rest];
}

/** How far apart a table's neighbours are along each axis: 0 if it lacks that one. */
export function stridesOf(counts) {
  let size = 1;
  return counts.map((count) => {
    size *= count;
    return count > 1 ? size / count : 0;
  });
}

function table(node, {fn, axes, names}) {
  const used = axesUsedBy(node, names);
  const counts = names.map((name) =>
    used.includes(name) ? axes[name].length : 1,
  );
  const values =
    used.length > 1
      ? finish(tabulate(node, {fn, axes, names: used}))
      : Float64Array.from(axes[used[0]] ?? [0], fn.compile(node, used));
  return {operation: 'table', values, strides: stridesOf(counts)};
}

const pointByPoint = (real, {axes, names}) => ({
  operation: 'points',
  real,
  axes: names.map((name) => axes[name]),
});

const applied = (operation, args, context, fields) => ({
  operation,
  args: args.map((arg) => planNode(arg, context)),
  ...fields,
});

function chain(node, context) {
  const [first, ...others] = groupByAxes(node, context.names);
  return others.reduce(
    (left, arg) =>
      node.type === 'add' && arg.type === 'neg'
        ? {operation: 'sub', args: [left, planNode(arg.args[0], context)]}
        : {operation: node.type, args: [left, planNode(arg, context)]},
    planNode(first, context),
  );
}

function power({args: [base, exponent]}, context) {
  const {fn, names} = context;
  const constantOf = (part) =>
    axesUsedBy(part, names).length === 0 ? fn.compile(part, [])() : null;
  if (constantOf(base) === Math.E)
    return planNode(build.call('exp', exponent), context);
  if (constantOf(exponent) === null)
    return applied('combine', [base, exponent], context, {real: Math.pow});
  if (constantOf(exponent) === 2) return applied('square', [base], context);
  const real = fn.compile(build.pow(build.symbol(names[0]), exponent), names);
  return applied('map', [base], context, {name: 'power', real});
}

function call(node, context) {
  const {name, args} = node;
  const {real} = functionNamed(name);
  if (args.length === 1) return applied('map', args, context, {name, real});
  // Those that take more than two, as max does, can take them in turn.
  const earlier =
    args.length > 2 ? {...node, args: args.slice(0, -1)} : args[0];
  return applied('combine', [earlier, args.at(-1)], context, {name, real});
}

const PLANNERS = {
  add: chain,
  mul: chain,
  neg: ({args}, context) => applied('sub', [build.number(0), ...args], context),
  div: ({args}, context) => applied('div', args, context),
  pow: power,
  call,
};

function planNode(node, context) {
  const {fn, names} = context;
  if (axesUsedBy(node, names).length < names.length)
    return table(node, context);
  return (
    PLANNERS[node.type]?.(node, context) ??
    pointByPoint(fn.compile(node, names), context)
  );
}

function* run(plan, [xs, ys]) {
  const width = xs.length;
  const rowAt = compileRows(plan, width);
  const values = new Float64Array(width * ys.length);
  const buffer = new Float64Array(width);
  for (let j = 0; j < ys.length; j++) {
    values.set(rowAt(buffer, 0, width, j, 0), j * width);
    yield j / ys.length;
  }
  return values;
}

function tabulate(node, context) {
  const axes = context.names.map((name) => context.axes[name]);
  return run(planNode(node, context), axes);
}

/** Plans a `functionOf` on two or three `axes`: `{name: values}`, in its order. */
export function planGrid(fn, axes) {
  const context = {fn, axes, names: Object.keys(axes)};
  return fn.compile(fn.expression)
    ? planNode(fn.expression, context)
    : pointByPoint(fn.realAt, context);
}

/** Work that gives a function's values on two axes, the first running fastest. */
export const sampleGrid = (fn, axes) =>
  run(planGrid(fn, axes), Object.values(axes));

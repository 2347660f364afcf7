import {build, freeSymbols, substitute} from '../../latex';
import {Complex, functionNamed} from '../../numbers';

// As on real grids, each operation is one loop over a row, here of {re, im} arrays.

const MOST_TERMS = 200;
const HIGHEST_POWER = 1024;
const NO_VALUE = Complex.of(NaN, NaN);

const LOOPS = {
  add({re, im}, {re: a, im: b}, {re: c, im: d}, width) {
    for (let i = 0; i < width; i++) {
      re[i] = a[i] + c[i];
      im[i] = b[i] + d[i];
    }
  },
  mul({re, im}, {re: as, im: bs}, {re: cs, im: ds}, width) {
    for (let i = 0; i < width; i++) {
      const a = as[i];
      const b = bs[i];
      const c = cs[i];
      const d = ds[i];
      re[i] = a * c - b * d;
      im[i] = a * d + b * c;
    }
  },
  div({re, im}, {re: as, im: bs}, {re: cs, im: ds}, width) {
    for (let i = 0; i < width; i++) {
      const c = cs[i];
      const d = ds[i];
      const size = c * c + d * d;
      const a = as[i] / size;
      const b = bs[i] / size;
      re[i] = a * c + b * d;
      im[i] = b * c - a * d;
    }
  },
};

const pointByPoint =
  (complex) =>
  ({re, im}, {re: a, im: b}, second, width) => {
    for (let i = 0; i < width; i++) {
      const value = complex(
        {re: a[i], im: b[i]},
        second && {re: second.re[i], im: second.im[i]},
      );
      re[i] = value.re;
      im[i] = value.im;
    }
  };

const rowOf = (width, {re, im} = Complex.ZERO) => ({
  re: new Float64Array(width).fill(re),
  im: new Float64Array(width).fill(im),
});

/** Adds a step to the plan, and gives the row that it fills. */
function step(plan, loop, first, second) {
  const out = rowOf(plan.width);
  plan.steps.push(() => loop(out, first, second, plan.width));
  return out;
}

const chain = (type, args, plan) =>
  args
    .map((arg) => planRow(arg, plan))
    .reduce((a, b) => step(plan, LOOPS[type], a, b));

const applied = (complex, args, plan) =>
  complex &&
  step(plan, pointByPoint(complex), ...args.map((arg) => planRow(arg, plan)));

function wholePower(base, count, plan) {
  if (count === 1) return base;
  const root = wholePower(base, Math.floor(count / 2), plan);
  const square = step(plan, LOOPS.mul, root, root);
  return count % 2 === 0 ? square : step(plan, LOOPS.mul, square, base);
}

const varies = (node) => freeSymbols(node).includes('z');
const realConstant = (node, {fn}) =>
  varies(node) ? NaN : fn.compile(node, [])?.();

function power({args}, plan) {
  const [base, count] = args.map((arg) => realConstant(arg, plan));
  if (base === Math.E) return applied(Complex.exp, [args[1]], plan);
  return Number.isInteger(count) && count > 0 && count <= HIGHEST_POWER
    ? wholePower(planRow(args[0], plan), count, plan)
    : applied(Complex.pow, args, plan);
}

function series(type, {variable, args: [body, ...ends]}, plan) {
  const [from, to] = ends.map((end) => realConstant(end, plan));
  const length = to - from + 1;
  if (
    ![from, to].every(Number.isInteger) ||
    length < 1 ||
    length > plan.termsLeft
  )
    return null;
  plan.termsLeft -= length;
  const termAt = (_, at) =>
    substitute(body, {[variable]: build.number(from + at)});
  return chain(type, Array.from({length}, termAt), plan);
}

const PLANNERS = {
  symbol: (node, {z}) => z,
  add: ({args}, plan) => chain('add', args, plan),
  mul: ({args}, plan) => chain('mul', args, plan),
  div: ({args}, plan) => chain('div', args, plan),
  neg: ({args}, plan) => chain('mul', [build.number(-1), ...args], plan),
  call: ({name, args}, plan) =>
    applied(functionNamed(name).complex, args, plan),
  pow: power,
  sum: (node, plan) => series('add', node, plan),
  product: (node, plan) => series('mul', node, plan),
};

function planRow(node, plan) {
  const valueAt = (z) => plan.fn.partAt(node, z) ?? NO_VALUE;
  if (!varies(node)) return rowOf(plan.width, valueAt(Complex.ZERO));
  const row = PLANNERS[node.type]?.(node, plan);
  plan.isSlow ||= !row;
  return row || step(plan, pointByPoint(valueAt), plan.z);
}

/**
 * A function of z as `rowAt(y)`: its values at each of `xs` + iy, good until the
 * next call. It `isSlow` if some part takes the careful evaluator.
 */
export function complexRows(fn, xs) {
  const z = {re: xs, im: new Float64Array(xs.length)};
  const plan = {
    fn,
    z,
    width: xs.length,
    steps: [],
    termsLeft: MOST_TERMS,
    isSlow: false,
  };
  const row = planRow(fn.expression, plan);
  return {
    isSlow: plan.isSlow,
    rowAt(y) {
      z.im.fill(y);
      for (const run of plan.steps) run();
      return row;
    },
  };
}

import {parseFormula} from '../../../lib/latex';

// Answers are worked out here in plain real arithmetic, apart from the engine's.

const CONSTANTS = {e: Math.E, pi: Math.PI};
const reciprocalOf = (direct) => (x) => 1 / direct(x);
const ofReciprocal = (direct) => (x) => direct(1 / x);

function power(base, exponent) {
  if (base >= 0 || exponent % 1 === 0) return base ** exponent;
  const degree = [1, 3, 5, 7, 9].find(
    (odd) => Math.abs(exponent * odd - Math.round(exponent * odd)) < 1e-12,
  );
  return degree
    ? (-1) ** Math.round(exponent * degree) * (-base) ** exponent
    : base ** exponent;
}

const FUNCTIONS = {
  ...Object.fromEntries(
    ['sin', 'cos', 'tan'].flatMap((name) => [
      [name, Math[name]],
      [`${name}h`, Math[`${name}h`]],
      [`arc${name}`, Math[`a${name}`]],
      [`ar${name}h`, Math[`a${name}h`]],
    ]),
  ),
  abs: Math.abs,
  sqrt: Math.sqrt,
  exp: Math.exp,
  floor: Math.floor,
  ln: Math.log,
  log: (x, base = 10) => Math.log(x) / Math.log(base),
  root: (x, degree) => power(x, 1 / degree),
  sgn: Math.sign,
  sec: reciprocalOf(Math.cos),
  csc: reciprocalOf(Math.sin),
  cot: reciprocalOf(Math.tan),
  sech: reciprocalOf(Math.cosh),
  csch: reciprocalOf(Math.sinh),
  coth: reciprocalOf(Math.tanh),
  arcsec: ofReciprocal(Math.acos),
  arccsc: ofReciprocal(Math.asin),
  arccot: ofReciprocal(Math.atan),
};

const OPERATIONS = {
  add: (args) => args.reduce((a, b) => a + b),
  mul: (args) => args.reduce((a, b) => a * b),
  neg: ([a]) => -a,
  div: ([a, b]) => a / b,
  pow: ([a, b]) => power(a, b),
  call: (args, {name}) => FUNCTIONS[name](...args),
};

function valueOf(node, values) {
  if (node.type === 'number') return node.value;
  if (node.type === 'symbol') return values[node.name] ?? CONSTANTS[node.name];
  return OPERATIONS[node.type](
    node.args.map((arg) => valueOf(arg, values)),
    node,
  );
}

/** LaTeX as a function of its letters' values. */
export function plainFunction(latex) {
  const {ast} = parseFormula(latex);
  return (values) => valueOf(ast, values);
}

const isClose = (got, want, tolerance, floor = 1) =>
  Math.abs(got - want) <= tolerance * Math.max(floor, Math.abs(want));
const verdict = (isRight) => (isRight ? 'right' : 'wrong');

export const derivative = {
  target: 0.99,
  check({status, expression}, {expect}) {
    if (status !== 'ok') return 'none';
    const answer = plainFunction(expression);
    return verdict(
      expect.points.every(({at, value}) => isClose(answer(at), value, 1e-8)),
    );
  },
};

export const integral = {
  target: 0.9,
  check({status, expression}, {expect, options}) {
    if (status !== 'ok')
      return status === 'no-closed-form' && !expect.elementary
        ? 'right'
        : 'none';
    const answer = plainFunction(expression);
    const at = (x) => answer({...expect.parameters, [options.variable]: x});
    return verdict(
      expect.intervals.every(({from, to, value}) =>
        isClose(at(to) - at(from), value, 1e-7, 0.001),
      ),
    );
  },
};

const CONSTANT_GRID = Array.from({length: 4001}, (_, at) =>
  Math.sinh((at - 2000) / 150),
);

function zerosOf(gap) {
  return CONSTANT_GRID.slice(1).flatMap((end, at) => {
    let [low, high] = [CONSTANT_GRID[at], end];
    const isNegative = gap(low) < 0;
    if (gap(high) < 0 === isNegative) return [];
    for (let step = 0; step < 60; step++) {
      const middle = (low + high) / 2;
      if (gap(middle) < 0 === isNegative) low = middle;
      else high = middle;
    }
    return Math.abs(gap(low)) < 1e-8 ? [low] : [];
  });
}

const slopeOf = (at, x, step = 1e-3) =>
  (8 * (at(x + step) - at(x - step)) - at(x + 2 * step) + at(x - 2 * step)) /
  (12 * step);

function fitsFirstOrder(level, {initial, points}) {
  const passesThrough = ({x, y}, C) => {
    const at = (height) => level(x, height, {C});
    return isClose(y - at(y) / slopeOf(at, y), y, 1e-6);
  };
  return zerosOf((C) => level(initial.x, initial.y, {C})).some((C) =>
    points.every((point) => passesThrough(point, C)),
  );
}

function fitsSecondOrder(level, {initial, points}) {
  const basis = [
    {C_1: 1, C_2: 0},
    {C_1: 0, C_2: 1},
  ].map((constants) => (x) => -level(x, 0, constants));
  const [a, b] = basis.map((at) => at(initial.x));
  const [c, d] = basis.map((at) => slopeOf(at, initial.x));
  const weights = [
    initial.y * d - initial.dy * b,
    initial.dy * a - initial.y * c,
  ];
  return points.every(({x, y}) =>
    isClose(
      (weights[0] * basis[0](x) + weights[1] * basis[1](x)) / (a * d - b * c),
      y,
      1e-6,
    ),
  );
}

export const ode = {
  target: 0.99,
  check({status, type, expression}, {expect, options}) {
    if (status !== 'ok')
      return status === 'not-recognised' && expect.types.length === 0
        ? 'right'
        : 'none';
    if (!expect.types.includes(type)) return 'wrong';
    const answer = plainFunction(expression);
    const level = (x, y, constants) =>
      answer({[options.variable]: x, [options.function]: y, ...constants});
    return verdict(
      (type === 'second-order' ? fitsSecondOrder : fitsFirstOrder)(
        level,
        expect,
      ),
    );
  },
};

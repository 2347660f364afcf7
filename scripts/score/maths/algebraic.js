import {parseFormula} from '../../../lib/latex';

// Checks with arithmetic of its own, so that a fault in the engine can't hide itself.

const ARITHMETIC = {
  add: (...terms) => terms.reduce((a, b) => a + b),
  mul: (...factors) => factors.reduce((a, b) => a * b),
  neg: (a) => -a,
  div: (a, b) => a / b,
  pow: (a, b) => a ** b,
};

function valueOf(latex, at) {
  const walk = (node) =>
    node.args
      ? ARITHMETIC[node.type](...node.args.map(walk))
      : (node.value ?? at[node.name]);
  return walk(parseFormula(latex).ast);
}

const pair = (value) => (Array.isArray(value) ? value : [value, 0]);
const sizeOf = (value) => Math.hypot(...pair(value));
const gapOf = (a, b) =>
  Math.hypot(pair(a)[0] - pair(b)[0], pair(a)[1] - pair(b)[1]);
const close = (tolerance) => (got, want) =>
  gapOf(got, want) <= tolerance * Math.max(1, sizeOf(want));

const inOrder = (got, want, agree) =>
  got.length === want.length &&
  got.every((entry, at) => agree(entry, want[at]));

function inAnyOrder(got, want, agree) {
  const left = [...got];
  const take = (wanted) => {
    const at = left.findIndex((entry) => agree(entry, wanted));
    return at >= 0 && left.splice(at, 1);
  };
  return want.every(take) && left.length === 0;
}

/** A checker from the statuses that claim an answer, and a test of that answer. */
const checker = (claims, isRight) => ({
  target: 0.99,
  check(result, {expect, options}) {
    if (!claims.includes(result.status)) return 'none';
    return isRight(result, expect, options) ? 'right' : 'wrong';
  },
});

export const solve = checker(['ok'], ({roots, all}, expect) => {
  if (expect.all || !roots) return expect.all && all;
  const wanted = expect.roots.map((value, at) => ({
    value,
    multiplicity: expect.multiplicities?.[at],
  }));
  return inAnyOrder(
    roots,
    wanted,
    (got, {value, multiplicity = got.multiplicity}) =>
      gapOf(got.value, value) <= (1e-6 * sizeOf(value) || 1e-9) &&
      got.multiplicity === multiplicity,
  );
});

const degreesOf = (factors) =>
  factors.flatMap(({degree, multiplicity}) => Array(multiplicity).fill(degree));

export const factor = checker(
  ['ok'],
  ({expression, factors}, expect) =>
    expect.points.every(({at, value}) =>
      close(1e-9)(valueOf(expression, at), value),
    ) && inAnyOrder(degreesOf(factors), degreesOf(expect.factors), Object.is),
);

export const divide = checker(['ok'], (result, expect, {variable}) =>
  ['quotient', 'remainder'].every((part) =>
    [0, 0.37, -1.63, 2.71].every((x) =>
      close(1e-9)(
        valueOf(result[part], {[variable]: x}),
        expect[part].reduce((total, value) => total * x + value),
      ),
    ),
  ),
);

const SOLUTIONS = {infinite: 'many', inconsistent: 'none'};

export const system = checker(
  ['ok', 'no-unique-solution'],
  ({rank, solutions, solution}, expect) =>
    rank === expect.rank &&
    solutions === SOLUTIONS[expect.status] &&
    inOrder(solution ?? [], expect.solution ?? [], ({value}, want) =>
      close(1e-6)(value, want),
    ),
);

export const matrix = checker(
  ['ok', 'singular', 'dimension'],
  ({status, value}, expect) => {
    if (expect.error || status !== 'ok') return status === expect.error;
    if (expect.eigenvalues)
      return inAnyOrder(value, expect.eigenvalues, close(1e-6));
    if (expect.matrix)
      return inOrder(value, expect.matrix, (got, want) =>
        inOrder(got, want, close(1e-9)),
      );
    return close(1e-9)(value, expect.value);
  },
);

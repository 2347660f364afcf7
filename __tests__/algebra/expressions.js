import fc from 'fast-check';

import {build, parseFormula} from '../../lib/latex';

export const read = (latex) => parseFormula(latex).ast;

const constant = (...values) => fc.constantFrom(...values).map(build.number);

/** Random expressions in x and y. */
export const expressions = fc.letrec((tie) => {
  const pair = fc.tuple(tie('any'), tie('any'));
  const exponent = fc.oneof(
    constant(2, 3, -1, -2),
    fc
      .tuple(constant(1, 2), constant(2, 3))
      .map((parts) => build.div(...parts)),
  );
  const name = fc.constantFrom(
    'sin',
    'cos',
    'tan',
    'arctan',
    'sinh',
    'exp',
    'ln',
    'sqrt',
    'abs',
  );
  return {
    any: fc.oneof(
      {maxDepth: 4, depthSize: 'large'},
      fc.oneof(
        fc.constantFrom('x', 'x', 'y', 'pi').map(build.symbol),
        constant(1, 2, 3, -1, 0.5, 12),
      ),
      ...[build.add, build.sub, build.mul, build.div].map((combine) =>
        pair.map((parts) => combine(...parts)),
      ),
      fc.tuple(tie('any'), exponent).map((parts) => build.pow(...parts)),
      fc.tuple(name, tie('any')).map((parts) => build.call(...parts)),
    ),
  };
}).any;

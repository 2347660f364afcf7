import fc from 'fast-check';

import {expand} from '../../lib/algebra';
import {parseFormula, printExpression} from '../../lib/latex';
import {runTask} from '../../lib/solver';
import {answerOf, rows} from './answers';

test.each(rows`
  x^2-5x+6 → x^2-5x+6=(x-2)(x-3)
  6-x-x^2 → 6-x-x^2=-(x-2)(x+3)
  f(x)=2x^3-2x → f(x)=2x(x-1)(x+1)
  x^2=5x-6 → (x-2)(x-3)=0
  y=x^2-\frac14 → y=\frac{(2x-1)(2x+1)}{4}
  y=\frac{x^2-1}{x^2+3x+2} → y=\frac{x-1}{x+2}
  y=a^3+b^3+c^3-3abc → y=(a+b+c)(a^2-ab-ac+b^2-bc+c^2)
  y=x^2e^x-e^x → y=e^x(x-1)(x+1)
  y=x^2a → y=ax^2
  y=x^{n+2}-x^n → y=x^n(x-1)(x+1)
  x^2+1 → x^2+1
  (x+1)^{5000}-1 → too-long
`)('factoring %s gives %s', (latex, answer) => {
  expect(answerOf('factor', latex)).toBe(answer);
});

test('only what stays as it was is called irreducible', () => {
  expect(runTask('factor', 'x^2+x+1').notes).toHaveLength(1);
  expect(runTask('factor', '(x^3-1)/(x-1)').notes).toEqual([]);
});

test('factors expand back, and there are as many as went in', () => {
  const expanded = (latex) => printExpression(expand(parseFormula(latex).ast));
  const countOf = (latex) =>
    runTask('factor', latex).factors.reduce(
      (total, {multiplicity}) => total + multiplicity,
      0,
    );
  const term = fc.tuple(
    fc.constantFrom(-7, -3, -2, -1, 1, 2, 5, 12),
    fc.constantFrom('', 'x', 'y', 'z', 'xy', 'x^2', 'y^2', 'yz'),
  );
  const part = fc
    .uniqueArray(term, {
      minLength: 2,
      maxLength: 4,
      selector: ([, letters]) => letters,
    })
    .map(
      (terms) =>
        `(${terms.map(([size, letters]) => `(${size})${letters}`).join('+')})`,
    );
  fc.assert(
    fc.property(fc.array(part, {minLength: 1, maxLength: 3}), (parts) => {
      const polynomial = expanded(parts.join(''));
      expect(expanded(runTask('factor', polynomial).expression)).toBe(
        polynomial,
      );
      expect(countOf(polynomial)).toBe(
        parts.map(countOf).reduce((a, b) => a + b),
      );
    }),
    {seed: 11, numRuns: 60},
  );
});

test.each(rows`
  y=\frac{x^3+1}{2x+1} → y=\frac{x^2}{2}-\frac{x}{4}+\frac{1}{8}+\frac{7}{16x+8}
  y=(x^3-a^3)\div(x-a) → y=x^2+ax+a^2
  y=\frac{x^2}{x^2+1} → y=1-\frac{1}{x^2+1}
  y=\frac{0.4x^2+1}{0.5x} → y=0.8x+\frac{1}{0.5x}
  \frac{x}{x-x} → undefined
  \frac{\sin x}{x} → not-division
`)('dividing %s gives %s', (latex, answer) => {
  expect(answerOf('divide', latex, {variable: 'x'})).toBe(answer);
});

test('like factors go in the order of their letters', () => {
  expect(answerOf('factor', 'xy+x+y+1')).toBe('xy+x+y+1=(x+1)(y+1)');
});

test.each(rows`
  x^2+1 → solving.irreducible
  4^x-1 → solving.noFactorsFound
`)('%s is handed back with %s', (latex, code) => {
  expect(runTask('factor', latex).notes).toMatchObject([{code}]);
});

import fc from 'fast-check';

import {Form, functionOf, simplify, unlessRefused} from '../../lib/algebra';
import {printExpression} from '../../lib/latex';
import {expressions, read} from './expressions';

const derivativeOf = (expression) =>
  Form.toExpression(Form.differentiate(Form.from(expression), 'x'));

test.each([
  ['\\sqrt{1-x^2}', '-\\frac{x}{\\sqrt{1-x^2}}'],
  ['\\frac{x}{x+1}', '\\frac{1}{(x+1)^2}'],
  ['x^x', 'x^x+x^x\\ln x'],
  ['\\arctan(1/x)', '-\\frac{1}{x^2+1}'],
  ['\\ln(x+\\sqrt{x^2+1})', '\\frac{1}{\\sqrt{x^2+1}}'],
  ['x^2e^{-x}\\sin x', 'x^2e^{-x}\\cos x-x^2e^{-x}\\sin x+2xe^{-x}\\sin x'],
  ['\\ln|\\cos x|', '-\\tan x'],
  ['\\frac{\\sin x}{1+\\cos x}', '\\frac{1}{\\cos x+1}'],
  ['\\frac{x^2}{(x-1)^3}', '-\\frac{x(x+2)}{(x-1)^4}'],
])('the derivative of %s is %s', (latex, derivative) => {
  expect(printExpression(simplify(derivativeOf(read(latex))))).toBe(derivative);
});

test('derivatives agree with finite differences', () => {
  fc.assert(
    fc.property(expressions, fc.constantFrom(-1.37, 0.61), (expression, x) => {
      const {realAt} = functionOf(expression, ['x', 'y']);
      const slopeOver = (step) =>
        (realAt(x + step, 0.83) - realAt(x - step, 0.83)) / (2 * step);
      const derivative = unlessRefused(() => derivativeOf(expression));
      const slope =
        derivative && functionOf(derivative, ['x', 'y']).realAt(x, 0.83);
      fc.pre(
        Number.isFinite(slope) &&
          Math.abs(slopeOver(1e-4) - slopeOver(1e-5)) < 1e-5,
      );
      expect(slope).toBeCloseTo(slopeOver(1e-5), 4);
    }),
    {seed: 1, numRuns: 300},
  );
});

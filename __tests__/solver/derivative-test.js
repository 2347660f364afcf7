import fc from 'fast-check';

import {printExpression} from '../../lib/latex';
import {runTask} from '../../lib/solver';
import {calculusChoices} from '../../lib/solver/calculus';
import {plainFunction} from '../../scripts/score/maths/calculus';
import {expressions, read} from '../algebra/expressions';
import {answerOf, rows} from './answers';

test.each([
  ['f(x)=x^2', {}, "f'(x)=2x"],
  ['f(x)=x^4', {order: 2}, "f''(x)=12x^2"],
  ["f'(x)=2x", {}, "f''(x)=2"],
  ['y=x^5', {order: 4}, '\\frac{d^4y}{dx^4}=120x'],
  ['s=5t^2', {}, '\\frac{ds}{dt}=10t'],
  ['x^2y', {variable: 'y'}, '\\frac{\\partial}{\\partial y}(x^2y)=x^2'],
  ['z=x^2y', {variable: 'y'}, '\\frac{\\partial z}{\\partial y}=x^2'],
  ['y=\\frac{\\sin x}{x}', {}, "y'=\\frac{x\\cos x-\\sin x}{x^2}"],
  ['y=\\frac{5x+8}{2x-3}', {}, "y'=-\\frac{31}{(2x-3)^2}"],
  ['y=x^3e^{4x}', {}, "y'=x^2(4x+3)e^{4x}"],
  ['y=\\ln(x+\\sqrt{x^2+9})', {}, "y'=\\frac{1}{\\sqrt{x^2+9}}"],
  ['y=\\ln(\\sec x+\\tan x)', {}, "y'=\\sec x"],
  ['0.5x^3', {}, '\\frac{d}{dx}(0.5x^3)=1.5x^2'],
  ["(x^3)'", {}, "(x^3)'=3x^2"],
  ['y=x^3,\\ \\frac{dy}{dx}', {statement: 1}, '\\frac{dy}{dx}=3x^2'],
  ['y=f(2x)', {variables: {f: 'x^2', x: '5'}}, "y'=8x"],
])('%s with %j gives %s', (latex, options, answer) => {
  expect(
    runTask('derivative', latex, options).latex.replace(/\\left|\\right/g, ''),
  ).toBe(answer);
});

test.each([
  ['x^2+y^2=1', 'not-function'],
  ['\\frac{dy}{dx}', 'needs-function'],
  ['x!', 'no-derivative'],
  ['\\frac{d^{60}}{dx^{60}}e^{\\sin x^2}', 'too-long'],
])('%s is refused as %s', (latex, status) => {
  expect(runTask('derivative', latex).status).toBe(status);
});

test('the derivative as shown agrees with finite differences', () => {
  fc.assert(
    fc.property(expressions, fc.constantFrom(-1.37, 0.61), (given, x) => {
      const latex = printExpression(given);
      const {status, expression} = runTask('derivative', latex, {
        variable: 'x',
      });
      fc.pre(status === 'ok');
      const at = plainFunction(latex);
      const slopeOver = (step) =>
        (at({x: x + step, y: 0.83}) - at({x: x - step, y: 0.83})) / (2 * step);
      fc.pre(Math.abs(slopeOver(1e-4) - slopeOver(1e-5)) < 1e-5);
      expect(plainFunction(expression)({x, y: 0.83})).toBeCloseTo(
        slopeOver(1e-5),
        4,
      );
    }),
    {seed: 2, numRuns: 300},
  );
});

test.each([
  ['ax^2+b', 'integral', {isAsked: false, variables: ['x', 'a', 'b']}],
  ['f(t)=at', 'derivative', {isAsked: false, variables: ['t']}],
  ['\\int ax\\,dx', 'integral', {isAsked: true, variables: []}],
  ["y'=2y,\\ y(0)=1", 'ode', {isAsked: true, variables: []}],
  ["y'=2y,\\ y(0)=1", 'derivative', null],
  ['x^2=4', 'ode', null],
])('for %s, the %s offers %j', (latex, task, choice) => {
  expect(calculusChoices(read(latex))[task]).toEqual(choice);
});

test.each(rows`
  \frac{d}{dx}y^2 → \frac{d}{dx}(y^2)=2y\frac{dy}{dx}
  \frac{d}{dt}(x^2+y) → \frac{d}{dt}(x^2+y)=2x\frac{dx}{dt}+\frac{dy}{dt}
  \frac{d}{dx}(ax) → \frac{d}{dx}(ax)=a
  x^2y → \frac{\partial}{\partialx}(x^2y)=2xy
  y=\begin{cases}x^2&x<1\\x+5&x\ge1\end{cases} → y'=\begin{cases}2x&x<1\\1&x>1\end{cases}
  y=\begin{cases}x^2&x\le1\\x&\text{else}\end{cases} → y'=\begin{cases}2x&x<1\\1&x>1\end{cases}
  y=\begin{cases}x&x\ne0\\0&x=0\end{cases} → y'=\begin{cases}1&x\ne0\end{cases}
`)('%s gives only what holds: %s', (latex, answer) => {
  expect(answerOf('derivative', latex)).toBe(answer);
});

import {runTask} from '../../lib/solver';
import {plainFunction} from '../../scripts/score/maths/calculus';
import {rows} from './answers';
import integrands from './integrands.json';

const LETTERS = {a: 1.7, b: 0.6, c: 2.3, k: 0.4, m: 1.3, n: 2.4};
const INTERVALS = [
  ...Array.from({length: 56}, (_, at) => [at / 4 - 7.013, 0.25]),
  [-0.01, 0.015],
  [600, 1],
];

const plain = (latex) => latex.replace(/\\left|\\right/g, '');
const answerTo = (latex, options) =>
  plain(runTask('integral', latex, options).latex.replace(/^.*?=/, ''));

function inX(latex) {
  const at = plainFunction(latex);
  return (x) => at({...LETTERS, x});
}

function simpson(at, from, width, steps) {
  let sum = at(from) + at(from + width);
  for (let step = 1; step < steps; step++)
    sum += at(from + (width * step) / steps) * (step % 2 ? 4 : 2);
  return (sum * width) / (3 * steps);
}

describe.each(Object.entries(integrands))('%s', (_, list) => {
  test.each(list)(
    'the integral of %s gives its area wherever it is smooth',
    (latex) => {
      const {status, expression} = runTask('integral', latex, {variable: 'x'});
      expect(status).toBe('ok');
      const [integrand, integral] = [latex, expression].map(inX);
      const errors = INTERVALS.flatMap(([from, width]) => {
        const [rough, area] = [40, 62].map((steps) =>
          simpson(integrand, from, width, steps),
        );
        const isSmooth = Math.abs(rough / area - 1) < 1e-7;
        return isSmooth
          ? Math.abs(integral(from + width) - integral(from) - area) /
              (Math.abs(area) + 1e-7)
          : [];
      });
      expect(errors.length).toBeGreaterThan(0);
      expect(Math.max(...errors)).toBeLessThan(1e-5);
    },
  );
});

test.each([
  ['3x^2-4x+1', 'x^3-2x^2+x+C'],
  ['\\int\\frac{dx}{x}', '\\ln|x|+C'],
  ['\\int x^2e^x\\,dx', '(x^2-2x+2)e^x+C'],
  ['\\int x(5+x^2)^8\\,dx', '\\frac{(x^2+5)^9}{18}+C'],
  [
    '\\int\\cos^2\\theta\\,d\\theta',
    '\\frac{\\theta}{2}+\\frac{\\sin 2\\theta}{4}+C',
  ],
  ['\\int\\frac{dx}{\\sqrt{a^2-x^2}}', '\\arcsin(\\frac{x}{|a|})+C'],
  ['\\int x^n\\,dx', '\\frac{x^{n+1}}{n+1}+C,\\quad n+1\\ne0'],
  ['\\int 0.6x\\,dx', '0.3x^2+C'],
  ['\\int x\\,dt', 'tx+C'],
  ['\\int i\\,di', '\\frac{i^2}{2}+C'],
  ['\\int 2Cx\\,dx', 'Cx^2+K'],
  ['\\int 0\\,dx', 'C'],
  ['2\\int x\\,dx+\\int\\cos x\\,dx', 'x^2+\\sin x+C'],
  ['\\int_0^1x^2\\,dx', '\\frac{1}{3}'],
  ['\\int_2^1x\\,dx', '-\\frac{3}{2}'],
  ['\\int_0^1\\ln x\\,dx', '-1'],
  ['\\int_0^{2\\pi}\\frac{dx}{2+\\cos x}', '\\frac{2\\sqrt{3}\\pi}{3}'],
  ['\\int_0^{2\\pi}|\\sin x|\\,dx', '4'],
  ['\\int_0^3|x^2-4|\\,dx', '\\frac{23}{3}'],
  ['\\int_{-\\infty}^\\infty\\frac{dx}{1+x^2}', '\\pi'],
  ['\\int_1^\\infty\\frac{dx}{x(2x+1)}', '\\ln(\\frac{3}{2})'],
  ['\\int_0^\\infty e^{-ax}\\,dx', '\\frac{1}{a},\\quad a>0'],
  ['\\int_{-r}^r\\sqrt{r^2-x^2}\\,dx', '\\frac{\\pi r^2}{2},\\quad r>0'],
  ['\\int_0^1\\int_0^x xy\\,dy\\,dx', '\\frac{1}{8}'],
])('%s gives %s', (latex, answer) => {
  expect(answerTo(latex)).toBe(answer);
});

test.each([
  ['\\int e^{-x^2}\\,dx', 'no-closed-form'],
  ['\\int x|\\cos\\frac{x}{10}|\\,dx', 'no-closed-form'],
  ['\\int x\\lfloor x\\rfloor\\,dx', 'no-closed-form'],
  ['\\int x^{100000}\\sin x\\,dx', 'no-closed-form'],
  ['\\int_{-1}^1\\frac{dx}{x^2}', 'diverges'],
  ['\\int_0^\\pi\\sec^2x\\,dx', 'diverges'],
  ['\\int_0^a\\frac{dx}{(x-500)^2}', 'needs-variable'],
  ['\\int\\int x\\,dx\\,dx', 'needs-limits'],
  ['x^2+y^2=1', 'not-function'],
])('%s is refused as %s', (latex, status) => {
  expect(runTask('integral', latex).status).toBe(status);
});

test('a named function keeps its name', () => {
  expect(plain(runTask('integral', 'f(x)=3x^2').latex)).toBe(
    '\\int f(x)\\,dx=x^3+C',
  );
});

test('an integral with no closed form is computed between the limits given', () => {
  const result = runTask('integral', '\\int e^{-x^2}dx', {from: '0', to: '1'});
  expect(result.latex).toBe('\\int_{0}^{1}e^{-x^2}\\,dx\\approx 0.746824');
  expect(result.isExact).toBe(false);
});

test.each(rows`
  x\int x\,dx → x(\frac{x^2}{2}+C)
  e^{\int2\,dx} → e^{C+2x}
  x\sin x-2\int\sin x\,dx → x\sin x+2\cos x+C
`)('the constant of %s stands where it belongs: %s', (latex, answer) => {
  expect(answerTo(latex)).toBe(answer);
});

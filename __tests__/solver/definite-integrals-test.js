import {runTask} from '../../lib/solver';
import {relativeGap} from './answers';

const evaluate = (latex) => runTask('evaluate', latex);

test.each([
  ['\\int_{0}^{5000} e^{-3x^{2}}\\,dx', '\\sqrt{\\pi/3}/2'],
  ['\\int_{0}^{10000} e^{-100(x-777.3)^2}dx', '\\sqrt{\\pi}/10'],
  ['\\int_{-\\infty}^{\\infty} e^{-(x-5000)^2}dx', '\\sqrt{\\pi}'],
  ['\\int_0^{1000000} x^2e^{-x}dx', '2'],
  ['\\int_0^\\infty r^2 e^{-2r/(5\\cdot10^{-11})}dr', '(5\\cdot10^{-11})^3/4'],
  ['\\int_0^\\infty e^{-x/10^{12}}dx', '10^{12}'],
  ['\\int_0^\\infty \\frac{\\sin^2x}{x^2}dx', '\\pi/2'],
  ['\\int_0^\\infty \\sin(x^2)dx', '\\sqrt{\\pi/8}'],
  ['\\int_0^\\infty \\frac{\\cos x}{1+x^2}dx', '\\pi/(2e)'],
  ['\\int_0^\\infty \\frac{\\sin x}{\\sqrt x}dx', '\\sqrt{\\pi/2}'],
  ['\\int_0^\\infty \\frac{\\sin 100x}{x}dx', '\\pi/2'],
  ['\\int_2^\\infty \\frac{1}{x\\ln^2x}dx', '1/\\ln2'],
  ['\\int_1^\\infty x^{-1.01}dx', '100'],
  ['\\int_0^1 x^{-0.99}dx', '100'],
  ['\\int_0^1 (1-x)^{-0.9}dx', '10'],
  ['\\int_0^1 \\ln(1-x)/x\\,dx', '-\\pi^2/6'],
  ['\\int_0^1 \\frac{\\ln(1-x)}{\\sqrt{1-x}}dx', '-4'],
  ['\\int_{-1}^1\\int_{-\\sqrt{1-x^2}}^{\\sqrt{1-x^2}}1\\,dy\\,dx', '\\pi'],
  ['\\int_0^\\infty\\int_0^\\infty e^{-x^2-y^2}dy\\,dx', '\\pi/4'],
  ['\\int_0^{1000}\\sin x\\,dx', '1-\\cos1000'],
  ['\\int_0^{2\\pi}\\sin^2(500x)dx', '\\pi'],
  ['\\int_0^1 x^{1000}dx', '1/1001'],
  ['\\int_0^\\infty\\frac{1}{\\sqrt x(1+x)}dx', '\\pi'],
  ['\\int_{-\\infty}^\\infty\\frac{e^x}{(1+e^x)^2}dx', '1'],
  ['\\int_0^{\\pi/2}\\sqrt{\\tan x}dx', '\\pi/\\sqrt2'],
  ['\\int_0^{2\\pi}\\sqrt{1-\\cos x}dx', '4\\sqrt2'],
  ['\\int_0^{\\sqrt2}\\sqrt{2-x^2}dx', '\\pi/2'],
  ['\\int_0^{\\sqrt2}\\frac{1}{\\sqrt{2-x^2}}dx', '\\pi/2'],
])('%s equals %s', (latex, closedForm) => {
  expect(relativeGap(latex, closedForm)).toBeLessThan(1e-7);
});

test.each([
  ['\\int_0^1 x^2 dx', '0.333333'],
  ['\\int_{0}^{1}\\frac{e^{-x}}{\\sqrt{x}}\\,dx', '1.493648'],
  ['\\int_0^1 \\frac{1-\\cos x}{x^2}dx', '0.486385'],
  ['\\int_0^1 \\frac{e^x-1-x}{x^2}dx', '0.59962'],
  ['\\int_0^1 \\frac{x-\\sin x}{x^3}dx', '0.163928'],
  ['\\int_{-\\infty}^\\infty xe^{-x^2}dx', '0'],
  ['\\int_0^1 e^{-1/x}dx', '0.148496'],
  ['\\int_0^{10}\\lfloor x\\rfloor dx', '45'],
  ['\\int_0^{1000}\\lfloor x\\rfloor dx', '499500'],
  ['\\int_0^{3}\\lfloor x^2\\rfloor dx', '7.693999'],
  ['\\int_{-1}^1\\sqrt x\\,dx', '0.666667+0.666667i'],
  ['\\int_0^\\pi e^{ix}dx', '2i'],
  ['\\int_0^1\\int_0^x xy\\,dy\\,dx', '0.125'],
  ['\\int_0^1\\int_0^1\\int_0^1 xyz\\,dz\\,dy\\,dx', '0.125'],
  ['\\int_0^{2\\pi}\\cos(1000x)dx', '0'],
  ['\\int_{-100}^{100}x^9dx', '0'],
  ['\\int_0^1 0\\,dx', '0'],
  ['\\int_0^\\infty 0\\,dx', '0'],
  ['\\int_0^5 2\\,dx', '10'],
  ['\\int_{1000000}^{1000001}x\\,dx', '1000000.5'],
])('%s shows %s', (latex, text) => {
  expect(evaluate(latex).text).toBe(text);
});

test.each([
  ['\\int_0^{1/2} \\frac{1}{x\\ln x}dx', 'diverges'],
  ['\\int_1^2 \\frac{1}{x\\ln x}dx', 'diverges'],
  ['\\int_0^1 \\frac{1}{e^x-1}dx', 'diverges'],
  ['\\int_0^2 \\frac{1}{x^2-2}dx', 'diverges'],
  ['\\int_0^2 \\frac{1}{x^2-2x+1}dx', 'diverges'],
  ['\\int_0^2 \\frac{1}{9x^2-6x+1}dx', 'diverges'],
  ['\\int_0^7 \\frac{1}{1+\\sin x}dx', 'diverges'],
  ['\\int_0^3 \\tan x\\,dx', 'diverges'],
  ['\\int_0^3 \\frac{1}{(x-1.1)(x-1.101)}dx', 'diverges'],
  ['\\int_{-\\infty}^\\infty x\\,dx', 'diverges'],
  ['\\int_{-\\infty}^\\infty \\frac{x}{1+x^2}dx', 'diverges'],
  ['\\int_0^\\infty e^{x^2}dx', 'diverges'],
  ['\\int_0^\\infty x\\sin x\\,dx', 'diverges'],
  ['\\int_0^\\infty \\cos 3x\\,dx', 'diverges'],
  ['\\int_0^\\infty \\sin^2 x\\,dx', 'diverges'],
  ['\\int_0^\\infty e^{-x/100000}\\sin x\\,dx', 'imprecise'],
  ['\\int_0^1 e^{1/x}dx', 'diverges'],
  ['\\int_{-100}^{100}(x^9+1)dx', 'imprecise'],
])('%s gives no number: %s', (latex, status) => {
  expect(evaluate(latex)).toMatchObject({status, latex: ''});
});

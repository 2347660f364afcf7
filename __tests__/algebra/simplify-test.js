import fc from 'fast-check';

import {
  checkEquivalence,
  expand,
  simplify,
  unlessRefused,
} from '../../lib/algebra';
import {printExpression} from '../../lib/latex';
import {expressions, read} from './expressions';

test.each([
  ['\\sqrt{\\ln^4(-1)}', '\\sqrt{\\ln^4(-1)}'],
  ['(x^2-1)/(x-1)', 'x+1'],
  ['\\frac{x^2-y^2}{x+y}', 'x-y'],
  ['\\frac1x+\\frac1y', '\\frac{1}{x}+\\frac{1}{y}'],
  ['\\frac{1}{x-1}-\\frac{1}{x+1}', '\\frac{2}{x^2-1}'],
  ['\\frac{6x^2+12x}{9x^2-36}', '\\frac{2x}{3(x-2)}'],
  ['\\frac{1+1/x}{1-1/x}', '\\frac{x+1}{x-1}'],
  ['2(x+1)-2x', '2'],
  ['\\sqrt{(x+8)^2}', '|x+8|'],
  ['\\sqrt{12}+\\sqrt{27}', '5\\sqrt{3}'],
  ['\\sqrt{50x^4y^2}', '5\\sqrt{2}x^2|y|'],
  ['\\frac1{1+\\sqrt2}', '\\sqrt{2}-1'],
  ['\\frac{2+5i}{4-7i}', '-\\frac{27}{65}+\\frac{34}{65}i'],
  ['\\sqrt[3]{-54}', '-3\\sqrt[3]{2}'],
  ['\\sqrt{-7}\\sqrt{-6}', '-\\sqrt{42}'],
  ['\\sin^2x+\\cos^2x', '1'],
  ['\\frac{1-\\cos^2x}{\\sin x}', '\\sin x'],
  ['\\tan x\\cos x', '\\sin x'],
  ['1+\\tan^2x', '\\sec^2 x'],
  ['2\\sin x\\cos x', '\\sin 2x'],
  ['\\cos^2x-\\sin^2x', '\\cos 2x'],
  ['\\frac{\\sin2x}{\\sin x}', '2\\cos x'],
  ['\\ln 8/\\ln 2', '3'],
  ['\\log2+\\log5', '1'],
  ['\\ln x+\\ln y', '\\ln(xy)'],
  ['\\log_48', '\\frac{3}{2}'],
  ['e^{2\\ln x}', 'x^2'],
  ['\\frac{(n+2)!}{n!}', '(n+1)(n+2)'],
  ['\\frac{e^{2x}-1}{e^x-1}', 'e^x+1'],
  ['\\frac{x-1}{\\sqrt x-1}', '\\sqrt{x}+1'],
  ['\\arcsin(-\\sqrt3/2)+\\arccos(-1/2)+\\arctan1', '\\frac{7\\pi}{12}'],
  ['\\cos(x+\\pi)+\\sin(-x)', '-\\cos x-\\sin x'],
  ['\\sin(\\pi/2-x)', '\\cos x'],
  ['|1-\\sqrt2|+|3+4i|', '4+\\sqrt{2}'],
  ['0.5x+0.25x', '0.75x'],
  ['(x+1)^2-(x-1)^2', '4x'],
  ['(x+1)^5', '(x+1)^5'],
  ['\\frac{(2a^2b)^3}{4ab^5}', '\\frac{2a^5}{b^2}'],
  ['\\frac{1-x}{x-1}', '-1'],
  ['\\frac{2^{n+1}}{2^n}', '2'],
  ['\\frac{4^x}{2^x}', '2^x'],
  ['e^{i\\pi/3}', '\\frac{1}{2}+\\frac{\\sqrt{3}}{2}i'],
  ['y=3x+2x-\\frac{x}{2}', 'y=\\frac{9x}{2}'],
  ['\\frac{x^3-y^3}{x^2-y^2}', '\\frac{x^2+xy+y^2}{x+y}'],
])('%s simplifies to %s', (latex, simplest) => {
  expect(printExpression(simplify(read(latex)))).toBe(simplest);
});

test.each([
  ['(x+y)^3', 'x^3+3x^2y+3xy^2+y^3'],
  ['(a+b+c)^2', 'a^2+2ab+2ac+b^2+2bc+c^2'],
  ['(x-1)(x+2)(2x-3)', '2x^3-x^2-7x+6'],
  ['(1+\\sqrt2)^2', '3+2\\sqrt{2}'],
  ['(1+2i)(3-i)', '5+5i'],
  ['(1-x)(1+x)', '1-x^2'],
  ['\\frac{(x+1)^2}{x}', 'x+2+\\frac{1}{x}'],
])('%s expands to %s', (latex, expanded) => {
  expect(printExpression(expand(read(latex)))).toBe(expanded);
});

test('an expansion without end is refused', () => {
  expect(() => expand(read('(x+1)^{10^{20}}'))).toThrow('maths.tooLong');
});

test.each([simplify, expand])('%p keeps the value', (rewrite) => {
  fc.assert(
    fc.property(expressions, (expression) => {
      const rewritten = unlessRefused(() => rewrite(expression));
      fc.pre(rewritten !== null);
      expect(checkEquivalence(expression, rewritten).witness).toBeNull();
    }),
    {seed: 1, numRuns: 200},
  );
});

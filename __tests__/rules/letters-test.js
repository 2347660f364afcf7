import {equationsOf, readSubject, substituted} from '../../lib/rules';

const tex = String.raw;

test.each([
  ['x^2-x', 'a+1', '(a+1)^2-(a+1)'],
  ['x^2-x', '-3', '(-3)^2-(-3)'],
  ['2x', '3', tex`2\cdot3`],
  ['2x', tex`\frac12`, tex`2\cdot\frac{1}{2}`],
  ['y+x', 'a-b', 'y+a-b'],
  [tex`\sin x+\sqrt{x}`, 'a+b', tex`\sin(a+b)+\sqrt{a+b}`],
  [tex`x\times b`, '(1,2,3)', tex`(1, 2, 3)\times b`],
  ['f(x)=x!', '2n', 'f(2n)=(2n)!'],
  [tex`\sum_{k=1}^{3}kx`, 'k', tex`\sum_{k_1=1}^{3}k_1k`],
])('%s with x = %s', (latex, value, result) => {
  expect(substituted(readSubject(latex), 'x', value).latex).toBe(result);
});

test.each([
  [tex`\frac{d}{dx}(x^2)`, '3', 'transform.takenAlong'],
  [tex`\int x\,dx`, '2t', 'transform.takenAlong'],
  [tex`x\cap B`, 'a-1', 'transform.notReplaceable'],
  ['x+1', 'x=2', 'transform.notExpression'],
  ['x+1', '2+', 'latex.unsupported'],
])('%s refuses x = %s', (latex, value, code) => {
  expect(substituted(readSubject(latex), 'x', value)).toMatchObject({
    latex: '',
    notes: [{code}],
  });
});

test.each([
  [tex`T=2\pi\sqrt{l/g}`, [{statement: 0, unknowns: ['g', 'l', 'T']}]],
  [tex`x>0,\quad y=2x`, [{statement: 1, unknowns: ['x', 'y']}]],
  ['x+1', []],
  ['1+1=2', []],
])('the equations of %s', (latex, equations) => {
  expect(equationsOf(readSubject(latex))).toEqual(equations);
});

import {checkEquivalence} from '../../lib/algebra';
import {read} from './expressions';

const check = (equation, options) =>
  checkEquivalence(...read(equation).args, options);

test.each([
  '\\sqrt{(x+8)^2}=|x+8|',
  '\\ln x^2=2\\ln x',
  '\\sqrt{x-500}\\sqrt{x-500}=x-500',
  '(x-1)^7=x^7-7x^6+21x^5-35x^4+35x^3-21x^2+7x-1',
  '\\cosh^2x-\\sinh^2x=1',
  'e^{ix}=\\cos x+i\\sin x',
  '\\sum_{k=1}^nk=\\frac{n(n+1)}2',
  '\\int x\\,dx=\\frac{x^2}2+C',
  "\\frac{d}{dx}(f(x)g(x))=f'(x)g(x)+f(x)g'(x)",
  '\\sin x=\\sum_{n=0}^\\infty\\frac{(-1)^nx^{2n+1}}{(2n+1)!}',
  '\\frac{x}{x}=1',
  'x^{a}x^{b}=x^{a+b}',
])('%s is accepted', (equation) => {
  expect(check(equation).equivalent).toBe(true);
});

test.each([
  '\\sqrt{(x+8)^2}=x+8',
  '\\sqrt{(x+80000)^2}=x+80000',
  '|x^2-201x+10100|=x^2-201x+10100',
  '\\arcsin(\\sin x)=x',
  'x+10^{-12}=x',
  '\\int x\\,dx=x^2',
  'f(x+y)=f(x)+f(y)',
  '\\sqrt{a^2b^2c^2d^2u^2}=|abcd|u',
  '\\overline{z}=z',
  '\\pi=3.14159265',
])('%s is rejected', (equation) => {
  expect(check(equation).equivalent).toBe(false);
});

test('a witness shows where the sides differ', () => {
  expect(check('\\sqrt{(x+8)^2}=x+8').witness.x).toBeLessThan(-8);
});

test('conditions limit where the sides are compared', () => {
  expect(
    check('\\sqrt{(x+8)^2}=x+8', {conditions: [read('x+8\\ge0')]}).equivalent,
  ).toBe(true);
  expect(check('\\sin(n\\pi)=0', {integers: ['n']}).equivalent).toBe(true);
  expect(check('\\sin(n\\pi)=0').equivalent).toBe(false);
});

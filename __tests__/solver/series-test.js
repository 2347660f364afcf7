import {runTask} from '../../lib/solver';
import {relativeGap} from './answers';

const evaluate = (latex) => runTask('evaluate', latex);

test.each([
  ['\\sum_{n=1}^\\infty\\frac{99^n}{100^n}', '99'],
  ['\\sum_{n=0}^\\infty\\frac{100^n}{n!}', 'e^{100}'],
  ['\\sum_{j=1}^{500}\\sum_{k=1}^{3}jk', '6\\cdot125250'],
  ['\\sum_{n=1}^\\infty\\frac{\\sin n}{n}', '(\\pi-1)/2'],
  ['\\sum_{n=1}^\\infty\\frac{\\sin^2 n}{n^2}', '(\\pi-1)/2'],
  ['\\sum_{n=0}^\\infty\\frac{i^n}{n!}', 'e^i'],
  ['\\sum_{n=-\\infty}^\\infty\\frac1{1+n^2}', '\\pi\\coth\\pi'],
  ['\\prod_{n=1}^\\infty\\frac{4n^2}{4n^2-1}', '\\pi/2'],
])('%s equals %s', (latex, closedForm) => {
  expect(relativeGap(latex, closedForm)).toBeLessThan(1e-7);
});

test.each([
  ['\\sum_{n=2}^\\infty\\frac1{n\\ln^2 n}', '2.109743'],
  ['\\sum_{n=1}^\\infty n^{-1.1}', '10.584448'],
  ['\\sum_{n=1}^\\infty n^{-3/2}', '2.612375'],
  ['\\sum_{n=1}^\\infty\\frac{\\ln n}{n^2}', '0.937548'],
  ['\\sum_{n=1}^\\infty\\frac{(-1)^n}{\\sqrt n}', '-0.604899'],
  ['\\sum_{n=2}^\\infty\\frac{(-1)^n}{\\ln n}', '0.9243'],
  ['\\sum_{n=1}^\\infty\\frac1{n(n+1)}', '1'],
  ['\\sum_{n=0}^\\infty0.999^n', '1000'],
  ['\\sum_{n=1}^\\infty\\frac{n!}{n^n}', '1.879854'],
  ['\\sum_{n=1}^{1000000}n', '500000500000'],
  ['\\sum_{n=1}^{1000}(-1)^nn^3', '500750000'],
  ['\\prod_{n=2}^\\infty(1-\\frac1{n^2})', '0.5'],
])('%s shows %s', (latex, text) => {
  expect(evaluate(latex).text).toBe(text);
});

test.each([
  ['\\sum_{n=1}^\\infty\\frac{n+500}{n^2}', 'diverges'],
  ['\\sum_{n=1}^\\infty\\frac1n', 'diverges'],
  ['\\sum_{n=2}^\\infty\\frac1{n\\ln n}', 'diverges'],
  ['\\sum_{n=1}^\\infty\\frac1{\\sqrt n}', 'diverges'],
  ['\\sum_{n=1}^\\infty n', 'diverges'],
  ['\\sum_{n=1}^\\infty 2^n', 'diverges'],
  ['\\sum_{n=1}^\\infty n!', 'diverges'],
  ['\\sum_{n=1}^\\infty 1000^n', 'diverges'],
  ['\\sum_{n=0}^\\infty(-1)^n', 'diverges'],
  ['\\sum_{n=1}^\\infty\\sin n', 'diverges'],
  ['\\sum_{n=0}^\\infty\\frac{(-30)^n}{n!}', 'imprecise'],
  ['\\sum_{n=0}^\\infty\\frac1{n^2}', 'undefined'],
  ['\\sum_{n=1}^\\infty\\frac1{(n-50)^2}', 'undefined'],
  ['\\sum_{n=1}^{10^{12}}n', 'too-long'],
])('%s gives no number: %s', (latex, status) => {
  expect(evaluate(latex)).toMatchObject({status, latex: ''});
});

import {
  applyOffer,
  mainPart,
  offersWork,
  partAt,
  readSubject,
  widerPart,
} from '../../lib/rules';
import {finish} from '../../lib/work';
import firstOffers from './first-offers.json';

const tex = String.raw;

const rangeOf = (latex, piece) => ({
  start: latex.indexOf(piece),
  end: latex.indexOf(piece) + piece.length,
});

/** Each offer as [the id of its rule, the formula that it makes]. */
function offersFor(latex, {piece, variables} = {}) {
  const subject = readSubject(latex, variables);
  const part = piece
    ? partAt(subject, rangeOf(latex, piece))
    : mainPart(subject);
  return finish(offersWork(subject, part)).map((offer) => [
    offer.names[0].code.replace('rules.', ''),
    applyOffer(subject, offer),
  ]);
}

const resultsFor = (...args) => offersFor(...args).map(([, result]) => result);

test.each(firstOffers)('the first offer for %s is %s', (latex, id, result) => {
  expect(offersFor(latex)[0]).toEqual([id, result]);
});

describe('conditions', () => {
  test('a rewrite that holds on part of the line is never offered bare', () => {
    const results = resultsFor(tex`\sqrt{(x+8)^{2}}`);
    expect(results.slice(0, 3)).toEqual([
      '|x+8|',
      tex`x+8,\quad x\ge-8`,
      tex`-x-8,\quad x\le-8`,
    ]);
    expect(results).not.toContain('x+8');
  });

  test.each([
    ['one that always holds is left out', tex`\sqrt{(x^2+1)^2}`, 'x^2+1'],
    [
      'one that is stated is not repeated',
      tex`e^{\ln x},\quad x>0`,
      tex`x,\quad x>0`,
    ],
    ['Simplify keeps the domain', tex`\ln x-\ln x`, tex`0,\quad x>0`],
    ['so does a law of powers', '(x^{1/2})^2', tex`x,\quad x\ge0`],
    ['a full stop gives way', tex`\frac{x^2}{x}.`, tex`x,\quad x\ne0`],
    ['a limit needs none', tex`\lim_{x\to0}\frac{x^2}{x}`, tex`\lim_{x\to0}x`],
    ['whole numbers', tex`\sin(x+2n\pi)`, tex`\sin x,\quad n\in \mathbb{Z}`],
  ])('%s', (_, latex, result) => {
    expect(resultsFor(latex)[0]).toBe(result);
  });
});

test.each([
  [tex`\dfrac{1}{2} - \cos2x`, tex`\dfrac{1}{2} - (1-2\sin^2 x)`],
  [tex`3\cos2x`, tex`3(1-2\sin^2 x)`],
  [tex`y = 4 + \cos2x \qquad (1)`, tex`y = 4 + 1-2\sin^2 x \qquad (1)`],
  [tex`{\cos2x}\cdot y`, tex`{(1-2\sin^2 x)}\cdot y`],
  [tex`1/\cos2x`, tex`1/(1-2\sin^2 x)`],
])('only the selected part of %s is rewritten', (latex, result) => {
  expect(resultsFor(latex, {piece: tex`\cos`})).toContain(result);
});

test.each([
  ['an index i is not imaginary', tex`\sum_{i=2}^{n}i^2`, {}],
  ['nor is a current i', 'i^2', {i: '3'}],
  ['a charge e is not the base of ln', tex`\ln e`, {e: '1.6'}],
  [
    'matrices do not commute',
    '(A+B)^2',
    {A: tex`\begin{pmatrix}1&2\\3&4\end{pmatrix}`},
  ],
  ['nor do vectors', tex`(\vec a+\vec b)\times(\vec a-\vec b)`, {}],
  ['z need not be real', tex`\Re(z)`, {}],
  ['1/0 has no value', tex`\frac{0}{0}`, {}],
  ['a sign under an integral is not assumed', tex`1+\int_{-1}^{2}|x|\,dx`, {}],
])('nothing is offered where %s', (_, latex, variables) => {
  expect(offersFor(latex, {variables})).toEqual([]);
});

test('a new base keeps its brackets', () => {
  expect(resultsFor('(x^{-1})^3')).toContain(tex`(\frac{1}{x})^3`);
});

test('a long sum is searched only so far', () => {
  const ones = Array.from({length: 120}, () => '1').join('+');
  expect(resultsFor(ones)[0]).toBe('120');
});

test('a selection widens part by part', () => {
  const latex = tex`y=\frac{\cos 2x}{3}+1`;
  const subject = readSubject(latex);
  const parts = [];
  for (
    let part = partAt(subject, rangeOf(latex, 'x'));
    part;
    part = widerPart(subject, part)
  )
    parts.push(latex.slice(part.start, part.end));
  expect(parts).toEqual([
    '2x',
    tex`\cos 2x`,
    tex`\frac{\cos 2x}{3}`,
    tex`\frac{\cos 2x}{3}+1`,
    latex,
  ]);
});

test('a function keeps the brackets around a product with a bracket', () => {
  expect(resultsFor(tex`\sin(2x+6)`)).toContain(tex`\sin(2(x+3))`);
});

test('the fraction of a mixed number is not rewritten alone', () => {
  expect(resultsFor(tex`2\frac{2}{4}`, {piece: tex`\frac{2}{4}`})).toEqual([
    tex`\frac{5}{2}`,
  ]);
});

test('no rule is offered whose condition the formula rules out', () => {
  const results = resultsFor(tex`\sqrt{x^2},x<0`).join();
  expect(results).toContain(tex`x\le0`);
  expect(results).not.toContain(tex`x\ge0`);
});

test('bold letters are not taken to commute', () => {
  expect(
    resultsFor(tex`\mathbf a\times\mathbf b+\mathbf b\times\mathbf a`),
  ).toEqual([]);
});

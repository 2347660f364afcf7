import {parseFormula} from '../../../lib/latex';

const {raw} = String;

const refusal = (token, displayOnly) => ({
  ast: null,
  error: {code: 'latex.unsupported', values: {token}},
  displayOnly,
});

test.each([
  [raw`1+2+\cdots+n`, raw`\cdots`],
  [raw`\sum x_i`, raw`\sum`],
  [raw`2+\nabla f`, raw`\nabla`],
  ['[xy]_0^1', '[xy]_0^1'],
  [raw`n\mid 12`, raw`\mid`],
  ['f^{-1}(x)', 'f^{-1}'],
  [raw`f:A\to B`, raw`\to`],
  [raw`\operatorname{Var}(X)`, raw`\operatorname{Var}`],
  [raw`3\text{ cm}\times4\text{ cm}`, raw`\times`],
  [raw`2\,\text{m}+30\,\text{cm}`, raw`2\,\text{m}`],
  [raw`\sin 30\text{ degrees}`, raw`\text{ degrees}`],
  ['[A]_0^2', '[A]_0^2'],
  ['(a)_n^2', '(a)_n^2'],
  ['101_2', '101_2'],
])('%s has no value', (latex, token) => {
  expect(parseFormula(latex)).toMatchObject(refusal(token, true));
});

test.each([
  ['1/2x', '1/2x'],
  [raw`x+1\qquad y=2`, 'y'],
  [raw`2x+1=5\qquad -1`, '-'],
  ['3x10^{2}', 'x10^{2}'],
  [raw`\cancel{6}200`, raw`\cancel{6}200`],
  [raw`\cancel{6}^2`, raw`\cancel{6}^2`],
  ['2^32', '2^32'],
  [raw`\sqrt25`, raw`\sqrt25`],
  [raw`\frac{1}23`, raw`\frac{1}23`],
  [raw`\log_10(100)`, raw`\log_10`],
  [raw`\langle u,v\rangle`, raw`\langle u,v\rangle`],
  [raw`0.99\ldots`, raw`\ldots`],
  ['x^2+x|_0^1', '|_0^1'],
  ['1,234+1', '1,234'],
  [raw`\log(8,2)`, '(8,2)'],
  [raw`\ln(x+1)^2`, '(x+1)^2'],
  [raw`\ln x(1+x)`, '(1+x)'],
  ['1:2:3', ':'],
  [raw`V=\pi r^3(7)`, '(7)'],
  [raw`\int x+1`, raw`\int`],
])('%s has two readings, and neither is guessed', (latex, token) => {
  expect(parseFormula(latex)).toMatchObject(refusal(token, true));
});

test.each([
  ['2(x+1=6', '('],
  ['x+1)', ')'],
  ['2+', '+'],
  ['e^-kt', 'e^-'],
  [raw`1\over2+1\over3`, raw`\over`],
  [raw`2+\times3`, raw`\times`],
  [raw`\frac{}{2}`, raw`\frac{}{2}`],
  [raw`\sqrt{2`, raw`\sqrt{2`],
  [raw`\begin{pmatrix}1&2`, raw`\begin{pmatrix}`],
])('%s is broken', (latex, token) => {
  expect(parseFormula(latex)).toMatchObject(refusal(token, false));
});

test.each([raw`\text\overrightarrow`, raw`\text\begin`, raw`\fbox\choose`])(
  'the maths in the text of %s is refused',
  (latex) => expect(parseFormula(latex).error.code).toBe('latex.unsupported'),
);

test('a blank formula says so', () => {
  expect(parseFormula(raw` \quad `).error.code).toBe('latex.empty');
});

test.each([
  ['brackets', `${'('.repeat(4000)}1${')'.repeat(4000)}`],
  ['bracketed statements', `${'(x=1'.repeat(2000)}${')'.repeat(2000)}`],
  ['calls', `${'a('.repeat(3000)}1${')'.repeat(3000)}`],
  ['sets', `${raw`\{x|`.repeat(1600)}1${raw`\}`.repeat(1600)}`],
  ['braces', '{'.repeat(9000)],
  ['functions', `${raw`\sin`.repeat(2000)} x`],
  ['divisions', `${'1/'.repeat(4000)}1`],
  ['powers', `${'2^'.repeat(4000)}2`],
  ['signs', `${'-'.repeat(9000)}1`],
])('endlessly nested %s are refused', (_, latex) => {
  expect(parseFormula(latex).error.code).toBe('latex.unsupported');
});

import {
  freeSymbols,
  matrixRows,
  parseFormula,
  printExpression,
  sameExpression,
  signChoices,
  substitute,
} from '../../../lib/latex';

const {raw} = String;
const read = (latex) => parseFormula(latex).ast;

test.each([
  [raw`ax^2+\pi x`, ['a', 'x', 'pi']],
  [raw`\sum_{i=1}^{n}ik`, ['k', 'n']],
  [raw`\int_0^x xt\,dx`, ['t', 'x']],
  [raw`\int x\,dx`, ['x']],
])('the free symbols of %s', (latex, names) => {
  expect(freeSymbols(read(latex))).toEqual(names);
});

test.each([
  ['2x^2', 'a+b', '2(a+b)^2'],
  [raw`\sum_{x=1}^{x}x`, '3', raw`\sum_{x=1}^{3}x`],
  [raw`\sum_{k=1}^{3}kx`, 'k', raw`\sum_{k_1=1}^{3}k_1k`],
])('%s with x = %s', (latex, value, expected) => {
  expect(printExpression(substitute(read(latex), {x: read(value)}))).toBe(
    expected,
  );
});

test.each([
  [raw`\dfrac{1}{2}\times x`, raw`(1/2)x`, true],
  ['0.50', '.5', true],
  ['a+b', 'b+a', false],
  ['x<1', 'x>1', false],
  [raw`\pm1`, raw`\mp1`, false],
  ['9007199254740992', '9007199254740993', false],
])('%s is the same as %s: %s', (left, right, expected) => {
  expect(sameExpression(read(left), read(right))).toBe(expected);
});

test('upper signs go together, and so do lower ones', () => {
  expect(signChoices(read(raw`a\pm b\mp c`)).map(printExpression)).toEqual([
    'a+b-c',
    'a-b+c',
  ]);
});

test('a matrix gives its rows', () => {
  const rows = matrixRows(read(raw`\begin{bmatrix}1&2&3\\4&5&6\end{bmatrix}`));
  expect(rows.map((row) => row.map(({value}) => value))).toEqual([
    [1, 2, 3],
    [4, 5, 6],
  ]);
});

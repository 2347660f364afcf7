import {valueLatex, valueText} from '../../lib/numbers';

test.each([
  [[1 / 3, 0], {}, '0.333333'],
  [[100, 0], {}, '100'],
  [[1.005, 0], {decimals: 2}, '1.01'],
  [[0.1 + 0.2, 0], {decimals: 15}, '0.3'],
  [[0.004, 0], {decimals: 2}, '4\\times10^{-3}'],
  [[4.14e-21, 0], {decimals: 15}, '4.14\\times10^{-21}'],
  [[-9.9999999e20, 0], {}, '-1\\times10^{21}'],
  [[1234.56789, 0], {error: 0.004}, '1234.57'],
  [[5, 5], {}, '5+5i'],
  [[0, -1], {}, '-i'],
  [[[[1, 0]], [[0, 2]]], {}, '\\begin{pmatrix}1\\\\2i\\end{pmatrix}'],
])('%j with %j is %s', (value, options, latex) => {
  expect(valueLatex(value, options)).toBe(latex);
});

test('plain text has no LaTeX', () => {
  expect(
    valueText([
      [
        [2.5e-9, 0],
        [1, -1],
      ],
    ]),
  ).toBe('[2.5e-9, 1-i]');
});

import {build, parseFormula, printExpression} from '../../../lib/latex';

const {raw} = String;

test.each([
  [raw`((a))+(b\cdot c)`, 'a+bc'],
  ['a-(b-c)', 'a-(b-c)'],
  [raw`2\times3\times x`, raw`2\cdot3x`],
  [raw`2\cdot\frac12`, raw`2\cdot\frac{1}{2}`],
  [raw`2\frac12`, raw`2\frac{1}{2}`],
  ['(-2)^{10}', '(-2)^{10}'],
  ['(a/b)^2', raw`\left(\frac{a}{b}\right)^2`],
  [raw`(\sin(x))^2\cdot\cos(2x)`, raw`\sin^2 x\cos 2x`],
  [raw`\sin x\cdot y`, raw`\sin(x)y`],
  [raw`\ln(|x|)`, raw`\ln|x|`],
  [raw`f\cdot(x+1)`, raw`f\cdot(x+1)`],
  [raw`\pi\cdot r_{10}^2`, raw`\pi r_{10}^2`],
  [raw`\vec v_{\theta}+v_{xi}`, raw`\vec{v}_{\theta}+v_{x i}`],
  [raw`\int_0^1 x+1 dx`, raw`\int_{0}^{1}(x+1)\,dx`],
  [
    raw`\frac{\mathrm{d}^2y}{\mathrm{d}x^2}\leq y'`,
    raw`\frac{d^2y}{dx^2}\le y'`,
  ],
  [raw`(1,2,3)\times(4,5,6)`, raw`(1, 2, 3)\times(4, 5, 6)`],
])('%s prints as %s', (latex, expected) => {
  expect(printExpression(parseFormula(latex).ast)).toBe(expected);
});

test.each([
  [-2.5, '-2.5'],
  [1.5e-7, '0.00000015'],
  [1e21, '1000000000000000000000'],
])('the number %d prints as %s', (value, expected) => {
  expect(printExpression(build.number(value))).toBe(expected);
});

import {runTask} from '../../lib/solver';

// Each row is named for a fault that users have met in similar tools.
test.each([
  [
    'Function names arrive spelled out with spaces',
    '\\operatorname{t a n} x + \\operatorname{l n} x',
    {variables: {x: '2'}},
    -1.4918926827015737,
  ],
  [
    'Every character arrives separated by a space, digits included',
    '\\frac { 1 4 4 } { 1 2 } + 0 . 2 5',
    {},
    12.25,
  ],
  [
    'Square brackets spelled as commands',
    '2\\left\\lbrack x+3\\right\\rbrack^{2}',
    {variables: {x: '2'}},
    50,
  ],
  ['Decimal comma', '1{,}5\\cdot 4+0{,}25', {}, 6.25],
  ['Mixed number read as a product', '3\\frac{3}{4}', {}, 3.75],
  [
    'A letter before a bracket is read as a function call',
    'k(m+4)',
    {variables: {k: '3', m: '2'}},
    18,
  ],
  [
    'A function without brackets swallows the next function',
    '\\sin 3t \\cos t',
    {variables: {t: '0.4'}},
    0.858464846970514,
  ],
  [
    'The letter i is forced to be imaginary where it is a name or an index',
    'i_{1}R_{i}+\\sum_{i=1}^{3} i^{2}',
    {variables: {i_1: '2', R_i: '5'}},
    24,
  ],
  ['A trailing equals sign blocks evaluation', '18\\div 4+1=', {}, 5.5],
  [
    'An exponent on a function name is misplaced',
    '\\tan^{2}(x)+\\sin^{-1}(x)',
    {variables: {x: '0.5'}},
    0.8220451860078237,
  ],
  [
    'Numeric integration misses a narrow peak on a wide range',
    '\\int_{0}^{5000} e^{-3x^{2}}\\,dx',
    {},
    0.5116633539732443,
  ],
  [
    'A convergent integral fails because the integrand is infinite at an end',
    '\\int_{0}^{1}\\frac{e^{-x}}{\\sqrt{x}}\\,dx',
    {},
    1.493648265624854,
  ],
  [
    'Tiny physical values are shown as zero',
    '1.38\\times10^{-23}\\cdot T',
    {variables: {T: '300'}},
    4.14e-21,
  ],
  [
    'A small binomial overflows because it goes through factorials',
    '\\binom{365}{3}',
    {},
    8038030,
  ],
])('avoided: %s', (_, latex, options, expected) => {
  const {value} = runTask('evaluate', latex, options);
  expect([value[0] / expected, value[1]]).toEqual([expect.closeTo(1, 9), 0]);
});

test.each([
  [
    'An integral across a pole returns a finite number',
    '\\int_{0}^{3}\\frac{1}{(x-1)^{2}}\\,dx',
    {},
    'diverges',
  ],
  [
    'A trigonometric pole shows as a huge number',
    '\\tan(450)',
    {angle: 'deg'},
    'undefined',
  ],
])('avoided: %s', (_, latex, options, status) => {
  expect(runTask('evaluate', latex, options).status).toBe(status);
});

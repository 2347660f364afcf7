import * as Complex from '../complex';
import {atPlusMinusOne, atZero, atZeroAndPlusMinusOne} from './breaks';

const DIRECT = [
  {
    name: 'sinh',
    spellings: ['sinh', 'sh', 'senh'],
    real: Math.sinh,
    complex: Complex.sinh,
    derivative: '\\cosh x',
    parity: 'odd',
  },
  {
    name: 'cosh',
    spellings: ['cosh', 'ch'],
    real: Math.cosh,
    complex: Complex.cosh,
    derivative: '\\sinh x',
    parity: 'even',
  },
  {
    name: 'tanh',
    spellings: ['tanh', 'th', 'tgh'],
    real: Math.tanh,
    complex: Complex.tanh,
    derivative: '\\operatorname{sech}^2 x',
    parity: 'odd',
    breaks: atZero,
  },
  {
    name: 'coth',
    spellings: ['coth', 'cth'],
    real: (x) => 1 / Math.tanh(x),
    complex: (z) => Complex.inverse(Complex.tanh(z)),
    derivative: '-\\operatorname{csch}^2 x',
    parity: 'odd',
    breaks: atZero,
  },
  {
    name: 'sech',
    fades: true,
    real: (x) => 1 / Math.cosh(x),
    complex: (z) => Complex.inverse(Complex.cosh(z)),
    derivative: '-\\operatorname{sech} x\\tanh x',
    parity: 'even',
    breaks: atZero,
  },
  {
    name: 'csch',
    fades: true,
    spellings: ['csch', 'cosech'],
    real: (x) => 1 / Math.sinh(x),
    complex: (z) => Complex.inverse(Complex.sinh(z)),
    derivative: '-\\operatorname{csch} x\\coth x',
    parity: 'odd',
    breaks: atZero,
  },
];

const INVERSE = [
  {
    of: 'sinh',
    real: Math.asinh,
    complex: Complex.asinh,
    derivative: '\\frac{1}{\\sqrt{x^2+1}}',
    parity: 'odd',
  },
  {
    of: 'cosh',
    real: Math.acosh,
    complex: Complex.acosh,
    derivative: '\\frac{1}{\\sqrt{x^2-1}}',
    breaks: atPlusMinusOne,
  },
  {
    of: 'tanh',
    real: Math.atanh,
    complex: Complex.atanh,
    derivative: '\\frac{1}{1-x^2}',
    parity: 'odd',
    breaks: atPlusMinusOne,
  },
  {
    of: 'coth',
    real: (x) => Math.atanh(1 / x),
    complex: (z) => Complex.atanh(Complex.inverse(z)),
    derivative: '\\frac{1}{1-x^2}',
    parity: 'odd',
    breaks: atPlusMinusOne,
  },
  {
    of: 'sech',
    real: (x) => Math.acosh(1 / x),
    complex: (z) => Complex.acosh(Complex.inverse(z)),
    derivative: '-\\frac{1}{x\\sqrt{1-x^2}}',
    breaks: atZeroAndPlusMinusOne,
  },
  {
    of: 'csch',
    real: (x) => Math.asinh(1 / x),
    complex: (z) => Complex.asinh(Complex.inverse(z)),
    derivative: '-\\frac{1}{|x|\\sqrt{x^2+1}}',
    parity: 'odd',
    breaks: atZero,
  },
];

export const HYPERBOLIC = [
  ...DIRECT.map((row) => ({...row, inverse: `ar${row.name}`})),
  ...INVERSE.map(({of, ...row}) => ({
    ...row,
    name: `ar${of}`,
    spellings: ['ar', 'arc', 'a', 'arg'].map((prefix) => prefix + of),
    matlab: `a${of}`,
  })),
];

import * as Complex from '../complex';
import * as Rational from '../rational';
import {atZero} from './breaks';

const itself = (x) => x;
const UNCHANGED = {real: itself, complex: itself, exact: itself};

const SIZE = {
  real: Math.abs,
  complex: (z) => Complex.of(Complex.abs(z)),
  exact: Rational.abs,
  derivative: '\\frac{x}{|x|}',
  parity: 'even',
  breaks: atZero,
};

export const PARTS = [
  {name: 'abs', ...SIZE},
  {
    name: 're',
    spellings: ['Re'],
    ...UNCHANGED,
    complex: (z) => Complex.of(z.re),
    matlab: 'real',
  },
  {
    name: 'im',
    spellings: ['Im'],
    real: (x) => 0 * x,
    complex: (z) => Complex.of(z.im),
    matlab: 'imag',
  },
  {name: 'conj', ...UNCHANGED, complex: Complex.conj},
  {
    name: 'arg',
    spellings: ['arg', 'Arg'],
    real: (x) => (x === 0 ? NaN : Math.atan2(0, x)),
    complex: (z) => Complex.of(Complex.isZero(z) ? NaN : Complex.arg(z)),
    matlab: 'angle',
    angle: 'gives',
    breaks: atZero,
  },
];

// Their values here are those for a number, taken as a 1×1 matrix.
export const MATRIX_FUNCTIONS = [
  {name: 'det', ...UNCHANGED},
  {name: 'trace', spellings: ['tr', 'Tr', 'trace'], ...UNCHANGED},
  {name: 'transpose', ...UNCHANGED},
  {
    name: 'rank',
    spellings: ['rank', 'rk', 'rg', 'rang', 'rango'],
    real: (x) => Math.abs(Math.sign(x)),
  },
  {
    name: 'inverse',
    spellings: ['inv'],
    real: (x) => 1 / x,
    complex: Complex.inverse,
    exact: Rational.inverse,
    matlab: 'inv',
    breaks: atZero,
  },
  {name: 'norm', ...SIZE},
];

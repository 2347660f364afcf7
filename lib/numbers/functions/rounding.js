import * as Complex from '../complex';
import * as Rational from '../rational';
import {atWholeNumbers, atZero} from './breaks';

const exactSign = (x) => Rational.of(Rational.sign(x));

const exactExtreme =
  (direction) =>
  (...values) =>
    values.reduce((best, value) =>
      Rational.compare(value, best) === direction ? value : best,
    );

export const ROUNDING = [
  {
    name: 'sgn',
    spellings: ['sgn', 'sign'],
    real: Math.sign,
    complex: (z) => Complex.scale(z, 1 / Complex.abs(z)),
    exact: exactSign,
    derivative: '0',
    matlab: 'sign',
    parity: 'odd',
    breaks: atZero,
    discrete: true,
  },
  {
    name: 'floor',
    real: Math.floor,
    exact: Rational.floor,
    derivative: '0',
    breaks: atWholeNumbers,
    discrete: true,
  },
  {
    name: 'ceil',
    real: Math.ceil,
    exact: (x) => Rational.neg(Rational.floor(Rational.neg(x))),
    derivative: '0',
    breaks: atWholeNumbers,
    discrete: true,
  },
  {
    name: 'round',
    real: (x) => Math.sign(x) * Math.round(Math.abs(x)),
    exact: (x) =>
      Rational.mul(
        exactSign(x),
        Rational.floor(Rational.add(Rational.abs(x), Rational.HALF)),
      ),
    derivative: '0',
    parity: 'odd',
    breaks: (x) => atWholeNumbers(x + 0.5),
    discrete: true,
  },
  {
    name: 'mod',
    arity: [2, 2],
    real: (a, b) => a - b * Math.floor(a / b),
    exact: Rational.mod,
    breaks: (a, b) => atWholeNumbers(a / b),
    discrete: true,
  },
  {
    name: 'max',
    spellings: ['max', 'máx'],
    arity: [1, Infinity],
    real: Math.max,
    exact: exactExtreme(1),
    breaks: (a, b) => a - b,
  },
  {
    name: 'min',
    spellings: ['min', 'mín'],
    arity: [1, Infinity],
    real: Math.min,
    exact: exactExtreme(-1),
    breaks: (a, b) => a - b,
  },
];

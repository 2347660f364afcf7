import * as Complex from '../complex';
import * as Rational from '../rational';
import {atZero} from './breaks';

/** A power in which an odd root of a negative number is real: (-8)^(1/3) = -2. */
export function realPower(base, exponent) {
  if (!(base < 0) || Number.isInteger(exponent)) return base ** exponent;
  const fraction = Rational.near(exponent, 1e-14, 999);
  if (!fraction || !Rational.hasOddDenominator(fraction)) return NaN;
  return (Rational.hasOddNumerator(fraction) ? -1 : 1) * (-base) ** exponent;
}

const complexRoot = (z, degree) => Complex.pow(z, Complex.inverse(degree));

const complexLog = (z, base = Complex.of(10)) =>
  Complex.isZero(base)
    ? Complex.of(NaN)
    : Complex.div(Complex.ln(z), Complex.ln(base));

function realLog(x, base = 10) {
  if (base === 10) return Math.log10(x);
  return base === 0 || base === 1 ? NaN : Math.log(x) / Math.log(base);
}

function exactLog(x, base = Rational.of(10)) {
  const guess = Math.round(
    realLog(Rational.toNumber(x), Rational.toNumber(base)),
  );
  const power = Number.isFinite(guess) && Rational.pow(base, guess);
  return power && Rational.equals(power, x) ? Rational.of(guess) : null;
}

export const POWERS = [
  {
    name: 'exp',
    fades: true,
    real: Math.exp,
    complex: Complex.exp,
    derivative: 'e^x',
  },
  {
    name: 'ln',
    real: Math.log,
    complex: Complex.ln,
    derivative: '\\frac{1}{x}',
    matlab: 'log',
  },
  {
    name: 'log',
    spellings: ['log', 'lg'],
    arity: [1, 2],
    real: realLog,
    complex: complexLog,
    exact: exactLog,
    derivative: '\\frac{1}{x\\ln 10}',
    matlab: 'log10',
  },
  {
    name: 'sqrt',
    real: Math.sqrt,
    complex: Complex.sqrt,
    exact: (x) => Rational.root(x, 2),
    derivative: '\\frac{1}{2\\sqrt{x}}',
  },
  {
    name: 'root',
    spellings: [],
    arity: [2, 2],
    real: (x, degree) => (degree === 0 ? NaN : realPower(x, 1 / degree)),
    complex: complexRoot,
    exact: (x, degree) => Rational.power(x, Rational.inverse(degree)),
    matlab: 'nthroot',
  },
].map((row) => ({...row, breaks: atZero}));

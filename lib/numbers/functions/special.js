import * as Complex from '../complex';
import {atGammaPoles, atWholeNumbers, atZero} from './breaks';

// Stirling's series, B(2k) / (2k (2k - 1)), is good to a double from here on.
const STIRLING_FROM = 12;
const STIRLING = [
  1 / 12,
  -1 / 360,
  1 / 1260,
  -1 / 1680,
  1 / 1188,
  -691 / 360360,
  1 / 156,
];
const ROOT_TWO_PI = Math.sqrt(2 * Math.PI);

const FACTORIALS = [1];
for (let n = 1; n <= 170; n++) FACTORIALS.push(n * FACTORIALS[n - 1]);

export function gamma(x) {
  if (Number.isInteger(x)) return x > 0 ? (FACTORIALS[x - 1] ?? Infinity) : NaN;
  if (x > FACTORIALS.length + 1) return Infinity;
  if (x < 0) return Math.PI / (atWholeNumbers(x) * gamma(1 - x));
  if (x < STIRLING_FROM) return gamma(x + 1) / x;
  const series = STIRLING.reduceRight((sum, term) => sum / (x * x) + term) / x;
  const halfPower = x ** (x / 2 - 0.25);
  return ROOT_TWO_PI * Math.exp(series) * halfPower * Math.exp(-x) * halfPower;
}

export function complexGamma(z) {
  const {ONE, add, sub, mul, div, of, scale} = Complex;
  if (z.re < 0) {
    const sine = Complex.sin(scale(z, Math.PI));
    if (z.im === 0) return of(gamma(z.re));
    return div(of(Math.PI), mul(sine, complexGamma(sub(ONE, z))));
  }
  if (z.re < STIRLING_FROM) return div(complexGamma(add(z, ONE)), z);
  const square = mul(z, z);
  const series = STIRLING.reduceRight(
    (sum, term) => add(div(sum, square), of(term)),
    Complex.ZERO,
  );
  const leading = sub(mul(sub(z, of(0.5)), Complex.ln(z)), z);
  return scale(Complex.exp(add(leading, div(series, z))), ROOT_TWO_PI);
}

// The series whose terms all have one sign, so that nothing cancels.
function erf(x) {
  if (Math.abs(x) > 6) return Math.sign(x);
  let sum = x;
  let term = x;
  for (let odd = 3; Math.abs(term) > 1e-17 * Math.abs(sum); odd += 2) {
    term *= (2 * x * x) / odd;
    sum += term;
  }
  return (2 / Math.sqrt(Math.PI)) * Math.exp(-x * x) * sum;
}

export const SPECIAL = [
  {
    name: 'gamma',
    fades: true,
    spellings: ['Gamma'],
    real: gamma,
    complex: complexGamma,
    breaks: atGammaPoles,
  },
  {
    name: 'erf',
    real: erf,
    derivative: '\\frac{2}{\\sqrt{\\pi}}e^{-x^2}',
    parity: 'odd',
    breaks: atZero,
  },
];

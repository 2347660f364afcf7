import {Rational} from '../../numbers';
import {add, div, mul, productOf} from './arithmetic';
import {call} from './calls';
import {
  E,
  HALF,
  I,
  MINUS_ONE,
  ONE,
  PI,
  equals,
  factorsOf,
  isCall,
  isInteger,
  isOne,
  isRational,
  isZero,
  rational,
  rawPower,
  rawProduct,
} from './form';
import {isRadical, multiplyRadicals} from './radicals';
import {approximate, isNeverNegative, isReal} from './signs';

const POWERS_OF_I = [ONE, I, MINUS_ONE, rawProduct(Rational.MINUS_ONE, [I])];

const isOddRoot = (exponent) =>
  isRational(exponent) && Rational.hasOddDenominator(exponent.value);
const isEvenPower = (exponent) =>
  isRational(exponent) && !Rational.hasOddNumerator(exponent.value);

function powerOfRational(base, exponent) {
  if (!isRational(exponent)) return null;
  const exact = Rational.power(base.value, exponent.value);
  if (exact) return rational(exact);
  if (!Rational.isNegative(base.value)) {
    const power = rawPower(base, exponent);
    return isRadical(power) ? multiplyRadicals([power]) : power;
  }
  const size = pow(rational(Rational.neg(base.value)), exponent);
  if (isOddRoot(exponent))
    return isEvenPower(exponent) ? size : mul(MINUS_ONE, size);
  const turns = rational(Rational.numerator(exponent.value));
  return exponent.value.den === 2 ? mul(pow(I, turns), size) : null;
}

function powerOfE(exponent) {
  const logarithms = factorsOf(exponent).filter((factor) =>
    isCall(factor, 'ln'),
  );
  if (logarithms.length === 1)
    return pow(logarithms[0].args[0], div(exponent, logarithms[0]));
  if (isReal(exponent) || !isRational(div(exponent, mul(I, PI)))) return null;
  const angle = div(exponent, I);
  const cosine = call('cos', angle);
  const isKnown = !factorsOf(cosine).some((factor) => factor.type === 'call');
  return isKnown ? add(cosine, mul(I, call('sin', angle))) : null;
}

function powerOfSymbol(base, exponent) {
  if (equals(base, E)) return powerOfE(exponent);
  if (!equals(base, I) || !isInteger(exponent)) return null;
  return POWERS_OF_I[Rational.mod(exponent.value, Rational.of(4)).num];
}

function powerOfPower({args: [base, inner]}, outer) {
  const merged = (newBase) => pow(newBase, mul(inner, outer));
  if (isInteger(outer)) return merged(base);
  if (!isReal(base) || !isReal(inner)) return null;
  if (isNeverNegative(base)) return merged(base);
  // √(x²) is |x|.
  if (isEvenPower(inner)) return merged(call('abs', base));
  return isRational(inner) && isRational(outer) && !(approximate(base) < 0)
    ? merged(base)
    : null;
}

function powerOfProduct(base, exponent) {
  const raise = (factor) => pow(factor, exponent);
  const {coefficient, args} = base;
  if (isInteger(exponent) || (isOddRoot(exponent) && isReal(base))) {
    return productOf([rational(coefficient), ...args].map(raise));
  }
  if (!isRational(exponent)) return null;
  // √(xy) is not √x √y when both are negative.
  const outside = [
    rational(Rational.abs(coefficient)),
    ...args.filter(isNeverNegative),
  ];
  if (outside.every(isOne)) return null;
  const sign = rational(Rational.of(Rational.sign(coefficient)));
  const inside = mul(
    sign,
    ...args.filter((factor) => !outside.includes(factor)),
  );
  return productOf([...outside, inside].map(raise));
}

const powerOfCall = ({name, args}, exponent) =>
  name === 'abs' && isEvenPower(exponent) && isReal(args[0])
    ? pow(args[0], exponent)
    : null;

// Each gives a simpler form, or null.
const BY_BASE = {
  rational: powerOfRational,
  symbol: powerOfSymbol,
  power: powerOfPower,
  product: powerOfProduct,
  call: powerOfCall,
};

/** A power, using only the laws that hold for negative values too. */
export function pow(base, exponent) {
  if (isZero(exponent) || isOne(base)) return ONE;
  if (isOne(exponent)) return base;
  return BY_BASE[base.type]?.(base, exponent) ?? rawPower(base, exponent);
}

export const sqrt = (form) => pow(form, HALF);

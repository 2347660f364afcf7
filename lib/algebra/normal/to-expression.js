import {build} from '../../latex';
import {Rational} from '../../numbers';
import {
  baseOf,
  coefficientOf,
  exponentOf,
  factorsOf,
  isInteger,
  isOne,
  isRational,
  rational,
} from './form';
import {orderFactors, orderTerms} from './order';

const HIGHEST_ROOT_SIGN = 12;
const MOST_DECIMALS = 12;

const wholeNumber = (whole) => build.number(String(whole));

/** A positive rational as decimal digits, or null if they don't end soon. */
function decimalOf(value) {
  const shifted = Rational.mul(value, Rational.of(10 ** MOST_DECIMALS));
  if (!Rational.isInteger(shifted) || Rational.isInteger(value)) return null;
  const digits = String(shifted.num).padStart(MOST_DECIMALS + 1, '0');
  return build.number(
    `${digits.slice(0, -MOST_DECIMALS)}.${digits.slice(-MOST_DECIMALS).replace(/0+$/, '')}`,
  );
}

function writePower(base, exponent, style) {
  const written = toExpression(base, style);
  if (isOne(exponent)) return written;
  const isRoot =
    isRational(exponent) &&
    exponent.value.num === 1 &&
    exponent.value.den <= HIGHEST_ROOT_SIGN;
  if (!isRoot) return build.pow(written, toExpression(exponent, style));
  const degree = exponent.value.den;
  return degree === 2
    ? build.call('sqrt', written)
    : build.call('root', written, wholeNumber(degree));
}

const isDivisor = (factor) =>
  isRational(exponentOf(factor)) &&
  Rational.isNegative(exponentOf(factor).value);

function writeTerm(term, style) {
  if (isInteger(term)) return build.number(term.key);
  const size = Rational.abs(coefficientOf(term));
  const decimal = style.decimals && decimalOf(size);
  const above = decimal
    ? [decimal]
    : [size.num].filter((part) => part > 1).map(wholeNumber);
  const below =
    decimal || Rational.isInteger(size) ? [] : [wholeNumber(size.den)];
  const factors = orderFactors(factorsOf(term));
  // A number's i stands beside its fraction.
  const isImaginary =
    factors.at(-1)?.key === 'i' &&
    factors.slice(0, -1).map(baseOf).every(isRational);
  const beside =
    isImaginary && below.length > 0 ? [toExpression(factors.pop())] : [];
  factors.forEach((factor) => {
    const exponent = exponentOf(factor);
    if (isDivisor(factor))
      below.push(
        writePower(
          baseOf(factor),
          rational(Rational.neg(exponent.value)),
          style,
        ),
      );
    else above.push(writePower(baseOf(factor), exponent, style));
  });
  const written =
    below.length > 0
      ? build.mul(
          build.div(build.mul(...above), build.mul(...below)),
          ...beside,
        )
      : build.mul(...above);
  return Rational.isNegative(coefficientOf(term))
    ? build.neg(written)
    : written;
}

const WRITERS = {
  rational: writeTerm,
  product: writeTerm,
  power: writeTerm,
  symbol: ({name}) => build.symbol(name),
  sum: ({args}, style) =>
    build.add(
      ...orderTerms(args, style.variable).map((term) =>
        toExpression(term, style),
      ),
    ),
  call: ({name, args}, style) =>
    build.call(name, ...args.map((arg) => toExpression(arg, style))),
  other: ({node}) => node,
};

/**
 * A form as a textbook writes it, with fractions, roots and minus signs. Terms
 * go by falling powers of `variable`; with `decimals`, 1/4 is written 0.25.
 */
export function toExpression(form, style = {}) {
  return WRITERS[form.type](form, style);
}

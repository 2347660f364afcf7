import {Complex, Rational, functionNamed, primeFactors} from '../../numbers';
import {Refusal} from '../../work';
import {add, div, mul, neg, productOf, scale, sub, sumOf} from './arithmetic';
import {expandForm} from './expand';
import {
  E,
  I,
  ONE,
  TWO,
  baseOf,
  equals,
  exponentOf,
  integer,
  isRational,
  leadsWithMinus,
  rational,
  rawCall,
  termsOf,
} from './form';
import {pow, sqrt} from './power';
import {approximate, isNeverNegative, isReal} from './signs';
import {knownAngle, reduceAngle} from './trigonometry';

const TEN = integer(10);

/** Passes a and b to `use` if the form is the number a + bi. */
const onParts = (use) => (form) => {
  const terms = termsOf(expandForm(form));
  const re = sumOf(terms.filter(isReal));
  const im = sumOf(
    terms.filter((term) => !isReal(term)).map((term) => div(term, I)),
  );
  return Number.isNaN(approximate(re) + approximate(im)) ? null : use(re, im);
};

const modulus = onParts((re, im) =>
  sqrt(expandForm(add(pow(re, TWO), pow(im, TWO)))),
);

function absolute(form) {
  if (!isReal(form)) return modulus(form);
  if (isNeverNegative(form)) return form;
  if (isNeverNegative(neg(form))) return neg(form);
  if (form.type !== 'product') return null;
  const sizes = form.args.map((factor) => call('abs', factor));
  return productOf([rational(Rational.abs(form.coefficient)), ...sizes]);
}

/** A positive rational as the highest power that it is: 8 is 2³, and 1/9 is 3⁻². */
function asPower(value) {
  if (!Rational.isSmall(value) || value.num <= 0 || Rational.isOne(value))
    return null;
  const counts = [value.num, value.den]
    .flatMap(primeFactors)
    .map(({count}) => Rational.of(count));
  const degree = counts.reduce(Rational.gcd);
  const exponent = value.num === 1 ? Rational.neg(degree) : degree;
  return {
    base: rational(Rational.power(value, Rational.inverse(exponent))),
    exponent: rational(exponent),
  };
}

/** Any form as `{base, exponent}`, with the smallest base for a rational. */
export const splitPower = (form) =>
  (isRational(form) && asPower(form.value)) || {
    base: baseOf(form),
    exponent: exponentOf(form),
  };

function naturalLog(form) {
  const {base, exponent} = splitPower(form);
  if (equals(base, E) && isReal(exponent)) return exponent;
  const isNumeric =
    isRational(base) && isNeverNegative(base) && isRational(exponent);
  return isNumeric && !equals(base, form)
    ? mul(exponent, call('ln', base))
    : null;
}

function logarithm(form, base) {
  if (base && equals(base, E)) return call('ln', form);
  if (base && equals(base, TEN)) return call('log', form);
  const top = splitPower(form);
  const bottom = splitPower(base ?? TEN);
  const isPowerOfBase =
    equals(top.base, bottom.base) &&
    isReal(form) &&
    (isNeverNegative(top.base) || equals(bottom.exponent, ONE));
  return isPowerOfBase ? div(top.exponent, bottom.exponent) : null;
}

// Each gives a simpler form, or null.
const BY_NAME = {
  sqrt: (form) => sqrt(form),
  root: (form, degree) => pow(form, div(ONE, degree)),
  exp: (form) => pow(E, form),
  ln: naturalLog,
  log: logarithm,
  abs: absolute,
  re: onParts((re) => re),
  im: onParts((re, im) => im),
  conj: onParts((re, im) => sub(re, expandForm(mul(im, I)))),
};

const BY_ANGLE = {
  takes: (name, form) => reduceAngle(name, form),
  gives: (name, form) => knownAngle(name, form),
};

function valueOnRationals(row, values) {
  const exact = row.exact?.(...values);
  if (exact) return rational(exact);
  const numbers = values.map(Rational.toNumber);
  const value = row.real(...numbers);
  const isPlain = values.every(({num, den}) => den === 1 && Math.abs(num) <= 1);
  if (isPlain && Number.isInteger(value)) return integer(value);
  const isPole =
    values.every(({den}) => den === 1) &&
    row.breaks?.(...numbers) === 0 &&
    !Number.isFinite(value) &&
    !Number.isFinite(row.complex?.(...numbers.map((re) => Complex.of(re))).re);
  if (isPole) throw new Refusal('maths.undefined');
  return null;
}

function withoutMinus({name, parity}, form) {
  if (!parity || !leadsWithMinus(form)) return null;
  return scale(
    call(name, neg(form)),
    parity === 'odd' ? Rational.MINUS_ONE : Rational.ONE,
  );
}

/** A function of the table on forms, worked out where its value is exactly known. */
export function call(name, ...args) {
  const row = functionNamed(name);
  const [first] = args;
  if (first.type === 'call' && first.name === row.inverse) return first.args[0];
  return (
    (args.every(isRational)
      ? valueOnRationals(
          row,
          args.map(({value}) => value),
        )
      : null) ??
    BY_NAME[name]?.(...args) ??
    BY_ANGLE[row.angle]?.(name, first) ??
    withoutMinus(row, first) ??
    rawCall(name, args)
  );
}

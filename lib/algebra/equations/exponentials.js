import {Rational, primeFactors} from '../../numbers';
import * as Form from '../normal';
import {everywhere} from '../simplify/identities';
import {asMultiples} from '../simplify/multiples';
import {partsWhere, splitSum, splitTerm} from './parts';

const {E, TWO, add, call, div, mul, neg, pow, sub} = Form;

const ln = (form) => call('ln', form);
const exponentialOf = (form) =>
  Form.productOf(Form.termsOf(Form.expand(form)).map((term) => pow(E, term)));

const NATURAL = {
  log: (value, base = Form.integer(10)) => div(ln(value), ln(base)),
  sinh: (value) => div(sub(pow(E, value), pow(E, neg(value))), TWO),
  cosh: (value) => div(add(pow(E, value), pow(E, neg(value))), TWO),
};

export const inBaseE = everywhere(
  ({type, name, args}) => type === 'call' && NATURAL[name]?.(...args),
);

/** ln 12 as 2 ln 2 + ln 3, so that related bases show as such. */
function lnByPrimes(base) {
  if (!Form.isRational(base) || !Rational.isSmall(base.value)) return ln(base);
  const [above, below] = [base.value.num, base.value.den].map((whole) =>
    Form.sumOf(
      primeFactors(whole).map(({prime, count}) =>
        mul(Form.integer(count), ln(Form.integer(prime))),
      ),
    ),
  );
  return sub(above, below);
}

/** e^(x ln 3 - x ln 2) as (3/2)^x. */
function asOnePower(exponent) {
  const powers = Form.termsOf(exponent).map((term) => pow(E, term));
  const common = asMultiples(powers.map(Form.exponentOf));
  if (!common) return pow(E, exponent);
  return pow(
    Form.productOf(
      powers.map((power, at) =>
        pow(Form.baseOf(power), Form.integer(common.counts[at])),
      ),
    ),
    common.unit,
  );
}

/** A term as constant · e^growth, or null if it isn't one. */
function asExponential(term, name) {
  const split = splitTerm(term, name);
  let {constant} = split;
  let growth = Form.ZERO;
  for (const factor of split.varying) {
    const base = Form.baseOf(factor);
    if (Form.dependsOn(base, name) || Form.approximate(base) <= 0) return null;
    const exponent = splitSum(Form.exponentOf(factor), name);
    constant = mul(constant, pow(base, exponent.constant));
    growth = add(growth, Form.expand(mul(exponent.varying, lnByPrimes(base))));
  }
  return {constant, growth};
}

/** 4^x + 6^x = 9^x is a polynomial in (3/2)^x. */
export function inOneExponential(form, name, letter) {
  const terms = Form.termsOf(form).map((term) => asExponential(term, name));
  const common =
    !terms.includes(null) &&
    asMultiples(terms.map(({growth}) => sub(growth, terms[0].growth)));
  if (!common) return null;
  const lowest = Math.min(...common.counts);
  return {
    outer: Form.sumOf(
      terms.map(({constant}, at) =>
        mul(constant, pow(letter, Form.integer(common.counts[at] - lowest))),
      ),
    ),
    inner: asOnePower(common.unit),
  };
}

/** ln a + 2 ln b = c is ab² = e^c. */
export function withoutLogarithms(form, name) {
  const sum = splitSum(form, name);
  const terms = Form.termsOf(sum.varying).map((term) => splitTerm(term, name));
  const common =
    terms.every(
      ({varying}) => varying.length === 1 && Form.isCall(varying[0], 'ln'),
    ) && asMultiples(terms.map(({constant}) => constant));
  if (!common) return null;
  const powers = terms.map(({varying}, at) =>
    pow(varying[0].args[0], Form.integer(common.counts[at])),
  );
  return sub(
    Form.productOf(powers),
    exponentialOf(div(neg(sum.constant), common.unit)),
  );
}

/** ln|term|, factor by factor. */
function lnOfSize(term, name) {
  const {constant, varying} = splitTerm(term, name);
  return add(
    ln(call('abs', constant)),
    ...varying.map((factor) =>
      mul(Form.exponentOf(factor), ln(call('abs', Form.baseOf(factor)))),
    ),
  );
}

/** ln A - ln B for a form A - B of two exponentials, which has the same zeros and doesn't overflow. Or null. */
export function gapOfLogarithms(form, name) {
  const terms = Form.termsOf(form);
  const [first, second] = terms.map(
    (term) => asExponential(term, name)?.constant,
  );
  const areOpposed =
    terms.length === 2 &&
    first &&
    second &&
    Form.isNeverNegative(neg(div(first, second)));
  return areOpposed ? sub(...terms.map((term) => lnOfSize(term, name))) : null;
}

/** Beside ln x, where x is positive, ln 4x² is ln 4 + 2 ln x. */
export function withLogarithmsApart(form, name) {
  const unknown = Form.symbol(name);
  if (
    partsWhere(form, name, (part) => Form.equals(part, ln(unknown))).length ===
    0
  )
    return null;
  const isPowerOfUnknown = (term) => {
    const {varying} = splitTerm(term, name);
    return (
      varying.length === 1 && Form.equals(Form.baseOf(varying[0]), unknown)
    );
  };
  const apart = everywhere(
    (part) =>
      Form.isCall(part, 'ln') &&
      isPowerOfUnknown(part.args[0]) &&
      lnOfSize(part.args[0], name),
  );
  return Form.replace(apart(form), call('abs', unknown), unknown);
}

/** With the unknown in a base and in its exponent, A = B gives ln|A| = ln|B|, or a base that is zero. */
export function byLogarithms(form, name) {
  const terms = Form.termsOf(form);
  const factors = terms.flatMap((term) => splitTerm(term, name).varying);
  const isTower = ({type, args}) =>
    type === 'power' && args.every((arg) => Form.dependsOn(arg, name));
  if (terms.length !== 2 || !factors.some(isTower)) return null;
  return mul(
    sub(...terms.map((term) => lnOfSize(term, name))),
    ...factors.map(Form.baseOf),
  );
}

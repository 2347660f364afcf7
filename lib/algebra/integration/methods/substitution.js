import * as Form from '../../normal';
import {commonUnit} from '../../simplify/multiples';
import {
  U,
  X,
  compose,
  derivativeOf,
  distribute,
  isExponential,
  isRoot,
  partsOf,
  raised,
  rewriteParts,
  slopeOf,
  varies,
  firstResult,
  splitConstant,
} from '../forms';

const {ONE, add, call, div, mul, pow, sub} = Form;

/** Integrates a form in U, if no x is left in it, and puts `inner` in for U. */
export function substituted(inU, inner, integrate) {
  const integral = !varies(inU) && integrate(Form.replace(inU, U, X));
  return integral ? compose(integral, inner) : null;
}

export const withPositiveU = (form) => Form.replace(form, call('abs', U), U);

/** A quotient in which brackets that are multiples of each other cancel. */
function cancelling(top, bottom) {
  const brackets = Form.factorsOf(top)
    .map(Form.baseOf)
    .filter(({type}) => type === 'sum');
  const asMultiple = (sum) =>
    firstResult(
      brackets.filter(({args}) => args.length === sum.args.length),
      (bracket) =>
        firstResult(bracket.args, (term) => {
          const ratio = div(sum.args[0], term);
          return (
            Form.equals(distribute(ratio, bracket), sum) && [ratio, bracket]
          );
        }),
    );
  const factors = Form.factorsOf(bottom).flatMap(
    (factor) => (factor.type === 'sum' && asMultiple(factor)) || factor,
  );
  return mul(
    top,
    ...[Form.rational(Form.coefficientOf(bottom)), ...factors].map((factor) =>
      raised(factor, -1),
    ),
  );
}

/** f(g(x)) g'(x), for each g that stands inside the integrand. */
export function byInnerFunction(integrand, integrate) {
  const isCandidate = (part) => part !== integrand && part.args && varies(part);
  return firstResult(partsOf(integrand, isCandidate), (inner) => {
    const slope = derivativeOf(inner);
    if (Form.isZero(slope)) return null;
    const outer = Form.replace(cancelling(integrand, slope), inner, U);
    return substituted(outer, inner, integrate);
  });
}

const isPowerOfX = (part) => Form.equals(Form.baseOf(part), X);

/** u = xⁿ, where x times the integrand holds only powers of xⁿ. */
export function byPowerOfVariable(integrand, integrate) {
  const timesX = distribute(X, integrand);

  const exponentsIn = (part) =>
    isPowerOfX(part)
      ? [Form.exponentOf(part)]
      : (part.args ?? []).flatMap(exponentsIn);
  const exponents = exponentsIn(timesX);
  const common =
    exponents.length > 0 && !exponents.some(varies) && commonUnit(exponents);
  if (!common) return null;
  const unit = Form.leadsWithMinus(common) ? Form.neg(common) : common;
  if (Form.isOne(unit)) return null;
  const inner = pow(X, unit);
  const inU = rewriteParts(
    timesX,
    (part) => isPowerOfX(part) && pow(U, div(Form.exponentOf(part), unit)),
  );
  const outer = div(inU, mul(unit, U));
  return substituted(
    Form.isNeverNegative(inner) ? withPositiveU(outer) : outer,
    inner,
    integrate,
  );
}

/** u = aˣ, where every exponential is a whole power of that one. */
export function byExponential(integrand, integrate) {
  const linearPartOf = ({args}) =>
    Form.sumOf(Form.termsOf(Form.expand(args[1])).filter(slopeOf));
  const rateOf = (power) =>
    mul(derivativeOf(linearPartOf(power)), call('ln', power.args[0]));
  const grows = (part) => isExponential(part) && varies(linearPartOf(part));
  const powers = partsOf(integrand, grows);
  const first =
    powers.find((power) => !Form.leadsWithMinus(rateOf(power))) ?? powers[0];
  const rate = first && commonUnit([first, ...powers].map(rateOf));
  if (!rate) return null;
  const inU = (form) =>
    rewriteParts(
      form,
      (part) =>
        grows(part) &&
        mul(
          pow(U, div(rateOf(part), rate)),
          pow(
            part.args[0],
            inU(sub(Form.expand(part.args[1]), linearPartOf(part))),
          ),
        ),
    );
  const [base] = first.args;
  const inner = pow(base, div(mul(rate, X), call('ln', base)));
  return substituted(
    withPositiveU(div(inU(integrand), mul(rate, U))),
    inner,
    integrate,
  );
}

/** Chebyshev's u = (a + bxⁿ)^(1/q) / x^(n/q), for xᵐ(a + bxⁿ)^(p/q) where (m + 1)/n + p/q is whole. */
export function byBinomial(integrand, integrate) {
  const root = Form.factorsOf(integrand).find(
    (factor) => isRoot(factor) && factor.args[0].type === 'sum',
  );
  if (!root) return null;
  const [binomial, exponent] = root.args;
  const term = Form.sumOf(binomial.args.filter(varies));
  const {constant: b, rest: inside} = splitConstant(term);
  const outside = div(mul(X, integrand), root);
  if (![inside, outside].every(isPowerOfX)) return null;
  const step = Form.exponentOf(inside);
  const count = add(div(Form.exponentOf(outside), step), exponent);
  if (!Form.isInteger(count)) return null;
  const degree = Form.integer(exponent.value.den);
  const gap = sub(pow(U, degree), b);
  const outer = mul(
    pow(div(sub(binomial, term), gap), count),
    pow(U, sub(mul(degree, add(exponent, ONE)), ONE)),
    div(Form.neg(degree), step),
    raised(gap, -1),
  );
  const inner = div(pow(binomial, div(ONE, degree)), pow(X, div(step, degree)));
  return substituted(outer, inner, integrate);
}

import {Rational} from '../../../numbers';
import * as Form from '../../normal';
import {
  U,
  X,
  commonUnit,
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
  wholeExponentOf,
} from '../forms';
import {productOfPoles, ratioOf} from '../rational/ratio';

const {ONE, ZERO, call, div, mul, pow, sub} = Form;

// Past this power a bracket reads better than its expansion.
const HIGHEST_EXPANDED_POWER = 3;

/** Integrates a form in U, if no x is left in it, and puts `inner` in for U. */
function substituted(inU, inner, integrate) {
  const integral = !varies(inU) && integrate(Form.replace(inU, U, X));
  return integral ? compose(integral, inner) : null;
}

function firstResult(candidates, attempt) {
  for (const candidate of candidates) {
    const result = attempt(candidate);
    if (result) return result;
  }
  return null;
}

const withPositiveU = (form) => Form.replace(form, call('abs', U), U);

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

/** u = xⁿ, where x times the integrand holds only powers of xⁿ. */
export function byPowerOfVariable(integrand, integrate) {
  const timesX = distribute(X, integrand);
  const isPowerOfX = (part) => Form.equals(Form.baseOf(part), X);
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

/** The x at which (ax + b)/(cx + d) has the given value, and null for any other form. */
function inverted(form, value) {
  const ratio = ratioOf(form);
  const bottom = ratio && productOfPoles(ratio.poles);
  if (!ratio || Math.max(ratio.top.length, bottom.length) !== 2) return null;
  const [[b, a = ZERO], [d, c = ZERO]] = [ratio.top, bottom];
  return div(sub(mul(d, value), b), sub(a, mul(c, value)));
}

/** The integrand in U, with x = `inverse`. `shortcut` writes the parts that are plain in U. */
function changedVariable(integrand, inverse, shortcut) {
  const inU = rewriteParts(integrand, (part) =>
    Form.equals(part, X) ? inverse : shortcut(part),
  );
  return mul(inU, Form.differentiate(inverse, U.name));
}

/** u = ax + b, for a polynomial times a high or fractional power of it. */
export function byShift(integrand, integrate) {
  const [power, another] = Form.factorsOf(integrand).filter((factor) => {
    const count = wholeExponentOf(factor);
    return !(
      count > 0 &&
      (count <= HIGHEST_EXPANDED_POWER || Form.equals(factor.args[0], X))
    );
  });
  const inner = power && !another && power.args[0];
  if (
    inner?.type !== 'sum' ||
    !slopeOf(inner) ||
    ratioOf(div(integrand, power))?.poles.length !== 0 ||
    wholeExponentOf(power) < 0
  )
    return null;
  const outer = changedVariable(
    integrand,
    inverted(inner, U),
    (part) => Form.equals(part, inner) && U,
  );
  return substituted(Form.expand(outer), inner, integrate);
}

/** u = the nth root of ax + b, or of (ax + b)/(cx + d). */
export function byRoot(integrand, integrate) {
  const roots = partsOf(integrand, (part) => isRoot(part) && varies(part));
  return firstResult(roots, ({args: [radicand]}) => {
    const isItsPower = (part) => Form.equals(Form.baseOf(part), radicand);
    const unit = roots
      .filter(isItsPower)
      .map(({args}) => args[1].value)
      .reduce(Rational.gcd, Rational.ONE);
    const degree = Form.rational(Rational.inverse(unit));
    const inverse = inverted(radicand, pow(U, degree));
    if (!inverse) return null;
    const outer = changedVariable(
      integrand,
      inverse,
      (part) => isItsPower(part) && pow(U, mul(Form.exponentOf(part), degree)),
    );
    return substituted(
      Rational.hasOddDenominator(unit) ? outer : withPositiveU(outer),
      pow(radicand, Form.rational(unit)),
      integrate,
    );
  });
}

// With u = name(t): the function that undoes it, and a radicand whose positive
// root is a plain function of u.
const INVERSE_FUNCTIONS = {
  ln: {undo: 'exp'},
  arcsin: {undo: 'sin', squareSign: -1, root: 'cos'},
  arccos: {undo: 'cos', squareSign: -1, root: 'sin'},
  arctan: {undo: 'tan', squareSign: 1, root: 'sec'},
  arsinh: {undo: 'sinh', squareSign: 1, root: 'cosh'},
};

/** u = ln t or u = arcsin t and the like, where t is linear. */
export function byInverseFunction(integrand, integrate) {
  const isCandidate = ({type, name, args}) =>
    type === 'call' &&
    Object.hasOwn(INVERSE_FUNCTIONS, name) &&
    slopeOf(args[0]);
  return firstResult(partsOf(integrand, isCandidate), (inner) => {
    const {undo, squareSign, root} = INVERSE_FUNCTIONS[inner.name];
    const [line] = inner.args;
    const radicand =
      root &&
      Form.expand(Form.add(ONE, mul(Form.integer(squareSign), line, line)));
    const outer = changedVariable(
      integrand,
      inverted(line, call(undo, U)),
      (part) => {
        if (Form.equals(part, inner)) return U;
        return (
          root &&
          Form.equals(Form.baseOf(part), radicand) &&
          pow(call(root, U), mul(Form.TWO, Form.exponentOf(part)))
        );
      },
    );
    return substituted(outer, inner, integrate);
  });
}

import {Rational} from '../../../numbers';
import * as Form from '../../normal';
import {
  U,
  X,
  firstResult,
  isRoot,
  partsOf,
  rewriteParts,
  slopeOf,
  varies,
  wholeExponentOf,
} from '../forms';
import {productOfPoles, ratioOf} from '../rational/ratio';
import {substituted, withPositiveU} from './substitution';

// Substitutions that are solved for x, so that no du need stand in the integrand.

const {ONE, ZERO, call, div, mul, pow, sub} = Form;

// Past this power a bracket reads better than its expansion.
const HIGHEST_EXPANDED_POWER = 3;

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

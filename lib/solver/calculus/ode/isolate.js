import {
  Form,
  Polynomial,
  asFraction,
  distribute,
  isTypicallyNegative,
} from '../../../algebra';
import {Rational} from '../../../numbers';

const {MINUS_ONE, ONE, TWO, ZERO, add, call, div, mul, neg, pow, sub} = Form;

const UNDONE_BY = {ln: 'exp', arctan: 'tan', sinh: 'arsinh', tanh: 'artanh'};

/** A term as its `fixed` factors, and those `moving` with a symbol. */
export function splitFactors(term, {name}) {
  const moving = Form.productOf(
    Form.factorsOf(term).filter((factor) => Form.dependsOn(factor, name)),
  );
  return {fixed: div(term, moving), moving};
}

// Each step takes left = right nearer to y = …, or gives nothing. `signOf` tells
// the sign of a form at the initial point; without one, a square isn't undone.
const STEPS = [
  function moveTerms({left, right}, y) {
    const fixed = Form.sumOf(
      Form.termsOf(left).filter((term) => !Form.dependsOn(term, y.name)),
    );
    return (
      !Form.isZero(fixed) && {left: sub(left, fixed), right: sub(right, fixed)}
    );
  },
  function moveFactors({left, right}, y) {
    const {fixed, moving} = splitFactors(left, y);
    return (
      !Form.isOne(fixed) && {
        left: moving,
        right: distribute(pow(fixed, MINUS_ONE), right),
      }
    );
  },
  function undoFunction({left, right}) {
    const inverse = left.type === 'call' && UNDONE_BY[left.name];
    return inverse && {left: left.args[0], right: call(inverse, right)};
  },
  function undoPower({left, right}, y, signOf) {
    if (left.type !== 'power') return null;
    const [base, exponent] = left.args;
    if (!Form.dependsOn(base, y.name))
      return {left: exponent, right: div(call('ln', right), call('ln', base))};
    if (!Form.isRational(exponent)) return null;
    const root = pow(right, div(ONE, exponent));
    // Squaring √y = g would add the stretches where g is negative.
    if (!Rational.hasOddDenominator(exponent.value))
      return signOf && {left: base, right: root};
    if (Rational.hasOddNumerator(exponent.value))
      return {left: base, right: root};
    return signOf?.(base) && {left: base, right: mul(signOf(base), root)};
  },
  function undoFraction({left, right}, y, signOf) {
    const [top, bottom] = Object.values(asFraction(left)).map((part) =>
      Polynomial.coefficientsIn(part, y.name),
    );
    if (!top || !bottom) return null;
    if (Math.max(top.length, bottom.length) === 2) {
      const [[b, a = ZERO], [d, c = ZERO]] = [top, bottom];
      return {
        left: y,
        right: div(sub(mul(d, right), b), sub(a, mul(c, right))),
      };
    }
    if (top.length !== 3 || bottom.length !== 1 || !signOf) return null;
    const [c, b, a] = top;
    const shift = div(b, mul(TWO, a));
    const square = pow(add(y, shift), TWO);
    return (
      !Form.equals(square, left) && {
        left: square,
        right: add(div(add(mul(right, bottom[0]), neg(c)), a), pow(shift, TWO)),
      }
    );
  },
];

/**
 * An equation `{left, right}` with y only on the left, solved for y as far as that has one answer.
 * Where the initial value picks a sign, what is taken to be positive joins `assumed`.
 */
export function isolate(equation, y, initialValue, assumed = []) {
  if (Form.equals(equation.left, y)) return equation;
  function signOf(form) {
    const value = Form.replace(form, y, initialValue);
    if (Form.isZero(value)) return null;
    const sign = isTypicallyNegative(value) ? MINUS_ONE : ONE;
    assumed.push(mul(sign, value));
    return sign;
  }
  for (const step of STEPS) {
    const next = step(equation, y, initialValue && signOf);
    if (next) return isolate(next, y, initialValue, assumed);
  }
  return equation;
}

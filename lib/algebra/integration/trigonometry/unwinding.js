import * as Form from '../../normal';
import {asOneFraction} from '../../simplify/fractions';
import {X, compose, logOfSize, partsOf, raised, rewriteParts} from '../forms';
import {withoutBars} from '../rational/coefficients';
import * as Dense from '../rational/dense';
import {polynomialOf} from '../rational/ratio';
import {isTypicallyNegative} from '../samples';

// After u = tan θ, an answer would jump or have a gap at each pole of the tangent.

const {ONE, TWO, add, call, div, mul, neg, sub} = Form;

/** Constants scaled alike, so that whichever one makes them shortest is whole. */
const plainestMultiple = (constants) =>
  constants
    .filter((constant) => !Form.isZero(constant))
    .map((constant) => Dense.primitive([...constants, constant]).slice(0, -1))
    .reduce((a, b) => (Dense.keyOf(a).length < Dense.keyOf(b).length ? a : b));

/** arctan(slope·tan θ + offset), up to a constant on each branch that makes it continuous. */
function continuousArctangent([offset, slope], angle) {
  if (isTypicallyNegative(slope))
    return neg(continuousArctangent([neg(offset), neg(slope)], angle));
  const [across, along, level] = plainestMultiple(
    [
      mul(TWO, offset, slope),
      sub(add(ONE, raised(offset, 2)), raised(slope, 2)),
      add(raised(add(ONE, slope), 2), raised(offset, 2)),
    ].map(asOneFraction),
  );
  const [sine, cosine] = ['sin', 'cos'].map((name) =>
    call(name, mul(TWO, angle)),
  );
  const ripple = div(
    sub(mul(across, cosine), mul(along, sine)),
    add(level, mul(along, cosine), mul(across, sine)),
  );
  return add(angle, call('arctan', ripple));
}

/** ln|P(tan θ)| with the cosines cleared from under P. */
function clearedLogarithm(polynomial, angle) {
  const degree = polynomial.length - 1;
  const [sine, cosine] = ['sin', 'cos'].map((name) => call(name, angle));
  const cleared = Form.sumOf(
    polynomial.map((entry, at) =>
      mul(entry, raised(sine, at), raised(cosine, degree - at)),
    ),
  );
  const isOne = Form.equals(cleared, add(raised(sine, 2), raised(cosine, 2)));
  return sub(
    logOfSize(isOne ? ONE : cleared),
    mul(Form.integer(degree), logOfSize(cosine)),
  );
}

/** Puts tan θ in for x. */
export function atTangent(integral, angle) {
  const tangent = call('tan', angle);
  const secantSquared = call('ln', add(ONE, raised(X, 2)));
  const clearsLogarithms =
    partsOf(integral, (part) => Form.equals(part, secantSquared)).length > 0;
  const unwound = (factor) => {
    const polynomial =
      factor.type === 'call' && polynomialOf(withoutBars(factor.args[0]));
    if (factor.name === 'arctan' && polynomial?.length === 2)
      return continuousArctangent(polynomial, angle);
    if (factor.name === 'ln' && polynomial && clearsLogarithms)
      return clearedLogarithm(polynomial, angle);
    return compose(factor, tangent);
  };
  return rewriteParts(
    integral,
    (part) => part.type !== 'sum' && part.type !== 'product' && unwound(part),
  );
}

import {finish} from '../../../work';
import * as Form from '../../normal';
import {logOfSize, raised} from '../forms';
import {
  discriminantOf,
  eitherRoot,
  over,
  times,
} from '../rational/coefficients';
import * as Dense from '../rational/dense';
import {ratioOf} from '../rational/ratio';
import {reducePoles, withSplitPoles} from '../rational/reduction';
import {isTypicallyNegative} from '../samples';

/** A polynomial times other factors, with its content drawn out. */
export function polynomialTimes(polynomial, ...factors) {
  if (polynomial.length === 0) return Form.ZERO;
  const primitive = Dense.primitive(polynomial);
  return Form.mul(
    over(polynomial.at(-1), primitive.at(-1)),
    Dense.toForm(primitive),
    ...factors,
  );
}

/** The integral of a constant over a quadratic. */
function overQuadratic(constant, quadratic) {
  const discriminant = discriminantOf(quadratic);
  const slope = Dense.derivative(quadratic);
  if (isTypicallyNegative(discriminant)) {
    const root = eitherRoot(Form.neg(discriminant));
    const angle = Form.call('arctan', polynomialTimes(slope, raised(root, -1)));
    return Form.mul(over(times(Form.TWO, constant), root), angle);
  }
  const root = eitherRoot(discriminant);
  const [first, second] = [Dense.sub, Dense.add].map((shift) =>
    Form.mul(
      over(constant, root),
      logOfSize(Dense.toForm(Dense.primitive(shift(slope, [root])))),
    ),
  );
  return Form.sub(first, second);
}

function partialFraction({top, factor}) {
  const {quotient, remainder} = Dense.divide(top, Dense.derivative(factor));
  const isQuadratic = factor.length === 3;
  if (remainder.length > 0 && !isQuadratic) return null;
  const bottom = Dense.toForm(factor);
  const isPositive =
    isQuadratic &&
    Form.isRational(factor[2]) &&
    Form.isNeverNegative(Form.neg(discriminantOf(factor)));
  return Form.add(
    Form.mul(
      Dense.toForm(quotient),
      isPositive ? Form.call('ln', bottom) : logOfSize(bottom),
    ),
    ...remainder.map((constant) => overQuadratic(constant, factor)),
  );
}

const integralOfPolynomial = (polynomial) =>
  Dense.toForm([
    Form.ZERO,
    ...polynomial.map((entry, degree) => over(entry, Form.integer(degree + 1))),
  ]);

export function* partialFractionsWork(integrand) {
  const ratio = ratioOf(integrand);
  if (!ratio) return null;
  const {integrated, polynomial, fractions} = yield* reducePoles(
    withSplitPoles(ratio),
  );
  yield;
  const logarithms = fractions.map(partialFraction);
  if (logarithms.includes(null)) return null;
  return Form.add(
    integralOfPolynomial(polynomial),
    ...integrated.map(({top, factor, power}) =>
      polynomialTimes(top, raised(Dense.toForm(factor), -power)),
    ),
    ...logarithms,
  );
}

export const byPartialFractions = (integrand) =>
  finish(partialFractionsWork(integrand));

import {finish} from '../../../work';
import * as Form from '../../normal';
import {asFraction, asOneFraction} from '../../simplify/fractions';
import {
  U,
  X,
  compose,
  distribute,
  isRoot,
  logOfSize,
  partsOf,
  raised,
  rewriteParts,
  varies,
} from '../forms';
import {
  discriminantOf,
  eitherRoot,
  over,
  times,
} from '../rational/coefficients';
import * as Dense from '../rational/dense';
import {polynomialOf, ratioOf} from '../rational/ratio';
import {reducePoles, withSplitPoles} from '../rational/reduction';
import {isTypicallyNegative} from '../samples';
import {byPartialFractions, polynomialTimes} from './rational';

// Rational functions of x and √Q, for a quadratic Q. These are the answers that
// trigonometric substitutions give, in forms that hold for negative x too.

const {TWO, add, call, div, mul, neg, sub} = Form;

/** The integral of 1/√Q. */
function overRoot({quadratic, root}) {
  const leading = quadratic[2];
  const discriminant = discriminantOf(quadratic);
  const slope = Dense.derivative(quadratic);
  if (isTypicallyNegative(leading)) {
    const sine = polynomialTimes(
      slope,
      neg(raised(Form.sqrt(discriminant), -1)),
    );
    return div(call('arcsin', sine), Form.sqrt(neg(leading)));
  }
  const size = eitherRoot(leading);
  const inner = add(Dense.toForm(Dense.shrink(slope, mul(TWO, size))), root);
  return div(
    Form.isNeverNegative(neg(discriminant))
      ? call('ln', inner)
      : logOfSize(inner),
    size,
  );
}

function overLinearAndRoot({top, factor}, {quadratic, root}) {
  const pole = neg(over(factor[0], factor[1]));
  const [height, slope] = [quadratic, Dense.derivative(quadratic)].map(
    (polynomial) => asOneFraction(Dense.toForm(polynomial, pole)),
  );
  const isBelow = isTypicallyNegative(height);
  const size = eitherRoot(isBelow ? neg(height) : height);
  const weight = over(top[0], times(factor[1], size));
  const line = Form.expand(
    div(add(height, mul(Form.HALF, slope, sub(X, pole))), size),
  );
  if (!isBelow)
    return distribute(
      weight,
      sub(logOfSize(Dense.toForm(factor)), logOfSize(add(line, root))),
    );
  return mul(
    weight,
    call('arctan', Form.isZero(slope) ? div(root, size) : div(line, root)),
  );
}

/** For a pole with the axis of Q, at t = 0: the odd part takes u = √Q, the even part u = t/√Q. */
function overQuadraticAndRoot({top, factor}, {quadratic, root}) {
  const [axis, otherAxis] = [quadratic, factor].map(([, b, a]) =>
    over(neg(b), times(TWO, a)),
  );
  if (!Form.equals(axis, otherAxis)) return null;
  const [even, poleHeight, height] = [top, factor, quadratic].map(
    (polynomial) => asOneFraction(Dense.toForm(polynomial, axis)),
  );
  const cross = sub(mul(factor[2], height), mul(quadratic[2], poleHeight));
  const part = (weight, constant, square, inner) =>
    compose(
      byPartialFractions(
        div(weight, Dense.toForm([constant, Form.ZERO, square])),
      ),
      inner,
    );
  return add(
    part(top[1] ?? Form.ZERO, neg(cross), factor[2], root),
    part(even, poleHeight, cross, div(sub(X, axis), root)),
  );
}

const BY_POLE_DEGREE = {1: overLinearAndRoot, 2: overQuadraticAndRoot};

function ratioOverRoot(ratio, radical) {
  const {quadratic, root} = radical;
  const vanishesWithRoot = ({factor}) => Dense.divides(factor, quadratic);
  const isRadicand = (pole) =>
    pole.factor.length === 3 && vanishesWithRoot(pole);
  const withRadicand = withSplitPoles(ratio, ratio.poles.find(isRadicand));
  const isCoprime = withRadicand.poles.filter(vanishesWithRoot).length < 2;
  const {integrated, polynomial, fractions} = finish(
    reducePoles(isCoprime ? withRadicand : withSplitPoles(ratio), quadratic),
  );
  const atPoles = fractions.map((fraction) =>
    BY_POLE_DEGREE[fraction.factor.length - 1]?.(fraction, radical),
  );
  if (!atPoles.every(Boolean)) return null;
  const halfSlope = Dense.scale(Dense.derivative(quadratic), Form.HALF);
  const {source, remainder} = Dense.preimage(
    polynomial,
    (part) =>
      Dense.add(
        Dense.mul(Dense.derivative(part), quadratic),
        Dense.mul(part, halfSlope),
      ),
    1,
  );
  const algebraic = ({top, factor, power}) =>
    isRadicand({factor})
      ? polynomialTimes(
          top,
          raised(over(quadratic[2], factor[2]), power),
          raised(root, 1 - 2 * power),
        )
      : polynomialTimes(top, root, raised(Dense.toForm(factor), -power));
  return add(
    ...integrated.map(algebraic),
    ...atPoles,
    polynomialTimes(source, root),
    ...remainder.map((constant) => mul(constant, overRoot(radical))),
  );
}

/** A function of x and U = √Q as `plain` + `timesRoot`/√Q, by the denominator's conjugate. */
function splitAtRoot(form, root) {
  const conjugate = (part) => Form.replace(part, U, neg(U));
  const written = (part) => Form.replace(Form.expand(part), U, root);
  const {top, bottom} = asFraction(form);
  const above = Form.expand(mul(top, conjugate(bottom)));
  const below = written(mul(TWO, bottom, conjugate(bottom)));
  return {
    plain: div(written(add(above, conjugate(above))), below),
    timesRoot: div(written(mul(U, sub(above, conjugate(above)))), below),
  };
}

export function byQuadraticRoot(integrand) {
  const roots = partsOf(integrand, (part) => isRoot(part) && varies(part));
  const radicand = roots[0]?.args[0];
  const isItsRoot = (part) =>
    isRoot(part) &&
    Form.equals(part.args[0], radicand) &&
    part.args[1].value.den === 2;
  const quadratic =
    radicand && roots.every(isItsRoot) && polynomialOf(radicand);
  if (quadratic?.length !== 3 || Form.isZero(discriminantOf(quadratic)))
    return null;
  const root = Form.sqrt(radicand);
  const simple = ratioOf(mul(integrand, root));
  if (simple) return ratioOverRoot(simple, {quadratic, root});
  const {plain, timesRoot} = splitAtRoot(
    rewriteParts(
      integrand,
      (part) => isItsRoot(part) && raised(U, part.args[1].value.num),
    ),
    root,
  );
  const ratio = ratioOf(timesRoot);
  const parts = [
    ratio && ratioOverRoot(ratio, {quadratic, root}),
    byPartialFractions(plain),
  ];
  return parts.every(Boolean) ? Form.sumOf(parts) : null;
}

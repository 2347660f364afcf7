import {
  Form,
  Polynomial,
  asFraction,
  finestFactors,
  sampled,
  unlessRefused,
} from '../../../algebra';
import {build} from '../../../latex';

const HEIGHTS = Array.from({length: 81}, (_, at) => Math.sinh((at - 40) / 5));

function mayVanish(form, y) {
  const values = HEIGHTS.map(sampled(form, [y.name]));
  return (
    values.some((value) => value <= 0) && values.some((value) => value >= 0)
  );
}

/** Where a form is zero, as pairs of sides: y and its value where that can be written. */
function zerosOf(form, y) {
  const coefficients = Polynomial.coefficientsIn(form, y.name);
  if (Form.isCall(form, 'ln'))
    return zerosOf(Form.sub(form.args[0], Form.ONE), y);
  if (Form.isCall(form, 'abs')) return zerosOf(form.args[0], y);
  if (!coefficients) return mayVanish(form, y) ? [[form, Form.ZERO]] : [];
  return finestFactors(coefficients).flatMap((factor) => {
    if (factor.length === 2) return [[y, Form.neg(Form.div(...factor))]];
    const rest = Polynomial.fromCoefficients(factor, y);
    return mayVanish(rest, y) ? [[rest, Form.ZERO]] : [];
  });
}

/** Equations for the constant solutions that separating divided away, and that no constant gives. */
export function lostSolutions({divisor, general, constants}, y, style) {
  const isDefined = ([left, value]) =>
    left !== y || unlessRefused(() => Form.replace(divisor, y, value));
  const isCovered = ([left, value]) =>
    left === y &&
    Form.isZero(Form.replace(general.right, constants[0], Form.ZERO)) &&
    unlessRefused(() => Form.isZero(Form.replace(general.left, y, value)));
  return Form.factorsOf(divisor)
    .filter((factor) => !Form.leadsWithMinus(Form.exponentOf(factor)))
    .map((factor) => asFraction(Form.baseOf(factor)).top)
    .filter((base) => Form.dependsOn(base, y.name))
    .flatMap((base) => zerosOf(base, y))
    .filter((zero) => isDefined(zero) && !isCovered(zero))
    .map((sides) =>
      build.equation(...sides.map((side) => Form.toExpression(side, style))),
    );
}

import {Form, Polynomial, partsOf, simplifyForm} from '../../algebra';
import {build} from '../../latex';
import {Rational} from '../../numbers';

const PART = Form.symbol('text:part');
const ZERO = build.number(0);
const PI = build.symbol('pi');
const RIGHT_ANGLE = build.div(PI, build.number(2));

function notNegative(form) {
  const signed = Form.factorsOf(form).filter(
    (factor) => !Form.isNeverNegative(factor),
  );
  return build.relation(
    [Rational.isNegative(Form.coefficientOf(form)) ? '<=' : '>='],
    [Form.toExpression(Form.productOf(signed)), ZERO],
  );
}

const between = (low, sign, high) => (form) =>
  build.relation([sign, sign], [low, Form.toExpression(form), high]);

const RANGES = {
  abs: notNegative,
  arcosh: notNegative,
  arcsin: between(build.neg(RIGHT_ANGLE), '<=', RIGHT_ANGLE),
  arctan: between(build.neg(RIGHT_ANGLE), '<', RIGHT_ANGLE),
  arccos: between(ZERO, '<=', PI),
};

/** For a part that can't take every value, what says that a form is one that it can. */
function rangeOf(part) {
  if (part.type === 'call') return RANGES[part.name];
  const exponent = Form.exponentOf(part);
  return (
    Form.isRational(exponent) &&
    !Rational.hasOddDenominator(exponent.value) &&
    notNegative
  );
}

/**
 * What must also hold for roots that depend on other letters: a ≥ 0 for √x = a.
 * Where no one range says it, that is the equation itself.
 */
export function provisoOf(equation, name) {
  const gap = Form.from(build.sub(...equation.args));
  const parts = partsOf(
    gap,
    (part) => rangeOf(part) && Form.dependsOn(part, name),
  );
  const coefficients =
    parts.length === 1 &&
    Polynomial.coefficientsIn(Form.replace(gap, parts[0], PART), PART.name);
  if (coefficients?.length !== 2) return equation;
  return rangeOf(parts[0])(simplifyForm(Form.neg(Form.div(...coefficients))));
}

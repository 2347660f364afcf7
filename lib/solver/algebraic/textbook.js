import {Form, simplifyForm} from '../../algebra';
import {build, substitute} from '../../latex';
import {Rational} from '../../numbers';

// Arrangements of a form that a textbook prefers to the normal one.

const HIGHEST_JOINED_ROOT = 4;
const RADICAND = Form.symbol('text:radicand');

const isDivisor = (factor) =>
  Form.leadsWithMinus(Form.exponentOf(factor)) &&
  Form.isInteger(Form.exponentOf(factor));
const isSquareRoot = (factor) =>
  Form.isRational(Form.exponentOf(factor)) &&
  Form.exponentOf(factor).value.den === 2;

const rootDegreeOf = (factor) => Form.exponentOf(factor).value?.den ?? 1;

/** √2 √h / √g as √(2h/g). */
function underOneRoot(form, style) {
  const roots = Form.factorsOf(form).filter(
    (factor) => rootDegreeOf(factor) > 1,
  );
  const [degree, another] = new Set(roots.map(rootDegreeOf));
  if (roots.length < 2 || another || degree > HIGHEST_JOINED_ROOT) return null;
  const signed = roots.filter(
    (root) => !Form.isNeverNegative(Form.baseOf(root)),
  );
  if (degree % 2 === 0 && signed.length > 1) return null;
  // A denominator that was made rational goes back in: √6/2 is √(3/2).
  const whole = roots.map(Form.baseOf).find(Form.isInteger) ?? Form.ONE;
  const below = Rational.gcd(
    whole.value,
    Rational.denominator(form.coefficient),
  );
  const inside = Form.div(Form.productOf(roots), Form.rational(below));
  const radicand = Form.toExpression(
    simplifyForm(Form.pow(inside, Form.integer(degree))),
    style,
  );
  const outside = Form.mul(
    Form.div(form, inside),
    Form.pow(RADICAND, Form.fraction(1, degree)),
  );
  return substitute(Form.toExpression(outside, style), {
    [RADICAND.name]: radicand,
  });
}

/** -fv/(f - v) as fv/(v - f). */
export function withoutMinus(form, style) {
  const isDifference = (factor) =>
    Math.abs(Form.approximate(Form.exponentOf(factor))) === 1 &&
    Form.baseOf(factor).type === 'sum' &&
    Form.baseOf(factor).args.some(Form.leadsWithMinus);
  const difference =
    form.type === 'product' &&
    Form.leadsWithMinus(form) &&
    form.args.find(isDifference);
  if (!difference) return null;
  const turned = Form.pow(
    Form.neg(Form.baseOf(difference)),
    Form.exponentOf(difference),
  );
  return Form.toExpression(
    Form.mul(Form.div(Form.neg(form), difference), turned),
    style,
  );
}

export const denominatorOf = (forms) =>
  Rational.denominator(
    forms
      .flatMap(Form.termsOf)
      .map(Form.coefficientOf)
      .reduce(Rational.gcd, Rational.ZERO),
  );

/** 1/2 + √5/2 as (1 + √5)/2. */
function overOneDenominator(form, style) {
  if (
    form.type !== 'sum' ||
    Form.dependsOn(form, 'i') ||
    style.decimals ||
    style.variable ||
    form.args.flatMap(Form.factorsOf).some(isDivisor)
  )
    return null;
  const denominator = denominatorOf([form]);
  if (Rational.isOne(denominator)) return null;
  return build.div(
    ...[Form.scale(form, denominator), Form.rational(denominator)].map((part) =>
      Form.toExpression(part, style),
    ),
  );
}

export function textbook(form, style) {
  return (
    (form.args &&
      (underOneRoot(form, style) ?? overOneDenominator(form, style))) ??
    Form.toExpression(form, style)
  );
}

/** Two forms as one with ±, if they differ only in the sign of one term. */
export function withBothSigns(first, second, style) {
  const middle = simplifyForm(
    Form.mul(Form.HALF, Form.expand(Form.add(first, second))),
  );
  const gap = Form.isZero(middle)
    ? second
    : Form.expand(Form.mul(Form.HALF, Form.sub(second, first)));
  if (
    gap.type === 'sum' ||
    !(
      Form.isZero(middle) ||
      Form.dependsOn(gap, 'i') ||
      Form.factorsOf(gap).some(isSquareRoot)
    )
  )
    return null;
  const size = Form.mul(
    Form.rational(Rational.abs(Form.coefficientOf(gap))),
    ...Form.factorsOf(gap).map((factor) =>
      Form.isCall(factor, 'abs') ? factor.args[0] : factor,
    ),
  );
  const signed = (form) => ({
    type: 'plusMinus',
    sign: 'pm',
    args: [textbook(form, style)],
  });
  if (Form.isZero(middle)) return signed(size);
  const bottom = Form.dependsOn(gap, 'i')
    ? Form.ONE
    : Form.div(
        Form.rational(denominatorOf([middle, size])),
        Form.productOf(Form.factorsOf(size).filter(isDivisor)),
      );
  const above = Form.toExpression(Form.mul(middle, bottom), style);
  const top = build.add(
    ...(above.type === 'add' ? above.args : [above]),
    signed(Form.mul(size, bottom)),
  );
  return Form.isOne(bottom)
    ? top
    : build.div(top, Form.toExpression(bottom, style));
}

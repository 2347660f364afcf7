import {Complex, Rational} from '../../numbers';
import {Refusal} from '../../work';
import {unlessGivenUp, unlessRefused} from '../budget';
import {hasLetters, scalarOf, vanishes} from '../evaluate/forms';
import * as Scalar from '../evaluate/scalar';
import * as Form from '../normal';
import * as Polynomial from '../polynomial';
import {factorWork} from '../polynomial/factor';
import {factorForm} from '../polynomial/factor-form';
import {splitRepeats} from '../polynomial/long-division';
import {simplifyForm} from '../simplify';
import {asOneFraction} from '../simplify/fractions';
import {nodeCount} from '../size';
import {durandKerner} from './durand-kerner';
import {
  bothSigns,
  discriminantOf,
  quadraticRoots,
  rootsInRadicals,
} from './formulas';
import {approximateRoot, areSame, distinct, exactRoot, plainest} from './roots';

// A longer formula tells a reader less than its decimal does.
const MOST_NODES = 26;
const UNKNOWN = Form.symbol('x');

function numericQuadratic(coefficients) {
  const roots = quadraticRoots(coefficients).map(asOneFraction).map(exactRoot);
  const [smaller, larger] = [...roots].sort(
    (a, b) => Complex.abs(a.value) - Complex.abs(b.value),
  );
  // The formula loses the digits of a far smaller root, and Vieta's product doesn't.
  if (
    !smaller.value.exact &&
    Complex.abs(smaller.value) < Complex.abs(larger.value) / 100
  ) {
    const [c, , a] = coefficients.map(scalarOf);
    smaller.value = Scalar.div(Scalar.div(c, a), larger.value);
  }
  return roots;
}

/** Durand–Kerner gives every root, and so confirms each formula that is shown. */
function* numericRoots(coefficients, budget) {
  const formulas = unlessRefused(() => rootsInRadicals(coefficients), []);

  const roots = (yield* durandKerner(coefficients.map(scalarOf), budget)).map(
    approximateRoot,
  );
  formulas
    .filter((form) => nodeCount(Form.toExpression(form)) <= MOST_NODES)
    .map(exactRoot)
    .forEach((formula) => {
      const matches = roots.filter((root) => areSame(root, formula));
      if (matches.length === 1) matches[0].form = formula.form;
    });
  if (coefficients.every(Form.isRational)) return roots;
  const polynomial = Polynomial.fromCoefficients(coefficients, UNKNOWN);
  return roots.map((root) => plainest(root, polynomial, UNKNOWN.name));
}

/** A square root up to its sign, with the square factors drawn out. */
function* rootOfLetters(form, budget) {
  const {constant, factors} = yield* factorForm(form, budget);
  const outside = Form.mul(
    Form.rational(
      Form.coefficientOf(Form.sqrt(Form.rational(Rational.abs(constant)))),
    ),
    ...factors.map((factor) =>
      Form.pow(factor.form, Form.integer(Math.trunc(factor.multiplicity / 2))),
    ),
  );
  if (Form.isZero(outside)) return outside;
  return Form.mul(
    outside,
    Form.sqrt(asOneFraction(Form.div(form, Form.mul(outside, outside)))),
  );
}

/** With letters: what is linear or quadratic in a power of the unknown, whose real roots are taken. */
function* rootsWithLetters(coefficients, budget) {
  const step = coefficients
    .map((value, power) => Rational.of(Form.isZero(value) ? 0 : power))
    .reduce(Rational.gcd).num;
  const reduced = coefficients.filter((_, power) => power % step === 0);
  if (reduced.length > 3) return null;
  const powers =
    reduced.length === 2
      ? [Form.div(Form.neg(reduced[0]), reduced[1])]
      : quadraticRoots(
          reduced,
          yield* rootOfLetters(simplifyForm(discriminantOf(reduced)), budget),
        );
  return powers
    .map((power) => Form.pow(power, Form.fraction(1, step)))
    .flatMap((root) => (step % 2 === 0 ? bothSigns(root) : [root]))
    .map(exactRoot);
}

function* rootsOfFactor(coefficients, budget) {
  if (coefficients.length < 2) return [];
  if (vanishes(coefficients.at(-1)))
    return yield* rootsOfFactor(coefficients.slice(0, -1), budget);
  if (coefficients.length === 2) {
    return [
      exactRoot(
        asOneFraction(Form.div(Form.neg(coefficients[0]), coefficients[1])),
      ),
    ];
  }
  if (coefficients.some(hasLetters))
    return yield* rootsWithLetters(coefficients, budget);
  if (coefficients.length === 3) return numericQuadratic(coefficients);
  const simple = yield* unlessGivenUp(numericRoots(coefficients, budget));
  if (simple) return simple;
  const parts = Form.isZero(coefficients[0])
    ? [[Form.ZERO, Form.ONE], coefficients.slice(1)]
    : splitRepeats(coefficients, budget);
  if (!parts) throw new Refusal('maths.imprecise');
  return [
    ...(yield* rootsOfFactor(parts[0], budget)),
    ...(yield* rootsOfFactor(parts[1], budget)),
  ];
}

function* irreducibleParts(form, name, budget) {
  const whole = form.type === 'sum' && Polynomial.fromForm(form, name);
  // With many letters or constants, the polynomial is taken whole.
  const factored = whole
    ? yield* factorWork(whole, budget)
    : yield* unlessGivenUp(factorForm(form, budget));
  return (factored?.factors ?? [{form, multiplicity: 1}]).map((factor) => ({
    coefficients:
      factor.polynomial?.map(Form.rational) ??
      Polynomial.coefficientsIn(factor.form, name),
    count: factor.multiplicity,
  }));
}

export function isPolynomialIn(form, name) {
  if (form.type === 'sum' || form.type === 'product')
    return form.args.every((arg) => isPolynomialIn(arg, name));
  if (form.type === 'symbol' || !Form.dependsOn(form, name)) return true;
  const exponent = Form.exponentOf(form);
  return (
    form.type === 'power' &&
    Form.isInteger(exponent) &&
    exponent.value.num > 0 &&
    isPolynomialIn(form.args[0], name)
  );
}

/** The distinct roots, complex ones too, of a polynomial in `name`. Null if its letters allow no formula. */
export function* polynomialRoots(form, name, budget) {
  const roots = [];
  for (const {coefficients, count} of yield* irreducibleParts(
    form,
    name,
    budget,
  )) {
    const found = yield* rootsOfFactor(coefficients, budget);
    if (!found) return null;
    roots.push(
      ...found.map((root) => ({
        ...root,
        multiplicity: count * root.multiplicity,
      })),
    );
  }
  return distinct(roots);
}

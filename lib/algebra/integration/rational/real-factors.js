import {finish} from '../../../work';
import {createBudget} from '../../budget';
import * as Form from '../../normal';
import * as Polynomial from '../../polynomial';
import {factorForm} from '../../polynomial/factor-form';
import {X, isRoot, partsOf, varies} from '../forms';
import {isTypicallyNegative} from '../samples';
import {
  discriminantOf,
  eitherRoot,
  minus,
  over,
  plus,
  times,
} from './coefficients';
import * as Dense from './dense';

// Each split takes a monic polynomial, and gives two factors or null.

const {ONE, TWO, ZERO, neg} = Form;

const FACTORING_STEPS = 1e7;

const isSurd = (form) => partsOf(form, isRoot).length > 0;

function splitQuadratic(quadratic) {
  const discriminant = discriminantOf(quadratic);
  if (isTypicallyNegative(discriminant)) return null;
  const root = eitherRoot(discriminant);
  return [plus, minus].map((shift) => [
    over(shift(quadratic[1], root), TWO),
    ONE,
  ]);
}

function splitCubes([constant, linear, square]) {
  if (!Form.isZero(linear) || !Form.isZero(square)) return null;
  const root = Form.pow(constant, Form.fraction(1, 3));
  return [
    [root, ONE],
    [times(root, root), neg(root), ONE],
  ];
}

/** x⁴ + px² + q as a difference of squares, or a quartic that reads the same backwards. */
function splitQuartic([constant, linear, square, cube]) {
  const end = !isTypicallyNegative(constant) && eitherRoot(constant);
  if (!end || !Form.equals(linear, times(cube, end))) return null;
  const middles = splitQuadratic([minus(square, times(TWO, end)), cube, ONE]);
  return middles && middles.map(([middle]) => [end, middle, ONE]);
}

const SPLITS = [
  {degree: 2, split: splitQuadratic},
  {degree: 3, split: splitCubes},
  {degree: 4, split: splitQuartic},
];

/** Splits a quadratic, cubic or quartic in some power of x. */
function splitInPowers(monic) {
  for (const {degree, split} of SPLITS) {
    const step = (monic.length - 1) / degree;
    const isInSteps =
      Number.isInteger(step) &&
      monic.every((entry, at) => at % step === 0 || Form.isZero(entry));
    const factors =
      isInSteps && split(monic.filter((_, at) => at % step === 0));
    if (factors)
      return factors.map((factor) =>
        factor.flatMap((entry, at) =>
          at === 0 ? [entry] : Dense.monomial(entry, step - 1),
        ),
      );
  }
  return null;
}

function withSurds(polynomial) {
  if (polynomial.length < 3) return [polynomial];
  const monic = Dense.shrink(polynomial, polynomial.at(-1));
  const factors = Form.isZero(monic[0])
    ? [[ZERO, ONE], monic.slice(1)]
    : splitInPowers(monic);
  // A quadratic is integrated more neatly whole than through irrational roots.
  const isWorthIt =
    factors && (monic.length > 3 || !factors.flat().some(isSurd));
  return isWorthIt ? factors.flatMap(withSurds) : [polynomial];
}

const numericFactors = (polynomial) =>
  Polynomial.factor(polynomial.map(({value}) => value)).factors.map((found) => [
    found.polynomial.map(Form.rational),
    found.multiplicity,
  ]);

const letterFactors = (polynomial) =>
  finish(
    factorForm(
      Form.expand(Dense.toForm(polynomial)),
      createBudget(FACTORING_STEPS),
    ),
  )
    .factors.filter(({form}) => varies(form))
    .map(({form, multiplicity}) => [
      Polynomial.coefficientsIn(form, X.name),
      multiplicity,
    ]);

/** The factors of a polynomial, repeats included and up to a constant, as far as roots can write them. */
export function realFactors(polynomial) {
  if (polynomial.length < 3 || polynomial.some(isSurd))
    return withSurds(polynomial);
  const isNumeric = polynomial.every(Form.isRational);
  if (isNumeric && polynomial.length === 3) return withSurds(polynomial);
  return (isNumeric ? numericFactors : letterFactors)(polynomial).flatMap(
    ([factor, count]) => Array(count).fill(withSurds(factor)).flat(),
  );
}

/** The same, with quadratics split at irrational roots too. */
export const finestFactors = (polynomial) =>
  realFactors(polynomial).flatMap(
    (factor) =>
      (factor.length === 3 &&
        splitQuadratic(Dense.shrink(factor, factor[2]))) || [factor],
  );

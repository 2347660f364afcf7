import {Rational, primeFactors} from '../../numbers';
import {Refusal, finish} from '../../work';
import {createBudget} from '../budget';
import {
  add,
  bits,
  content,
  costOf,
  degree,
  derivative,
  divide,
  gcd,
  isZero,
  leading,
  mul,
  of,
  primitive,
  scale,
  sub,
  valueAt,
} from './arithmetic';
import {factorModulo, modulo} from './modular';
import {recombine} from './recombine';

const HIGHEST_DEGREE = 128;
const MOST_STEPS = 4e7;
const STEPS_PER_PART = 100;
// Products of residues stay small integers, and most inputs need no lifting.
const FIRST_PRIME = 32003;
const MOST_PRIMES = 4;
const FEW_IMAGES = 12;
const TRIAL_POINT = Rational.of(3);

/** The whole number nearest to zero that is congruent to `whole`. */
export function centred(whole, modulus) {
  const cast =
    Rational.isSmall(whole) && Rational.isSmall(modulus) ? Number : BigInt;
  const size = cast(modulus.num);
  const rest = cast(whole.num) % size;
  if (rest + rest > size) return Rational.of(rest - size);
  return Rational.of(rest + rest < -size ? rest + size : rest);
}

const productWithin = (first, factors, modulus) =>
  factors.reduce(
    (product, part) =>
      of(mul(product, part).map((value) => centred(value, modulus))),
    [first],
  );

const fromResidues = (residues) => residues.map((value) => Rational.of(value));

function staysSquareFree(polynomial, field) {
  const image = field.from(polynomial);
  return image.length === polynomial.length && field.isSquareFree(image);
}

/** The factors modulo a prime. Many of them make many choices to try, so then a few primes are compared. */
function* fewestImages(polynomial, budget) {
  let best = null;
  for (let prime = FIRST_PRIME, tries = 0; tries < MOST_PRIMES; prime += 2) {
    const field =
      primeFactors(prime)[0].prime === prime && modulo(prime, budget);
    if (!field || !staysSquareFree(polynomial, field)) continue;
    const images = yield* factorModulo(field.from(polynomial), field);
    if (!best || images.length < best.images.length) best = {field, images};
    if (images.length <= FEW_IMAGES) break;
    tries++;
    yield;
  }
  return best;
}

/** Two coefficients of a product rule out nearly every wrong choice of parts. */
function mayDivide(whole, chosen, modulus, rootSumBits) {
  const scaled = (value) =>
    centred(Rational.mul(leading(whole), value), modulus);
  const rootSum = scaled(
    chosen.reduce((sum, part) => Rational.add(sum, part.at(-2)), Rational.ZERO),
  );
  if (Rational.bits(rootSum) > rootSumBits) return false;
  const constant = scaled(
    chosen.reduce(
      (product, part) => centred(Rational.mul(product, part[0]), modulus),
      Rational.ONE,
    ),
  );
  return (
    !Rational.isZero(constant) &&
    Rational.isZero(
      centred(Rational.mul(leading(whole), whole[0]), Rational.abs(constant)),
    )
  );
}

/** Hensel's lifting, until the modulus passes Mignotte's bound on a factor's coefficients. */
function* lift(polynomial, images, field) {
  const prime = Rational.of(field.prime);
  const neededBits =
    bits(polynomial) + degree(polynomial) + Math.log2(polynomial.length) / 2;
  let parts = images.map(fromResidues);
  let modulus = prime;
  let inverses;
  const correct = (error, step) =>
    parts.map((part, at) =>
      add(
        part,
        scale(
          fromResidues(field.mulWithin(error, inverses[at], images[at])),
          step,
        ),
      ),
    );
  while (Rational.bits(modulus) <= neededBits) {
    inverses ??= images.map((image) =>
      field.inverseWithin(
        field.divide(field.from(polynomial), image).quotient,
        image,
      ),
    );
    field.budget.spend(costOf(polynomial, polynomial));
    const next = Rational.mul(modulus, prime);
    const gap = sub(
      polynomial,
      productWithin(leading(polynomial), parts, next),
    );
    parts = correct(field.from(scale(gap, Rational.inverse(modulus))), modulus);
    modulus = next;
    yield;
  }
  return {parts, modulus};
}

function splitQuadratic(polynomial) {
  const [c, b, a] = polynomial;
  const root = Rational.root(
    Rational.sub(
      Rational.mul(b, b),
      Rational.mul(Rational.of(4), Rational.mul(a, c)),
    ),
    2,
  );
  return root
    ? [Rational.sub(b, root), Rational.add(b, root)].map((constant) =>
        primitive([constant, Rational.add(a, a)]),
      )
    : [polynomial];
}

/** Zassenhaus's method, on a primitive square-free polynomial with a constant term. */
function* irreducibleFactors(polynomial, budget) {
  if (degree(polynomial) === 1) return [polynomial];
  if (degree(polynomial) === 2) return splitQuadratic(polynomial);
  const {field, images} = yield* fewestImages(polynomial, budget);
  if (images.length === 1) return [polynomial];
  const {parts, modulus} = yield* lift(polynomial, images, field);
  const rootSumBits = bits(polynomial) + Math.log2(2 * polynomial.length);

  return yield* recombine(polynomial, parts, (whole, chosen) => {
    budget.spend(STEPS_PER_PART * chosen.length);
    if (!mayDivide(whole, chosen, modulus, rootSumBits)) return null;
    const candidate = primitive(productWithin(leading(whole), chosen, modulus));
    budget.spend(costOf(whole, candidate));
    // Dividing by a wrong candidate makes huge fractions, so one value is tried first.
    const atPoint = valueAt(candidate, TRIAL_POINT);
    if (
      !Rational.isZero(atPoint) &&
      !Rational.isZero(
        centred(valueAt(whole, TRIAL_POINT), Rational.abs(atPoint)),
      )
    )
      return null;
    const {quotient, remainder} = divide(whole, candidate);
    return isZero(remainder) ? {factor: candidate, rest: quotient} : null;
  });
}

/** `[{polynomial, multiplicity}]`: primitive, coprime, and each without a repeated root. */
function squareFree(polynomial, budget = createBudget(MOST_STEPS)) {
  if (degree(polynomial) < 1) return [];
  const whole = primitive(polynomial);
  if (staysSquareFree(whole, modulo(FIRST_PRIME, budget)))
    return [{polynomial: whole, multiplicity: 1}];
  const parts = [];
  let repeated = gcd(whole, derivative(whole), budget);
  let distinct = divide(whole, repeated).quotient;
  for (let multiplicity = 1; degree(distinct) > 0; multiplicity++) {
    const again = gcd(distinct, repeated, budget);
    const part = divide(distinct, again).quotient;
    if (degree(part) > 0)
      parts.push({polynomial: primitive(part), multiplicity});
    repeated = divide(repeated, again).quotient;
    distinct = again;
  }
  return parts;
}

/** `factor`, as work that can be run in slices. */
export function* factorWork(polynomial, budget = createBudget(MOST_STEPS)) {
  if (isZero(polynomial)) return {constant: Rational.ZERO, factors: []};
  const zeros = polynomial.findIndex((value) => !Rational.isZero(value));
  if (degree(polynomial) - zeros > HIGHEST_DEGREE)
    throw new Refusal('maths.tooLong');
  const factors =
    zeros > 0
      ? [{polynomial: [Rational.ZERO, Rational.ONE], multiplicity: zeros}]
      : [];
  for (const part of squareFree(polynomial.slice(zeros), budget)) {
    for (const irreducible of yield* irreducibleFactors(
      part.polynomial,
      budget,
    )) {
      factors.push({polynomial: irreducible, multiplicity: part.multiplicity});
    }
  }
  return {constant: content(polynomial), factors};
}

/** A `constant` and the `factors`, `{polynomial, multiplicity}`, primitive and irreducible over the rationals. */
export const factor = (polynomial, budget) =>
  finish(factorWork(polynomial, budget));

import {Rational} from '../../numbers';
import {Refusal} from '../../work';
import {
  collect,
  contentOf,
  divideExactly,
  factorFreeOfFirst,
  primitive,
} from '../simplify/multivariate';
import {asPolynomials} from '../simplify/polynomials';
import {leading, mul, of, scale} from './arithmetic';
import {centred, factorWork} from './factor';
import {recombine} from './recombine';

// Kronecker's method: every unknown but the first becomes a power of a number so
// large that a factor's terms can be read back from the digits of its image.

const STEPS_PER_TRIAL = 2000;

const degreesOf = (polynomial) =>
  polynomial[0].powers.map((_, at) =>
    Math.max(...polynomial.map(({powers}) => powers[at])),
  );

const swapped = (polynomial, unknown) =>
  collect(
    polynomial.map(({powers, coefficient}) => {
      const changed = [...powers];
      [changed[0], changed[unknown]] = [powers[unknown], powers[0]];
      return {powers: changed, coefficient};
    }),
  );

function packingFor(polynomial) {
  const degrees = degreesOf(polynomial);
  const places = [0, 1];
  degrees
    .slice(1)
    .forEach((degree) => places.push(places.at(-1) * (degree + 1)));
  const digitBits =
    degrees.reduce((total, degree) => total + degree) +
    Math.max(...polynomial.map(({coefficient}) => Rational.bits(coefficient))) +
    Math.log2(2 * polynomial.length);
  const weightAt = (place) =>
    Rational.pow(Rational.TWO, place * Math.ceil(digitBits));
  const base = weightAt(1);
  if (!weightAt(places.at(-1))) throw new Refusal('maths.tooLong');

  function pack() {
    const image = new Array(degrees[0] + 1).fill(Rational.ZERO);
    polynomial.forEach(({powers, coefficient}) => {
      const place = powers.reduce(
        (total, power, at) => total + power * places[at],
        0,
      );
      image[powers[0]] = Rational.add(
        image[powers[0]],
        Rational.mul(coefficient, weightAt(place)),
      );
    });
    return of(image);
  }

  function termsIn(whole, firstPower) {
    const terms = [];
    for (let rest = whole, place = 0; !Rational.isZero(rest); place++) {
      const coefficient = centred(rest, base);
      const powers = degrees.map((degree, at) =>
        at === 0 ? firstPower : Math.floor(place / places[at]) % (degree + 1),
      );
      terms.push({powers, coefficient});
      rest = Rational.div(Rational.sub(rest, coefficient), base);
    }
    return terms;
  }

  return {image: pack(), unpack: (image) => collect(image.flatMap(termsIn))};
}

/** For a polynomial with no factor that is free of its first unknown. */
function* factorsHoldingFirst(polynomial, budget) {
  if (polynomial[0].powers[0] === 1) return [polynomial];
  const {image, unpack} = packingFor(polynomial);
  const {factors} = yield* factorWork(image, budget);
  const parts = factors.flatMap((part) =>
    new Array(part.multiplicity).fill(part.polynomial),
  );
  return yield* recombine(polynomial, parts, (whole, chosen) => {
    budget.spend(STEPS_PER_TRIAL * whole.length);
    const product = chosen.reduce(mul);
    const multiple = unpack(
      scale(product, Rational.div(leading(image), leading(product))),
    );
    const factor = primitive(
      divideExactly(multiple, factorFreeOfFirst(multiple)),
    );
    const rest = divideExactly(whole, factor);
    return rest && {factor, rest};
  });
}

/** The factors of a primitive polynomial, each as often as it divides. */
function* irreducibleFactors(polynomial, budget) {
  const degrees = degreesOf(polynomial);
  const lowest = degrees.indexOf(
    Math.min(...degrees.filter((degree) => degree > 0)),
  );
  if (lowest < 0) return [];
  const turned = swapped(polynomial, lowest);
  const free = primitive(factorFreeOfFirst(turned));
  return [
    ...(yield* irreducibleFactors(free, budget)),
    ...(yield* factorsHoldingFirst(divideExactly(turned, free), budget)),
  ].map((factor) => primitive(swapped(factor, lowest)));
}

/**
 * An expanded form, not zero, as a rational `constant` and irreducible `factors`,
 * `{form, degree, multiplicity}`. Its letters, roots and functions are the unknowns.
 */
export function* factorInSeveral(form, budget) {
  const {
    polynomials: [polynomial],
    formOf,
  } = asPolynomials([form]);
  const constant = contentOf(polynomial);
  const common = polynomial[0].powers.map((_, at) =>
    Math.min(...polynomial.map(({powers}) => powers[at])),
  );
  const alone = (unknown) => [
    {
      powers: common.map((_, at) => Number(at === unknown)),
      coefficient: Rational.ONE,
    },
  ];
  const described = (factor, multiplicity) => ({
    form: formOf(factor),
    degree: Math.max(
      ...factor.map(({powers}) =>
        powers.reduce((total, power) => total + power),
      ),
    ),
    multiplicity,
  });
  const rest = divideExactly(polynomial, [
    {powers: common, coefficient: constant},
  ]);
  return {
    constant,
    factors: [
      ...common.flatMap((count, unknown) =>
        count > 0 ? [described(alone(unknown), count)] : [],
      ),
      ...(yield* irreducibleFactors(rest, budget)).map((factor) =>
        described(factor, 1),
      ),
    ],
  };
}

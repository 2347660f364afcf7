import {Rational} from '../../numbers';
import {
  baseOf,
  coefficientOf,
  exponentOf,
  factorsOf,
  isInteger,
  isRational,
  likenessOf,
} from './form';

// The order in which a textbook writes terms and factors.

const CONSTANT_NAMES = ['pi', 'e', 'i'];
const LEADING_FUNCTIONS = ['sin', 'sinh', 'sec', 'csc'];

const isVariable = (form) =>
  form.type === 'symbol' && !CONSTANT_NAMES.includes(form.name);
const hasVariable = (form) =>
  form.type === 'other' ||
  isVariable(form) ||
  Boolean(form.args?.some(hasVariable));

const compareText = (a, b) => Number(a > b) - Number(a < b);

// The first test that a factor passes gives its place: 2√3 π x²(x+1) √x e^x sin x.
const FACTOR_PLACES = [
  (factor) => isRational(baseOf(factor)) && !hasVariable(factor),
  (factor) => baseOf(factor).key === 'pi',
  (factor) => factor.key === 'i',
  (factor) => isVariable(baseOf(factor)) && exponentOf(factor).key !== '1/2',
  (factor) => baseOf(factor).type === 'sum' && isInteger(exponentOf(factor)),
  (factor) => baseOf(factor).type !== 'call' && baseOf(factor).type !== 'other',
  (factor) => LEADING_FUNCTIONS.includes(baseOf(factor).name),
  () => true,
];

const placeOf = (factor) => FACTOR_PLACES.findIndex((test) => test(factor));

export const orderFactors = (factors) =>
  [...factors].sort(
    (a, b) =>
      placeOf(a) - placeOf(b) ||
      (baseOf(a).type === 'sum'
        ? baseOf(a).args.length - (baseOf(b).args?.length ?? 0) ||
          degreeOf(baseOf(a)) - degreeOf(baseOf(b))
        : 0) ||
      compareText(baseOf(a).key, baseOf(b).key),
  );

const powerOf = (factor) =>
  isRational(exponentOf(factor))
    ? Rational.toNumber(exponentOf(factor).value)
    : 1;

/** The degree in `variable`, or in all the letters together. */
function degreeOf(form, variable) {
  if (form.type === 'sum')
    return Math.max(...form.args.map((term) => degreeOf(term, variable)));
  if (form.type === 'product')
    return form.args.reduce(
      (sum, factor) => sum + degreeOf(factor, variable),
      0,
    );
  if (form.type === 'power')
    return degreeOf(baseOf(form), variable) * powerOf(form);
  return Number(variable ? form.key === variable : isVariable(form));
}

function compareLetters(a, b) {
  for (let at = 0; at < Math.min(a.length, b.length); at++) {
    const order =
      compareText(baseOf(a[at]).key, baseOf(b[at]).key) ||
      powerOf(b[at]) - powerOf(a[at]);
    if (order) return order;
  }
  return 0;
}

/** Highest powers first, and numbers last; but 1 + √2, 3 + 2i and 1 - x². */
export function orderTerms(terms, variable) {
  const ordered = terms
    .map((term) => ({
      term,
      isImaginary: Number(factorsOf(term).some(({key}) => key === 'i')),
      ownDegree: variable ? degreeOf(term, variable) : 0,
      degree: degreeOf(term),
      varies: Number(hasVariable(term)),
      letters: orderFactors(
        factorsOf(term).filter((factor) => isVariable(baseOf(factor))),
      ),
    }))
    .sort(
      (a, b) =>
        b.ownDegree - a.ownDegree ||
        b.degree - a.degree ||
        b.varies - a.varies ||
        a.isImaginary - b.isImaginary ||
        compareLetters(a.letters, b.letters) ||
        compareText(likenessOf(a.term), likenessOf(b.term)),
    );
  const isNegative = ({term}) => Rational.isNegative(coefficientOf(term));
  const [first, second] = ordered;
  const swaps =
    ordered.length === 2 &&
    !second.isImaginary &&
    isNegative(first) &&
    !isNegative(second);
  return (swaps ? [second, first] : ordered).map(({term}) => term);
}

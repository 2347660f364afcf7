import {Rational, functionNamed} from '../../numbers';
import {Refusal} from '../../work';
import {createBudget} from '../budget';
import {productOf, sumOf} from './arithmetic';
import {
  baseOf,
  coefficientOf,
  exponentOf,
  factorsOf,
  isInteger,
  rational,
  termsOf,
} from './form';
import {mapForm} from './to-form';

const MOST_PRODUCTS = 50000;

const isExpandable = (factor) =>
  baseOf(factor).type === 'sum' &&
  isInteger(exponentOf(factor)) &&
  !Rational.isNegative(exponentOf(factor).value);

const isLetter = ({type, name}) => type === 'symbol' && name !== 'i';

/** With k terms whose products never join, an nth power takes k·C(n + k - 1, k) products. */
function isSureToBeTooLong(factor) {
  const terms = termsOf(baseOf(factor)).map(factorsOf);
  if (!terms.flat().map(baseOf).some(isLetter)) return false;
  const plain = terms.filter(
    (factors) => factors.length < 2 && factors.every(isLetter),
  );
  const count = Math.max(2, plain.length);
  const power = Rational.toNumber(exponentOf(factor).value);
  return (
    count * functionNamed('binom').real(power + count - 1, count) >
    MOST_PRODUCTS
  );
}

function multiplyOut(a, b, budget) {
  budget.spend(termsOf(a).length * termsOf(b).length);
  // Two roots of one sum make a sum again.
  const products = termsOf(a).flatMap((left) =>
    termsOf(b).map((right) => expandTerm(productOf([left, right]), budget)),
  );
  return sumOf(products);
}

function expandTerm(term, budget) {
  const factors = factorsOf(term);
  if (term.type === 'sum' || !factors.some(isExpandable)) return term;
  let product = productOf([
    rational(coefficientOf(term)),
    ...factors.filter((factor) => !isExpandable(factor)),
  ]);
  factors.filter(isExpandable).forEach((factor) => {
    if (isSureToBeTooLong(factor)) throw new Refusal('maths.tooLong');
    for (let count = 0; count < exponentOf(factor).value.num; count++) {
      product = multiplyOut(product, baseOf(factor), budget);
    }
  });
  return product;
}

/** Multiplies out every product and whole power of sums, at every depth. */
export function expandForm(form, budget = createBudget(MOST_PRODUCTS)) {
  const inner = mapForm(form, (arg) => expandForm(arg, budget));
  return expandTerm(inner, budget);
}

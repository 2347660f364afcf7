import {modulo} from '../polynomial/modular';

const PRIME = 32749;
const FIRST_VALUE = 12345;

const valueOf = (unknown) => (FIRST_VALUE + 7919 * (unknown + 1) ** 5) % PRIME;

/** The polynomial in one unknown that values for all the others leave, modulo the prime. */
function imageOf(polynomial, unknown, field) {
  const image = [];
  for (const {powers, coefficient} of polynomial) {
    let [term = 0] = field.from([coefficient]);
    for (let other = 0; other < powers.length; other++) {
      field.budget.spend(powers[other]);
      for (let count = 0; other !== unknown && count < powers[other]; count++)
        term = (term * valueOf(other)) % PRIME;
    }
    while (image.length <= powers[unknown]) image.push(0);
    image[powers[unknown]] = (image[powers[unknown]] + term) % PRIME;
  }
  return image;
}

/**
 * True only if two polynomials with whole coefficients have no common factor, which
 * Euclid's algorithm is slowest to find. Such a factor would divide their images too.
 */
export function areSurelyCoprime(a, b, budget) {
  const field = modulo(PRIME, budget);
  return a[0].powers.every((_, unknown) => {
    const holdsIt = ({powers}) => powers[unknown] > 0;
    if (!a.some(holdsIt) || !b.some(holdsIt)) return true;
    const images = [a, b].map((polynomial) =>
      imageOf(polynomial, unknown, field),
    );
    return (
      images.every((image) => image.at(-1) !== 0) &&
      field.gcd(...images).length === 1
    );
  });
}

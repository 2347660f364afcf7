import fc from 'fast-check';

import {Form, Polynomial} from '../../lib/algebra';
import {parseFormula} from '../../lib/latex';
import {Rational} from '../../lib/numbers';

const read = (latex) =>
  Polynomial.fromForm(Form.from(parseFormula(latex).ast), 'x');
const degreesOf = ({factors}) =>
  factors
    .flatMap(({polynomial, multiplicity}) =>
      Array(multiplicity).fill(Polynomial.degree(polynomial)),
    )
    .sort((a, b) => a - b);

test.each([
  ['x^4+4', [2, 2]],
  ['x^4+1', [4]],
  ['x^5+x+1', [2, 3]],
  ['6x^3-7x^2-16x+12', [1, 1, 1]],
  ['x^8-40x^6+352x^4-960x^2+576', [8]],
  ['x^{30}-1', [1, 1, 2, 2, 4, 4, 8, 8]],
  ['x^3(x-1)^4(x^2+1)^2', [1, 1, 1, 1, 1, 1, 1, 2, 2]],
  ['(123456789x^2+987654321x+5)(99999999977x^3-2)', [2, 3]],
])('%s has factors of degrees %j', (latex, degrees) => {
  expect(degreesOf(Polynomial.factor(read(latex)))).toEqual(degrees);
});

test('the greatest common divisor is monic', () => {
  expect(Polynomial.gcd(read('2x^2-2'), read('3x^2+6x+3'))).toEqual(
    read('x+1'),
  );
});

test('the factors of a product multiply back to it, and none is missed', () => {
  const part = fc
    .array(fc.integer({min: -40, max: 40}), {minLength: 2, maxLength: 5})
    .map((values) => Polynomial.of(values.map((value) => Rational.of(value))))
    .filter((polynomial) => Polynomial.degree(polynomial) > 0);
  fc.assert(
    fc.property(fc.array(part, {minLength: 1, maxLength: 4}), (parts) => {
      const product = parts.reduce(Polynomial.mul);
      const {constant, factors} = Polynomial.factor(product);
      const powers = factors.map(({polynomial, multiplicity}) =>
        Polynomial.pow(polynomial, multiplicity),
      );
      expect(powers.reduce(Polynomial.mul, [constant])).toEqual(product);
      expect(degreesOf({factors})).toEqual(
        degreesOf({
          factors: parts.flatMap((each) => Polynomial.factor(each).factors),
        }),
      );
    }),
    {seed: 5, numRuns: 200},
  );
});

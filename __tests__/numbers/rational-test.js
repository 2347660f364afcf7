import fc from 'fast-check';

import {Rational} from '../../lib/numbers';

const {of, fromDecimal, toText} = Rational;

test.each([
  ['0.1 + 0.2', Rational.add(fromDecimal('0.1'), fromDecimal('0.2')), '3/10'],
  ['a negative denominator', of(6, -4), '-3/2'],
  [
    'past the safe integers',
    Rational.add(of(2 ** 53 - 1), of(2)),
    '9007199254740993',
  ],
  ['floor', Rational.floor(of(-7, 2)), '-4'],
  ['mod', Rational.mod(of(-7), of(3)), '2'],
  ['gcd', Rational.gcd(of(3, 4), of(9, 10)), '3/20'],
  ['an odd root', Rational.power(of(-8, 27), of(-2, 3)), '9/4'],
  ['a large root', Rational.root(Rational.pow(of(7), 90), 30), '343'],
  ['near', Rational.near(0.4285714286, 1e-9), '3/7'],
])('%s', (_, value, text) => expect(toText(value)).toBe(text));

test('what is irrational or too large gives null', () => {
  expect(Rational.root(of(2), 2)).toBeNull();
  expect(Rational.root(of(-4), 2)).toBeNull();
  expect(Rational.pow(of(9), 1e9)).toBeNull();
});

test('a quotient of parts past the range of Numbers is still a Number', () => {
  expect(Rational.toNumber(of(10n ** 400n + 1n, 4n * 10n ** 399n))).toBe(2.5);
});

test('each operation is undone by its inverse, at any size', () => {
  const whole = fc
    .oneof(fc.integer(), fc.maxSafeInteger(), fc.bigInt())
    .filter(Boolean);
  const rational = fc.tuple(whole, whole).map(([num, den]) => of(num, den));
  fc.assert(
    fc.property(rational, rational, (a, b) => {
      expect(Rational.equals(Rational.sub(Rational.add(a, b), b), a)).toBe(
        true,
      );
      expect(Rational.equals(Rational.div(Rational.mul(a, b), b), a)).toBe(
        true,
      );
    }),
    {seed: 1},
  );
});

import {
  bracket,
  excluding,
  fraction,
  power,
  sum,
  term,
  trinomial,
} from '../writing';

export const squaresOverFactor = (x, a) => ({
  latex: fraction(trinomial(x, a, -a), sum(x, -a)),
  conditions: excluding(x, a),
  steps: [
    [
      'rules.differenceOfSquares',
      fraction(bracket(x, -a) + bracket(x, a), sum(x, -a)),
    ],
    ['rules.cancelFactor', sum(x, a)],
  ],
});

/** One idea each: like terms, one bracket, or one law of powers. */
export const level1 = {
  squaresOverFactor: (dice, x) => squaresOverFactor(x, dice.signed(2, 12)),

  likeTerms(dice, x) {
    const [a, b, c, d] = dice.distinct(1, 9);
    const last = dice.sign() * d;
    return {
      latex: sum(term(a, x), b, term(c, x), last),
      steps: [
        ['practice.steps.gather', sum(term(a, x), term(c, x), b, last)],
        ['rules.combineLikeTerms', sum(term(a + c, x), b + last)],
      ],
    };
  },

  productOfPowers(dice, x) {
    const [a, b] = dice.distinct(2, 9);
    const [m, n] = dice.distinct(1, 6);
    return {
      latex: `${term(a, power(x, m))}\\cdot ${term(b, power(x, n))}`,
      steps: [
        [
          'rules.arithmetic',
          `${term(a * b, power(x, m))}\\cdot ${power(x, n)}`,
        ],
        ['rules.productOfPowers', term(a * b, power(x, m + n))],
      ],
    };
  },

  oneBracket(dice, x) {
    const [a, size] = dice.distinct(2, 7);
    const [b, c] = [dice.signed(1, 6), dice.sign() * size];
    return {
      latex: sum(term(a, bracket(x, b)), term(c, x)),
      steps: [
        ['rules.distribute', sum(term(a, x), a * b, term(c, x))],
        ['rules.combineLikeTerms', sum(term(a + c, x), a * b)],
      ],
    };
  },

  sumOverNumber(dice, x) {
    const [k, a] = dice.distinct(2, 7);
    const b = dice.sign() * (a + dice.sign());
    return {
      latex: fraction(sum(term(k * a, x), k * b), k),
      steps: [
        ['rules.commonFactor', fraction(term(k, bracket(term(a, x), b)), k)],
        ['rules.cancelFactor', sum(term(a, x), b)],
      ],
    };
  },

  twoLetters(dice) {
    const [x, y] = dice.pick(['xy', 'ab', 'mn']);
    const [a, b, c, d] = dice.distinct(1, 9);
    return {
      latex: sum(term(a, x), term(b, y), term(c, x), term(-d, y)),
      steps: [
        [
          'practice.steps.gather',
          sum(term(a, x), term(c, x), term(b, y), term(-d, y)),
        ],
        ['rules.combineLikeTerms', sum(term(a + c, x), term(b - d, y))],
      ],
    };
  },

  quotientOfPowers(dice, x) {
    const [a, b] = dice.distinct(2, 9);
    const [m, n] = dice.distinct(1, 5);
    return {
      latex: fraction(term(a * b, power(x, m + n)), term(b, power(x, n))),
      conditions: excluding(x, 0),
      steps: [
        ['rules.cancelFactor', fraction(term(a, power(x, m + n)), power(x, n))],
        ['rules.quotientOfPowers', term(a, power(x, m))],
      ],
    };
  },

  minusBracket(dice, x) {
    const [a, b, c, size] = dice.distinct(1, 7);
    const d = dice.sign() * size;
    return {
      latex: sum(term(a + c, x), b, term(-1, bracket(term(c, x), d))),
      steps: [
        ['rules.minusBracket', sum(term(a + c, x), b, term(-c, x), -d)],
        ['rules.combineLikeTerms', sum(term(a, x), b - d)],
      ],
    };
  },
};

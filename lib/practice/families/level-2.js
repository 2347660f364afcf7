import {
  bracket,
  excluding,
  fraction,
  power,
  root,
  sum,
  term,
  trinomial,
} from '../writing';

const squareRule = (a) =>
  a > 0 ? 'rules.squareOfSum' : 'rules.squareOfDifference';

/** Quadratics to factor or multiply out, several laws of powers, and surds. */
export const level2 = {
  trinomialOverFactor(dice, x) {
    const [a, b] = dice.distinct(1, 7).map((size) => dice.sign() * size);
    return {
      latex: fraction(trinomial(x, a, b), sum(x, a)),
      conditions: excluding(x, -a),
      steps: [
        [
          'rules.factorTrinomial',
          fraction(bracket(x, a) + bracket(x, b), sum(x, a)),
        ],
        ['rules.cancelFactor', sum(x, b)],
      ],
    };
  },

  squareLessProduct(dice, x) {
    const [a, b] = dice.distinct(1, 7).map((size) => dice.sign() * size);
    const product = term(-1, bracket(x, b) + bracket(x, -b));
    return {
      latex: sum(power(bracket(x, a), 2), product),
      steps: [
        [squareRule(a), sum(trinomial(x, a, a), product)],
        [
          'rules.differenceOfSquares',
          sum(trinomial(x, a, a), term(-1, bracket(trinomial(x, b, -b)))),
        ],
        [
          'rules.minusBracket',
          sum(trinomial(x, a, a), term(-1, power(x, 2)), b * b),
        ],
        ['rules.combineLikeTerms', sum(term(2 * a, x), a * a + b * b)],
      ],
    };
  },

  surds(dice) {
    const radicand = dice.pick([2, 3, 5, 7]);
    const [a, b] = dice.distinct(2, 6);
    const surd = root(radicand);
    // The surd has to cancel: √72 has fewer nodes than a target of 6√2.
    const overSurd = (...terms) => fraction(sum(...terms), surd);
    return {
      latex: overSurd(root(a * a * radicand), root(b * b * radicand)),
      steps: [
        ['rules.extractSquare', overSurd(term(a, surd), term(b, surd))],
        ['rules.combineLikeTerms', overSurd(term(a + b, surd))],
        ['rules.cancelFactor', String(a + b)],
      ],
    };
  },

  powerOfProduct(dice) {
    const [x, y] = dice.pick(['xy', 'ab']);
    const [a, m, n, k] = [
      [2, 4],
      [2, 4],
      [2, 3],
      [1, 3],
    ].map((ends) => dice.between(...ends));
    const bottom = power(x, k) + power(y, n);
    const withFactor = (factor) =>
      fraction(term(a ** n, factor + power(y, n)), bottom);
    return {
      latex: fraction(power(bracket(term(a, power(x, m) + y)), n), bottom),
      conditions: [...excluding(x, 0), ...excluding(y, 0)],
      steps: [
        ['rules.powerOfProduct', withFactor(power(bracket(power(x, m)), n))],
        ['rules.powerOfPower', withFactor(power(x, m * n))],
        ['rules.quotientOfPowers', term(a ** n, power(x, m * n - k))],
      ],
    };
  },

  likeFractions(dice, x) {
    const [a, b, k] = [
      dice.signed(2, 6),
      dice.between(1, 3),
      dice.between(2, 5),
    ];
    const bottom = sum(x, a);
    return {
      latex: sum(
        fraction(sum(term(k - 1, x), b), bottom),
        fraction(sum(x, k * a - b), bottom),
      ),
      conditions: excluding(x, -a),
      steps: [
        ['rules.addLikeFractions', fraction(sum(term(k, x), k * a), bottom)],
        ['rules.commonFactor', fraction(term(k, bracket(bottom)), bottom)],
        ['rules.cancelFactor', String(k)],
      ],
    };
  },

  twoBrackets(dice, x) {
    const [a, b] = dice.distinct(1, 6).map((size) => dice.sign() * size);
    const c = dice.distinct(1, 6).find((size) => size !== a + b);
    const product = term(-1, x + bracket(x, c));
    return {
      latex: sum(bracket(x, a) + bracket(x, b), product),
      steps: [
        ['rules.multiplyBrackets', sum(trinomial(x, a, b), product)],
        [
          'rules.distribute',
          sum(trinomial(x, a, b), term(-1, power(x, 2)), term(-c, x)),
        ],
        ['rules.combineLikeTerms', sum(term(a + b - c, x), a * b)],
      ],
    };
  },

  squareOverSquares(dice, x) {
    const a = dice.signed(1, 9);
    const square = power(bracket(x, a), 2);
    return {
      latex: fraction(trinomial(x, a, a), trinomial(x, a, -a)),
      conditions: excluding(x, a, -a),
      steps: [
        [squareRule(a), fraction(square, trinomial(x, a, -a))],
        [
          'rules.differenceOfSquares',
          fraction(square, bracket(x, a) + bracket(x, -a)),
        ],
        ['rules.cancelFactor', fraction(sum(x, a), sum(x, -a))],
      ],
    };
  },

  commonFactorOverSquares(dice, x) {
    const [a, k] = [dice.signed(1, 7), dice.between(2, 6)];
    const top = term(k, x + bracket(x, a));
    return {
      latex: fraction(
        sum(term(k, power(x, 2)), term(k * a, x)),
        trinomial(x, a, -a),
      ),
      conditions: excluding(x, a, -a),
      steps: [
        ['rules.commonFactor', fraction(top, trinomial(x, a, -a))],
        [
          'rules.differenceOfSquares',
          fraction(top, bracket(x, a) + bracket(x, -a)),
        ],
        ['rules.cancelFactor', fraction(term(k, x), sum(x, -a))],
      ],
    };
  },
};

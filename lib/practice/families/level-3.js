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

/** Algebraic fractions, cubes, roots, logarithms, exponentials and trigonometry. */
export const level3 = {
  unlikeFractions(dice, x) {
    const [a, k] = [dice.between(1, 7), dice.between(1, 4)];
    const bottom = bracket(x, -a) + bracket(x, a);
    const withBottom = (second) =>
      `${fraction(k, sum(x, -a))}-${fraction(2 * a * k, second)}`;
    const times = (...terms) =>
      k === 1 ? sum(...terms) : term(k, bracket(...terms));
    return {
      latex: withBottom(trinomial(x, a, -a)),
      conditions: excluding(x, a, -a),
      steps: [
        ['rules.differenceOfSquares', withBottom(bottom)],
        ['rules.addFractions', fraction(sum(times(x, a), -2 * a * k), bottom)],
        ['practice.steps.tidyTop', fraction(times(x, -a), bottom)],
        ['rules.cancelFactor', fraction(k, sum(x, a))],
      ],
    };
  },

  logarithms(dice, x) {
    const [k, m, n] = dice.distinct(2, 7);
    const log = `\\ln ${x}`;
    const rest = sum(term(n, log), `-\\ln ${k}`);
    return {
      latex: sum(`\\ln(${term(k, power(x, m))})`, rest),
      conditions: [`${x}>0`],
      steps: [
        ['rules.logOfProduct', sum(`\\ln ${k}`, `\\ln(${power(x, m)})`, rest)],
        ['rules.logOfPower', sum(`\\ln ${k}`, term(m, log), rest)],
        ['rules.combineLikeTerms', term(m + n, log)],
      ],
    };
  },

  pythagorean(dice, x) {
    const k = dice.between(1, 6);
    const [sine, cosine, double] = [`\\sin ${x}`, `\\cos ${x}`, `\\sin 2${x}`];
    const top = term(2 * k, `\\sin^2 ${x}`);
    return {
      latex: fraction(sum(2 * k, term(-2 * k, `\\cos^2 ${x}`)), double),
      conditions: excluding(double, 0),
      steps: [
        ['rules.pythagorean', fraction(top, double)],
        ['rules.sinDouble', fraction(top, term(2, sine + cosine))],
        ['rules.cancelFactor', fraction(term(k, sine), cosine)],
        ['rules.tanAsQuotient', term(k, `\\tan ${x}`)],
      ],
    };
  },

  quotientOfFractions(dice, x) {
    const [a, b, c] = dice.distinct(1, 6).map((size) => dice.sign() * size);
    const timesInverse = (top, bottom) =>
      `${fraction(top, bottom)}\\cdot${fraction(sum(x, -c), sum(x, a))}`;
    const factored = bracket(x, a) + bracket(x, b);
    const squares = trinomial(x, c, -c);
    return {
      latex: `${fraction(trinomial(x, a, b), squares)}\\div${fraction(sum(x, a), sum(x, -c))}`,
      conditions: excluding(x, c, -c, -a),
      steps: [
        ['rules.divideFractions', timesInverse(trinomial(x, a, b), squares)],
        ['rules.factorTrinomial', timesInverse(factored, squares)],
        [
          'rules.differenceOfSquares',
          timesInverse(factored, bracket(x, c) + bracket(x, -c)),
        ],
        ['rules.cancelFactor', fraction(sum(x, b), sum(x, c))],
      ],
    };
  },

  conjugateRoots(dice, x) {
    const [a, b] = dice.distinct(1, 8).map((size) => dice.sign() * size);
    const top = sum(x, -a * a);
    return {
      latex: sum(fraction(top, sum(root(x), -a)), b),
      conditions: [`${x}\\ge 0`, ...(a > 0 ? excluding(x, a * a) : [])],
      steps: [
        [
          'rules.differenceOfSquares',
          sum(
            fraction(
              bracket(root(x), -a) + bracket(root(x), a),
              sum(root(x), -a),
            ),
            b,
          ),
        ],
        ['rules.cancelFactor', sum(root(x), a, b)],
        ['rules.arithmetic', sum(root(x), a + b)],
      ],
    };
  },

  cubes(dice, x) {
    const a = dice.signed(1, 6);
    const quadratic = sum(power(x, 2), term(-a, x), a * a);
    const withTop = (top) => sum(fraction(top, sum(x, a)), term(a, x));
    return {
      latex: withTop(sum(power(x, 3), a ** 3)),
      conditions: excluding(x, -a),
      steps: [
        [
          a > 0 ? 'rules.sumOfCubes' : 'rules.differenceOfCubes',
          withTop(bracket(x, a) + bracket(quadratic)),
        ],
        ['rules.cancelFactor', sum(quadratic, term(a, x))],
        ['rules.combineLikeTerms', sum(power(x, 2), a * a)],
      ],
    };
  },

  doubleAngle(dice, x) {
    const [k, sign] = [dice.between(2, 7), dice.sign()];
    const [sine, cosine] = [`\\sin ${x}`, `\\cos ${x}`];
    const [bottom, conjugate] = [sign, -sign].map((one) =>
      sum(cosine, term(one, sine)),
    );
    const added = term(k * sign, sine);
    const withTop = (top) => sum(fraction(term(k, top), bottom), added);
    return {
      latex: withTop(`\\cos 2${x}`),
      conditions: excluding(bottom, 0),
      steps: [
        ['rules.cosDouble', withTop(bracket(`\\cos^2 ${x}`, `-\\sin^2 ${x}`))],
        [
          'rules.differenceOfSquares',
          withTop(bracket(bottom) + bracket(conjugate)),
        ],
        ['rules.cancelFactor', sum(term(k, bracket(conjugate)), added)],
        ['rules.combineLikeTerms', term(k, cosine)],
      ],
    };
  },

  compoundFraction(dice, x) {
    const [a, sign] = [dice.between(1, 9), dice.sign()];
    const square = power(x, 2);
    const [factor, conjugate] = [sum(x, sign * a), sum(x, -sign * a)];
    const top = fraction(trinomial(x, a, -a), square);
    return {
      latex: fraction(
        `1-${fraction(a * a, square)}`,
        sum(1, term(sign, fraction(a, x))),
      ),
      conditions: excluding(x, 0, -sign * a),
      steps: [
        ['rules.addFractions', fraction(top, fraction(factor, x))],
        ['rules.divideFractions', `${top}\\cdot${fraction(x, factor)}`],
        [
          'rules.differenceOfSquares',
          `${fraction(bracket(factor) + bracket(conjugate), square)}\\cdot${fraction(x, factor)}`,
        ],
        ['rules.cancelFactor', fraction(conjugate, x)],
      ],
    };
  },

  exponentials(dice, x) {
    const [a, b] = dice.distinct(1, 6).map((size) => dice.sign() * size);
    const growth = power('e', x);
    const withSquare = (square) =>
      fraction(sum(square, term(a + b, growth), a * b), sum(growth, a));
    return {
      latex: withSquare(power('e', term(2, x))),
      conditions: a < 0 ? excluding(growth, -a) : [],
      steps: [
        ['rules.powerOfPower', withSquare(power(bracket(growth), 2))],
        [
          'rules.factorTrinomial',
          fraction(bracket(growth, a) + bracket(growth, b), sum(growth, a)),
        ],
        ['rules.cancelFactor', sum(growth, b)],
      ],
    };
  },
};

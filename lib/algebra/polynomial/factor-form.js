import {Rational} from '../../numbers';
import {Refusal} from '../../work';
import {lettersOf} from '../evaluate/forms';
import * as Form from '../normal';
import {asFraction, hasDivisor} from '../simplify/fractions';
import {degree} from './arithmetic';
import {factorWork} from './factor';
import {factorInSeveral} from './factor-several';
import {fromForm, toForm} from './forms';

function* factorWhole(form, budget) {
  const [letter] = lettersOf(form);
  const polynomial = fromForm(form, letter);
  if (!polynomial) {
    const expanded = Form.expand(form);
    return Form.isRational(expanded)
      ? {constant: expanded.value, factors: []}
      : yield* factorInSeveral(expanded, budget);
  }
  const {constant, factors} = yield* factorWork(polynomial, budget);
  return {
    constant,
    factors: factors.map((factor) => ({
      form: toForm(factor.polynomial, Form.symbol(letter)),
      degree: degree(factor.polynomial),
      multiplicity: factor.multiplicity,
    })),
  };
}

/** What a form is already a product of, as pairs of a part and its whole exponent. */
const writtenParts = (form) =>
  Form.factorsOf(form).flatMap((factor) => {
    const isWhole = Form.isInteger(Form.exponentOf(factor));
    const base = isWhole ? Form.baseOf(factor) : factor;
    const count = isWhole ? Form.exponentOf(factor).value.num : 1;
    if (!Number.isSafeInteger(count)) throw new Refusal('maths.tooLong');
    if (!hasDivisor(base)) return [[base, count]];
    const {top, bottom} = asFraction(base);
    return [
      [top, count],
      [bottom, -count],
    ];
  });

/**
 * A form as a rational `constant` and `factors`, `{form, degree, multiplicity}`,
 * irreducible over the rationals. Those of a denominator have a negative multiplicity.
 */
export function* factorForm(form, budget) {
  let constant = Form.coefficientOf(form);
  const byKey = new Map();
  for (const [part, count] of writtenParts(form)) {
    const found = yield* factorWhole(part, budget);
    const power = Rational.pow(found.constant, count);
    if (!power) throw new Refusal('maths.tooLong');
    constant = Rational.mul(constant, power);
    found.factors.forEach((factor) => {
      const before = byKey.get(factor.form.key)?.multiplicity ?? 0;
      byKey.set(factor.form.key, {
        ...factor,
        multiplicity: before + count * factor.multiplicity,
      });
    });
  }
  const factors = [...byKey.values()].filter(
    ({multiplicity}) => multiplicity !== 0,
  );
  return {constant, factors: Rational.isZero(constant) ? [] : factors};
}

import {Rational} from '../../numbers';
import * as Form from '../normal';
import {asOneFraction} from '../simplify/fractions';

/** The distinct outermost parts of a form that hold the unknown and pass `test`. */
export function partsWhere(form, name, test) {
  const search = (part) => {
    if (!Form.dependsOn(part, name)) return [];
    return test(part) ? [part] : (part.args ?? []).flatMap(search);
  };
  return [...new Map(search(form).map((part) => [part.key, part])).values()];
}

/** A term as its factors that hold the unknown, and the `constant` product of the others. */
export function splitTerm(term, name) {
  const factors = Form.factorsOf(term);
  const varying = factors.filter((factor) => Form.dependsOn(factor, name));
  const others = factors.filter((factor) => !varying.includes(factor));
  return {
    varying,
    constant: Form.mul(Form.rational(Form.coefficientOf(term)), ...others),
  };
}

/** A form as the sum of its terms that hold the unknown, and that of the others. */
export function splitSum(form, name) {
  const varying = Form.sumOf(
    Form.termsOf(form).filter((term) => Form.dependsOn(term, name)),
  );
  return {varying, constant: Form.sub(form, varying)};
}

const LARGEST_COUNT = 60;

/** The largest `unit` of which each form is a small whole multiple, with those `counts`, or null. */
export function commonUnit(forms) {
  const first = forms.find((form) => !Form.isZero(form));
  if (!first) return null;
  const measure = Form.leadsWithMinus(first) ? Form.neg(first) : first;
  const ratios = forms.map((form) => asOneFraction(Form.div(form, measure)));
  if (!ratios.every(Form.isRational)) return null;
  const step = ratios
    .map(({value}) => value)
    .reduce(Rational.gcd, Rational.ZERO);
  const counts = ratios.map(({value}) =>
    Rational.toNumber(Rational.div(value, step)),
  );
  return counts.every((count) => Math.abs(count) <= LARGEST_COUNT)
    ? {unit: Form.scale(measure, step), counts}
    : null;
}

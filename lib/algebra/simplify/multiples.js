import {Rational} from '../../numbers';
import * as Form from '../normal';
import {asOneFraction} from './fractions';

const LARGEST_COUNT = 60;

/** The largest `unit` of which each form is a small whole multiple, with those `counts`, or null. */
export function asMultiples(forms) {
  const first = forms.find((form) => !Form.isZero(form));
  if (!first)
    return forms.length > 0
      ? {unit: Form.ONE, counts: forms.map(() => 0)}
      : null;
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

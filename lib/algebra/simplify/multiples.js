import {Rational} from '../../numbers';
import * as Form from '../normal';
import {asOneFraction} from './fractions';

const LARGEST_COUNT = 60;

/** The largest multiple of `measure` of which all the forms are whole multiples, or null. */
export function commonUnit(forms, measure = forms[0], ratioOf = Form.div) {
  const ratios = forms.map((form) => ratioOf(form, measure));
  return ratios.every(Form.isRational)
    ? Form.scale(
        measure,
        ratios.map(({value}) => value).reduce(Rational.gcd, Rational.ZERO),
      )
    : null;
}

const cancelledRatio = (form, measure) =>
  asOneFraction(Form.div(form, measure));

/** The largest `unit` of which each form is a small whole multiple, with those `counts`, or null. */
export function asMultiples(forms) {
  const first = forms.find((form) => !Form.isZero(form));
  if (!first)
    return forms.length > 0
      ? {unit: Form.ONE, counts: forms.map(() => 0)}
      : null;
  const measure = Form.leadsWithMinus(first) ? Form.neg(first) : first;
  const unit = commonUnit(forms, measure, cancelledRatio);
  const counts =
    unit && forms.map((form) => Form.approximate(cancelledRatio(form, unit)));
  return counts?.every((count) => Math.abs(count) <= LARGEST_COUNT)
    ? {unit, counts}
    : null;
}

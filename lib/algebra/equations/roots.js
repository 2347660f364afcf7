import {build} from '../../latex';
import {Complex, Rational} from '../../numbers';
import {unlessRefused} from '../budget';
import {scalarOf} from '../evaluate/forms';
import * as Scalar from '../evaluate/scalar';
import * as Form from '../normal';

// A root is {form, value, multiplicity}. It has no form if it is known only
// approximately, and no value, which is a scalar, if it holds letters.

const BLURRED_BY = 1e-11;
const SIMPLEST = {tolerance: 1e-9, denominator: 1000};

export const exactRoot = (form) => ({
  form,
  value: scalarOf(form),
  multiplicity: 1,
});
export const approximateRoot = (value) => ({
  form: null,
  value,
  multiplicity: 1,
});

/** A root that was worked out from a decimal. A family keeps its form until its members are listed. */
export function blurred(root) {
  if (!root.value) return {...root, isBlurred: true};
  const {re, error} = root.value;
  return approximateRoot(
    Scalar.approximately(root.value, error + BLURRED_BY * Math.abs(re)),
  );
}

export const mayBeReal = ({value}) => !value || value.im === 0;

/** A real root as a form, which for an approximate one is its decimal. */
export const formOf = ({form, value}) =>
  form ?? Form.from(build.number(value.re));

export function areSame(a, b) {
  if (!a.value || !b.value || (a.value.exact && b.value.exact))
    return a.form?.key === b.form?.key;
  return (
    Complex.abs(Complex.sub(a.value, b.value)) <=
    4 * (a.value.error + b.value.error)
  );
}

/** Real roots from the least, then complex ones, then those with letters. */
function compare({value: a}, {value: b}) {
  if (!a || !b) return Number(!a) - Number(!b);
  const across = Math.abs(a.re - b.re) > a.error + b.error ? a.re - b.re : 0;
  return Number(a.im !== 0) - Number(b.im !== 0) || across || a.im - b.im;
}

/** Each root once, in order, with the multiplicities of its copies added up. */
export function distinct(roots) {
  const kept = [];
  roots.forEach((root) => {
    const same = kept.find((other) => areSame(root, other));
    if (same) same.multiplicity += root.multiplicity;
    else kept.push({...root});
  });
  return kept.sort(compare);
}

/** The roots that pass a test which is slow enough to pause after. */
export function* passing(roots, test) {
  const kept = [];
  for (const root of roots) {
    if (test(root)) kept.push(root);
    yield;
  }
  return kept;
}

/** The root as a plain fraction, if one is near it and makes `form` exactly zero. */
export function plainest(root, form, name) {
  if (!root.value || root.value.exact) return root;
  const [re, im] = [root.value.re, root.value.im].map((part) =>
    Rational.near(
      part,
      SIMPLEST.tolerance * Math.abs(part),
      SIMPLEST.denominator,
    ),
  );
  if (!re || !im) return root;
  const guess = Form.add(Form.rational(re), Form.scale(Form.I, im));
  const isExact = unlessRefused(() =>
    Form.isZero(Form.expand(Form.replace(form, Form.symbol(name), guess))),
  );
  return isExact ? {...root, form: guess, value: scalarOf(guess)} : root;
}

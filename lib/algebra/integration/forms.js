import {Rational} from '../../numbers';
import * as Form from '../normal';

// In this folder the variable is always x, after a substitution too. U holds the
// new variable's place until the old one is gone.

const LONGEST_MODEST_KEY = 120;
const HIGHEST_MODEST_POWER = 24;

export const X = Form.symbol('x');
export const U = Form.symbol('#u');

export const varies = (form) => Form.dependsOn(form, X.name);
export const derivativeOf = (form) => Form.differentiate(form, X.name);
export const compose = (outer, inner) => Form.replace(outer, X, inner);
export const raised = (form, whole) => Form.pow(form, Form.integer(whole));
export const logOfSize = (form) => Form.call('ln', Form.call('abs', form));

/** A factor's exponent as a Number, and NaN unless it is whole. */
export function wholeExponentOf(factor) {
  const exponent = Form.exponentOf(factor);
  return Form.isInteger(exponent) ? Rational.toNumber(exponent.value) : NaN;
}

export const isRoot = (form) =>
  form.type === 'power' &&
  Form.isRational(form.args[1]) &&
  !Form.isInteger(form.args[1]);

export const isExponential = (form) =>
  form.type === 'power' && varies(form.args[1]) && !varies(form.args[0]);

/** A term as its `constant` factor times the `rest`. */
export function splitConstant(term) {
  if (term.type !== 'product')
    return varies(term)
      ? {constant: Form.ONE, rest: term}
      : {constant: term, rest: Form.ONE};
  const fixed = term.args.filter((factor) => !varies(factor));
  if (fixed.length === 0 && Rational.isOne(term.coefficient))
    return {constant: Form.ONE, rest: term};
  return {
    constant: Form.mul(Form.rational(term.coefficient), ...fixed),
    rest: Form.productOf(term.args.filter((factor) => !fixed.includes(factor))),
  };
}

/** The a of ax + b, and null for any other form. */
export function slopeOf(form) {
  if (Form.equals(form, X)) return Form.ONE;
  if (form.type !== 'sum' && form.type !== 'product') return null;
  const slopes = Form.termsOf(form)
    .filter(varies)
    .map((term) => {
      const {constant, rest} = splitConstant(term);
      const inner = rest.type === 'product' ? null : slopeOf(rest);
      return inner && Form.mul(constant, inner);
    });
  const slope = slopes.includes(null) ? Form.ZERO : Form.sumOf(slopes);
  return Form.isZero(slope) ? null : slope;
}

/** A factor multiplied into each term. */
export const distribute = (factor, form) =>
  Form.isOne(factor)
    ? form
    : Form.sumOf(Form.termsOf(form).map((term) => Form.mul(factor, term)));

/** The distinct parts of a form that pass a test, outermost first. */
export function partsOf(form, isWanted) {
  const found = new Map();
  function visit(part) {
    if (isWanted(part)) found.set(part.key, part);
    part.args?.forEach(visit);
  }
  visit(form);
  return [...found.values()];
}

/** Replaces the outermost parts for which `change` gives a form. */
export const rewriteParts = (form, change) =>
  change(form) || Form.map(form, (part) => rewriteParts(part, change));

export function firstResult(candidates, attempt) {
  for (const candidate of candidates) {
    const result = attempt(candidate);
    if (result) return result;
  }
  return null;
}

/** Whether a form is small enough for the methods that multiply everything out. */
export const isModest = (form) =>
  form.key.length <= LONGEST_MODEST_KEY &&
  partsOf(
    form,
    (part) => Math.abs(wholeExponentOf(part)) > HIGHEST_MODEST_POWER,
  ).length === 0;

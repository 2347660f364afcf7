import {findNode, freeSymbols} from '../../latex';
import {Rational} from '../../numbers';

// A form is an expression in normal form. Equal forms have equal keys.
//   rational {value}          symbol {name}           call {name, args}
//   sum {args}                unlike terms, none a sum
//   product {coefficient, args}  unlike bases, none a rational or a product
//   power {args: [base, exponent]}
//   other {node}              anything else, such as a matrix, as an expression
// The `raw` makers trust that their parts are already in this shape.

export const rational = (value) => ({
  type: 'rational',
  value,
  key: Rational.toText(value),
});
export const integer = (whole) => rational(Rational.of(whole));
export const fraction = (top, bottom) => rational(Rational.of(top, bottom));
export const symbol = (name) => ({type: 'symbol', name, key: name});

export const ZERO = integer(0);
export const ONE = integer(1);
export const MINUS_ONE = integer(-1);
export const TWO = integer(2);
export const HALF = fraction(1, 2);
export const E = symbol('e');
export const I = symbol('i');
export const PI = symbol('pi');

const byKey = (a, b) => (a.key < b.key ? -1 : 1);

function keyOf(args) {
  let {key} = args[0];
  for (let at = 1; at < args.length; at++) key += ` ${args[at].key}`;
  return key;
}

export function rawSum(terms) {
  if (terms.length < 2) return terms[0] ?? ZERO;
  terms.sort(byKey);
  return {type: 'sum', args: terms, key: `+(${keyOf(terms)})`};
}

export function rawProduct(coefficient, factors) {
  if (factors.length === 0 || coefficient.num === 0)
    return rational(coefficient);
  if (factors.length === 1 && Rational.isOne(coefficient)) return factors[0];
  const likeness = keyOf(factors.length > 1 ? factors.sort(byKey) : factors);
  const key = `*(${likeness} ${Rational.toText(coefficient)})`;
  return {type: 'product', coefficient, args: factors, likeness, key};
}

export const rawPower = (base, exponent) => ({
  type: 'power',
  args: [base, exponent],
  key: `^(${base.key} ${exponent.key})`,
});

export const rawCall = (name, args) => ({
  type: 'call',
  name,
  args,
  key: `${name}(${keyOf(args)})`,
});

export const equals = (a, b) => a.key === b.key;
export const isZero = (form) => form.key === '0';
export const isOne = (form) => form.key === '1';
export const isRational = (form) => form.type === 'rational';
export const isInteger = (form) =>
  isRational(form) && Rational.isInteger(form.value);
export const isCall = (form, name) =>
  form.type === 'call' && form.name === name;

export function termsOf(form) {
  if (form.type === 'sum') return form.args;
  return isZero(form) ? [] : [form];
}

export function coefficientOf(term) {
  return isRational(term) ? term.value : (term.coefficient ?? Rational.ONE);
}

/** A term's factors, without its coefficient. */
export function factorsOf(term) {
  if (term.type === 'product') return term.args;
  return isRational(term) ? [] : [term];
}

export const baseOf = (factor) =>
  factor.type === 'power' ? factor.args[0] : factor;
export const exponentOf = (factor) =>
  factor.type === 'power' ? factor.args[1] : ONE;

/** Like terms, which differ only in their coefficients, have the same likeness. */
export const likenessOf = (term) =>
  isRational(term) ? '' : (term.likeness ?? term.key);

/** True of exactly one of a form and its negative, zero aside. */
export function leadsWithMinus(form) {
  const leading =
    form.type === 'sum'
      ? form.args.reduce((a, b) => (likenessOf(a) > likenessOf(b) ? a : b))
      : form;
  return Rational.isNegative(coefficientOf(leading));
}

export function dependsOn(form, name) {
  if (form.type === 'symbol') return form.name === name;
  if (form.type !== 'other')
    return form.args?.some((arg) => dependsOn(arg, name)) ?? false;
  // Neither ∫ 1 dx nor dy/dx holds an x of its own.
  const isTakenAlong = (node) =>
    node.variable === name && node.args.length === 1;
  return (
    freeSymbols(form.node).includes(name) ||
    findNode(form.node, isTakenAlong) !== null
  );
}

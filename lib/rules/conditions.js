// Settling a condition gives the conditions that remain: none if it holds, and null if it fails.
import {Form, Polynomial, unlessRefused} from '../algebra';
import {build} from '../latex';
import {Rational} from '../numbers';
import {unknownsOf} from '../solver';
import {ZERO, formOf, hasComplexLetter, shapeOf} from './nodes';

const SIGNS_ALLOWED = {
  '>': [1],
  '>=': [0, 1],
  '<': [-1],
  '<=': [-1, 0],
  '!=': [-1, 1],
};
const MIRRORED = {'>': '<', '>=': '<=', '<': '>', '<=': '>=', '!=': '!='};

const verdict = (holds) => (holds ? [] : null);

export const keyOf = (condition) => shapeOf(condition) + condition.operators;

export const distinct = (conditions) => [
  ...new Map(
    conditions.map((condition) => [keyOf(condition), condition]),
  ).values(),
];

function isPositive(form) {
  if (Form.approximate(form) > 0 || Form.isCall(form, 'cosh')) return true;
  if (!form.args || !Form.isNeverNegative(form)) return false;
  if (form.type === 'sum') return form.args.some(isPositive);
  if (form.type === 'power') return isPositive(form.args[0]);
  return form.type === 'product' && form.args.every(isPositive);
}

function possibleSigns(form) {
  const value = Form.approximate(form);
  if (!Number.isNaN(value)) return [Math.sign(value)];
  for (const [sign, size] of [
    [1, form],
    [-1, Form.neg(form)],
  ]) {
    if (Form.isNeverNegative(size))
      return isPositive(size) ? [sign] : [0, sign];
  }
  return [-1, 0, 1];
}

export const isNotZero = (form) =>
  build.relation(['!='], [Form.toExpression(form), ZERO]);

/** x + 8 ≥ 0 as x ≥ -8, or null if the difference of the sides isn't linear in one letter. */
function solvedForLetter(operator, difference, names) {
  const line =
    names.length === 1 &&
    unlessRefused(() => Polynomial.fromForm(difference, names[0]));
  if (line?.length !== 2) return null;
  const edge = Form.rational(Rational.neg(Rational.div(line[0], line[1])));
  return build.relation(
    [Rational.isNegative(line[1]) ? MIRRORED[operator] : operator],
    [build.symbol(names[0]), Form.toExpression(edge)],
  );
}

/** 18x³ has the sign of 18x. */
function withSameSign(form) {
  const isOddPower = (factor) =>
    Form.approximate(Form.exponentOf(factor)) % 2 === 1;
  const factors = Form.factorsOf(form).map((factor) =>
    isOddPower(factor) ? Form.baseOf(factor) : factor,
  );
  return Form.scale(Form.productOf(factors), Form.coefficientOf(form));
}

function settleRelation(condition) {
  const [operator] = condition.operators;
  const difference = formOf(build.sub(...condition.args));
  if (!difference) return null;
  const names = unknownsOf(Form.toExpression(difference));
  if (!Form.isReal(difference)) {
    if (operator !== '!=') return null;
    return names.length > 0 ? [condition] : [];
  }
  const signs = possibleSigns(difference);
  const failing = signs.filter(
    (sign) => !SIGNS_ALLOWED[operator].includes(sign),
  );
  if (failing.length === 0 || failing.length === signs.length)
    return verdict(failing.length === 0);
  // Met only where it is zero, as x² ≤ 0 is, a condition is of no use.
  if (signs.length === 2 && !failing.includes(0)) return null;

  const failsOnlyAtZero = failing.length === 1 && failing[0] === 0;
  if (failsOnlyAtZero && ['product', 'power'].includes(difference.type))
    return settleAll(
      Form.factorsOf(difference).map(Form.baseOf).map(isNotZero),
    );
  return [
    solvedForLetter(operator, withSameSign(difference), names) ?? condition,
  ];
}

function settleMembership(condition) {
  const [member, set] = condition.args;
  const form = formOf(member);
  if (!form || form.isOpaque || !Form.isReal(form)) return null;
  if (set.name === 'mathbb:R')
    return hasComplexLetter(member) ? [condition] : [];
  return unknownsOf(member).length > 0
    ? [condition]
    : verdict(Form.isInteger(form));
}

export const settle = (condition) =>
  condition.type === 'in'
    ? settleMembership(condition)
    : settleRelation(condition);

export function settleAll(conditions) {
  const settled = conditions.map(settle);
  return settled.includes(null) ? null : settled.flat();
}

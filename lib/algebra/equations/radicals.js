import {Rational} from '../../numbers';
import {finish} from '../../work';
import {characteristic} from '../matrices/arithmetic';
import {exactField} from '../matrices/exact';
import * as Form from '../normal';
import * as Polynomial from '../polynomial';
import {partsWhere} from './parts';

const HIGHEST_ROOT = 6;

const isRadical = (form) =>
  Form.isRational(Form.exponentOf(form)) &&
  !Form.isInteger(Form.exponentOf(form));

/** Puts `letter` for the finest root of the longest radicand: √x + ∛x is t³ + t². */
function aroundRadical(form, name, letter) {
  const [longest] = partsWhere(form, name, isRadical)
    .map(Form.baseOf)
    .sort((a, b) => b.key.length - a.key.length);
  if (!longest) return null;
  const isRoot = (part) =>
    isRadical(part) && Form.equals(Form.baseOf(part), longest);
  const unit = partsWhere(form, name, isRoot)
    .map((root) => Form.exponentOf(root).value)
    .reduce(Rational.gcd, Rational.ONE);
  const replace = (part) =>
    isRoot(part)
      ? Form.pow(
          letter,
          Form.scale(Form.exponentOf(part), Rational.inverse(unit)),
        )
      : Form.map(part, replace);
  return {outer: replace(form), radicand: longest, degree: unit.den};
}

/** The product of a form's conjugates, which is free of one of its roots: a + b√u gives a² - b²u. */
export function withoutRadical(form, name, letter, budget) {
  const {outer, radicand, degree} = aroundRadical(form, name, letter) ?? {};
  const coefficients =
    degree <= HIGHEST_ROOT && Polynomial.coefficientsIn(outer, letter.name);
  if (!coefficients) return null;
  // That product is the determinant of multiplying by the form, among the powers of the root.
  const powers = Array.from({length: degree}, (_, power) => power);
  const rows = powers.map((shift) => {
    const shifted = [...new Array(shift).fill(Form.ZERO), ...coefficients];
    return powers.map((power) =>
      Polynomial.fromCoefficients(
        shifted.filter((_, at) => at % degree === power),
        radicand,
      ),
    );
  });
  return finish(characteristic(rows, exactField(budget))).coefficients[0];
}

import {Refusal} from '../../work';
import {unlessGivenUp} from '../budget';
import {polynomialRoots} from '../equations/polynomial-roots';
import {SCALARS} from '../evaluate/field';
import {hasLetters, scalarOf, vanishes} from '../evaluate/forms';
import {trusted} from '../evaluate/scalar';
import * as Form from '../normal';
import * as Polynomial from '../polynomial';
import {simplifyForm} from '../simplify';
import {asFraction} from '../simplify/fractions';
import {characteristic, eliminate, mapEntries} from './arithmetic';
import {exactField} from './exact';

export {exactValue} from './exact';
export {isMatrix, mapValue} from './operations';

const EIGENVALUE = Form.symbol('text:eigenvalue');

/** A form, or a list or a matrix of them, simplified one at a time. */
export function* simplifyEach(value) {
  if (!Array.isArray(value)) {
    yield;
    return simplifyForm(value);
  }
  const parts = [];
  for (const part of value)
    parts.push(Form.isRational(part) ? part : yield* simplifyEach(part));
  return parts;
}

/** The distinct eigenvalues of rows of forms, as roots. */
export function* eigenvaluesOf(matrix, budget) {
  const found = yield* characteristic(matrix, exactField(budget));
  const coefficients = yield* simplifyEach(found.coefficients);
  const roots = yield* polynomialRoots(
    Polynomial.fromCoefficients(coefficients, EIGENVALUE),
    EIGENVALUE.name,
    budget,
  );
  const count = roots?.reduce(
    (total, {multiplicity}) => total + multiplicity,
    0,
  );
  if (count !== matrix.length)
    throw new Refusal('solving.notSolved_eigenvalues');
  return roots;
}

const withoutSign = (form) =>
  Form.termsOf(form).every(Form.leadsWithMinus) ? Form.neg(form) : form;

/** What must not be zero for an elimination with letters to hold, or null. */
function divisorOf(pivotProduct) {
  const divisor =
    hasLetters(pivotProduct) && simplifyForm(asFraction(pivotProduct).top);
  return divisor && hasLetters(divisor) ? withoutSign(divisor) : null;
}

/** What must not be zero for rows of forms to have their usual rank, or null. */
export function* divisorOfRank(matrix, budget) {
  if (!matrix.flat().some(hasLetters)) return null;
  const found = yield* eliminate(matrix, matrix[0].length, exactField(budget));
  return divisorOf(found.pivotProduct);
}

/** The coefficients of form = 0, and last its right side. */
function rowOf(form, unknowns) {
  const row = new Array(unknowns.length + 1).fill(Form.ZERO);
  for (const term of Form.termsOf(Form.expand(form))) {
    const factors = Form.factorsOf(term);
    const unknown = factors.find(({key}) => unknowns.includes(key));
    const others = factors.filter((factor) => factor !== unknown);
    if (
      others.some((factor) =>
        unknowns.some((name) => Form.dependsOn(factor, name)),
      )
    ) {
      throw new Refusal('solving.notLinear');
    }
    const size = Form.rational(Form.coefficientOf(term));
    const coefficient = others.length > 0 ? Form.mul(size, ...others) : size;
    const column = unknown ? unknowns.indexOf(unknown.key) : unknowns.length;
    const entry = unknown ? coefficient : Form.neg(coefficient);
    row[column] =
      row[column] === Form.ZERO ? entry : Form.add(row[column], entry);
  }
  return row;
}

function* solveExactly(augmented, unknowns, budget) {
  const {rows, pivots, pivotProduct} = yield* eliminate(
    augmented,
    unknowns.length,
    exactField(budget),
  );
  const rank = pivots.length;
  const contradictions = rows
    .slice(rank)
    .map((row) => row.at(-1))
    .filter((side) => !vanishes(side));

  const divisor = divisorOf(pivotProduct);
  if (contradictions.length > 0) {
    if (divisor || contradictions.every(hasLetters))
      throw new Refusal('solving.notSolved_letters');
    return {rank, values: null};
  }
  const sides = yield* simplifyEach(rows.map((row) => row.at(-1)));
  const values = pivots.map((column, at) => {
    const free = unknowns.flatMap((name, other) =>
      pivots.includes(other)
        ? []
        : [Form.mul(rows[at][other], Form.symbol(name))],
    );
    const side = sides[at];
    const form = free.length > 0 ? Form.sub(side, Form.sumOf(free)) : side;
    return {name: unknowns[column], form, value: scalarOf(form)};
  });
  return {
    rank,
    values,
    divisor,
  };
}

/** For a regular square system of numbers. Rounding could not tell the rank of any other. */
function* solveInDecimals(augmented, unknowns) {
  const tooLong = new Refusal('maths.tooLong');
  if (augmented.length !== unknowns.length || augmented.flat().some(hasLetters))
    throw tooLong;
  const {rows, pivots} = yield* eliminate(
    mapEntries(augmented, scalarOf),
    unknowns.length,
    SCALARS,
  );
  if (pivots.length < unknowns.length) throw tooLong;
  const values = unknowns.map((name, at) => ({
    name,
    form: null,
    value: trusted(rows[at].at(-1)),
  }));
  return {rank: pivots.length, values, divisor: null};
}

/**
 * Solves the linear equations form = 0. Gives the `rank` and, if there are solutions,
 * `values` for the unknowns that aren't free, and a `divisor` that they need not to be zero.
 * A value has no `form` where roots, sines or i make the exact ones too long to find.
 */
export function* solveLinear(forms, unknowns, budget) {
  const augmented = forms.map((form) => rowOf(form, unknowns));
  return (
    (yield* unlessGivenUp(solveExactly(augmented, unknowns, budget))) ??
    (yield* solveInDecimals(augmented, unknowns))
  );
}

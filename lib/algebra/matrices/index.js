import {Refusal} from '../../work';
import {polynomialRoots} from '../equations/polynomial-roots';
import {hasLetters, vanishes} from '../evaluate/forms';
import * as Form from '../normal';
import * as Polynomial from '../polynomial';
import {simplifyForm} from '../simplify';
import {asFraction} from '../simplify/fractions';
import {characteristic, eliminate} from './arithmetic';
import {exactField} from './exact';

export {exactValue, holdsMatrix} from './exact';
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
  const coefficients = yield* simplifyEach(
    characteristic(matrix, exactField(budget)).coefficients,
  );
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
export const divisorOfRank = (matrix, budget) =>
  divisorOf(
    eliminate(matrix, matrix[0].length, exactField(budget)).pivotProduct,
  );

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

/**
 * Solves the linear equations form = 0. Gives the `rank` and, if there are solutions,
 * `values` for the unknowns that aren't free, and a `divisor` that they need not to be zero.
 */
export function* solveLinear(forms, unknowns, budget) {
  const {rows, pivots, pivotProduct} = eliminate(
    forms.map((form) => rowOf(form, unknowns)),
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
    return {
      name: unknowns[column],
      form: free.length > 0 ? Form.sub(side, Form.sumOf(free)) : side,
    };
  });
  return {
    rank,
    values,
    divisor,
  };
}

import {Refusal} from '../../work';
import * as Matrix from './arithmetic';

// A value is a member of a field, or a matrix of them.

export const isMatrix = Array.isArray;

export function scalarOnly(value) {
  if (!isMatrix(value)) return value;
  if (value.flat().length === 1) return value[0][0];
  throw new Refusal('maths.dimension_number');
}

export const mapValue = (value, change) =>
  isMatrix(value)
    ? Matrix.mapEntries(value, (entry) => change(entry))
    : change(value);

const VECTOR_PRODUCTS = {cdot: Matrix.dot, times: Matrix.cross};

const entrywise = (name) => (matrix, field) =>
  mapValue(matrix, (entry) => field.call(name, entry));

const MATRIX_CALLS = {
  abs: (matrix, field) =>
    (Matrix.isVector(matrix) ? Matrix.norm : Matrix.det)(matrix, field),
  norm: Matrix.norm,
  det: Matrix.det,
  trace: Matrix.trace,
  rank: Matrix.rank,
  transpose: Matrix.transpose,
  inverse: Matrix.inverse,
  conj: entrywise('conj'),
  re: entrywise('re'),
  im: entrywise('im'),
};

/** The arithmetic of values over one field. */
export function operationsOver(field) {
  function mul(a, b, sign) {
    if (!isMatrix(a) && !isMatrix(b)) return field.mul(a, b);
    if (!isMatrix(a)) return mapValue(b, (entry) => field.mul(a, entry));
    if (!isMatrix(b)) return mul(b, a);
    const areVectors =
      Matrix.isVector(a) && Matrix.isVector(b) && a[0].length !== b.length;
    return ((areVectors && VECTOR_PRODUCTS[sign]) || Matrix.mul)(a, b, field);
  }

  function pow(base, exponent) {
    if (!isMatrix(base)) return field.pow(base, scalarOnly(exponent));
    const count = field.wholeValueOf(scalarOnly(exponent));
    if (!Number.isSafeInteger(count))
      throw new Refusal('maths.dimension_power');
    return Matrix.pow(base, count, field);
  }

  return {
    mul,
    pow,
    add: (a, b) =>
      isMatrix(a) && isMatrix(b)
        ? Matrix.add(a, b, field)
        : field.add(scalarOnly(a), scalarOnly(b)),
    div: (a, b) => mapValue(a, (entry) => field.div(entry, scalarOnly(b))),
    call: (name, args) =>
      isMatrix(args[0]) && MATRIX_CALLS[name]
        ? MATRIX_CALLS[name](args[0], field)
        : field.call(name, ...args.map(scalarOnly)),
  };
}

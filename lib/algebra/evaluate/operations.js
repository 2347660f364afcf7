import {Refusal} from '../../work';
import * as Matrix from './matrix';
import * as Scalar from './scalar';
import * as ScalarFunctions from './scalar-functions';

// Arithmetic on values, each of which is a scalar or a matrix.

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

export const add = (a, b) =>
  isMatrix(a) && isMatrix(b)
    ? Matrix.add(a, b)
    : Scalar.add(scalarOnly(a), scalarOnly(b));

const VECTOR_PRODUCTS = {cdot: Matrix.dot, times: Matrix.cross};

export function mul(a, b, sign) {
  if (!isMatrix(a) && !isMatrix(b)) return Scalar.mul(a, b);
  if (!isMatrix(a)) return mapValue(b, (entry) => Scalar.mul(a, entry));
  if (!isMatrix(b)) return mul(b, a);
  const areVectors =
    Matrix.isVector(a) && Matrix.isVector(b) && a[0].length !== b.length;
  return ((areVectors && VECTOR_PRODUCTS[sign]) || Matrix.mul)(a, b);
}

export const div = (a, b) =>
  mapValue(a, (entry) => Scalar.div(entry, scalarOnly(b)));

export function pow(base, exponent) {
  if (!isMatrix(base)) return ScalarFunctions.pow(base, scalarOnly(exponent));
  const count = Scalar.wholeValueOf(scalarOnly(exponent));
  if (!Number.isSafeInteger(count)) throw new Refusal('maths.dimension_power');
  return Matrix.pow(base, count);
}

const entrywise = (name) => (matrix) =>
  mapValue(matrix, (entry) => ScalarFunctions.call(name, entry));

const MATRIX_CALLS = {
  abs: (matrix) =>
    Matrix.isVector(matrix) ? Matrix.norm(matrix) : Matrix.det(matrix),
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

export const call = (name, args) =>
  isMatrix(args[0]) && MATRIX_CALLS[name]
    ? MATRIX_CALLS[name](args[0])
    : ScalarFunctions.call(name, ...args.map(scalarOnly));

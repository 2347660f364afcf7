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

const QUICK_CALLS = {
  norm: Matrix.norm,
  trace: Matrix.trace,
  transpose: Matrix.transpose,
  conj: entrywise('conj'),
  re: entrywise('re'),
  im: entrywise('im'),
};

const LONG_CALLS = {
  det: Matrix.det,
  rank: Matrix.rank,
  inverse: Matrix.inverse,
};

function* call([matrix], {name}, field) {
  if (!isMatrix(matrix)) return null;
  const sizeName = Matrix.isVector(matrix) ? 'norm' : 'det';
  const meant = name === 'abs' ? sizeName : name;
  return LONG_CALLS[meant]
    ? yield* LONG_CALLS[meant](matrix, field)
    : QUICK_CALLS[meant]?.(matrix, field);
}

function* times(a, b, sign, field) {
  if (!isMatrix(a)) return mapValue(b, (entry) => field.mul(a, entry));
  if (!isMatrix(b)) return mapValue(a, (entry) => field.mul(b, entry));
  const areVectors =
    Matrix.isVector(a) && Matrix.isVector(b) && a[0].length !== b.length;
  return areVectors && VECTOR_PRODUCTS[sign]
    ? VECTOR_PRODUCTS[sign](a, b, field)
    : yield* Matrix.mul(a, b, field);
}

function* mul([first, ...others], {sign}, field) {
  let product = first;
  for (const factor of others)
    product = yield* times(product, factor, sign, field);
  return product;
}

function* pow([base, exponent], node, field) {
  if (!isMatrix(base)) return null;
  const count = field.wholeValueOf(scalarOnly(exponent));
  if (!Number.isSafeInteger(count)) throw new Refusal('maths.dimension_power');
  return yield* Matrix.pow(base, count, field);
}

const LONG_OPERATIONS = {call, mul, pow};

const QUICK_OPERATIONS = {
  add: (terms, field) =>
    terms.reduce((a, b) =>
      isMatrix(a) && isMatrix(b)
        ? Matrix.add(a, b, field)
        : field.add(scalarOnly(a), scalarOnly(b)),
    ),
  neg: ([value], field) => mapValue(value, field.neg),
  div: ([top, bottom], field) =>
    mapValue(top, (entry) => field.div(entry, scalarOnly(bottom))),
  unit: ([amount]) => amount,
};

/** A node's value from those of its children, some of them matrices. Nothing if it takes only numbers. */
export function* matrixOperation(node, args, field) {
  return LONG_OPERATIONS[node.type]
    ? yield* LONG_OPERATIONS[node.type](args, node, field)
    : QUICK_OPERATIONS[node.type]?.(args, field);
}

import {Complex} from '../../numbers';
import {Refusal} from '../../work';
import * as Scalar from './scalar';
import {call} from './scalar-functions';

// A matrix is an array of rows of scalars, so exact entries stay exact.

const LARGEST_SQUARE = 20;

const shapeOf = (matrix) => `${matrix.length}×${matrix[0].length}`;
const mismatch = (a, b) =>
  new Refusal('maths.dimension', {left: shapeOf(a), right: shapeOf(b)});

export const isVector = (matrix) =>
  matrix.length === 1 || matrix[0].length === 1;
export const mapEntries = (matrix, change) =>
  matrix.map((row, down) =>
    row.map((entry, across) => change(entry, down, across)),
  );
export const transpose = (matrix) =>
  matrix[0].map((_, across) => matrix.map((row) => row[across]));

function square(matrix) {
  if (matrix.length !== matrix[0].length) {
    throw new Refusal('maths.dimension_square', {shape: shapeOf(matrix)});
  }
  return matrix;
}

const identityLike = (matrix) =>
  mapEntries(square(matrix), (_, down, across) =>
    down === across ? Scalar.ONE : Scalar.ZERO,
  );

export function add(a, b) {
  if (shapeOf(a) !== shapeOf(b)) throw mismatch(a, b);
  return mapEntries(a, (entry, down, across) =>
    Scalar.add(entry, b[down][across]),
  );
}

const sumOfProducts = (left, right) =>
  left.reduce(
    (sum, entry, at) => Scalar.add(sum, Scalar.mul(entry, right[at])),
    Scalar.ZERO,
  );

export function mul(a, b) {
  if (a[0].length !== b.length) throw mismatch(a, b);
  const columns = transpose(b);
  return a.map((row) => columns.map((column) => sumOfProducts(row, column)));
}

export function dot(a, b) {
  if (a.flat().length !== b.flat().length) throw mismatch(a, b);
  return sumOfProducts(a.flat(), b.flat());
}

export function cross(a, b) {
  const left = a.flat();
  const right = b.flat();
  if (left.length !== 3 || right.length !== 3)
    throw new Refusal('maths.dimension_cross');
  const term = (first, second) =>
    Scalar.mul(left[first % 3], right[second % 3]);
  return mapEntries(a, (_, down, across) => {
    const axis = down + across;
    return Scalar.sub(term(axis + 1, axis + 2), term(axis + 2, axis + 1));
  });
}

function pivotRowOf(rows, from, column) {
  let best = -1;
  let bestSize = 0;
  for (let at = from; at < rows.length; at++) {
    const size = Complex.abs(rows[at][column]);
    if (size > bestSize) {
      best = at;
      bestSize = size;
    }
  }
  return best;
}

/**
 * Gaussian elimination with partial pivoting, over the first `width` columns.
 * Gives the reduced rows, the column of each pivot, and the pivots' signed product.
 */
export function eliminate(matrix, width = matrix[0].length) {
  if (Math.min(matrix.length, width) > LARGEST_SQUARE)
    throw new Refusal('maths.tooLong');
  let rows = [...matrix];
  let pivotProduct = Scalar.ONE;
  const pivots = [];
  for (let column = 0; column < width; column++) {
    const top = pivots.length;
    const best = pivotRowOf(rows, top, column);
    if (best < 0) continue;
    const pivot = rows[best][column];
    const pivotRow = rows[best].map((entry, at) =>
      at === column ? Scalar.ONE : Scalar.div(entry, pivot),
    );
    const cleared = (row) =>
      row.map((entry, at) =>
        at === column
          ? Scalar.ZERO
          : Scalar.sub(entry, Scalar.mul(row[column], pivotRow[at])),
      );
    pivotProduct = Scalar.mul(
      pivotProduct,
      best === top ? pivot : Scalar.neg(pivot),
    );
    rows[best] = rows[top];
    rows = rows.map((row, at) => (at === top ? pivotRow : cleared(row)));
    pivots.push(column);
  }
  return {rows, pivots, pivotProduct};
}

export const rank = (matrix) => Scalar.whole(eliminate(matrix).pivots.length);

export function det(matrix) {
  const {pivots, pivotProduct} = eliminate(square(matrix));
  return pivots.length === matrix.length ? pivotProduct : Scalar.ZERO;
}

export function inverse(matrix) {
  const size = matrix.length;
  const augmented = identityLike(matrix).map((row, at) => [
    ...matrix[at],
    ...row,
  ]);
  const {rows, pivots} = eliminate(augmented, size);
  if (pivots.length < size) throw new Refusal('maths.singular');
  return rows.map((row) => row.slice(size));
}

export function pow(matrix, exponent) {
  if (exponent < 0) return pow(inverse(matrix), -exponent);
  if (exponent === 0) return identityLike(matrix);
  if (exponent === 1) return square(matrix);
  const half = pow(matrix, Math.floor(exponent / 2));
  return exponent % 2 === 0 ? mul(half, half) : mul(mul(half, half), matrix);
}

export const trace = (matrix) =>
  square(matrix).reduce(
    (sum, row, at) => Scalar.add(sum, row[at]),
    Scalar.ZERO,
  );

export function norm(vector) {
  // A matrix has several norms, and the bars don't say which.
  if (!isVector(vector)) throw new Refusal('maths.dimension_vector');
  const sizes = vector.flat().map((entry) => call('abs', entry));
  return call('sqrt', sumOfProducts(sizes, sizes));
}

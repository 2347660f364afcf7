import {Refusal} from '../../work';

// A matrix is an array of rows. Its entries belong to a `field`, which gives
// ZERO, ONE, whole, neg, add, sub, mul, div, call, wholeValueOf, sizeOf and,
// if its members can be more than numbers, isFormula. What takes n³ steps is work,
// which pauses after each row.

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

export function square(matrix) {
  if (matrix.length !== matrix[0].length) {
    throw new Refusal('maths.dimension_square', {shape: shapeOf(matrix)});
  }
  return matrix;
}

const identityLike = (matrix, field) =>
  mapEntries(square(matrix), (_, down, across) =>
    down === across ? field.ONE : field.ZERO,
  );

export function add(a, b, field) {
  if (shapeOf(a) !== shapeOf(b)) throw mismatch(a, b);
  return mapEntries(a, (entry, down, across) =>
    field.add(entry, b[down][across]),
  );
}

const sumOfProducts = (left, right, field) =>
  left.reduce(
    (sum, entry, at) => field.add(sum, field.mul(entry, right[at])),
    field.ZERO,
  );

export function* mul(a, b, field) {
  if (a[0].length !== b.length) throw mismatch(a, b);
  const columns = transpose(b);
  const rows = [];
  for (const row of a) {
    rows.push(columns.map((column) => sumOfProducts(row, column, field)));
    yield;
  }
  return rows;
}

export function dot(a, b, field) {
  if (a.flat().length !== b.flat().length) throw mismatch(a, b);
  return sumOfProducts(a.flat(), b.flat(), field);
}

export function cross(a, b, field) {
  const left = a.flat();
  const right = b.flat();
  if (left.length !== 3 || right.length !== 3)
    throw new Refusal('maths.dimension_cross');
  const term = (first, second) => field.mul(left[first % 3], right[second % 3]);
  return mapEntries(a, (_, down, across) => {
    const axis = down + across;
    return field.sub(term(axis + 1, axis + 2), term(axis + 2, axis + 1));
  });
}

function pivotRowOf(rows, from, column, field) {
  let best = -1;
  let bestSize = 0;
  for (let at = from; at < rows.length; at++) {
    const size = field.sizeOf(rows[at][column]);
    if (size > bestSize) {
      best = at;
      bestSize = size;
    }
  }
  return best;
}

/** Takes from `row` the multiple of `pivotRow` that clears its entry in `column`. */
function clear(row, pivotRow, column, field) {
  const factor = row[column];
  row[column] = field.ZERO;
  for (let at = column + 1; at < row.length; at++) {
    if (pivotRow[at] !== field.ZERO)
      row[at] = field.sub(row[at], field.mul(factor, pivotRow[at]));
  }
}

function* toEchelon(matrix, width, field) {
  if (Math.min(matrix.length, width) > LARGEST_SQUARE)
    throw new Refusal('maths.tooLong');
  const rows = matrix.map((row) => [...row]);
  let pivotProduct = field.ONE;
  const pivots = [];
  for (let column = 0; column < width; column++) {
    const top = pivots.length;
    const best = pivotRowOf(rows, top, column, field);
    if (best < 0) continue;
    const pivot = rows[best][column];
    const pivotRow = rows[best].map((entry, at) =>
      at > column ? field.div(entry, pivot) : field.ZERO,
    );
    pivotRow[column] = field.ONE;
    pivotProduct = field.mul(
      pivotProduct,
      best === top ? pivot : field.neg(pivot),
    );
    rows[best] = rows[top];
    rows[top] = pivotRow;
    rows.slice(top + 1).forEach((row) => clear(row, pivotRow, column, field));
    pivots.push(column);
    yield;
  }
  return {rows, pivots, pivotProduct};
}

// Fractions of formulas swell, and the characteristic polynomial needs none.
const holdsFormula = (matrix, {isFormula}) =>
  Boolean(isFormula) && matrix.some((row) => row.some(isFormula));

const detFrom = ({coefficients: [constant], cofactors}, field) =>
  cofactors.length % 2 === 0 ? constant : field.neg(constant);

/** What `eliminate` gives, with one division for each entry. Only for a regular square of formulas. */
function* reduceByAdjugate(matrix, width, field) {
  const left = matrix.map((row) => row.slice(0, width));
  if (!holdsFormula(left, field)) return null;
  const found = yield* characteristic(left, field);
  const divisor = field.neg(found.coefficients[0]);
  if (field.sizeOf(divisor) === 0) return null;
  const right = yield* mul(
    found.cofactors,
    matrix.map((row) => row.slice(width)),
    field,
  );
  const rows = identityLike(left, field);
  for (const [at, row] of rows.entries()) {
    for (const entry of right[at]) {
      row.push(field.div(entry, divisor));
      yield;
    }
  }
  return {
    rows,
    pivots: left.map((_, at) => at),
    pivotProduct: detFrom(found, field),
  };
}

/**
 * Gaussian elimination with partial pivoting, over the first `width` columns.
 * Gives the reduced rows, the column of each pivot, and the pivots' signed product.
 */
export function* eliminate(matrix, width, field) {
  const reduced =
    matrix.length === width && (yield* reduceByAdjugate(matrix, width, field));
  if (reduced) return reduced;
  const echelon = yield* toEchelon(matrix, width, field);
  const {rows, pivots} = echelon;
  for (let top = pivots.length - 1; top > 0; top--) {
    rows
      .slice(0, top)
      .forEach((row) => clear(row, rows[top], pivots[top], field));
    yield;
  }
  return echelon;
}

export function* rank(matrix, field) {
  const {pivots} = yield* toEchelon(matrix, matrix[0].length, field);
  return field.whole(pivots.length);
}

export function* det(matrix, field) {
  if (holdsFormula(matrix, field))
    return detFrom(yield* characteristic(matrix, field), field);
  const {pivots, pivotProduct} = yield* toEchelon(
    square(matrix),
    matrix.length,
    field,
  );
  return pivots.length === matrix.length ? pivotProduct : field.ZERO;
}

export function* inverse(matrix, field) {
  const size = matrix.length;
  const augmented = identityLike(matrix, field).map((row, at) => [
    ...matrix[at],
    ...row,
  ]);
  const {rows, pivots} = yield* eliminate(augmented, size, field);
  if (pivots.length < size) throw new Refusal('maths.singular');
  return rows.map((row) => row.slice(size));
}

export function* pow(matrix, exponent, field) {
  if (exponent < 0)
    return yield* pow(yield* inverse(matrix, field), -exponent, field);
  if (exponent === 0) return identityLike(matrix, field);
  if (exponent === 1) return square(matrix);
  const half = yield* pow(matrix, Math.floor(exponent / 2), field);
  const even = yield* mul(half, half, field);
  return exponent % 2 === 0 ? even : yield* mul(even, matrix, field);
}

export const trace = (matrix, field) =>
  square(matrix).reduce((sum, row, at) => field.add(sum, row[at]), field.ZERO);

export function norm(vector, field) {
  // A matrix has several norms, and the bars don't say which.
  if (!isVector(vector)) throw new Refusal('maths.dimension_vector');
  const sizes = vector.flat().map((entry) => field.call('abs', entry));
  return field.call('sqrt', sumOfProducts(sizes, sizes, field));
}

/**
 * Faddeev and LeVerrier's method. Gives the `coefficients` of det(λI - A), lowest
 * first, and in `cofactors` the adjugate of -A.
 */
export function* characteristic(matrix, field) {
  if (square(matrix).length > LARGEST_SQUARE)
    throw new Refusal('maths.tooLong');
  const coefficients = [field.ONE];
  let product = mapEntries(matrix, () => field.ZERO);
  let cofactors;
  for (let step = 1; step <= matrix.length; step++) {
    cofactors = mapEntries(product, (entry, down, across) =>
      down === across ? field.add(entry, coefficients[0]) : entry,
    );
    product = step === 1 ? matrix : yield* mul(matrix, cofactors, field);
    coefficients.unshift(field.div(trace(product, field), field.whole(-step)));
  }
  return {coefficients, cofactors};
}

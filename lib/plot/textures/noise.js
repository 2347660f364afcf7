const SIDE = 128;
const GRAINS = 64;
const OCTAVES = [4, 8, 16, 32, 64];

/** A fixed number from 0 to 1 for each pair of whole numbers. */
export function scatter(column, row) {
  const value = Math.sin(column * 91.7 + row * 47.3 + 1) * 24634.63;
  return value - Math.floor(value);
}

/** Reads a square of values that repeats, between its points too. */
function between(values, side, u, v) {
  const x = u * side;
  const y = v * side;
  const column = Math.floor(x);
  const row = Math.floor(y);
  const wrap = side - 1;
  const left = column & wrap;
  const right = (column + 1) & wrap;
  const upper = (row & wrap) * side;
  const lower = ((row + 1) & wrap) * side;
  const across = x - column;
  const top =
    values[upper + left] * (1 - across) + values[upper + right] * across;
  const bottom =
    values[lower + left] * (1 - across) + values[lower + right] * across;
  return top + (bottom - top) * (y - row);
}

const latticeOf = (side, strength) =>
  Float32Array.from(
    {length: side * side},
    (_, at) => (scatter(at, side) - 0.5) * strength,
  );

function makeClouds() {
  const field = new Float32Array(SIDE * SIDE);
  OCTAVES.forEach((side, octave) => {
    const lattice = latticeOf(side, 0.6 ** octave);
    for (let at = 0; at < field.length; at++)
      field[at] += between(
        lattice,
        side,
        at / SIDE,
        Math.floor(at / SIDE) / SIDE,
      );
  });
  return field;
}

let cloudField;
let grainField;

/** Cloudy noise, from about -0.5 to 0.5, that repeats at whole u and v. */
export function clouds(u, v) {
  cloudField ??= makeClouds();
  return between(cloudField, SIDE, u, v);
}

/** Fine speckle, with the same range and repeat. */
export function grain(u, v) {
  grainField ??= latticeOf(GRAINS, 1);
  return between(grainField, GRAINS, u, v);
}

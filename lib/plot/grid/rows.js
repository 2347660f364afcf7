// Without a JIT calls are the cost, so each operation is one loop over a row.

const LOOPS = {
  add(out, from, to, a, b) {
    for (let i = from; i < to; i++) out[i] = a[i] + b[i];
  },
  sub(out, from, to, a, b) {
    for (let i = from; i < to; i++) out[i] = a[i] - b[i];
  },
  mul(out, from, to, a, b) {
    for (let i = from; i < to; i++) out[i] = a[i] * b[i];
  },
  div(out, from, to, a, b) {
    for (let i = from; i < to; i++) out[i] = a[i] / b[i];
  },
  square(out, from, to, a) {
    for (let i = from; i < to; i++) {
      const value = a[i];
      out[i] = value * value;
    }
  },
  map(out, from, to, a, b, real) {
    for (let i = from; i < to; i++) out[i] = real(a[i]);
  },
  combine(out, from, to, a, b, real) {
    for (let i = from; i < to; i++) out[i] = real(a[i], b[i]);
  },
};

function tableRows({values, strides: [alongX, alongY, alongZ = 0]}, width) {
  if (alongX === 0) {
    return (out, from, to, j, k) =>
      out.fill(values[j * alongY + k * alongZ], from, to);
  }
  const rows = Array.from({length: values.length / width}, (_, row) =>
    values.subarray(row * width, (row + 1) * width),
  );
  const [rowsPerY, rowsPerZ] = [alongY / width, alongZ / width];
  return (out, from, to, j, k) => rows[j * rowsPerY + k * rowsPerZ];
}

function pointRows({real, axes: [xs, ys, zs]}) {
  return (out, from, to, j, k) => {
    for (let i = from; i < to; i++) {
      out[i] = zs ? real(xs[i], ys[j], zs[k]) : real(xs[i], ys[j]);
    }
    return out;
  };
}

const LEAVES = {table: tableRows, points: pointRows};

/**
 * A plan as `(out, from, to, j, k) => row`, good from `from` up to `to`. The row
 * is `out`, or a table's own, which must not be changed.
 */
export function compileRows(plan, width) {
  const {operation, args, real} = plan;
  if (LEAVES[operation]) return LEAVES[operation](plan, width);
  const loop = LOOPS[operation];
  const [first, second] = args.map((arg) => compileRows(arg, width));
  const spare = second && new Float64Array(width);
  return (out, from, to, j, k) => {
    const a = first(out, from, to, j, k);
    loop(out, from, to, a, second?.(spare, from, to, j, k), real);
    return out;
  };
}

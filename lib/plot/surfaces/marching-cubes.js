import {
  BLOCK,
  blocksAlong,
  compileBounds,
  compileRows,
  evenSteps,
  planGrid,
} from '../grid';
import {createCells} from './cells';

// A brick is a run of blocks along x that the surface may cross. It is short
// enough for the signs of one of its rows to be the bits of a small integer.
const BRICK_BLOCKS = 7;
const SIDE = BLOCK + 1;

function bricksIn({low, high}, cells) {
  const bricks = [];
  let last = null;
  for (let block = 0; block < low.length; block++) {
    if (low[block] > 0 || high[block] < 0) continue;
    const from = block * BLOCK;
    if (last?.to !== from || from - last.from === BRICK_BLOCKS * BLOCK) {
      last = {from, to: from};
      bricks.push(last);
    }
    last.to = Math.min(from + BLOCK, cells);
  }
  return bricks;
}

function signsOf(row, from, to) {
  let signs = 0;
  for (let i = to; i >= from; i--) signs += row[i] < 0 ? signs + 1 : signs;
  return signs;
}

function createMarcher(rowAt, {add}, resolution) {
  const buffers = Array.from(
    {length: SIDE * SIDE},
    () => new Float64Array(resolution + 1),
  );
  const rows = [...buffers];
  const signs = buffers.map(() => 0);

  /** The cells between the row at `last` and the three before and below it. */
  function marchRow(last, from, to, j, k) {
    const a = signs[last - SIDE - 1];
    const b = signs[last - SIDE];
    const c = signs[last - 1];
    const d = signs[last];
    const some = a | b | c | d;
    const all = a & b & c & d;
    let crossed =
      (some | (some >> 1)) & ~(all & (all >> 1)) & ((1 << (to - from)) - 1);
    if (crossed === 0) return;
    const along = [
      rows[last - SIDE - 1],
      rows[last - SIDE],
      rows[last - 1],
      rows[last],
    ];
    while (crossed !== 0) {
      const bit = 31 - Math.clz32(crossed);
      crossed ^= 1 << bit;
      const below = ((a >> bit) & 3) | (((b >> bit) & 3) << 2);
      const above = ((c >> bit) & 3) | (((d >> bit) & 3) << 2);
      add(below | (above << 4), from + bit, j, k, along);
    }
  }

  return ({from, to}, firstJ, firstK) => {
    const lastJ = Math.min(firstJ + BLOCK, resolution);
    const lastK = Math.min(firstK + BLOCK, resolution);
    for (let k = firstK; k <= lastK; k++) {
      let at = (k - firstK) * SIDE;
      for (let j = firstJ; j <= lastJ; j++, at++) {
        const row = rowAt(buffers[at], from, to + 1, j, k);
        rows[at] = row;
        signs[at] = signsOf(row, from, to);
        if (j > firstJ && k > firstK) marchRow(at, from, to, j - 1, k - 1);
      }
    }
  };
}

/**
 * Work that meshes fn = 0 in a box of `resolution` cells a side. Triangles face
 * the positive side. The mesh is whole if `triangleCount` is within `capacity`.
 */
export function* marchCubes(fn, {box, resolution}, capacity) {
  const [x, y, z] = [0, 2, 4].map((at) =>
    evenSteps(box[at], box[at + 1], resolution + 1),
  );
  const plan = planGrid(fn, {x, y, z});
  const boundsAt = compileBounds(plan, x.length);
  const cells = createCells(fn, {x, y, z}, capacity);
  const march = createMarcher(compileRows(plan, x.length), cells, resolution);
  const blocks = blocksAlong(x.length);
  for (let k = 0; k < blocks; k++) {
    for (let j = 0; j < blocks; j++) {
      for (const brick of bricksIn(boundsAt(j, k), resolution)) {
        march(brick, j * BLOCK, k * BLOCK);
        yield (k + j / blocks) / blocks;
      }
    }
  }
  return cells.toMesh();
}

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

/** The same, with undefined values counted as negative instead of positive. */
function otherSignsOf(row, from, to) {
  let signs = 0;
  for (let i = to; i >= from; i--) signs += row[i] >= 0 ? signs : signs + 1;
  return signs;
}

function createMarcher(rowAt, {add}, resolution) {
  const buffers = Array.from(
    {length: SIDE * SIDE},
    () => new Float64Array(resolution + 1),
  );
  const rows = [...buffers];
  const [signs, otherSigns] = [[], []];

  /** The `wanted` cells between the row at `last` and the three before and below it. */
  function marchRow(bits, last, wanted, from, j, k) {
    const a = bits[last - SIDE - 1];
    const b = bits[last - SIDE];
    const c = bits[last - 1];
    const d = bits[last];
    const some = a | b | c | d;
    const all = a & b & c & d;
    let crossed = (some | (some >> 1)) & ~(all & (all >> 1)) & wanted;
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

  // Where the surface runs into the edge of F's domain, either side of it may be
  // the one that is cut short. Cells there are tried both ways.
  function marchDomainEdge(last, wanted, from, j, k) {
    const gaps = [0, 1, SIDE, SIDE + 1].reduce(
      (found, back) => found | (signs[last - back] ^ otherSigns[last - back]),
      0,
    );
    marchRow(otherSigns, last, wanted & (gaps | (gaps >> 1)), from, j, k);
  }

  return ({from, to}, firstJ, firstK) => {
    const cells = (1 << (to - from)) - 1;
    let hasGaps = false;
    const lastJ = Math.min(firstJ + BLOCK, resolution);
    const lastK = Math.min(firstK + BLOCK, resolution);
    for (let k = firstK; k <= lastK; k++) {
      let at = (k - firstK) * SIDE;
      for (let j = firstJ; j <= lastJ; j++, at++) {
        const row = rowAt(buffers[at], from, to + 1, j, k);
        rows[at] = row;
        signs[at] = signsOf(row, from, to);
        hasGaps ||= row.includes(NaN, from);
        otherSigns[at] = hasGaps ? otherSignsOf(row, from, to) : signs[at];
        if (j === firstJ || k === firstK) continue;
        marchRow(signs, at, cells, from, j - 1, k - 1);
        if (hasGaps) marchDomainEdge(at, cells, from, j - 1, k - 1);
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

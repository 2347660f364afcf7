// Lengths are in the picture's units.
const STEP = 5;
const NARROWEST = 0.25;
const TOLERANCE = 0.1;
const POLE_HEIGHT = 1e8;
const MOST_HALVINGS = 60;
const STEPS_AT_ONCE = 8;
const GOLDEN = (Math.sqrt(5) - 1) / 2;

const isReal = Number.isFinite;

/** Uneven steps, with which no periodic function keeps time. */
function firstPoints({xMin, xMax, width}, breaks) {
  const count = Math.ceil(width / STEP);
  const points = new Float64Array(count + 1 + breaks.length);
  for (let at = 0; at < count; at++)
    points[at] =
      xMin + ((xMax - xMin) * (at + ((at * GOLDEN) % 1) / 2)) / count;
  points.set([xMax, ...breaks], count);
  return breaks.length > 0 ? points.sort() : points;
}

const reversed = (points) =>
  points.map((_, at) => points[(points.length - 1 - at) ^ 1]);

class Tracer {
  pieces = [];

  constructor(realAt, {xMin, xMax, yMin, yMax, width, height}) {
    Object.assign(this, {realAt, yMin, yMax});
    this.tolerance = (TOLERANCE * (yMax - yMin)) / height;
    this.narrowest = (NARROWEST * (xMax - xMin)) / width;
  }

  startPiece(points) {
    this.piece = points;
    this.pieces.push(points);
  }

  /** Draws on from the first point, which is drawn already, to the second. */
  join(x0, y0, x1, y1) {
    const x = (x0 + x1) / 2;
    const y = this.realAt(x);
    const bend = y - (y0 + y1) / 2;
    if (bend < this.tolerance && bend > -this.tolerance) {
      this.piece.push(x1, y1);
    } else if (this.isUnseen(y0, y, y1)) {
      if (isReal(y1)) this.startPiece([x1, y1]);
    } else if (x1 - x0 > this.narrowest) {
      this.join(x0, y0, x, y);
      this.join(x, y, x1, y1);
    } else if (isReal(bend)) {
      this.crossSteep(x0, y0, x1, y1);
      this.piece.push(x1, y1);
    } else {
      const gap = isReal(y) ? null : [x, y];
      if (isReal(y0))
        this.piece.push(...this.approach(x0, y0, gap ?? [x1, y1]));
      if (isReal(y1))
        this.startPiece(reversed(this.approach(x1, y1, gap ?? [x0, y0])));
    }
  }

  isUnseen(a, b, c) {
    const {yMin, yMax} = this;
    return (
      (a > yMax && b > yMax && c > yMax) ||
      (a < yMin && b < yMin && c < yMin) ||
      !(isReal(a) || isReal(b) || isReal(c))
    );
  }

  /** A steep stretch straightens as it is halved. A jump or a pole never does, and breaks the curve. */
  crossSteep(x0, y0, x1, y1) {
    let left = x0;
    let right = x1;
    let before = y0;
    let after = y1;
    for (let step = 0; step < MOST_HALVINGS; step++) {
      const x = (left + right) / 2;
      const y = this.realAt(x);
      if (x === left || x === right || !isReal(y)) break;
      const first = Math.abs(y - before);
      const second = Math.abs(after - y);
      const isStraight =
        Math.abs(2 * y - before - after) < (first + second) / 8;
      if (isStraight || first + second < this.tolerance) return;
      if (first + second > this.tolerance * POLE_HEIGHT) break;
      if (first > second) {
        right = x;
        after = y;
      } else {
        left = x;
        before = y;
      }
    }
    this.piece.push(left, before);
    this.startPiece([right, after]);
  }

  /** The points from one inside the domain up to its end, which lies towards one outside. */
  approach(x0, y0, [beyond, valueBeyond]) {
    const {realAt, tolerance, yMin, yMax} = this;
    const points = [x0, y0];
    let inside = x0;
    let last = y0;
    let outside = beyond;
    for (let step = 0; step < MOST_HALVINGS; step++) {
      const x = (inside + outside) / 2;
      if (x === inside || x === outside) break;
      const y = realAt(x);
      if (isReal(y)) {
        points.push(x, y);
        // Any nearer, a 0/0 would give only rounding errors.
        if (Math.abs(y - last) < tolerance / 4) return points;
        if ((y > last && last > yMax) || (y < last && last < yMin))
          return points;
        inside = x;
        last = y;
      } else outside = x;
    }
    // A logarithm leaves the frame nearer to its pole than a Number can come.
    if (Math.abs(valueBeyond) === Infinity && last > yMin && last < yMax)
      points.push(outside, last > y0 ? yMax : yMin);
    return points;
  }
}

/**
 * Work that follows y = realAt(x) across a frame, also through the x in
 * `breaks`. It gives the unbroken pieces, each as [x, y, x, y…].
 */
export function* sampleCurve(realAt, frame, breaks = []) {
  const tracer = new Tracer(realAt, frame);
  const xs = firstPoints(frame, breaks);
  let last = realAt(xs[0]);
  if (isReal(last)) tracer.startPiece([xs[0], last]);
  for (let at = 1; at < xs.length; at++) {
    const y = realAt(xs[at]);
    tracer.join(xs[at - 1], last, xs[at], y);
    last = y;
    if (at % STEPS_AT_ONCE === 0) yield at / xs.length;
  }
  const speck = tracer.narrowest * 1e-6;
  return tracer.pieces.filter(
    (piece) => piece[piece.length - 2] - piece[0] > speck,
  );
}

// Two independent rules for a function that is finite between its limits.
// A slow one, such as an integral inside an integral, also gives its value `inSteps`, as work.

const SIMPSON_INTERVALS = 1000;
const TOLERANCE = 1e-12;
const ROUNDING = 8 * Number.EPSILON;
const NOISY = 1e-7;
const MOST_ROUNDS = 40;

// The 15-point Kronrod rule and the 7-point Gauss rule inside it, from the middle out.
const NODES = [
  0, 0.20778495500789848, 0.4058451513773972, 0.5860872354676911,
  0.7415311855993945, 0.8648644233597691, 0.9491079123427585,
  0.9914553711208126,
];
const KRONROD = [
  0.20948214108472782, 0.20443294007529889, 0.19035057806478542,
  0.1690047266392679, 0.14065325971552592, 0.10479001032225019,
  0.06309209262997856, 0.022935322010529224,
];
const GAUSS = [
  0.4179591836734694, 0, 0.3818300505051189, 0, 0.27970539148927664, 0,
  0.1294849661688697, 0,
];

export function simpson(f, from, to) {
  const step = (to - from) / SIMPSON_INTERVALS;
  let total = f(from) + f(to);
  for (let at = 1; at < SIMPSON_INTERVALS; at++) {
    total += (at % 2 === 1 ? 4 : 2) * f(from + at * step);
  }
  return (total * step) / 3;
}

export function* slowSample(f, point) {
  yield;
  return yield* f.inSteps(point);
}

function* panelOver(f, from, to) {
  const middle = (from + to) / 2;
  const half = (to - from) / 2;
  const centre = f.inSteps ? yield* slowSample(f, middle) : f(middle);
  let kronrod = KRONROD[0] * centre;
  let gauss = GAUSS[0] * centre;
  let size = Math.abs(kronrod);
  for (let at = 1; at < NODES.length; at++) {
    const before = middle - half * NODES[at];
    const after = middle + half * NODES[at];
    const left = f.inSteps ? yield* slowSample(f, before) : f(before);
    const right = f.inSteps ? yield* slowSample(f, after) : f(after);
    kronrod += KRONROD[at] * (left + right);
    gauss += GAUSS[at] * (left + right);
    size += KRONROD[at] * (Math.abs(left) + Math.abs(right));
  }
  const mass = size * half;
  // Once the two rules nearly agree, the finer is far better than their gap.
  const doubt =
    size === 0
      ? 0
      : Math.min(1, ((200 * Math.abs(kronrod - gauss)) / size) ** 1.5);
  return {
    from,
    to,
    value: kronrod * half,
    mass,
    error: mass * (doubt + ROUNDING),
  };
}

/**
 * Adds up consecutive parts of an integral or a sum. `mass` is the total of the
 * absolute value, and `swing` the range of the running total.
 */
export function totalOf(parts) {
  const total = {value: 0, error: 0, mass: 0, swing: 0};
  let least = 0;
  let most = 0;
  parts.forEach(({value, error, mass}) => {
    total.value += value;
    total.error += error;
    total.mass += mass;
    least = Math.min(least, total.value);
    most = Math.max(most, total.value);
  });
  total.swing = most - least;
  return total;
}

/** A panel's halves, unless they only show the rounding in the function itself. */
function* split(f, panel) {
  const middle = (panel.from + panel.to) / 2;
  const left = yield* panelOver(f, panel.from, middle);
  const right = yield* panelOver(f, middle, panel.to);
  const error = left.error + right.error;
  const isNoisy = error > 0.9 * panel.error && error < NOISY * panel.mass;
  return isNoisy ? [{...panel, isNoisy}] : [left, right];
}

/** Adaptive Gauss–Kronrod over `[from, to]` spans, which never samples their ends. */
export function* gaussKronrod(f, spans, mostSplits) {
  let panels = [];
  for (const [from, to] of spans) {
    panels.push(yield* panelOver(f, from, to));
    yield;
  }
  let total = totalOf(panels);
  for (let round = 0; round < MOST_ROUNDS; round++) {
    const allowed = TOLERANCE * total.mass;
    if (!(total.error > allowed) || panels.length > spans.length + mostSplits)
      break;
    const finer = [];
    for (const panel of panels) {
      if (panel.error * panels.length <= allowed || panel.isNoisy) {
        finer.push(panel);
        continue;
      }
      finer.push(...(yield* split(f, panel)));
      yield;
    }
    if (finer.length === panels.length) break;
    panels = finer;
    total = totalOf(panels);
  }
  return total;
}

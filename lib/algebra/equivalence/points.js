const RANDOM_POINTS = 5;
const MOST_EDGES = 12;
const MOST_SIGN_PATTERNS = 16;
const BESIDE = 1e-3;
// Edges nearer than this are one edge found twice, with only rounding between them.
const SAME_EDGE = 1e-6;

/** Park and Miller's generator, by default from a fixed seed: a verdict never changes. */
export function createRandom(seed = 20270107) {
  let state = seed;
  return (low, high) => {
    state = (state * 48271) % 2147483647;
    return low + ((high - low) * state) / 2147483647;
  };
}

const repeat = (count, make) =>
  Array.from({length: count}, (_, at) => make(at));

/** Five random points, then every mix of signs, and small, large and whole values. */
export function spreadPoints(size, random) {
  const within = (reach) => repeat(size, () => random(-reach, reach));
  const withSigns = (pattern, reach) =>
    repeat(
      size,
      (at) => ((pattern >> (at % 4)) & 1 ? -1 : 1) * random(reach / 10, reach),
    );
  const patterns = Math.min(2 ** size, MOST_SIGN_PATTERNS);
  return [
    ...repeat(RANDOM_POINTS, () => within(5)),
    ...repeat(patterns, (pattern) => withSigns(pattern, 3)),
    ...[0.3, 1, 12, 40, 1000].flatMap((reach) => [
      withSigns(0, reach),
      withSigns(-1, reach),
    ]),
    ...[0, 1, 2, 3, -4].map((start) =>
      repeat(size, (at) => start + size - 1 - at),
    ),
  ];
}

/** Values on either side of each edge, and between neighbouring ones. */
export function valuesAround(edges) {
  const nearest = [...new Set(edges)]
    .sort((a, b) => Math.abs(a) - Math.abs(b))
    .slice(0, MOST_EDGES)
    .sort((a, b) => a - b);
  return nearest.flatMap((edge, at) => {
    const steps = [BESIDE, 0.37].map(
      (share) => share * Math.max(1, Math.abs(edge)),
    );
    const between =
      edge - nearest[at - 1] > SAME_EDGE
        ? [0.42 * edge + 0.58 * nearest[at - 1]]
        : [];
    return [...steps.flatMap((step) => [edge - step, edge + step]), ...between];
  });
}

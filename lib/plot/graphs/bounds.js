// The ends of a range, as people type and read them.

const DECIMAL = String.raw`(?:\d+\.?\d*|\.\d+)(?:e[-+]?\d+)?`;
const BOUND = new RegExp(
  `^([-+]?)(${DECIMAL})?(\\*?(?:π|pi))?(?:/(${DECIMAL}))?$`,
);
// 1,000 is a thousand to some and one to others.
const AMBIGUOUS = /(^|[^\d])[1-9]\d{0,2},\d{3}(?!\d)/;
const PARTS_OF_PI = [1, 2, 3, 4, 6, 8];

const FARTHEST = 1e12;
const FINEST = 1e-9;

/** The number in 2.5, 2,5, 1e3, 1/3, 2π or pi/2. NaN for anything else. */
export function readBound(text) {
  const plain = text
    .toLowerCase()
    .replace(/[\s\\]/g, '')
    .replace(/[−–]/g, '-');
  const [, sign, factor, pi, divisor] =
    BOUND.exec(plain.replace(/,/g, '.')) ?? [];
  if ((!factor && !pi) || AMBIGUOUS.test(plain)) return NaN;
  const size =
    (Number(factor ?? 1) * (pi ? Math.PI : 1)) / Number(divisor ?? 1);
  return sign === '-' ? -size : size;
}

function multipleOfPi(size) {
  const countIn = (parts) => (size * parts) / Math.PI;
  const isWhole = (count) =>
    count > 0.5 && count < 100 && Math.abs(count - Math.round(count)) < 1e-12;
  const parts = PARTS_OF_PI.find((each) => isWhole(countIn(each)));
  if (!parts) return null;
  const count = Math.round(countIn(parts));
  return `${count > 1 ? count : ''}π${parts > 1 ? `/${parts}` : ''}`;
}

export function writeBound(value) {
  const size = Math.abs(value);
  return `${value < 0 ? '−' : ''}${multipleOfPi(size) ?? Number(size.toPrecision(13))}`;
}

/** The code of what is wrong with a range, or null. */
export function rangeProblem(min, max) {
  if (Number.isNaN(min) || Number.isNaN(max)) return 'graph.notNumber';
  if (min >= max) return 'graph.notIncreasing';
  const reach = Math.max(-min, max);
  if (reach > FARTHEST) return 'graph.tooFar';
  return max - min < FINEST * Math.max(reach, 1) ? 'graph.tooNarrow' : null;
}

import {Refusal} from '../../work';
import {
  extrapolate,
  fadeOut,
  fadesFarOut,
  isNegligible,
  isShrinking,
  judge,
} from './convergence';

const FIRST_BLOCK = 8;
const FEWEST_BLOCKS = 8;
const MOST_BLOCKS = 15;
const SETTLED = 1e-12;
const ROUNDING = 4 * Number.EPSILON;
const TERMS_PER_SLICE = 256;

/** Kahan's summation, with the same terms also faded out by `weight`. */
function* addTerms(terms, from, to, weight) {
  const block = {value: 0, faded: 0, mass: 0};
  let lost = 0;
  let least = 0;
  let most = 0;
  for (let index = from; index <= to && block.mass < Infinity; index++) {
    const value = terms.at(index);
    const total = block.value + (value - lost);
    lost = total - block.value - (value - lost);
    block.value = total;
    block.mass += value < 0 ? -value : value;
    if (weight) block.faded += value * weight((index - from) / (to + 1 - from));
    if (total < least) least = total;
    if (total > most) most = total;
    if (terms.isCostly || index % TERMS_PER_SLICE === 0)
      yield weight ? undefined : (index - from) / (to - from);
  }
  return {...block, swing: most - least};
}

/** `{value, error}` for the sum of `terms.at(index)` over a long range. */
export function* sumRange(terms, from, to) {
  const {value, mass} = yield* addTerms(terms, from, to);
  if (!Number.isFinite(mass)) throw new Refusal('maths.overflow');
  return {value, error: ROUNDING * mass};
}

/** `{value, error}` for an endless sum. Refuses one that diverges or won't settle. */
export function* sumToInfinity(terms, from) {
  let start = 2 ** Math.ceil(Math.log2(Math.max(FIRST_BLOCK, Math.abs(from))));
  let {value: total, mass} = yield* addTerms(terms, from, start - 1);
  const blocks = [];
  const totals = [];
  const result = ({value, error}) => ({value, error: error + ROUNDING * mass});

  for (; blocks.length < MOST_BLOCKS; start *= 2) {
    const block = yield* addTerms(terms, start, 2 * start - 1, fadeOut);
    if (!Number.isFinite(block.mass)) break;
    blocks.push(block);
    totals.push(total + block.faded);
    total += block.value;
    mass += block.mass;
    if (isNegligible(block, mass)) return result({value: total, error: 0});
    const limit =
      blocks.length >= FEWEST_BLOCKS &&
      isShrinking(blocks) &&
      extrapolate(totals);
    if (limit && limit.error <= SETTLED * mass) return result(limit);
  }

  const verdict = judge(blocks, totals, mass);
  if (verdict.diverges && !fadesFarOut(terms.at, start, blocks.at(-1)))
    throw new Refusal('maths.diverges');
  if (Number.isNaN(verdict.value)) throw new Refusal('maths.imprecise');
  return result(verdict);
}

// The gaps in a formula at which a line may break. A gap is
// `{at, from, to, before, after, depth}`: the index of the first mark after it, its
// two edges, the roles of its neighbours, and how many brackets are open.

const DEPTH_CHANGES = {open: 1, close: -1};

export const createGaps = () => ({
  list: [],
  open: null,
  lastRole: null,
  depth: 0,
});

export function noteSpace(gaps, at, from, to) {
  if (!gaps.open) {
    gaps.open = {
      at,
      from,
      to,
      before: gaps.lastRole,
      after: null,
      depth: gaps.depth,
      skip: null,
    };
    gaps.list.push(gaps.open);
  }
  gaps.open.to = to;
}

/** A written line break: a gap with a `skip`, the extra room before the next line. */
export function noteNewline(gaps, at, x, skip) {
  noteSpace(gaps, at, x, x);
  gaps.open.skip = skip;
}

export function noteAtom(gaps, role) {
  if (gaps.open) {
    gaps.open.after = role;
    gaps.open = null;
  }
  gaps.lastRole = role;
  if (DEPTH_CHANGES[role]) {
    gaps.depth = Math.max(0, gaps.depth + DEPTH_CHANGES[role]);
  }
}

export const isWritten = (gap) => gap.skip !== null;

export const innerGaps = (gaps) =>
  gaps.list.filter(({before, after}) => before && after);

const COST_AT_SIGN = {relation: 0, operator: 2};
const COST_AFTER = {punctuation: 2, word: 1};
const COST_OF_BRACKET = 3;
const LAST_RESORT_COST = 10;

/**
 * How unwelcome a break is here. `signSide` is the side of the gap on which a sign
 * belongs: 'after' in a display, where it starts the new line, and 'before' in a sentence.
 */
export function breakCost(gap, signSide, fontSize) {
  const isWide = gap.to - gap.from >= fontSize * 0.99;
  const cost = isWide
    ? 0
    : (COST_AT_SIGN[gap[signSide]] ??
      COST_AFTER[gap.before] ??
      LAST_RESORT_COST);
  return cost + gap.depth * COST_OF_BRACKET;
}

/** The parts of a laid-out formula between these gaps. Their marks are not moved. */
export const cutAtGaps = (run, gaps) =>
  [null, ...gaps].map((gap, at) => ({
    gap,
    marks: run.marks.slice(gap?.at ?? 0, gaps[at]?.at),
    left: gap?.to ?? 0,
    right: gaps[at]?.from ?? run.width,
  }));

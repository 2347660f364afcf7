// The gaps in a formula at which a line may break. A gap is
// `{at, from, to, before, after, depth}`: the index of the first mark after it, its
// two edges, the roles of its neighbours, and how many brackets are open.
import {ems} from './stylesheet';

const TAG_GAP = 2;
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
function noteNewline(gaps, at, x, skip) {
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

/** Notes the node as a place to break, and says whether a line may break inside it. */
export function noteRole({style}, {role, overhang}, {gaps, size}, pen) {
  const at = pen.marks.length;
  if (role === 'space') {
    return true;
  }
  if (role === 'newline') {
    noteNewline(gaps, at, pen.x, ems(style.marginTop) * size);
    return true;
  }
  if (role === 'tag') {
    noteSpace(gaps, at, pen.x, pen.x + TAG_GAP * size);
    pen.x += TAG_GAP * size;
  }
  if (role === 'open' && gaps.lastRole === 'close') {
    noteSpace(gaps, at, pen.x, pen.x);
  }
  if (role) {
    noteAtom(gaps, role);
  }
  return overhang === null && (!role || role === 'operand');
}

export const isWritten = (gap) => gap.skip !== null;

export const innerGaps = (gaps) =>
  gaps.list.filter(({before, after}) => before && after);

const COST_AT_SIGN = {relation: 2, operator: 4};
const COST_AFTER = {punctuation: 1, word: 2, close: 7};
const COST_OF_BRACKET = 6;
const LAST_RESORT_COST = 12;

/** The most that a break at a sign or comma outside all brackets costs. */
export const EASY_BREAK_COST = COST_AT_SIGN.operator;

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

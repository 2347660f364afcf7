// The library's patterns, parsed once and indexed by what they begin with.
import {isConstantName, mapArgs, nodesIn, parseFormula} from '../../latex';
import {isNegated, operandsOf, shapeOf, unsigned} from '../nodes';
import {READINGS} from '../notation';
import {generalView} from './views';

export const parsed = (latex) => parseFormula(latex).ast;

// These fit by their coefficients, named here from the lowest power up.
const POLYNOMIALS = new Map([
  [shapeOf(parsed('ax+b')), ['b', 'a']],
  [shapeOf(parsed('ax^2+bx+c')), ['c', 'b', 'a']],
]);

// A node may fit one of these without being written as one.
const IMPLIED = new Set([
  'add',
  'mul',
  'neg',
  'pow',
  'div',
  'number',
  'polynomial',
]);

export const isPlaceholder = ({type, name}) =>
  type === 'symbol' && !isConstantName(name);

export const isCoefficient = ({type, name}) =>
  type === 'symbol' && (name === 'q' || name === 'r');

/** Operands that fit fewer things are matched first, and so settle the letters of the rest. */
function looseness(operand) {
  const size = unsigned(operand);
  if (isCoefficient(size)) return 4;
  if (isPlaceholder(size)) return isNegated(operand) ? 2 : 3;
  return size.type === 'mul' ? 1 : 0;
}

function prepared(written) {
  const coefficients = POLYNOMIALS.get(shapeOf(written));
  if (coefficients)
    return {type: 'polynomial', coefficients, letters: coefficients, written};
  const node = mapArgs(generalView(written), prepared);
  const isUnordered = node.type === 'add' || node.type === 'mul';
  const args = isUnordered
    ? operandsOf(node, node.type).sort((a, b) => looseness(a) - looseness(b))
    : node.args;
  const letters = isPlaceholder(node)
    ? [node.name]
    : [...new Set(args?.flatMap((arg) => arg.letters))];
  return {...node, args, letters, written};
}

const headOf = ({type, name}) =>
  type === 'call' || type === 'symbol' ? name : type;

function landmarksOf(pattern) {
  const isLandmark =
    pattern.type === 'symbol'
      ? pattern.name === 'i'
      : !IMPLIED.has(pattern.type);
  const within = pattern.args?.flatMap(landmarksOf) ?? [];
  return isLandmark ? [headOf(pattern), ...within] : within;
}

const headsIn = (root) =>
  new Set(nodesIn(root).map((node) => headOf(generalView(node))));

const BY_HEAD = new Map();
let indexed = 0;

/** Reading the whole library takes many frames, so it pauses, and picks up where cancelled work left off. */
function* indexLibrary() {
  while (indexed < READINGS.length) {
    const rule = READINGS[indexed++];
    const pattern = prepared(parsed(rule.pattern));
    const head = headOf(generalView(pattern.written));
    const landmarks = [...new Set(landmarksOf(pattern))];
    if (!BY_HEAD.has(head)) BY_HEAD.set(head, []);
    BY_HEAD.get(head).push({rule, pattern, landmarks});
    yield;
  }
}

/** The `{rule, pattern}` pairs that are worth trying on a node. */
export function* patternsFor(node) {
  yield* indexLibrary();
  const heads = headsIn(node);
  return (BY_HEAD.get(headOf(generalView(node))) ?? []).filter(({landmarks}) =>
    landmarks.every((landmark) => heads.has(landmark)),
  );
}

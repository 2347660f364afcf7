import {unlessRefused} from '../../algebra';
import {findNode} from '../../latex';
import {functionNamed} from '../../numbers';

const HALVINGS = 20;
const SHRUNK = 0.6;
const ROUNDING = 1e-9;
const UNBROKEN = new Set('abs exp sqrt max min tanh arctan'.split(' '));

const MAY_JUMP = {
  div: ({args}, constantOf) => Number.isNaN(constantOf(args[1])),
  pow: ({args}, constantOf) => !args.some((arg) => constantOf(arg) > 0),
  call: ({name}) => {
    const {breaks, discrete} = functionNamed(name);
    return Boolean(breaks ?? discrete) && !UNBROKEN.has(name);
  },
  piecewise: () => true,
};

/** Whether a `functionOf` has a part that can jump or have a pole. */
export function mayJump({expression, compile}) {
  function constantOf(node) {
    const part = unlessRefused(() => compile(node));
    return part?.isConstant ? part() : NaN;
  }
  return Boolean(
    findNode(expression, (node) => MAY_JUMP[node.type]?.(node, constantOf)),
  );
}

/**
 * Whether `valueAt` breaks between 0, where it is `start`, and 1, where it is
 * `end`. Halving an interval shrinks a continuous change, but not a jump.
 */
export function jumpsBetween(valueAt, start, end) {
  let from = 0;
  let to = 1;
  let before = start;
  let after = end;
  let change = Math.abs(end - start);
  const noise = ROUNDING * Math.min(Math.abs(start), Math.abs(end));
  if (!Number.isFinite(change)) return true;
  for (let step = 0; step < HALVINGS; step++) {
    const middle = (from + to) / 2;
    const value = valueAt(middle);
    if (!Number.isFinite(value)) return true;
    if (Math.abs(value - before) > Math.abs(after - value)) {
      to = middle;
      after = value;
    } else {
      from = middle;
      before = value;
    }
    const left = Math.abs(after - before);
    if (left <= SHRUNK * change + noise) return false;
    // The ends of a hump differ less than its halves do.
    if (step === 0) change = Math.max(change, left);
  }
  return true;
}

/** How far from 0 towards 1 `holdsAt` stays true. */
export function holdsUntil(holdsAt) {
  let reached = 0;
  for (let step = 1; step <= HALVINGS; step++) {
    if (holdsAt(reached + 2 ** -step)) reached += 2 ** -step;
  }
  return reached;
}

/** Where a change of sign, or of being defined, passes through zero; else null. */
export function zeroBetween(valueAt, start, end) {
  if (Number.isNaN(start) && !Number.isNaN(end)) {
    const back = zeroBetween((share) => valueAt(1 - share), end, start);
    return back === null ? null : 1 - back;
  }
  if (!Number.isNaN(end))
    return jumpsBetween(valueAt, start, end) ? null : start / (start - end);
  const before = holdsUntil((share) => valueAt(share) * start > 0);
  const step = Math.abs(valueAt(before + 2 ** -HALVINGS) - valueAt(before));
  return step < SHRUNK * Math.abs(start) ? before : null;
}

import {Refusal} from './message';

// Long work is a generator that yields its progress, from 0 to 1, or nothing
// when it can't tell.

const SLICE_MS = 12;
const CANCELLED = 'common.cancelled';

// All work in one turn shares a slice, or a run of short jobs would never pause.
let sliceEnd = null;

/** Waits on a timer, since a promise alone lets no touch or frame through. */
export const nextTurn = () =>
  new Promise((resolve) => {
    setTimeout(() => {
      sliceEnd = null;
      resolve();
    }, 0);
  });

function joinSlice() {
  if (sliceEnd !== null) return;
  sliceEnd = Date.now() + SLICE_MS;
  nextTurn();
}

export const isCancelled = (error) => error?.code === CANCELLED;

/** Runs work to its end at once. */
export function finish(work) {
  let step = work.next();
  while (!step.done) step = work.next();
  return step.value;
}

/** Runs work between frames. Rejects, as `isCancelled`, once `signal` aborts. */
export async function runInSlices(work, {signal, onProgress} = {}) {
  while (!signal?.aborted) {
    joinSlice();
    let step = work.next();
    while (!step.done && Date.now() < sliceEnd) step = work.next();
    if (step.done) return step.value;
    onProgress?.(step.value);
    // eslint-disable-next-line no-await-in-loop -- the wait is the point
    await nextTurn();
  }
  work.return();
  throw new Refusal(CANCELLED);
}

/** Work as one part of larger work, whose progress it takes from `from` to `to`. */
export function* partOf(work, from, to) {
  let step = work.next();
  while (!step.done) {
    yield from + (step.value ?? 0) * (to - from);
    step = work.next();
  }
  return step.value;
}

// A row that may have much to read is a generator. Where its caller can't
// yield, as inside a table's cell, it is run to its end.
import {finish} from '../work';

export const isLongWork = (result) => typeof result?.next === 'function';

export function finishRow(result) {
  if (isLongWork(result)) finish(result);
}

/** Runs what a row gave, yielding `progress` at each of its steps. */
export function* stepThrough(result, progress) {
  if (!isLongWork(result)) return;
  while (!result.next().done) yield progress;
}

import {parseFormula} from '../../lib/latex';
import {runTask} from '../../lib/solver';

/** A task's answer without its sizing and spacing, or the status of its refusal. Every answer must read back. */
export function answerOf(task, latex, options) {
  const result = runTask(task, latex, options);
  if (!result.latex) return result.status;
  expect(parseFormula(result.latex).error).toBeNull();
  return result.latex.replace(
    /\\left|\\right|\\quad|\\;|\s|\\(begin|end)\{pmatrix\}/g,
    '',
  );
}

/** Rows of a table that is written with → between its columns. */
export const rows = (...template) =>
  String.raw(...template)
    .trim()
    .split('\n')
    .map((line) => line.trim().split(' → '));

/** How far a formula's value is from that of a closed form, as a share of it. */
export function relativeGap(latex, closedForm) {
  const [re, im] = runTask('evaluate', closedForm).value;
  const {value} = runTask('evaluate', latex);
  return Math.hypot(value[0] - re, value[1] - im) / Math.hypot(re, im);
}

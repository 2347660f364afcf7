import {taskWork} from '../solver';
import {partOf} from '../work';
import {reviseItem} from './placement';
import {writeResult} from './result-latex';

// A result is {latex, value, angleUnit, statement, decimals, inputs, edition}. `inputs`
// holds what the table said of each name that was read, which tells when it is stale.

// Raise it when a release changes what a formula evaluates to, so that no old answer stays.
const EDITION = 2;

const VERDICTS = {
  undefined: 'maths.undefined',
  overflow: 'maths.overflow',
  diverges: 'evaluating.diverges',
};

/** Whether the other unit gives another outcome, as it does for tan 90. */
function* hangsOnAngle(latex, options, status) {
  const angle = options.angle === 'deg' ? 'rad' : 'deg';
  const other = yield* taskWork('evaluate', latex, {...options, angle});
  return other.status !== status;
}

function* partsOf(answer, latex, options) {
  const {status, subject, isRounded, angle} = answer;
  if (status === 'ok') {
    const sign = isRounded ? '\\approx ' : '=';
    return {subject, sign, value: answer.latex, angle};
  }
  if (!VERDICTS[status]) return {sign: '=', value: '{?}'};
  return {
    sign: '',
    value: `\\text{${options.translate(VERDICTS[status])}}`,
    angle: (yield* hangsOnAngle(latex, options, status)) ? options.angle : null,
  };
}

/**
 * Evaluates a formula with {variables, angle, decimals, statement, translate}.
 * Gives the solver's `answer`, the `result` to keep and the `line` that shows it
 * alone. `isFinal` says that it is a value, or a verdict such as Undefined.
 */
export function* evaluateFormula(latex, options) {
  const {variables, decimals, statement = null} = options;
  const inputs = {};
  const answer = yield* taskWork('evaluate', latex, {
    ...options,
    onLookUp(name) {
      inputs[name] = variables[name] ?? null;
    },
  });
  const isFinal = answer.status === 'ok' || answer.status in VERDICTS;
  const parts = yield* partsOf(answer, latex, options);
  const {alone, beside} = writeResult(latex, parts);
  const result = {
    latex: beside,
    value: answer.value ?? null,
    // A result that waits for a value must come back in the unit that it had.
    angleUnit: answer.status === 'ok' ? parts.angle : options.angle,
    statement,
    decimals,
    inputs,
    edition: EDITION,
  };
  return {answer, result, line: alone, isFinal};
}

/** The options with which a kept result, or a new one, is worked out. */
export const evaluationOptions = (result, {angleUnit, decimals}) => ({
  angle: result?.angleUnit ?? angleUnit,
  statement: result?.statement,
  decimals,
});

const isStale = (result, variables, {decimals}) =>
  (result.edition ?? 1) < EDITION ||
  result.decimals !== decimals ||
  Object.entries(result.inputs).some(
    ([name, latex]) => (variables[name] ?? null) !== latex,
  );

const staleItems = ({items, variables}, settings) =>
  items.filter(
    ({payload: {lastResult}}) =>
      lastResult && isStale(lastResult, variables, settings),
  );

export const hasStaleResults = (document, settings) =>
  staleItems(document, settings).length > 0;

/** The document with each result true to its variable table and the settings. */
export function* updateResults(document, {translate, ...settings}) {
  const stale = staleItems(document, settings);
  let updated = document;
  for (const [done, {id, payload}] of stale.entries()) {
    const work = evaluateFormula(payload.latex, {
      ...evaluationOptions(payload.lastResult, settings),
      variables: document.variables,
      translate,
    });
    const progress = (done + 1) / stale.length;
    const {result} = yield* partOf(work, done / stale.length, progress);
    updated = reviseItem(updated, id, {lastResult: result});
    yield progress;
  }
  return updated;
}

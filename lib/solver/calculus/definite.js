import {
  Form,
  changeBetween,
  evaluate,
  partsOf,
  rewriteParts,
  simplifyForm,
  typicalValue,
  unlessRefused,
} from '../../algebra';
import {build} from '../../latex';
import {Complex} from '../../numbers';
import {Refusal} from '../../work';
import {lettersOf} from './subject';

const TOLERANCE = 1e-7;
// A letter in a limit may carry the range over a pole only when it is small or large.
const SCALES = [1e-5, 0.3, 4, 1e5];
const HAS_NO_VALUE = new Set(['maths.diverges', 'maths.undefined']);

const isSizeOfLetter = (form) =>
  Form.isCall(form, 'abs') && form.args[0].type === 'symbol';

/** Whether the numeric integral has the exact value, with these letters: null if it can't be told. */
function* agrees(integral, exact, valueOf, budget) {
  const letters = lettersOf(integral);
  const definitionOf = (name) =>
    letters.includes(name)
      ? {expression: build.number(valueOf(name).toPrecision(4))}
      : undefined;
  try {
    const {value} = yield* evaluate(integral, {definitionOf, budget});
    const {value: expected} = yield* evaluate(exact, {definitionOf, budget});
    return (
      Complex.abs(Complex.sub(value, expected)) <=
      TOLERANCE * Complex.abs(expected) + value.error + expected.error
    );
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return HAS_NO_VALUE.has(error.code) ? false : null;
  }
}

/**
 * The exact `value` of a definite integral from its antiderivative, and the letters that
 * must be `positive`. Null unless quadrature, which looks for poles, confirms it.
 */
export function* confirmedValue(integral, antiderivative, budget) {
  const change = unlessRefused(() =>
    changeBetween(antiderivative, integral.variable, integral.args.slice(1)),
  );
  if (!change) return null;
  // A radius is positive, and the answer reads far better for saying so.
  const positive = partsOf(change, isSizeOfLetter).map(
    ({args}) => args[0].name,
  );
  const value = simplifyForm(
    rewriteParts(change, (part) => isSizeOfLetter(part) && part.args[0]),
  );
  const exact = Form.toExpression(value);
  const agreesWith = (letter, scale) =>
    agrees(
      integral,
      exact,
      (name) => typicalValue(name) * (name === letter ? scale : 1),
      budget,
    );
  if (!(yield* agreesWith())) return null;

  for (const letter of lettersOf(integral)) {
    for (const scale of SCALES) {
      if ((yield* agreesWith(letter, scale)) === false) return null;
      if (
        !positive.includes(letter) &&
        (yield* agreesWith(letter, -scale)) === false
      )
        positive.push(letter);
    }
  }
  return {value, positive};
}

import {isMatrix, plainValue} from '../../algebra';
import {build} from '../../latex';
import {Rational, writeValue} from '../../numbers';
import {unitText} from './unit-powers';

function isRounded(value, roundedBy) {
  if (isMatrix(value))
    return value.some((part, at) => isRounded(part, roundedBy[at]));
  // A zero that is left by cancellation may stand for something tiny.
  return (
    roundedBy > value.error ||
    (!value.exact && value.re === 0 && value.im === 0)
  );
}

/** A Number can't tell 10²⁰ + 1 from the 10²⁰ that is shown. */
const hidesDigits = ({exact, piPower, error}, text) =>
  Boolean(exact) &&
  error > 0 &&
  (piPower !== 0 ||
    !Rational.equals(
      Rational.abs(exact),
      Rational.fromDecimal(build.number(text.replace(/^-/, '')).text),
    ));

/** A value as the user sees it, followed by its unit or a degree sign. */
export function display(value, {decimals, unit, isAngle}) {
  const error = value.im === 0 ? value.error : 0;
  const {latex, text, roundedBy} = writeValue(plainValue(value), {
    decimals,
    error,
  });
  const shown = {
    latex,
    text,
    isRounded: isRounded(value, roundedBy) || hidesDigits(value, text),
  };
  if (!unit && !isAngle) return shown;
  const enclosed = (digits) => (value.re && value.im ? `(${digits})` : digits);
  return {
    ...shown,
    latex: enclosed(latex) + (unit ? `\\,${unit}` : '^{\\circ}'),
    text: enclosed(text) + (unit ? ` ${unitText(unit)}` : '°'),
  };
}

/** The two values of a formula with ±. */
export const sideBySide = (upper, lower) => ({
  latex: `${upper.latex},\\ ${lower.latex}`,
  text: `${upper.text}, ${lower.text}`,
  isRounded: upper.isRounded || lower.isRounded,
});

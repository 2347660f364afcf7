import {Form, hasDecimals} from '../../algebra';
import {printExpression} from '../../latex';
import {Complex, Rational, valueLatex} from '../../numbers';
import {inDegrees, isWrittenInDegrees, withArgumentsInDegrees} from './degrees';
import {textbook, withBothSigns, withoutMinus} from './textbook';

// Past this many bits, a fraction says little without its decimal.
const LONGEST_PLAIN_FRACTION = 10;
const LONGEST_EXACT = 140;
const DEGREES_PER_RADIAN = 180 / Math.PI;

export const listed = (parts) => parts.join(',\\quad ');

/**
 * Writes answers in the manner of the question, `ast`: decimals for decimals, degrees
 * for degrees, and its own letters. A value has the `unit`, or is in degrees if it `isAngle`.
 */
export function writerFor(ast, {decimals, variable, unit, isAngle}, letters) {
  const style = {variable, decimals: hasDecimals(ast)};
  const usesDegrees = isWrittenInDegrees(ast);
  const print = (node) =>
    printExpression(
      letters.restore(usesDegrees ? withArgumentsInDegrees(node) : node),
    );
  const printValue = (node) =>
    print(unit ? {type: 'unit', unit, args: [node]} : node);
  const expression = (form) => textbook(form, style);
  const latex = (form) =>
    printValue(
      isAngle
        ? inDegrees(Form.toExpression(form, style))
        : (withoutMinus(form, style) ?? expression(form)),
    );

  function decimal(value) {
    const scale = isAngle ? DEGREES_PER_RADIAN : 1;
    const digits = valueLatex(Complex.toPair(Complex.scale(value, scale)), {
      decimals,
      error: value.error * scale,
    });
    if (isAngle) return `${digits}^{\\circ}`;
    return unit ? `${digits}\\,${unit}` : digits;
  }

  /** The decimal to follow an exact form, where it helps. */
  function approximately({form, value}) {
    const amount = isAngle ? Form.div(form, Form.PI) : form;
    const isPlain = Form.termsOf(amount).every(
      (term) =>
        Form.factorsOf(term).every((factor) => Form.equals(factor, Form.I)) &&
        Rational.bits(Rational.denominator(Form.coefficientOf(term))) <=
          LONGEST_PLAIN_FRACTION,
    );
    const isSure = value && value.error < 1e-6 * Complex.abs(value);
    return (isPlain && !isAngle) ||
      !isSure ||
      (Form.isRational(amount) && !latex(form).includes('\\frac'))
      ? ''
      : `\\approx ${decimal(value)}`;
  }

  return {
    print,
    expression,
    latex,
    decimal,
    notZero: (form) => `${print(expression(form))}\\ne 0`,
    /** What follows a name: =√2≈1.414214, or only ≈1.167304 if there is no exact form that can be read. */
    equals(root) {
      if (!root.form) return `\\approx ${decimal(root.value)}`;
      const [exact, rounded] = [latex(root.form), approximately(root)];
      return rounded && exact.length > LONGEST_EXACT
        ? rounded
        : `=${exact}${rounded}`;
    },
    withBothSigns(first, second) {
      const joined = withBothSigns(first, second, style);
      return joined && printValue(joined);
    },
  };
}

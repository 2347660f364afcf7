// A calculation is `{input, result, exact, digits, angleUnit}`, all but the last in
// LaTeX. `result` is shown; later calculations use `exact`, or else `digits`.
import {evaluate} from '../algebra';
import {findNode, parseFormula} from '../latex';
import {Rational, valueLatex} from '../numbers';
import {message} from '../work';
import {taskWork} from './run-task';

export const ANSWER = '\\text{Ans}';

const LONGEST_WORKING = 200;
// These can't stand inside another formula, or are too slow to work out again.
const NOT_CARRIED = new Set([
  'relation',
  'list',
  'unit',
  'plusMinus',
  'sum',
  'product',
  'integral',
]);

// Round brackets could make a label, as in (2) 3, or a repeating decimal.
const bracketed = (latex) => `\\left[${latex}\\right]`;

// The key e is Euler's number, and a blank keeps 2e-1 from reading as a power of ten. 1.5e-3 still is one.
const withEulerKept = (input) =>
  input.replace(/(?<![1-9]\.\d*)e(?=[-+]\d)/g, 'e ');

const fractionLatex = ({num, den}) =>
  `${num < 0 ? '-' : ''}\\frac{${Math.abs(num)}}{${den}}`;

/** A rounded result is carried on as a fraction or as its working, so that √2 squared is exactly 2. */
function* exactForm(working, outcome) {
  const {ast} = parseFormula(working);
  if (findNode(ast, ({type}) => NOT_CARRIED.has(type))) return null;
  if (!outcome.isRounded) return outcome.latex;
  const {value} = yield* evaluate(ast, {angle: outcome.angle ?? undefined});
  if (value.exact && !value.piPower && Rational.isSmall(value.exact)) {
    return Rational.isInteger(value.exact)
      ? String(value.exact.num)
      : fractionLatex(value.exact);
  }
  const fits =
    working.length <= LONGEST_WORKING && parseFormula(bracketed(working)).ast;
  return fits ? working : null;
}

/** What a calculation stands for in another. Its working holds only in its own angle unit. */
export function operandOf(calculation, angleUnit) {
  if (!calculation) return '0';
  const {exact, digits} = calculation;
  const holds = (calculation.angleUnit ?? angleUnit) === angleUnit;
  return (holds && exact) || digits;
}

function problemOf({status, message: reason}) {
  if (status === 'needs-variable') return message('calculator.hasLetters');
  return reason.code.startsWith('latex.')
    ? message('calculator.incomplete')
    : reason;
}

/** Gives `{calculation}`, or `{problem, status}`. Ans is the calculation `last`. */
export function* calculate(input, {last, angleUnit, decimals}) {
  const answer = operandOf(last, angleUnit);
  const working =
    input === ANSWER
      ? answer
      : withEulerKept(input).split(ANSWER).join(bracketed(answer));
  const outcome = yield* taskWork('evaluate', working, {
    angle: angleUnit,
    decimals,
  });
  if (outcome.status !== 'ok') {
    return {problem: problemOf(outcome), status: outcome.status};
  }
  return {
    calculation: {
      input,
      result: outcome.latex,
      exact: yield* exactForm(working, outcome),
      digits: valueLatex(outcome.value, {decimals: Infinity}),
      angleUnit: outcome.angle,
    },
  };
}

/** The input that adds a calculation to the memory, or with the sign '-' takes it away. */
export function memorySum({memory, sign, calculation, angleUnit}) {
  const operand = operandOf(calculation, angleUnit);
  if (memory) return operandOf(memory, angleUnit) + sign + bracketed(operand);
  return sign === '+' ? operand : sign + bracketed(operand);
}

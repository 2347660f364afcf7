import {
  build,
  freeSymbols,
  isConstantName,
  mapArgs,
  substitute,
} from '../../latex';
import {Complex} from '../../numbers';
import {Refusal} from '../../work';
import {unlessRefused} from '../budget';
import {functionOf} from '../evaluate';
import * as Form from '../normal';
import {asOneFraction} from '../simplify/fractions';
import {gapOfLogarithms} from './exponentials';

const SAMPLES = 48;
const ENOUGH_VERDICTS = 8;

const mayLeaveReals = ({type, args}) =>
  type === 'call' || (type === 'pow' && !Number.isInteger(args[1].value));

const partsThatMayLeaveReals = (node) =>
  node.variable
    ? []
    : [
        ...(node.args ?? []).flatMap(partsThatMayLeaveReals),
        ...(mayLeaveReals(node) ? [node] : []),
        // A logarithm to a negative base can come out real.
        ...(node.name === 'log' && node.args?.[1]
          ? [build.call('ln', node.args[1])]
          : []),
      ];

/** Tells of a point whether `gap` is zero there: 'holds', 'fails', 'outside' its domain, or 'unsure'. */
function judgeOf(gap, names, isComplex = false) {
  const parts = (isComplex ? [] : partsThatMayLeaveReals(gap)).map((part) =>
    functionOf(part, names),
  );
  const whole = functionOf(gap, names);
  return (...point) => {
    try {
      if (parts.some((part) => part.valueOrRefusalAt(...point).im))
        return 'outside';
      const value = whole.valueOrRefusalAt(...point);
      const isZero = value.exact
        ? value.exact.num === 0
        : Complex.abs(value) <= 2 * value.error;
      return isZero ? 'holds' : 'fails';
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return error.code === 'maths.undefined' ? 'outside' : 'unsure';
    }
  };
}

/** Works out exactly what stands inside functions and fractions, where rounding makes 1 + e⁻⁵⁰ - 1 zero. */
function settled(node) {
  const inner = mapArgs(node, settled);
  if (inner.type !== 'div' && !mayLeaveReals(inner)) return inner;
  return mapArgs(inner, (arg) => {
    const isInside = judgeOf(arg, [])() !== 'outside';
    return isInside
      ? unlessRefused(
          () => Form.toExpression(asOneFraction(Form.from(arg))),
          arg,
        )
      : arg;
  });
}

/** Values for the other letters, of every order of size: mostly positive, and each in its turn negative. */
const sampleAt = (trial, letters) =>
  letters.map((_, at) => {
    const spread = Math.sin(12.9898 * (trial + 1) * (at + 1.618));
    const size = 10 ** (spread * (1 + Math.floor(trial / 12)));
    const isNegative =
      trial === at + 1 ||
      (trial % 4 === 3 && Math.sin(78.233 * (trial + at)) < 0);
    return isNegative ? -size : size;
  });

function verdictWithLetters(root, judge, letters) {
  const {valueAt} = functionOf(
    root.form ? Form.toExpression(root.form) : build.number(0),
    letters,
  );
  const verdicts = [];
  for (let trial = 0; trial < SAMPLES; trial++) {
    const sample = sampleAt(trial, letters);
    const value = root.value ?? valueAt(...sample);
    if (value?.im === 0) verdicts.push(judge(value, ...sample));
    if (verdicts.length >= ENOUGH_VERDICTS && verdicts.includes('holds')) break;
  }
  if (verdicts.includes('holds'))
    return verdicts.includes('fails') ? 'sometimes' : 'holds';
  if (verdicts.length === 0) return 'unreal';
  return verdicts.every((verdict) => verdict === 'unsure') ? 'unsure' : 'fails';
}

/** Tells of a root how it fares in the equation as written: as `judgeOf`, 'sometimes' if that depends on other letters, or 'unreal' if none of their values that were tried made it real. */
export function checkerOf(gap, name, isComplex) {
  const letters = freeSymbols(gap).filter(
    (letter) => letter !== name && !isConstantName(letter),
  );
  const judge = judgeOf(gap, [name, ...letters], isComplex);
  return (root) => {
    if (letters.length > 0) return verdictWithLetters(root, judge, letters);
    const verdict = judge(root.value);
    if (verdict === 'holds' || verdict === 'fails') return verdict;
    const logarithms = gapOfLogarithms(Form.from(gap), name);
    if (logarithms && verdict === 'unsure')
      return judgeOf(Form.toExpression(logarithms), [name])(root.value);
    if (!root.form || root.value.exact) return verdict;
    return judgeOf(
      settled(substitute(gap, {[name]: Form.toExpression(root.form)})),
      [],
      isComplex,
    )();
  };
}

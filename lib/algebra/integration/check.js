import {build, substitute} from '../../latex';
import {functionNamed} from '../../numbers';
import {checkEquivalence} from '../equivalence';
import * as Form from '../normal';
import {findBreaks} from '../numeric/breaks';
import {X, derivativeOf, partsOf, slopeOf, varies} from './forms';
import {compileWith, sampled} from './samples';

const POINTS = [0.17, 0.59, 0.93, 1.37, 2.21, 3.83, 5.47, 11.3].flatMap((x) => [
  x,
  -1.03 * x,
]);
const FAR_POINTS = [-1013.7, -61.9, 59.3, 997.1];
const FEWEST_POINTS = 3;
const TOLERANCE = 1e-9;
const WIDEST_REACH = 1e4;
const TWO_TURNS = 13;
const JUMP_STEP = 1e-6;
const SMALLEST_JUMP = 1e-4;
const MAY_JUMP = new Set(['arctan', 'arccot', 'sgn', 'abs']);

const isClose = (a, b) => Math.abs(a - b) <= TOLERANCE * Math.abs(b);

function mayJump(form) {
  if (Form.isCall(form, 'ln')) return false;
  const isStep =
    form.type === 'call' &&
    MAY_JUMP.has(form.name) &&
    varies(form) &&
    (form.name !== 'arctan' || !slopeOf(form.args[0]));
  return isStep || Boolean(form.args?.some(mayJump));
}

/** How far from zero to look for jumps: what is periodic shows them all within its slowest period. */
function reachOf(form) {
  const waves = partsOf(
    form,
    (part) =>
      part.type === 'call' &&
      functionNamed(part.name).angle === 'takes' &&
      varies(part),
  );
  const frequencies = waves.map(({args}) =>
    Math.abs(sampled(slopeOf(args[0]) ?? Form.ONE, [])()),
  );
  return waves.length > 0 ? TWO_TURNS / Math.min(...frequencies) : WIDEST_REACH;
}

/** Whether an antiderivative steps at a point where its integrand stays finite. */
function hasJump(written, reach, integrandAt, compile) {
  const valueAt = compile(written);
  return findBreaks(written, compile, -reach, reach).some((x) => {
    const sides = [x - JUMP_STEP, x + JUMP_STEP];
    const steepest = Math.max(
      ...sides.map((side) => Math.abs(integrandAt(side))),
    );
    return (
      Math.abs(valueAt(sides[1]) - valueAt(sides[0])) >
      SMALLEST_JUMP * (steepest + SMALLEST_JUMP)
    );
  });
}

/** The slow comparison, which knows its own rounding errors and finds narrow domains. */
function areEquivalent(sides, letters, valueOf) {
  const values = Object.fromEntries(
    letters.map((name) => [name, build.number(valueOf(name).toFixed(3))]),
  );
  return checkEquivalence(...sides.map((side) => substitute(side, values)))
    .equivalent;
}

/**
 * Differentiates an antiderivative back. Gives a test that takes values for the
 * other letters, and says 'right', 'wrong', or 'unreal' if the antiderivative has
 * no real value somewhere that the integrand has.
 */
export function* createCheck(integrand, integral, letters) {
  const slopes = [];
  for (const term of Form.termsOf(integral)) {
    slopes.push(derivativeOf(term));
    yield;
  }
  const derivative = Form.sumOf(slopes);
  const isSame = Form.equals(derivative, integrand);
  const hasDomain =
    partsOf(
      integral,
      (part) => part.type === 'call' || !Form.isInteger(Form.exponentOf(part)),
    ).length > 0;
  const isPlainlyRight = isSame && !hasDomain;
  yield;
  const [given, answer] = [integrand, integral].map(
    (form) => !isPlainlyRight && Form.toExpression(form),
  );
  yield;
  const slope = isSame ? given : Form.toExpression(derivative);
  return function* check(valueOf) {
    if (isPlainlyRight) return 'right';
    yield;
    const compile = (node) => compileWith(node, [X.name], valueOf);
    const [integrandAt, valueAt, slopeAt] = [given, answer, slope].map(compile);
    const points = POINTS.filter((x) => Number.isFinite(integrandAt(x)));
    if (
      points.some(
        (x) =>
          Number.isNaN(valueAt(x)) &&
          Math.abs(Math.log10(Math.abs(integrandAt(x)))) < 12,
      )
    )
      return 'unreal';
    const agrees =
      isSame ||
      (points.length >= FEWEST_POINTS &&
        points.every((x) => isClose(slopeAt(x), integrandAt(x))) &&
        // Far out, rounding hides everything but a wrong sign.
        !FAR_POINTS.some(
          (x) => Math.abs(slopeAt(x) / integrandAt(x) + 1) < SMALLEST_JUMP,
        )) ||
      areEquivalent([slope, given], letters, valueOf);
    yield;
    return agrees &&
      !(
        mayJump(integral) &&
        hasJump(answer, reachOf(integral), integrandAt, compile)
      )
      ? 'right'
      : 'wrong';
  };
}

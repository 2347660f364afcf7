import {Form, hasDecimals, partsOf, unlessRefused} from '../../../algebra';
import {
  build,
  freeSymbols,
  mapArgs,
  printExpression,
  substitute,
} from '../../../latex';
import {Refusal, message} from '../../../work';
import {
  assumptionsOf,
  constantLetterFor,
  positivityOf,
  sideBySide,
} from '../writing';
import {satisfies} from './check';
import {fitConstants, withValues} from './conditions';
import {solveFirstOrder} from './first-order';
import {isolate} from './isolate';
import {lostSolutions} from './lost-solutions';
import {notRecognised, readProblem} from './read';
import {solveSecondOrder} from './second-order';

// A solver gives null, or the `type`, its `formula`, the `constants`, the `general`
// solution {left, right}, which is linear in them, and any `divisor` in y that it used.
function* solveByOrder(problem) {
  if (problem.order === 1) return yield* solveFirstOrder(problem);
  return problem.order === 2 ? solveSecondOrder(problem) : null;
}

const TYPE_NAMES = {
  separable: 'calculus.separable',
  linear: 'calculus.linear',
  'second-order': 'calculus.secondOrder',
};

/** Terms with constants go last, in their order: x + C, and C₁ + C₂x. */
function withConstantsLast(node, names) {
  const inner = mapArgs(node, (arg) => withConstantsLast(arg, names));
  if (inner.type !== 'add') return inner;
  const placeOf = (term) =>
    names.findLastIndex((name) => freeSymbols(term).includes(name));
  const terms = [...inner.args].sort((a, b) => placeOf(a) - placeOf(b));
  const opensWithMinus =
    terms.length === 2 && terms[0].type === 'neg' && terms[1].type !== 'neg';
  return build.add(...(opensWithMinus ? terms.reverse() : terms));
}

const hasIntegral = (form) =>
  partsOf(form, ({type}) => type === 'other').length > 0;

function fitted(solved, problem, initialValue) {
  const {y} = problem;
  const assumed = [];
  const solution = isolate(solved.general, y, initialValue, assumed);
  if (!satisfies(solution, solved.general, problem))
    throw new Refusal('calculus.notConfirmed');
  const values = unlessRefused(() => fitConstants(solved, problem));
  if (!values?.every(([, value]) => Form.isReal(value)))
    throw new Refusal('calculus.notFitted');
  return {
    left: solution.left,
    right: withValues(solution.right, values),
    assumed,
  };
}

function particular(solved, problem) {
  const {y, conditions} = problem;
  const initialValue = conditions.find(({order}) => order === 0)?.value;
  const isAtRest =
    conditions.length === 1 &&
    initialValue &&
    solved.divisor &&
    unlessRefused(() =>
      Form.isZero(Form.replace(solved.divisor, y, initialValue)),
    );
  if (!isAtRest) return fitted(solved, problem, initialValue);
  // y' = √y leaves y = 0 along a second solution.
  const leaving = unlessRefused(() => fitted(solved, problem, initialValue));
  return leaving && Form.dependsOn(leaving.right, problem.x.name)
    ? {...leaving, rest: initialValue}
    : {left: y, right: initialValue};
}

export function* odeTask(ast, options) {
  const problem = {
    ...readProblem(ast, options),
    constant: Form.symbol(constantLetterFor(ast)),
  };
  const {residual, x, y, conditions} = problem;
  const solved = !hasIntegral(residual) && (yield* solveByOrder(problem));
  if (!solved) throw notRecognised();
  yield;
  const {type, formula, general, constants} = solved;
  const isClosed = !hasIntegral(general.left) && !hasIntegral(general.right);
  const {
    left,
    right,
    assumed = [],
    rest,
  } = isClosed ? particular(solved, problem) : general;
  const style = {variable: x.name, decimals: hasDecimals(ast)};
  const sides = [left, right].map((side) =>
    withConstantsLast(
      Form.toExpression(side, style),
      constants.map(({name}) => name),
    ),
  );
  const print = (node) =>
    printExpression(substitute(node, {[y.name]: build.symbol(problem.name)}));
  const lost =
    solved.divisor && conditions.length === 0
      ? lostSolutions(solved, y, style)
      : [];
  if (rest)
    lost.push(
      build.equation(
        ...[y, rest].map((side) => Form.toExpression(side, style)),
      ),
    );
  return {
    type,
    typeName: message(TYPE_NAMES[type]),
    formula,
    latex: sideBySide([
      ...[build.equation(...sides), ...lost].map(print),
      ...assumed.flatMap(positivityOf),
      ...assumptionsOf(Form.sub(left, right), residual, [
        x.name,
        y.name,
        ...constants.map(({name}) => name),
      ]),
    ]),
    expression: print(build.sub(...sides)),
    ...(!isClosed && {
      status: 'no-closed-form',
      message: message('calculus.noClosedForm_solution'),
    }),
  };
}

import {build, parseFormula, printExpression} from '../../latex';
import {message} from '../../work';
import {unknownsOf} from '../algebraic';
import {isEquation} from '../algebraic/equations';
import {calculusChoices} from '../calculus';
import {taskWork} from '../run-task';
import {statementsIn} from '../statements';

/** Of other formulas, each {latex}, those that could join a question in a system: first those that share a letter with it. */
export function* equationsAmong(formulas, question) {
  const letters = unknownsOf(question.ast);
  const related = [];
  const unrelated = [];
  for (const [done, formula] of formulas.entries()) {
    const {ast} = parseFormula(formula.latex);
    const holdsEquations =
      ast &&
      !ast.joiner &&
      statementsIn(ast).every(isEquation) &&
      !calculusChoices(ast).ode;
    const names = holdsEquations ? unknownsOf(ast) : [];
    if (names.some((name) => letters.includes(name))) related.push(formula);
    else if (names.length > 0) unrelated.push(formula);
    yield done / formulas.length;
  }
  return [...related, ...unrelated];
}

const astOf = (latex) => parseFormula(latex).ast;

/** For each thing that an offer asks: the `latex` and `options` that it makes, or what is `missing`. */
const ASKED = {
  divisor: ({divisor}, {body}) =>
    divisor
      ? {latex: printExpression(build.div(body, astOf(divisor)))}
      : {missing: 'solveSheet.needsDivisor'},

  others: ({others = []}, {isReady}, {ast}) => {
    if (others.length === 0)
      return isReady ? {} : {missing: 'solveSheet.needsOthers'};
    const all = [ast, ...others.map(({latex}) => astOf(latex))];
    return {latex: printExpression(build.list(all.flatMap(statementsIn)))};
  },

  order: ({order}) => ({options: {order}}),

  limits: ({from, to}) => {
    if (from && to) return {options: {from, to}};
    return from || to ? {missing: 'solveSheet.needsBothLimits'} : {};
  },
};

/**
 * The result of an offer, with the user's choices and settings. Its `notes` are
 * all that must be said with it; its `latex` is empty if there is no answer.
 */
export function* answerWork(question, offer, choices) {
  const {task, statement, variables, operations, asks} = offer;
  const {
    latex = question.latex,
    options,
    missing,
  } = ASKED[asks]?.(choices, offer, question) ?? {};
  if (missing)
    return {status: 'needs-choice', latex: '', notes: [message(missing)]};

  const {variable = variables[0], operation = operations[0]} = choices;
  const result = yield* taskWork(task, latex, {
    ...options,
    variables: question.variables,
    angle: choices.angle,
    decimals: choices.decimals,
    statement,
    variable,
    operation,
  });
  const notes = new Set([result.message, ...(result.notes ?? [])]);
  return {...result, notes: [...notes].filter(Boolean)};
}

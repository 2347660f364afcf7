import {derivativeTask, integralTask, odeTask} from './calculus';
import {
  divideTask,
  factorTask,
  matrixTask,
  solveTask,
  systemTask,
} from './algebraic';
import {evaluateTask} from './evaluate';

/**
 * A task is a generator that takes a formula's meaning and the user's options,
 * with `definitionOf` for the variable table and a `budget` of steps. It returns
 * `{latex, …}`, or throws a Refusal.
 */
export const TASKS = {
  evaluate: evaluateTask,
  derivative: derivativeTask,
  integral: integralTask,
  ode: odeTask,
  solve: solveTask,
  factor: factorTask,
  divide: divideTask,
  system: systemTask,
  matrix: matrixTask,
};

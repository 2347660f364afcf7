import {createBudget, readVariables} from '../algebra';
import {Refusal, finish, message} from '../work';
import {TASKS} from './tasks';

/** maths.needsVariable is needs-variable, and maths.dimension_square is dimension. */
const statusOf = (code) =>
  code
    .split(/[._]/)[1]
    .replace(/[A-Z]/g, (capital) => `-${capital.toLowerCase()}`);

/** A task as work that can be run in slices. A refusal becomes its result. */
export function* taskWork(task, latex, options = {}) {
  try {
    const {parse, definitionOf} = readVariables(options.variables);
    const {ast, error} = parse(latex);
    if (!ast) throw new Refusal(error.code, error.values);
    const result = yield* TASKS[task](ast, {
      ...options,
      definitionOf(name) {
        options.onLookUp?.(name);
        return definitionOf(name);
      },
      budget: createBudget(),
    });
    result.status ??= 'ok';
    return result;
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const {code, values} = error;
    return {
      ...values,
      status: statusOf(code),
      latex: '',
      message: message(code, values),
    };
  }
}

export const runTask = (task, latex, options) =>
  finish(taskWork(task, latex, options));

import {definitionIn, readVariables} from '../algebra';
import {
  build,
  freeSymbols,
  printExpression,
  substitute,
  symbolLatex,
} from '../latex';
import {message} from '../work';
import {taskWork} from './run-task';

const RESERVED = {
  i: 'variables.hidesImaginaryUnit',
  e: 'variables.hidesE',
  pi: 'variables.hidesPi',
};

/** What to tell someone who gives this name a value, or null. */
export const warningFor = (name) =>
  name in RESERVED ? message(RESERVED[name]) : null;

const isFunction = ({name, latex}) =>
  !readVariables({[name]: latex}).valueNames.includes(name);

/** The left side of an entry of the table: g, or f(x). */
export const entryName = (entry) =>
  symbolLatex(entry.name) + (entry.latex && isFunction(entry) ? '(x)' : '');

/** The table's functions are all written in x. */
function functionEntry({name, expression, parameters}) {
  const [parameter, ...others] = parameters;
  const clashes = parameter !== 'x' && freeSymbols(expression).includes('x');
  if (others.length > 0 || clashes) return null;
  const inX = substitute(expression, {[parameter]: build.symbol('x')});
  const entry = {name, latex: printExpression(inX)};
  return isFunction(entry) ? entry : null;
}

/** The entry, {name, latex}, that a formula such as g=9.81 makes in the table, or null. */
export function entryIn(latex, variables) {
  const {ast} = readVariables(variables).parse(latex);
  const definition = ast && definitionIn(ast);
  if (!definition || definition.name === 'infty') return null;
  return definition.parameters
    ? functionEntry(definition)
    : {name: definition.name, latex: printExpression(definition.expression)};
}

/** For each name, the `value` that it works out to if that isn't plain to see, or its `problem`. */
export function* checkVariables(variables, options) {
  const checks = {};
  for (const [name, latex] of Object.entries(variables)) {
    const entry = {name, latex};
    const answer = yield* taskWork('evaluate', symbolLatex(name), {
      ...options,
      variables,
    });
    if (isFunction(entry))
      checks[name] = answer.status === 'cycle' ? {problem: answer.message} : {};
    else if (answer.status !== 'ok') checks[name] = {problem: answer.message};
    else if (answer.latex === latex.trim()) checks[name] = {};
    else
      checks[name] = {
        value: (answer.isRounded ? '\\approx ' : '=') + answer.latex,
      };
    yield;
  }
  return checks;
}

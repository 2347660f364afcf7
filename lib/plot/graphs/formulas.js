import {
  createBudget,
  functionOf,
  readVariables,
  unlessRefused,
} from '../../algebra';
import {
  build,
  freeSymbols,
  isTwoSidedEquation,
  parseFormula,
  signChoices,
  substitute,
} from '../../latex';
import {Refusal} from '../../work';
import {NOT_NUMBERS, variablesReadBy} from '../formulas';
import {MODES} from './graph';

const PLANE = ['x', 'y'];
const STEPS_AT_A_GLANCE = 2e6;

const isSymbol = ({type}) => type === 'symbol';

/** Whether a statement's left side only names its right, as y, f(t) and dy/dx do. */
export function isNamed({type, operators, args}, inputs, table) {
  if (type !== 'relation' || operators[0] !== '=') return false;
  const [left, right] = args;
  if (!isSymbol(left))
    return (
      ['apply', 'derivative'].includes(left.type) && left.args.every(isSymbol)
    );
  const isOutput = Object.values(MODES).some(
    ({output}) => output === left.name,
  );
  return (
    ![...inputs, ...freeSymbols(right)].includes(left.name) &&
    (isOutput || !table.definitionOf(left.name))
  );
}

/** The right side of a named statement, with f(t)'s own letters turned into `names`. */
function bodyOf({args: [left, right]}, names) {
  if (left.type !== 'apply' || left.args.length !== names.length) return right;
  const pairs = left.args.map(({name}, at) => [name, build.symbol(names[at])]);
  return substitute(right, Object.fromEntries(pairs));
}

/** Elsewhere a letter under a bar is a variable of its own. */
export const withConjugates = (node) =>
  substitute(node, {'bar:z': build.call('conj', build.symbol('z'))});

function read(latex, mode, table) {
  const {ast, error} = table.parse(latex);
  if (error) throw new Refusal(error.code, error.values);
  const {names} = MODES[mode];
  const body = isNamed(ast, names, table) ? bodyOf(ast, names) : ast;
  if (mode === 'xy' && isTwoSidedEquation(body)) {
    const branches = signChoices(build.sub(...body.args));
    return {names: PLANE, isImplicit: true, branches};
  }
  const isTwoFields = mode !== 'xy' && signChoices(body).length > 1;
  if (isTwoFields || NOT_NUMBERS.has(body.type))
    throw new Refusal(`graph.notFunction.${mode}`);
  const value = mode === 'complex' ? withConjugates(body) : body;
  return {names, isImplicit: false, branches: signChoices(value)};
}

/**
 * What a graph draws for a formula: one branch, or two for ±, in `names`. An
 * equation among curves `isImplicit`, and is drawn where its branch is zero.
 */
export const graphExpressions = (latex, mode, variables) =>
  read(latex, mode, readVariables(variables));

/** The same with each branch as a function. Their slow points share `budget`. */
export function graphFunctions(latex, mode, table, budget) {
  const {names, isImplicit, branches} = read(latex, mode, table);
  const options = {definitionOf: table.definitionOf, budget};
  return {
    isImplicit,
    branches: branches.map((branch) => functionOf(branch, names, options)),
  };
}

/** Those of a graph's functions that have no problem, each with its `index`, for a look at a few points. */
export function readableFunctions({functions, mode}, variables) {
  const table = readVariables(variables);
  const budget = createBudget(STEPS_AT_A_GLANCE);
  return functions.flatMap((latex, index) =>
    unlessRefused(
      () => ({...graphFunctions(latex, mode, table, budget), index}),
      [],
    ),
  );
}

/** The part of the variable table that a graph uses, directly or not. */
export const variablesOfGraph = ({functions, mode}, variables) =>
  variablesReadBy(
    functions.map((latex) => (table) => graphFunctions(latex, mode, table)),
    variables,
  );

/** What is shown before a formula, unless it has an equals sign of its own. */
export function prefixOf(latex, mode) {
  const {ast} = parseFormula(latex);
  const isStatement = ast ? ast.type === 'relation' : latex.includes('=');
  return isStatement ? '' : `${MODES[mode].output}=`;
}

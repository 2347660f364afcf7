import {
  build,
  freeSymbols,
  isConstantName,
  mapArgs,
  substitute,
  writeOutIndexed,
} from '../../latex';
import {Refusal} from '../../work';
import {createBudget} from '../budget';
import * as Form from '../normal';
import {nodeCount} from '../size';
import {noValue} from './nodes';

const MOST_NODES = 200000;
const LONGEST_CHAIN = 200;

// Refused before the user is asked for the values of their letters.
const VALUELESS = new Set([
  'limit',
  'tendsTo',
  'interval',
  'set',
  'setBuilder',
  'union',
  'intersection',
  'in',
  'perpendicular',
  'parallel',
  'muchLess',
  'muchGreater',
]);

const namesIn = (node) => [
  ...(node.type === 'symbol' || node.type === 'apply' ? [node.name] : []),
  ...(node.args ?? []).flatMap((arg, at) =>
    namesIn(arg).filter(
      (name) => at > 0 || node.args.length === 1 || name !== node.variable,
    ),
  ),
];

function refuseCycle(name, path) {
  if (!path.includes(name)) return;
  const names = [...path.slice(path.indexOf(name)), name];
  throw new Refusal('maths.cycle', {names, cycle: names.join(' → ')});
}

/** Every name that a definition uses, directly or through others. */
function reachOf(name, state, path = []) {
  refuseCycle(name, path);
  if (path.length > LONGEST_CHAIN) throw new Refusal('maths.tooLong');
  if (!state.reach.has(name)) {
    const {expression, parameters = []} = state.definitionOf(name) ?? {};
    const direct = expression
      ? namesIn(expression).filter((used) => !parameters.includes(used))
      : [];
    const further = direct.flatMap((used) => [
      ...reachOf(used, state, [...path, name]),
    ]);
    state.reach.set(name, new Set([...direct, ...further]));
  }
  return state.reach.get(name);
}

function resolveSymbol(node, bound, state) {
  const {name} = node;
  if (bound.includes(name)) return node;
  const definition = state.definitionOf(name);
  if (!definition) {
    if (!isConstantName(name)) state.missing.add(name);
    return node;
  }
  const reach = reachOf(name, state);
  // With y = x^2, the y in ∫ y dx varies with x.
  if (definition.parameters || bound.some((variable) => reach.has(variable))) {
    refuseCycle(name, state.inlined);
    return resolve(definition.expression, bound, {
      ...state,
      inlined: [...state.inlined, name],
    });
  }
  if (!state.needed.has(name))
    state.needed.set(name, resolve(definition.expression, [], state));
  return node;
}

/** A derivative, kept with the function so that its jumps can be seen. */
function slopeOf(body, {variable, order}, bound, state) {
  const derivative = Form.rewrite(
    body,
    (form, nameOf) => Form.differentiate(form, nameOf(variable), order),
    {variables: [variable, ...bound, ...state.needed.keys()]},
  );
  return {type: 'slope', args: [derivative, body]};
}

function resolveApplication(node, bound, state) {
  const {name, order} = node;
  const args = node.args.map((arg) => resolve(arg, bound, state));
  const {expression, parameters} = state.definitionOf(name) ?? {};
  if (!expression) {
    state.missing.add(name);
    return node;
  }
  if (parameters?.length !== args.length)
    throw new Refusal('maths.needsFunction', {name});
  reachOf(name, state);
  const body = resolve(expression, [...bound, ...parameters], state);
  const applied = order
    ? slopeOf(body, {variable: parameters[0], order}, bound, state)
    : body;
  state.budget.spend(nodeCount(applied) * nodeCount(build.list(args)));
  return substitute(
    applied,
    Object.fromEntries(
      parameters.map((parameter, at) => [parameter, args[at]]),
    ),
  );
}

function resolveDerivative(
  {variable: written, order, args: [operand]},
  bound,
  state,
) {
  const variable = written ?? 'x';
  const body = resolve(operand, [...bound, variable], state);
  // A value of y says nothing about dy/dx.
  if (
    (operand.type === 'symbol' || !written) &&
    !freeSymbols(body).includes(variable)
  ) {
    throw new Refusal('maths.needsFunction', {
      name: freeSymbols(operand)[0] ?? variable,
    });
  }
  if (state.missing.size > 0) return body;
  const point = resolve(build.symbol(variable), bound, state);
  return substitute(slopeOf(body, {variable, order}, bound, state), {
    [variable]: point,
  });
}

// Units aren't converted, so kilometres can't be added to metres.
function checkUnits(terms, state) {
  const unitsOf = (term) =>
    freeSymbols(term).flatMap((name) => state.needed.get(name)?.unit ?? []);
  const units = terms.map(unitsOf).filter((found) => found.length === 1);
  if (new Set(units.flat()).size > 1) throw new Refusal('maths.mixedUnits');
}

const RESOLVERS = {
  symbol: resolveSymbol,
  apply: resolveApplication,
  derivative: resolveDerivative,
};

function resolve(node, bound, state) {
  state.budget.spend(1);
  if (VALUELESS.has(node.type) || node.indexed) throw noValue(node);
  if (RESOLVERS[node.type]) return RESOLVERS[node.type](node, bound, state);
  const terms = writeOutIndexed(node);
  if (terms) return resolve(terms, bound, state);
  const resolved = mapArgs(node, (arg, at) =>
    resolve(
      arg,
      at === 0 && node.variable ? [...bound, node.variable] : bound,
      state,
    ),
  );
  if (node.type === 'add' && state.needed.size > 1)
    checkUnits(resolved.args, state);
  return resolved;
}

/**
 * Writes out the user's functions and derivatives. Gives the `expression`, and
 * in `needed` the variables that it uses, each after those that it depends on.
 */
export function resolveNames(node, definitionOf, bound = []) {
  const state = {
    definitionOf,
    reach: new Map(),
    inlined: [],
    needed: new Map(),
    missing: new Set(),
    budget: createBudget(MOST_NODES),
  };
  const expression = resolve(node, bound, state);
  if (state.missing.size > 0) {
    const names = [...state.missing];
    throw new Refusal('maths.needsVariable', {name: names[0], names});
  }
  return {expression, needed: state.needed};
}

import {
  build,
  addsToArc,
  findNode,
  freeSymbols,
  isAngle,
  isConstantName,
  isInDegrees,
  mapArgs,
  substitute,
  withDegreesMarked,
  writeOutIndexed,
} from '../../latex';
import {Refusal} from '../../work';
import {createBudget} from '../budget';
import * as Form from '../normal';
import {nodeCount} from '../size';
import {argumentOf} from './definitions';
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

function withAngles(node, {marks}) {
  if (marks.size === 0 || !findNode(node, isInDegrees)) return node;
  const marked = withDegreesMarked(node);
  if (findNode(marked, addsToArc)) throw new Refusal('maths.mixedUnits');
  return marked;
}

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

/** Where z is complex, a bar or a star on it that has no value of its own is its conjugate. */
function conjugateNamed(name, state) {
  const [, letter] = name.match(/^(?:bar|star):(.+)/) ?? [];
  const {expression} = (letter && state.definitionOf(letter)) ?? {};
  const isComplex =
    expression &&
    freeSymbols(expression).includes('i') &&
    !state.definitionOf('i');
  return isComplex ? build.call('conj', build.symbol(letter)) : null;
}

/** Marks a letter so that 180 - A is read as 180 - 30° is, and 180° - B as 180° - 40. */
function markFor(name, value) {
  if (isAngle(value)) return {holdsAngle: true};
  // Up to 2π it may as well be radians, and the t of 100t + 30° is a time.
  const isPlain = value.value > 2 * Math.PI && name !== 't';
  return isPlain ? {holdsPlainNumber: true} : null;
}

function resolveValue(node, {expression}, state) {
  const {name} = node;
  if (!state.needed.has(name)) {
    const value = withAngles(resolve(expression, [], state), state);
    const mark = markFor(name, value);
    state.needed.set(name, value);
    if (mark) state.marks.set(name, mark);
  }
  return {...node, ...state.marks.get(name)};
}

function resolveSymbol(node, bound, state) {
  const {name} = node;
  if (bound.includes(name)) return node;
  const definition = state.definitionOf(name);
  if (!definition) {
    const conjugate = conjugateNamed(name, state);
    if (conjugate) return resolve(conjugate, bound, state);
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
  return resolveValue(node, definition, state);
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
  const definition = state.definitionOf(name);
  if (!definition) {
    state.missing.add(name);
    return node;
  }
  const {expression, parameters = [argumentOf(expression) ?? []].flat()} =
    definition;
  if (parameters.length !== args.length)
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
  // With A = 30°, the sign of A° adds nothing.
  if (node.type === 'degrees' && isAngle(resolved.args[0]))
    return resolved.args[0];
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
    marks: new Map(),
    missing: new Set(),
    budget: createBudget(MOST_NODES),
  };
  const expression = withAngles(resolve(node, bound, state), state);
  if (state.missing.size > 0) {
    const names = [...state.missing];
    throw new Refusal('maths.needsVariable', {name: names[0], names});
  }
  return {expression, needed: state.needed};
}

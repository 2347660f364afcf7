// A step is {rule, node, replacement, before, after, conditions}: `node` becomes
// `replacement`, and `before` → `after` is as much of that as changes.
import {group, least} from 'd3-array';
import {checkEquivalence, nodeCount} from '../algebra';
import {
  findNode,
  freeSymbols,
  isCondition,
  isStatement,
  nodesIn,
} from '../latex';
import {ruleSteps} from './apply';
import {distinct} from './conditions';
import {GENERAL_METHODS, methodStep, methodSteps} from './methods';
import {formOf, isNegated, replaced, shapeOf} from './nodes';
import {pathTo} from './parts';
import {GAIN_OF_AGREEMENT, costOf} from './ranking';

const MOST_PLACES = 60;
const MOST_NODES = 150;
const MOST_INNER_STEPS = 6;

/** The selection and the nodes inside it, outermost first. The sides of an equation count as selected. */
function placesIn(selection) {
  const places = [{node: selection, depth: 0}];
  for (let at = 0; at < places.length && at < MOST_PLACES; at++) {
    const {node, depth} = places[at];
    const inner = isStatement(node) || isNegated(node) ? depth : depth + 1;
    for (const arg of node.args ?? []) {
      if (arg.type !== 'symbol' && !node.mixed)
        places.push({node: arg, depth: inner});
    }
  }
  return places.slice(0, MOST_PLACES);
}

/** The laws of numbers don't hold for matrices, vectors and ∞. */
const obeysRules = (node, matrices) =>
  nodeCount(node) <= MOST_NODES &&
  formOf(node) !== null &&
  !formOf(node).isOpaque &&
  !findNode(
    node,
    ({type, name}) => type === 'symbol' && matrices.includes(name),
  );

/** Of an equation, only the one side that changes. */
function narrowed(step) {
  const {node, after} = step;
  if (!isStatement(node)) return step;
  const changed = node.args
    .map((side, at) => [side, after.args[at]])
    .filter(([side, other]) => shapeOf(side) !== shapeOf(other));
  if (changed.length !== 1) return step;
  const [[side, other]] = changed;
  return narrowed({
    ...step,
    node: side,
    before: side,
    after: other,
    replacement: other,
  });
}

function* candidatesFor(selection, matrices) {
  const candidates = [];
  const add = (step, depth) =>
    candidates.push({...step, depth, cost: costOf(step, depth)});
  for (const {node, depth} of placesIn(selection)) {
    if (!isStatement(node) && obeysRules(node, matrices)) {
      const wanted = ({tier}) => tier !== 'rare' || depth === 0;
      [
        ...(node.mixed ? [] : yield* ruleSteps(node, wanted)),
        ...methodSteps(node, wanted),
      ]
        .filter(({rule, isPartial}) => rule.tier !== 'rare' || !isPartial)
        .forEach((step) => add(step, depth));
      yield;
    }
  }
  for (const rule of obeysRules(selection, matrices) ? GENERAL_METHODS : []) {
    const step = methodStep(rule, selection);
    if (step) add(narrowed(step), 0);
    yield;
  }
  return candidates;
}

/** Steps with one result are one offer: the best rule, and those of Simplify, Expand and Factor that agree. */
function merged(steps) {
  const isGeneral = ({rule}) => rule.tier === 'general';
  const named = least(
    steps.filter((step) => !isGeneral(step)),
    ({cost}) => cost,
  );
  const general = steps.filter(isGeneral);
  const [lead, ...agreeing] = named ? [named, ...general] : general;
  return {
    ...lead,
    alsoIds: agreeing.map(({rule}) => rule.id),
    cost:
      Math.min(...steps.map(({cost}) => cost)) -
      (named && agreeing.length > 0 ? GAIN_OF_AGREEMENT : 0),
    depth: Math.min(...steps.map(({depth}) => depth)),
  };
}

/**
 * The conditions to state beside the whole formula, or null if one is about a bound
 * letter. A limit or an integral doesn't notice the single points that ≠ leaves out.
 */
function statedConditions({node, conditions}, root) {
  if (conditions.length === 0) return conditions;
  const inScope = [...pathTo(root, node), ...nodesIn(node)];
  const binders = inScope.filter(
    ({variable, args}) => variable && args.length > 1,
  );
  const stated = [];
  for (const condition of distinct(conditions)) {
    const letters = freeSymbols(condition);
    const binder = binders.findLast(({variable}) => letters.includes(variable));
    const isUnnoticed =
      ['limit', 'integral'].includes(binder?.type) &&
      condition.operators?.[0] === '!=';
    if (!binder) stated.push(condition);
    else if (!isUnnoticed) return null;
  }
  return stated;
}

/** Whether both sides have the same value wherever the conditions hold. */
export function isSound({before, after, conditions}) {
  const isWholeness = ({type, args}) =>
    type === 'in' && args[1].name === 'mathbb:Z';
  return checkEquivalence(before, after, {
    conditions: conditions.filter(({type}) => type === 'relation'),
    integers: conditions
      .filter(isWholeness)
      .flatMap(({args}) => freeSymbols(args[0])),
  }).equivalent;
}

/** The conditions that the formula already puts on a node: those after it, and that of its case. */
function givenConditions(root, node) {
  const path = pathTo(root, node);
  const given = path.flatMap(({type, joiner, args}, depth) => {
    if (type === 'list' && !joiner)
      return args.filter((arg) => !path.includes(arg));
    return type === 'piecewise'
      ? (args[args.indexOf(path[depth + 1]) + 1] ?? [])
      : [];
  });
  return given.filter((one) => one.type === 'relation' && isCondition(one));
}

/** Beside x < 0, a step that needs x ≥ 0 says nothing. */
function isPossible(step, root) {
  const letters = step.conditions.flatMap((condition) =>
    freeSymbols(condition),
  );
  const given = (
    letters.length > 0 ? givenConditions(root, step.node) : []
  ).filter((condition) =>
    freeSymbols(condition).every((name) => letters.includes(name)),
  );
  return (
    given.length === 0 ||
    isSound({...step, conditions: [...step.conditions, ...given]})
  );
}

/** Every checked step on a part of `root`, and the best few on what it holds, the most useful first. */
export function* stepsFor(root, selection, matrices = []) {
  const candidates = yield* candidatesFor(selection, matrices);
  const byResult = group(candidates, ({node, replacement}) =>
    shapeOf(replaced(selection, node, replacement)),
  );
  const ranked = [...byResult.values()]
    .map(merged)
    .sort((a, b) => a.cost - b.cost);
  const steps = [];
  let innerSteps = 0;
  for (const step of ranked) {
    const hasRoom = step.depth === 0 || innerSteps < MOST_INNER_STEPS;
    const conditions = hasRoom && statedConditions(step, root);
    if (conditions && isSound(step) && isPossible(step, root)) {
      steps.push({...step, conditions});
      if (step.depth > 0) innerSteps++;
    }
    yield;
  }
  return steps;
}

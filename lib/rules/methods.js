// Steps that are worked out, since no pattern could hold them. Each gives a new node, or nothing.
import {
  Form,
  asFraction,
  createBudget,
  expand,
  hasDecimals,
  nodeCount,
  simplify,
  splitCommonFactor,
  unlessRefused,
} from '../algebra';
import {
  build,
  findNode,
  isStatement,
  mapArgs,
  nodesIn,
  signChoices,
} from '../latex';
import {Rational, primeFactors} from '../numbers';
import {factoredExpression, unknownsOf} from '../solver';
import {finish} from '../work';
import {lostRestrictions} from './domain';
import {generalView} from './matching';
import {
  formOf,
  hasComplexLetter,
  isCall,
  isNumeric,
  isWhole,
  operandsOf,
  remembered,
  shapeOf,
  unsigned,
  writtenLike,
} from './nodes';
import {call, collect, power, product, quotient} from './tidy';

const FACTORING_STEPS = 1e6;
const LARGEST_RADICAND = 1e9;

const ARITHMETIC = new Set([
  'number',
  'add',
  'neg',
  'mul',
  'div',
  'pow',
  'percent',
]);
const isArithmetic = (node) =>
  !findNode(node, ({type}) => !ARITHMETIC.has(type));
const isFraction = (term) => unsigned(term).type === 'div';
const isRoot = (node) => isCall(generalView(node), 'root');

const factored = remembered((node) => {
  if (isStatement(node)) return mapArgs(node, factored);
  const form = formOf(node);
  const hasSum = (part) => Form.baseOf(part).type === 'sum';
  if (
    !form ||
    unknownsOf(node).length === 0 ||
    !Form.factorsOf(form).some(hasSum)
  )
    return node;
  const result = unlessRefused(() =>
    finish(factoredExpression(form, createBudget(FACTORING_STEPS))),
  );
  return result && unsigned(result).type !== 'add' ? result : node;
});

function arithmetic(node) {
  const isCalculation = node.args && !isNumeric(node) && isArithmetic(node);
  return (
    isCalculation &&
    Form.isRational(formOf(node)) &&
    writtenLike(formOf(node), node)
  );
}

function exactValue(node) {
  if (node.type !== 'call' || unknownsOf(node).length > 0) return null;
  const value = writtenLike(formOf(node), node);
  return !findNode(value, (part) => isCall(part, node.name)) && value;
}

const decimalAsFraction = (node) =>
  node.type === 'number' &&
  hasDecimals(node) &&
  Form.toExpression(formOf(node));

const combineLikeTerms = (node) =>
  node.type === 'add' &&
  !isArithmetic(node) &&
  collect(operandsOf(node, 'add'), (term) => formOf(term).type !== 'sum');

function commonFactor(node) {
  const terms = operandsOf(node, 'add');
  const isPlainSum =
    terms.length > 1 &&
    terms.length === Form.termsOf(formOf(node)).length &&
    !terms.some(isFraction) &&
    !hasDecimals(node);
  if (!isPlainSum) return null;
  const {content, common, rest} = splitCommonFactor(formOf(node));
  const shared = Form.scale(common, content);
  return (
    !Form.isOne(shared) &&
    product([shared, rest].map((form) => Form.toExpression(form)))
  );
}

function factorTrinomial(node) {
  const terms = operandsOf(node, 'add');
  if (terms.length !== 3 || terms.some(isFraction)) return null;
  const brackets = operandsOf(unsigned(factored(node)), 'mul').filter(
    ({type}) => type === 'add',
  );
  return brackets.length > 1 && factored(node);
}

const asPower = (factor) =>
  factor.type === 'pow' && isWhole(factor.args[1])
    ? {base: factor.args[0], count: factor.args[1].value}
    : {base: factor, count: 1};

const fromPowers = (powers) =>
  product(
    powers.map(({base, count}) => power([base, build.number(count)], true)),
  );

/** Cancels what is written as a factor both above and below. */
function cancelWritten(node) {
  const [above, below] = node.args.map((side) =>
    operandsOf(side, 'mul').map(asPower),
  );
  for (const upper of above) {
    for (const lower of below) {
      if (shapeOf(upper.base) === shapeOf(lower.base)) {
        const shared = Math.min(upper.count, lower.count);
        upper.count -= shared;
        lower.count -= shared;
      }
    }
  }
  return quotient([above, below].map(fromPowers));
}

function cancelFactor(node) {
  if (node.type !== 'div') return null;
  for (const sides of [node.args, node.args.map(factored)]) {
    const size = build.div(...sides.map(unsigned));
    const cancelled = cancelWritten(size);
    if (shapeOf(cancelled) !== shapeOf(size)) {
      const signs = sides
        .filter(({type}) => type === 'neg')
        .map(() => build.number(-1));
      return product([...signs, cancelled]);
    }
  }
  return null;
}

function addFractions(node) {
  if (node.type !== 'add' || node.mixed || !node.args.some(isFraction))
    return null;
  const {top, bottom} = asFraction(formOf(node));
  const scale = Rational.denominator(splitCommonFactor(top).content);
  const [above, below] = [top, bottom].map((form) =>
    Form.toExpression(Form.scale(form, scale)),
  );
  return quotient([above, factored(below)]);
}

const primePowers = (factor) =>
  isWhole(factor) && factor.value > 1 && factor.value <= LARGEST_RADICAND
    ? primeFactors(factor.value).map(({prime, count}) => ({
        base: build.number(prime),
        count,
      }))
    : [asPower(factor)];

function extractSquare(node) {
  if (!isRoot(node)) return null;
  const [radicand, index] = generalView(node).args;
  const powers = operandsOf(radicand, 'mul').flatMap(primePowers);
  const degree = index.value;
  if (
    !isWhole(index) ||
    degree < 2 ||
    powers.every(({count}) => count < degree)
  )
    return null;
  const outside = powers.map(({base, count}) => {
    const taken = power([base, build.number(Math.floor(count / degree))]);
    return degree % 2 === 0 ? call('abs', [taken]) : taken;
  });
  const inside = powers.map(({base, count}) =>
    power([base, build.number(count % degree)]),
  );
  return product([...outside, call('root', [product(inside), index])]);
}

const hasBracket = ({type, args}) =>
  (type === 'mul' && args.some((factor) => factor.type === 'add')) ||
  (['neg', 'pow'].includes(type) && args[0].type === 'add') ||
  (type !== 'call' && Boolean(args?.some(hasBracket)));

const expanded = (node) =>
  hasBracket(node) && signChoices(node).length === 1 && expand(node);

function simplified(node) {
  const simpler = simplify(node);
  const isNumber = unknownsOf(node).length === 0;
  return (isNumber || nodeCount(simpler) <= nodeCount(node)) && simpler;
}

const method =
  (tier) =>
  ([id, work]) => ({id, tier, work});

export const METHODS = [
  ...Object.entries({
    addFractions,
    cancelFactor,
    arithmetic,
    exactValue,
    combineLikeTerms,
    commonFactor,
    factorTrinomial,
    extractSquare,
  }).map(method('first')),
  ...Object.entries({decimalAsFraction}).map(method('rare')),
];

export const GENERAL_METHODS = Object.entries({
  simplify: simplified,
  expand: expanded,
  factor: factored,
}).map(method('general'));

// The algebra takes every letter to be real, and would drop these.
const isPartOfComplex = (node) =>
  ['conj', 're', 'im', 'arg'].includes(node.name) && hasComplexLetter(node);

/** The step that a method makes on a node, or null. */
export function methodStep(rule, node) {
  if (findNode(node, isPartOfComplex)) return null;
  const after = unlessRefused(() => rule.work(node));
  if (!after || shapeOf(after) === shapeOf(node)) return null;
  const conditions = lostRestrictions(nodesIn(node), after);
  return {rule, node, before: node, after, replacement: after, conditions};
}

export const methodSteps = (node, wanted) =>
  METHODS.filter(wanted)
    .map((rule) => methodStep(rule, node))
    .filter(Boolean);

import {
  build,
  findNode,
  freeSymbols,
  isAntiderivative,
  isConstantName,
  isStatement,
  nodesIn,
  sameExpression,
  signChoices,
} from '../../latex';
import {createBudget, unlessRefused} from '../budget';
import {functionOf} from '../evaluate';
import * as Form from '../normal';
import {findEdges} from '../numeric/breaks';
import {compareReals, compareValues} from './compare';
import {createRandom, spreadPoints, valuesAround} from './points';

const FEWEST_AGREEMENTS = 3;
const MOST_STEPS = 3e6;

const EQUAL = {equivalent: true, witness: null};
const UNEQUAL = {equivalent: false, witness: null};

/** An unknown function, f(x) or the y of dy/dx, is tried as an arbitrary one. */
function arbitraryFunctions(nodes, random) {
  const definitions = new Map();
  const define = (name, parameters) => {
    const terms = parameters.map((parameter) =>
      build.mul(
        build.number(random(0.3, 0.9).toFixed(3)),
        build.symbol(parameter),
      ),
    );
    const expression = build.call(
      'exp',
      build.call('sin', build.add(...terms, build.number(1))),
    );
    definitions.set(name, {expression, parameters});
  };
  nodes.forEach(({type, name, variable, args}) => {
    if (type === 'apply')
      define(
        name,
        args.map((_, at) => (at === 0 ? 'x' : `x_${at}`)),
      );
    const isUnknown =
      type === 'derivative' &&
      args[0].type === 'symbol' &&
      args[0].name !== (variable ?? 'x');
    if (isUnknown) define(args[0].name, [variable ?? 'x']);
  });
  return definitions;
}

function pointsAroundEdges(sides, base) {
  return base.flatMap((_, axis) => {
    const pointAt = (value) =>
      base.map((other, at) => (at === axis ? value : other));
    const edges = sides.flatMap(({expression, compile}) =>
      findEdges(expression, (part) => {
        const compiled = compile(part);
        return base.length === 1 || !compiled || compiled.isConstant
          ? compiled
          : (value) => compiled(...pointAt(value));
      }),
    );
    return valuesAround(edges).map(pointAt);
  });
}

function compareAtPoints(left, right, {conditions = [], integers = []}) {
  const random = createRandom();
  const everything = build.list([left, right, ...conditions]);
  const nodes = nodesIn(everything);
  const functions = arbitraryFunctions(nodes, random);
  const derivedAlong = nodes
    .filter(({type}) => type === 'derivative')
    .map(({variable}) => variable ?? 'x');
  const names = [
    ...new Set([...freeSymbols(everything), ...derivedAlong]),
  ].filter((name) => !isConstantName(name) && !functions.has(name));
  const counts = nodes
    .filter(({type}) => type === 'sum' || type === 'product')
    .flatMap(({args}) => args.slice(1).flatMap(freeSymbols));
  const fitted = (value, at) => {
    if (counts.includes(names[at]))
      return 1 + (Math.round(Math.abs(value)) % 12);
    return integers.includes(names[at]) ? Math.round(value) : value;
  };

  const budget = createBudget(MOST_STEPS);
  const sides = everything.args.map((node) =>
    functionOf(node, names, {
      budget,
      definitionOf: (name) => functions.get(name),
    }),
  );
  const [a, b, ...tests] = sides;
  const base = names.map(() => random(0.5, 2));
  const points = (
    names.length > 0
      ? [
          ...spreadPoints(names.length, random),
          ...pointsAroundEdges(sides, base),
        ]
      : [[]]
  )
    .map((point) => point.map(fitted))
    .filter((point) => tests.every((test) => test.realAt(...point) === 1));

  const isComplex = nodes.some(
    ({type, name}) => type === 'symbol' && name === 'i',
  );
  for (const compare of isComplex
    ? [compareValues]
    : [compareReals, compareValues]) {
    let agreements = 0;
    for (const point of points) {
      const agrees = compare(a, b, point);
      if (agrees === false) {
        return {
          ...UNEQUAL,
          witness: Object.fromEntries(
            names.map((name, at) => [name, point[at]]),
          ),
        };
      }
      if (agrees) agreements++;
    }
    if (agreements >= (names.length > 0 ? FEWEST_AGREEMENTS : 1)) return EQUAL;
  }
  return UNEQUAL;
}

function comparePairs(lefts, rights, options) {
  if (lefts.length !== rights.length) return UNEQUAL;
  const verdicts = lefts.map((left, at) =>
    checkEquivalence(left, rights[at], options),
  );
  return verdicts.find(({equivalent}) => !equivalent) ?? EQUAL;
}

const frameOf = ({type, operators, joiner, unit}) =>
  [type, operators, joiner, unit].join();

/**
 * Whether two expressions have the same value wherever both have one, with a
 * `witness` point if they were seen to differ. `conditions` are relations that
 * the letters meet, and `integers` names those that are whole.
 */
export function checkEquivalence(left, right, options = {}) {
  if (sameExpression(left, right)) return EQUAL;
  if (isStatement(left) || isStatement(right)) {
    return frameOf(left) === frameOf(right)
      ? comparePairs(left.args, right.args, options)
      : UNEQUAL;
  }
  const choices = signChoices(build.list([left, right]));
  if (choices.length > 1) {
    return comparePairs(
      ...[0, 1].map((side) => choices.map(({args}) => args[side])),
      options,
    );
  }
  // Antiderivatives are equal if they differ by a constant.
  const {variable} = findNode(choices[0], isAntiderivative) ?? {};
  const compared = (node) =>
    variable
      ? Form.toExpression(Form.differentiate(Form.from(node), variable))
      : node;
  return unlessRefused(
    () => compareAtPoints(compared(left), compared(right), options),
    UNEQUAL,
  );
}

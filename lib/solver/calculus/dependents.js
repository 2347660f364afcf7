// Letters that stand for functions of the variable, and not for constants.
import {
  build,
  freeSymbols,
  isLetterless,
  mapArgs,
  substitute,
} from '../../latex';
import {Refusal} from '../../work';
import {holds, lettersOf} from './subject';

// Under a written d/dx or d/dt, as opposed to ∂, these letters vary too.
const DEPENDENT_LETTERS = {x: ['y'], t: ['x', 'y']};

export const dependentsIn = (body, variable) =>
  lettersOf(body).filter((name) => DEPENDENT_LETTERS[variable]?.includes(name));

const USUAL_CONSTANTS = /^[abcknCK](_|$)/;
const USUAL_FUNCTIONS = /^[fghuvwz]$/;

// Nearly any quantity changes with time, but few letters name a function of x.
const mayVary = (letter, variable) =>
  variable === 'x'
    ? USUAL_FUNCTIONS.test(letter)
    : !USUAL_CONSTANTS.test(letter);

/** d/dt(mv) and (uv)' are not asked of constants, but don't say how their letters vary. */
export function refuseUnknownFunctions(body, {variable: written}, variable) {
  const letters = lettersOf(body);
  const [name, other] = letters.filter((one) => mayVary(one, written));
  const isUnclear = written
    ? name &&
      !freeSymbols(body).includes(written) &&
      dependentsIn(body, written).length === 0
    : other && !DEPENDENT_LETTERS[variable];
  if (isUnclear)
    throw new Refusal('maths.needsFunction', {name: other ?? name});
}

export const asFunctions = (body, names, variable) =>
  substitute(
    body,
    Object.fromEntries(
      names.map((name) => [
        name,
        {type: 'apply', name, order: 0, args: [build.symbol(variable)]},
      ]),
    ),
  );

const derivativesLast = (a, b) =>
  holds(a, 'derivative') - holds(b, 'derivative');

/** y(x) as y again, and y'(x) as dy/dx. */
export function asLetters(node, names, variable) {
  if (node.type !== 'apply' || !names.includes(node.name)) {
    const inner = mapArgs(node, (arg) => asLetters(arg, names, variable));
    return inner.type === 'mul' && inner !== node
      ? build.mul(...[...inner.args].sort(derivativesLast))
      : inner;
  }
  const letter = build.symbol(node.name);
  return node.order
    ? {type: 'derivative', variable, order: node.order, args: [letter]}
    : letter;
}

// The letters of ∫u dv, ∫y dx and ∫i dt, which nobody integrates as constants.
const INTEGRATED_FUNCTIONS = {
  x: /^[fuvy]$/,
  y: /^[fx]$/,
  t: /^[fiuv]$/,
  u: /^v$/,
  v: /^u$/,
};

/** An expression with the y of each ∫y dx written out. One with no definition is refused, unless x stands beside it. */
export function withIntegrandsDefined(node, definitionOf, outer = []) {
  if (node.type !== 'integral')
    return mapArgs(node, (arg) =>
      withIntegrandsDefined(arg, definitionOf, outer),
    );
  const {
    variable,
    args: [written, ...limits],
  } = node;
  const body = withIntegrandsDefined(written, definitionOf, [
    ...outer,
    variable,
  ]);
  const letters = freeSymbols(body);
  const functions = {};
  // An outer variable or a letter of the limits is held constant, and so is the i of a number.
  const constants = [
    ...outer,
    ...limits.flatMap(freeSymbols),
    ...(limits.length > 0 && isLetterless(node) ? ['i'] : []),
  ];
  const isFunction = (name) =>
    !constants.includes(name) && INTEGRATED_FUNCTIONS[variable]?.test(name);
  for (const name of letters.filter(isFunction)) {
    const expression = definitionOf(name)?.expression;
    if (!expression && !letters.includes(variable))
      throw new Refusal('maths.needsFunction', {name});
    if (expression && freeSymbols(expression).includes(variable))
      functions[name] = expression;
  }
  return {...node, args: [substitute(body, functions), ...limits]};
}

// Without its toolboxes MATLAB sums no infinite series, and misjudges an
// integral that oscillates for ever. Those are written in a finite form, and
// only once that form has given our own value.
import {build, findNode, freeSymbols} from '../../latex';
import {Complex, functionNamed} from '../../numbers';
import {atom, BINDING, bracketed, called} from './code';
import {writeExpression} from './expression';
import {inexpressible, valueOf, wholeValueOf} from './values';

const AGREEMENT = 1e-9;
const TERM_COUNTS = [30, 100, 1000, 10000];
const TAPER_LENGTHS = [120, 1200];
const TOLERANCES = atom("'RelTol', 1e-10, 'AbsTol', 1e-14");

// Richardson's weights for partial sums whose lengths double.
const WEIGHTS = [1, -30, 280, -960, 1024];
const LASTS = [100, 200, 400, 800, 1600];
const TOTAL_WEIGHT = 315;
const EXTRAPOLATE = `extrapolate = @(partial) [${WEIGHTS.join(', ')}] * arrayfun(partial, [${LASTS.join('; ')}]) / ${TOTAL_WEIGHT};`;

const SCALARS_ONLY = new Set([
  'sum',
  'product',
  'integral',
  'piecewise',
  'matrix',
  'tuple',
  'binom',
  'perm',
  'doubleFactorial',
]);

const isEndless = (limit) => freeSymbols(limit).includes('infty');

/** Whether the code for `body` gives an array for arrays of these variables. */
export const takesArrays = (body, variables) =>
  freeSymbols(body).some((name) => variables.includes(name)) &&
  !findNode(body, ({type, name}) =>
    SCALARS_ONLY.has(type === 'call' ? name : type),
  );

export function writeHandle(body, parameters, scope) {
  const {text} = writeExpression(body, {
    ...scope,
    bound: [...scope.bound, ...parameters],
  });
  return atom(
    `@(${parameters.map((name) => scope.names.of(name)).join(', ')}) ${text}`,
  );
}

function firstThatAgrees(candidates, node, scope) {
  const value = valueOf(node, scope);
  const agrees = (other) =>
    other &&
    Complex.abs(Complex.sub(other, value)) <=
      AGREEMENT * (Complex.abs(value) || 1);
  return (
    value && candidates.find((candidate) => agrees(valueOf(candidate, scope)))
  );
}

const upTo = (node, last, body = node.args[0]) => ({
  ...node,
  args: [body, node.args[1], last],
});

/** Fading the tail out smoothly cancels its oscillation. */
function tapered(node, length) {
  const {number, div, sub} = build;
  const position = sub(
    div(build.symbol(node.variable), number(length / 12)),
    number(6),
  );
  const fade = div(sub(number(1), build.call('erf', position)), number(2));
  return upTo(node, number(length), build.mul(node.args[0], fade));
}

function writeEndlessSeries(node, scope) {
  const first = wholeValueOf(node.args[1], scope);
  if (first === null) throw inexpressible();
  const partials = LASTS.map((last, at) =>
    build.mul(build.number(WEIGHTS[at]), upTo(node, build.number(last))),
  );
  const extrapolated = build.div(
    build.add(...partials),
    build.number(TOTAL_WEIGHT),
  );
  const finite = firstThatAgrees(
    [
      ...TERM_COUNTS.map((count) => upTo(node, build.number(first + count))),
      ...(node.type === 'sum'
        ? TAPER_LENGTHS.map((length) => tapered(node, length))
        : []),
      extrapolated,
    ],
    node,
    scope,
  );
  if (!finite) throw inexpressible();
  if (finite !== extrapolated) return writeSeries(finite, scope);
  scope.helpers.add(EXTRAPOLATE);
  return called('extrapolate', [
    writeHandle(upTo(node, build.symbol('last')), ['last'], scope),
  ]);
}

export function writeSeries(node, scope) {
  const [body, ...limits] = node.args;
  if (limits.some(isEndless)) return writeEndlessSeries(node, scope);
  if (Array.isArray(valueOf(node, scope))) throw inexpressible();
  const range = limits
    .map((limit) => bracketed(writeExpression(limit, scope), BINDING.product))
    .join(':');
  const terms = called('arrayfun', [
    writeHandle(body, [node.variable], scope),
    atom(range),
  ]);
  return called(node.type === 'sum' ? 'sum' : 'prod', [terms]);
}

const oscillates = (body) =>
  findNode(
    body,
    ({type, name}) => type === 'call' && functionNamed(name).angle === 'takes',
  );

export function writeIntegral(node, scope) {
  if (node.args.length === 1) throw inexpressible();
  const finite =
    isEndless(node.args[2]) &&
    oscillates(node.args[0]) &&
    firstThatAgrees(
      TAPER_LENGTHS.map((length) => tapered(node, length)),
      node,
      scope,
    );
  const {
    variable,
    args: [body, ...limits],
  } = finite || node;

  const handle = writeHandle(body, [variable], {...scope, angle: 'rad'});
  const name = scope.names.of(variable);
  const integrand = takesArrays(body, [variable])
    ? handle
    : atom(`@(${name}) arrayfun(${handle.text}, ${name})`);
  return called('integral', [
    integrand,
    ...limits.map((limit) => writeExpression(limit, scope)),
    TOLERANCES,
  ]);
}

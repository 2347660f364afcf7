import * as Scalar from './scalar';

// A degree sign always multiplies by π/180. The angle unit decides only what a
// bare number means where an angle is wanted.

const CARRIES_DEGREES = {
  degrees: () => true,
  symbol: ({name}, scope) => scope.angleNames.has(name),
  neg: ({args}, scope) => hasDegreeSign(args[0], scope),
  add: ({args}, scope) => args.some((arg) => hasDegreeSign(arg, scope)),
  mul: ({args}, scope) =>
    args.filter((arg) => hasDegreeSign(arg, scope)).length === 1 &&
    !args.some((arg) => isPerDegree(arg, scope)),
  div: ({args}, scope) =>
    hasDegreeSign(args[0], scope) && !hasDegreeSign(args[1], scope),
  call: ({name, args}, scope) =>
    ['abs', 'max', 'min', 'mod'].includes(name) &&
    hasDegreeSign(args[0], scope),
};

/** Whether a degree sign makes the node's value an angle. */
export function hasDegreeSign(node, scope) {
  return CARRIES_DEGREES[node.type]?.(node, scope) ?? false;
}

const isRadius = ({type, name, args}) =>
  type === 'symbol'
    ? /^[rR](_|$)/.test(name)
    : ['pow', 'div', 'mul'].includes(type) &&
      (type === 'mul' ? args : [args[0]]).some(isRadius);

/** rθ is an arc's length and r²θ/2 a sector's area, which nobody gives in degrees. */
export function measuresArc(node, scope) {
  const {type, name, args} = node;
  if (type === 'symbol') return scope.arcNames.has(name);
  if (!['neg', 'add', 'mul', 'div'].includes(type)) return false;
  const timesRadius =
    type === 'mul' &&
    hasDegreeSign(node, scope) &&
    args.some((arg) => isRadius(arg) && !hasDegreeSign(arg, scope));
  return timesRadius || args.some((arg) => measuresArc(arg, scope));
}

function isPerDegree({type, args}, scope) {
  return (
    type === 'div' &&
    !hasDegreeSign(args[0], scope) &&
    hasDegreeSign(args[1], scope)
  );
}

function readsAsDegrees(scope) {
  if (scope.angle) scope.used.angle = scope.angle;
  return scope.angle === 'deg';
}

/** The value of a node that stands for an angle, in radians. */
export const toRadians = (value, node, scope) =>
  !hasDegreeSign(node, scope) && readsAsDegrees(scope)
    ? Scalar.mul(value, Scalar.DEGREE)
    : value;

export const fromRadians = (value, scope) =>
  readsAsDegrees(scope) ? Scalar.div(value, Scalar.DEGREE) : value;

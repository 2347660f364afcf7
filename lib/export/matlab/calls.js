import {hasDegreeSign} from '../../algebra';
import {build} from '../../latex';
import {functionNamed} from '../../numbers';
import {atom, BINDING, bracketed, called, isVector, joined} from './code';
import {writeExpression} from './expression';
import {inexpressible, isReal, valueOf, wholeValueOf} from './values';

const ONE = build.number(1);

const isCount = (node, scope) => (wholeValueOf(node, scope) ?? -1) >= 0;

/** For the functions that MATLAB has only for real numbers. */
function writeReal(node, scope) {
  if (!isReal(node, scope)) throw inexpressible();
  return writeExpression(node, scope);
}

const asTerm = (node, scope) =>
  bracketed(writeExpression(node, scope), BINDING.product);

/** Beyond 1, MATLAB's atanh takes the other side of the cut. */
function asLogarithms(name, x, ratio, scope) {
  const ln = (side) => build.call('ln', side(ONE, ratio));
  return (
    valueOf(build.call(name, x), scope)?.im !== 0 &&
    build.div(build.sub(ln(build.add), ln(build.sub)), build.number(2))
  );
}

// Where MATLAB's function is missing or narrower than ours. Each gives code, an
// expression to write instead, or nothing if the plain call will do.
const OWN_FORMS = {
  log: ([x, base]) =>
    base && build.div(build.call('ln', x), build.call('ln', base)),
  root: ([x, index], scope) =>
    !(wholeValueOf(index, scope) % 2 && isReal(x, scope)) &&
    build.pow(x, build.div(ONE, index)),
  factorial: ([n], scope) =>
    !isCount(n, scope) &&
    called('gamma', [
      joined(writeReal(n, scope), ' + ', atom('1'), BINDING.sum),
    ]),
  doubleFactorial: ([n], scope) => atom(`prod(${asTerm(n, scope)}:-2:1)`),
  // A range down from n itself could lose its last factor to rounding.
  perm: ([n, k], scope) =>
    atom(`prod(${asTerm(n, scope)} - (0:${asTerm(k, scope)} - 1))`),
  gamma: ([x], scope) => called('gamma', [writeReal(x, scope)]),
  artanh: ([x], scope) => asLogarithms('artanh', x, x, scope),
  arcoth: ([x], scope) => asLogarithms('arcoth', x, build.div(ONE, x), scope),
  binom: ([n, k], scope) =>
    !(isCount(k, scope) && isCount(build.sub(n, k), scope)) &&
    build.div(build.call('perm', n, k), build.call('factorial', k)),
};

const TAKES_PAIRS = new Set(['gcd', 'lcm', 'max', 'min']);
const KEEPS_SIZE = new Set(['inverse', 'conj', 're', 'im']);

function writeMatrixCall(name, matrix) {
  if (name === 'abs')
    return called(isVector(matrix) ? 'norm' : 'det', [matrix]);
  if (name === 'transpose')
    return called(name, [matrix], matrix.size.toReversed());
  return called(
    functionNamed(name).matlab,
    [matrix],
    KEEPS_SIZE.has(name) ? matrix.size : undefined,
  );
}

export function writeCall({name, args}, scope) {
  const own = OWN_FORMS[name]?.(args, scope);
  if (own) return own.type ? writeExpression(own, scope) : own;

  const {matlab, angle} = functionNamed(name);
  const written = args.map((arg) => writeExpression(arg, scope));
  if (written[0].size) return writeMatrixCall(name, written[0]);
  if (TAKES_PAIRS.has(name))
    return written.reduce((left, right) => called(matlab, [left, right]));
  const inDegrees =
    scope.angle === 'deg' &&
    (angle === 'gives' || (angle && !hasDegreeSign(args[0], scope)));
  // The one function of angles that has no twin for degrees.
  if (inDegrees && name === 'arg')
    return called('rad2deg', [called(matlab, written)]);
  return called(inDegrees ? `${matlab}d` : matlab, written);
}

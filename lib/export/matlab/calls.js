import {hasDegreeSign} from '../../algebra';
import {build} from '../../latex';
import {functionNamed} from '../../numbers';
import {atom, BINDING, bracketed, called, isVector} from './code';
import {writeExpression} from './expression';
import {isReal, wholeValueOf} from './values';

const ONE = build.number(1);

const isCount = (node, scope) => (wholeValueOf(node, scope) ?? -1) >= 0;

/** The product of a range of MATLAB's, from:step:to. */
function productOfRange(from, step, to, scope) {
  const [first, last] = [from, to].map((end) =>
    bracketed(writeExpression(end, scope), BINDING.product),
  );
  return atom(`prod(${first}:${step}:${last})`);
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
    !isCount(n, scope) && build.call('gamma', build.add(n, ONE)),
  doubleFactorial: ([n], scope) => productOfRange(n, -2, ONE, scope),
  perm: ([n, k], scope) =>
    productOfRange(n, -1, build.add(n, build.neg(k), ONE), scope),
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
  return called(inDegrees ? `${matlab}d` : matlab, written);
}

import {findNode} from '../../latex';
import {Complex} from '../../numbers';
import {functionOf} from '../evaluate';
import * as Scalar from '../evaluate/scalar';
import {lowPointsOf} from '../numeric/breaks';
import {approximateRoot, distinct, plainest} from './roots';

const MOST_ROOTS = 8;
const MOST_POINTS = 200;
const WIDTH = 1e-10;
const SMALL_WHOLES = Array.from({length: 21}, (_, at) => at - 10);
const COUNTING = new Set(['factorial', 'binom', 'perm']);

/**
 * Candidates near zero for an equation that no method solves. Each is exact, or
 * has a sure change of sign around it, which a value that is only tiny lacks.
 */
export function* searchRoots(gap, form, name, check) {
  const {realAt, valueAt, compile, expression} = functionOf(gap, [name]);
  // Around a flat root, as in sin x = x, rounding hides the low point.
  const wholes = SMALL_WHOLES.filter(
    (whole) => Math.abs(realAt(whole)) < WIDTH,
  );
  const lowPoints = yield* lowPointsOf(realAt, {isSlow: !compile(expression)});
  const points = [...new Set([...wholes, ...lowPoints])].sort(
    (a, b) => Math.abs(a) - Math.abs(b),
  );
  // Between whole numbers a factorial is the gamma function, whose roots nobody asked for.
  const counts =
    findNode(gap, (node) => node.type === 'call' && COUNTING.has(node.name)) !==
    null;
  const roots = [];
  for (const point of points.slice(0, MOST_POINTS)) {
    const reach = WIDTH * Math.abs(point);
    const [before, after, farther] = [-1, 1, 1000].map(
      (steps) => valueAt(point + steps * reach)?.re,
    );
    // Beside a pole or a jump the values don't grow with the distance.
    const crosses =
      Math.sign(before) * Math.sign(after) < 0 &&
      Math.abs(farther) > 2 * Math.abs(after);
    const root = plainest(
      approximateRoot(Scalar.approximately(Complex.of(point), reach)),
      form,
      name,
    );
    if ((root.form || (crosses && !counts)) && check(root) === 'holds')
      roots.push(root);
    if (distinct(roots).length === MOST_ROOTS) break;
    yield;
  }
  return distinct(roots);
}

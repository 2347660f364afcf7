import {Form, sampled} from '../../../algebra';
import {derivativeName} from './read';

const PLACES = [0.37, 0.83, 1.9, -0.61, -2.3, 7.7, 0.031, 41];
const ENOUGH_POINTS = 4;
const TOLERANCE = 1e-6;

const isNegligible = (terms) =>
  Math.abs(terms.reduce((sum, term) => sum + term, 0)) <=
  TOLERANCE * Math.max(1e-3, ...terms.map(Math.abs));

/** For y = f(x): x, y, y' and y'' at a place, with typical constants. */
function explicitPoints({right}, {x, order}) {
  const derivatives = [right];
  while (derivatives.length <= order)
    derivatives.push(Form.differentiate(derivatives.at(-1), x.name));
  const functions = derivatives.map((form) => sampled(form, [x.name]));
  return PLACES.map((place) => () => [
    place,
    ...functions.map((at) => at(place)),
  ]);
}

/** x, y and the slope of the solution through that point. */
function implicitPoints({left, right}, general, {x, y, constant, conditions}) {
  const names = [x.name, y.name, constant.name];
  const level = Form.sub(left, right);
  const [gap, leftAt, rightAt, alongX, alongY] = [
    Form.sub(general.left, general.right),
    left,
    right,
    Form.differentiate(level, x.name),
    Form.differentiate(level, y.name),
  ].map((form) => sampled(form, names));
  const heights = [
    ...conditions.map(({value}) => sampled(value, [])()),
    ...PLACES,
  ];
  return heights.flatMap((height) =>
    PLACES.map((place) => () => {
      // The general solution is linear in its constant.
      const point = [
        place,
        height,
        gap(place, height, 0) / (gap(place, height, 0) - gap(place, height, 1)),
      ];
      const isOnBranch = isNegligible([leftAt(...point), -rightAt(...point)]);
      return [
        place,
        height,
        isOnBranch ? -alongX(...point) / alongY(...point) : NaN,
      ];
    }),
  );
}

/** Puts a solution, its constants still free, back into the equation at several points. */
export function satisfies(solution, general, problem) {
  const {residual, x, y} = problem;
  const names = [x.name, y.name, derivativeName(1), derivativeName(2)];
  const terms = Form.termsOf(residual).map((term) => sampled(term, names));
  const isLinear = Form.equals(general.left, y);
  let passed = 0;
  for (const pointOf of isLinear
    ? explicitPoints(solution, problem)
    : implicitPoints(solution, general, problem)) {
    const point = pointOf();
    const values = terms.map((at) => at(...point));
    if (!values.every(Number.isFinite)) continue;
    if (!isNegligible(values)) return false;
    if (++passed === ENOUGH_POINTS) break;
  }
  return passed > 0;
}

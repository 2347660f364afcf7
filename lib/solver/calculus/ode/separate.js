import {
  Form,
  asFraction,
  checkEquivalence,
  sampled,
  simplifyForm,
  unlessRefused,
} from '../../../algebra';

const ANCHORS = [
  [0, 0],
  [1, 1],
  [0, 1],
  [1, 0],
  [2, 3],
  [5, 7],
];
const TOLERANCE = 1e-6;

function byFactors(slope, {x, y}) {
  const factors = Form.factorsOf(slope).flatMap((factor) =>
    Form.exponentOf(factor).type === 'sum'
      ? factor.args[1].args.map((term) => Form.pow(factor.args[0], term))
      : factor,
  );
  const ofY = Form.productOf(
    factors.filter((factor) => Form.dependsOn(factor, y.name)),
  );
  const ofX = Form.mul(
    Form.rational(Form.coefficientOf(slope)),
    ...factors.filter((factor) => !Form.dependsOn(factor, y.name)),
  );
  return Form.dependsOn(ofY, x.name) ? null : {ofX, ofY};
}

/** If f separates at all, then f(x, y) = f(x, b) f(a, y) / f(a, b). */
function throughPoint(slope, {x, y}, [a, b]) {
  const ofX = Form.replace(slope, y, Form.integer(b));
  const [ofY, corner] = [slope, ofX].map((form) =>
    Form.replace(form, x, Form.integer(a)),
  );
  return Form.isReal(corner)
    ? {ofX: simplifyForm(Form.div(ofX, corner)), ofY}
    : null;
}

/** A slope as a product of a factor `ofX` and a factor `ofY`, or null. */
export function separate(slope, problem) {
  const plain = byFactors(slope, problem);
  if (plain) return plain;
  const at = sampled(slope, [problem.x.name, problem.y.name]);
  if (
    Math.abs(
      (at(0.3, 0.4) * at(0.8, 0.9)) / (at(0.3, 0.9) * at(0.8, 0.4)) - 1,
    ) > TOLERANCE
  )
    return null;
  for (const anchor of ANCHORS) {
    const factors = unlessRefused(() => throughPoint(slope, problem, anchor));
    if (!factors) continue;
    const sides = [slope, Form.mul(factors.ofX, factors.ofY)];
    const isExact = Form.isZero(asFraction(Form.sub(...sides)).top);
    return isExact ||
      checkEquivalence(...sides.map((side) => Form.toExpression(side)))
        .equivalent
      ? factors
      : null;
  }
  return null;
}

import {Rational} from '../../numbers';
import * as Form from '../normal';
import {
  everywhere,
  withoutCosineSquares,
  withoutSineSquares,
} from '../simplify/identities';
import {asMultiples} from '../simplify/multiples';
import {partsWhere, splitSum, splitTerm} from './parts';

const {add, call, expand, mul, neg, replace, sub} = Form;

const HIGHEST_MULTIPLE = 12;

const isWave = (form) => Form.isCall(form, 'sin') || Form.isCall(form, 'cos');
const waveAt = (angle) => ({sin: call('sin', angle), cos: call('cos', angle)});
const addAngles = (a, b) => ({
  sin: expand(add(mul(a.sin, b.cos), mul(a.cos, b.sin))),
  cos: expand(sub(mul(a.cos, b.cos), mul(a.sin, b.sin))),
});

/** Two waves of one height as a product: sin a + sin b = 2 sin((a+b)/2) cos((a-b)/2). */
export function sumToProduct(form, name) {
  const terms = Form.termsOf(form).map((term) => splitTerm(term, name));
  const common =
    terms.length === 2 &&
    terms.every(({varying}) => varying.length === 1 && isWave(varying[0])) &&
    asMultiples(terms.map(({constant}) => constant));
  if (!common || common.counts.some((count) => Math.abs(count) !== 1))
    return null;
  const [a, b] = terms.map(({varying: [wave]}, at) => {
    const lead = wave.name === 'cos' ? mul(Form.HALF, Form.PI) : Form.ZERO;
    return Form.scale(
      add(wave.args[0], lead),
      Rational.of(common.counts[at], 2),
    );
  });
  return mul(call('sin', add(a, b)), call('cos', sub(a, b)));
}

/** The form in the sine and cosine of the one `angle` of which all of its angles are multiples, or null. */
function inOneAngle(form, name) {
  const waves = partsWhere(form, name, isWave);
  const angles = waves.map(({args}) => splitSum(args[0], name));
  const common = asMultiples(angles.map(({varying}) => varying));
  if (
    !common ||
    common.counts.some((count) => Math.abs(count) > HIGHEST_MULTIPLE)
  )
    return null;
  const writtenOut = everywhere((part) => {
    const at = waves.findIndex((wave) => Form.equals(wave, part));
    if (at < 0) return null;
    const count = common.counts[at];
    const step = waveAt(count < 0 ? neg(common.unit) : common.unit);
    return new Array(Math.abs(count))
      .fill(step)
      .reduce(addAngles, waveAt(angles[at].constant))[part.name];
  });
  return {polynomial: expand(writtenOut(form)), angle: common.unit};
}

/** An equation in sines and cosines as one in a single function of a single angle. */
export function inOneWave(form, name, letter) {
  const {polynomial, angle} = inOneAngle(form, name) ?? {};
  if (!polynomial) return null;
  const {sin, cos} = waveAt(angle);
  const around = (inner, rewritten) => {
    const outer = replace(expand(rewritten), inner, letter);
    return Form.dependsOn(outer, name) ? null : {outer, inner};
  };

  // The tangent serves if half a turn changes at most the sign, and no root is where the cosine is zero.
  function inTangent() {
    const tan = call('tan', angle);
    if (
      Form.isZero(
        expand(replace(replace(polynomial, cos, Form.ZERO), sin, Form.ONE)),
      )
    )
      return null;
    const terms = Form.termsOf(expand(replace(polynomial, sin, mul(tan, cos))));
    const degrees = terms.map((term) => {
      const power = Form.factorsOf(term).find((factor) =>
        Form.equals(Form.baseOf(factor), cos),
      );
      return power ? Form.approximate(Form.exponentOf(power)) : 0;
    });
    const pairs = degrees.map((degree) => (Math.max(...degrees) - degree) / 2);
    if (!pairs.every(Number.isInteger)) return null;
    const secantSquared = add(Form.ONE, mul(tan, tan));
    return around(
      tan,
      Form.sumOf(
        terms.map((term, at) =>
          mul(
            replace(term, cos, Form.ONE),
            Form.pow(secantSquared, Form.integer(pairs[at])),
          ),
        ),
      ),
    );
  }

  const timesConjugate = () =>
    expand(mul(polynomial, replace(polynomial, sin, neg(sin))));
  return (
    around(sin, withoutCosineSquares(polynomial)) ??
    around(cos, withoutSineSquares(polynomial)) ??
    inTangent() ??
    around(cos, withoutSineSquares(timesConjugate()))
  );
}

import {Rational} from '../../../numbers';
import * as Form from '../../normal';
import {
  compose,
  distribute,
  firstResult,
  isRoot,
  partsOf,
  raised,
} from '../forms';
import {over} from '../rational/coefficients';
import * as Dense from '../rational/dense';
import {productOfPoles, ratioOf} from '../rational/ratio';
import {withSplitPoles} from '../rational/reduction';
import {rewritingParts} from './rewriting';
import {formOf} from './table';

// Methods that take powers out from under a root.

const {call, mul, pow} = Form;

// A sum, and what it is the square of.
const SQUARES = [
  ['1+\\cos x', '\\sqrt{2}\\cos\\frac{x}{2}'],
  ['1-\\cos x', '\\sqrt{2}\\sin\\frac{x}{2}'],
  ['1+\\sin x', '\\sqrt{2}\\sin(\\frac{x}{2}+\\frac{\\pi}{4})'],
  ['1-\\sin x', '\\sqrt{2}\\cos(\\frac{x}{2}+\\frac{\\pi}{4})'],
  ['1-\\sin^2 x', '\\cos x'],
  ['1-\\cos^2 x', '\\sin x'],
  ['1+\\tan^2 x', '\\sec x'],
  ['1+\\cot^2 x', '\\csc x'],
  ['1+\\sinh^2 x', '\\cosh x'],
  ['1+\\cosh x', '\\sqrt{2}\\cosh\\frac{x}{2}'],
];

export const byIdentitiesUnderRoots = rewritingParts((part) => {
  if (!isRoot(part) || part.args[0].type !== 'sum') return null;
  const [radicand, exponent] = part.args;
  const [wave] = partsOf(radicand, ({type}) => type === 'call');
  const size = radicand.args.find(Form.isRational);
  if (!wave || !size || Form.leadsWithMinus(size)) return null;
  return firstResult(SQUARES, (row) => {
    const [square, root] = row.map((latex) =>
      compose(formOf(latex), wave.args[0]),
    );
    return (
      Form.equals(distribute(size, square), radicand) &&
      mul(pow(size, exponent), pow(call('abs', root), mul(Form.TWO, exponent)))
    );
  });
});

/** √(x³ + x²) is |x|√(x + 1), and √(1 + 1/x²) is √(x² + 1)/|x|. */
export const byFactorsUnderRoots = rewritingParts((part) => {
  const ratio = isRoot(part) && ratioOf(part.args[0]);
  if (!ratio) return null;
  const {num: count, den: degree} = part.args[1].value;
  const radicand = Dense.mul(ratio.top, productOfPoles(ratio.poles));
  if (
    radicand.length < 3 ||
    (degree > 2 && ratio.poles.length > 0) ||
    !Rational.isSmall(part.args[1].value)
  )
    return null;
  const {poles: factors} = withSplitPoles({
    top: Dense.ONE,
    poles: [{factor: Dense.primitive(radicand), count: 1}],
  });
  const rootOf = (factor, power) =>
    pow(
      degree % 2 === 0
        ? call('abs', Dense.toForm(factor))
        : Dense.toForm(factor),
      Form.fraction(power, degree),
    );
  const keptOf = (pole) =>
    factors.length === 1 && pole.count > 1 && degree > 2
      ? 0
      : pole.count % degree;
  const left = productOfPoles(
    factors.map((pole) => ({...pole, count: keptOf(pole)})),
  );
  const root = mul(
    ...factors.map((pole) => rootOf(pole.factor, pole.count - keptOf(pole))),
    ...ratio.poles.map((pole) => rootOf(pole.factor, -2 * pole.count)),
    pow(
      Dense.toForm(Dense.scale(left, over(radicand.at(-1), left.at(-1)))),
      Form.fraction(1, degree),
    ),
  );
  return raised(root, count);
});

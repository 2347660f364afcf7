import * as Form from '../../normal';
import {simplifyForm} from '../../simplify';
import {asFraction, splitCommonFactor} from '../../simplify/fractions';
import {
  distribute,
  isRoot,
  raised,
  rewriteParts,
  varies,
  wholeExponentOf,
} from '../forms';
import {over} from '../rational/coefficients';
import * as Dense from '../rational/dense';
import {productOfPoles, ratioOf} from '../rational/ratio';
import {withSplitPoles} from '../rational/reduction';
import {FAMILIES, HYPERBOLIC} from '../trigonometry/families';

// Methods that integrate the same function, written another way.

const {HALF, ONE, add, call, div, mul, pow, sub} = Form;

const HIGHEST_POWER = 24;
const MOST_WAVES = 6;

const rewriting = (rewrite) => (integrand, integrate) => {
  const rewritten = rewrite(integrand);
  return Form.equals(rewritten, integrand) ? null : integrate(rewritten);
};

const rewritingParts = (change) =>
  rewriting((integrand) =>
    rewriteParts(integrand, (part) => (varies(part) ? change(part) : part)),
  );

/** Each base that passes the test, as often as it is a factor. */
const repeatedFactors = (term, isWanted) =>
  Form.factorsOf(term).flatMap((factor) => {
    const count = wholeExponentOf(factor);
    const base = Form.baseOf(factor);
    return count > 0 && count <= HIGHEST_POWER && isWanted(base) && varies(base)
      ? Array(count).fill(base)
      : [];
  });

export const byExpanding = rewriting((integrand) => {
  const brackets = Form.productOf(
    repeatedFactors(integrand, ({type}) => type === 'sum'),
  );
  return distribute(div(integrand, brackets), Form.expand(brackets));
});

function productAsSum(family, left, right) {
  const isSine = ({name}) => name === family.nameOf('sin');
  if (isSine(right) && !isSine(left)) return productAsSum(family, right, left);
  const name = isSine(left) === isSine(right) ? 'cos' : 'sin';
  const [ofSum, ofGap] = [add, sub].map((combine) =>
    family.call(name, combine(left.args[0], right.args[0])),
  );
  return isSine(right)
    ? mul(HALF, family.sign, sub(ofSum, ofGap))
    : mul(HALF, add(ofSum, ofGap));
}

function withoutWaveProducts(integrand, family) {
  const isWave = (part) =>
    ['sin', 'cos'].some((name) => Form.isCall(part, family.nameOf(name)));
  const waves = repeatedFactors(integrand, isWave);
  if (
    waves.length < 2 ||
    waves.length > HIGHEST_POWER ||
    new Set(waves).size > MOST_WAVES
  )
    return integrand;
  const timesWave = (sum, wave) =>
    Form.sumOf(
      Form.termsOf(sum).map((term) => {
        const [other] = repeatedFactors(term, isWave);
        return other
          ? distribute(div(term, other), productAsSum(family, other, wave))
          : mul(term, wave);
      }),
    );
  return distribute(
    div(integrand, Form.productOf(waves)),
    waves.reduce(timesWave),
  );
}

/** Products and powers of sines and cosines as sums of single ones. */
export const byProductToSum = rewriting((integrand) =>
  FAMILIES.reduce(withoutWaveProducts, integrand),
);

export const byNaturalLogarithms = rewritingParts(
  (part) =>
    Form.isCall(part, 'log') &&
    div(call('ln', part.args[0]), call('ln', part.args[1] ?? Form.integer(10))),
);

export const byHyperbolicDefinitions = rewritingParts((part) => {
  if (!HYPERBOLIC.has(part)) return null;
  const growth = pow(Form.E, part.args[0]);
  return HYPERBOLIC.written(
    part,
    [sub, add].map((combine) => mul(HALF, combine(growth, raised(growth, -1)))),
  );
});

export const byCommonFactor = rewriting((integrand) => {
  const [above, below] = Object.values(asFraction(integrand))
    .map(splitCommonFactor)
    .map(({content, common, rest}) =>
      mul(Form.rational(content), common, rest),
    );
  return div(above, below);
});

/** √(x³ + x²) is |x|√(x + 1), and √(1 + 1/x²) is √(x² + 1)/|x|. */
export const bySquaresUnderRoots = rewritingParts((part) => {
  const ratio =
    isRoot(part) && part.args[1].value.den === 2 && ratioOf(part.args[0]);
  if (!ratio) return null;
  const radicand = Dense.mul(ratio.top, productOfPoles(ratio.poles));
  if (radicand.length < 3) return null;
  const {poles: factors} = withSplitPoles({
    top: [ONE],
    poles: [{factor: Dense.primitive(radicand), count: 1}],
  });
  const sizes = (list, powerOf) =>
    list.map(({factor, count}) =>
      raised(call('abs', Dense.toForm(factor)), powerOf(count)),
    );
  const left = productOfPoles(
    factors.map(({factor, count}) => ({factor, count: count % 2})),
  );
  const root = mul(
    ...sizes(factors, (count) => Math.floor(count / 2)),
    ...sizes(ratio.poles, (count) => -count),
    Form.sqrt(
      Dense.toForm(Dense.scale(left, over(radicand.at(-1), left.at(-1)))),
    ),
  );
  return raised(root, part.args[1].value.num);
});

export const bySimplifying = rewriting(simplifyForm);

import * as Form from '../../normal';
import {simplifyForm} from '../../simplify';
import {asFraction, splitCommonFactor} from '../../simplify/fractions';
import {
  distribute,
  isModest,
  raised,
  rewriteParts,
  varies,
  wholeExponentOf,
} from '../forms';

import {FAMILIES, HYPERBOLIC} from '../trigonometry/families';

// Methods that integrate the same function, written another way.

const {HALF, add, call, div, mul, pow, sub} = Form;

const HIGHEST_POWER = 24;
const MOST_WAVES = 6;

const rewriting = (rewrite) => (integrand, integrate) => {
  const rewritten = rewrite(integrand);
  return Form.equals(rewritten, integrand) ? null : integrate(rewritten);
};

export const rewritingParts = (change) =>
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
  if (!isModest(integrand)) return integrand;
  const [above, below] = Object.values(asFraction(integrand))
    .map(splitCommonFactor)
    .map(({content, common, rest}) =>
      mul(Form.rational(content), common, rest),
    );
  return div(above, below);
});

export const bySimplifying = rewriting((integrand) =>
  isModest(integrand) ? simplifyForm(integrand) : integrand,
);

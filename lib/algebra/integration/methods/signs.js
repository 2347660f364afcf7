import {unlessRefused} from '../../budget';
import * as Form from '../../normal';
import {
  U,
  X,
  slopeOf,
  compose,
  distribute,
  partsOf,
  raised,
  rewriteParts,
  varies,
} from '../forms';
import {discriminantOf, over} from '../rational/coefficients';
import * as Dense from '../rational/dense';
import {polynomialOf} from '../rational/ratio';
import {finestFactors} from '../rational/real-factors';
import {sampled} from '../samples';

const {HALF, add, call, mul, sub} = Form;

const isSigned = (part) =>
  (Form.isCall(part, 'abs') || Form.isCall(part, 'sgn')) && varies(part);

/** |P| as the product of the sizes of its factors. */
function factoredSize(part) {
  const polynomial = Form.isCall(part, 'abs') && polynomialOf(part.args[0]);
  if (!polynomial || polynomial.length < 3) return null;
  const factors = finestFactors(polynomial).map(Dense.primitive);
  const sizeOf = (factor) =>
    factor.length === 3 && Form.approximate(discriminantOf(factor)) < 0
      ? Dense.toForm(factor)
      : call('abs', Dense.toForm(factor));
  const constant = mul(
    polynomial.at(-1),
    ...factors.map((factor) => raised(factor.at(-1), -1)),
  );
  return mul(call('abs', constant), ...factors.map(sizeOf));
}

/** A form's value where a linear `inner` is zero, or zero if it has none. */
function valueAtRoot(form, inner) {
  const line = polynomialOf(inner);
  const value =
    line?.length === 2 &&
    unlessRefused(() => compose(form, Form.neg(over(...line))));
  return value && Number.isFinite(sampled(value, [])()) ? value : Form.ZERO;
}

/** Integrates on each side of where an absolute value turns, and joins the two without a jump. */
export function byCases(given, integrate) {
  const integrand = rewriteParts(given, factoredSize);
  const inner = partsOf(integrand, isSigned).at(-1)?.args[0];
  if (!inner) return integrand === given ? null : integrate(integrand);
  const [above, below] = [Form.ONE, Form.MINUS_ONE].map((sign) =>
    integrate(
      rewriteParts(
        integrand,
        (part) =>
          isSigned(part) &&
          Form.equals(part.args[0], inner) &&
          (part.name === 'abs' ? mul(sign, inner) : sign),
      ),
    ),
  );
  if (!above || !below) return null;
  const gap = mul(HALF, sub(above, below));
  const joined = sub(gap, valueAtRoot(gap, inner));
  return add(
    mul(HALF, add(above, below)),
    distribute(call('sgn', inner), joined),
  );
}

/** f(|t|), for a linear t, has the odd integral sgn(t) F(|t|), where F(0) = 0. */
export function byEvenness(integrand, integrate) {
  const [size] = partsOf(
    integrand,
    (part) => Form.isCall(part, 'abs') && slopeOf(part.args[0]),
  );
  const outer = size && Form.replace(integrand, size, U);
  const integral =
    outer && !varies(outer) && integrate(Form.replace(outer, U, X));
  if (!integral) return null;
  const [line] = size.args;
  return mul(
    call('sgn', line),
    compose(sub(integral, valueAtRoot(integral, X)), size),
    raised(slopeOf(line), -1),
  );
}

import {Rational} from '../../numbers';
import {unlessRefused} from '../budget';
import * as Form from '../normal';
import {X, compose, partsOf, splitConstant, varies} from './forms';
import {withoutBars} from './rational/coefficients';
import {productOfPoles, ratioOf} from './rational/ratio';
import {sampled} from './samples';

const FAR = 1e12;
const NEGLIGIBLE = 1e-3;
const SIMPLEST_DENOMINATORS = 12;

const isPowerOfZero = ({type, args}) =>
  type === 'power' && Form.isZero(args[0]);

function leadingCoefficient(form) {
  const ratio = ratioOf(withoutBars(form));
  return (
    ratio && Form.div(ratio.top.at(-1), productOfPoles(ratio.poles).at(-1))
  );
}

/**
 * What an antiderivative seems to tend to at a `point`, from the given `side` (1 is
 * above), or at infinity if there is no point. Logarithms that grow without bound
 * are taken to cancel. This is a guess, which the caller must confirm numerically.
 */
export function likelyLimit(whole, {point, side}) {
  const nearValueOf = (form) =>
    sampled(form, [X.name])(
      point ? sampled(point, [])() + side / FAR : -side * FAR,
    );

  function limitOf(form) {
    if (!varies(form)) return form;
    const value = point && unlessRefused(() => compose(form, point));
    if (value && partsOf(value, isPowerOfZero).length === 0) return value;
    if (form.type === 'sum') return Form.map(form, limitOf);
    const {constant, rest} = splitConstant(form);
    if (!Form.isOne(constant)) return Form.mul(constant, limitOf(rest));
    const inner = form.type === 'call' ? nearValueOf(form.args[0]) : 1;
    const isHuge = Math.abs(inner) > 1 / NEGLIGIBLE;
    if (form.name === 'arctan' && isHuge)
      return Form.mul(Form.PI, Form.fraction(Math.sign(inner), 2));
    if (form.name === 'ln' && (isHuge || inner < NEGLIGIBLE))
      return Form.call(
        'ln',
        (!point && leadingCoefficient(form.args[0])) || Form.ONE,
      );
    const near = nearValueOf(form);
    if (!(Math.abs(near) > NEGLIGIBLE)) return Form.ZERO;
    const simple = Rational.near(near, NEGLIGIBLE, SIMPLEST_DENOMINATORS);
    if (simple) return Form.rational(simple);
    return form.args ? Form.map(form, limitOf) : Form.ZERO;
  }

  return limitOf(whole);
}

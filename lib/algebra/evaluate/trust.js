import {Complex} from '../../numbers';
import {Refusal} from '../../work';
import {unlessRefused} from '../budget';
import * as Form from '../normal';
import {simplifyForm} from '../simplify';
import {
  evaluateByLogarithms,
  isDueToRange,
  isKnownToOverflow,
} from './logarithms';
import {evaluateNode} from './nodes';
import {mapValue} from '../matrices/operations';
import * as Scalar from './scalar';

const imprecise = () => new Refusal('maths.imprecise');

/** A step that overflows says nothing of the size of the result. */
export const blamedOnStep = (error) =>
  error.code === 'maths.overflow' ? new Refusal('maths.stepTooLarge') : error;

/** What cancelled to nothing may be zero, as √2² - 2 is, or only tiny, as 1 - cos 10⁻⁹ is. */
function cancelledValue(computed, expression, used) {
  const simplest =
    used.angle !== 'deg' &&
    unlessRefused(() => simplifyForm(Form.from(expression)));
  if (simplest && Form.isZero(simplest)) return Scalar.ZERO;
  const value = Scalar.trusted(computed);
  if (used.tinyValue || used.outOfRange) throw imprecise();
  return value;
}

function vouchedFor(computed, expression, used) {
  // Rounding can't tell log(10¹⁵ - 1) from 15, and the floor would.
  if (used.nearJump && (used.tinyValue || used.hugeValue)) throw imprecise();
  const hasCancelled =
    Complex.isZero(computed) && (!computed.exact || used.cancellation);
  return hasCancelled
    ? cancelledValue(computed, expression, used)
    : mapValue(computed, Scalar.trusted);
}

function* valueDespite(refusal, expression, scope) {
  try {
    const computed = yield* evaluateByLogarithms(expression, scope);
    return vouchedFor(computed, expression, {...scope.used, outOfRange: true});
  } catch (error) {
    // A part that cancels to zero has no logarithm, which says nothing of the whole.
    const reason = error.code === 'maths.undefined' ? refusal : error;
    const isResultTooLarge =
      reason.code === 'maths.overflow' &&
      (yield* isKnownToOverflow(expression, scope));
    throw isResultTooLarge ? reason : blamedOnStep(reason);
  }
}

/** An expression's value, unless rounding or the range of Numbers may have made it up. */
export function* trustedValue(expression, scope) {
  const {used} = scope;
  let computed = null;
  try {
    computed = yield* evaluateNode(expression, scope);
    return vouchedFor(computed, expression, used);
  } catch (error) {
    if (computed && error.code === 'maths.overflow') throw error;
    if (isDueToRange(error, scope))
      return yield* valueDespite(error, expression, scope);
    const mayDivideByTiny =
      error.code === 'maths.undefined' && used.tinyValue && used.cancellation;
    throw mayDivideByTiny ? imprecise() : error;
  }
}

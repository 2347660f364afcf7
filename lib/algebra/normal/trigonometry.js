import {Rational, functionNamed} from '../../numbers';
import {add, div, neg, scale, sub} from './arithmetic';
import {call} from './calls';
import {
  HALF,
  ONE,
  PI,
  TWO,
  ZERO,
  coefficientOf,
  equals,
  integer,
  likenessOf,
  termsOf,
} from './form';
import {sqrt} from './power';
import {approximate} from './signs';

const STEPS_IN_QUARTER_TURN = 6;

const root = (whole) => sqrt(integer(whole));
const quarterOf = (form) => scale(form, Rational.of(1, 4));
const pole = () => div(ONE, ZERO);

// At 0°, 15°, … 90°.
const VALUES = {
  sin: [
    () => ZERO,
    () => quarterOf(sub(root(6), root(2))),
    () => HALF,
    () => div(root(2), TWO),
    () => div(root(3), TWO),
    () => quarterOf(add(root(6), root(2))),
    () => ONE,
  ],
  tan: [
    () => ZERO,
    () => sub(TWO, root(3)),
    () => div(ONE, root(3)),
    () => ONE,
    () => root(3),
    () => add(TWO, root(3)),
    pole,
  ],
  sec: [
    () => ONE,
    () => sub(root(6), root(2)),
    () => div(TWO, root(3)),
    () => root(2),
    () => TWO,
    () => add(root(6), root(2)),
    pole,
  ],
};

// f(x + π/2) is this sign times the cofunction of x.
const QUARTER_TURN = {
  sin: {cofunction: 'cos', sign: 1},
  cos: {cofunction: 'sin', sign: -1},
  tan: {cofunction: 'cot', sign: -1},
  cot: {cofunction: 'tan', sign: -1},
  sec: {cofunction: 'csc', sign: -1},
  csc: {cofunction: 'sec', sign: 1},
};

function knownValue(name, halfTurns) {
  const steps = Rational.mul(halfTurns, Rational.of(2 * STEPS_IN_QUARTER_TURN));
  if (!Rational.isInteger(steps)) return null;
  return (
    VALUES[name]?.[steps.num]() ??
    VALUES[QUARTER_TURN[name].cofunction][STEPS_IN_QUARTER_TURN - steps.num]()
  );
}

/** Takes whole quarter turns out of an angle, and knows the values at multiples of 15°. */
export function reduceAngle(name, angle) {
  const turn =
    termsOf(angle).find((term) => likenessOf(term) === PI.key) ?? ZERO;
  const halfTurns = coefficientOf(turn);
  const quarters = Rational.floor(Rational.mul(halfTurns, Rational.TWO));
  const isConstant = equals(turn, angle);
  if (Rational.isZero(quarters))
    return isConstant ? knownValue(name, halfTurns) : null;
  const taken = scale(PI, Rational.mul(quarters, Rational.HALF));
  if (!isConstant && !equals(taken, turn)) return null;
  let turned = name;
  let sign = 1;
  for (
    let left = Rational.mod(quarters, Rational.of(4)).num;
    left > 0;
    left--
  ) {
    sign *= QUARTER_TURN[turned].sign;
    turned = QUARTER_TURN[turned].cofunction;
  }
  const value = call(turned, sub(angle, taken));
  return sign < 0 ? neg(value) : value;
}

/** The exact angle, if it is a multiple of 15°: guessed in Numbers, then confirmed exactly. */
export function knownAngle(name, value) {
  const direct = Object.keys(QUARTER_TURN).find(
    (other) => functionNamed(other).inverse === name,
  );
  const radians = functionNamed(name).real(approximate(value));
  const halfTurns =
    direct &&
    Rational.near(radians / Math.PI, 1e-12, 2 * STEPS_IN_QUARTER_TURN);
  if (!halfTurns || Math.abs(approximate(value)) > STEPS_IN_QUARTER_TURN)
    return null;
  const angle = scale(PI, halfTurns);
  return equals(call(direct, angle), value) ? angle : null;
}

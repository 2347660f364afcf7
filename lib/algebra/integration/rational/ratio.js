import * as Form from '../../normal';
import {asOneFraction} from '../../simplify/fractions';
import {raised, varies, wholeExponentOf} from '../forms';
import {over} from './coefficients';
import * as Dense from './dense';

// A ratio is {top, poles}: a polynomial over the product of its poles. A pole is
// {factor, count}: a primitive polynomial, and its power.

const whole = (top) => ({top, poles: []});

export const productOfPoles = (poles) =>
  poles
    .map(({factor, count}) => Dense.pow(factor, count))
    .reduce(Dense.mul, Dense.ONE);

function merged(poles, combineCounts) {
  const byKey = new Map();
  poles.forEach(({factor, count}) => {
    const key = Dense.keyOf(factor);
    byKey.set(key, {
      factor,
      count: combineCounts(byKey.get(key)?.count ?? 0, count),
    });
  });
  return [...byKey.values()];
}

const total = (a, b) => a + b;
const repeated = (poles, times) =>
  poles.map(({factor, count}) => ({factor, count: count * times}));

export const multiplyRatios = (a, b) => ({
  top: Dense.mul(a.top, b.top),
  poles: merged([...a.poles, ...b.poles], total),
});

function addRatios(a, b) {
  if (a.poles.length + b.poles.length === 0)
    return whole(Dense.add(a.top, b.top));
  const poles = merged([...a.poles, ...b.poles], Math.max);
  const widened = (ratio) =>
    Dense.mul(
      ratio.top,
      productOfPoles(merged([...poles, ...repeated(ratio.poles, -1)], total)),
    );
  return {top: Dense.add(widened(a), widened(b)), poles};
}

/** One over a power of a polynomial, which is a constant times the product of `pieces`. */
export function reciprocal(polynomial, count, pieces) {
  const factors = pieces.map(Dense.primitive);
  const leading = Form.productOf(factors.map((factor) => factor.at(-1)));
  return {
    top: [
      asOneFraction(
        raised(over(leading, polynomial.at(-1) ?? Form.ZERO), count),
      ),
    ],
    poles: factors.map((factor) => ({factor, count})),
  };
}

function readPower(form) {
  const count = wholeExponentOf(form);
  const size = Math.abs(count);
  const base = size <= Dense.HIGHEST_DEGREE && readRatio(form.args[0]);
  if (!base) return null;
  if (count > 0)
    return {
      top: Dense.pow(base.top, count),
      poles: repeated(base.poles, count),
    };
  return multiplyRatios(
    whole(productOfPoles(repeated(base.poles, size))),
    reciprocal(base.top, size, base.top.length > 1 ? [base.top] : []),
  );
}

const isRationalFunction = (form) =>
  form.type === 'call' || !Form.isInteger(Form.exponentOf(form))
    ? !varies(form)
    : (form.args?.every(isRationalFunction) ?? true);

function readRatio(form) {
  if (!varies(form)) return whole(Dense.scale(Dense.ONE, form));
  if (form.type === 'symbol') return whole(Dense.monomial(Form.ONE, 1));
  if (form.type === 'power') return readPower(form);
  const parts = form.args.map(readRatio);
  if (parts.includes(null)) return null;
  return form.type === 'sum'
    ? parts.reduce(addRatios)
    : parts.reduce(multiplyRatios, whole([Form.rational(form.coefficient)]));
}

/** A rational function of x as a ratio, and null for any other form. */
export const ratioOf = (form) =>
  isRationalFunction(form) ? readRatio(form) : null;

export function polynomialOf(form) {
  const ratio = ratioOf(form);
  return ratio?.poles.length === 0 ? ratio.top : null;
}

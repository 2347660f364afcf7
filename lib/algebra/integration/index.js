import {unlessWorkRefused} from '../budget';
import * as Form from '../normal';
import {createCheck} from './check';
import {X, partsOf, rewriteParts} from './forms';
import {likelyLimit} from './limits';
import {compileWith, lettersIn, typicalValue} from './samples';
import {candidatesFor} from './search';
import {tidied} from './tidy';

function* checked(integrand, found) {
  yield;
  const integral = tidied(found);
  yield;
  const letters = lettersIn(integrand).filter((name) => name !== X.name);
  const check = yield* createCheck(integrand, integral, letters);
  if ((yield* check(typicalValue)) !== 'right') return null;
  const signChanges =
    letters.length > 1
      ? [letters, ...letters.map((name) => [name])]
      : letters.map((name) => [name]);
  for (const names of signChanges) {
    const valueOf = (name) =>
      typicalValue(name) * (names.includes(name) ? -1 : 1);
    if ((yield* check(valueOf)) === 'wrong')
      return {integral, positive: letters};
  }
  return {integral, positive: []};
}

/** Exchanges a variable with x, which is the variable of every method. */
function exchanging(name) {
  const swaps = new Map([
    [name, X],
    [X.name, Form.symbol(name)],
  ]);
  return (form) =>
    name === X.name
      ? form
      : rewriteParts(
          form,
          ({type, key}) => type === 'symbol' && swaps.get(key),
        );
}

/**
 * An `integral` of a form that has been differentiated back, and the letters
 * that must be `positive` for it to hold. Null if no method finds one.
 */
export function* antiderivative(form, name) {
  if (partsOf(form, ({type}) => type === 'other').length > 0) return null;
  const exchanged = exchanging(name);
  const integrand = exchanged(form);
  for (const candidate of candidatesFor(integrand)) {
    const result =
      candidate && (yield* unlessWorkRefused(checked(integrand, candidate)));
    if (result) {
      return {
        integral: exchanged(result.integral),
        positive: result.positive.map(
          (letter) => exchanged(Form.symbol(letter)).name,
        ),
      };
    }
    yield;
  }
  return null;
}

/**
 * F(to) − F(from), for limits that are expressions and may be infinite. It knows
 * nothing of poles between them, so it must be confirmed numerically.
 */
export function changeBetween(integral, name, limits) {
  const exchanged = exchanging(name);
  const places = limits.map((limit) => compileWith(limit, [])?.());
  const [start, end] = limits.map((limit, at) =>
    likelyLimit(exchanged(integral), {
      point:
        Math.abs(places[at]) === Infinity ? null : exchanged(Form.from(limit)),
      side: places[at] < places[1 - at] ? 1 : -1,
    }),
  );
  return exchanged(Form.sub(end, start));
}

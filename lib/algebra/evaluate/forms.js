import {freeSymbols, isConstantName} from '../../latex';
import {Complex} from '../../numbers';
import {unlessRefused} from '../budget';
import * as Form from '../normal';
import {functionOf} from '.';
import * as Scalar from './scalar';

// Values for letters, at which an expression is unlikely to vanish by chance.
const PROBES = [
  (at) => 0.3719 + Math.sqrt(at + 2) / 11,
  (at) => -1.1273 - Math.log(at + 2),
];

function namesIn(form) {
  if (form.type === 'symbol') return [form.name];
  return form.type === 'other'
    ? freeSymbols(form.node)
    : (form.args ?? []).flatMap(namesIn);
}

/** A form's letters, without e, i and π. */
export const lettersOf = (form) =>
  [...new Set(namesIn(form))].filter((name) => !isConstantName(name));

export const hasLetters = (form) =>
  !Form.isRational(form) && lettersOf(form).length > 0;

/** The value of a form as a scalar, or null if it has letters. Refuses one that is undefined. */
export function scalarOf(form) {
  if (Form.isRational(form)) return Scalar.exactly(form.value);
  return hasLetters(form)
    ? null
    : functionOf(Form.toExpression(form), []).valueOrRefusalAt();
}

/** Whether a form is zero, also in disguise, as ln 6 - ln 2 - ln 3 and sin²x + cos²x - 1 are. */
export function vanishes(form) {
  if (!form.args) return Form.isZero(form);
  const letters = lettersOf(form);
  const sampled = unlessRefused(() =>
    functionOf(Form.toExpression(form), letters),
  );
  return PROBES.every((probe) => {
    const value = sampled?.valueAt(...letters.map((_, at) => probe(at)));
    return Boolean(value) && Complex.isZero(value);
  });
}

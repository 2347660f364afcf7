import {isConstantName} from '../../latex';
import * as Form from '../normal';
import {compileReal} from '../numeric/compile';
import {partsOf} from './forms';

const CONSTANTS = {e: Math.E, pi: Math.PI, i: NaN, infty: Infinity};

export const lettersIn = (form) =>
  partsOf(
    form,
    ({type, name}) => type === 'symbol' && !isConstantName(name),
  ).map(({name}) => name);

/** A value for a letter, as textbooks suppose them to be: a > b > c > 0. */
export function typicalValue(name) {
  const place = [...name].reduceRight(
    (later, char) => (char.codePointAt(0) % 32) + later / 7,
    0,
  );
  return 0.31 + 2.9 / Math.sqrt(place + (name < 'a' ? 0.6 : 1.1));
}

/** An expression as a function of `names`, with `valueOf` for its other letters. */
export const compileWith = (node, names, valueOf = typicalValue) =>
  compileReal(node, names, (name) => CONSTANTS[name] ?? valueOf(name));

export const sampled = (form, names, valueOf) =>
  compileWith(Form.toExpression(form), names, valueOf) ?? (() => NaN);

export const isTypicallyNegative = (form) =>
  Form.isRational(form) ? Form.leadsWithMinus(form) : sampled(form, [])() < 0;

import * as Form from '../normal';
import {asFraction} from '../simplify/fractions';
import {nodeCount} from '../size';
import {
  distribute,
  logOfSize,
  splitConstant,
  varies,
  wholeExponentOf,
} from './forms';

// Clears away what substitutions leave behind.

/** ln|x³| is 3 ln|x|, and ln 2ˣ is x ln 2. */
function logarithmOfPower(form) {
  if (!Form.isCall(form, 'ln')) return null;
  const [argument] = form.args;
  const power = Form.isCall(argument, 'abs') ? argument.args[0] : argument;
  if (power.type !== 'power') return null;
  const [base, exponent] = power.args;
  const isEvenRoot =
    Form.isRational(exponent) && Number(exponent.value.den) % 2 === 0;
  return Form.mul(
    exponent,
    isEvenRoot ? Form.call('ln', base) : logOfSize(base),
  );
}

function withoutNestedFraction(form) {
  const count = wholeExponentOf(form);
  const base = Form.baseOf(form);
  const isNested =
    count < 0 &&
    base.type === 'sum' &&
    base.args
      .flatMap(Form.factorsOf)
      .some((factor) => wholeExponentOf(factor) < 0);
  if (!isNested) return null;
  const {top, bottom} = asFraction(base);
  const flat = Form.pow(Form.div(top, bottom), form.args[1]);
  return nodeCount(flat) < nodeCount(form) ? flat : null;
}

function tidyParts(form) {
  const inner = Form.map(form, tidyParts);
  return logarithmOfPower(inner) ?? withoutNestedFraction(inner) ?? inner;
}

function openedTerms(term) {
  if (!Form.factorsOf(term).some(({type}) => type === 'sum')) return [term];
  const {constant, rest} = splitConstant(term);
  return Form.termsOf(distribute(constant, rest));
}

/** |t| sgn t is t, and t sgn t is |t|. */
function withoutSign(term, sign) {
  const [inner] = sign.args;
  const size = Form.call('abs', inner);
  const holds = (wanted) =>
    Form.factorsOf(term).some((factor) => Form.equals(factor, wanted));
  if (holds(size)) return Form.div(Form.mul(term, inner), Form.mul(sign, size));
  return holds(inner)
    ? Form.div(Form.mul(term, size), Form.mul(sign, inner))
    : term;
}

/** Terms with the same sign functions, each group as one bracket. */
function groupedBySigns(terms) {
  const groups = new Map();
  terms.forEach((term) => {
    const signs = Form.factorsOf(term).filter((factor) =>
      Form.isCall(factor, 'sgn'),
    );
    const key = signs.map((sign) => sign.key).join();
    if (!groups.has(key)) groups.set(key, {signs, members: []});
    groups
      .get(key)
      .members.push(signs.reduce((rest, sign) => Form.div(rest, sign), term));
  });
  return [...groups.values()].map(({signs, members}) =>
    signs.reduce(withoutSign, Form.mul(...signs, Form.sumOf(members))),
  );
}

/** An antiderivative in its plainest form, without any constant term. */
export const tidied = (integral) =>
  Form.sumOf(
    groupedBySigns(
      Form.termsOf(tidyParts(integral)).flatMap(openedTerms).filter(varies),
    ),
  );

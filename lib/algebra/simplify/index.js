import {findNode, mapArgs} from '../../latex';
import {Rational} from '../../numbers';
import {unlessRefused} from '../budget';
import * as Form from '../normal';
import {nodeCount} from '../size';
import {asFraction, rationalised, splitCommonFactor} from './fractions';
import {IDENTITIES, joinTrigonometry} from './identities';

// Past this, only like terms and like factors are collected.
const LONGEST_KEY = 2000;

const HOLDERS = new Set([
  'relation',
  'list',
  'matrix',
  'tuple',
  'piecewise',
  'unit',
]);

const distinct = (forms) => [
  ...new Map(forms.filter(Boolean).map((form) => [form.key, form])).values(),
];

const hasDivisor = (form) =>
  Form.termsOf(form)
    .flatMap(Form.factorsOf)
    .some((factor) => {
      const base = Form.baseOf(factor);
      return (
        Form.leadsWithMinus(Form.exponentOf(factor)) ||
        (base.type === 'sum' && hasDivisor(base))
      );
    });

/** The form as one fraction in lowest terms, with and without its common factors drawn out. */
function overOneDenominator(form) {
  const {top, bottom} = rationalised(asFraction(form));
  if (Form.isRational(bottom)) return [Form.div(top, bottom)];
  const [above, below] = [top, bottom].map(splitCommonFactor);
  const content = Form.rational(Rational.div(above.content, below.content));
  return [Form.expand, (part) => part].map((shape) => {
    const [upper, lower] = [above, below].map(({common, rest}) =>
      shape(Form.mul(common, rest)),
    );
    return Form.mul(content, upper, Form.pow(lower, Form.MINUS_ONE));
  });
}

const rearrangements = (form) => [
  form,
  unlessRefused(() => Form.expand(form)),
  ...(hasDivisor(form)
    ? unlessRefused(() => overOneDenominator(form), [])
    : []),
];

function shortest(forms) {
  if (forms.length === 1) return forms[0];
  const sizes = forms.map((form) => nodeCount(Form.toExpression(form)));
  return forms[sizes.indexOf(Math.min(...sizes))];
}

const hasCall = (form) =>
  form.type === 'call' || Boolean(form.args?.some(hasCall));

/** Simplifies what stands inside functions, roots and exponents. */
function simplifyInside(form) {
  const isBoundary =
    form.type === 'call' ||
    (form.type === 'power' && !Form.isInteger(form.args[1]));
  const inner = Form.map(form, isBoundary ? simplifyForm : simplifyInside);
  if (inner.type !== 'power' || isBoundary || !hasDivisor(inner)) return inner;
  const fraction = unlessRefused(() => rationalised(asFraction(inner)));
  return fraction && Form.isRational(fraction.bottom)
    ? Form.div(fraction.top, fraction.bottom)
    : inner;
}

/** The shortest form that expanding, cancelling and the usual identities reach. */
export function simplifyForm(given) {
  if (!given.args || given.key.length > LONGEST_KEY) return given;
  const form = simplifyInside(given);
  if (!hasCall(form)) return shortest(distinct(rearrangements(form)));
  const rewritten = IDENTITIES.map((rewrite) =>
    unlessRefused(() => rewrite(form)),
  );
  const arranged = distinct(
    distinct([form, ...rewritten]).flatMap(rearrangements),
  );
  return shortest(distinct([...arranged, ...arranged.map(joinTrigonometry)]));
}

const isDecimal = ({type, text}) => type === 'number' && text.includes('.');

const throughForm = (change) =>
  function rewrite(node) {
    if (HOLDERS.has(node.type)) return mapArgs(node, (arg) => rewrite(arg));
    return Form.toExpression(change(Form.from(node)), {
      decimals: findNode(node, isDecimal) !== null,
    });
  };

// On expressions. Decimals stay decimals, and each side or entry is done alone.
export const simplify = throughForm(simplifyForm);
export const expand = throughForm((form) => Form.expand(form));

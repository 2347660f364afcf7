import {findNode, mapArgs} from '../../latex';
import {Rational} from '../../numbers';
import {unlessRefused} from '../budget';
import * as Form from '../normal';

import {
  asFraction,
  drawOut,
  hasDivisor,
  rationalised,
  splitCommonFactor,
} from './fractions';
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

/** The sums that stand in a form as factors, or under powers. */
const bracketsIn = (form) =>
  Form.termsOf(form)
    .flatMap(Form.factorsOf)
    .map(Form.baseOf)
    .filter(({type}) => type === 'sum');

/** The form as one fraction in lowest terms, with its factors drawn out where that is shorter. */
function overOneDenominator(form) {
  const {top, bottom} = rationalised(asFraction(form));
  if (Form.isRational(bottom)) return Form.div(top, bottom);
  const [above, below] = [top, bottom].map(splitCommonFactor);
  const content = Form.rational(Rational.div(above.content, below.content));
  const brackets = distinct(bracketsIn(form)).map(
    (sum) => splitCommonFactor(Form.expand(sum)).rest,
  );
  const [upper, lower] = [above, below].map(({common, rest}) =>
    shortest(
      distinct([
        Form.expand(Form.mul(common, rest)),
        Form.mul(common, drawOut(rest, brackets)),
      ]),
    ),
  );
  return Form.mul(content, upper, Form.pow(lower, Form.MINUS_ONE));
}

const rearrangements = (form) => [
  form,
  unlessRefused(() => Form.expand(form)),
  hasDivisor(form) && unlessRefused(() => overOneDenominator(form)),
];

// The count of nodes; of two forms with the same, the one with fewer functions is lighter.
const weightOf = ({type, args = []}) =>
  args.reduce(
    (weight, arg) => weight + weightOf(arg),
    type === 'call' ? 1.01 : 1,
  );

function shortest(forms) {
  if (forms.length === 1) return forms[0];
  const sizes = forms.map((form) => weightOf(Form.toExpression(form)));
  return forms[sizes.indexOf(Math.min(...sizes))];
}

const isAlgebraic = (form) =>
  form.type !== 'call' &&
  Form.isRational(Form.exponentOf(form)) &&
  (form.args ?? []).every(isAlgebraic);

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
  if (isAlgebraic(form)) return shortest(distinct(rearrangements(form)));
  const rewritten = IDENTITIES.map((rewrite) =>
    unlessRefused(() => rewrite(form)),
  );
  const arranged = distinct(
    distinct([form, ...rewritten]).flatMap(rearrangements),
  );
  return shortest(distinct([...arranged, ...arranged.map(joinTrigonometry)]));
}

/** A question in decimals is answered in decimals. */
export const hasDecimals = (node) =>
  findNode(node, ({type, text}) => type === 'number' && text.includes('.')) !==
  null;

const throughForm = (change) =>
  function rewrite(node, variables = []) {
    if (HOLDERS.has(node.type))
      return mapArgs(node, (arg) => rewrite(arg, variables));
    return Form.rewrite(node, change, {
      variables,
      decimals: hasDecimals(node),
    });
  };

// On expressions. Decimals stay decimals, and each side or entry is done alone.
// Name e or i in `variables` where the user has made it one.
export const simplify = throughForm(simplifyForm);
export const expand = throughForm((form) => Form.expand(form));

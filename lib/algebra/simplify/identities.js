import {Rational} from '../../numbers';
import * as Form from '../normal';

// Rewrites that may shorten a form. Each keeps its value wherever it has one.

const {ONE, TWO, add, call, div, mul, pow, sub} = Form;

const MOST_FACTORIAL_STEPS = 8;

/** Applies `rewrite`, which gives a form or nothing, from the leaves up. */
export function everywhere(rewrite) {
  const walk = (form) => {
    const inner = Form.map(form, walk);
    return rewrite(inner) || inner;
  };
  return walk;
}

// Each function as sine^a cosine^b.
const QUOTIENTS = {tan: [1, -1], cot: [-1, 1], sec: [0, -1], csc: [-1, 0]};

export const inSinesAndCosines = everywhere(({type, name, args}) => {
  const powers = type === 'call' && QUOTIENTS[name.replace(/h$/, '')];
  if (!powers) return null;
  const ending = name.endsWith('h') ? 'h' : '';
  return mul(
    ...['sin', 'cos'].map((part, at) =>
      pow(call(part + ending, args[0]), Form.integer(powers[at])),
    ),
  );
});

const squared = (name, angle) => pow(call(name, angle), TWO);

const replacingSquares = (squares) =>
  everywhere((form) => {
    const base = Form.baseOf(form);
    const exponent = Form.exponentOf(form);
    if (
      base.type !== 'call' ||
      !squares[base.name] ||
      !Form.isInteger(exponent)
    )
      return null;
    const count = Rational.toNumber(exponent.value);
    const pairs = pow(
      squares[base.name](base.args[0]),
      Form.integer(Math.trunc(count / 2)),
    );
    return mul(pairs, pow(base, Form.integer(count % 2)));
  });

export const withoutSineSquares = replacingSquares({
  sin: (angle) => sub(ONE, squared('cos', angle)),
  sinh: (angle) => sub(squared('cosh', angle), ONE),
});

export const withoutCosineSquares = replacingSquares({
  cos: (angle) => sub(ONE, squared('sin', angle)),
  cosh: (angle) => add(ONE, squared('sinh', angle)),
});

const inDoubleAngles = replacingSquares({
  sin: (angle) => div(sub(ONE, call('cos', mul(TWO, angle))), TWO),
  cos: (angle) => div(add(ONE, call('cos', mul(TWO, angle))), TWO),
});

/** 4^x is 2^(2x). */
const inSmallestBases = everywhere((form) => {
  if (form.type !== 'power' || !Form.isRational(form.args[0])) return null;
  const {base, exponent} = Form.splitPower(form.args[0]);
  return pow(base, mul(exponent, form.args[1]));
});

const DOUBLE_ANGLES = {
  sin: (half) => mul(TWO, call('sin', half), call('cos', half)),
  cos: (half) => sub(squared('cos', half), squared('sin', half)),
};

const withoutDoubleAngles = everywhere(({type, name, args}) => {
  const isDouble =
    type === 'call' && !Rational.hasOddNumerator(Form.coefficientOf(args[0]));
  return isDouble && DOUBLE_ANGLES[name]?.(div(args[0], TWO));
});

function joinSineAndCosine(term, angle) {
  const [sine, cosine] = ['sin', 'cos'].map((name) => call(name, angle));
  const [a, b] = [sine, cosine].map((base) => {
    const factor = Form.factorsOf(term).find((found) =>
      Form.equals(Form.baseOf(found), base),
    );
    return factor ? Form.exponentOf(factor) : Form.ZERO;
  });
  if (!Form.isInteger(a) || !Form.isInteger(b)) return term;
  const rest = div(term, mul(pow(sine, a), pow(cosine, b)));
  if (Form.equals(a, b))
    return mul(rest, pow(div(call('sin', mul(TWO, angle)), TWO), a));
  const count = Form.leadsWithMinus(a) ? Form.neg(a) : Form.neg(b);
  const fits = (powers) =>
    [a, b].every((power, at) =>
      Form.equals(power, mul(count, Form.integer(powers[at]))),
    );
  const name =
    !Form.leadsWithMinus(count) &&
    Object.keys(QUOTIENTS).find((key) => fits(QUOTIENTS[key]));
  return name ? mul(rest, pow(call(name, angle), count)) : term;
}

/** sin x / cos x is tan x, and 2 sin x cos x is sin 2x. */
export function joinTrigonometry(form) {
  const joined = Form.factorsOf(form)
    .map(Form.baseOf)
    .filter(
      (base) =>
        form.type !== 'call' &&
        (Form.isCall(base, 'sin') || Form.isCall(base, 'cos')),
    )
    .reduce((term, {args}) => joinSineAndCosine(term, args[0]), form);
  return Form.map(joined, joinTrigonometry);
}

/** ln a + ln b is ln ab. */
const joinLogarithms = everywhere((form) => {
  const logarithmIn = (term) => {
    const [factor, other] = Form.factorsOf(term);
    const isLogarithm =
      factor && (Form.isCall(factor, 'ln') || Form.isCall(factor, 'log'));
    const isReal =
      isLogarithm &&
      Form.isReal(factor) &&
      !(Form.approximate(factor.args[0]) < 0);
    return isReal && !other && Rational.isInteger(Form.coefficientOf(term))
      ? factor
      : null;
  };
  const [first] = Form.termsOf(form).map(logarithmIn).filter(Boolean);
  const isAlike = (found) =>
    found &&
    found.name === first.name &&
    found.args[1]?.key === first.args[1]?.key;
  const terms = Form.termsOf(form).filter((term) => isAlike(logarithmIn(term)));
  if (terms.length < 2) return null;
  const powers = terms.map((term) =>
    pow(logarithmIn(term).args[0], Form.rational(Form.coefficientOf(term))),
  );
  return add(
    sub(form, Form.sumOf(terms)),
    call(first.name, Form.productOf(powers), ...first.args.slice(1)),
  );
});

const factorialsIn = (form) => [
  ...(Form.isCall(form, 'factorial') ? [form] : []),
  ...(form.args ?? []).flatMap(factorialsIn),
];

/** Beside n!, (n+2)! is (n+2)(n+1) n!. */
function lowerFactorials(whole) {
  const factorials = factorialsIn(whole);
  function lowered(form) {
    if (!Form.isCall(form, 'factorial')) return form;
    const isJustAbove = ({args}) => {
      const gap = sub(form.args[0], args[0]);
      return (
        Form.isInteger(gap) &&
        gap.value.num > 0 &&
        gap.value.num <= MOST_FACTORIAL_STEPS
      );
    };
    if (!factorials.some(isJustAbove)) return form;
    return mul(
      form.args[0],
      lowered(call('factorial', sub(form.args[0], ONE))),
    );
  }
  return everywhere(lowered)(whole);
}

const inSingleAngles = (form) => withoutDoubleAngles(inSinesAndCosines(form));

export const IDENTITIES = [
  inSinesAndCosines,
  (form) => withoutSineSquares(Form.expand(inSinesAndCosines(form))),
  (form) => withoutCosineSquares(Form.expand(inSinesAndCosines(form))),
  inSingleAngles,
  (form) => withoutSineSquares(Form.expand(inSingleAngles(form))),
  (form) => withoutCosineSquares(Form.expand(inSingleAngles(form))),
  inDoubleAngles,
  inSmallestBases,
  joinLogarithms,
  lowerFactorials,
];

// Builds a rule's result as one would write it: 12x, and not 2·3x·2.
import {
  Form,
  Polynomial,
  hasDecimals,
  nodeCount,
  unlessRefused,
} from '../algebra';
import {build, findNode} from '../latex';
import {Rational, functionNamed} from '../numbers';
import {unknownsOf} from '../solver';
import {UNWRITTEN_TEN} from './matching';
import {
  ONE,
  ZERO,
  formOf,
  isCall,
  isNegated,
  isNumeric,
  isWhole,
  operandsOf,
  opposite,
  unsigned,
  writtenLike,
} from './nodes';

const LONGEST_NUMBER = 9;

const isLong = ({text}) => text?.length > LONGEST_NUMBER;

function workedOut(node) {
  const written = formOf(node) && writtenLike(formOf(node), node);
  return written && !findNode(written, isLong) ? written : node;
}

function isMonomial(node) {
  const {type, args} = node;
  if (type === 'mul' || type === 'neg') return args.every(isMonomial);
  if (type === 'pow') return args[0].type === 'symbol' && isWhole(args[1]);
  return type === 'symbol' || isNumeric(node);
}

const isSimple = (factor) =>
  isMonomial(factor) || (isCall(factor, 'sqrt') && isWhole(factor.args[0]));

const isSurd = (node) =>
  operandsOf(unsigned(node), 'mul').every(
    (factor) => isMonomial(factor) || isCall(factor, 'sqrt'),
  );

const negative = (node) => build.add(...operandsOf(node, 'add').map(opposite));

/** Builds from the sizes of the parts, and puts their joint sign in front. */
function signed(parts, make) {
  const size = make(parts.map(unsigned));
  return parts.filter(isNegated).length % 2 === 1 ? negative(size) : size;
}

const likenessOf = (term) =>
  formOf(term) &&
  Form.factorsOf(formOf(term))
    .map(({key}) => key)
    .join();

/** Adds up the like terms among those that `isCollected`, each where the first of them stands. */
export function collect(terms, isCollected) {
  const groups = new Map();
  for (const term of terms) {
    const likeness = isCollected(term) ? (likenessOf(term) ?? term) : term;
    groups.set(likeness, [...(groups.get(likeness) ?? []), term]);
  }
  return build.add(
    ...[...groups.values()]
      .map((like) =>
        like.length > 1 ? workedOut(build.add(...like)) : like[0],
      )
      .filter((term) => unsigned(term).value !== 0),
  );
}

const termsOf = (node) =>
  isNegated(node)
    ? operandsOf(unsigned(node), 'add').map(opposite)
    : operandsOf(node, 'add');

const factorsOf = (node) =>
  isNegated(node)
    ? [build.neg(ONE), ...factorsOf(unsigned(node))]
    : operandsOf(node, 'mul').flatMap((factor) =>
        isNegated(factor) ? factorsOf(factor) : [factor],
      );

export const product = (parts) =>
  signed(parts.flatMap(factorsOf), (factors) => {
    if (factors.some(({value}) => value === 0)) return ZERO;
    const fraction = factors.find(
      (factor) => factor.type === 'div' && !isNumeric(factor),
    );
    if (fraction) {
      const [top, bottom] = fraction.args;
      const above = factors.map((factor) =>
        factor === fraction ? top : factor,
      );
      return quotient([product(above), bottom]);
    }
    const simple = factors.filter(isSimple);
    const lead = simple.length > 1 ? [workedOut(build.mul(...simple))] : simple;
    const rest = factors.filter((factor) => !isSimple(factor));
    return signed(lead, (sizes) =>
      build.mul(
        ...sizes
          .flatMap((size) => operandsOf(size, 'mul'))
          .filter(({value}) => value !== 1),
        ...rest,
      ),
    );
  });

function splitNumber(node) {
  const factors = operandsOf(product([node]), 'mul');
  return {
    number: formOf(build.mul(...factors.filter(isNumeric))).value,
    rest: factors.filter((factor) => !isNumeric(factor)),
  };
}

export function quotient(parts) {
  return signed(parts, ([top, bottom]) => {
    if (top.type === 'plusMinus')
      return {...top, args: [quotient([top.args[0], bottom])]};
    const written = build.div(top, bottom);
    const [above, below] = [top, bottom].map(splitNumber);
    if (Rational.isZero(below.number)) return written;
    if (isNumeric(top) && isNumeric(bottom)) return workedOut(written);
    if (bottom.value === 1 || top.value === 0) return top;
    if (hasDecimals(written)) return written;
    const ratio = Rational.div(above.number, below.number);
    const upper = product([build.number(ratio.num), ...above.rest]);
    const lower = product([build.number(ratio.den), ...below.rest]);
    return lower.value === 1 ? upper : build.div(upper, lower);
  });
}

export function power([base, exponent], isOutermost = false) {
  if (exponent.value === 1) return base;
  if (exponent.value === 0 || base.value === 1) return ONE;
  const written = build.pow(base, exponent);
  const isPlain = isSurd(base) || base.type === 'pow';
  return !isOutermost && isWhole(exponent) && isPlain
    ? workedOut(written)
    : written;
}

const SHORTER_CALLS = {
  root: ([radicand, index]) => index.value === 2 && call('sqrt', [radicand]),
  log: ([argument, base]) =>
    (base?.name === 'e' && call('ln', [argument])) ||
    (base === UNWRITTEN_TEN && call('log', [argument])),
  abs: ([inner]) =>
    formOf(inner) && Form.isNeverNegative(formOf(inner)) && inner,
};

const isFunction = (node) => node.type === 'call' && !isCall(node, 'sqrt');

export function call(name, args) {
  const shorter = SHORTER_CALLS[name]?.(args);
  if (shorter) return shorter;
  const {parity, angle} = functionNamed(name);
  if (parity && isNegated(args[0])) {
    const size = call(name, [unsigned(args[0])]);
    return parity === 'odd' ? opposite(size) : size;
  }
  const written = build.call(name, ...args);
  if (unknownsOf(written).length > 0 || name === 'factorial') return written;
  const value = workedOut(written);
  const isKnown =
    isNumeric(value) ||
    ((angle || name === 'sqrt') && !findNode(value, isFunction));
  return isKnown ? value : written;
}

const withSignOutside = (node) =>
  signed([node.args[0]], ([body]) => ({
    ...node,
    args: [body, ...node.args.slice(1)],
  }));

/** The inner derivative of a chain rule is written out where it is a plain number. */
function derivative(node) {
  const form = formOf(node.args[0]);
  const line =
    form && unlessRefused(() => Polynomial.fromForm(form, node.variable));
  return line && line.length <= 2
    ? writtenLike(Form.rational(line[1] ?? Rational.ZERO), node)
    : withSignOutside(node);
}

/** (8+2√10)/2 is 4+√10. */
function dividedThrough(fraction) {
  const {type, args} = unsigned(fraction);
  if (type !== 'div' || args[0].type !== 'add' || !isWhole(args[1]))
    return fraction;
  const worked = workedOut(fraction);
  return nodeCount(worked) < nodeCount(fraction) ? worked : fraction;
}

// What a rule makes outermost is its point, so that is not worked out any further.
const TIDIERS = {
  add: ({args}, isOutermost) =>
    collect(args.flatMap(termsOf), isOutermost ? isNumeric : isMonomial),
  neg: ({args}) => negative(args[0]),
  mul: ({args}) => product(args),
  div: ({args}) => dividedThrough(quotient(args)),
  pow: ({args}, isOutermost) => power(args, isOutermost),
  call: ({name, args}) => call(name, args),
  derivative,
  integral: withSignOutside,
  sum: withSignOutside,
};

/** A node whose children are tidy, made tidy itself. */
export const tidied = (node, isOutermost) =>
  TIDIERS[node.type]?.(node, isOutermost) ?? node;

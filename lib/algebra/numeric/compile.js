import {functionNamed, realPower} from '../../numbers';
import {COMPARISONS} from '../comparisons';

// Each node compiles to a Number if it is constant, to a closure of the
// variables if not, or to null if real arithmetic can't do it. Without a JIT
// calls are the cost, so constants are folded into the closure that uses them.

const VARIABLES = [(x) => x, (x, y) => y, (x, y, z) => z];
const [FIRST] = VARIABLES;
const MOST_TERMS = 10000;
const NEAR_OVERFLOW = 1e100;

const isConstant = (part) => typeof part === 'number';
const closureOf = (part) => (isConstant(part) ? () => part : part);

function add(a, b) {
  if (isConstant(b)) return isConstant(a) ? a + b : add(b, a);
  if (!isConstant(a)) return (x, y, z) => a(x, y, z) + b(x, y, z);
  return b === FIRST ? (x) => a + x : (x, y, z) => a + b(x, y, z);
}

function mul(a, b) {
  if (isConstant(b)) return isConstant(a) ? a * b : mul(b, a);
  if (a === FIRST) return (x, y, z) => x * b(x, y, z);
  if (!isConstant(a)) return (x, y, z) => a(x, y, z) * b(x, y, z);
  return b === FIRST ? (x) => a * x : (x, y, z) => a * b(x, y, z);
}

function div(a, b) {
  if (isConstant(a)) return isConstant(b) ? a / b : (x, y, z) => a / b(x, y, z);
  if (isConstant(b)) return (x, y, z) => a(x, y, z) / b;
  return (x, y, z) => {
    const top = a(x, y, z);
    const quotient = top / b(x, y, z);
    // Zero only because the denominator overflowed first.
    return quotient === 0 && Math.abs(top) > NEAR_OVERFLOW ? NaN : quotient;
  };
}

function apply(real, parts) {
  if (parts.every(isConstant)) return real(...parts);
  const closures = parts.map(closureOf);
  const [a, b] = closures;
  if (parts.length > 2)
    return (x, y, z) => real(...closures.map((part) => part(x, y, z)));
  if (b) return (x, y, z) => real(a(x, y, z), b(x, y, z));
  return a === FIRST ? (x) => real(x) : (x, y, z) => real(a(x, y, z));
}

function pow(base, exponent) {
  if (base === Math.E) return apply(Math.exp, [exponent]);
  if (!isConstant(exponent)) return apply(Math.pow, [base, exponent]);
  if (isConstant(base)) return realPower(base, exponent);
  if (base === FIRST && exponent === 2) return (x) => x * x;
  if (base === FIRST && exponent === 3) return (x) => x * x * x;
  if (Number.isInteger(exponent)) return (x, y, z) => base(x, y, z) ** exponent;
  const signIfNegative = realPower(-1, exponent);
  return (x, y, z) => {
    const value = base(x, y, z);
    return value < 0
      ? signIfNegative * (-value) ** exponent
      : value ** exponent;
  };
}

function relation(parts, {operators}) {
  const holds = (...sides) =>
    Number(
      operators.every((sign, at) =>
        COMPARISONS[sign](sides[at] - sides[at + 1]),
      ),
    );
  return apply(holds, parts);
}

function piecewise(parts) {
  const closures = parts.map(closureOf);
  return (x, y, z) => {
    for (let at = 0; at < closures.length; at += 2) {
      if (closures[at + 1]?.(x, y, z) ?? true) return closures[at](x, y, z);
    }
    return NaN;
  };
}

const FROM_PARTS = {
  add: (parts) => parts.reduce(add),
  mul: (parts) => parts.reduce(mul),
  neg: ([part]) => mul(-1, part),
  div: ([a, b]) => div(a, b),
  pow: ([a, b]) => pow(a, b),
  call: (parts, {name}) => apply(functionNamed(name).real, parts),
  degrees: ([part]) => mul(Math.PI / 180, part),
  percent: ([part]) => div(part, 100),
  unit: ([part]) => part,
  slope: ([derivative, original]) => add(derivative, mul(0, original)),
  relation,
  list: (parts, {joiner}) =>
    apply(joiner === 'or' ? Math.max : Math.min, parts),
  piecewise,
};

function series({type, variable, args}, context) {
  const [from, to] = args.slice(1).map((bound) => compileNode(bound, context));
  if (!Number.isInteger(from) || !Number.isInteger(to)) return null;
  const terms = Math.max(1, to - from + 1) * context.terms;
  if (terms > MOST_TERMS) return null;
  let index = from;
  const partOf = (name) =>
    name === variable ? () => index : context.partOf(name);
  const body = compileNode(args[0], {...context, partOf, terms});
  if (body === null) return null;
  const term = closureOf(body);
  const isSum = type === 'sum';
  return (x, y, z) => {
    let total = isSum ? 0 : 1;
    for (index = from; index <= to; index++) {
      total = isSum ? total + term(x, y, z) : total * term(x, y, z);
    }
    return total;
  };
}

function compileNode(node, context) {
  context.cost.steps += context.terms;
  if (node.type === 'number') return node.value;
  if (node.type === 'symbol') return context.partOf(node.name) ?? null;
  if (node.type === 'sum' || node.type === 'product')
    return series(node, context);
  if (!FROM_PARTS[node.type]) return null;
  const parts = node.args.map((arg) => compileNode(arg, context));
  return parts.includes(null) ? null : FROM_PARTS[node.type](parts, node);
}

/**
 * An expression as a fast function of `names`, in radians, which
 * gives NaN where there is no real value. `constantOf` gives any other name's
 * Number. Null if it needs complex numbers, matrices or a limiting process.
 * `onCost` is told how many steps one call takes.
 */
export function compileReal(node, names, constantOf, onCost) {
  let point = [];
  const partOf = (name) => {
    const at = names.indexOf(name);
    return at < 0 ? constantOf(name) : (VARIABLES[at] ?? (() => point[at]));
  };
  const cost = {steps: 0};
  const part = compileNode(node, {partOf, cost, terms: 1});
  onCost?.(cost.steps);
  if (isConstant(part)) return Object.assign(() => part, {isConstant: true});
  if (!part || names.length <= VARIABLES.length) return part;
  return (...values) => {
    point = values;
    return part(...values);
  };
}

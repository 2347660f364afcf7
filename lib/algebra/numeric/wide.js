// 3^n / (n 3^n) is small long after its parts have overflowed. Here a number is
// held as {sign, log}, which trades a few digits for a range without end.

export const LARGEST_FACTORIAL = 170;

const widen = (value) =>
  Number.isFinite(value)
    ? {sign: Math.sign(value), log: Math.log(Math.abs(value))}
    : {sign: NaN, log: NaN};
const narrow = ({sign, log}) => sign * Math.exp(log);

function add(a, b) {
  const largest = Math.max(a.log, b.log);
  const {sign, log} = widen(
    a.sign * Math.exp(a.log - largest) + b.sign * Math.exp(b.log - largest),
  );
  return {sign, log: log + largest};
}

const mul = (a, b) => ({sign: a.sign * b.sign, log: a.log + b.log});
const div = (a, b) => ({sign: a.sign / b.sign, log: a.log - b.log});

/** Stirling's series, for a factorial that is past the range of Numbers. */
export const logFactorial = (n) =>
  n * (Math.log(n) - 1) +
  Math.log(2 * Math.PI * n) / 2 +
  1 / (12 * n) -
  1 / (360 * n ** 3);

const folding = (combine) => (args, compile) => {
  const parts = args.map((arg) => compileNode(arg, compile));
  return (x) => parts.map((part) => part(x)).reduce(combine);
};

const BY_KIND = {
  add: folding(add),
  mul: folding(mul),
  div: folding(div),
  neg(args, compile) {
    const operand = compileNode(args[0], compile);
    return (x) => mul(widen(-1), operand(x));
  },
  pow(args, compile) {
    const baseAt = compileNode(args[0], compile);
    const exponentAt = compile(args[1]);
    return (x) => {
      const {sign, log} = baseAt(x);
      const exponent = exponentAt(x);
      return {sign: sign ** exponent, log: log * exponent};
    };
  },
  factorial(args, compile, plain) {
    const countAt = compile(args[0]);
    return (x) =>
      countAt(x) > LARGEST_FACTORIAL
        ? {sign: 1, log: logFactorial(countAt(x))}
        : plain(x);
  },
};

function compileNode(node, compile) {
  const compiled = compile(node);
  const plain = (x) => widen(compiled(x));
  return (
    BY_KIND[node.type === 'call' ? node.name : node.type]?.(
      node.args,
      compile,
      plain,
    ) ?? plain
  );
}

/** A real function that `compile` can make, computed so that its parts don't overflow. */
export function compileWide(node, compile) {
  const wide = compileNode(node, compile);
  return (x) => narrow(wide(x));
}

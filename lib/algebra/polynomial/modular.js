// Polynomials modulo a prime are arrays of Numbers, lowest power first.

function trimmed(polynomial) {
  while (polynomial[polynomial.length - 1] === 0) polynomial.pop();
  return polynomial;
}

/** The arithmetic of polynomials modulo a prime below 2¹⁶. */
export function modulo(prime, budget) {
  function reciprocal(value) {
    if (value === 1) return 1;
    return (
      ((prime - Math.floor(prime / value)) * reciprocal(prime % value)) % prime
    );
  }

  const residue = ({num}) =>
    ((typeof num === 'number' ? num % prime : Number(num % BigInt(prime))) +
      prime) %
    prime;

  // Sums of products stay far below 2⁵³, so they are reduced once, at the end.
  const reduced = (polynomial) => polynomial.map((value) => value % prime);

  const scale = (polynomial, factor) =>
    polynomial.map((value) => (value * factor) % prime);
  const monic = (polynomial) =>
    scale(polynomial, reciprocal(polynomial.at(-1)));

  function sub(a, b) {
    const difference = [];
    for (let at = 0; at < a.length || at < b.length; at++) {
      difference.push(((a[at] ?? 0) - (b[at] ?? 0) + prime) % prime);
    }
    return trimmed(difference);
  }

  function mul(a, b) {
    budget.spend(a.length * b.length);
    const product = new Array(a.length + b.length).fill(0);
    for (let shift = 0; shift < a.length; shift++) {
      const factor = a[shift];
      for (let at = 0; factor !== 0 && at < b.length; at++) {
        product[shift + at] += factor * b[at];
      }
    }
    return trimmed(reduced(product));
  }

  function divide(dividend, divisor) {
    const rest = dividend.slice();
    const top = divisor.length - 1;
    const inverse = reciprocal(divisor[top]);
    for (let shift = rest.length - divisor.length; shift >= 0; shift--) {
      const factor = ((rest[shift + top] % prime) * inverse) % prime;
      const opposite = prime - factor;
      rest[shift + top] = factor;
      for (let at = 0; factor !== 0 && at < top; at++) {
        rest[shift + at] += opposite * divisor[at];
      }
    }
    const quotient = rest.splice(top);
    budget.spend(quotient.length * top);
    return {quotient, remainder: trimmed(reduced(rest))};
  }

  const gcd = (a, b) =>
    b.length === 0 ? monic(a) : gcd(b, divide(a, b).remainder);
  const mulWithin = (a, b, modulus) => divide(mul(a, b), modulus).remainder;

  function powWithin(base, exponent, modulus) {
    if (exponent === 1) return divide(base, modulus).remainder;
    const half = powWithin(base, exponent >> 1, modulus);
    const square = mulWithin(half, half, modulus);
    return exponent % 2 === 0 ? square : mulWithin(base, square, modulus);
  }

  function inverseWithin(polynomial, modulus) {
    let [larger, smaller] = [modulus, divide(polynomial, modulus).remainder];
    let [before, multiplier] = [[], [1]];
    while (smaller.length > 1) {
      const {quotient, remainder} = divide(larger, smaller);
      [larger, smaller] = [smaller, remainder];
      [before, multiplier] = [
        multiplier,
        sub(before, mul(quotient, multiplier)),
      ];
    }
    return scale(multiplier, reciprocal(smaller[0]));
  }

  const derivative = (polynomial) =>
    trimmed(polynomial.slice(1).map((value, at) => (value * (at + 1)) % prime));

  return {
    prime,
    budget,
    from: (polynomial) => trimmed(polynomial.map(residue)),
    isSquareFree: (polynomial) =>
      gcd(polynomial, derivative(polynomial)).length === 1,
    monic,
    sub,
    divide,
    gcd,
    mulWithin,
    powWithin,
    inverseWithin,
  };
}

const X = [0, 1];

/** Raises to the prime's power within `modulus`. That map is linear, so a table does it. */
function frobeniusWithin(modulus, field) {
  const table = [[1], field.powWithin(X, field.prime, modulus)];
  return (polynomial) => {
    field.budget.spend(polynomial.length * modulus.length);
    const image = new Array(modulus.length).fill(0);
    polynomial.forEach((factor, power) => {
      table[power] ??= field.mulWithin(table[power - 1], table[1], modulus);
      const row = table[power];
      for (let at = 0; at < row.length; at++)
        image[at] = (image[at] + factor * row[at]) % field.prime;
    });
    return trimmed(image);
  };
}

/** The monic irreducible factors of a square-free polynomial, by Cantor and Zassenhaus's method. */
export function* factorModulo(polynomial, field) {
  let rest = field.monic(polynomial);
  const frobenius = frobeniusWithin(rest, field);
  let seed = 1;
  function random() {
    seed = (seed * 48271) % 2147483647;
    return seed % field.prime;
  }

  function* splitEqualDegrees(product, degree) {
    if (product.length <= degree + 1)
      return product.length > 1 ? [product] : [];
    let conjugate = trimmed(product.slice(0, 2 * degree).map(random));
    let norm = conjugate;
    for (let count = 1; count < degree; count++) {
      conjugate = frobenius(conjugate);
      norm = field.mulWithin(norm, conjugate, product);
    }
    const sign = field.powWithin(norm, (field.prime - 1) / 2, product);
    const part = field.gcd(product, field.sub(sign, [1]));
    yield;
    return [
      ...(yield* splitEqualDegrees(part, degree)),
      ...(yield* splitEqualDegrees(
        field.divide(product, part).quotient,
        degree,
      )),
    ];
  }

  const factors = [];
  let power = X;
  for (let degree = 1; 2 * degree < rest.length; degree++) {
    power = frobenius(power);
    const product = field.gcd(rest, field.sub(power, X));
    factors.push(...(yield* splitEqualDegrees(product, degree)));
    rest = field.divide(rest, product).quotient;
    yield;
  }
  return rest.length > 1 ? [...factors, rest] : factors;
}

// Whole numbers, as Numbers or as BigInts.

const LARGEST_TRIAL_DIVISOR = 100000;
const SAFE_HEX_DIGITS = 13;

export const magnitude = (whole) => (whole < 0 ? -whole : whole);

const LARGEST_SAFE = BigInt(Number.MAX_SAFE_INTEGER);

/** Hermes can get Number() of a large BigInt wrong, but reads its digits right. */
export const wholeToNumber = (whole) =>
  Number(
    typeof whole === 'bigint' && magnitude(whole) > LARGEST_SAFE
      ? String(whole)
      : whole,
  );

/** Both arguments are Numbers, or both are BigInts. */
export function gcd(a, b) {
  let larger = magnitude(a);
  let smaller = magnitude(b);
  while (smaller > 0) {
    const rest = larger % smaller;
    larger = smaller;
    smaller = rest;
  }
  return larger;
}

/** The base-2 logarithm of the size. */
export function bitLength(whole) {
  const size = magnitude(whole);
  if (typeof size === 'number' || size <= LARGEST_SAFE)
    return size > 0 ? Math.log2(Number(size)) : 0;
  const digits = size.toString(16);
  const leading = parseInt(digits.slice(0, SAFE_HEX_DIGITS), 16);
  return Math.log2(leading) + 4 * (digits.length - SAFE_HEX_DIGITS);
}

/** The whole number whose `degree`th power is `whole` (≥ 0), or null. */
export function wholeRoot(whole, degree) {
  if (whole <= 1) return whole;
  if (degree > bitLength(whole) + 1) return null;
  if (typeof whole === 'number') {
    const guess = Math.round(whole ** (1 / degree));
    let power = 1;
    for (let count = 0; count < degree; count++) power *= guess;
    return power === whole ? guess : null;
  }
  const power = BigInt(degree);
  const improve = (guess) =>
    ((power - 1n) * guess + whole / guess ** (power - 1n)) / power;
  let root = 1n << BigInt(Math.ceil(bitLength(whole) / degree) + 1);
  for (let next = improve(root); next < root; next = improve(root)) root = next;
  return root ** power === whole ? root : null;
}

/**
 * `[{prime, count}]` for a positive safe integer. Above 10^10 the last factor
 * may be a product of large primes.
 */
export function primeFactors(whole) {
  const factors = [];
  let rest = whole;
  for (
    let prime = 2;
    prime * prime <= rest && prime <= LARGEST_TRIAL_DIVISOR;
    prime += prime === 2 ? 1 : 2
  ) {
    let count = 0;
    for (; rest % prime === 0; count++) rest /= prime;
    if (count > 0) factors.push({prime, count});
  }
  if (rest > 1) factors.push({prime: rest, count: 1});
  return factors;
}

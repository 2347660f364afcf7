// Complex numbers are {re, im}. Roots, powers and logarithms are principal.

export const of = (re, im = 0) => ({re, im});

export const ZERO = of(0);
export const ONE = of(1);
export const I = of(0, 1);

/** As `[re, im]`, without negative zeros. */
export const toPair = (z) => [z.re + 0, z.im + 0];

export const isZero = (z) => z.re === 0 && z.im === 0;
export const abs = (z) =>
  z.im === 0 ? Math.abs(z.re) : Math.hypot(z.re, z.im);
export const arg = (z) => Math.atan2(z.im + 0, z.re + 0);

export const neg = (z) => of(-z.re, -z.im);
export const conj = (z) => of(z.re, -z.im);
export const scale = (z, factor) => of(z.re * factor, z.im * factor);
export const add = (a, b) => of(a.re + b.re, a.im + b.im);
export const sub = (a, b) => of(a.re - b.re, a.im - b.im);
export const mul = (a, b) =>
  of(a.re * b.re - a.im * b.im, a.re * b.im + a.im * b.re);

// Smith's method, which never squares the divisor and so doesn't overflow.
export function div(a, b) {
  if (Math.abs(b.re) >= Math.abs(b.im)) {
    const ratio = b.im / b.re;
    const size = b.re + b.im * ratio;
    return of((a.re + a.im * ratio) / size, (a.im - a.re * ratio) / size);
  }
  const ratio = b.re / b.im;
  const size = b.re * ratio + b.im;
  return of((a.re * ratio + a.im) / size, (a.im * ratio - a.re) / size);
}

export const inverse = (z) => div(ONE, z);

export const polar = (radius, angle) =>
  angle === 0
    ? of(radius)
    : of(radius * Math.cos(angle), radius * Math.sin(angle));

export const exp = (z) => polar(Math.exp(z.re), z.im);
export const ln = (z) => of(Math.log(abs(z)), arg(z));

export function sqrt(z) {
  if (isZero(z)) return ZERO;
  const larger = Math.sqrt(abs(z) / 2 + Math.abs(z.re) / 2);
  const smaller = Math.abs(z.im) / (2 * larger);
  const sign = z.im < 0 ? -1 : 1;
  return z.re >= 0 ? of(larger, sign * smaller) : of(smaller, sign * larger);
}

function wholePower(z, exponent) {
  let result = ONE;
  let square = exponent < 0 ? inverse(z) : z;
  for (let left = Math.abs(exponent); left > 0; left = Math.floor(left / 2)) {
    if (left % 2 === 1) result = mul(result, square);
    square = mul(square, square);
  }
  return result;
}

export function pow(base, exponent) {
  if (exponent.im === 0 && Number.isInteger(exponent.re)) {
    return wholePower(base, exponent.re);
  }
  if (isZero(base)) return exponent.re > 0 ? ZERO : of(NaN);
  return exp(mul(exponent, ln(base)));
}

const timesI = (z) => of(-z.im, z.re);
const overI = (z) => of(z.im, -z.re);

export const sinh = ({re, im}) =>
  of(Math.sinh(re) * Math.cos(im), Math.cosh(re) * Math.sin(im));
export const cosh = ({re, im}) =>
  of(Math.cosh(re) * Math.cos(im), Math.sinh(re) * Math.sin(im));
export const tanh = (z) =>
  Math.abs(z.re) > 700 ? of(Math.sign(z.re)) : div(sinh(z), cosh(z));

export const sin = ({re, im}) =>
  of(Math.sin(re) * Math.cosh(im), Math.cos(re) * Math.sinh(im));
export const cos = ({re, im}) =>
  of(Math.cos(re) * Math.cosh(im), -Math.sin(re) * Math.sinh(im));
export const tan = (z) => overI(tanh(timesI(z)));

// Kahan's forms, which lose no digits to cancellation.
export function asin(z) {
  const below = sqrt(sub(ONE, z));
  const above = sqrt(add(ONE, z));
  return of(
    Math.atan2(z.re, mul(below, above).re),
    Math.asinh(mul(conj(below), above).im),
  );
}

export function acosh(z) {
  const below = sqrt(sub(z, ONE));
  const above = sqrt(add(z, ONE));
  return of(
    Math.asinh(mul(conj(below), above).re),
    2 * Math.atan2(below.im, above.re),
  );
}

export const acos = (z) => sub(of(Math.PI / 2), asin(z));
export const asinh = (z) => overI(asin(timesI(z)));
export const atanh = (z) => scale(sub(ln(add(ONE, z)), ln(sub(ONE, z))), 0.5);
export const atan = (z) => overI(atanh(timesI(z)));

const COEFFICIENT_SIGNS = {1: '', '-1': '-'};

export const fraction = (top, bottom) => `\\frac{${top}}{${bottom}}`;

export const root = (radicand) => `\\sqrt{${radicand}}`;

export const power = (base, exponent) =>
  exponent === 1 ? base : `${base}^{${exponent}}`;

export const term = (coefficient, factors) =>
  coefficient === 0
    ? 0
    : `${COEFFICIENT_SIGNS[coefficient] ?? coefficient}${factors}`;

export const sum = (...terms) =>
  terms
    .filter((one) => one !== 0)
    .join('+')
    .replaceAll('+-', '-');

export const bracket = (...terms) => `(${sum(...terms)})`;

/** (x + a)(x + b), multiplied out. */
export const trinomial = (x, a, b) => sum(power(x, 2), term(a + b, x), a * b);

export const excluding = (x, ...values) =>
  values.map((value) => `${x}\\ne ${value}`);

export const listed = (statements) => statements.join(',\\ ');

// With each base unit given an arbitrary size, a sound formula still holds.
const SIZES = {1: 1, rad: 1, m: 1.3, kg: 1.7, s: 0.6, A: 2.3, K: 1.9, cd: 3.1};

const DERIVED = {
  Hz: '1/s',
  N: 'kg·m/s²',
  Pa: 'N/m²',
  J: 'N·m',
  W: 'J/s',
  C: 'A·s',
  V: 'W/A',
  Ω: 'V/A',
  F: 'C/V',
  Wb: 'V·s',
  T: 'Wb/m²',
  H: 'Wb/A',
  lx: 'cd/m²',
};

const POWERS = {'': 1, '²': 2, '³': 3};

export function sizeOfUnit(unit = '1') {
  const [top, bottom = 1] = unit.split('/').map((product) =>
    product.split('·').reduce((size, factor) => {
      const [, name, power] = factor.match(/^(.+?)([²³]?)$/);
      const base = name in DERIVED ? sizeOfUnit(DERIVED[name]) : SIZES[name];
      return size * base ** POWERS[power];
    }, 1),
  );
  return top / bottom;
}

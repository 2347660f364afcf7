// A unit as the power of each of its names: km/h is {km: 1, h: -1}.
import {tokenize} from '../../latex';

const UNIT_SIGNS = {
  '\\circ': '°',
  '\\Omega': 'Ω',
  '\\mu': 'µ',
  '\\cdot': '·',
  '\\,': '·',
  '\\%': '%',
  '^': '^',
};

const COHERENT = /^(kg|m|s|A|K|V|W|VA|J|N|Nm|Pa|Hz|F|H|C|T|S|Wb|Ω|mol|rad|°C)$/;
const PREFIXES = {
  p: -12,
  n: -9,
  µ: -6,
  u: -6,
  m: -3,
  c: -2,
  d: -1,
  h: 2,
  k: 3,
  M: 6,
  G: 9,
};
const POWERS_OF_TEN = {g: -3, mg: -6, L: -3, l: -3, mL: -6, ml: -6, bar: 5};

/** A unit's LaTeX as plain text. */
export const unitText = (unit) =>
  tokenize(unit.replace(/\\frac(.*?\})\{(?=\\)/, '$1/{'))
    .map(({type, text}) => (type === 'text' ? text : (UNIT_SIGNS[text] ?? '')))
    .join('')
    .replace('^°', '°');

/** The product of several [powers, exponent]. */
export function multiplied(factors) {
  const product = {};
  for (const [powers, exponent] of factors)
    for (const [name, power] of Object.entries(powers))
      product[name] = (product[name] ?? 0) + power * exponent;
  return Object.fromEntries(
    Object.entries(product).filter(([, power]) => power !== 0),
  );
}

/** All that follows a slash divides, as in J/kg·K. */
export const powersOf = (unit) =>
  multiplied(
    unitText(unit)
      .split('/')
      .flatMap((side, at) =>
        [...side.matchAll(/([^\s·^\d-]+)\^?(-?\d)?/g)].map(
          ([, name, power = 1]) => [{[name]: Number(power)}, at > 0 ? -1 : 1],
        ),
      ),
  );

function scaleOfName(name) {
  if (COHERENT.test(name)) return {};
  const tens =
    POWERS_OF_TEN[name] ?? (COHERENT.test(name.slice(1)) && PREFIXES[name[0]]);
  return tens ? {10: tens} : {[name]: 1};
}

/** Whether a number in this unit is the same in SI units, as one in mA·kΩ is. */
export const isCoherent = (powers) =>
  Object.keys(
    multiplied(
      Object.entries(powers).map(([name, power]) => [scaleOfName(name), power]),
    ),
  ).length === 0;

function nameLatex([name, power]) {
  const letters = name
    .replace(/[^µΩ°]+/, '\\mathrm{$&}')
    .replace('µ', '\\mu')
    .replace('Ω', '\\Omega')
    .replace('°', '{}^{\\circ}');
  return power === 1 ? letters : `${letters}^{${power}}`;
}

export function unitLatex(powers) {
  const names = Object.entries(powers);
  const above = names.filter(([, power]) => power > 0);
  const below = names.filter(([, power]) => power < 0);
  const product = (factors) => factors.map(nameLatex).join('\\cdot');
  return above.length > 0 && below.length === 1
    ? `${product(above)}/${nameLatex([below[0][0], -below[0][1]])}`
    : product([...above, ...below]);
}

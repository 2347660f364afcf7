import {wordsOf} from '../../syntax';

// Unit → the prefixes that it is met with. Others, such as "am", are products.
const PREFIXED = {
  m: 'k d c m n p',
  g: 'k m',
  s: 'm n p',
  A: 'k m u n p',
  V: 'k m u M',
  W: 'k m M G',
  Wh: 'k M',
  VA: 'k M',
  J: 'k m M',
  N: 'k m M',
  Pa: 'h k M G',
  Hz: 'k M G T',
  F: 'm u n p',
  H: 'm u n',
  C: 'm u n p',
  T: 'm',
  S: 'm',
  L: 'm d',
  l: 'm c d',
  eV: 'k M G T',
  mol: 'k m',
  cal: 'k',
  bar: 'm',
};
const UNPREFIXED = `K h hr min sec rad deg sr cd lm lx Wb Bq Gy Sv dB atm mmHg psi
  rpm mph in ft yd mi lb lbs oz gal ha ohm ohms VAR kVAR kB MB GB`;

const UNIT_NAMES = new Set([
  ...Object.entries(PREFIXED).flatMap(([unit, prefixes]) => [
    unit,
    ...wordsOf(prefixes).map((prefix) => prefix + unit),
  ]),
  ...wordsOf(UNPREFIXED),
  ...wordsOf('Nm Ns Js Ah mAh kgm'),
]);

const SPELLED_OUT =
  /^((kilo|centi|milli)?(met(er|re)|gram|lit(er|re)|second)s?|(minute|hour|day|year|mile|unit|degree|radian|volt|amp|watt|joule|newton)s?|feet|inches)$/i;

export const isUnitName = (word) =>
  UNIT_NAMES.has(word) || SPELLED_OUT.test(word);

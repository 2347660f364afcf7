import {tokenize, wordsOf} from '../syntax';

const symbols = (list) =>
  new Map(wordsOf(list).map((pair) => `\\${pair}`.split(':')));

const PREFIXES = symbols(`femto:f pico:p nano:n micro:μ milli:m centi:c deci:d
  deca:da hecto:h kilo:k mega:M giga:G tera:T`);

const UNITS = symbols(`metre:m meter:m second:s gram:g kilogram:kg ampere:A
  kelvin:K mole:mol candela:cd hertz:Hz newton:N pascal:Pa joule:J watt:W
  coulomb:C volt:V farad:F ohm:Ω siemens:S weber:Wb tesla:T henry:H lumen:lm
  lux:lx becquerel:Bq gray:Gy sievert:Sv radian:rad steradian:sr litre:L liter:L
  minute:min hour:h day:d tonne:t hectare:ha electronvolt:eV dalton:Da bel:B
  decibel:dB astronomicalunit:au byte:B um:μm us:μs uA:μA uF:μF kohm:kΩ`);

const ABBREVIATIONS = new Set(
  wordsOf(`nm mm cm dm m km mg g kg ns ms s mol Hz kHz MHz GHz mA A mV V kV N kN
    Pa kPa MPa J kJ eV keV MeV W kW MW kWh K ml mL l L pF nF F dB bar bit`),
);

const POWERS_BEFORE = symbols('square:2 cubic:3');
const POWERS_AFTER = symbols('squared:2 cubed:3');

const symbolOf = (text) =>
  UNITS.get(text) ??
  (text[0] === '\\' && ABBREVIATIONS.has(text.slice(1)) ? text.slice(1) : null);

/** The factors of `\kilo\metre\per\hour`; null if it is written otherwise. */
function factorsOf(unit) {
  const factors = [];
  let next = {symbol: '', sign: '', power: ''};
  const words = unit.match(/\\(?:tothe|raiseto)\{[^{}]*\}|\\[a-z]+|\S/gi) ?? [];
  const isRead = words.every((word) => {
    const [name, power] = word.split(/[{}]/);
    if (name === '\\per') next.sign = '-';
    else if (PREFIXES.has(name)) next.symbol = PREFIXES.get(name);
    else if (POWERS_BEFORE.has(name) || name === '\\raiseto') {
      next.power = power ?? POWERS_BEFORE.get(name);
    } else if (POWERS_AFTER.has(name) || name === '\\tothe') {
      if (factors.length === 0) return false;
      factors[factors.length - 1].power = power ?? POWERS_AFTER.get(name);
    } else if (symbolOf(name)) {
      factors.push({...next, symbol: next.symbol + symbolOf(name)});
      next = {symbol: '', sign: '', power: ''};
    } else return false;
    return true;
  });
  return isRead && !next.symbol && !next.sign ? factors : null;
}

function factorLatex({symbol, sign, power}) {
  return sign || power ? `${symbol}^{${sign}${power || 1}}` : symbol;
}

function literalLatex({type, text}) {
  if (type === 'text') return text.replace(/\.(?!\d)/g, '\\,');
  if (text === '\\per') return '/';
  if (POWERS_AFTER.has(text)) return `^{${POWERS_AFTER.get(text)}}`;
  return PREFIXES.get(text) ?? symbolOf(text) ?? text;
}

function unitLatex(unit) {
  const latex =
    factorsOf(unit)?.map(factorLatex).join('\\,') ??
    tokenize(unit, {comments: false}).map(literalLatex).join('');
  return `\\mathrm{${latex}}`;
}

function numberLatex(number) {
  const latex = number.replace(/(\d),(?=\d)/g, '$1{,}').replace('+-', '\\pm ');
  const match = /^([^a-z]*)e([-+]?\d+)$/i.exec(latex);
  if (!match) return latex;
  const power = `10^{${Number(match[2])}}`;
  return /\d/.test(match[1])
    ? `{${match[1]}\\times${power}}`
    : match[1] + power;
}

const UNSPACED_UNITS = new Set(['\\degree', '\\percent', '\\%']);

function withUnit(number, unit) {
  const suffix = UNSPACED_UNITS.has(unit) ? unit : `\\,${unitLatex(unit)}`;
  return numberLatex(number) + suffix;
}

function angleLatex(angle) {
  const marks = ['^{\\circ}', "'", "''"];
  return angle
    .split(';')
    .map((part, index) => part && numberLatex(part) + (marks[index] ?? ''))
    .join('');
}

/** An alias that skips the options and passes the arguments on as text. */
const fromText = (write) => (call) => {
  call.option();
  return write(...Array.from({length: write.length}, () => call.raw()));
};

export const quantity = fromText(withUnit);

const range = fromText(
  (from, to, unit) => `${withUnit(from, unit)}\\text{--}${withUnit(to, unit)}`,
);

const product = fromText((numbers, unit) =>
  numbers
    .split('x')
    .map((number) => withUnit(number.trim(), unit))
    .join('\\times '),
);

/** numprint has the unit as its option. */
function printedNumber(call) {
  const unit = call.option();
  return unit ? withUnit(call.raw(), unit) : numberLatex(call.raw());
}

export const SIUNITX = Object.entries({
  '\\SI': quantity,
  '\\si': fromText(unitLatex),
  '\\num': fromText(numberLatex),
  '\\np': printedNumber,
  '\\numprint': printedNumber,
  '\\nombre': printedNumber,
  '\\ang': fromText(angleLatex),
  '\\SIrange': range,
  '\\qtyrange': range,
  '\\numrange': fromText((from, to) =>
    [from, to].map(numberLatex).join('\\text{--}'),
  ),
  '\\qtyproduct': product,
  // The units package puts a value where siunitx puts options.
  '\\unit': (call) => {
    const option = call.option();
    const unit = call.raw();
    return /^[-\d]/.test(option) ? withUnit(option, unit) : unitLatex(unit);
  },
});

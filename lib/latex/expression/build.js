/** The digits of a magnitude, with any exponent written out. */
function plainDigits(magnitude) {
  if (!magnitude.includes('e')) return magnitude;
  const [mantissa, exponent] = magnitude.split('e');
  const [whole, decimals = ''] = mantissa.split('.');
  const digits = whole + decimals;
  const point = whole.length + Number(exponent);
  if (point <= 0) return `0.${'0'.repeat(-point)}${digits}`;
  if (point >= digits.length) return digits.padEnd(point, '0');
  return `${digits.slice(0, point)}.${digits.slice(point)}`;
}

export const symbol = (name) => ({type: 'symbol', name});

export const neg = (operand) => ({type: 'neg', args: [operand]});

/** Takes a number or its digits. A number node is never negative. */
export function number(amount) {
  const written = String(amount);
  if (written.startsWith('-')) return neg(number(written.slice(1)));
  if (written === 'Infinity') return symbol('infty');
  return {type: 'number', value: Number(written), text: plainDigits(written)};
}

export const add = (...args) =>
  args.length > 1 ? {type: 'add', args} : (args[0] ?? number(0));

export const mul = (...args) =>
  args.length > 1 ? {type: 'mul', args} : (args[0] ?? number(1));

export const sub = (left, right) => add(left, neg(right));

export const div = (top, bottom) => ({type: 'div', args: [top, bottom]});

export const pow = (base, exponent) => ({type: 'pow', args: [base, exponent]});

export const call = (name, ...args) => ({type: 'call', name, args});

export const relation = (operators, args) => ({
  type: 'relation',
  operators,
  args,
});

export const equation = (left, right) => relation(['='], [left, right]);

export const list = (args) => ({type: 'list', args});

export const matrix = (rows) => ({
  type: 'matrix',
  rows: rows.length,
  columns: rows[0].length,
  args: [].concat(...rows),
});

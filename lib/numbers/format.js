export const DEFAULT_DECIMALS = 6;
const DOUBLE_DIGITS = 15;
const LARGEST_PLAIN = 10 ** DOUBLE_DIGITS;
const SMALLEST_PLAIN_EXPONENT = -4;

function trimZeros(digits) {
  let end = digits.length;
  while (digits[end - 1] === '0') end--;
  return digits.slice(0, digits[end - 1] === '.' ? end - 1 : end);
}

// Rounds the decimal digits, as on paper: toFixed would take 1.005 to 1.00.
function round(digits, exponent, places) {
  const whole = Math.round(Number(`${digits}e${exponent + places}`));
  const padded = String(whole).padStart(places + 1, '0');
  const point = padded.length - places;
  return trimZeros(`${padded.slice(0, point)}.${padded.slice(point)}`);
}

function writeSize(size, {decimals = DEFAULT_DECIMALS, error = 0}) {
  const isSureWhole =
    Number.isInteger(size) && size < LARGEST_PLAIN && error <= 1;
  if (size === 0 || isSureWhole) return String(size);
  const written = size.toExponential();
  const mark = written.indexOf('e');
  const digits = written.slice(0, mark);
  const exponent = Number(written.slice(mark + 1));
  const surePlaces = Math.min(
    DOUBLE_DIGITS - 1 - exponent,
    Math.floor(-Math.log10(error)),
  );
  if (
    surePlaces >= 0 &&
    exponent >= Math.max(SMALLEST_PLAIN_EXPONENT, -decimals)
  ) {
    return round(digits, exponent, Math.min(decimals, surePlaces));
  }
  const places = Math.max(0, Math.min(decimals, surePlaces + exponent));
  const rounded = round(digits, 0, places);
  return rounded === '10' ? `1e${exponent + 1}` : `${rounded}e${exponent}`;
}

const writeReal = (part, options) =>
  (part < 0 ? '-' : '') + writeSize(Math.abs(part), options);

function joinParts(real, imaginary) {
  if (imaginary === '0') return real;
  const multiple = `${imaginary.replace(/^(-?)1$/, '$1')}i`;
  if (real === '0') return multiple;
  return real + (imaginary.startsWith('-') ? '' : '+') + multiple;
}

function writeNumber(pair, options) {
  const real = writeReal(pair[0], options);
  const imaginary = pair[1] === 0 ? '0' : writeReal(pair[1], options);
  const text = joinParts(real, imaginary);
  return {
    text,
    latex: text.includes('e')
      ? text.replace(/e(-?\d+)/g, '\\times10^{$1}')
      : text,
    roundedBy: Math.max(
      Math.abs(Number(real) - pair[0]),
      Math.abs(Number(imaginary) - pair[1]),
    ),
  };
}

/**
 * A value's `text` and `latex`, and how far it was `roundedBy`. A value is
 * [re, im] or rows of those, and `roundedBy` has its shape. The options are
 * `decimals`, and `error`: digits that it puts in doubt are left out.
 */
export function writeValue(value, options = {}) {
  if (!Array.isArray(value[0])) return writeNumber(value, options);
  const rows = value.map((row) =>
    row.map((entry) => writeNumber(entry, options)),
  );
  const rowsOf = (field) => rows.map((row) => row.map((entry) => entry[field]));
  const joined = (field, across, down) =>
    rowsOf(field)
      .map((row) => row.join(across))
      .join(down);
  return {
    text: `[${joined('text', ', ', '; ')}]`,
    latex: `\\begin{pmatrix}${joined('latex', '&', '\\\\')}\\end{pmatrix}`,
    roundedBy: rowsOf('roundedBy'),
  };
}

export const valueLatex = (value, options) => writeValue(value, options).latex;
export const valueText = (value, options) => writeValue(value, options).text;

export const DEFAULT_DECIMALS = 6;
const DOUBLE_DIGITS = 15;
const SMALLEST_PLAIN_EXPONENT = -4;

const LATEX = {
  powerOfTen: (digits, exponent) => `${digits}\\times10^{${exponent}}`,
  matrix: (rows) =>
    `\\begin{pmatrix}${rows.map((row) => row.join('&')).join('\\\\')}\\end{pmatrix}`,
};

const TEXT = {
  powerOfTen: (digits, exponent) => `${digits}e${exponent}`,
  matrix: (rows) => `[${rows.map((row) => row.join(', ')).join('; ')}]`,
};

const trimZeros = (digits) =>
  digits.includes('.') ? digits.replace(/\.?0*$/, '') : digits;

// Rounds the decimal digits, as on paper: toFixed would take 1.005 to 1.00.
function round(digits, exponent, places) {
  const whole = Math.round(Number(`${digits}e${exponent + places}`));
  const padded = String(whole).padStart(places + 1, '0');
  const point = padded.length - places;
  return trimZeros(`${padded.slice(0, point)}.${padded.slice(point)}`);
}

function writeSize(size, {decimals = DEFAULT_DECIMALS, error = 0}, style) {
  if (size === 0) return '0';
  const [digits, exponentText] = size.toExponential().split('e');
  const exponent = Number(exponentText);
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
  return rounded === '10'
    ? style.powerOfTen('1', exponent + 1)
    : style.powerOfTen(rounded, exponent);
}

function writeNumber([re, im], options, style) {
  const real = (re < 0 ? '-' : '') + writeSize(Math.abs(re), options, style);
  if (im === 0) return real;
  const size = writeSize(Math.abs(im), options, style);
  const imaginary = size === '1' ? 'i' : `${size}i`;
  if (re === 0) return im < 0 ? `-${imaginary}` : imaginary;
  return `${real}${im < 0 ? '-' : '+'}${imaginary}`;
}

const writeValue = (value, options, style) =>
  Array.isArray(value[0])
    ? style.matrix(
        value.map((row) =>
          row.map((entry) => writeNumber(entry, options, style)),
        ),
      )
    : writeNumber(value, options, style);

// A number is [re, im], and a value is a number or rows of them. The options
// are `decimals`, and `error`: digits that it puts in doubt are left out.
export const valueLatex = (value, options = {}) =>
  writeValue(value, options, LATEX);
export const valueText = (value, options = {}) =>
  writeValue(value, options, TEXT);

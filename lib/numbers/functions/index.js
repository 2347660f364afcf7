import {COUNTING} from './counting';
import {HYPERBOLIC} from './hyperbolic';
import {MATRIX_FUNCTIONS, PARTS} from './parts';
import {POWERS} from './powers';
import {ROUNDING} from './rounding';
import {SPECIAL} from './special';
import {TRIGONOMETRIC} from './trigonometric';

const TEX_COMMANDS = new Set(
  'sin cos tan cot sec csc arcsin arccos arctan sinh cosh tanh coth exp ln log max min gcd arg det Gamma'.split(
    ' ',
  ),
);

function completed(row) {
  const spellings = row.spellings ?? [row.name];
  const word = spellings[0] ?? row.name;
  const command = TEX_COMMANDS.has(word)
    ? `\\${word}`
    : `\\operatorname{${word}}`;
  return {arity: [1, 1], matlab: row.name, ...row, spellings, command};
}

/**
 * The one table of functions. A row has:
 * - name, spellings (the usual one first), command (its LaTeX)
 * - matlab: its name there, or null if MATLAB has none
 * - arity: the fewest and the most arguments
 * - real: its value on Numbers, NaN where it has no real one
 * - complex: its principal value, if it takes complex numbers
 * - exact: its value on rationals, or null where that isn't rational
 * - derivative: as LaTeX in x
 * - inverse: the function that a power of -1 on its name means
 * - angle: whether it 'takes' or 'gives' one
 * - parity: 'odd' or 'even'
 * - breaks: a real function that is zero at its poles, jumps, corners, narrow
 *   features and the ends of its domain
 * - discrete: it jumps at whole numbers, or takes only those
 * - fades: it comes nearer to zero than a Number can hold, without reaching it
 */
export const FUNCTIONS = [
  ...TRIGONOMETRIC,
  ...HYPERBOLIC,
  ...POWERS,
  ...ROUNDING,
  ...COUNTING,
  ...SPECIAL,
  ...PARTS,
  ...MATRIX_FUNCTIONS,
].map(completed);

const byName = new Map(FUNCTIONS.map((row) => [row.name, row]));
const bySpelling = new Map(
  FUNCTIONS.flatMap((row) => row.spellings.map((word) => [word, row])),
);

export const functionNamed = (name) => byName.get(name);
export const functionSpelled = (word) => bySpelling.get(word);

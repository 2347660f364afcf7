// A name is its marks, its letters, its primes and its subscript: vec:v'_1.

export const GREEK_LETTERS = new Set(
  `alpha beta gamma delta epsilon varepsilon zeta eta theta vartheta iota kappa
  lambda mu nu xi pi varpi rho varrho sigma varsigma tau upsilon phi varphi chi
  psi omega Gamma Delta Theta Lambda Xi Pi Sigma Upsilon Phi Psi Omega`.split(
    /\s+/,
  ),
);

/** Names that are written as the command of the same name. */
export const COMMAND_LETTERS = new Set([
  ...GREEK_LETTERS,
  'ell',
  'hbar',
  'infty',
]);

// Any other mark is a command that takes the letters as its argument.
const MARK_WRITERS = {
  angle: (letters) => `\\angle ${letters}`,
  Delta: (letters) => `\\Delta ${letters}`,
  d: (letters) => `\\mathrm{d}${letters}`,
  star: (letters) => `{${letters}^*}`,
  plus: (letters) => `{${letters}^+}`,
  minus: (letters) => `{${letters}^-}`,
  length: (letters) => `\\left|${letters}\\right|`,
};

const lettersLatex = (letters) =>
  COMMAND_LETTERS.has(letters) ? `\\${letters}` : letters;

// The points of a segment or an angle carry their own indices: F1F2.
const pointsLatex = (letters) => letters.replace(/\d+/g, '_{$&}');

/** How a symbol's name is written. */
export function symbolLatex(name) {
  if (name.length === 1) return name;
  const [head, ...subscriptParts] = name.split('_');
  const marks = head.split(':');
  const primed = marks.pop();
  const letters = primed.replace(/'+$/, '');
  const marked = marks.reduceRight(
    (inner, mark) => MARK_WRITERS[mark]?.(inner) ?? `\\${mark}{${inner}}`,
    marks.at(-1) === 'text' ? letters : pointsLatex(lettersLatex(letters)),
  );
  const written = marked + primed.slice(letters.length);
  const subscript = lettersLatex(subscriptParts.join('_'));
  if (subscript === '') return written;
  return subscript.length === 1
    ? `${written}_${subscript}`
    : `${written}_{${subscript}}`;
}

const TALL = /\\(frac|binom|begin|sum|prod|int|lim)/;

/** Joins pieces of LaTeX, with a blank only where a command would run on. */
export function join(...pieces) {
  return pieces
    .filter(Boolean)
    .map((piece, index, kept) => {
      const runsOn =
        index > 0 &&
        /^[a-z]/i.test(piece) &&
        /\\[a-z]+$/i.test(kept[index - 1]);
      return runsOn ? ` ${piece}` : piece;
    })
    .join('');
}

/** Brackets that grow only when what they hold is tall. */
export function bracket(latex, open = '(', close = ')') {
  const grows = TALL.test(latex) || (open === close && latex.includes('|'));
  return grows
    ? join(`\\left${open}`, latex, `\\right${close}`)
    : join(open, latex, close);
}

export const script = (mark, latex) =>
  latex.length === 1 ? mark + latex : `${mark}{${latex}}`;

export const environment = (name, rows) =>
  `\\begin{${name}}${rows.join(' \\\\ ')}\\end{${name}}`;

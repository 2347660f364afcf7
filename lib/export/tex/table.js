import {max, sum} from 'd3-array';

import {plainText} from '../../markdown';
import {writeInlines} from './inlines';

// About what a line of the page holds, and what a cell's padding takes of it.
const LINE_CHARACTERS = 70;
const PADDING_CHARACTERS = 3;
const ROWS_ON_A_PAGE = 20;

/** Columns as wide as their text, or wrapping ones if they wouldn't all fit. */
function columnsOf(align, rows) {
  const widths = align.map(
    (_, column) =>
      max(rows, (row) => plainText(row[column] ?? []).length) +
      PADDING_CHARACTERS,
  );
  if (sum(widths) <= LINE_CHARACTERS)
    return align.map((side) => side?.[0] ?? 'l');
  const weights = widths.map(Math.sqrt);
  return weights.map(
    (weight) =>
      `p{\\dimexpr${(weight / sum(weights)).toFixed(2)}\\linewidth-2\\tabcolsep}`,
  );
}

const inBold = (children) =>
  children.length > 0 ? [{type: 'strong', children}] : [];

export function writeTable({align, header, rows}, preamble) {
  const shown = header.some((cell) => cell.length > 0)
    ? [header.map(inBold), ...rows]
    : rows;
  const environment = shown.length > ROWS_ON_A_PAGE ? 'longtable' : 'tabular';
  preamble.packages.add(environment);
  const writeRow = (row) =>
    row.map((cell) => writeInlines(cell, preamble)).join(' & ');
  return [
    `\\begin{${environment}}{|${columnsOf(align, [header, ...rows]).join('|')}|}`,
    '  \\hline',
    ...shown.map((row) => `  ${writeRow(row)} \\\\ \\hline`),
    `\\end{${environment}}`,
  ].join('\n');
}
